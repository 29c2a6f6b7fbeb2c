const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { resolveApiUrl } = require('../src/services/resolveApiUrl');

const BUGSNAG_API_KEY_PATTERN = /^[0-9a-f]{32}$/i;

// react-native-dotenv also reads these, so a value in one of them would reach
// the JavaScript bundle without being validated or reaching native code.
const OVERRIDE_FILE_PATTERN =
  /^\.env\.(local|(development|production)(\.local)?)$/;

/**
 * Returns the settings that react-native-dotenv inlines: a non-empty
 * environment variable, or else the value in `.env`. Throws on an invalid one.
 *
 * @returns {{API_URL: string, BUGSNAG_API_KEY: string}}
 */
function readBuildConfiguration({ projectDirectory, environment, isRelease }) {
  const fileNames = fs.readdirSync(projectDirectory);
  const overrideFileName = fileNames.find(name =>
    OVERRIDE_FILE_PATTERN.test(name),
  );
  if (overrideFileName) {
    throw new Error(
      `${overrideFileName} is not supported. Move its values to .env or to environment variables.`,
    );
  }

  const fileValues = fileNames.includes('.env')
    ? readEnvFile(path.join(projectDirectory, '.env'))
    : {};
  const getSetting = name => environment[name] || fileValues[name] || '';
  const apiUrl = getSetting('API_URL');
  const bugsnagApiKey = getSetting('BUGSNAG_API_KEY');

  // Throws for the same values that the app would refuse at launch.
  resolveApiUrl({ apiUrl, isRelease });
  if (bugsnagApiKey && !BUGSNAG_API_KEY_PATTERN.test(bugsnagApiKey)) {
    throw new Error(
      `BUGSNAG_API_KEY must be empty or 32 hexadecimal digits; received "${bugsnagApiKey}".`,
    );
  }
  return { API_URL: apiUrl, BUGSNAG_API_KEY: bugsnagApiKey };
}

function readEnvFile(filePath) {
  // TextDecoder drops a byte order mark, which parseEnv would keep in a name.
  return parseEnv(new TextDecoder().decode(fs.readFileSync(filePath)));
}

module.exports = { readBuildConfiguration };
