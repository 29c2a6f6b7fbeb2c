import { createFakeReminders } from './createFakeReminders';

const PERMISSION_KEY = 'litremark:permission';

/** The fake reminders, with a permission that survives a reload. */
export function createBrowserReminders({ clock }) {
  const reminders = createFakeReminders({ clock });
  reminders.setPermission(
    JSON.parse(localStorage.getItem(PERMISSION_KEY)) ?? {
      status: 'undetermined',
    },
  );
  reminders.subscribe(() =>
    localStorage.setItem(
      PERMISSION_KEY,
      JSON.stringify(reminders.getPermission()),
    ),
  );
  return reminders;
}
