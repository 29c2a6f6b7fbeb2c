import path from 'node:path';
import { test } from '../../e2e/support/fixtures';
import { openState } from '../../e2e/support/openApp';
import { screenshotStates } from '../screenshotStates';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const { namePattern, themes, query, fileNameSuffixes } = JSON.parse(
  process.env.SCREENSHOT_OPTIONS,
);

const selectedStates = screenshotStates.filter(state =>
  new RegExp(namePattern).test(state.name),
);

for (const state of selectedStates) {
  for (const theme of themes) {
    const fileName = `${[state.name, theme, ...fileNameSuffixes].join('-')}.png`;

    test(fileName, async ({ page, consoleProblems }) => {
      await page.emulateMedia({ colorScheme: theme });
      await openState(page, state, query);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        animations: 'disabled',
      });
      // Printed only: a failed test would restart the browser.
      const problems = consoleProblems.splice(0);
      if (!state.logsErrors) {
        problems.forEach(problem => console.warn(`${fileName}: ${problem}`));
      }
    });
  }
}
