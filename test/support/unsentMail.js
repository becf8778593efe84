import { addMilliseconds, DAY_MS } from '../../domain/time';
import { enqueueMail } from '../../server/mail/outboxRepository';

/** Queues a mail whose first attempt is tomorrow, so that it stays in the outbox during a test. */
export function insertUnsentMail(server, studioId, memberId, recipient) {
  const tomorrow = addMilliseconds(server.getNow(), DAY_MS);
  const mail = { studioId, memberId, content: { to: recipient }, expiresAt: tomorrow };
  return enqueueMail(server.db, [mail], tomorrow);
}
