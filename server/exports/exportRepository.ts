import { sql } from 'kysely';
import type {
  Attendance,
  Collection,
  Instant,
  Member,
  Payment,
  PaymentMethod,
  Session,
  StampCard,
  StampEvent,
} from '../../domain/records';
import type { Condition } from '../db/loadRecords';
import { getRecordSql } from '../db/recordSql';

type Nullable<T> = { [Field in keyof T]: T[Field] | null };
interface Names {
  memberName: string;
  staffName: string | null;
}

const NAMES = sql`
  concat_ws(' ', members.first_name, members.last_name) as member_name,
  coalesce(staff.name, staff.email) as staff_name`;

function joinNames(studioId: string, memberColumn: string, userColumn: string) {
  return sql`
    join members on members.studio_id = ${studioId} and members.id = ${sql.ref(memberColumn)}
    left join staff on staff.studio_id = ${studioId} and staff.user_id = ${sql.ref(userColumn)}`;
}

export function selectMemberRows(studioId: string, now: Instant) {
  return sql<Member & { stampsLeft: number | null; expiresAt: Instant | null }>`
    select members.*, cards.stamps_left, cards.expires_at
    from members left join (
      select member_id, sum(remaining) as stamps_left,
        nullif(max(coalesce(expires_at, 'infinity')), 'infinity') as expires_at
      from stamp_cards
      where studio_id = ${studioId} and remaining > 0 and (expires_at is null or expires_at > ${now})
      group by member_id
    ) cards on cards.member_id = members.id
    where studio_id = ${studioId}
    order by first_name, last_name, id`;
}

export function selectPaymentRows(studioId: string, condition: Condition) {
  return sql<
    Pick<Payment, 'createdAt' | 'kind' | 'method' | 'amount' | 'settledAmount' | 'title'> & Names
  >`
    select payments.created_at, kind, method, amount, settled_amount, title, ${NAMES}
    from payments ${joinNames(studioId, 'payments.member_id', 'payments.created_by')}
    where payments.studio_id = ${studioId} and ${condition}
    order by payments.created_at, payments.id`;
}

export function selectAttendanceRows(studioId: string) {
  type Row = Pick<Session, 'startsAt' | 'title' | 'location'> &
    Pick<Attendance, 'source'> &
    Names & { method: PaymentMethod | null; amount: number | null };
  return sql<Row>`
    select starts_at, sessions.title, location, source, method, amount, ${NAMES}
    from attendances
    join sessions on sessions.studio_id = ${studioId} and sessions.id = attendances.session_id
    left join payments on payments.studio_id = ${studioId} and payments.id = attendances.payment_id
    ${joinNames(studioId, 'attendances.member_id', 'attendances.updated_by')}
    where attendances.studio_id = ${studioId} and attended
    order by starts_at, sessions.id, member_name`;
}

/** One row per event, and one row for a card without events. */
export function selectCardRows(studioId: string) {
  type Row = Pick<
    StampCard,
    'id' | 'name' | 'total' | 'remaining' | 'openingBalance' | 'price' | 'purchasedAt' | 'expiresAt'
  > &
    Nullable<Pick<StampEvent, 'type' | 'delta' | 'balanceAfter' | 'title' | 'note' | 'at'>> &
    Names;
  return sql<Row>`
    select cards.id, cards.name, total, remaining, opening_balance, price, purchased_at,
      cards.expires_at, type, delta, balance_after, title, note, at, ${NAMES}
    from stamp_cards cards
    left join stamp_events events on events.studio_id = ${studioId} and stamp_card_id = cards.id
    ${joinNames(studioId, 'cards.member_id', 'events.created_by')}
    where cards.studio_id = ${studioId}
    order by purchased_at, cards.id, sequence`;
}

export function selectRecordJson(studioId: string, collection: Collection, condition: Condition) {
  const { table, selectList, studioColumn } = getRecordSql(collection);
  return sql<{ json: string }>`
    select row_to_json(record)::text as json
    from (select ${selectList} from ${table} where ${studioColumn} = ${studioId} and ${condition}) record`;
}
