import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createMemoryKeyValueStore } from '../../dev/standIns/createMemoryKeyValueStore';
import { createKeychainTokenStore } from './createKeychainTokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const LOCKED_ERROR = new Error('User interaction is not allowed.');

let installationStore;
let tokenStore;

beforeEach(() => {
  const items = new Map();
  getGenericPassword
    .mockReset()
    .mockImplementation(async ({ service }) => items.get(service) ?? false);
  resetGenericPassword.mockReset().mockImplementation(async ({ service }) => {
    items.delete(service);
    return true;
  });
  setGenericPassword
    .mockReset()
    .mockImplementation(async (username, password, { service }) => {
      items.set(service, { username, password });
      return { service };
    });
  installationStore = createMemoryKeyValueStore();
  tokenStore = createKeychainTokenStore({ installationStore });
});

function reinstallApp() {
  return createKeychainTokenStore({
    installationStore: createMemoryKeyValueStore(),
  });
}

test('readTokens resolves to null before a sign-in', async () => {
  expect(await tokenStore.readTokens()).toBeNull();
});

test('tokens survive a restart', async () => {
  await tokenStore.writeTokens(TOKENS);

  const restartedStore = createKeychainTokenStore({ installationStore });

  expect(await restartedStore.readTokens()).toEqual(TOKENS);
});

test('tokens do not survive a reinstall', async () => {
  await tokenStore.writeTokens(TOKENS);

  expect(await reinstallApp().readTokens()).toBeNull();
});

test('clearTokens removes the tokens', async () => {
  await tokenStore.writeTokens(TOKENS);

  await tokenStore.clearTokens();

  expect(await tokenStore.readTokens()).toBeNull();
});

test('tokens are readable after the first unlock, on this device only', async () => {
  await tokenStore.writeTokens(TOKENS);

  expect(setGenericPassword.mock.calls[0][2]).toEqual({
    service: 'com.litremark.app.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('concurrent first calls share one reset', async () => {
  await Promise.all([tokenStore.writeTokens(TOKENS), tokenStore.readTokens()]);

  expect(resetGenericPassword).toHaveBeenCalledTimes(1);
});

test('a failed reset is retried by the next call', async () => {
  await tokenStore.writeTokens(TOKENS);
  const reinstalledStore = reinstallApp();
  resetGenericPassword.mockRejectedValueOnce(LOCKED_ERROR);

  await expect(reinstalledStore.readTokens()).rejects.toBe(LOCKED_ERROR);
  expect(await reinstalledStore.readTokens()).toBeNull();
});

test('a locked keychain rejects the read and keeps the tokens', async () => {
  await tokenStore.writeTokens(TOKENS);
  getGenericPassword.mockRejectedValueOnce(LOCKED_ERROR);

  await expect(tokenStore.readTokens()).rejects.toBe(LOCKED_ERROR);
  expect(await tokenStore.readTokens()).toEqual(TOKENS);
});

test('writeTokens rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStore.writeTokens(TOKENS)).rejects.toThrow('did not store');
});
