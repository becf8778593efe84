import { sql } from 'kysely';
import type { Booking } from '../../../domain/records';
import type { Database } from '../../db/database';

/**
 * Gives the unsent mail of `deletedMemberIds` to the member who takes over their `bookings`.
 * Runs before the merge is stored, whose deletion would cascade to the mail.
 */
export async function transferUnsentMail(
  trx: Database,
  studioId: string,
  deletedMemberIds: readonly string[],
  bookings: readonly Booking[],
): Promise<void> {
  await sql`
    update mail_outbox mail set member_id = changed."memberId"
    from jsonb_to_recordset(${JSON.stringify(bookings)}) as changed(id uuid, "memberId" uuid)
    join bookings stored on stored.studio_id = ${studioId} and stored.id = changed.id
    where mail.studio_id = ${studioId} and mail.member_id = stored.member_id
      and mail.member_id = any(${deletedMemberIds})`.execute(trx);
}

/** Points the cancel links of each cancelled duplicate in `bookings` at the booking that stays. */
export async function transferCancelTokens(
  trx: Database,
  studioId: string,
  bookings: readonly Booking[],
): Promise<void> {
  await sql`
    update cancel_tokens token set booking_id = kept.id
    from bookings duplicate
    join bookings kept using (studio_id, session_id, member_id)
    where duplicate.studio_id = ${studioId} and duplicate.id = any(${bookings.map(({ id }) => id)})
      and duplicate.status = 'cancelled' and kept.status = 'confirmed'
      and token.studio_id = duplicate.studio_id and token.booking_id = duplicate.id`.execute(trx);
}
