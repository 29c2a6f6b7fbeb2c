import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { load } from 'js-yaml';

export const OPENAPI_PATH = fileURLToPath(
  new URL('../openapi.yaml', import.meta.url),
);

export const openApiDocument = load(readFileSync(OPENAPI_PATH, 'utf8'));

const isValidDate = addFormats.get('date').validate;

/**
 * Checks the one thing that the document's date patterns cannot: the length of
 * the month. The complete formats would repeat the patterns' work, at a third
 * of the CPU time and most of the allocations of a large push.
 */
function hasValidDayOfMonth(text) {
  return text.slice(8, 10) <= '28' || isValidDate(text.slice(0, 10));
}

const ajv = new Ajv({
  keywords: ['components'],
  formats: {
    date: hasValidDayOfMonth,
    'date-time': hasValidDayOfMonth,
    uuid: addFormats.get('uuid'),
  },
});
ajv.addSchema({ components: openApiDocument.components }, 'openapi.yaml');

/**
 * @param {string} schemaName A key of `components.schemas` in openapi.yaml.
 * @returns {import('ajv').ValidateFunction}
 */
export function getSchemaValidator(schemaName) {
  return ajv.getSchema(`openapi.yaml#/components/schemas/${schemaName}`);
}
