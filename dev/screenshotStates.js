import {
  chooseCsvFile,
  fillField,
  openTab,
  pressButton,
  selectOption,
  turnWheel,
} from '../e2e/support/controls';

/**
 * The states that `npm run screenshots` captures and that
 * `e2e/accessibility.spec.js` checks, each in both themes.
 *
 * @typedef {object} ScreenshotState
 * @property {string} name The start of the PNG file's name.
 * @property {string} scenario A key of `scenarios`.
 * @property {Record<string, string | number>} [query] Further URL options.
 * @property {(page: import('@playwright/test').Page) => Promise<void>} [prepare]
 *   Goes from the scenario's first screen to the state.
 * @property {boolean} [logsErrors] True if reaching the state reports an error.
 */

const TYPED_CSV = `taken_at;amount_ml
2026-11-02 09:00;250
2026-11-02 12:30;500 ml
2026-11-03 10:00;3300
2026-11-31 10:00;250
2026-11-04 18:15;330`;

// A step is the name of a button to press, or a function of the page.
const createTabStep = name => page => openTab(page, name);
const createOptionStep = name => page => selectOption(page, name);
const createTypingStep = (name, text) => page => fillField(page, name, text);
const createWheelStep = (name, rowOffset) => page =>
  turnWheel(page, name, rowOffset);
const createFileStep = text => page => chooseCsvFile(page, text);
const createWaitStep = text => page => page.getByText(text).last().waitFor();
const createScrollStep = text => page =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView());
const createFailureStep = kind => page =>
  page.evaluate(value => window.litremark.services.api.setFailure(value), kind);

const denyExactAlarms = page =>
  page.evaluate(() =>
    window.litremark.services.reminders.setPermission({
      canScheduleExactly: false,
    }),
  );
async function enterLastCode(page) {
  await page.getByText('Check your e-mail').waitFor();
  const code = await page.evaluate(() =>
    window.litremark.services.api.getLastCode(),
  );
  await fillField(page, '6-digit code', code);
}
const skipOneMinute = page =>
  page.evaluate(() => {
    const { clock } = window.litremark.services;
    clock.setNow(clock.getNow() + 61_000);
  });

const LABELS = createTabStep('Labels');
const HISTORY = createTabStep('History');
const SETTINGS = createTabStep('Settings');
const WEEK = [HISTORY, createOptionStep('Week')];
const MONTH = [HISTORY, createOptionStep('Month')];
const PERMISSION = ['Skip', 'Continue', 'Continue', 'Continue'];
const PRINT = [LABELS, 'Print sheet'];
const IMPORT = [SETTINGS, 'Import CSV'];
const SIGN_IN = [
  SETTINGS,
  /^Sign in/,
  createTypingStep('E-mail', 'sam@example.com'),
];
const NEW_PASSWORD = [SETTINGS, 'Set or reset password'];

