import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { App } from '../../src/App';
import { registerReminderEvents } from '../../src/reminders/registerReminderEvents';
import { createRuntimeLoader } from '../../src/runtime';
import { scenarios } from '../scenarios';
import { createPreviewServices } from './createPreviewServices';
import { ReminderBanner } from './device/ReminderBanner';
import { simulateFontScale } from './device/simulateFontScale';
import { SystemBars } from './device/SystemBars';

const APP_NAME = 'Litremark';
const REMINDER_CHECK_INTERVAL_MS = 500;

/** @param {import('./previewOptions').PreviewOptions} options */
export async function startApp(options) {
  const services = createPreviewServices(options);
  const loadRuntime = createRuntimeLoader(services);
  registerReminderEvents(services, loadRuntime);

  if (options.scenarioName !== null) {
    const { store, database } = loadRuntime();
    await scenarios[options.scenarioName].prepare({
      services,
      store,
      database,
    });
  }

  if (options.fontScale !== 1) {
    simulateFontScale(options.fontScale);
  }
  document.body.classList.toggle('phone-insets', options.hasPhoneInsets);
  createRoot(document.getElementById('system-ui')).render(
    <>
      {options.hasPhoneInsets && <SystemBars clock={services.clock} />}
      <ReminderBanner reminders={services.reminders} />
    </>,
  );

  AppRegistry.registerComponent(APP_NAME, () => App);
  AppRegistry.runApplication(APP_NAME, {
    rootTag: document.getElementById('root'),
    initialProps: { services, loadRuntime },
  });

  setInterval(services.reminders.fireDueReminders, REMINDER_CHECK_INTERVAL_MS);

  // For the panel and the browser tests.
  window.litremark = { services, loadRuntime };
}
