import { openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const ROW_HEIGHT = 46;

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

/** Drags from the centre of `locator`, and comes to rest before the release. */
async function dragVertically(page, locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, {
    steps: 20,
  });
  await page.waitForTimeout(400);
  await page.mouse.move(x + width / 2 + 1, y + height / 2 + distance);
  await page.mouse.up();
}

test('dragging the hour wheel changes the target', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await openTab(page, 'Labels');
  await pressButton(page, 'Add label');

  await dragVertically(
    page,
    page.getByRole('slider', { name: 'Hour' }),
    -3 * ROW_HEIGHT,
  );

  await expect(page.getByText('500 ml', { exact: true })).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await pressButton(page, 'Add another amount');

  await dragVertically(page, page.getByText('How much did you drink?'), 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});
