import dayjs from 'dayjs';
import { usePolledValue } from '../usePolledValue';
import { Section } from './Section';

export function RemindersSection({ reminders }) {
  const pendingReminders = usePolledValue(reminders.listPending, 250) ?? [];
  const isGranted = reminders.getPermission().status === 'granted';
  return (
    <Section title="Pending reminders">
      {pendingReminders.length === 0 && (
        <p className="panel-note">None. Each label schedules one.</p>
      )}
      <ul className="panel-list">
        {pendingReminders.map(({ id, time, dueAt, body }) => (
          <li key={id} className="panel-row">
            <time>{dayjs(dueAt).format('ddd HH:mm')}</time>
            <span className="panel-note" title={body}>
              {body}
            </span>
            <button
              aria-label={`Fire ${time}`}
              disabled={!isGranted}
              onClick={() => reminders.fireReminder(id)}
            >
              Fire
            </button>
          </li>
        ))}
      </ul>
    </Section>
  );
}
