const toInstant = time => new Date(time).getTime();

/**
 * A clock that stands still until it is set.
 *
 * @param {{now: string | number, timeZone: string}} initialState
 */
export function createSettableClock(initialState) {
  let now = toInstant(initialState.now);
  let timeZone = initialState.timeZone;
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    /** @param {string | number} time An ISO 8601 instant or milliseconds. */
    setNow(time) {
      now = toInstant(time);
    },
    setTimeZone(name) {
      timeZone = name;
    },
  };
}
