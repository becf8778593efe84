import type { Instant } from '../../domain/records';
import { addMilliseconds, DAY_MS } from '../../domain/time';
import { hashSecret } from '../auth/secrets';
import { lockUser } from '../auth/userRepository';
import type { Database } from '../db/database';

export const MAX_DAILY_MAILS_PER_SENDER = 30;
export const MAX_DAILY_MAILS_PER_RECIPIENT = 5;

/** Counts one mail against both daily limits. Returns the reservation's id, or null at a limit. */
export function reserveInvitationMail(
  db: Database,
  senderId: string,
  recipient: string,
  now: Instant,
): Promise<number | null> {
  const recipientHash = hashSecret(recipient);
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, senderId);
    const sentMails = await trx
      .selectFrom('invitationMails')
      .select('recipientHash')
      .where('senderId', '=', senderId)
      .where('sentAt', '>', addMilliseconds(now, -DAY_MS))
      .execute();
    const recipientMails = sentMails.filter((mail) => mail.recipientHash === recipientHash);
    if (sentMails.length >= MAX_DAILY_MAILS_PER_SENDER) return null;
    if (recipientMails.length >= MAX_DAILY_MAILS_PER_RECIPIENT) return null;

    const { id } = await trx
      .insertInto('invitationMails')
      .values({ senderId, recipientHash, sentAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
}

export async function releaseInvitationMail(db: Database, reservationId: number): Promise<void> {
  await db.deleteFrom('invitationMails').where('id', '=', reservationId).execute();
}

export async function deleteOldInvitationMails(db: Database, now: Instant): Promise<void> {
  await db
    .deleteFrom('invitationMails')
    .where('sentAt', '<=', addMilliseconds(now, -DAY_MS))
    .execute();
}
