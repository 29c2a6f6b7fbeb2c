import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs one line per request, without its headers, query or body. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: request => ({ method: request.method, path: request.path }),
      res: response => ({ status: response.statusCode }),
      err: serializeError,
    },
    customLogLevel: (request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
  });
}
