import { shallow } from 'zustand/vanilla/shallow';
import { createTaskQueue } from '../scheduling/createTaskQueue';

/** @param {import('./createAppStore').SliceContext} context */
export function createReminderSlice({ set, get, services }) {
  const { reminders } = services;
  const runReminderTask = createTaskQueue();

  async function refreshReminderPermission() {
    const reminderPermission = await reminders.getPermissionStatus();
    if (!shallow(reminderPermission, get().reminderPermission)) {
      set({ reminderPermission });
    }
  }

  return {
    /** @type {import('../reminders/interfaces').ReminderPermission | null} */
    reminderPermission: null,
    // Changes when a notification's body is pressed, so that Today is shown.
    reminderPressCount: 0,
    hasSchedulingFailed: false,

    runReminderTask,
    refreshReminderPermission,

    async requestReminderPermission() {
      await reminders.requestPermission();
      await refreshReminderPermission();
      return get().reminderPermission;
    },

    openNotificationSettings: () => reminders.openNotificationSettings(),
    openExactAlarmSettings: () => reminders.openExactAlarmSettings(),

    /** Delete the labels first, or the next reschedule restores their triggers. */
    cancelAllReminders: () => runReminderTask(() => reminders.cancelAll()),

    recordReminderPress() {
      set({ reminderPressCount: get().reminderPressCount + 1 });
    },

    setSchedulingFailed(hasSchedulingFailed) {
      if (hasSchedulingFailed !== get().hasSchedulingFailed) {
        set({ hasSchedulingFailed });
      }
    },
  };
}
