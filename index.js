import 'react-native-gesture-handler';
import './global.css';
import { API_URL, BUGSNAG_API_KEY } from '@env';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApi } from './src/api/createApi';
import { App } from './src/App';
import { registerReminderEvents } from './src/reminders/registerReminderEvents';
import { createRuntimeLoader } from './src/runtime';
import { createBootSplashScreen } from './src/services/createBootSplashScreen';
import { createBugsnagCrashReporter } from './src/services/createBugsnagCrashReporter';
import { createDeviceClock } from './src/services/createDeviceClock';
import { createDeviceFileService } from './src/services/createDeviceFileService';
import { createDeviceHaptics } from './src/services/createDeviceHaptics';
import { createId } from './src/services/createId';
import { createKeychainTokenStore } from './src/services/createKeychainTokenStore';
import { createMmkvKeyValueStore } from './src/services/createMmkvKeyValueStore';
import { createNetInfoMonitor } from './src/services/createNetInfoMonitor';
import { createNotifeeReminders } from './src/services/createNotifeeReminders';
import { getBundleUrl } from './src/services/getBundleUrl';
import { resolveApiUrl } from './src/services/resolveApiUrl';

// Started first, so that it reports a failure of any later step.
const crashReporter = createBugsnagCrashReporter({ apiKey: BUGSNAG_API_KEY });

const clock = createDeviceClock();
const keyValueStore = createMmkvKeyValueStore({ id: 'litremark' });
const tokenStore = createKeychainTokenStore({
  installationStore: createMmkvKeyValueStore({ id: 'installation' }),
});
const baseUrl = resolveApiUrl({
  apiUrl: API_URL,
  isRelease: !__DEV__,
  bundleUrl: getBundleUrl(),
});

/** @type {import('./src/services/interfaces').Services} */
const services = {
  api: createApi({ baseUrl, tokenStore }),
  clock,
  crashReporter,
  createId,
  fileService: createDeviceFileService(),
  haptics: createDeviceHaptics(),
  keyValueStore,
  networkMonitor: createNetInfoMonitor(),
  reminders: createNotifeeReminders({ clock, keyValueStore }),
  splashScreen: createBootSplashScreen(),
  tokenStore,
};

const loadRuntime = createRuntimeLoader(services);

// A notification action can start this bundle without mounting a component.
registerReminderEvents(services, loadRuntime);

function Root() {
  return <App services={services} loadRuntime={loadRuntime} />;
}

AppRegistry.registerComponent(appName, () => Root);
