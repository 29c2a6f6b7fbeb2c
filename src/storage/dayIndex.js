import { sumAmounts } from '../domain/drinks';

const getDayIndexKey = dayKey => `index:day:${dayKey}`;

const getListedRow = record => (record?.row.deleted ? undefined : record?.row);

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
        const previousRow = getListedRow(previousRecord);
        const row = getListedRow(record);
        // A sync that only changes a record's status leaves its day as it is.
        const isDayUnchanged =
          row?.dayKey === previousRow?.dayKey &&
          row?.amountMl === previousRow?.amountMl;
        if (table !== 'drinkEntries' || isDayUnchanged) {
          continue;
        }
        if (previousRow) {
          getIds(previousRow.dayKey).delete(id);
        }
        if (row) {
          getIds(row.dayKey).add(id);
        }
      }
      idsByDayKey.forEach((ids, dayKey) => writeIds(dayKey, ids));
    },
  };
}
