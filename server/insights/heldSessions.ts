import { sql } from 'kysely';
import type { DateRange } from '../../domain/time';
import type { Condition } from '../db/loadRecords';
import type { StudioRead } from '../studios/readStudio';
import { matchDateRange } from '../sync/snapshotRepository';

/** A subquery for the members who attended the enclosing query's row of `sessions`. */
export const ATTENDED_MEMBER_IDS = sql`
  select member_id from attendances
  where studio_id = sessions.studio_id and session_id = sessions.id and attended`;

/** A session is held once it has started or has an attendee, unless it is cancelled. */
export function matchHeldSessions({ studio, now }: StudioRead, range: DateRange): Condition {
  return sql`
    studio_id = ${studio.id} and ${matchDateRange('starts_at', range, studio.timeZone)}
    and status <> 'cancelled'
    and (starts_at <= ${now} or cardinality(array(${ATTENDED_MEMBER_IDS})) > 0)`;
}
