import fc from 'fast-check';
import { createDrinkEntry } from '../../src/domain/drinks';
import { formatTimestamp } from '../../src/domain/timestamps';
import { TEST_NOW } from '../createTestServices';
import { createTransferRuntime, createUuid } from './transferHelpers';

const NOW = Date.parse(TEST_NOW);
const PARAMETERS = { seed: 66, numRuns: 40 };
const TEN_YEARS_IN_SECONDS = 3660 * 86_400;

// Each field favours a few values, so that equal drinks in one minute occur.
const drinkArbitrary = fc.record({
  secondsAgo: fc.oneof(fc.nat(3), fc.nat(TEN_YEARS_IN_SECONDS)),
  offsetMinutes: fc.oneof(
    fc.constant(60),
    fc.integer({ min: -48, max: 56 }).map(quarterHours => quarterHours * 15),
  ),
  amountMl: fc.oneof(fc.constant(250), fc.integer({ min: 1, max: 2000 })),
  source: fc.constantFrom('button', 'custom', 'edit'),
});

const historyArbitrary = fc
  .array(drinkArbitrary, { minLength: 1, maxLength: 30, size: 'max' })
  .map(drinks =>
    drinks.map(({ secondsAgo, offsetMinutes, amountMl, source }, index) => ({
      id: createUuid(index),
      takenAt: formatTimestamp(NOW - secondsAgo * 1000, offsetMinutes),
      amountMl,
      source,
    })),
  );

/** Calls `check` for many stored histories, each with its exported text. */
function checkExports(check) {
  const property = fc.asyncProperty(historyArbitrary, async drinks => {
    const runtime = createTransferRuntime();
    try {
      const rows = drinks.map(drink => createDrinkEntry(drink, NOW));
      runtime.database.saveRows(
        rows.map(row => ({ table: 'drinkEntries', row })),
      );
      await check({ runtime, drinks, text: await runtime.exportText() });
    } finally {
      runtime.stopRuntime();
    }
  });
  return fc.assert(property, PARAMETERS);
}

const eraseOutright = ({ database }) => database.eraseRecords({});

function eraseWithTombstones({ readAllEntries, getState }) {
  readAllEntries().forEach(({ id }) => getState().deleteDrink(id));
}

const removeIds = text => text.replace(/^[^,\n]*,/gm, '');

test.each([
  ['outright', eraseOutright],
  ['with tombstones', eraseWithTombstones],
])('export, erase %s and import restores every entry', (_, erase) =>
  checkExports(async ({ runtime, drinks, text }) => {
    erase(runtime);
    expect(runtime.readAllEntries()).toEqual([]);

    await runtime.importText(text);

    const entries = runtime
      .readAllEntries()
      .sort((left, right) => left.id.localeCompare(right.id));
    expect(entries).toMatchObject(drinks);
  }),
);

describe.each([
  ['with ids', text => text],
  ['without ids', removeIds],
])('an export %s', (_, convertText) => {
  test('adds every drink once when it is imported twice', () =>
    checkExports(async ({ runtime, drinks, text }) => {
      eraseOutright(runtime);

      const firstCount = await runtime.importText(convertText(text));
      const secondCount = await runtime.importText(convertText(text));

      expect([firstCount, secondCount]).toEqual([drinks.length, 0]);
    }));

  test('adds nothing to the phone that it came from', () =>
    checkExports(async ({ runtime, text }) => {
      expect(await runtime.importText(convertText(text))).toBe(0);
    }));
});
