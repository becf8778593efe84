import type { Instant } from '../../domain/records';
import type { BookingMail } from '../booking/mail/bookingMail';
import type { Database } from '../db/database';

export interface NewMail {
  studioId: string;
  memberId: string;
  content: BookingMail;
  /** Unsent mail is dropped at this instant. */
  expiresAt: Instant;
}

export interface QueuedMail extends NewMail {
  id: number;
  /** Includes the attempt in progress. */
  attemptCount: number;
}

export async function enqueueMail(trx: Database, mails: NewMail[], now: Instant): Promise<void> {
  await trx
    .insertInto('mailOutbox')
    .values(
      mails.map((mail) => ({ ...mail, content: JSON.stringify(mail.content), nextAttemptAt: now })),
    )
    .execute();
}

/**
 * Claims the next due mail until `leaseEndsAt`, so that no lock is held while it is sent.
 * A member's mail is claimed in id order, so a cancellation is never sent before its confirmation.
 */
export function claimNextMail(
  db: Database,
  now: Instant,
  leaseEndsAt: Instant,
): Promise<QueuedMail | undefined> {
  const nextId = db
    .selectFrom('mailOutbox as due')
    .select('due.id')
    .where('due.nextAttemptAt', '<=', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('mailOutbox as earlier')
            .select('earlier.id')
            .whereRef('earlier.studioId', '=', 'due.studioId')
            .whereRef('earlier.memberId', '=', 'due.memberId')
            .whereRef('earlier.id', '<', 'due.id'),
        ),
      ),
    )
    .orderBy('due.nextAttemptAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('mailOutbox')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1), nextAttemptAt: leaseEndsAt }))
    .where('id', '=', nextId)
    .returningAll()
    .executeTakeFirst();
}

export async function postponeMail(
  db: Database,
  id: number,
  nextAttemptAt: Instant,
): Promise<void> {
  await db.updateTable('mailOutbox').set({ nextAttemptAt }).where('id', '=', id).execute();
}

export async function deleteMail(db: Database, id: number): Promise<void> {
  await db.deleteFrom('mailOutbox').where('id', '=', id).execute();
}
