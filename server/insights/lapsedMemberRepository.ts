import { sql } from 'kysely';
import type { LapsedMember } from '../../domain/api/insights';
import { LAPSE_RULE } from '../../domain/insights/lapsedMembers';
import { addDays, addMonths, getRangeBounds, toLocalDate } from '../../domain/time';
import type { StudioRead } from '../studios/readStudio';
import { ATTENDED_MEMBER_IDS } from './heldSessions';

/** Lists lapsed members, most recently seen first, unless archived or booked into a future class. */
export async function listLapsedMembers({ trx, studio, now }: StudioRead): Promise<LapsedMember[]> {
  const today = toLocalDate(now, studio.timeZone);
  const lastVisitRange = {
    from: addMonths(today, -LAPSE_RULE.historyMonths),
    to: addDays(today, -LAPSE_RULE.absenceWeeks * 7),
  };
  const { start, end } = getRangeBounds(lastVisitRange, studio.timeZone);
  const { rows } = await sql<LapsedMember>`
    with visits as materialized (
      select unnest(array(${ATTENDED_MEMBER_IDS})) as member_id, starts_at, title
      from sessions where studio_id = ${studio.id} and starts_at >= ${start}
    ), absences as (
      select member_id, max(starts_at) as last_seen_at, count(*) as visit_count
      from visits group by member_id having max(starts_at) < ${end}
    ), booked as (
      select member_id from sessions
      join bookings on bookings.studio_id = sessions.studio_id and session_id = sessions.id
      where sessions.studio_id = ${studio.id} and starts_at > ${now}
        and sessions.status <> 'cancelled' and bookings.status = 'confirmed'
    )
    select distinct on (last_seen_at, first_name, members.id)
      members.id, first_name, last_name, last_seen_at, visit_count, title as last_class_title
    from absences
    join visits on visits.member_id = absences.member_id and starts_at = last_seen_at
    join members on studio_id = ${studio.id} and members.id = absences.member_id
    where not archived
      and (visit_count >= ${LAPSE_RULE.minVisitCount} or cardinality(assigned_template_ids) > 0)
      and members.id not in (select member_id from booked)
    order by last_seen_at desc, first_name, members.id, title`.execute(trx);
  return rows;
}
