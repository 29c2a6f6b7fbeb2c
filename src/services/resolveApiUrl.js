// CommonJS, because the native builds run this file in Node without Babel.

const DEVELOPMENT_SERVER_PORT = 3000;

// React Native's URL class does not validate, so the parts are matched here:
// scheme, host, optional port and optional path.
const HTTP_URL_PATTERN =
  /^(https?):\/\/([\w.-]+|\[[\da-f:]+\])(?::\d+)?(?:\/[^\s?#]*)?$/i;

/**
 * Returns the server's base URL, or throws when `apiUrl` is invalid.
 *
 * @param {object} options
 * @param {string} [options.apiUrl] The `API_URL` setting.
 * @param {boolean} options.isRelease
 * @param {string} [options.bundleUrl] Where the JavaScript bundle was loaded
 *   from. A debug build without `apiUrl` uses its host.
 */
function resolveApiUrl({ apiUrl = '', isRelease, bundleUrl }) {
  if (!apiUrl && !isRelease) {
    const host =
      parseHttpUrl(bundleUrl?.split('?')[0] ?? '')?.host ?? 'localhost';
    return `http://${host}:${DEVELOPMENT_SERVER_PORT}`;
  }

  const allowedSchemes = isRelease ? ['https'] : ['http', 'https'];
  if (!allowedSchemes.includes(parseHttpUrl(apiUrl)?.scheme)) {
    throw new Error(
      `API_URL must be an ${allowedSchemes.join(' or ')} address in a ${
        isRelease ? 'release' : 'debug'
      } build; received "${apiUrl}". Set it in .env or in the environment.`,
    );
  }
  return apiUrl;
}

function parseHttpUrl(url) {
  const match = HTTP_URL_PATTERN.exec(url);
  return match && { scheme: match[1].toLowerCase(), host: match[2] };
}

module.exports = { resolveApiUrl };
