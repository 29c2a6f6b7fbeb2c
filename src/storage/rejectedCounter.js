const COUNT_KEY = 'index:rejectedCount';
const countRejected = record => (record?.syncStatus === 'rejected' ? 1 : 0);

/** Counts the records that the server refused and that have not changed since. */
export function createRejectedCounter(store) {
  const getCount = () => store.readValue(COUNT_KEY, Number.isInteger) ?? 0;

  return {
    getCount,

    /** @param {import('./openDatabase').RecordChange[]} changes */
    applyChanges(changes) {
      const difference = changes.reduce(
        (sum, { record, previousRecord }) =>
          sum + countRejected(record) - countRejected(previousRecord),
        0,
      );
      if (difference !== 0) {
        store.writeValue(COUNT_KEY, getCount() + difference);
      }
    },
  };
}
