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

const WHOLE_DAY = { dayStart: '00:00', dayEnd: '23:59' };

const createLabelRow = row => ({ table: 'timeLabels', row });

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
      .map(label => createLabelRow({ ...label, ...patch }));
  }

  function validateLabel(draft, dayWindow) {
    const errorCode = findLabelError(draft, get().labels, dayWindow);
    if (errorCode) {
      throw new ValidationError(
        errorCode,
        `A label cannot be saved at time ${draft.time}: ${errorCode}`,
      );
    }
  }

  function createSettingsRows(patch) {
    const settings = { ...get().settings, ...patch };
    validateSettings(settings);
    const disabledLabelRows = database
      .readLabels()
      .filter(
        label => label.reminderOn && !isWithinWindow(label.time, settings),
      )
      .map(label => createLabelRow({ ...label, reminderOn: false }));
    return [{ table: 'settings', row: settings }, ...disabledLabelRows];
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
      validateLabel({ time, editedId }, settings);
      const label = createLabel(
        { time, reminderOn, quoteStyle },
        clock.getNow(),
      );
      const isSameLabel =
        label.id === editedId && labels.some(({ id }) => id === editedId);
      saveRows(
        isSameLabel
          ? patchLabel(editedId, { reminderOn, quoteStyle })
          : [...patchLabel(editedId, { deleted: true }), createLabelRow(label)],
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
      // A flagged label is restored as it was, outside the day window.
      validateLabel({ time: label.time }, WHOLE_DAY);
      saveRows([
        createLabelRow(createLabel(label, Date.parse(label.createdAt))),
      ]);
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
      saveRows(suggestedLabels.map(createLabelRow));
    },
  };
}
