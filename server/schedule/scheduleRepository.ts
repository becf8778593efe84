import { sql } from 'kysely';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { BulkChange, RosterCountsResponse } from '../../domain/api/schedule';
import { getEarliestOverlappingStart, type RosterCounts } from '../../domain/diary';
import type { ClassTemplate, Session } from '../../domain/records';
import { RecordStore } from '../../domain/store/recordStore';
import type { DateRange, Interval } from '../../domain/time';
import { requireRecord } from '../../domain/writes/refusal';
import { loadRecords, matchAny, type Condition, type RecordFilter } from '../db/loadRecords';
import type { StudioRead } from '../studios/readStudio';
import { loadRosters, matchDateRange } from '../sync/snapshotRepository';

const RECENT_SESSION_LIMIT = 100;

async function loadSessions({ trx, studio }: StudioRead, condition: Condition): Promise<Session[]> {
  return (await loadRecords(trx, studio.id, [['sessions', condition]])).sessions ?? [];
}

export function loadSessionsInRange(read: StudioRead, range: DateRange): Promise<Session[]> {
  return loadSessions(read, matchDateRange('starts_at', range, read.studio.timeZone));
}

/** The SQL form of `countRoster`, so that a week's rosters need not be loaded to be counted. */
export async function loadRosterCounts(
  { trx, studio }: StudioRead,
  range: DateRange,
): Promise<RosterCountsResponse> {
  const { rows } = await sql<RosterCounts & { id: string }>`
    select sessions.id, counts.* from sessions, lateral (
      select count(distinct member_id)::int as places_taken,
        count(*) filter (where is_booking)::int as booked_count,
        count(*) filter (where not is_booking)::int as attended_count
      from (
        select member_id, false as is_booking from attendances
        where studio_id = sessions.studio_id and session_id = sessions.id and attended
        union all
        select member_id, true from bookings
        where studio_id = sessions.studio_id and session_id = sessions.id and status = 'confirmed'
      ) roster
    ) counts
    where studio_id = ${studio.id} and ${matchDateRange('starts_at', range, studio.timeZone)}
  `.execute(trx);
  return { countsBySessionId: Object.fromEntries(rows.map(({ id, ...counts }) => [id, counts])) };
}

/** Loads the sessions that start near enough to run during one of `intervals`. */
export function loadSessionsNear(read: StudioRead, intervals: Interval[]): Promise<Session[]> {
  const conditions = intervals.map(({ start, end }) => {
    const earliestStart = getEarliestOverlappingStart(start);
    return sql`(starts_at >= ${earliestStart} and starts_at < ${end})`;
  });
  return loadSessions(read, sql.join(conditions, sql` or `));
}

/** Loads the template's sessions in `range`, and those that have its title and no other template. */
export function loadClassSessions(
  read: StudioRead,
  template: ClassTemplate,
  range: DateRange,
): Promise<Session[]> {
  return loadSessions(
    read,
    sql`${matchDateRange('starts_at', range, read.studio.timeZone)} and (
      template_id = ${template.id} or (title = ${template.title} and not exists (
        select from class_templates
        where studio_id = sessions.studio_id and id = sessions.template_id)))`,
  );
}

export function loadRecentTemplateSessions(
  read: StudioRead,
  templateId: string,
): Promise<Session[]> {
  return loadSessions(
    read,
    sql`id in (
      select id from sessions where studio_id = ${read.studio.id} and template_id = ${templateId}
      order by starts_at desc limit ${RECENT_SESSION_LIMIT})`,
  );
}

function getTemplateFilters(templateIds: string[]): RecordFilter[] {
  return [
    ['classTemplates', matchAny('id', templateIds)],
    ['members', templateIds.length > 0 ? sql`assigned_template_ids && ${templateIds}` : null],
  ];
}

export async function loadTemplateWithRegulars(
  { trx, studio }: StudioRead,
  templateId: string,
): Promise<RecordStore> {
  return RecordStore.create(await loadRecords(trx, studio.id, getTemplateFilters([templateId])));
}

async function matchTarget(read: StudioRead, target: BulkChange['target']): Promise<Condition> {
  if ('from' in target) return matchDateRange('starts_at', target, read.studio.timeZone);
  if ('templateId' in target) {
    return sql`template_id = ${target.templateId} and starts_at > ${read.now}`;
  }
  const [session] = await loadSessions(read, sql`id = ${target.sessionId}`);
  const { id, seriesId, startsAt } = requireRecord(session, 'session_deleted');
  return sql`starts_at >= ${startsAt} and (id = ${id} or series_id = ${seriesId})`;
}

/** Loads the sessions that the change targets, with the other records that its plan reads. */
export async function loadChangeRecords(
  read: StudioRead,
  change: BulkChange,
): Promise<RecordStore> {
  const { trx, studio } = read;
  const rosters = await loadRosters(trx, studio.id, await matchTarget(read, change.target));
  const { sessions = [], bookings = [] } = rosters;
  const templateIds = uniq(compact(sessions.map((session) => session.templateId)));
  const bookedMemberIds = new Set(bookings.map((booking) => booking.memberId));
  const relatedRecords = await loadRecords(trx, studio.id, [
    ['members', matchAny('id', bookedMemberIds)],
    ...('fields' in change ? getTemplateFilters(templateIds) : []),
  ]);
  return RecordStore.create({ ...rosters, ...relatedRecords });
}
