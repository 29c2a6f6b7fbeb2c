import { waitForShutdownSignal } from '../src/shutdownSignal.js';
import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  migrateDatabase,
} from './databases.js';
import { startInbox } from './inbox.js';
import { LOCAL_ENVIRONMENT, startLocalServer } from './localServer.js';
import { seedTestLogin, TEST_LOGIN } from './testLogin.js';

try {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
} catch (error) {
  console.log(
    `PostgreSQL is not available (${error.message || error.code}), so the app runs signed out. For accounts and sync, set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/litremark_dev and start again.`,
  );
  // A failure code would stop the bundlers that run beside this process.
  process.exit(0);
}
await migrateDatabase(DEV_DATABASE_URL);
await seedTestLogin(DEV_DATABASE_URL);

const inbox = await startInbox({
  port: Number(process.env.INBOX_PORT || 3001),
  onMessage: ({ to, code }) => console.log(`Code for ${to}: ${code}`),
});
const server = await startLocalServer({
  environment: {
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: inbox.smtpUrl,
    HOST: process.env.HOST || LOCAL_ENVIRONMENT.HOST,
    PORT: process.env.PORT || '3000',
    LOG_LEVEL: process.env.LOG_LEVEL || LOCAL_ENVIRONMENT.LOG_LEVEL,
  },
});

const shutdownSignal = waitForShutdownSignal();
console.log(`API:        ${server.url}`);
console.log(`Inbox:      ${inbox.url}/messages`);
console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);

await shutdownSignal;
await server.close();
await inbox.close();
