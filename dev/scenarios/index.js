import { accountScenarios } from './accountScenarios';
import { habitScenarios } from './habitScenarios';
import { labelScenarios } from './labelScenarios';

// A Thursday afternoon in the browser's own time zone.
const SCENARIO_NOW = '2027-01-21T14:42:00';

/**
 * @typedef {object} Scenario
 * @property {string} description
 * @property {string} [now] The clock's start.
 * @property {(runtime: {services: object, store: object, database: object}) => unknown} prepare
 *   Runs before the first render; may be async.
 */

/** @type {Record<string, Scenario>} */
export const scenarios = Object.fromEntries(
  Object.entries({
    ...habitScenarios,
    ...labelScenarios,
    ...accountScenarios,
  }).map(([name, scenario]) => [name, { now: SCENARIO_NOW, ...scenario }]),
);
