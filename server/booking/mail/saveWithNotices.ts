import {
  listNotices,
  listNoticeSessionIds,
  type BookingNotice,
} from '../../../domain/booking/notices';
import type { ChangeSet, Instant, Studio } from '../../../domain/records';
import type { Database } from '../../db/database';
import { saveChanges } from '../../db/saveChanges';
import { loadNoticeScope } from '../bookingRepository';
import { transferCancelTokens } from '../cancelTokenRepository';
import { queueNotices } from './queueNotices';

async function findNotices(
  trx: Database,
  studioId: string,
  changeSet: ChangeSet,
  now: Instant,
): Promise<BookingNotice[]> {
  const sessionIds = listNoticeSessionIds(changeSet, now);
  if (sessionIds.length === 0) return [];
  return listNotices(await loadNoticeScope(trx, studioId, sessionIds), changeSet, now);
}

/** Stores `changeSet` and queues mail to each client whose booking it affects. */
export async function saveWithNotices(
  trx: Database,
  studio: Studio,
  changeSet: ChangeSet,
  now: Instant,
): Promise<void> {
  // Notices compare the change set with the stored records, so they are found before the save.
  const notices = await findNotices(trx, studio.id, changeSet, now);
  await saveChanges(trx, studio.id, changeSet, now);
  await queueNotices(trx, changeSet.changes.studios?.[0] ?? studio, notices, now);

  // A merge deletes a member and changes their bookings, of which it may cancel a duplicate.
  if (changeSet.deleted.members && changeSet.changes.bookings) {
    await transferCancelTokens(trx, studio.id, changeSet.changes.bookings);
  }
}
