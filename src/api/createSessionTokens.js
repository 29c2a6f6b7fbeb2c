import { createTaskQueue } from '../scheduling/createTaskQueue';

/**
 * Accesses the keychain strictly in call order. A request therefore reads the
 * tokens of the session that made it, and a refresh that outlives its session
 * cannot overwrite the tokens of the next one.
 *
 * @param {import('../services/interfaces').TokenStore} tokenStore
 */
export function createSessionTokens(tokenStore) {
  const enqueueTask = createTaskQueue();

  return {
    readTokens: () => enqueueTask(() => tokenStore.readTokens()),

    writeTokens: tokens => enqueueTask(() => tokenStore.writeTokens(tokens)),

    /** Does nothing if the stored tokens belong to another session. */
    updateAccessToken: tokens =>
      enqueueTask(async () => {
        const storedTokens = await tokenStore.readTokens();
        if (storedTokens?.refreshToken === tokens.refreshToken) {
          await tokenStore.writeTokens(tokens);
        }
      }),

    /** Resolves to the removed tokens, or null if there were none. */
    removeTokens: () =>
      enqueueTask(async () => {
        try {
          return await tokenStore.readTokens();
        } finally {
          await tokenStore.clearTokens();
        }
      }),
  };
}
