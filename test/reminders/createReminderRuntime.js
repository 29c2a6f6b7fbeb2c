import { registerReminderEvents } from '../../src/reminders/registerReminderEvents';
import { createTestRuntime } from '../createTestServices';

/** Saves an enabled label at each of `times`. */
export function saveLabels({ store }, times, quoteStyle = 'gentle') {
  times.forEach(time =>
    store.getState().saveLabel({ time, reminderOn: true, quoteStyle }),
  );
}

/** Starts the runtime on the fake, with a scheduled label at each of `times`. */
export async function createReminderRuntime(times, overrides) {
  const runtime = createTestRuntime(overrides);
  registerReminderEvents(runtime.services, runtime.loadRuntime);
  saveLabels(runtime, times);
  await runtime.scheduler.waitUntilIdle();
  const { clock, reminders } = runtime.services;
  return { ...runtime, clock, reminders };
}
