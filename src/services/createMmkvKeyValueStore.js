import { createMMKV } from 'react-native-mmkv';

/**
 * @param {{id: string}} options `id` names the file; changing it loses the data.
 * @returns {import('./interfaces').KeyValueStore}
 */
export function createMmkvKeyValueStore({ id }) {
  let instance;

  // Opened on first use, so that a failure reaches a caller that can display it
  // and try again.
  function getInstance() {
    // The default strategy discards the whole file after a checksum failure.
    instance ??= createMMKV({ id, recoveryStrategy: 'recover-on-error' });
    return instance;
  }

  return {
    getString: key => getInstance().getString(key),
    set: (key, value) => getInstance().set(key, value),
    remove(key) {
      getInstance().remove(key);
    },
    getAllKeys: () => getInstance().getAllKeys(),
    compact: () => getInstance().trim(),
  };
}
