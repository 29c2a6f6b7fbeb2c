const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const globals = require('globals');
const { architectureConfig } = require('./scripts/eslintArchitecture');

const EXTENSIONS = ['.js', '.jsx'];

module.exports = [
  {
    ignores: [
      'android/',
      'build/',
      'coverage/',
      'ios/',
      'server/',
      'src/api/schema.d.ts',
      'test-results/',
      'vendor/',
    ],
  },
  ...reactNativeConfig,
  {
    linterOptions: { noInlineConfig: true },
    languageOptions: { parserOptions: { requireConfigFile: false } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: [...EXTENSIONS, '.json'] }),
      ],
    },
    rules: {
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['^@env$'] }],
      'no-var': 'error',
      'prefer-const': 'error',
      'react-native/no-inline-styles': 'off',
    },
  },
  {
    files: ['**/*.test.{js,jsx}', 'test/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', '{bench,dev,e2e,scripts}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev,e2e}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.browser },
  },
  ...architectureConfig,
];
