import { sql } from 'kysely';
import type { Instant } from '../../domain/records';
import type { DateRange } from '../../domain/time';
import type { Database } from '../db/database';
import type { Condition } from '../db/loadRecords';
import { getStudioTimeZone, matchDateRange } from '../sync/snapshotRepository';

/** One studio, read from one database snapshot. */
export interface ReportScope {
  trx: Database;
  studioId: string;
  timeZone: string;
  now: Instant;
}

/** `trx` must be an open transaction. */
export async function createReportScope(
  trx: Database,
  studioId: string,
  now: Instant,
): Promise<ReportScope> {
  // The planner overestimates the per-session subqueries and would spend time compiling them.
  await sql`set local jit = off`.execute(trx);
  return { trx, studioId, now, timeZone: await getStudioTimeZone(trx, studioId) };
}

/** A subquery for the members who attended the enclosing query's row of `sessions`. */
export const ATTENDED_MEMBER_IDS = sql`
  select member_id from attendances
  where studio_id = sessions.studio_id and session_id = sessions.id and attended`;

/** A session is held once it has started or has an attendee, unless it is cancelled. */
export function matchHeldSessions(
  { studioId, timeZone, now }: ReportScope,
  range: DateRange,
): Condition {
  return sql`
    studio_id = ${studioId} and ${matchDateRange('starts_at', range, timeZone)}
    and status <> 'cancelled'
    and (starts_at <= ${now} or cardinality(array(${ATTENDED_MEMBER_IDS})) > 0)`;
}
