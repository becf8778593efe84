import { sql } from 'kysely';

export async function listTableNames(db) {
  const { rows } = await sql`
    select tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') and tablename not like 'kysely%'
    order by tablename`.execute(db);
  return rows.map((row) => row.tablename);
}

/** Returns every row of every table as `{tableName, json}`, in a stable order. */
export async function dumpDatabase(db) {
  const queries = (await listTableNames(db)).map(
    (name) =>
      sql`select ${name}::text as table_name, to_jsonb(t)::text as json from ${sql.id(name)} t`,
  );
  return (await sql`${sql.join(queries, sql` union all `)} order by 1, 2`.execute(db)).rows;
}

/** Foreign keys are checked at the end of a statement, so within one the order does not matter. */
function executeAsOneStatement(db, statements) {
  const steps = statements.map(
    (statement, index) => sql`${sql.id(`step${index}`)} as (${statement})`,
  );
  return sql`with ${sql.join(steps)} select`.execute(db);
}

/** Replaces the contents of all tables with `dump`. */
export async function restoreDatabase(db, dump) {
  const tableNames = await listTableNames(db);
  const insertions = tableNames.map((name) => {
    const rows = dump.filter((row) => row.tableName === name).map((row) => row.json);
    return sql`
      insert into ${sql.id(name)} overriding system value
      select * from jsonb_populate_recordset(null::${sql.id(name)}, ${`[${rows.join()}]`})`;
  });
  await executeAsOneStatement(
    db,
    tableNames.map((name) => sql`delete from ${sql.id(name)}`),
  );
  await executeAsOneStatement(db, insertions);
}

/** Lists the tables in which any column of any row contains one of `values`. */
export async function listTablesContaining(db, ...values) {
  const rows = (await dumpDatabase(db)).filter(({ json }) =>
    values.some((value) => json.includes(value)),
  );
  return [...new Set(rows.map((row) => row.tableName))];
}
