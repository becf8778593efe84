import { sql } from 'kysely';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { BulkChange } from '../../domain/api/schedule';
import type { ClassTemplate, Instant, RecordLists, Session } from '../../domain/records';
import { MAX_DURATION_MIN } from '../../domain/schemas/classes';
import { RecordStore } from '../../domain/store/recordStore';
import { addMilliseconds, MINUTE_MS, type DateRange, type Interval } from '../../domain/time';
import { requireRecord } from '../../domain/writes/refusal';
import type { Database } from '../db/database';
import { loadRecords, matchAny, type Condition } from '../db/loadRecords';
import { loadRosters, matchDateRange } from '../sync/snapshotRepository';

const RECENT_SESSION_LIMIT = 100;

/** A read transaction for one studio. A StudioChange is also one. */
export interface StudioRead {
  trx: Database;
  studio: { id: string; timeZone: string };
  now: Instant;
}

async function loadSessions({ trx, studio }: StudioRead, condition: Condition): Promise<Session[]> {
  return (await loadRecords(trx, studio.id, [['sessions', condition]])).sessions ?? [];
}

export function loadSessionsInRange(read: StudioRead, range: DateRange): Promise<Session[]> {
  return loadSessions(read, matchDateRange('starts_at', range, read.studio.timeZone));
}

/** Loads the sessions that start near enough to run during one of `intervals`. */
export function loadSessionsNear(read: StudioRead, intervals: Interval[]): Promise<Session[]> {
  const conditions = intervals.map(({ start, end }) => {
    const earliestStart = addMilliseconds(start, -MAX_DURATION_MIN * MINUTE_MS);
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

export function loadTemplatesWithRegulars(
  { trx, studio }: StudioRead,
  templateIds: string[],
): Promise<RecordLists> {
  return loadRecords(trx, studio.id, [
    ['classTemplates', matchAny('id', templateIds)],
    ['members', sql`assigned_template_ids && ${templateIds}`],
  ]);
}

async function matchFollowingSessions(read: StudioRead, sessionId: string): Promise<Condition> {
  const [session] = await loadSessions(read, sql`id = ${sessionId}`);
  const { id, seriesId, startsAt } = requireRecord(session, 'session_deleted');
  return sql`starts_at >= ${startsAt} and (id = ${id} or series_id = ${seriesId})`;
}

/** Loads the sessions that `target` selects, with the records that a change to them reads. */
export async function loadTarget(
  read: StudioRead,
  target: BulkChange['target'],
): Promise<RecordStore> {
  const { trx, studio, now } = read;
  if ('from' in target) {
    const inRange = matchDateRange('starts_at', target, studio.timeZone);
    return RecordStore.create(await loadRosters(trx, studio.id, inRange));
  }
  const condition =
    'sessionId' in target
      ? await matchFollowingSessions(read, target.sessionId)
      : sql`template_id = ${target.templateId} and starts_at > ${now}`;
  const rosters = await loadRosters(trx, studio.id, condition);
  const templateIds = uniq(compact(rosters.sessions?.map((session) => session.templateId)));
  return RecordStore.create({
    ...rosters,
    ...(await loadTemplatesWithRegulars(read, templateIds)),
  });
}