// Each row is a name, a scenario and the steps from the scenario's first screen.
const STATE_ROWS = [
  ['onboarding-cue', 'first-launch'],
  ['onboarding-action', 'first-launch', 'Next'],
  ['onboarding-reward', 'first-launch', 'Next', 'Next'],
  ['onboarding-unit', 'first-launch', 'Skip'],
  ['onboarding-window', 'first-launch', 'Skip', 'Continue'],
  ['onboarding-serving', 'first-launch', 'Skip', 'Continue', 'Continue'],
  [
    'onboarding-serving-oz',
    'first-launch',
    'Skip',
    createOptionStep('Fluid ounces'),
    'Continue',
    'Continue',
  ],
  ['onboarding-permission', 'first-launch', ...PERMISSION],
  [
    'onboarding-exact-alarm',
    'first-launch',
    ...PERMISSION,
    denyExactAlarms,
    'Allow reminders',
  ],

  ['today', 'day-23'],
  ['today-empty', 'empty'],
  ['today-undo', 'day-23', 'Drink 250 ml'],
  ['today-goal', 'goal-met'],
  ['today-evening', 'evening'],
  ['today-oz', 'ounces-12h'],
  ['today-64-oz', '64-oz'],
  ['today-12-labels', '12-labels'],
  ['today-amount', 'day-23', 'Add another amount', createOptionStep('330 ml')],
  [
    'today-amount-error',
    'day-23',
    'Add another amount',
    createTypingStep('Amount in ml', '5000'),
    'Add',
  ],
  ['today-amount-when', 'ounces-12h', 'Add another amount', /^When/],

  ['labels', 'day-23', LABELS],
  ['labels-oz', 'ounces-12h', LABELS],
  ['labels-empty', 'empty', LABELS],
  ['labels-denied', 'notifications-denied', LABELS],
  ['labels-blocked', 'notifications-denied', LABELS, 'Suggest times for me'],
  ['labels-unrequested', 'notifications-skipped', LABELS],
  ['labels-inexact', 'inexact-alarms', LABELS],
  ['labels-off', 'reminders-off', LABELS],
  ['labels-outside', 'labels-outside', LABELS],
  ['labels-limit', '12-labels', LABELS, 'Add label'],
  ['labels-surplus', '13-labels', LABELS],
  ['editor-new', 'empty', LABELS, 'Add label'],
  ['editor-edit', 'ounces-12h', LABELS, /^12:30 PM/],
  [
    'editor-duplicate',
    'empty',
    LABELS,
    'Add label',
    'Save',
    'Add label',
    createWheelStep('Hour', 2),
    createWheelStep('Hour', 1),
    'Save',
  ],
  ['print', 'day-23', ...PRINT],
  ['print-oz', 'ounces-12h', ...PRINT],
  ['print-12-labels', '12-labels', ...PRINT],
  [
    'print-height',
    'day-23',
    ...PRINT,
    'Print or share PDF',
    createTypingStep('Height', '240'),
    'Save and share PDF',
  ],

  ['history-day', 'day-23', HISTORY],
  ['history-day-oz', 'ounces-12h', HISTORY, 'Previous day'],
  ['history-day-empty', 'empty', HISTORY],
  ['history-day-200', '200-drinks', HISTORY],
  ['history-edit', 'day-23', HISTORY, 'Edit 500 ml at 11:20'],
  ['history-deleted', 'day-23', HISTORY, 'Delete 500 ml at 11:20'],
  ['history-week', 'day-23', ...WEEK],
  ['history-week-oz', 'ounces-12h', ...WEEK, 'Previous week'],
  ['history-week-empty', 'empty', ...WEEK],
  ['history-week-9000', '200-drinks', ...WEEK],
  ['history-month', 'day-23', ...MONTH],
  ['history-month-empty', 'empty', ...MONTH],
  ['history-ten-years', 'ten-years', ...MONTH, 'Previous month'],
  ['history-milestone', 'day-66', HISTORY, createScrollStep('habit days')],
  ['celebration', 'day-65', 'Drink 250 ml', createWaitStep('You did it.')],

  ['settings', 'day-23', SETTINGS],
  ['settings-empty', 'empty', SETTINGS, createScrollStep('About')],
  [
    'settings-window',
    'day-23',
    SETTINGS,
    /^Day window/,
    createWheelStep('Hour', 2),
  ],
  ['settings-serving', 'ounces-12h', SETTINGS, /^Serving size/],
  ['settings-theme', 'day-23', SETTINGS, /^Theme/],
  ['settings-clock', 'day-23', SETTINGS, /^Clock and week/],
  [
    'settings-delete',
    'offline',
    SETTINGS,
    'Delete all data',
    createTypingStep('Type DELETE to confirm', 'DELETE'),
  ],
  ['settings-about', 'day-23', SETTINGS, 'About'],
  ['import', 'day-23', ...IMPORT],
  [
    'import-preview',
    'day-23',
    ...IMPORT,
    createFileStep(TYPED_CSV),
    createWaitStep('Skipped rows'),
  ],
  [
    'import-refused',
    'day-23',
    ...IMPORT,
    createFileStep('taken_at,amount_ml\n01/02/2026 10:00,250'),
    createWaitStep('Nothing was imported'),
  ],
  [
    'import-done',
    'day-23',
    ...IMPORT,
    createFileStep(TYPED_CSV),
    'Add 3 drinks',
    createWaitStep('3 drinks added'),
  ],

  ['account', 'signed-in', SETTINGS],
  ['account-rows', 'signed-in', SETTINGS, createScrollStep('About')],
  ['account-offline', 'offline', SETTINGS],
  ['account-paused', 'sync-paused', SETTINGS],
  ['account-first-sync', 'first-sync', SETTINGS],
  ['account-ended', 'session-ended', SETTINGS],
  ['account-sign-out', 'offline', SETTINGS, 'Sign out'],
  ['account-delete', 'signed-in', SETTINGS, 'Delete account'],
  ['password', 'signed-in', ...NEW_PASSWORD],
  [
    'password-code',
    'signed-in',
    ...NEW_PASSWORD,
    skipOneMinute,
    createTypingStep('New password', 'a long enough one'),
    'Send me a code',
    createTypingStep('6-digit code', '482'),
  ],
  ['sign-in', 'signed-out', ...SIGN_IN],
  [
    'sign-in-limited',
    'signed-out',
    ...SIGN_IN,
    createFailureStep('rateLimited'),
    'Send me a code',
  ],
  [
    'sign-in-password',
    'signed-out',
    ...SIGN_IN,
    'Use a password instead',
    createTypingStep('Password', 'a wrong password'),
    'Sign in',
  ],
  [
    'sign-in-code',
    'signed-out',
    ...SIGN_IN,
    'Send me a code',
    createTypingStep('6-digit code', '482917'),
  ],
  [
    'sign-in-choice',
    'signed-out',
    ...SIGN_IN,
    'Send me a code',
    enterLastCode,
    createOptionStep('Add it to this account'),
  ],
];

function createState([name, scenario, ...steps]) {
  async function prepare(page) {
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : pressButton(page, step));
    }
  }
  return { name, scenario, prepare };
}

/** @type {ScreenshotState[]} */
export const screenshotStates = [
  ...STATE_ROWS.map(createState),
  { name: 'crash', scenario: 'crash', logsErrors: true },
];
