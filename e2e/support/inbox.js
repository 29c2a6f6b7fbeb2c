import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

/** Returns an address that no other test uses, so none shares its rate limits. */
export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/**
 * Waits for a message to `email` and returns its code.
 *
 * @param {number} [messageIndex] 0 for the address's first message, and so on.
 */
export async function readInboxCode(page, email, messageIndex = 0) {
  let messages;
  await expect
    .poll(
      async () => {
        const response = await page.request.get('/inbox/messages');
        // The inbox lists the newest message first.
        messages = (await response.json())
          .filter(message => message.to === email)
          .reverse();
        return messages.length;
      },
      { message: `number of messages to ${email}` },
    )
    .toBeGreaterThan(messageIndex);
  return messages[messageIndex].code;
}
