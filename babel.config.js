module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    [
      'module:react-native-dotenv',
      {
        moduleName: '@env',
        allowlist: ['API_URL', 'BUGSNAG_API_KEY'],
        allowUndefined: true,
        quiet: true,
      },
    ],
  ],
};
