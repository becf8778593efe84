import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** Returns the URL of database `name` on the server of DATABASE_URL, or else on localhost. */
export function getDatabaseUrl(name?: string): string {
  const user = process.env.PGUSER ?? userInfo().username;
  const url = new URL(process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432/postgres`);
  if (name) url.pathname = name;
  return url.href;
}

async function withAdminClient<T>(run: (client: Client) => Promise<T>): Promise<T> {
  const client = new Client(getDatabaseUrl());
  try {
    await client.connect();
    return await run(client);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${(error as Error).message}). Start it, or set ` +
        'DATABASE_URL to a login that may create databases, such as postgres://user:password@127.0.0.1:5432/postgres.',
    );
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await withAdminClient((client) =>
    client.query('select from pg_database where datname = $1', [name]),
  );
  return rowCount === 1;
}

/** Creates the database as a copy of `templateName` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string, templateName = 'template0'): Promise<string> {
  const statement = `create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)}`;
  if (!(await hasDatabase(name))) await withAdminClient((client) => client.query(statement));
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await withAdminClient((client) =>
    client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`),
  );
}
