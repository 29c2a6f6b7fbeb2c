import { getButton, openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

// Not 1, which a fractional position misses by a rounding error.
const FULLY_VISIBLE = { ratio: 0.999 };

test('a drink logged after the first launch is still there after a reload', async ({
  page,
}) => {
  await openApp(page);
  for (const name of [
    'Next',
    'Next',
    'Next',
    'Continue',
    'Continue',
    'Continue',
    'Allow reminders',
  ]) {
    await pressButton(page, name);
  }
  await pressButton(page, 'Drink 250 ml');

  await page.reload();

  await expect(
    page.getByRole('img', { name: 'Bottle, 1750 ml left' }),
  ).toBeVisible();
});

test('Today fits a 390 x 844 phone without scrolling', async ({ page }) => {
  await openApp(page, { scenario: '12-labels', insets: 'phone' });

  await expect(page.getByText('250 ml to go')).toBeInViewport(FULLY_VISIBLE);
  const card = await page.getByText('250 ml to go').boundingBox();
  const button = await getButton(page, 'Drink 250 ml').boundingBox();
  expect(card.y + card.height).toBeLessThan(button.y);
});

test.describe('at twice the font size on a 320 x 568 phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ page }) =>
    openApp(page, { scenario: 'day-23', fontScale: 2 }),
  );

  test('Undo is on screen and clear of Drink', async ({ page }) => {
    await pressButton(page, 'Drink 250 ml');

    await expect(getButton(page, 'Undo')).toBeInViewport(FULLY_VISIBLE);
    const undo = await getButton(page, 'Undo').boundingBox();
    const drink = await getButton(page, 'Drink 250 ml').boundingBox();
    expect(undo.y + undo.height).toBeLessThan(drink.y);
  });

  test('no amount on Today is clipped', async ({ page }) => {
    for (const text of [
      '1000',
      'of 2000 ml · 50 %',
      '1000 ml',
      'Drink 250 ml',
    ]) {
      await expect(page.getByText(text, { exact: true })).toBeInViewport(
        FULLY_VISIBLE,
      );
    }
  });

  test('the label editor shows Save', async ({ page }) => {
    await openTab(page, 'Labels');

    await pressButton(page, 'Add label');

    await expect(getButton(page, 'Save')).toBeInViewport(FULLY_VISIBLE);
  });
});
