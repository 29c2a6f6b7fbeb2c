/**
 * A clock in the browser's time zone that keeps running after `setNow`.
 */
export function createBrowserClock() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  let offsetMs = 0;
  return {
    getNow: () => Date.now() + offsetMs,
    getTimeZone: () => timeZone,
    /** @param {string | number} time An ISO 8601 instant or milliseconds. */
    setNow(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
