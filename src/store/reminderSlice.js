export function createReminderSlice() {
  return {};
}
