import nodemailer from 'nodemailer';
import { ApiError } from '../ApiError.js';
import { renderCodeMessage } from './codeMessage.js';

/**
 * @param {object} options
 * @param {string} options.url
 * @param {string} options.from
 * @param {number} options.timeoutMs Applies to each step of the SMTP exchange.
 */
export function createMailer({ url, from, timeoutMs }) {
  const transport = nodemailer.createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  async function sendCode(email, code) {
    try {
      await transport.sendMail({
        from,
        // A string would be parsed as a list of addresses.
        to: { name: '', address: email },
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...renderCodeMessage(code),
      });
    } catch (error) {
      throw new ApiError(
        503,
        'mail_unavailable',
        'The mail server did not accept the message',
        { cause: error },
      );
    }
  }

  return { sendCode, close: () => transport.close() };
}
