import { getActiveLabels } from '../domain/labels';
import { createDrinkCsv } from '../formats/csv/createDrinkCsv';
import { createImportPlan } from '../formats/csv/createImportPlan';
import { createLabelSheet } from '../formats/sheet/createLabelSheet';
import { runInChunks } from '../scheduling/runInChunks';
import { readClockState } from './clockSlice';

/** In this order, each day's index is rewritten by one chunk instead of many. */
function sortByDay(entries) {
  return [...entries].sort(
    (left, right) =>
      (left.dayKey > right.dayKey) - (left.dayKey < right.dayKey),
  );
}

/**
 * Moves data out of and into the app as files. Each `onProgress` is optional
 * and receives 0 to 1.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createTransferSlice({ get, services, database }) {
  const { clock, fileService } = services;

  function isAbsentOrDeleted({ id }) {
    return database.readRecord('drinkEntries', id)?.row.deleted ?? true;
  }

  return {
    /** Resolves to the row count. Without drinks, it shares nothing. */
    async exportCsv(onProgress) {
      const { text, rowCount } = await createDrinkCsv(database, onProgress);
      if (rowCount > 0) {
        await fileService.shareFile({
          name: `litremark-drinks-${readClockState(clock).todayKey}.csv`,
          mimeType: 'text/csv',
          content: text,
          encoding: 'utf8',
        });
      }
      return rowCount;
    },

    /** Resolves to an ImportPlan, a `{refusal}`, or null after a cancel. */
    async prepareImport(onProgress) {
      const file = await fileService.pickFile();
      if (!file) {
        return null;
      }
      try {
        return await createImportPlan(file, { database, clock }, onProgress);
      } finally {
        // The copy of the picked file can hold columns that are not imported.
        await fileService.removeSharedFiles();
      }
    },

    /**
     * Resolves to the number of entries added. After a failure, the chunks
     * already written stay, and applying the plan again adds the rest.
     *
     * @param {import('../formats/csv/createImportPlan').ImportPlan} plan
     */
    async applyImport(plan, onProgress) {
      let addedCount = 0;
      function saveEntries(entries) {
        // A sync can store an entry between the preview and this write.
        const rows = entries.filter(isAbsentOrDeleted);
        database.saveRows(rows.map(row => ({ table: 'drinkEntries', row })));
        addedCount += rows.length;
      }

      try {
        await runInChunks(sortByDay(plan.entries), saveEntries, onProgress);
      } finally {
        get().reloadFromDatabase();
      }
      return addedCount;
    },

    async shareLabelSheet() {
      const { labels, settings, preferences } = get();
      await fileService.shareFile({
        name: 'litremark-bottle-labels.pdf',
        mimeType: 'application/pdf',
        content: await createLabelSheet(getActiveLabels(labels), {
          ...settings,
          ...preferences,
        }),
        encoding: 'base64',
      });
    },
  };
}
