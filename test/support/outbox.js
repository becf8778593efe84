import { expect } from 'vitest';

const POLL_OPTIONS = { timeout: 30_000 };

function listQueuedMail(server) {
  return server.db.selectFrom('mailOutbox').selectAll().orderBy('id').execute();
}

/** Returns every mail that `recipient` has received once the outbox is empty. */
export async function receiveMail(server, recipient) {
  await expect.poll(() => listQueuedMail(server), POLL_OPTIONS).toEqual([]);
  return server.inbox.listMessages(recipient);
}

/** Resolves when the server logs `message` after this call. */
export async function waitForLog(server, message) {
  const startIndex = server.logLines.length;
  await expect
    .poll(() => server.logLines.slice(startIndex).join(), POLL_OPTIONS)
    .toContain(message);
}

/** Returns the unfolded content lines of the mail's calendar file. */
export function getCalendarLines(mail) {
  return mail.attachments[0].content
    .toString()
    .replace(/\r?\n[ \t]/g, '')
    .split(/\r\n|\r|\n/);
}
