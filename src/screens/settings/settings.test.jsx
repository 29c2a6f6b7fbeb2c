import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressSwitch,
  renderApp,
  runExternally,
  selectOption,
  submitSheet,
  turnWheel,
} from '../../../test/renderApp';
import { palettes } from '../../constants/palette';

async function renderSettings(changeState) {
  const runtime = await renderApp({
    prepare: ({ getState }) => changeState?.(getState()),
  });
  await openTab('Settings');
  return runtime;
}

const addLabels = state => state.addSuggestedLabels();

async function chooseFile(text) {
  const runtime = await renderSettings();
  runtime.services.fileService.pickedFile = text && {
    byteCount: text.length,
    readText: async () => text,
  };
  await pressButton('Import CSV');
  await pressButton('Choose a file');
  await advanceTime(10);
  return runtime;
}

test('a new day window says beforehand how many labels fall outside it', async () => {
  await renderSettings(addLabels);
  await pressButton(/^Day window/);

  await turnWheel('Hour', 4);

  expect(screen.getByText('2 labels fall outside')).toBeOnTheScreen();
});

test('a saved day window cancels the reminders outside it', async () => {
  const { services } = await renderSettings(addLabels);
  await pressButton(/^Day window/);
  await turnWheel('Hour', 4);

  await submitSheet('Save');

  expect(services.reminders.listPending()).toHaveLength(5);
});

test('a new serving size changes the Drink button', async () => {
  await renderSettings();
  await pressButton(/^Serving size/);
  await fillField('Amount in ml', '400');

  await submitSheet('Save');

  await openTab('Today');
  expect(
    screen.getByRole('button', { name: 'Drink 400 ml' }),
  ).toBeOnTheScreen();
});

test('the master switch cancels every reminder', async () => {
  const { services } = await renderSettings(addLabels);

  await pressSwitch('Reminders');

  expect(services.reminders.listPending()).toEqual([]);
});

test('the dark theme reaches the colour classes', async () => {
  await renderSettings();
  await pressButton(/^Theme/);

  await selectOption('Dark');

  expect(
    screen.getByTestId('sheet-scrim', { includeHiddenElements: true }),
  ).toHaveStyle({
    backgroundColor: palettes.dark.scrim,
  });
});

test('the 12-hour clock reaches the reminders', async () => {
  const { services } = await renderSettings(addLabels);
  await pressButton(/^Clock and week/);

  await selectOption('12 h');

  expect(services.reminders.listPending()[0].title).toBe('Your 3:30 PM label');
});

test('Delete all data stays disabled until DELETE is typed', async () => {
  await renderSettings();
  await pressButton('Delete all data');

  await fillField('Type DELETE to confirm', 'DELET');

  expect(
    screen.getByRole('button', { name: 'Delete for good' }),
  ).toBeDisabled();
});

test('a tapped reminder closes an open sheet', async () => {
  const { getState } = await renderSettings();
  await pressButton('Delete all data');

  await runExternally(getState().recordReminderPress);
  await advanceTime(250);

  expect(
    screen.queryByText('Delete all data?', { includeHiddenElements: true }),
  ).toBeNull();
});

describe('export', () => {
  test('says so when there are no drinks', async () => {
    await renderSettings();

    expect(
      screen.getByRole('button', { name: 'Export CSV, No drinks yet' }),
    ).toBeDisabled();
  });

  test('shares a CSV file', async () => {
    const { services } = await renderSettings(state => state.logDrink());

    await pressButton('Export CSV');

    expect(services.fileService.sharedFiles).toMatchObject([
      { mimeType: 'text/csv' },
    ]);
  });
});

describe('import', () => {
  const CSV_TEXT =
    'taken_at;amount_ml\n2027-01-21 09:00;500\n2027-01-21 10:00;0';

  test('previews without writing', async () => {
    const { getState } = await chooseFile(CSV_TEXT);

    expect(screen.getByText('1 drink to add')).toBeOnTheScreen();
    expect(getState().todayTotalMl).toBe(0);
  });

  test('lists a skipped row by its line', async () => {
    await chooseFile(CSV_TEXT);

    expect(screen.getByText('Line 3')).toBeOnTheScreen();
  });

  test('adds the drinks once confirmed', async () => {
    const { getState } = await chooseFile(CSV_TEXT);

    await pressButton('Add 1 drink');

    expect(screen.getByText('1 drink added')).toBeOnTheScreen();
    expect(getState().todayTotalMl).toBe(500);
  });

  test('names the cause of a refused file', async () => {
    await chooseFile('taken_at,amount_ml\n01/02/2026 09:00,500');

    expect(
      screen.getByText(/could have the day or the month first/),
    ).toBeOnTheScreen();
  });

  test('stays on its first step when the picker is cancelled', async () => {
    await chooseFile(null);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });
});
