import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  runExternally,
  selectOption,
  submitSheet,
} from '../../../test/renderApp';

const EMAIL = 'sam@example.com';
const PASSWORD = 'correct horse battery';

async function requestCode(email = EMAIL) {
  await pressButton(/^Sign in/);
  await fillField('E-mail', email);
  await pressButton('Send me a code');
}

async function renderSettings() {
  const runtime = await renderApp({
    prepare: ({ getState }) => getState().logDrink(),
  });
  await openTab('Settings');
  return runtime;
}

async function renderSignedIn() {
  const runtime = await renderSettings();
  await requestCode();
  await fillField('6-digit code', runtime.services.api.getLastCode());
  return runtime;
}

async function signOut() {
  await pressButton('Sign out');
  await submitSheet('Sign out');
}

describe('signing in by code', () => {
  test('returns to Settings with a sync time', async () => {
    await renderSignedIn();

    expect(screen.getByText('Last synced 14:42')).toBeOnTheScreen();
  });

  test('accepts a pasted code with spaces', async () => {
    const { services } = await renderSettings();
    await requestCode();

    await fillField(
      '6-digit code',
      ` ${services.api.getLastCode().replace(/^\d{3}/, '$& ')}\n`,
    );

    expect(screen.getByText('Last synced 14:42')).toBeOnTheScreen();
  });

  test('refuses an invalid address beside its field', async () => {
    await renderSettings();

    await requestCode('sam@');

    expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  });

  test('shows a wrong code inline', async () => {
    await renderSettings();
    await requestCode();

    await fillField('6-digit code', '000000');

    expect(
      screen.getByText('That code is wrong or has expired.'),
    ).toBeOnTheScreen();
  });

  test.each([
    [59_000, 'Send a new code in 0:01'],
    [60_000, 'Send a new code'],
  ])('after %d ms shows "%s"', async (durationMs, expectedText) => {
    const { services } = await renderSettings();
    await requestCode();
    services.clock.setNow(services.clock.getNow() + durationMs - 1000);

    await advanceTime(1000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['offline', /can’t reach the server/],
    ['timeout', /took too long/],
    ['rateLimited', /Wait a minute/],
    ['mailFailed', /couldn’t send the e-mail/],
    ['server', /on our side/],
  ])('explains the failure "%s"', async (kind, expectedText) => {
    const { services } = await renderSettings();
    services.api.setFailure(kind);

    await requestCode();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is busy while the request runs', async () => {
    const { services } = await renderSettings();
    services.api.setInterceptor(() => new Promise(() => {}));

    await requestCode();

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeBusy();
  });
});

describe('a password', () => {
  async function enterNewPassword(password) {
    const runtime = await renderSignedIn();
    runtime.services.clock.setNow(runtime.services.clock.getNow() + 60_000);
    await pressButton('Set or reset password');
    await fillField('New password', password);
    await pressButton('Send me a code');
    return runtime;
  }

  test('shorter than 12 characters is refused', async () => {
    await enterNewPassword('too short');

    expect(screen.getByText('Use 12 to 128 characters.')).toBeOnTheScreen();
  });

  test('that was set signs the user in', async () => {
    const { services, getState } = await enterNewPassword(PASSWORD);
    await fillField('6-digit code', services.api.getLastCode());

    await signOut();

    await pressButton(/^Sign in/);
    await pressButton('Use a password instead');
    await fillField('E-mail', EMAIL);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');

    expect(getState().account).toEqual({ email: EMAIL });
  });
});

describe('a different account', () => {
  async function signInAsAnother() {
    const runtime = await renderSignedIn();
    await signOut();
    await requestCode('alex@example.com');
    await fillField('6-digit code', runtime.services.api.getLastCode());
    return runtime;
  }

  test.each([
    [/^Add it/, 'Merge and sign in', 250],
    [/^Remove it/, 'Remove and sign in', 0],
  ])(
    'after %s and "%s" has %d ml today',
    async (option, buttonName, todayTotalMl) => {
      const { getState } = await signInAsAnother();

      await selectOption(option);
      await submitSheet(buttonName);

      expect(getState()).toMatchObject({
        account: { email: 'alex@example.com' },
        todayTotalMl,
      });
    },
  );

  test('stays signed out on Cancel', async () => {
    const { getState } = await signInAsAnother();

    await submitSheet('Cancel');

    expect(getState()).toMatchObject({
      account: null,
      pendingSignIn: null,
      todayTotalMl: 250,
    });
  });
});

describe('the status line', () => {
  test('says when the phone is offline', async () => {
    const { services } = await renderSignedIn();

    await runExternally(() => services.networkMonitor.setOnline(false));

    expect(screen.getByText('Offline – will sync')).toBeOnTheScreen();
  });

  test('says when a sync has failed', async () => {
    const { services } = await renderSignedIn();
    services.api.setFailure('server');

    await pressButton('Sync now');

    expect(screen.getByText('Sync paused')).toBeOnTheScreen();
  });

  test('gives way to a notice when the session ends', async () => {
    const { services } = await renderSignedIn();
    await services.tokenStore.writeTokens({
      accessToken: 'unknown',
      refreshToken: 'unknown',
    });

    await pressButton('Sync now');

    expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  });
});

test('deleting the account keeps the drinks on the phone', async () => {
  const { getState } = await renderSignedIn();
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', 'DELETE');

  await submitSheet('Delete for good');

  expect(getState()).toMatchObject({ account: null, todayTotalMl: 250 });
});
