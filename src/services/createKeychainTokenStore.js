import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'com.litremark.app.session';
const USERNAME = 'tokens';
const INSTALL_FLAG_KEY = 'isKeychainInitialized';

/**
 * @param {object} options
 * @param {import('./interfaces').KeyValueStore} options.installationStore
 *   Storage that only uninstalling the app erases.
 * @returns {import('./interfaces').TokenStore}
 */
export function createKeychainTokenStore({ installationStore }) {
  let pendingReset = null;

  async function clearTokens() {
    await resetGenericPassword({ service: SERVICE });
  }

  // iOS keeps keychain items after an uninstall. Concurrent callers share one
  // reset, so that it cannot erase tokens that one of them has just written.
  async function discardEarlierInstallation() {
    if (installationStore.getString(INSTALL_FLAG_KEY)) {
      return;
    }
    pendingReset ??= clearTokens()
      .then(() => installationStore.set(INSTALL_FLAG_KEY, 'true'))
      .finally(() => {
        pendingReset = null;
      });
    await pendingReset;
  }

  async function readTokens() {
    await discardEarlierInstallation();
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  }

  async function writeTokens({ accessToken, refreshToken }) {
    await discardEarlierInstallation();
    const result = await setGenericPassword(
      USERNAME,
      JSON.stringify({ accessToken, refreshToken }),
      {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
    if (!result) {
      throw new Error(`The keychain did not store the item "${SERVICE}".`);
    }
  }

  return { readTokens, writeTokens, clearTokens };
}
