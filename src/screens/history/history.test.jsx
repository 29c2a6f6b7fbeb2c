import { screen } from '@testing-library/react-native';
import { seedHistory } from '../../../dev/scenarios/seedHistory';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  submitSheet,
  turnWheel,
} from '../../../test/renderApp';

async function renderHistory(amountsByDay, changeState) {
  const runtime = await renderApp({
    prepare(startedRuntime) {
      seedHistory(startedRuntime, amountsByDay);
      changeState?.(startedRuntime.getState());
    },
  });
  await openTab('History');
  return runtime;
}

const readYesterday = ({ getState }) => getState().readDayEntries('2027-01-20');
const listDayButtons = () =>
  screen.getAllByRole('button', { name: /January, / });

describe.each(['Day', 'Week', 'Month'])('the %s view', kind => {
  test('has the empty state', async () => {
    await renderHistory([]);

    await selectOption(kind);

    expect(
      screen.getByText('No drinks recorded for this period.'),
    ).toBeOnTheScreen();
  });

  test('cannot go into the future', async () => {
    await renderHistory([]);

    await selectOption(kind);

    expect(
      screen.getByRole('button', { name: `Next ${kind.toLowerCase()}` }),
    ).toBeDisabled();
  });
});

describe('a day', () => {
  test('moves an edited drink to another date', async () => {
    const runtime = await renderHistory([], state => state.logDrink());
    await pressButton('Edit 250 ml at 14:42');

    await pressButton(/^When/);
    await turnWheel('Date', -1);
    await submitSheet('Save');

    expect(readYesterday(runtime)).toMatchObject([
      { takenAt: '2027-01-20T14:42:00+00:00', source: 'edit' },
    ]);
  });

  test('keeps the millilitres when the same ounces are typed again', async () => {
    const runtime = await renderHistory([[250]], state =>
      state.updateSettings({ unit: 'oz' }),
    );
    await pressButton('Previous day');
    await pressButton(/^Edit 8.5 oz/);

    await fillField('Amount in oz', '8.');
    await fillField('Amount in oz', '8.5');
    await submitSheet('Save');

    expect(readYesterday(runtime)).toMatchObject([
      { amountMl: 250, source: 'button' },
    ]);
  });

  test('restores a deleted drink on Undo', async () => {
    await renderHistory([], state => state.logDrink());
    await pressButton('Delete 250 ml at 14:42');

    await pressButton('Undo');

    expect(
      screen.getByRole('button', { name: 'Edit 250 ml at 14:42' }),
    ).toBeOnTheScreen();
  });

  test('shows a drink that was logged on another tab', async () => {
    await renderHistory([]);
    await openTab('Today');
    await pressButton('Drink 250 ml');

    await openTab('History');

    expect(
      screen.getByRole('button', { name: 'Edit 250 ml at 14:42' }),
    ).toBeOnTheScreen();
  });

  test('lists all of 200 drinks on request', async () => {
    await renderHistory([Array(200).fill(45)]);
    await pressButton('Previous day');

    await pressButton('Show all 200 drinks');

    expect(screen.getAllByText('45 ml')).toHaveLength(200);
  });

  test('has a way back to today', async () => {
    await renderHistory([]);
    await pressButton('Previous day');

    await pressButton('Back to today');

    expect(screen.getByRole('header', { name: 'Today' })).toBeOnTheScreen();
  });
});

test.each(['Week', 'Month'])(
  'a day tapped in the %s view opens',
  async kind => {
    await renderHistory([[330], []]);
    await selectOption(kind);

    await pressButton('Tuesday 19 January, 330 ml');

    expect(
      screen.getByRole('button', { name: /^Edit 330 ml/ }),
    ).toBeOnTheScreen();
  },
);

test('with a Monday start, Sunday is the last bar', async () => {
  await renderHistory([[500], [], [], []]);
  await selectOption('Week');

  await pressButton('Previous week');

  expect(listDayButtons().at(-1)).toHaveAccessibleName(
    'Sunday 17 January, 500 ml',
  );
});

test.each([
  [1, 'Sun'],
  [0, 'Sat'],
])(
  'with first weekday %d, the last column of the month is %s',
  async (firstWeekday, expectedName) => {
    await renderHistory([], state => state.updatePreferences({ firstWeekday }));

    await selectOption('Month');

    const headings = screen.getAllByText(/^(Mon|Sat|Sun)$/, {
      includeHiddenElements: true,
    });
    expect(headings.at(-1)).toHaveTextContent(expectedName);
  },
);

test('past 66 days, the card keeps 66 / 66 and shows the running total', async () => {
  await renderHistory(Array(70).fill([2000]));

  expect(screen.getByText('66 / 66')).toBeOnTheScreen();
  expect(screen.getByText('70 habit days and counting.')).toBeOnTheScreen();
});

describe('the celebration', () => {
  async function finishDay66() {
    await renderHistory(Array(65).fill([2000]), state =>
      state.logDrink({ amountMl: 1750 }),
    );
    await openTab('Today');
    await pressButton('Drink 250 ml');
    await advanceTime(1000);
  }

  test('follows the drink that makes day 66', async () => {
    await finishDay66();

    expect(
      screen.getByText('That is 66 bottles and 132 litres.'),
    ).toBeOnTheScreen();
  });

  test('is not shown again after a restart', async () => {
    await finishDay66();
    await pressButton('Keep going');

    await restartApp();
    await advanceTime(1000);

    expect(screen.queryByText('Keep going')).toBeNull();
  });

  test('returns on the real 66th day after an Undo', async () => {
    await finishDay66();
    await pressButton('Undo');

    await pressButton('Drink 250 ml');
    await advanceTime(1000);

    expect(screen.getByText('Keep going')).toBeOnTheScreen();
  });

  test('waits for the launch after a drink logged without the app', async () => {
    await renderHistory(Array(65).fill([2000]), state =>
      state.logDrink({ amountMl: 2000 }),
    );

    await advanceTime(1000);

    expect(screen.getByText('Keep going')).toBeOnTheScreen();
  });
});
