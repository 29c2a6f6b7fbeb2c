import { flushPromises } from '../syncHelpers';

// These functions need Jest's fake timers.

export function waitForDelay(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Runs the timers of the next `durationMs`, settling promises between them. */
export async function advanceTime(durationMs) {
  let hasElapsed = false;
  setTimeout(() => {
    hasElapsed = true;
  }, durationMs);
  await flushPromises();
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}
