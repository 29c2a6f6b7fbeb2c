// Tests that need React Native. Each runs once as ios and once as android.
const NATIVE_TEST_PATTERNS = [
  '**/*.test.jsx',
  '**/src/services/**/*.test.js',
  '**/test/reminders/**/*.test.js',
];

// Prefixes of the packages that publish ES modules, Flow or JSX.
const UNCOMPILED_PACKAGES = [
  '@bugsnag',
  '@dr.pogodin',
  '@fortawesome/react-native',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'nativewind',
  'react-native',
  'uuid',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transform: { '\\.jsx?$': 'babel-jest' },
};

const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: [
    '**/*.test.js',
    ...NATIVE_TEST_PATTERNS.map(pattern => `!${pattern}`),
  ],
};

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: NATIVE_TEST_PATTERNS,
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    ],
    globalSetup: '<rootDir>/test/setupNativeStyles.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup.js',
      '<rootDir>/test/injectNativeStyles.js',
    ],
  };
}

module.exports = {
  projects: [logicProject, ...['ios', 'android'].map(createNativeProject)],
  // The first render in a file also compiles the modules that it loads lazily.
  testTimeout: 60_000,
};
