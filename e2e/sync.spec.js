import { fillField, openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createEmailAddress, readInboxCode } from './support/inbox';
import { openApp } from './support/openApp';

// The server allows one code a minute per address.
const RESEND_TIMEOUT_MS = 90_000;

const setOnline = (page, isOnline) =>
  page.evaluate(
    value => window.litremark.services.networkMonitor.setOnline(value),
    isOnline,
  );

async function setAirplaneMode(page, isOn) {
  await page.context().setOffline(isOn);
  await setOnline(page, !isOn);
}

async function signIn(page, email, messageIndex) {
  await openApp(page, { scenario: 'empty' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Sign in/);
  await fillField(page, 'E-mail', email);
  await expect(async () => {
    await pressButton(page, 'Send me a code');
    await expect(page.getByText('Check your e-mail')).toBeVisible({
      timeout: 5000,
    });
  }).toPass({ intervals: [10_000], timeout: RESEND_TIMEOUT_MS });
  await fillField(
    page,
    '6-digit code',
    await readInboxCode(page, email, messageIndex),
  );
  await expect(page.getByText(/^Last synced/)).toBeVisible();
}

test('acceptance check 10: drinks logged offline reach a second device', async ({
  page,
  secondPage,
}) => {
  test.setTimeout(2 * RESEND_TIMEOUT_MS);
  const email = createEmailAddress();
  await signIn(page, email, 0);
  await setAirplaneMode(page, true);
  await openTab(page, 'Today');
  await pressButton(page, 'Drink 250 ml');
  await pressButton(page, 'Drink 250 ml');
  await openTab(page, 'Settings');
  await expect(page.getByText('Offline – will sync')).toBeVisible();
  await page.evaluate(() =>
    window.litremark.services.clock.setNow(Date.parse('2027-01-21T15:10:00Z')),
  );

  await setAirplaneMode(page, false);

  await expect(page.getByText('Last synced 15:10')).toBeVisible();
  await signIn(secondPage, email, 1);
  await openTab(secondPage, 'History');
  await expect(
    secondPage.getByRole('button', { name: /^Edit 250 ml/ }),
  ).toHaveCount(2);
});
