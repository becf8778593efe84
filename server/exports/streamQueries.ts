import { Readable } from 'node:stream';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';

const PAGE_ROW_COUNT = 1000;

export type ReadPages = <Row>(query: RawBuilder<Row>) => AsyncGenerator<Row[]>;

/** Streams the text that `generateText` makes from queries that all see one database snapshot. */
export function streamQueries(
  db: Database,
  generateText: (readPages: ReadPages) => AsyncGenerator<string>,
): Readable {
  async function* generateInTransaction(): AsyncGenerator<string> {
    const trx = await db
      .startTransaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute();

    async function* readPages<Row>(query: RawBuilder<Row>): AsyncGenerator<Row[]> {
      await sql`declare export_cursor no scroll cursor for ${query}`.execute(trx);
      const fetchPage = () =>
        sql<Row>`fetch ${sql.lit(PAGE_ROW_COUNT)} from export_cursor`.execute(trx);
      for (let page = await fetchPage(); page.rows.length > 0; page = await fetchPage()) {
        yield page.rows;
      }
      await sql`close export_cursor`.execute(trx);
    }

    try {
      // Plans each cursor for reading all of its rows, and keeps large joins and sorts in memory.
      await sql`
        set local cursor_tuple_fraction = 1;
        set local work_mem = '64MB';
        set local jit = off`.execute(trx);
      yield* generateText(readPages);
    } finally {
      await trx.rollback().execute();
    }
  }
  return Readable.from(generateInTransaction(), { objectMode: false });
}
