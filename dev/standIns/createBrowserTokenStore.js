const TOKENS_KEY = 'litremark:tokens';

/** @returns {import('../../src/services/interfaces').TokenStore} */
export function createBrowserTokenStore() {
  return {
    readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
    writeTokens: async tokens =>
      localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
  };
}
