import { sql } from 'kysely';
import type { ClassFigures, InsightsReport } from '../../domain/api/insights';
import type { PaymentAmount } from '../../domain/insights/moneyTotals';
import type { Instant } from '../../domain/records';
import type { DateRange } from '../../domain/time';
import type { Database } from '../db/database';
import type { StudioRead } from '../studios/readStudio';
import { matchDateRange } from '../sync/snapshotRepository';
import { ATTENDED_MEMBER_IDS, matchHeldSessions } from './heldSessions';

export interface ClassTotals extends Omit<ClassFigures, 'averageFill' | 'previousAverageFill'> {
  capacity: number;
}

/** The attendance of all sessions that start at the same instant. */
export interface StartTotals {
  epochMs: number;
  bucketIndex: number;
  attendance: number;
}

export interface AttendanceTotals {
  memberCount: number;
  classes: ClassTotals[];
  starts: StartTotals[];
}

export interface PaymentTotals extends PaymentAmount {
  bucketIndex: number;
  /** Excludes card sales and imported debts, which have no attendance. */
  attendanceCount: number;
}

/** The planner overestimates the per-session subqueries and would spend time compiling them. */
export async function disableJit(trx: Database): Promise<void> {
  await sql`set local jit = off`.execute(trx);
}

// Buckets arrive as instants because PostgreSQL can lack a zone name that Intl accepts.
function selectBucketIndex(column: string, bucketStarts: readonly Instant[]) {
  return sql`width_bucket(${sql.ref(column)}, ${bucketStarts}::timestamptz[]) - 1`;
}

export async function sumAttendance(
  read: StudioRead,
  range: DateRange,
  bucketStarts: readonly Instant[],
): Promise<AttendanceTotals> {
  const { rows } = await sql<AttendanceTotals>`
    with held as materialized (
      select id, template_id, title, colour, starts_at, capacity,
        array(${ATTENDED_MEMBER_IDS}) as member_ids
      from sessions where ${matchHeldSessions(read, range)}
    ), attendees as (
      select distinct unnest(member_ids) from held
    ), classes as (
      select coalesce(template_id::text, title) as key,
        (array_agg(title order by starts_at desc, id))[1] as title,
        (array_agg(colour order by starts_at desc, id))[1] as colour,
        count(*) as "sessionCount",
        sum(capacity) as capacity,
        sum(cardinality(member_ids)) as attendance
      from held group by key
    ), starts as (
      select (extract(epoch from starts_at) * 1000)::bigint as "epochMs",
        ${selectBucketIndex('starts_at', bucketStarts)} as "bucketIndex",
        sum(cardinality(member_ids)) as attendance
      from held where cardinality(member_ids) > 0 group by starts_at
    )
    select (select count(*) from attendees) as member_count,
      (select coalesce(json_agg(classes), '[]') from classes) as classes,
      (select coalesce(json_agg(starts), '[]') from starts) as starts`.execute(read.trx);
  const [totals] = rows;
  if (!totals) throw new Error('The attendance aggregate returned no row');
  return totals;
}

export async function sumPayments(
  { trx, studio }: StudioRead,
  range: DateRange,
  bucketStarts: readonly Instant[],
): Promise<PaymentTotals[]> {
  const { rows } = await sql<PaymentTotals>`
    select ${selectBucketIndex('created_at', bucketStarts)} as bucket_index, kind, method,
      sum(amount) as amount, count(attendance_id) as attendance_count
    from payments
    where studio_id = ${studio.id} and ${matchDateRange('created_at', range, studio.timeZone)}
    group by bucket_index, kind, method`.execute(trx);
  return rows;
}

export function sumDebts({ trx, studio }: StudioRead): Promise<InsightsReport['owed']> {
  return trx
    .selectFrom('members')
    .select([
      sql<number>`coalesce(sum(due_balance), 0)`.as('amount'),
      sql<number>`count(*)`.as('memberCount'),
    ])
    .where('studioId', '=', studio.id)
    .where('dueBalance', '>', 0)
    .executeTakeFirstOrThrow();
}
