import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

// Resolves `className` through NativeWind's native runtime, as on a phone.
function injectNativeStyles() {
  // NativeWind skips the registration of core components when NODE_ENV is test.
  require('react-native-css-interop/dist/runtime/components');
  const {
    injectData,
  } = require('react-native-css-interop/dist/runtime/native/styles');
  const stylesPath = path.join(
    process.env.NATIVE_STYLES_DIRECTORY,
    `${Platform.OS}.json`,
  );
  injectData(JSON.parse(fs.readFileSync(stylesPath, 'utf8')));
}

if (expect.getState().testPath.endsWith('.jsx')) {
  beforeAll(injectNativeStyles);
}
