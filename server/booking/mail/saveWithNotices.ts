import {
  listNotices,
  listNoticeSessionIds,
  type BookingNotice,
} from '../../../domain/booking/notices';
import type { ChangeSet, Instant, Studio } from '../../../domain/records';
import type { Database } from '../../db/database';
import { saveChanges } from '../../db/saveChanges';
import { loadNoticeScope } from '../bookingRepository';
import { transferCancelTokens, transferUnsentMail } from './mergeRepository';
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

/** A merge deletes a member but keeps their bookings, and with them their mail and cancel links. */
async function saveWithMergeTransfers(
  trx: Database,
  studioId: string,
  changeSet: ChangeSet,
  now: Instant,
): Promise<void> {
  const { bookings } = changeSet.changes;
  const deletedMemberIds = changeSet.deleted.members;
  if (!bookings || !deletedMemberIds) return saveChanges(trx, studioId, changeSet, now);

  await transferUnsentMail(trx, studioId, deletedMemberIds, bookings);
  await saveChanges(trx, studioId, changeSet, now);
  await transferCancelTokens(trx, studioId, bookings);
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
  await saveWithMergeTransfers(trx, studio.id, changeSet, now);
  await queueNotices(trx, changeSet.changes.studios?.[0] ?? studio, notices, now);
}
