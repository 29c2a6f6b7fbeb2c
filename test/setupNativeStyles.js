const { execFile } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/dist/css-to-rn');

async function compileNativeStyles(platform, outputDirectory) {
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      cwd: path.dirname(__dirname),
      env: { ...process.env, NATIVEWIND_OS: platform },
    },
  );
  const styles = cssToReactNativeRuntime(css, {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  fs.writeFileSync(
    path.join(outputDirectory, `${platform}.json`),
    JSON.stringify(styles),
  );
}

/** Compiles the styles that `injectNativeStyles.js` reads, once per Jest run. */
module.exports = async function setUpNativeStyles() {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'litremark-styles-'),
  );
  process.once('exit', () => fs.rmSync(outputDirectory, { recursive: true }));
  process.env.NATIVE_STYLES_DIRECTORY = outputDirectory;
  await Promise.all(
    ['ios', 'android'].map(platform =>
      compileNativeStyles(platform, outputDirectory),
    ),
  );
};
