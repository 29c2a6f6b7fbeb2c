export function startReminderScheduler() {
  return { stopScheduler() {} };
}
