import { sql } from 'kysely';
import type { Database } from '../db/tables';

/** Every row of every table as JSON text, found by asking the database what tables it has. */
export async function dumpTables(db: Database): Promise<Record<string, string[]>> {
  const dump: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}

/** Each table's rows that hold `text` anywhere. */
export const rowsHolding = (dump: Record<string, string[]>, text: string): Record<string, string[]> =>
  Object.fromEntries(
    Object.entries(dump).map(([table, rows]) => [table, rows.filter((row) => row.includes(text))]),
  );
