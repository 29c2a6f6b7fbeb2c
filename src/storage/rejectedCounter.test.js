import { createTestRuntime } from '../../test/createTestServices';

function createRuntimeWithRejectedDrink() {
  const runtime = createTestRuntime();
  const { id } = runtime.getState().logDrink();
  const { row } = runtime.database.readRecord('drinkEntries', id);
  const record = { row, syncStatus: 'rejected' };
  runtime.database.commitWrites({
    writes: [{ table: 'drinkEntries', id, record }],
  });
  return { ...runtime, id };
}

test('a rejected record is counted', () => {
  const { database } = createRuntimeWithRejectedDrink();

  expect(database.getRejectedCount()).toBe(1);
});

test('a rejected record that changes is no longer counted', () => {
  const { database, getState, id } = createRuntimeWithRejectedDrink();

  getState().deleteDrink(id);

  expect(database.getRejectedCount()).toBe(0);
});

test('an unreadable count is rebuilt from the records', () => {
  const { database, services } = createRuntimeWithRejectedDrink();

  services.keyValueStore.set('index:rejectedCount', '{');

  expect(database.getRejectedCount()).toBe(1);
});
