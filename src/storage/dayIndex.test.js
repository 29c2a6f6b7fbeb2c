import { createFaultyKeyValueStore } from '../../test/createFaultyKeyValueStore';
import { createTestRuntime } from '../../test/createTestServices';

test("changing only a drink's sync status reads none of the day's other drinks", () => {
  const keyValueStore = createFaultyKeyValueStore();
  const { database, getState } = createTestRuntime({ keyValueStore });
  const { id } = getState().logDrink();
  const { row } = database.readRecord('drinkEntries', id);
  const writeStatus = syncStatus =>
    database.commitWrites({
      writes: [{ table: 'drinkEntries', id, record: { row, syncStatus } }],
    });
  writeStatus('synced');
  const otherEntry = getState().logDrink();
  keyValueStore.readKeys.length = 0;

  writeStatus('pending');

  expect(keyValueStore.readKeys).not.toContain(`drinkEntries:${otherEntry.id}`);
});
