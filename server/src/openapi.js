import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { load } from 'js-yaml';

export const OPENAPI_PATH = fileURLToPath(
  new URL('../openapi.yaml', import.meta.url),
);

export const openApiDocument = load(readFileSync(OPENAPI_PATH, 'utf8'));

const ajv = new Ajv({ keywords: ['components'] });
addFormats(ajv);
ajv.addSchema({ components: openApiDocument.components }, 'openapi.yaml');

/**
 * @param {string} schemaName A key of `components.schemas` in openapi.yaml.
 * @returns {import('ajv').ValidateFunction}
 */
export function getSchemaValidator(schemaName) {
  return ajv.getSchema(`openapi.yaml#/components/schemas/${schemaName}`);
}
