import { screen } from '@testing-library/react-native';
import { seedHistory } from '../../dev/scenarios/seedHistory';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  runExternally,
  selectOption,
  submitSheet,
  turnWheel,
} from '../renderApp';

// Check 10, offline sync, needs two devices and the server: see e2e/sync.spec.js.

const addLabelAtTwo = ({ getState }) =>
  getState().saveLabel({
    time: '14:00',
    reminderOn: true,
    quoteStyle: 'gentle',
  });

test('acceptance check 1: the first drink shows 250 ml, 12.5 % and 1750 ml left', async () => {
  await renderApp({ isOnboarded: false });
  for (const name of [
    'Next',
    'Next',
    'Next',
    'Continue',
    'Continue',
    'Continue',
    'Allow reminders',
  ]) {
    await pressButton(name);
  }

  await pressButton('Drink 250 ml');

  expect(screen.getByLabelText('250 ml of 2000 ml, 12.5 %')).toHaveTextContent(
    '250mlof 2000 ml · 12.5 %',
  );
  expect(screen.getByText('1750 ml')).toBeOnTheScreen();
});

test('acceptance check 2: Undo within 5 s leaves the earlier drink', async () => {
  await renderApp({ prepare: ({ getState }) => getState().logDrink() });
  await pressButton('Drink 250 ml');
  await advanceTime(4900);

  await pressButton('Undo');

  expect(screen.getByLabelText('250 ml of 2000 ml, 12.5 %')).toBeOnTheScreen();
  await openTab('History');
  expect(screen.getAllByRole('button', { name: /^Edit 250 ml/ })).toHaveLength(
    1,
  );
});

test('acceptance check 3: a label at 14:00 has a target of 1000 ml', async () => {
  await renderApp();
  await openTab('Labels');

  await pressButton('Add label');

  expect(
    screen.getByRole('adjustable', { name: 'Hour' }),
  ).toHaveAccessibilityValue({ text: '14' });
  expect(screen.getByText('1000 ml')).toBeOnTheScreen();
  await pressButton('Save');
  expect(screen.getByText('14:00 · 1000 ml left')).toBeOnTheScreen();
});

test('acceptance check 4: a second label at 14:00 is refused', async () => {
  const { getState } = await renderApp({ prepare: addLabelAtTwo });
  await openTab('Labels');
  await pressButton('Add label');
  await turnWheel('Hour', 3);

  await pressButton('Save');

  expect(
    screen.getByText('A label already exists at this time.'),
  ).toBeOnTheScreen();
  expect(getState().labels).toHaveLength(1);
});

test('acceptance check 5: a label two minutes ahead shows a quoted reminder', async () => {
  const { reminders } = (await renderApp()).services;
  await openTab('Labels');
  await pressButton('Add label');
  await turnWheel('Minute', 44);
  await pressButton('Save');

  await advanceTime(120_000);
  await runExternally(reminders.fireDueReminders);

  expect(reminders.listDisplayed()).toMatchObject([
    {
      title: 'Your 14:44 label',
      body: expect.stringMatching(/^\w.+ — aim for 900 ml left\.$/),
    },
  ]);
});

test('acceptance check 6: with permission denied, a label saves and shows "blocked"', async () => {
  await renderApp({
    prepare: ({ services }) =>
      services.reminders.setPermission({ status: 'denied' }),
  });
  await openTab('Labels');

  await pressButton('Add label');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: /^Reminder at 14:00/ }),
  ).toHaveTextContent('blocked');
});

test('acceptance check 7: the week has seven bars with their totals, and the goal line', async () => {
  await renderApp({
    prepare: runtime => seedHistory(runtime, [[2000], [500, 250], [1500, 750]]),
  });
  await openTab('History');

  await selectOption('Week');

  const bars = screen.getAllByRole('button', { name: /January, / });
  expect(
    bars.map(bar => bar.props['aria-label'] ?? bar.props.accessibilityLabel),
  ).toEqual([
    'Monday 18 January, 2000 ml, goal met',
    'Tuesday 19 January, 750 ml',
    'Wednesday 20 January, 2250 ml, goal met',
    'Thursday 21 January, 0 ml',
    'Friday 22 January, 0 ml',
    'Saturday 23 January, 0 ml',
    'Sunday 24 January, 0 ml',
  ]);
  expect(screen.getByText('Goal 2000 ml')).toBeOnTheScreen();
});

test('acceptance check 8: 66 past days of 2000 ml show 66 / 66 and the banner', async () => {
  await renderApp();
  await openTab('History');

  for (let dayCount = 0; dayCount < 66; dayCount += 1) {
    await pressButton('Previous day');
    await pressButton('Add drink');
    await fillField('Amount in ml', '2000');
    await pressButton(/^When/);
    await turnWheel('Hour', 1);
    await submitSheet('Add 2000 ml');
  }
  await advanceTime(1000);
  await pressButton('Keep going');

  expect(screen.getByText('66 / 66')).toBeOnTheScreen();
  expect(screen.getByText('Milestone reached')).toBeOnTheScreen();
}, 300_000);

test('acceptance check 9: 1000 ml in ounces shows 33.8 oz of 64 oz', async () => {
  await renderApp({
    prepare: ({ getState }) => getState().logDrink({ amountMl: 1000 }),
  });
  await openTab('Settings');

  await selectOption('oz');

  await openTab('Today');
  expect(screen.getByLabelText(/^33.8 oz of 64 oz/)).toHaveTextContent(
    '33.8ozof 64 oz · 50 %',
  );
});

test('acceptance check 11: deleting all data empties every tab and the schedule', async () => {
  const { services } = await renderApp({
    prepare(runtime) {
      addLabelAtTwo(runtime);
      runtime.getState().logDrink();
    },
  });
  expect(services.reminders.listPending()).toHaveLength(1);
  await openTab('Settings');
  await pressButton('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');

  await submitSheet('Delete for good');

  expect(services.reminders.listPending()).toEqual([]);
  await openTab('Today');
  expect(
    screen.getByText('0 ml today — tap Drink after your first sip'),
  ).toBeOnTheScreen();
  await openTab('Labels');
  expect(
    screen.getByText('No labels yet — add times to mark on your bottle.'),
  ).toBeOnTheScreen();
  await openTab('History');
  expect(
    screen.getByText('No drinks recorded for this period.'),
  ).toBeOnTheScreen();
});
