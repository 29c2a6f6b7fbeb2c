// Runs the API and the inbox on a database that is dropped at SIGTERM or
// SIGINT. When ready, it prints one line: {"apiUrl": …, "inboxUrl": …}.
// PORT and INBOX_PORT default to 0, which selects any free port.

import { waitForShutdownSignal } from '../src/shutdownSignal.js';
import { createTemporaryDatabase } from './databases.js';
import { startInbox } from './inbox.js';
import { startLocalServer } from './localServer.js';
import { seedTestLogin } from './testLogin.js';

// Registered first, so that a signal during startup also drops the database.
const shutdownSignal = waitForShutdownSignal();

const database = await createTemporaryDatabase();
try {
  await seedTestLogin(database.url);
  const inbox = await startInbox({ port: Number(process.env.INBOX_PORT || 0) });
  const server = await startLocalServer({
    environment: {
      DATABASE_URL: database.url,
      SMTP_URL: inbox.smtpUrl,
      PORT: process.env.PORT || '0',
    },
  });
  console.log(JSON.stringify({ apiUrl: server.url, inboxUrl: inbox.url }));

  await shutdownSignal;
  await server.close();
  await inbox.close();
} finally {
  await database.drop();
}
