import { randomUUID } from 'crypto';
import { createFakeReminders } from '../dev/standIns/createFakeReminders';
import { createMemoryKeyValueStore } from '../dev/standIns/createMemoryKeyValueStore';
import { createMemoryTokenStore } from '../dev/standIns/createMemoryTokenStore';
import { createSettableClock } from '../dev/standIns/createSettableClock';
import { createSettableNetworkMonitor } from '../dev/standIns/createSettableNetworkMonitor';
import { createRuntimeLoader } from '../src/runtime';
import { createFakeApi } from './createFakeApi';

/** A Thursday, inside the default day window. */
export const TEST_NOW = '2027-01-21T14:42:00Z';

function createRecordingFileService() {
  const fileService = {
    sharedFiles: [],
    /** What the next `pickFile` resolves to. */
    pickedFile: null,
    async shareFile(file) {
      fileService.sharedFiles.push(file);
    },
    pickFile: async () => fileService.pickedFile,
    async removeSharedFiles() {
      fileService.sharedFiles.length = 0;
    },
  };
  return fileService;
}

/** Returns in-memory services that record what the app asks of them. */
export function createTestServices(overrides = {}) {
  const clock =
    overrides.clock ?? createSettableClock({ now: TEST_NOW, timeZone: 'UTC' });
  const tokenStore = overrides.tokenStore ?? createMemoryTokenStore();
  const reportedErrors = [];
  const feedbackKinds = [];
  return {
    clock,
    tokenStore,
    keyValueStore: createMemoryKeyValueStore(),
    reminders: createFakeReminders({ clock }),
    api: createFakeApi({ clock, tokenStore }),
    networkMonitor: createSettableNetworkMonitor(),
    fileService: createRecordingFileService(),
    haptics: {
      feedbackKinds,
      triggerFeedback: kind => feedbackKinds.push(kind),
    },
    crashReporter: {
      reportedErrors,
      reportError: error => reportedErrors.push(error),
    },
    splashScreen: { async hideSplash() {} },
    createId: randomUUID,
    ...overrides,
  };
}

/**
 * Starts the app without its user interface. Passing an earlier runtime's
 * `services` simulates a restart.
 */
export function createTestRuntime(overrides) {
  const services = createTestServices(overrides);
  const loadRuntime = createRuntimeLoader(services);
  const runtime = loadRuntime();
  return {
    ...runtime,
    services,
    loadRuntime,
    getState: runtime.store.getState,
  };
}
