// Validates the build configuration for Gradle and Xcode, and prints it as JSON,
// or prints the value of SETTING_NAME alone.
// Usage: node scripts/printBuildConfiguration.js [--release] [SETTING_NAME]
const path = require('node:path');
const { parseArgs } = require('node:util');
const { readBuildConfiguration } = require('./readBuildConfiguration');

try {
  const { values, positionals } = parseArgs({
    options: { release: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const configuration = readBuildConfiguration({
    projectDirectory: path.dirname(__dirname),
    environment: process.env,
    isRelease: values.release,
  });
  const [settingName] = positionals;
  console.log(
    settingName ? configuration[settingName] : JSON.stringify(configuration),
  );
} catch (error) {
  // Xcode lists a line with this prefix among the build errors.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
