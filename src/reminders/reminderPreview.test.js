import { createReminderRuntime } from '../../test/reminders/createReminderRuntime';
import { getTargetRemainingMl } from '../domain/labels';
import { createReminderPreview } from './reminderPreview';

test.each([
  ['a time that has passed', '12:00'],
  ['a time that is ahead', '16:00'],
  ['the present minute', '14:42'],
])(
  'the preview for %s equals the reminder that saving schedules',
  async (_, time) => {
    const { getState, reminders, scheduler } = await createReminderRuntime([
      '09:00',
      '18:30',
    ]);
    const draft = { time, quoteStyle: 'playful', reminderOn: true };
    const targetRemainingMl = getTargetRemainingMl(time, getState().settings);

    const preview = createReminderPreview(
      { ...draft, targetRemainingMl },
      getState(),
    );
    getState().saveLabel(draft);
    await scheduler.waitUntilIdle();

    const { title, body } = reminders
      .listPending()
      .find(each => each.time === time);
    expect(preview).toEqual({ title, body });
  },
);
