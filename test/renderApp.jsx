import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { App } from '../src/App';
import { registerReminderEvents } from '../src/reminders/registerReminderEvents';
import { TAB_ROLE } from '../src/stacks/TabBar';
import { createTestRuntime } from './createTestServices';

const SHEET_EXIT_MS = 250;
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const MEASURED_SIZE = { width: 350, height: 400 };

let runtime = null;

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
});

afterEach(() => {
  runtime?.stopRuntime();
  jest.clearAllTimers();
});

/** Gives each view that measures itself a size, as the native layout would. */
function reportLayouts() {
  screen.UNSAFE_root.findAll(
    node =>
      node.type === 'View' && node.props.onLayout?.name === 'handleLayout',
  ).forEach(node =>
    fireEvent(node, 'layout', { nativeEvent: { layout: MEASURED_SIZE } }),
  );
}

/** Advances the timers and the app's clock together. */
export async function advanceTime(durationMs) {
  const { clock } = runtime.services;
  clock.setNow(clock.getNow() + durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function settleApp() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  reportLayouts();
}

/**
 * Renders the whole app on in-memory services, onboarded unless told otherwise.
 *
 * @param {{services?: object, isOnboarded?: boolean, prepare?: (runtime: object) => unknown}} [options]
 */
export async function renderApp({
  services,
  isOnboarded = true,
  prepare,
} = {}) {
  runtime = createTestRuntime(services);
  registerReminderEvents(runtime.services, runtime.loadRuntime);
  if (isOnboarded) {
    runtime.getState().completeOnboarding({});
  }
  await prepare?.(runtime);
  render(<App services={runtime.services} loadRuntime={runtime.loadRuntime} />);
  await settleApp();
  return runtime;
}

/** Ends the app's process and launches it again on the same storage. */
export function restartApp() {
  screen.unmount();
  runtime.stopRuntime();
  return renderApp({ services: runtime.services, isOnboarded: false });
}

/** Runs something that happens outside the app, and renders its effects. */
export async function runExternally(operation) {
  await act(async () => operation());
  await settleApp();
}

export function changeAppState(status) {
  return runExternally(() =>
    AppState.addEventListener.mock.calls
      .filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(status)),
  );
}

async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settleApp();
}

export const pressButton = name => pressControl('button', name);
export const openTab = name => pressControl(TAB_ROLE, name);
export const getTab = name => screen.getByRole(TAB_ROLE, { name });
export const selectOption = name => pressControl('radio', name);
export const pressSwitch = name => pressControl('switch', name);

/** Presses a sheet's button and waits for the sheet to slide out. */
export async function submitSheet(name) {
  await pressButton(name);
  await advanceTime(SHEET_EXIT_MS);
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/** Turns a wheel as a screen reader does, one row at a time. */
export async function turnWheel(name, rowCount) {
  const actionName = rowCount > 0 ? 'increment' : 'decrement';
  const wheel = screen.getByRole('adjustable', { name });
  for (let index = 0; index < Math.abs(rowCount); index += 1) {
    fireEvent(wheel, 'accessibilityAction', { nativeEvent: { actionName } });
  }
  await settleApp();
}
