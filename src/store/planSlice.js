import {
  QUOTE_STYLES,
  createLabel,
  findLabelError,
  isWithinWindow,
  suggestLabelTimes,
  MAX_LABEL_COUNT,
} from '../domain/labels';
import { validateSettings } from '../domain/settings';
import { ValidationError } from '../domain/ValidationError';
import { readPlanState } from './storedState';

const toLabelRow = row => ({ table: 'timeLabels', row });

/**
 * The user's plan for the day: settings, labels and device preferences.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createPlanSlice({ set, get, services, database }) {
  const { clock } = services;

  function saveRows(tableRows, preferences) {
    database.saveRows(tableRows, preferences);
    set(readPlanState(database));
  }

  /** Returns the patched row of label `id`, or none if it no longer exists. */
  function patchLabel(id, patch) {
    return database
      .readLabels()
      .filter(label => label.id === id)
      .map(label => toLabelRow({ ...label, ...patch }));
  }

  function createSettingsRows(patch) {
    const settings = { ...get().settings, ...patch };
    validateSettings(settings);
    const silencedLabels = database
      .readLabels()
      .filter(
        label => label.reminderOn && !isWithinWindow(label.time, settings),
      )
      .map(label => toLabelRow({ ...label, reminderOn: false }));
    return [{ table: 'settings', row: settings }, ...silencedLabels];
  }

  return {
    ...readPlanState(database),

    updateSettings(patch) {
      saveRows(createSettingsRows(patch));
    },

    completeOnboarding(settingsPatch) {
      saveRows(createSettingsRows(settingsPatch), { isOnboarded: true });
    },

    updatePreferences(patch) {
      saveRows([], patch);
    },

    /** Creates a label or, with `editedId`, replaces that one. */
    saveLabel({ editedId, time, reminderOn, quoteStyle }) {
      const { labels, settings } = get();
      const errorCode = findLabelError({ time, editedId }, labels, settings);
      if (errorCode) {
        throw new ValidationError(
          errorCode,
          `A label cannot be saved at time ${time}: ${errorCode}`,
        );
      }
      const label = createLabel(
        { time, reminderOn, quoteStyle },
        clock.getNow(),
      );
      const isSameLabel =
        label.id === editedId && labels.some(({ id }) => id === editedId);
      saveRows(
        isSameLabel
          ? patchLabel(editedId, { reminderOn, quoteStyle })
          : [...patchLabel(editedId, { deleted: true }), toLabelRow(label)],
      );
    },

    setLabelReminder(id, reminderOn) {
      saveRows(patchLabel(id, { reminderOn }));
    },

    deleteLabel(id) {
      saveRows(patchLabel(id, { deleted: true }));
    },

    /** Takes the whole label, because a sync may have purged its tombstone. */
    restoreLabel(label) {
      saveRows([toLabelRow(createLabel(label, Date.parse(label.createdAt)))]);
    },

    addSuggestedLabels() {
      const { labels, settings } = get();
      const suggestedLabels = suggestLabelTimes(settings)
        .filter(time => !labels.some(label => label.time === time))
        .slice(0, Math.max(MAX_LABEL_COUNT - labels.length, 0))
        .map((time, index) => {
          const quoteStyle = QUOTE_STYLES[index % QUOTE_STYLES.length];
          return createLabel(
            { time, reminderOn: true, quoteStyle },
            clock.getNow(),
          );
        });
      saveRows(suggestedLabels.map(toLabelRow));
    },
  };
}
