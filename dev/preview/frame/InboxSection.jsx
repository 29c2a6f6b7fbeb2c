import dayjs from 'dayjs';
import { usePolledValue } from '../usePolledValue';
import { Section } from './Section';

const MAX_MESSAGE_COUNT = 2;

async function fetchInbox() {
  const response = await fetch('/inbox/messages').catch(() => null);
  return response?.ok
    ? { messages: await response.json(), note: 'Sign-in codes appear here.' }
    : { messages: [], note: 'The server is not running.' };
}

export function InboxSection() {
  const inbox = usePolledValue(fetchInbox, 2000);
  return (
    <Section title="Inbox">
      {inbox?.messages.length === 0 && (
        <p className="panel-note">{inbox.note}</p>
      )}
      {inbox?.messages.slice(0, MAX_MESSAGE_COUNT).map(message => (
        <div key={message.receivedAt + message.to} className="panel-row">
          <span className="panel-note">
            {dayjs(message.receivedAt).format('HH:mm')} · {message.to}
          </span>
          <code>{message.code}</code>
        </div>
      ))}
    </Section>
  );
}
