import { createCsv, createTransferRuntime } from './transferHelpers';

let runtime;

beforeEach(() => {
  runtime = createTransferRuntime();
});

afterEach(() => runtime.stopRuntime());

const listValues = (plan, field) => plan.entries.map(entry => entry[field]);

const planTimes = (...cells) =>
  runtime.planImport(createCsv(...cells.map(cell => `"${cell}",250`)));

const planAmounts = (...cells) =>
  runtime.planImport(
    createCsv(...cells.map(cell => `2027-01-05 08:00,"${cell}"`)),
  );

describe('taken_at', () => {
  test.each([
    '2027-01-14T14:30:00+01:00',
    '2027-01-14T14:30:00.250+0100',
    '2027-01-14 14:30 GMT+1',
    '2027-01-14 14:30',
    '2027/1/14 14:30:00',
    '20270114T143000',
    '14/01/2027 14:30',
    '14.01.27 14:30',
    '14. 1. 2027 14.30',
    '14-01-2027 14h30',
    '1/14/2027 2:30 PM',
    '1/14/27, 2:30\u202fp.m.',
    '14-Jan-27 14:30',
    '14 January 2027, 14:30',
    'Thursday, January 14th, 2027 at 2:30pm',
    '14:30 14/01/2027',
    '２０２７－０１－１４\u3000１４：３０',
    '\u200e2027-01-14\u00a014:30',
  ])('"%s" is 14:30 on 14 January', async cell => {
    const plan = await planTimes(cell);

    expect(listValues(plan, 'takenAt')).toEqual(['2027-01-14T14:30:00+01:00']);
  });

  test.each([
    ['2027-01-14 12:05 AM', '2027-01-14T00:05:00+01:00'],
    ['2027-01-14 12:05 PM', '2027-01-14T12:05:00+01:00'],
    ['2027-01-14 9am', '2027-01-14T09:00:00+01:00'],
    ['2027-01-14T23:30:09Z', '2027-01-14T23:30:09+00:00'],
    ['2027-01-14T23:30:09-00:00', '2027-01-14T23:30:09+00:00'],
    ['2027-01-14T23:30:09-03:30', '2027-01-14T23:30:09-03:30'],
    ['2026-07-01 09:00', '2026-07-01T09:00:00+02:00'],
    ['2026-03-29 01:59:30', '2026-03-29T01:59:30+01:00'],
    ['2026-03-29 02:30:15', '2026-03-29T03:30:15+02:00'],
    ['2026-10-25 02:30', '2026-10-25T02:30:00+02:00'],
    ['2024-02-29 08:00', '2024-02-29T08:00:00+01:00'],
    ['2027-01-21 15:42', '2027-01-21T15:42:00+01:00'],
  ])('"%s" in Berlin is stored as %s', async (cell, expected) => {
    const plan = await planTimes(cell);

    expect(listValues(plan, 'takenAt')).toEqual([expected]);
  });

  test.each([
    ['', 'date and time are missing'],
    ['2027-01-14', 'has no time of day'],
    ['14 Jan 2027', 'has no time of day'],
    ['yesterday', "can't be read"],
    ['14:30', "can't be read"],
    ['27-01-14 14:30', "can't be read"],
    ['2027-01-14 14:30 EST', "can't be read"],
    ['46401.6', "spreadsheet's number"],
    ['2026-02-29 08:00', 'not a real date'],
    ['31/31/2026 08:00', 'not a real date'],
    ['2027-01-14 24:00', 'not a real date'],
    ['2027-01-14 13:00 PM', 'not a real date'],
    ['2027-01-14T08:00:60+01:00', 'not a real date'],
    ['2027-01-14T08:00:00+15:00', 'not a real date'],
    ['1899-12-30 08:00', 'too long ago'],
    ['2027-01-21 15:42:01', 'in the future'],
    ['2027-01-21T10:00:00-08:00', 'in the future'],
  ])('"%s" is skipped with "%s"', async (cell, cause) => {
    const plan = await planTimes(cell);

    expect(plan).toMatchObject({
      entries: [],
      skippedRows: [{ line: 2, message: expect.stringContaining(cause) }],
    });
  });
});

