import { Router } from 'express';
import { deleteAccount } from './accountRepository.js';

export function createAccountRouter({ database, authService }) {
  const router = Router();

  router.put('/password', async (request, response) => {
    const { code, password } = request.body;
    await authService.setPassword(response.locals.session, code, password);
    response.status(204).end();
  });

  router.delete('/', async (request, response) => {
    await deleteAccount(database, response.locals.session.userId);
    response.status(204).end();
  });

  return router;
}
