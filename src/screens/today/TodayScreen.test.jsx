import { fireEvent, screen } from '@testing-library/react-native';
import { createFaultyKeyValueStore } from '../../../test/createFaultyKeyValueStore';
import {
  advanceTime,
  changeAppState,
  fillField,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  submitSheet,
  turnWheel,
} from '../../../test/renderApp';

const EMPTY_TEXT = '0 ml today — tap Drink after your first sip';

function renderToday({
  totalMl = 0,
  unit = 'ml',
  hasLabels = false,
  now,
} = {}) {
  return renderApp({
    prepare({ getState, services }) {
      services.clock.setNow(now ?? services.clock.getNow());
      getState().updateSettings({ unit });
      if (hasLabels) {
        getState().addSuggestedLabels();
      }
      if (totalMl > 0) {
        getState().logDrink({ amountMl: totalMl });
      }
    },
  });
}

const readTodayEntries = ({ getState }) =>
  getState().readDayEntries(getState().todayKey);

describe('Drink', () => {
  test('gives the drink haptic', async () => {
    const { services } = await renderToday();

    await pressButton('Drink 250 ml');

    expect(services.haptics.feedbackKinds).toEqual(['drink']);
  });

  test('gives the success haptic when it meets the goal', async () => {
    const { services } = await renderToday({ totalMl: 1750 });

    await pressButton('Drink 250 ml');

    expect(services.haptics.feedbackKinds).toEqual(['success']);
  });

  test('survives a restart', async () => {
    await renderToday();
    await pressButton('Drink 250 ml');

    await restartApp();

    expect(screen.getByLabelText('Bottle, 1750 ml left')).toBeOnTheScreen();
  });

  test('shows an error and keeps the total when the write fails', async () => {
    const keyValueStore = createFaultyKeyValueStore();
    await renderApp({ services: { keyValueStore } });
    await pressButton('Drink 250 ml');
    keyValueStore.failAfterWrites(2);

    await pressButton('Drink 250 ml');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bottle, 1750 ml left')).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  test('is gone after 5 s', async () => {
    await renderToday();
    await pressButton('Drink 250 ml');

    await advanceTime(5000);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('removes the announced entry, not the latest one', async () => {
    const runtime = await renderToday({ totalMl: 500 });
    await pressButton('Add another amount');
    await pressButton(/^When/);
    await turnWheel('Hour', -3);
    await submitSheet('Add 250 ml');

    await pressButton('Undo');

    expect(readTodayEntries(runtime)).toMatchObject([{ amountMl: 500 }]);
  });
});

describe('the amount sheet', () => {
  test('opens on a long press of Drink', async () => {
    await renderToday();

    fireEvent(
      screen.getByRole('button', { name: 'Drink 250 ml' }),
      'longPress',
    );

    expect(
      await screen.findByText('How much did you drink?'),
    ).toBeOnTheScreen();
  });

  test('stores 16,9 oz as 500 ml', async () => {
    const runtime = await renderToday({ unit: 'oz' });
    await pressButton('Add another amount');

    await fillField('Amount in oz', '16,9');
    await submitSheet('Add 16.9 oz');

    expect(readTodayEntries(runtime)).toMatchObject([
      { amountMl: 500, source: 'custom' },
    ]);
  });

  test.each([
    ['ml', '49', 'Enter an amount from 50 to 2000 ml.'],
    ['oz', '70', 'Enter an amount from 1.7 to 67.6 oz.'],
  ])(
    'in %s refuses %s with an inline error',
    async (unit, text, expectedMessage) => {
      const runtime = await renderToday({ unit });
      await pressButton('Add another amount');

      await fillField(`Amount in ${unit}`, text);
      await submitSheet('Add');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(readTodayEntries(runtime)).toEqual([]);
    },
  );

  test('refuses a time in the future', async () => {
    await renderToday();
    await pressButton('Add another amount');
    await pressButton(/^When/);

    await turnWheel('Minute', 1);
    await submitSheet('Add 250 ml');

    expect(screen.getByText(/That time is still ahead/)).toBeOnTheScreen();
  });

  test('finishes the bottle with less than the 50 ml minimum', async () => {
    const { getState } = await renderToday({ totalMl: 1990 });
    await pressButton('Add another amount');

    await selectOption('Finish');
    await submitSheet('Add 10 ml');

    expect(getState().todayTotalMl).toBe(2000);
  });

  test('logs once when its button is pressed twice', async () => {
    const runtime = await renderToday();
    await pressButton('Add another amount');

    await pressButton('Add 250 ml');
    await submitSheet('Add 250 ml');

    expect(readTodayEntries(runtime)).toHaveLength(1);
  });
});

describe('the card', () => {
  test.each([
    [{ totalMl: 1000, hasLabels: true }, '15:30 · 750 ml left'],
    [{ totalMl: 1000, hasLabels: true }, '250 ml to go'],
    [{ totalMl: 1250, hasLabels: true }, 'On track'],
    [{ hasLabels: true, now: '2027-01-21T19:00:00Z' }, 'First label tomorrow'],
    [{ totalMl: 2000 }, 'Bottle finished'],
    [{ totalMl: 1896, unit: 'oz' }, '3.5 oz more makes 2 litres'],
  ])('with %j shows "%s"', async (options, expectedText) => {
    await renderToday(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows how much is over the goal', async () => {
    await renderToday({ totalMl: 2000 });

    await pressButton('Drink 250 ml');

    expect(screen.getByText('+250 ml over')).toBeOnTheScreen();
  });

  test('logs exactly what remains on Finish', async () => {
    const { getState } = await renderToday({ totalMl: 1896, unit: 'oz' });

    await pressButton('Finish');

    expect(getState().todayTotalMl).toBe(2000);
  });

  test('adds the seven suggested labels', async () => {
    const { getState } = await renderToday();

    await pressButton(/Suggest times for me/);

    expect(getState().labels).toHaveLength(7);
  });
});

describe('midnight', () => {
  test('starts a new day while the app stays open', async () => {
    await renderToday({ totalMl: 2000, now: '2027-01-21T23:59:58Z' });

    await advanceTime(2000);

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('1 / 66')).toBeOnTheScreen();
  });

  test('leaves yesterday met in History', async () => {
    await renderToday({ totalMl: 2000, now: '2027-01-21T23:59:58Z' });
    await openTab('History');
    await selectOption('Week');

    await advanceTime(2000);

    expect(
      screen.getByRole('button', {
        name: 'Thursday 21 January, 2000 ml, goal met',
      }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Friday 22 January, 0 ml' }),
    ).toBeEnabled();
  });

  test('starts a new day when the app is resumed', async () => {
    const { services } = await renderToday({ totalMl: 2000 });
    await changeAppState('background');
    services.clock.setNow('2027-01-22T07:00:00Z');

    await changeAppState('active');

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });
});
