import { once } from 'node:events';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const LOOPBACK_HOST = '127.0.0.1';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * @typedef {object} InboxMessage
 * @property {string} to
 * @property {string} subject
 * @property {string} code
 * @property {string} receivedAt
 * @property {import('mailparser').ParsedMail} mail
 */

/** @returns {Promise<InboxMessage>} */
async function parseMessage(stream, envelope) {
  const mail = await simpleParser(stream);
  return {
    to: envelope.rcptTo.map(recipient => recipient.address).join(', '),
    subject: mail.subject,
    code: mail.text?.match(/\b\d{6}\b/)?.[0],
    receivedAt: new Date().toISOString(),
    mail,
  };
}

function createInboxApp(messages) {
  return express().get('/messages', (request, response) => {
    // The preview runs on another loopback port; other origins get no access.
    const { origin = '' } = request.headers;
    if (LOOPBACK_ORIGIN.test(origin)) {
      response.set('Access-Control-Allow-Origin', origin);
    }
    response.set('Cache-Control', 'no-store').json(
      messages.map(({ to, subject, code, receivedAt }) => ({
        to,
        subject,
        code,
        receivedAt,
      })),
    );
  });
}

/**
 * Starts an SMTP server on loopback that keeps messages in memory, newest
 * first, and lists them at `GET /messages`.
 *
 * @param {object} [options]
 * @param {number} [options.port] HTTP port. The default is any free port.
 * @param {(message: InboxMessage) => unknown} [options.onMessage] If it throws,
 *   the message is refused.
 */
export async function startInbox({ port = 0, onMessage } = {}) {
  /** @type {InboxMessage[]} */
  const messages = [];

  async function receiveMessage(stream, envelope) {
    const message = await parseMessage(stream, envelope);
    await onMessage?.(message);
    messages.unshift(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      receiveMessage(stream, session.envelope).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.error(`Inbox: ${error.message}`));

  const httpServer = createInboxApp(messages).listen(port, LOOPBACK_HOST);
  await once(httpServer, 'listening');
  const smtpListener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(smtpListener, 'listening');

  return {
    messages,
    url: `http://${LOOPBACK_HOST}:${httpServer.address().port}`,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpListener.address().port}`,
    async close() {
      httpServer.close().closeAllConnections();
      await new Promise(resolve => smtpServer.close(resolve));
    },
  };
}
