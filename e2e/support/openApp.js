const QUIET_PERIOD_MS = 150;
const MAX_SETTLE_TIME_MS = 2000;

/**
 * Opens the app full-window and waits until it has mounted.
 *
 * @param {Record<string, string | number>} [query] The preview's URL options.
 */
export async function openApp(page, query = {}) {
  await page.goto(`/?${new URLSearchParams({ frame: 'off', ...query })}`);
  await page
    .locator('#root > *, .preview-error')
    .waitFor({ state: 'attached' });
  const [startupError] = await page.locator('.preview-error').allTextContents();
  if (startupError) {
    throw new Error(`The preview did not start: ${startupError}`);
  }
}

/** Waits until layout and animations stop changing the DOM, for 2 s at most. */
function waitUntilSettled(page) {
  return page.evaluate(
    ([quietPeriodMs, maxSettleTimeMs]) =>
      new Promise(resolve => {
        let quietTimeout;
        function restartQuietPeriod() {
          clearTimeout(quietTimeout);
          // A frame first: a busy main thread also leaves the DOM unchanged.
          requestAnimationFrame(() => {
            clearTimeout(quietTimeout);
            quietTimeout = setTimeout(resolve, quietPeriodMs);
          });
        }
        new MutationObserver(restartQuietPeriod).observe(document.body, {
          attributes: true,
          characterData: true,
          childList: true,
          subtree: true,
        });
        restartQuietPeriod();
        setTimeout(resolve, maxSettleTimeMs);
      }),
    [QUIET_PERIOD_MS, MAX_SETTLE_TIME_MS],
  );
}

/**
 * Brings the page to one of the states in `dev/screenshotStates.js`.
 *
 * @param {object} [queryOverrides] URL options that replace the state's own.
 */
export async function openState(page, state, queryOverrides = {}) {
  await openApp(page, {
    scenario: state.scenario,
    insets: 'phone',
    ...Object.fromEntries(new URLSearchParams(state.query)),
    ...queryOverrides,
  });
  await state.prepare?.(page);
  await waitUntilSettled(page);
}
