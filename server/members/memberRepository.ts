import type { MergeRequest } from '../../domain/api/members';
import { RecordStore } from '../../domain/store/recordStore';
import type { Database } from '../db/database';
import { loadRecords, matchAny } from '../db/loadRecords';

/** Loads the members with every record of theirs and the sessions of their attendances. */
export async function loadMemberRecords(
  trx: Database,
  studioId: string,
  memberIds: readonly string[],
): Promise<RecordStore> {
  const ofMembers = matchAny('member_id', memberIds);
  const records = await loadRecords(trx, studioId, [
    ['members', matchAny('id', memberIds)],
    ['attendances', ofMembers],
    ['bookings', ofMembers],
    ['payments', ofMembers],
    ['stampCards', ofMembers],
    ['reviews', ofMembers],
  ]);
  const sessionIds = (records.attendances ?? []).map((attendance) => attendance.sessionId);
  const cardIds = (records.stampCards ?? []).map((card) => card.id);
  const relatedRecords = await loadRecords(trx, studioId, [
    ['sessions', matchAny('id', sessionIds)],
    ['stampEvents', matchAny('stamp_card_id', cardIds)],
  ]);
  return RecordStore.create({ ...records, ...relatedRecords });
}

/** Returns the id of the member that `mergedId` was merged into, if any. */
export async function findKeptId(
  trx: Database,
  studioId: string,
  mergedId: string,
): Promise<string | null> {
  const tombstone = await trx
    .selectFrom('tombstones')
    .select('mergedInto')
    .where('studioId', '=', studioId)
    .where('collection', '=', 'members')
    .where('id', '=', mergedId)
    .executeTakeFirst();
  return tombstone?.mergedInto ?? null;
}

/** Redirects late writes for `mergedId`, and for members merged into it before, to `keptId`. */
export async function redirectTombstones(
  trx: Database,
  studioId: string,
  { keptId, mergedId }: MergeRequest,
): Promise<void> {
  await trx
    .updateTable('tombstones')
    .set({ mergedInto: keptId })
    .where('studioId', '=', studioId)
    .where('collection', '=', 'members')
    .where((where) => where.or({ id: mergedId, mergedInto: mergedId }))
    .execute();
}

/** Runs before `mergedId` is deleted, because its unsent mail would be deleted by cascade. */
export async function reassignUnsentMail(
  trx: Database,
  studioId: string,
  { keptId, mergedId }: MergeRequest,
): Promise<void> {
  await trx
    .updateTable('mailOutbox')
    .set({ memberId: keptId })
    .where('studioId', '=', studioId)
    .where('memberId', '=', mergedId)
    .execute();
}
