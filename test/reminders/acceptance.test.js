import quotes from '../../src/localization/quotes.json';
import { createReminderRuntime } from './createReminderRuntime';

test('acceptance check 5: a label two minutes ahead shows a quote and its target two minutes later', async () => {
  const { clock, reminders } = await createReminderRuntime(['14:44']);

  clock.setNow('2027-01-21T14:44:00Z');
  await reminders.fireDueReminders();

  const [notification] = reminders.listDisplayed();
  const [quote, target] = notification.body.split(' — ');
  expect(quotes.map(({ text }) => text)).toContain(quote);
  expect(target).toBe('aim for 900 ml left.');
});
