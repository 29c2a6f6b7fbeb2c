import {
  createCsv,
  createTransferRuntime,
  createUuid,
} from './transferHelpers';

const ID = createUuid(1);

let runtime;

beforeEach(() => {
  runtime = createTransferRuntime();
});

afterEach(() => runtime.stopRuntime());

const createIdCsv = (...lines) =>
  ['id,taken_at,amount_ml', ...lines].join('\n');

const logDrinkAt = (time, amountMl, id = ID) =>
  runtime
    .getState()
    .logDrink({ id, amountMl, localTime: { dayKey: '2027-01-05', time } });

const readAmounts = () => runtime.readAllEntries().map(entry => entry.amountMl);

describe('rows with an id', () => {
  test('a stored entry is never overwritten', async () => {
    logDrinkAt('08:00', 330);

    const plan = await runtime.planImport(
      createIdCsv(`${ID.toUpperCase()},2027-01-05 09:00,500`),
    );

    expect(plan).toMatchObject({ entries: [], duplicateCount: 1 });
  });

  test('a deleted entry is restored', async () => {
    logDrinkAt('08:00', 330);
    const text = await runtime.exportText();
    runtime.getState().deleteDrink(ID);

    const plan = await runtime.planImport(text);

    expect(plan).toMatchObject({ entries: [{ id: ID }], restoredCount: 1 });
  });

  test('a copied row with other values is a drink of its own', async () => {
    await runtime.importText(
      createIdCsv(`${ID},2027-01-05 08:00,330`, `${ID},2027-01-05 09:00,500`),
    );

    expect(readAmounts()).toEqual([330, 500]);
  });

  test('a copy above its stored original is the new drink', async () => {
    logDrinkAt('08:00', 330);

    await runtime.importText(
      createIdCsv(`${ID},2027-01-05 07:00,500`, `${ID},2027-01-05 08:00,330`),
    );

    expect(readAmounts()).toEqual([500, 330]);
  });

  test('an unchanged copy is skipped with the line of its original', async () => {
    const row = `${ID},2027-01-05 08:00,330`;

    const plan = await runtime.planImport(createIdCsv(row, row));

    expect(plan).toMatchObject({
      totalMl: 330,
      skippedRows: [{ line: 3, message: 'This is the same drink as line 2.' }],
    });
  });

  test('an equal drink with another id is added', async () => {
    logDrinkAt('08:00', 330);

    await runtime.importText(
      createIdCsv(`${createUuid(2)},2027-01-05 08:00,330`),
    );

    expect(readAmounts()).toEqual([330, 330]);
  });
});

describe('rows without an id', () => {
  const ROW = '2027-01-05 08:10,250';

  test('the derived id is the same in every release', async () => {
    const plan = await runtime.planImport(createCsv(ROW));

    expect(plan.entries[0].id).toBe('99ef3f3e-67cd-56b7-b9c7-5c53ce6dfcf4');
  });

  test('an id that is not a UUID counts as absent', async () => {
    const expectedPlan = await runtime.planImport(createCsv(ROW));

    const plan = await runtime.planImport(createIdCsv(`row 7,${ROW}`));

    expect(plan).toEqual(expectedPlan);
  });

  test('equal rows are separate drinks', async () => {
    await runtime.importText(createCsv(ROW, ROW));

    expect(readAmounts()).toEqual([250, 250]);
  });

  test('a row added to an imported file is the only new drink', async () => {
    await runtime.importText(createCsv(ROW));

    await runtime.importText(createCsv('2027-01-05 07:00,100', ROW));

    expect(readAmounts()).toEqual([100, 250]);
  });

  test('a second import in another time zone adds nothing', async () => {
    await runtime.importText(createCsv(ROW));
    runtime.services.clock.setTimeZone('Asia/Tokyo');

    expect(await runtime.importText(createCsv(ROW))).toBe(0);
  });

  test('a drink logged in that minute stands for one row only', async () => {
    logDrinkAt('08:10', 250);

    const plan = await runtime.planImport(createCsv(ROW, ROW));

    expect(plan).toMatchObject({ totalMl: 250, duplicateCount: 1 });
  });

  test('an imported drink that was deleted is restored', async () => {
    await runtime.importText(createCsv(ROW));
    runtime.getState().deleteDrink(runtime.readAllEntries()[0].id);

    const plan = await runtime.planImport(createCsv(ROW));

    expect(plan).toMatchObject({ totalMl: 250, restoredCount: 1 });
  });
});

test('a typed row that equals an earlier imported one in an export is added', async () => {
  await runtime.importText(createCsv('2027-01-05 08:00,250'));
  const text = `${(await runtime.exportText()).trimEnd()}\n,2027-01-05 08:00,,250,`;

  await runtime.importText(text);

  expect(readAmounts()).toEqual([250, 250]);
});
