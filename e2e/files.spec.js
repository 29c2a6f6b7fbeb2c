import { readFile } from 'node:fs/promises';
import {
  chooseCsvFile,
  fillField,
  openTab,
  pressButton,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadPromise;
  return readFile(await download.path(), 'latin1');
}

test('the print sheet shares a PDF', async ({ page }) => {
  await openApp(page, { scenario: 'day-23' });
  await openTab(page, 'Labels');
  await pressButton(page, 'Print sheet');
  await pressButton(page, 'Print or share PDF');
  await fillField(page, 'Height', '24');

  const content = await downloadFile(page, 'Save and share PDF');

  expect(content).toMatch(/^%PDF-/);
});

test('an export brings the habit days to a new phone', async ({
  page,
  secondPage,
}) => {
  await openApp(page, { scenario: 'day-23' });
  await openTab(page, 'Settings');
  const csvText = await downloadFile(page, 'Export CSV');
  await openApp(secondPage, { scenario: 'empty' });
  await openTab(secondPage, 'Settings');
  await pressButton(secondPage, 'Import CSV');

  await chooseCsvFile(secondPage, csvText);
  await pressButton(secondPage, /^Add \d+ drinks/);

  await pressButton(secondPage, 'Done');
  await openTab(secondPage, 'Today');
  await expect(secondPage.getByText('23 / 66')).toBeVisible();
});
