import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

/** Polls `condition` and returns its first truthy value. */
export async function waitUntil(condition) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await condition();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  assert.fail(`Still false after ${WAIT_TIMEOUT_MS} ms: ${condition}`);
}

export function runInParallel(count, action) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => action(index)),
  );
}

export async function runInSequence(count, action) {
  const results = [];
  for (let index = 0; index < count; index++) {
    results.push(await action(index));
  }
  return results;
}
