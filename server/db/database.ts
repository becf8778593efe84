import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { MIGRATIONS } from './migrations';
import { withPreparedStatements } from './preparedStatements';
import type { Tables } from './tables';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

function ignoreError(): void {}

function createPool(connectionString: string): Pool {
  const parsers = new TypeOverrides();
  const parseTimestamp = types.getTypeParser(types.builtins.TIMESTAMPTZ) as (text: string) => Date;
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);

  const pool = new Pool({
    connectionString,
    types: parsers,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Connections outlive a pause between taps, and are renewed to free their prepared statements.
    idleTimeoutMillis: 300_000,
    maxLifetimeSeconds: 1800,
  });
  // A lost connection fails its query and is replaced. Without listeners it would end the process.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

export async function pingDatabase(db: Database): Promise<void> {
  await sql`select 1`.execute(db);
}

/** Kysely holds an advisory lock while it migrates, so several processes may start at once. */
async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}

/** Opens a pool and migrates the database to the latest schema. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(createPool(databaseUrl)) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await migrateDatabase(db);
    return db;
  } catch (error) {
    await db.destroy();
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use the database ${host}${pathname} from DATABASE_URL: ${message || code}`,
    );
  }
}

/** Runs `read` in a transaction whose queries all see the same database snapshot. */
export function readConsistently<T>(db: Database, read: (trx: Database) => Promise<T>): Promise<T> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}

/** Matches socket errors, SQLSTATE classes 08, 53 and 57P, and the pool's own timeouts. */
export function isConnectionError({ code = '', message }: NodeJS.ErrnoException): boolean {
  return (
    /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EHOSTUNREACH|08|53|57P)/.test(code) ||
    /connection (terminated|error)|timeout exceeded when trying to connect/i.test(message)
  );
}
