import { Router } from 'express';
import { createInvalidAccessTokenError } from '../auth/requireSession.js';
import { validatePush } from './pushValidation.js';
import { readChanges, saveChanges } from './syncRepository.js';

export function createSyncRouter({ database }) {
  const router = Router();

  router.post('/push', async (request, response) => {
    const { userId } = response.locals.session;
    const { changes, rejectedRows } = validatePush(request.body);
    const isSaved = await saveChanges(database, userId, changes);
    if (!isSaved) {
      throw createInvalidAccessTokenError();
    }
    response.json({ rejectedRows });
  });

  router.get('/pull', async (request, response) => {
    const { userId } = response.locals.session;
    response.json(await readChanges(database, userId, request.query.since));
  });

  return router;
}
