import { createFakeApi } from '../../test/createFakeApi';
import { prepareUser } from './habitScenarios';

const EMAIL = 'user@example.com';

async function signIn({ services, store }) {
  const { requestCode, signInWithCode, syncNow } = store.getState();
  await requestCode(EMAIL);
  await signInWithCode(EMAIL, services.api.getLastCode());
  await syncNow();
}

/** These scenarios talk to a server in memory, so they leave no account behind. */
const createAccountScenario = (description, changeUser) => ({
  description,
  async prepare(runtime) {
    Object.assign(runtime.services.api, createFakeApi(runtime.services));
    prepareUser(runtime);
    await signIn(runtime);
    await changeUser?.(runtime);
  },
});

export const accountScenarios = {
  'signed-in': createAccountScenario('Signed in and synced'),
  'signed-out': createAccountScenario(
    'Signed out of an account that owns the records',
    ({ store }) => store.getState().signOut(),
  ),
  offline: createAccountScenario(
    'Signed in, offline, one drink pending',
    ({ services, store }) => {
      services.networkMonitor.setOnline(false);
      store.getState().logDrink();
    },
  ),
  'sync-paused': createAccountScenario(
    'The server fails',
    ({ services, store }) => {
      services.api.setFailure('server');
      return store.getState().syncNow();
    },
  ),
  'first-sync': createAccountScenario(
    'A large upload in progress',
    ({ services, store }) => {
      services.api.setInterceptor(() => new Promise(() => {}));
      store.setState({ syncedRowCount: 12_500, syncProgress: 0.42 });
    },
  ),
  'session-ended': createAccountScenario(
    'The server ended the session',
    ({ store }) =>
      store.getState().handleSessionError({ kind: 'sessionEnded' }),
  ),
};
