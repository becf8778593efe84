import { sql } from 'kysely';
import { HISTORY_PAGE_SIZE, type HistoryPage } from '../../domain/api/members';
import { formatCursor, type Cursor } from '../../domain/api/paging';
import { getAttendanceId } from '../../domain/ids';
import {
  listHistoryEntries,
  type HistoryEntry,
  type HistoryKind,
} from '../../domain/memberHistory';
import type { RecordLists } from '../../domain/records';
import { RecordStore } from '../../domain/store/recordStore';
import type { Database } from '../db/database';
import { loadRecords, matchAny } from '../db/loadRecords';
import { matchBeforeCursor, splitPage } from '../paging';

const ROW_LIMIT = HISTORY_PAGE_SIZE + 1;

interface HistoryQuery {
  studioId: string;
  memberId: string;
  kind: HistoryKind;
  before: Cursor | undefined;
}

function loadPayments(
  trx: Database,
  { studioId, memberId, before }: HistoryQuery,
): Promise<RecordLists> {
  const isOlder = matchBeforeCursor('created_at', 'id', before);
  const inPage = sql`id in (
    select id from payments
    where studio_id = ${studioId} and member_id = ${memberId} and ${isOlder}
    order by created_at desc, id desc limit ${ROW_LIMIT})`;
  return loadRecords(trx, studioId, [['payments', inPage]]);
}

async function loadAttendances(
  trx: Database,
  { studioId, memberId, before }: HistoryQuery,
): Promise<RecordLists> {
  const isOlder = matchBeforeCursor('starts_at', 'session_id', before);
  const { rows } = await sql<{ sessionId: string }>`
    select session_id from attendances
    join sessions on sessions.studio_id = attendances.studio_id and sessions.id = session_id
    where attendances.studio_id = ${studioId} and member_id = ${memberId} and attended and ${isOlder}
    order by starts_at desc, session_id desc limit ${ROW_LIMIT}`.execute(trx);
  const sessionIds = rows.map((row) => row.sessionId);
  const attendanceIds = sessionIds.map((sessionId) => getAttendanceId(sessionId, memberId));
  return loadRecords(trx, studioId, [
    ['sessions', matchAny('id', sessionIds)],
    ['attendances', matchAny('id', attendanceIds)],
    ['payments', matchAny('attendance_id', attendanceIds)],
  ]);
}

export async function loadHistoryPage(
  trx: Database,
  query: HistoryQuery,
): Promise<HistoryPage<HistoryEntry>> {
  const { memberId, kind } = query;
  const records = await (kind === 'payments' ? loadPayments : loadAttendances)(trx, query);
  const loadedEntries = listHistoryEntries(RecordStore.create(records), memberId, kind);
  const [entries, nextCursor] = splitPage(loadedEntries, HISTORY_PAGE_SIZE, formatCursor);
  return { entries, nextCursor };
}

/** Loads what a phone needs to predict the result of voiding any of the member's payments. */
export function loadDuesLedger(
  db: Database,
  studioId: string,
  memberId: string,
): Promise<RecordLists> {
  const isInLedger = sql`member_id = ${memberId}
    and (method = 'due' or (kind <> 'cardSale' and attendance_id is null))`;
  return loadRecords(db, studioId, [['payments', isInLedger]]);
}
