const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { blockList } = require('../scripts/metroBlockList');

// react-native-web is the preview's platform. No other module is replaced.
const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

module.exports = mergeConfig(getDefaultConfig(path.dirname(__dirname)), {
  resolver: {
    blockList,
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    // Without `module`, pdf-lib gets a Node-only build of tslib, which throws.
    unstable_conditionNames: ['browser', 'module'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        WEB_MODULES[moduleName] ?? moduleName,
        platform,
      ),
  },
});
