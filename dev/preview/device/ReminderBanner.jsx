import { useEffect, useState } from 'react';

/** The newest notification that the fake reminders service displays. */
export function ReminderBanner({ reminders }) {
  const [notification, setNotification] = useState();
  useEffect(() => {
    const showNewest = () => setNotification(reminders.listDisplayed().at(-1));
    showNewest();
    return reminders.subscribe(showNewest);
  }, [reminders]);

  if (!notification) {
    return null;
  }
  const { id, title, body, actionTitle } = notification;
  return (
    <section className="reminder-banner" aria-label="Notification">
      <button
        className="reminder-banner-body"
        onClick={() => reminders.pressBody(id)}
      >
        <span className="reminder-banner-title">{title}</span>
        <span>{body}</span>
      </button>
      <div className="reminder-banner-actions">
        {actionTitle && (
          <button onClick={() => reminders.pressDrinkAction(id)}>
            {actionTitle}
          </button>
        )}
        <button onClick={() => reminders.dismissNotification(id)}>
          Dismiss
        </button>
      </div>
    </section>
  );
}
