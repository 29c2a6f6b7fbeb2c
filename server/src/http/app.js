import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { createAccountRouter } from '../account/accountRouter.js';
import { createAuthRouter } from '../auth/authRouter.js';
import { requireSession } from '../auth/requireSession.js';
import { OPENAPI_PATH } from '../openapi.js';
import { createSyncRouter } from '../sync/syncRouter.js';
import { handleError, handleUnknownPath } from './errorHandler.js';
import { logRequests } from './requestLog.js';

// About twice the size of a push of 500 drink entries.
const BODY_LIMIT = '256kb';
const AUTHENTICATED_PATHS = ['/sync', '/account', '/auth/sign-out'];

// The headers that are turned off apply only to HTML documents.
const HELMET_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

// Rows are so repetitive that the fastest levels achieve most of the saving.
const COMPRESSION_OPTIONS = {
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function createApp({
  database,
  authService,
  limiters,
  logger,
  proxyCount,
}) {
  const app = express();
  app.set('trust proxy', proxyCount);
  app.set('etag', false);

  app.use(logRequests(logger));
  app.use(helmet(HELMET_OPTIONS));
  app.use(disableCaching);
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(AUTHENTICATED_PATHS, requireSession(database));
  app.use(express.json({ limit: BODY_LIMIT }));
  app.use(
    OpenApiValidator.middleware({
      apiSpec: OPENAPI_PATH,
      // The default mode checks the shape of a date and accepts 30 February.
      ajvFormats: { mode: 'full' },
      validateSecurity: false,
      fileUploader: false,
    }),
  );

  app.use('/sync', createSyncRouter({ database }));
  app.use('/auth', createAuthRouter({ database, authService, limiters }));
  app.use('/account', createAccountRouter({ database, authService }));
  app.get('/health', async (request, response) => {
    await database.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  app.use(handleUnknownPath);
  app.use(handleError);
  return app;
}
