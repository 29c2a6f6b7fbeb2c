import { seedHistory } from '../../dev/scenarios/seedHistory';
import { createMemoryTokenStore } from '../../dev/standIns/createMemoryTokenStore';
import { createSettableClock } from '../../dev/standIns/createSettableClock';
import { getLocalTime } from '../../src/domain/drinks';
import { createFakeApi } from '../createFakeApi';
import { TEST_NOW, createTestRuntime } from '../createTestServices';

export const EMAIL = 'first@example.com';
export const OTHER_EMAIL = 'second@example.com';

/**
 * Starts the app in the background, where it syncs only on `syncNow`.
 *
 * @param {object} [options] Services to replace, and the fake `server` to use.
 */
export function createDevice({ server, now = TEST_NOW, ...overrides } = {}) {
  const clock =
    overrides.clock ?? createSettableClock({ now, timeZone: 'UTC' });
  const tokenStore = overrides.tokenStore ?? createMemoryTokenStore();
  const api = createFakeApi({ clock, tokenStore, server });
  const runtime = createTestRuntime({ ...overrides, clock, tokenStore, api });
  return { ...runtime, api, server: api.server };
}

/** Stops `device` and starts it again on the same storage and keychain. */
export function restartDevice(device) {
  device.stopRuntime();
  return createDevice({ ...device.services, server: device.server });
}

export function signIn(device, email = EMAIL) {
  return device
    .getState()
    .signInWithCode(email, device.server.issueCode(email));
}

export async function createSyncedDevice({ email, ...options } = {}) {
  const device = createDevice(options);
  await signIn(device, email);
  await device.getState().syncNow();
  return device;
}

export async function syncDevices(...devices) {
  for (const device of devices) {
    await device.getState().syncNow();
  }
}

/** Returns the drinks that the device shows, oldest first. */
export function listDrinks({ database }) {
  return database
    .listDrinkDays()
    .flatMap(dayKey => database.readDayEntries(dayKey));
}

export function listDrinkIds(device) {
  return listDrinks(device)
    .map(entry => entry.id)
    .sort();
}

/** Returns an array that receives each of the device's later requests. */
export function recordRequests({ api }) {
  const requests = [];
  api.setInterceptor((request, deliverRequest) => {
    requests.push(request);
    return deliverRequest();
  });
  return requests;
}

/**
 * Lets the server handle the next request to `path`, and delays its response.
 *
 * @returns {Promise<() => void>} Resolves once the server has handled the
 *   request, to the function that releases the response.
 */
export function delayNextResponse({ api }, path) {
  return new Promise(resolveHandled => {
    api.setInterceptor((request, deliverRequest) => {
      const response = deliverRequest();
      if (request.path !== path) {
        return response;
      }
      api.setInterceptor(null);
      return new Promise(resolve => resolveHandled(() => resolve(response)));
    });
  });
}

/** Starts a sync and resolves to the function that releases its response. */
export function startDelayedSync(device, path) {
  const handledRequest = delayNextResponse(device, path);
  device.getState().syncNow();
  return handledRequest;
}

/** Returns the account's drinks on the server that are not deleted, sorted. */
export function listServerDrinkIds({ server }, email = EMAIL) {
  return server
    .listRows(email, 'drinkEntries')
    .filter(entry => !entry.deleted)
    .map(entry => entry.id)
    .sort();
}

/** Stores `count` past drinks, eight a day. */
export function seedDrinks(device, count) {
  seedHistory(device, Array(count / 8).fill(Array(8).fill(250)));
}

export function changeAmount(device, entry, amountMl) {
  const localTime = getLocalTime(entry.takenAt);
  return device.getState().editDrink(entry, { amountMl, localTime });
}

export function addLabel(device, time) {
  device.getState().saveLabel({ time, reminderOn: true, quoteStyle: 'gentle' });
}

export function advanceClock({ services: { clock } }, durationMs) {
  clock.setNow(clock.getNow() + durationMs);
}

/** Resolves after every promise that does not depend on a timer has settled. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Returns a token store that rejects every call while `isLocked` is set. */
export function createLockableTokenStore() {
  const memoryStore = createMemoryTokenStore();
  const tokenStore = { isLocked: false };
  for (const [name, operation] of Object.entries(memoryStore)) {
    tokenStore[name] = async tokens => {
      if (tokenStore.isLocked) {
        throw new Error('The keychain is locked');
      }
      return operation(tokens);
    };
  }
  return tokenStore;
}
