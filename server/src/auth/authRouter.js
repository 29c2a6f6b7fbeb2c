import { Router } from 'express';
import { ApiError } from '../ApiError.js';
import { limitByIp } from './limitByIp.js';
import { deleteSession, refreshSession } from './sessionRepository.js';

function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function createAuthRouter({ database, authService, limiters }) {
  const router = Router();
  const limitCodeRequests = limitByIp(limiters.codeRequestsPerIp);
  const limitSignIns = limitByIp(limiters.signInAttemptsPerIp);

  router.post('/code/request', limitCodeRequests, async (request, response) => {
    await authService.requestCode(normalizeEmail(request.body.email));
    response.status(204).end();
  });

  router.post('/code/verify', limitSignIns, async (request, response) => {
    const { email, code } = request.body;
    response.json(
      await authService.signInWithCode(normalizeEmail(email), code),
    );
  });

  router.post('/password', limitSignIns, async (request, response) => {
    const { email, password } = request.body;
    response.json(
      await authService.signInWithPassword(normalizeEmail(email), password),
    );
  });

  router.post('/refresh', async (request, response) => {
    const { refreshToken } = request.body;
    const accessToken = await refreshSession(database, refreshToken);
    if (!accessToken) {
      throw new ApiError(
        401,
        'invalid_refresh_token',
        'The refresh token is expired or revoked',
      );
    }
    response.json({ accessToken });
  });

  router.post('/sign-out', async (request, response) => {
    await deleteSession(database, response.locals.session.sessionId);
    response.status(204).end();
  });

  return router;
}
