// The ESLint rules that keep the import directions in docs/architecture.md.
const path = require('node:path');

const SOURCE_FILES = 'src/**/*.{js,jsx}';
const TEST_FILES = '**/*.test.{js,jsx}';

// Each library, and the files that may import it.
const LIBRARY_IMPORTERS = {
  '@bugsnag/react-native': 'src/services/createBugsnagCrashReporter.js',
  '@dr.pogodin/react-native-fs': 'src/services/createDeviceFileService.js',
  '@notifee/react-native': 'src/services/createNotifeeReminders.js',
  '@react-native-community/netinfo': 'src/services/createNetInfoMonitor.js',
  'react-native-bootsplash': 'src/services/createBootSplashScreen.js',
  'react-native-get-random-values': 'src/services/createId.js',
  'react-native-haptic-feedback': 'src/services/createDeviceHaptics.js',
  'react-native-keychain': 'src/services/createKeychainTokenStore.js',
  'react-native-localize': 'src/services/createDeviceClock.js',
  'react-native-mmkv': 'src/services/createMmkvKeyValueStore.js',
  'react-native-share': 'src/services/createDeviceFileService.js',
  axios: 'src/api/*',
};

const CLOCK_ADAPTER = 'src/services/createDeviceClock.js';

const UI_DIRECTORIES = [
  'src/components',
  'src/context',
  'src/hooks',
  'src/screens',
  'src/stacks',
];

const IMPORT_ZONES = [
  {
    target: ['index.js', 'src'],
    from: ['bench', 'dev', 'e2e', 'scripts', 'server', 'test'],
    message: 'Application code must not import development code.',
  },
  {
    target: 'src/domain',
    from: 'src',
    except: ['./constants', './domain'],
    message: 'src/domain imports only src/constants.',
  },
  {
    target: 'src/storage',
    from: 'src',
    except: ['./constants', './domain', './storage'],
    message: 'src/storage imports only src/domain and src/constants.',
  },
  {
    target: ['src/{*,!(services)/**/*}.{js,jsx}', 'dev/**/*'],
    from: 'src/services',
    message: 'Only index.js imports an adapter; use the services object.',
  },
  {
    target: UI_DIRECTORIES,
    from: ['src/api', 'src/storage', 'src/sync'],
    message: 'The UI reaches the API, storage and sync through the store.',
  },
  {
    target: UI_DIRECTORIES,
    from: 'src/reminders/*[sS]cheduler*',
    message: 'The scheduler subscribes to the store; the UI never calls it.',
  },
  {
    target: ['api', 'formats', 'reminders', 'services', 'store', 'sync'].map(
      directory => `src/${directory}`,
    ),
    from: UI_DIRECTORIES,
    message: 'This directory also runs without a component tree.',
  },
  ...Object.entries(LIBRARY_IMPORTERS).map(([library, importers]) => ({
    target: createComplementGlobs(importers),
    from: `node_modules/${library}`,
    message: `Only ${importers} imports ${library}.`,
  })),
];

/** Returns the globs of all application files except `src/DIRECTORY/FILE`. */
function createComplementGlobs(fileGlob) {
  const [, directory, file] = fileGlob.split('/');
  return [
    'index.js',
    `src/{*,!(${directory})/**/*}.{js,jsx}`,
    `src/${directory}/!(${file})`,
  ];
}

const DOM_GLOBALS = [
  'alert',
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const SYSTEM_TIME_SELECTORS = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='Date']",
  "CallExpression[callee.name='dayjs'][arguments.length=0]",
  "CallExpression[callee.object.name='dayjs'][callee.property.name='utc'][arguments.length=0]",
];

const architectureConfig = [
  {
    files: ['index.js', SOURCE_FILES, 'dev/**/*.{js,jsx}'],
    ignores: [TEST_FILES],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: path.dirname(__dirname), zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['index.js', SOURCE_FILES],
    ignores: [TEST_FILES],
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', ...DOM_GLOBALS],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['*react*', 'nativewind', 'zustand'] },
      ],
    },
  },
  {
    files: [SOURCE_FILES],
    ignores: [TEST_FILES, CLOCK_ADAPTER],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...SYSTEM_TIME_SELECTORS.map(selector => ({
          selector,
          message: 'Read the time from the clock service.',
        })),
      ],
    },
  },
];

module.exports = { architectureConfig };
