import { sql } from 'kysely';
import { z } from 'zod';
import type { ClassHistoryPage, HeldSession } from '../../domain/api/insights';
import { idSchema, instantSchema } from '../../domain/schemas/fields';
import type { DateRange } from '../../domain/time';
import { ALL_ROWS } from '../db/loadRecords';
import { ATTENDED_MEMBER_IDS, matchHeldSessions, type ReportScope } from './reportScope';

const PAGE_SIZE = 50;
const CURSOR_SEPARATOR = '_';

/** Parses the start and id of the previous page's last session. */
export const historyCursorSchema = z
  .string()
  .transform((cursor) => cursor.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([instantSchema, idSchema]))
  .transform(([startsAt, id]) => ({ startsAt, id }));

/** Lists the sessions held in `range`, newest first. */
export async function loadHistoryPage(
  scope: ReportScope,
  range: DateRange,
  cursor: z.output<typeof historyCursorSchema> | undefined,
): Promise<ClassHistoryPage> {
  const afterCursor = cursor ? sql`(starts_at, id) < (${cursor.startsAt}, ${cursor.id})` : ALL_ROWS;
  const { rows } = await sql<HeldSession>`
    select id, title, colour, starts_at, capacity,
      cardinality(array(${ATTENDED_MEMBER_IDS})) as attendance,
      (
        select coalesce(sum(amount), 0) from payments
        where studio_id = sessions.studio_id and session_id = sessions.id
          and kind = 'class' and method in ('cash', 'card')
      ) as takings
    from sessions
    where ${matchHeldSessions(scope, range)} and ${afterCursor}
    order by starts_at desc, id desc
    limit ${PAGE_SIZE + 1}`.execute(scope.trx);

  const sessions = rows.slice(0, PAGE_SIZE);
  const last = sessions.at(-1);
  const hasMore = last !== undefined && rows.length > PAGE_SIZE;
  return { sessions, nextCursor: hasMore ? `${last.startsAt}${CURSOR_SEPARATOR}${last.id}` : null };
}
