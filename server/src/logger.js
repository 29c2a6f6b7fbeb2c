import pino from 'pino';

/**
 * Copies named fields only. Errors from pg and the body parser have further
 * properties with row values, connection settings or the request body.
 */
export function serializeError({ name, code, message, stack, cause }) {
  return { name, code, message, stack, cause: cause && serializeError(cause) };
}

/**
 * @param {string} level
 * @param {import('pino').DestinationStream} [destination] Defaults to stdout.
 */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
