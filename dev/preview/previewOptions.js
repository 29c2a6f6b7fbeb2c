import { scenarios } from '../scenarios';

/**
 * @typedef {object} PreviewOptions
 * @property {string | null} scenarioName Null selects the data in localStorage.
 * @property {number | null} now The clock's start, or null for the real time.
 * @property {number} fontScale
 * @property {boolean} hasPhoneInsets
 * @property {boolean} allowsFrame
 */

function parseScenarioName(name) {
  if (name !== null && !Object.hasOwn(scenarios, name)) {
    const names = Object.keys(scenarios).join(', ');
    throw new Error(`scenario must be one of ${names}; received "${name}".`);
  }
  return name;
}

function parseInstant(text) {
  // A query string decodes the unescaped "+" of an offset to a space.
  const instant = Date.parse(text.replace(/ (?=\d\d:\d\d$)/, '+'));
  if (Number.isNaN(instant)) {
    throw new Error(`now must be an ISO 8601 instant; received "${text}".`);
  }
  return instant;
}

function parseFontScale(text) {
  const fontScale = Number(text);
  if (!(fontScale > 0)) {
    throw new Error(`fontScale must be a positive number; received "${text}".`);
  }
  return fontScale;
}

/** @returns {PreviewOptions} */
export function readPreviewOptions(queryString) {
  const query = new URLSearchParams(queryString);
  const scenarioName = parseScenarioName(query.get('scenario'));
  const now = query.get('now') ?? scenarios[scenarioName]?.now;
  return {
    scenarioName,
    now: now === undefined ? null : parseInstant(now),
    fontScale: parseFontScale(query.get('fontScale') ?? '1'),
    hasPhoneInsets: query.get('insets') === 'phone',
    allowsFrame: query.get('frame') !== 'off',
  };
}

/** Returns the current URL with `changes` applied. A null value is removed. */
export function createPreviewUrl(changes) {
  const url = new URL(window.location.href);
  for (const [name, value] of Object.entries(changes)) {
    if (value === null) {
      url.searchParams.delete(name);
    } else {
      url.searchParams.set(name, value);
    }
  }
  return url.href;
}
