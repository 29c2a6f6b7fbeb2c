import { formatRecordKey, parseRecordKey } from './recordStore';

const QUEUE_KEY = 'index:pending';
const PAGE_SIZE = 16;
const getPageKey = pageNumber => `index:pending:${pageNumber}`;
const isPending = record => record?.syncStatus === 'pending';

/**
 * Lists the records that await upload. The list is paged, so that adding to it
 * costs the same with ten years of records pending. A page may still name a
 * record that is no longer pending; it is removed when all of them are.
 */
export function createPendingQueue(store, records) {
  const readQueue = () =>
    store.readValue(QUEUE_KEY, queue => Number.isInteger(queue.count)) ?? {
      firstPage: 0,
      lastPage: 0,
      count: 0,
    };
  const readPage = pageNumber =>
    store.readValue(getPageKey(pageNumber), Array.isArray) ?? [];

  function readPendingRow(key) {
    const { table, id } = parseRecordKey(key);
    const record = records.readRecord(table, id);
    return isPending(record) ? { table, row: record.row } : null;
  }

  function appendKey(queue, key) {
    let page = readPage(queue.lastPage);
    if (page.length >= PAGE_SIZE) {
      queue.lastPage += 1;
      page = [];
    }
    page.push(key);
    store.writeValue(getPageKey(queue.lastPage), page);
  }

  function removeFinishedPages(queue) {
    while (!readPage(queue.firstPage).some(readPendingRow)) {
      store.removeValue(getPageKey(queue.firstPage));
      if (queue.firstPage === queue.lastPage) {
        return;
      }
      queue.firstPage += 1;
    }
  }

  return {
    getCount: () => readQueue().count,

    /** Returns up to `limit` pending `{table, row}`, oldest change first. */
    readRows(limit) {
      const { firstPage, lastPage } = readQueue();
      const rowsByKey = new Map();
      for (let page = firstPage; page <= lastPage; page += 1) {
        for (const key of readPage(page)) {
          const pendingRow = readPendingRow(key);
          if (pendingRow) {
            rowsByKey.set(key, pendingRow);
          }
          if (rowsByKey.size === limit) {
            return Array.from(rowsByKey.values());
          }
        }
      }
      return Array.from(rowsByKey.values());
    },

    /** @param {import('./openDatabase').RecordChange[]} changes */
    applyChanges(changes) {
      const queue = readQueue();
      let hasFinishedRecords = false;
      for (const { table, id, previousRecord, record } of changes) {
        if (isPending(record) && !isPending(previousRecord)) {
          queue.count += 1;
          appendKey(queue, formatRecordKey(table, id));
        } else if (isPending(previousRecord) && !isPending(record)) {
          queue.count -= 1;
          hasFinishedRecords = true;
        }
      }
      if (hasFinishedRecords) {
        removeFinishedPages(queue);
      }
      store.writeValue(QUEUE_KEY, queue);
    },
  };
}
