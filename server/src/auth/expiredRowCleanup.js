import { deleteExpiredCodes } from './codeRepository.js';
import { deleteExpiredCounters } from './rateLimits.js';
import { deleteExpiredSessions } from './sessionRepository.js';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

/**
 * Deletes expired codes, sessions and counters now and at an interval. Queries
 * check expiry themselves, so a failed run only delays the deletion.
 *
 * @returns {() => Promise<void>} Stops the timer and awaits the current run.
 */
export function startExpiredRowCleanup(database, logger) {
  async function deleteExpiredRows() {
    try {
      await deleteExpiredCodes(database);
      await deleteExpiredSessions(database);
      await deleteExpiredCounters(database);
    } catch (error) {
      logger.warn({ err: error }, 'deleting expired rows failed');
    }
  }

  let currentRun = deleteExpiredRows();
  const timer = setInterval(() => {
    currentRun = deleteExpiredRows();
  }, CLEANUP_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
