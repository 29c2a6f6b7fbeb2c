// Independent of src/domain, so that a fault there cannot hide in the mock too.

const formatterByTimeZone = {};

/** Returns the date, "HH:mm" and weekday that clocks in `timeZone` show. */
export function readWallClock(instant, timeZone) {
  formatterByTimeZone[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const [dayKey, time] = formatterByTimeZone[timeZone]
    .format(instant)
    .split(' ');
  return { dayKey, time, weekday: new Date(dayKey).getUTCDay() };
}
