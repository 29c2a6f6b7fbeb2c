import { spawn } from 'child_process';
import { once } from 'events';
import { createInterface } from 'readline';
import { createApi } from '../../src/api/createApi';
import { createFakeApi, createFakeServer } from '../createFakeApi';

/** The account that the server's development entry point creates. */
export const TEST_LOGIN = {
  email: 'demo@example.com',
  password: 'two-litres-a-day',
};

/**
 * @typedef {object} ContractTarget
 * @property {(tokenStore: object) => import('../../src/api/createApi').Api} createClient
 * @property {(email: string) => Promise<string>} readCode Returns the code in
 *   the latest message, which went to `email`.
 * @property {() => Promise<void>} stopServer
 */

/** @returns {Promise<ContractTarget>} */
export async function startFakeTarget() {
  const clock = { getNow: Date.now };
  const server = createFakeServer({ clock });
  server.setPassword(TEST_LOGIN.email, TEST_LOGIN.password);
  return {
    createClient: tokenStore => createFakeApi({ clock, tokenStore, server }),
    readCode: async () => server.getLastCode(),
    async stopServer() {},
  };
}

/**
 * Starts the real server on a temporary PostgreSQL database.
 *
 * @returns {Promise<ContractTarget>}
 */
export async function startRealTarget() {
  const child = spawn(process.execPath, ['dev/startTemporaryServer.js'], {
    cwd: `${__dirname}/../../server`,
    env: { ...process.env, PORT: '0', INBOX_PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exit.then(([exitCode]) => {
      throw new Error(
        `The server exited with code ${exitCode}. It needs "npm ci --prefix server" and PostgreSQL at DATABASE_URL.`,
      );
    }),
  ]);
  const { apiUrl, inboxUrl } = JSON.parse(line);

  return {
    createClient: tokenStore => createApi({ baseUrl: apiUrl, tokenStore }),
    async readCode(email) {
      const messages = await (await fetch(`${inboxUrl}/messages`)).json();
      return messages.find(({ to }) => to === email).code;
    },
    async stopServer() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
