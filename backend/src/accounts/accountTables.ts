import { setImmediate } from 'node:timers/promises';
import { SqliteIntrospector, sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/tables';

export type Row = Record<string, unknown>;

const ROWS_PER_PAGE = 5000;

/** Asked of the database itself, so a table added later is never forgotten. */
export async function tablesOfAccounts(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables();
  return tables
    .filter(({ columns }) => columns.some(({ name }) => name === 'account_id'))
    .map(({ name }) => name);
}

async function primaryKeyOf(db: Database, table: string): Promise<string[]> {
  const query =
    db.introspection instanceof SqliteIntrospector
      ? sql<{ name: string }>`select name from pragma_table_info(${table}) where pk > 0 order by pk`
      : sql<{ name: string }>`
          select attname as name from pg_index join pg_attribute on attrelid = indrelid and attnum = any(indkey)
          where indrelid = ${table}::regclass and indisprimary order by array_position(indkey::int2[], attnum)`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/**
 * An account's rows of one table, under the database's own column names. They come a page at a time in key
 * order, so a season of readings neither fills memory nor holds the connection.
 */
export async function* readAccountRows(
  db: Database,
  table: string,
  accountId: string,
): AsyncGenerator<Row[]> {
  const key = await primaryKeyOf(db, table);
  // With the account's column in the comparison too, SQLite would read every page from the account's first row.
  const restOfKey = key.filter((column) => column !== 'account_id');
  const list = (columns: string[]): RawBuilder<unknown> => sql.join(columns.map((column) => sql.id(column)));
  let last: Row | undefined;
  do {
    const after = last
      ? sql`and (${list(restOfKey)}) > (${sql.join(restOfKey.map((column) => last?.[column]))})`
      : sql``;
    const { rows } = await sql<Row>`
      select * from ${sql.table(table)} where account_id = ${accountId} ${after}
      order by ${list(key)} limit ${ROWS_PER_PAGE}`.execute(db.withoutPlugins());
    if (rows.length > 0) yield rows;
    last = rows[ROWS_PER_PAGE - 1];
    // SQLite answers without waiting, so other requests get a turn only here.
    await setImmediate();
  } while (last);
}
