import dayjs from 'dayjs';
import { useCallback } from 'react';
import { usePolledValue } from '../usePolledValue';

/** The status bar and the home indicator, drawn in the simulated insets. */
export function SystemBars({ clock }) {
  const readTime = useCallback(
    () => dayjs(clock.getNow()).format('HH:mm'),
    [clock],
  );
  const time = usePolledValue(readTime, 1000);
  return (
    <div className="system-bars" aria-hidden>
      <span className="system-bars-time">{time}</span>
      <span className="system-bars-battery" />
      <span className="system-bars-home" />
    </div>
  );
}
