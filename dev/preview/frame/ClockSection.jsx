import dayjs from 'dayjs';
import { usePolledValue } from '../usePolledValue';
import { Section } from './Section';

const STEPS = [
  { caption: '+10 min', amount: 10, unit: 'minute' },
  { caption: '+1 hour', amount: 1, unit: 'hour' },
  { caption: '+1 day', amount: 1, unit: 'day' },
];

export function ClockSection({ clock, onChange }) {
  const now = usePolledValue(clock.getNow, 250) ?? clock.getNow();

  function setClock(time) {
    clock.setNow(time.valueOf());
    onChange();
  }

  return (
    <Section title="Clock">
      <div className="panel-row">
        <time>{dayjs(now).format('ddd D MMM YYYY, HH:mm:ss')}</time>
        <span className="panel-note">{clock.getTimeZone()}</span>
      </div>
      <div className="panel-row">
        {STEPS.map(({ caption, amount, unit }) => (
          <button
            key={caption}
            onClick={() => setClock(dayjs(clock.getNow()).add(amount, unit))}
          >
            {caption}
          </button>
        ))}
        <button onClick={() => setClock(dayjs())}>Real time</button>
      </div>
    </Section>
  );
}
