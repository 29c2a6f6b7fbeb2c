// This import must precede notifee's.
import { installNativeModule } from './installNativeModule';
import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { createMemoryKeyValueStore } from '../../../dev/standIns/createMemoryKeyValueStore';
import { createSettableClock } from '../../../dev/standIns/createSettableClock';
import { registerReminderEvents } from '../../../src/reminders/registerReminderEvents';
import { createRuntimeLoader } from '../../../src/runtime';
import { createNotifeeReminders } from '../../../src/services/createNotifeeReminders';
import { createTestServices } from '../../createTestServices';
import { createAndroidMock } from './createAndroidMock';
import { createIosMock } from './createIosMock';
import { EVENT_TYPE } from './createMockSystem';

const MINUTE_MS = 60_000;

/**
 * Runs the real runtime, the real adapter and notifee's own JavaScript, with its
 * validators, on a mock of the current platform's native module. Call
 * `jest.restoreAllMocks` after each test.
 */
export function createMockPhone({
  now = '2027-01-21T08:00:00Z',
  timeZone = 'UTC',
  keyValueStore = createMemoryKeyValueStore(),
} = {}) {
  const clock = createSettableClock({ now, timeZone });
  const createSystem =
    Platform.OS === 'android' ? createAndroidMock : createIosMock;
  const system = createSystem(clock);
  const reportedErrors = [];
  const listeners = {};
  let loadRuntime = null;

  installNativeModule(system.nativeModule);
  // notifee compares each timestamp with Date.now().
  jest.spyOn(Date, 'now').mockImplementation(clock.getNow);
  for (const method of ['onForegroundEvent', 'onBackgroundEvent']) {
    jest.spyOn(notifee, method).mockImplementation(listener => {
      listeners[method] = listener;
    });
  }

  /** Does what the entry point does at module scope. */
  function ensureProcess() {
    if (!loadRuntime) {
      const services = createTestServices({
        clock,
        keyValueStore,
        reminders: createNotifeeReminders({ clock, keyValueStore }),
        crashReporter: { reportError: error => reportedErrors.push(error) },
      });
      loadRuntime = createRuntimeLoader(services);
      registerReminderEvents(services, loadRuntime);
    }
  }

  system.emitEvent = (type, detail) => {
    ensureProcess();
    const method = system.isForeground
      ? 'onForegroundEvent'
      : 'onBackgroundEvent';
    return listeners[method]({ type, detail });
  };

  const getState = () => loadRuntime().store.getState();
  const waitUntilIdle = () => loadRuntime().scheduler.waitUntilIdle();

  /** Calls `action` with the store's state, and waits for the reschedule. */
  async function runAction(action) {
    const result = await action(getState());
    await waitUntilIdle();
    return result;
  }

  function setForeground(isForeground) {
    ensureProcess();
    system.isForeground = isForeground;
    return runAction(state => state.setForeground(isForeground));
  }

  function pressNotification(id, type, pressActionId) {
    const { notification } = system.displayed.get(id);
    system.displayed.delete(id);
    return system.emitEvent(type, {
      notification,
      pressAction: { id: pressActionId },
    });
  }

  return {
    clock,
    system,
    reportedErrors,
    getState,
    runAction,
    waitUntilIdle,
    getRuntime: () => loadRuntime(),
    openApp: () => setForeground(true),
    leaveApp: () => setForeground(false),

    endProcess() {
      loadRuntime?.().stopRuntime();
      loadRuntime = null;
      system.isForeground = false;
    },

    /** Lets time pass, and delivers what falls due in each minute. */
    async advanceTo(time) {
      const end = new Date(time).getTime();
      let minute = (Math.floor(clock.getNow() / MINUTE_MS) + 1) * MINUTE_MS;
      for (; minute <= end; minute += MINUTE_MS) {
        clock.setNow(minute);
        await system.deliverDueTriggers();
      }
      clock.setNow(end);
    },

    pressBody: id => pressNotification(id, EVENT_TYPE.press, 'default'),

    pressDrinkAction(id) {
      const [action] = system.listActions(
        system.displayed.get(id).notification,
      );
      return pressNotification(id, EVENT_TYPE.actionPress, action.id);
    },

    listPendingIds: () => Array.from(system.pending.keys()).sort(),

    /** Returns "2027-01-21 09:00" for each delivery, in local time. */
    listDeliveryTimes: () =>
      system.deliveries.map(({ dayKey, time }) => `${dayKey} ${time}`),

    listDeliveredBodies: () => system.deliveries.map(({ body }) => body),
  };
}

/** Opens the app and saves an enabled label at each of `times`. */
export async function openAppWithLabels(phone, times) {
  await phone.openApp();
  await phone.runAction(({ saveLabel }) =>
    times.forEach(time =>
      saveLabel({ time, reminderOn: true, quoteStyle: 'gentle' }),
    ),
  );
  return phone;
}

/** Returns a new phone whose app is open, with a label at each of `times`. */
export function startPhone(times, options) {
  return openAppWithLabels(createMockPhone(options), times);
}
