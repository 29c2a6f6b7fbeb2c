/**
 * The interfaces between the app and its platform. `index.js` implements them
 * with native libraries; `dev/` and the tests implement them with stand-ins.
 *
 * @typedef {object} Services
 * @property {KeyValueStore} keyValueStore
 * @property {Clock} clock
 * @property {import('../reminders/interfaces').Reminders} reminders
 * @property {import('../api/createApi').Api} api
 * @property {TokenStore} tokenStore
 * @property {NetworkMonitor} networkMonitor
 * @property {FileService} fileService
 * @property {Haptics} haptics
 * @property {CrashReporter} crashReporter
 * @property {SplashScreen} splashScreen
 * @property {() => string} createId Returns a random lower-case UUID.
 */

/**
 * Synchronous string storage without transactions. A write can throw.
 *
 * @typedef {object} KeyValueStore
 * @property {(key: string) => string | undefined} getString
 * @property {(key: string, value: string) => void} set
 * @property {(key: string) => void} remove
 * @property {() => string[]} getAllKeys
 * @property {() => void} compact Discards the bytes of removed values.
 */

/**
 * The only reader of the system time and time zone.
 *
 * @typedef {object} Clock
 * @property {() => number} getNow Milliseconds since the epoch.
 * @property {() => string} getTimeZone The current IANA zone name.
 */

/**
 * @typedef {{accessToken: string, refreshToken: string}} Tokens
 *
 * @typedef {object} TokenStore
 * @property {() => Promise<Tokens | null>} readTokens Rejects while the
 *   keychain is locked; that does not mean that the session has ended.
 * @property {(tokens: Tokens) => Promise<void>} writeTokens
 * @property {() => Promise<void>} clearTokens
 */

/**
 * @typedef {object} NetworkMonitor
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe
 *   Reports the current state, possibly asynchronously, and each change.
 *   Returns the function that unsubscribes.
 */

/**
 * @typedef {object} SharedFile
 * @property {string} name
 * @property {string} mimeType
 * @property {string} content
 * @property {'utf8' | 'base64'} encoding The encoding of `content`.
 *
 * @typedef {object} PickedFile
 * @property {number} byteCount Known before the content is read.
 * @property {() => Promise<string>} readText Decodes the content as UTF-8.
 *
 * @typedef {object} FileService
 * @property {(file: SharedFile) => Promise<void>} shareFile Opens the share
 *   sheet. Also resolves when the user cancels.
 * @property {() => Promise<PickedFile | null>} pickFile Resolves to null when
 *   the user cancels.
 * @property {() => Promise<void>} removeSharedFiles Deletes the temporary
 *   copies that `shareFile` and `pickFile` wrote.
 */

/**
 * @typedef {object} Haptics
 * @property {(kind: 'selection' | 'drink' | 'success' | 'error') => void} triggerFeedback
 */

/**
 * @typedef {object} CrashReporter
 * @property {(error: Error) => void} reportError
 */

/**
 * @typedef {object} SplashScreen
 * @property {() => Promise<void>} hideSplash
 */

export {};
