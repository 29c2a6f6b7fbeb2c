import { ApiError } from '../../../src/api/ApiError';
import { createFailure } from '../createFakeServer';
import { waitForDelay } from './virtualTime';

const TIMEOUT_MS = 10_000;

/**
 * Returns a fake API interceptor that loses and delays requests and responses.
 * A request can reach the server long after its caller has timed out.
 */
export function createUnreliableNetwork({ random, server, oracle, faults }) {
  function getLatency() {
    return faults.isEnabled && random.isChosen(0.2)
      ? random.getInteger(1000, 14_000)
      : random.getInteger(5, 300);
  }

  async function transmitMessage() {
    const isLost = faults.isEnabled && random.isChosen(0.05);
    return isLost ? new Promise(() => {}) : waitForDelay(getLatency());
  }

  async function exchangeMessages(request, deliverRequest) {
    await transmitMessage();
    if (faults.isEnabled && random.isChosen(0.03)) {
      return createFailure(503, 'database_unavailable');
    }
    const response = deliverRequest();
    if (request.path === '/sync/push' && response.status === 200) {
      oracle.recordPush(
        server.findSessionEmail(request.accessToken),
        request.body.drinkEntries,
      );
    }
    await transmitMessage();
    return response;
  }

  return function interceptRequest(request, deliverRequest) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new ApiError('timeout')),
        TIMEOUT_MS,
      );
      exchangeMessages(request, deliverRequest)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  };
}
