import { createApi } from '../../src/api/createApi';
import { createBrowserClock } from '../standIns/createBrowserClock';
import { createBrowserFileService } from '../standIns/createBrowserFileService';
import { createBrowserKeyValueStore } from '../standIns/createBrowserKeyValueStore';
import { createBrowserReminders } from '../standIns/createBrowserReminders';
import { createBrowserTokenStore } from '../standIns/createBrowserTokenStore';
import { createFakeReminders } from '../standIns/createFakeReminders';
import { createMemoryKeyValueStore } from '../standIns/createMemoryKeyValueStore';
import { createMemoryTokenStore } from '../standIns/createMemoryTokenStore';
import { createSettableNetworkMonitor } from '../standIns/createSettableNetworkMonitor';

/**
 * @param {import('./previewOptions').PreviewOptions} options
 * @returns {import('../../src/services/interfaces').Services}
 */
export function createPreviewServices({ scenarioName, now }) {
  const isPersistent = scenarioName === null;
  const tokenStore = isPersistent
    ? createBrowserTokenStore()
    : createMemoryTokenStore();
  const clock = createBrowserClock();
  if (now !== null) {
    clock.setNow(now);
  }
  return {
    keyValueStore: isPersistent
      ? createBrowserKeyValueStore()
      : createMemoryKeyValueStore(),
    clock,
    reminders: isPersistent
      ? createBrowserReminders({ clock })
      : createFakeReminders({ clock }),
    api: createApi({ baseUrl: '/api', tokenStore }),
    tokenStore,
    networkMonitor: createSettableNetworkMonitor(),
    fileService: createBrowserFileService(),
    haptics: { triggerFeedback() {} },
    crashReporter: { reportError: error => console.error(error) },
    splashScreen: { async hideSplash() {} },
    createId: () => crypto.randomUUID(),
  };
}
