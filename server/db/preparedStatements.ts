import { hash } from 'node:crypto';
import {
  sql,
  type Kysely,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import type { Pool } from 'pg';
import type { Tables } from './tables';

const PREPARED_MARKER = '/* prepared */';

/**
 * Runs `query` as a named statement, which each connection parses and plans only once.
 * Column names are not converted between snake case and camel case.
 */
export async function executePrepared<Row>(
  db: Kysely<Tables>,
  query: RawBuilder<Row>,
): Promise<Row[]> {
  return (await sql<Row>`${sql.raw(PREPARED_MARKER)} ${query}`.execute(db.withoutPlugins())).rows;
}

/** Kysely cannot name a statement, so this adapter names those that `executePrepared` marks. */
export function withPreparedStatements(pool: Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values?: unknown[]) =>
        client.query({
          text,
          values,
          name: text.startsWith(PREPARED_MARKER) ? hash('sha1', text) : undefined,
        });
      // The type also has an overload for cursors, which this dialect is not configured to use.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}
