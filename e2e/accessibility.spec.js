import { screenshotStates } from '../dev/screenshotStates';
import { findAccessibilityViolations } from './support/findAccessibilityViolations';
import { expect, test } from './support/fixtures';
import { openState } from './support/openApp';

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const state of screenshotStates) {
      test(`${state.name} has no serious accessibility violation`, async ({
        page,
        consoleProblems,
      }) => {
        await openState(page, state);
        if (state.logsErrors) {
          consoleProblems.splice(0);
        }

        const violations = await findAccessibilityViolations(page);

        expect(violations).toEqual([]);
      });
    }
  });
}
