/** @returns {import('../../src/services/interfaces').TokenStore} */
export function createMemoryTokenStore() {
  let storedTokens = null;
  return {
    readTokens: async () => storedTokens,
    async writeTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}
