import { sumAmounts } from '../domain/drinks';

const getDayIndexKey = dayKey => `index:day:${dayKey}`;

/** Lists each day's drinks that are not deleted, and keeps its total current. */
export function createDayIndex(store, records, dayTotals) {
  const readIds = dayKey =>
    store.readValue(getDayIndexKey(dayKey), Array.isArray) ?? [];

  function readEntries(dayKey) {
    return readIds(dayKey).map(id =>
      records.readIndexedRow('drinkEntries', id),
    );
  }

  function writeIds(dayKey, ids) {
    if (ids.size > 0) {
      store.writeValue(getDayIndexKey(dayKey), Array.from(ids));
    } else {
      store.removeValue(getDayIndexKey(dayKey));
    }
    dayTotals.writeTotal(dayKey, sumAmounts(readEntries(dayKey)));
  }

  return {
    readEntries,

    /** @param {import('./openDatabase').RecordChange[]} changes */
    applyChanges(changes) {
      const idsByDayKey = new Map();
      const getIds = dayKey => {
        if (!idsByDayKey.has(dayKey)) {
          idsByDayKey.set(dayKey, new Set(readIds(dayKey)));
        }
        return idsByDayKey.get(dayKey);
      };

      for (const { table, id, previousRecord, record } of changes) {
        if (table !== 'drinkEntries') {
          continue;
        }
        if (previousRecord) {
          getIds(previousRecord.row.dayKey).delete(id);
        }
        if (record && !record.row.deleted) {
          getIds(record.row.dayKey).add(id);
        }
      }
      idsByDayKey.forEach((ids, dayKey) => writeIds(dayKey, ids));
    },
  };
}
