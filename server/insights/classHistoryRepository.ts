import { sql } from 'kysely';
import type { ClassHistoryPage, HeldSession } from '../../domain/api/insights';
import { formatCursor, type Cursor } from '../../domain/api/paging';
import type { DateRange } from '../../domain/time';
import { matchBeforeCursor, splitPage } from '../paging';
import type { StudioRead } from '../studios/readStudio';
import { ATTENDED_MEMBER_IDS, matchHeldSessions } from './heldSessions';

const PAGE_SIZE = 50;

/** Lists the sessions held in `range`, newest first. */
export async function loadClassHistoryPage(
  read: StudioRead,
  range: DateRange,
  cursor: Cursor | undefined,
): Promise<ClassHistoryPage> {
  const { rows } = await sql<HeldSession>`
    select id, title, colour, starts_at, capacity,
      cardinality(array(${ATTENDED_MEMBER_IDS})) as attendance,
      (
        select coalesce(sum(amount), 0) from payments
        where studio_id = sessions.studio_id and session_id = sessions.id
          and kind = 'class' and method in ('cash', 'card')
      ) as takings
    from sessions
    where ${matchHeldSessions(read, range)} and ${matchBeforeCursor('starts_at', 'id', cursor)}
    order by starts_at desc, id desc
    limit ${PAGE_SIZE + 1}`.execute(read.trx);

  const [sessions, nextCursor] = splitPage(rows, PAGE_SIZE, ({ startsAt, id }) =>
    formatCursor({ at: startsAt, id }),
  );
  return { sessions, nextCursor };
}
