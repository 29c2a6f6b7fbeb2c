import { Router } from 'express';
import { createInvalidAccessTokenError } from '../auth/requireSession.js';
import { validatePush } from './pushValidation.js';
import { encodeChanges, readPageJson, saveChanges } from './syncRepository.js';

/**
 * Replaces the parsed body with buffers before the wait for the database.
 * Otherwise the rows of every large push reach V8's old generation, which then
 * grows to four times the live heap between collections.
 */
function preparePush(request, response, next) {
  const { changes, rejectedRows } = validatePush(request.body);
  response.locals.encodedChanges = encodeChanges(changes);
  response.locals.rejectedRows = rejectedRows;
  request.body = undefined;
  next();
}

export function createSyncRouter({ database }) {
  const router = Router();

  router.post('/push', preparePush, async (request, response) => {
    const { session, encodedChanges, rejectedRows } = response.locals;
    const isSaved = await saveChanges(database, session.userId, encodedChanges);
    if (!isSaved) {
      throw createInvalidAccessTokenError();
    }
    response.json({ rejectedRows });
  });

  router.get('/pull', async (request, response) => {
    const { userId } = response.locals.session;
    const pageJson = await readPageJson(database, userId, request.query.since);
    response.type('json').send(pageJson);
  });

  return router;
}
