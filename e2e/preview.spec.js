import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const readAppState = (frame, key) =>
  frame.evaluate(
    stateKey => window.litremark.loadRuntime().store.getState()[stateKey],
    key,
  );

test('the now option sets the date', async ({ page }) => {
  await openApp(page, { scenario: 'empty', now: '2030-06-15T10:00:00Z' });

  expect(await readAppState(page, 'todayKey')).toBe('2030-06-15');
});

test('a scenario leaves localStorage empty', async ({ page }) => {
  await openApp(page, { scenario: 'day-23' });

  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('the fontScale option enlarges text', async ({ page }) => {
  const readTitleSize = () =>
    page
      .getByRole('heading', { name: 'Today' })
      .evaluate(title => parseFloat(getComputedStyle(title).fontSize));
  await openApp(page, { scenario: 'empty' });
  const defaultSize = await readTitleSize();

  await openApp(page, { scenario: 'empty', fontScale: 1.25 });

  expect(await readTitleSize()).toBe(defaultSize * 1.25);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await page.goto('/?scenario=day-23&now=2027-01-21T14:42:00Z');
  });

  test("the panel advances the app's date", async ({ page }) => {
    await page.getByRole('button', { name: '+1 day' }).click();

    expect(await readAppState(page.frames()[1], 'todayKey')).toBe('2027-01-22');
  });

  test("a fired reminder's action logs one serving", async ({ page }) => {
    await page.getByRole('button', { name: 'Fire 15:30' }).click();
    const appFrame = page.frames()[1];
    const previousTotalMl = await readAppState(appFrame, 'todayTotalMl');

    await appFrame
      .getByRole('region', { name: 'Notification' })
      .getByRole('button', { name: 'Drink 250 ml' })
      .click();

    await expect
      .poll(() => readAppState(appFrame, 'todayTotalMl'))
      .toBe(previousTotalMl + 250);
  });
});
