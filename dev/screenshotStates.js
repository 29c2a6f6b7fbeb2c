/**
 * The states that `npm run screenshots` captures and that
 * `e2e/accessibility.spec.js` checks, each in both themes.
 *
 * @typedef {object} ScreenshotState
 * @property {string} name The start of the PNG file's name.
 * @property {string} scenario A key of `scenarios`.
 * @property {Record<string, string | number>} [query] Further URL options.
 * @property {(page: import('@playwright/test').Page) => Promise<void>} [prepare]
 *   Goes from the scenario's first screen to the state.
 * @property {boolean} [logsErrors] True if reaching the state reports an error.
 */

/** @type {ScreenshotState[]} */
export const screenshotStates = [
  { name: 'onboarding-cue', scenario: 'first-launch' },
];
