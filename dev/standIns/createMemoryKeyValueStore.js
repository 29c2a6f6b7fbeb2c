/**
 * @param {Iterable<[string, string]>} [entries]
 * @returns {import('../../src/services/interfaces').KeyValueStore}
 */
export function createMemoryKeyValueStore(entries) {
  const values = new Map(entries);
  return {
    getString: key => values.get(key),
    set(key, value) {
      values.set(key, value);
    },
    remove(key) {
      values.delete(key);
    },
    getAllKeys: () => Array.from(values.keys()),
    compact() {},
  };
}
