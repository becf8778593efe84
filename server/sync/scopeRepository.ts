import { sql } from 'kysely';
import type { RecordLists } from '../../domain/records';
import { RecordStore } from '../../domain/store/recordStore';
import { loadRecords, matchAny } from '../db/loadRecords';
import type { StudioChange } from './changeStudio';
import { addAttendance, addValues, type WriteScope } from './writeScope';

/** Loads the records that refer to further members and attendances, and adds those to `scope`. */
async function loadReferringRecords(
  { trx, studio }: StudioChange,
  scope: WriteScope,
): Promise<RecordLists> {
  const records = await loadRecords(trx, studio.id, [
    ['attendances', matchAny('session_id', scope.rosterSessionIds)],
    ['payments', matchAny('id', scope.paymentIds)],
    ['stampCards', matchAny('id', scope.cardIds)],
    ['reviews', matchAny('id', scope.reviewIds)],
  ]);
  for (const { sessionId, memberId } of [
    ...(records.attendances ?? []),
    ...(records.payments ?? []),
    ...(records.reviews ?? []),
  ]) {
    addValues(scope.memberIds, memberId);
    if (sessionId && memberId) addAttendance(scope, sessionId, memberId);
  }
  for (const card of records.stampCards ?? []) {
    scope.memberIds.add(card.memberId);
    addValues(scope.cardTemplateIds, card.templateId);
  }
  return records;
}

/** Loads every record in `scope`. A batch of check-ins needs one statement. */
export async function loadScope(change: StudioChange, scope: WriteScope): Promise<RecordStore> {
  const { trx, studio } = change;
  const referringRecords = await loadReferringRecords(change, scope);
  const ofMembers = matchAny('member_id', scope.memberIds);
  const ofDeletedMembers = matchAny('member_id', scope.deletedMemberIds);
  const deletedTemplateIds = [...scope.deletedTemplateIds];

  const records = await loadRecords(trx, studio.id, [
    ['members', matchAny('id', scope.memberIds)],
    [
      'members',
      deletedTemplateIds.length > 0 ? sql`assigned_template_ids && ${deletedTemplateIds}` : null,
    ],
    ['classTemplates', matchAny('id', scope.classTemplateIds)],
    ['sessions', matchAny('id', scope.sessionIds)],
    ['attendances', matchAny('id', scope.attendanceIds)],
    ['attendances', ofDeletedMembers],
    ['bookings', matchAny('id', scope.bookingIds)],
    ['bookings', matchAny('session_id', scope.rosterSessionIds)],
    ['bookings', ofDeletedMembers],
    ['payments', matchAny('attendance_id', scope.attendanceIds)],
    ['payments', ofMembers && sql`${ofMembers} and (method = 'due' or kind <> 'class')`],
    ['payments', ofDeletedMembers],
    [
      'payments',
      scope.changesCurrency
        ? sql`id = (select id from payments where studio_id = ${studio.id} limit 1)`
        : null,
    ],
    ['stampCardTemplates', matchAny('id', scope.cardTemplateIds)],
    ['stampCards', ofMembers],
    ['stampEvents', matchAny('id', scope.eventIds)],
    ['reviews', ofDeletedMembers],
  ]);
  return RecordStore.create({ ...records, studios: [studio] }).applyChanges({
    changes: referringRecords,
    deleted: {},
  });
}
