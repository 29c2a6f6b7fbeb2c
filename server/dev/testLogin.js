import {
  updatePasswordHash,
  upsertAccount,
} from '../src/account/accountRepository.js';
import { hashPassword } from '../src/auth/passwords.js';
import { withClient } from './databases.js';

export const TEST_LOGIN = {
  email: 'demo@example.com',
  password: 'two-litres-a-day',
};

/** Creates the account or restores its password. Its rows are kept. */
export async function seedTestLogin(databaseUrl) {
  const passwordHash = await hashPassword(TEST_LOGIN.password);
  await withClient(databaseUrl, async client => {
    const { userId } = await upsertAccount(client, TEST_LOGIN.email);
    await updatePasswordHash(client, userId, passwordHash);
  });
}
