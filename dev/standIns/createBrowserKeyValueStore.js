const KEY_PREFIX = 'litremark:data:';

/** @returns {import('../../src/services/interfaces').KeyValueStore} */
export function createBrowserKeyValueStore() {
  return {
    getString: key => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
    set: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    remove: key => localStorage.removeItem(KEY_PREFIX + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length)),
    compact() {},
  };
}
