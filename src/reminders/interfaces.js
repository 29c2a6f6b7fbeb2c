/**
 * The platform's local notifications. The methods that change the schedule must
 * not overlap; the store's `runReminderTask` serializes them.
 *
 * @typedef {object} Reminders
 * @property {(plan: ReminderPlan, permission: ReminderPermission) => Promise<void>} schedule
 *   Makes the triggers of the plan's labels match it. Writes only what differs,
 *   and leaves a trigger that is due but undelivered as it is.
 * @property {() => Promise<string[]>} listScheduledLabelIds
 * @property {(labelId: string) => Promise<void>} cancel Removes the label's
 *   triggers.
 * @property {() => Promise<void>} cancelAll Removes every trigger and every
 *   displayed notification.
 * @property {(text: NotificationText) => Promise<void>} showNotice Displays a
 *   notification without an action, immediately.
 * @property {() => Promise<ReminderPermission>} getPermissionStatus
 * @property {() => Promise<void>} requestPermission Resolves once the user has
 *   answered.
 * @property {() => Promise<void>} openNotificationSettings
 * @property {() => Promise<void>} openExactAlarmSettings
 * @property {(handler: (event: ReminderEvent) => Promise<void>) => void} setEventHandler
 *   Android keeps a background process alive until the handler resolves.
 */

/**
 * @typedef {object} ReminderPermission
 * @property {'granted' | 'denied' | 'undetermined'} status `undetermined` means
 *   never requested. A blocked Android channel is `denied`.
 * @property {boolean} canScheduleExactly Always true on iOS.
 */

/**
 * @typedef {object} ReminderPlan
 * @property {number} now The instant for which the plan was made.
 * @property {string} timeZone
 * @property {string} todayKey
 * @property {{title: string, amountMl: number}} drinkAction
 * @property {PlannedReminder[]} reminders Ordered by time of day.
 */

/**
 * @typedef {object} PlannedReminder
 * @property {string} labelId
 * @property {string} time "HH:mm"
 * @property {string} title
 * @property {Occurrence[]} occurrences The next two or, when there is an
 *   `onTrackBody`, the next seven. Each body is that day's quote.
 * @property {string | null} onTrackBody Replaces the body of the first
 *   occurrence, which is then today's. It must never repeat.
 * @property {boolean} isDue True within seconds of the label's time. That
 *   occurrence is not listed, but an existing trigger must still deliver it.
 *
 * @typedef {{dayKey: string, body: string}} Occurrence
 * @typedef {{title: string, body: string}} NotificationText
 */

/**
 * @typedef {object} ReminderEvent
 * @property {'delivered' | 'bodyPressed' | 'drinkPressed'} type
 * @property {string} notificationId
 * @property {number} [amountMl] The amount on the pressed action, where it is
 *   fixed when the notification is scheduled. Defaults to the current serving.
 */

export {};
