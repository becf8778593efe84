import { sql } from 'kysely';

/** Returns each row of every table as text, keyed by table name. */
export async function dumpTables(db) {
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
    order by tablename`.execute(db);
  const dump = {};
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select record::text as text from ${sql.id(schemaname, tablename)} record order by 1`.execute(
      db,
    );
    dump[tablename] = rows.map((row) => row.text);
  }
  return dump;
}

/** Lists the tables in which any column of any row contains one of `values`. */
export async function listTablesContaining(db, ...values) {
  return Object.entries(await dumpTables(db))
    .filter(([, rows]) => rows.some((row) => values.some((value) => row.includes(value))))
    .map(([tableName]) => tableName);
}
