const LABEL_IDS_KEY = 'index:labels';

/** Lists the labels that are not deleted, so that launch need not scan keys. */
export function createLabelIndex(store, records) {
  const readIds = () => store.readValue(LABEL_IDS_KEY, Array.isArray) ?? [];

  return {
    readLabels() {
      return readIds().map(id => records.readIndexedRow('timeLabels', id));
    },

    /** @param {import('./openDatabase').RecordChange[]} changes */
    applyChanges(changes) {
      for (const { table, id, record } of changes) {
        if (table === 'timeLabels') {
          const otherIds = readIds().filter(otherId => otherId !== id);
          const isListed = record && !record.row.deleted;
          store.writeValue(
            LABEL_IDS_KEY,
            isListed ? [...otherIds, id] : otherIds,
          );
        }
      }
    },
  };
}