describe('date order', () => {
  test.each([
    ['25/12/2026', '2026-02-01'],
    ['12/25/2026', '2026-01-02'],
  ])('a later row dated %s makes 01/02/2026 mean %s', async (date, dayKey) => {
    const plan = await planTimes('01/02/2026 08:00', `${date} 08:00`);

    expect(listValues(plan, 'dayKey')).toEqual([dayKey, '2026-12-25']);
  });

  test.each([
    ['01/02/2026 08:00,250,2026-02-01', '2026-02-01'],
    ['01/02/2026 08:00,250,2026-01-02', '2026-01-02'],
    ['2026-03-04T08:00:00+01:00,250,3/4/2026', '2026-01-02'],
    ['2026-03-25T08:00:00+01:00,250,25.03.2026', '2026-02-01'],
  ])('day_key in "%s" makes 01/02/2026 mean %s', async (row, dayKey) => {
    const text = `taken_at,amount_ml,day_key\n01/02/2026 09:00,250,\n${row}`;

    const plan = await runtime.planImport(text);

    expect(plan.entries[0].dayKey).toBe(dayKey);
  });

  test('a date whose day equals its month needs no order', async () => {
    const plan = await planTimes('03/03/2026 08:00');

    expect(listValues(plan, 'dayKey')).toEqual(['2026-03-03']);
  });

  test('an order that no row settles is refused with the line', async () => {
    const plan = await planTimes('2026-12-25 08:00', '01/02/2026 08:00');

    expect(plan.refusal).toMatch(/“01\/02\/2026 08:00” on line 3 could have/);
  });

  test('rows that contradict each other are refused with both lines', async () => {
    const plan = await planTimes(
      '01/02/2026 08:00',
      '12/25/2026 08:00',
      '25/12/2026 08:00',
    );

    expect(plan.refusal).toMatch(/Line 4 has the day first, but line 3/);
  });
});

describe('amount_ml', () => {
  test.each([
    ['1', 1],
    ['2000', 2000],
    ['250,0', 250],
    ['250.40', 250],
    ['333.333', 333],
    ['250 ml', 250],
    ['250ML', 250],
    ['２５０', 250],
    ['2.5E+02', 250],
    ['1\u00a0500', 1500],
    ["1'500", 1500],
    ['1.500,00', 1500],
    ['1,500.00', 1500],
    ['33 cl', 330],
    ['1,500 l', 1500],
    ['16.9 fl. oz.', 500],
  ])('"%s" is %i ml', async (cell, amountMl) => {
    const plan = await planAmounts(cell);

    expect(listValues(plan, 'amountMl')).toEqual([amountMl]);
  });

  test.each([
    ['1,000', '250', 1000],
    ['1.500', '250', 1500],
    ['1.000', '250.000', 1],
  ])('"%s" in a file with "%s" is %i ml', async (cell, other, amountMl) => {
    const plan = await planAmounts(cell, other);

    expect(listValues(plan, 'amountMl')).toEqual([amountMl, 250]);
  });

  test.each([
    ['', 'amount is missing'],
    ['n/a', "can't be read"],
    ['2 cups', "can't be read"],
    ['2 50', "can't be read"],
    ['1.2.3', "can't be read"],
    ['1,000', 'more than one amount'],
    ['1.5', 'more than one amount'],
    ['0', 'between 1 and 2000 ml'],
    ['-250', 'between 1 and 2000 ml'],
    ['2001', 'between 1 and 2000 ml'],
    ['1e999', 'between 1 and 2000 ml'],
  ])('"%s" is skipped with "%s"', async (cell, cause) => {
    const plan = await planAmounts(cell);

    expect(plan).toMatchObject({
      entries: [],
      skippedRows: [{ line: 2, message: expect.stringContaining(cause) }],
    });
  });

  test.each([
    'taken_at,amount_ml',
    'taken_at,amount_ml,source',
    'taken_at,amount_ml,note',
  ])('an unquoted 1,000 under "%s" is skipped, not read as 1', async header => {
    const plan = await runtime.planImport(`${header}\n2027-01-05 8:00,1,000`);

    expect(plan.skippedRows[0].message).toContain('too many values');
  });
});

test.each([
  [' Button ', 'button'],
  ['', 'custom'],
  ['=HYPERLINK(A1)', 'custom'],
])('source "%s" is stored as %s', async (cell, source) => {
  const text = `taken_at,amount_ml,source\n2027-01-05 08:00,250,${cell}`;

  const plan = await runtime.planImport(text);

  expect(listValues(plan, 'source')).toEqual([source]);
});

test.each(['16,9 oz', '33,8 fl oz', '12,5 cl'])(
  'an unquoted %s is skipped, not read as its whole part',
  async cell => {
    const plan = await runtime.planImport(
      `taken_at,amount_ml,source\n2027-01-05 8:00,${cell}`,
    );

    expect(plan).toMatchObject({ entries: [], skippedCount: 1 });
  },
);

test('beside 0,5, the amounts 1 and 2 are not read as millilitres', async () => {
  const plan = await planAmounts('1', '0,5', '2,0', '250');

  expect(listValues(plan, 'amountMl')).toEqual([250]);
});

test('dates that read best with a two-digit year first are refused', async () => {
  const plan = await planTimes('26/12/14 14:30', '27/01/05 14:30');

  expect(plan.refusal).toContain('the year first or last');
});

test('recent dates with a two-digit year last are read', async () => {
  const plan = await planTimes('14/12/26 14:30', '05/01/27 14:30');

  expect(listValues(plan, 'dayKey')).toEqual(['2026-12-14', '2027-01-05']);
});
