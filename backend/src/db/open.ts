import fs from 'node:fs';
import path from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect, type Dialect } from 'kysely';
import type { Pool } from 'pg';
import type { Config } from '../config';
import { migrate } from './migrate';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

export const sqliteFileOf = (config: Config): string => path.join(config.dataDir, 'sugarhouse.db');

/** The driver is loaded here, so that a command on SQLite starts without it. */
async function openPool(connectionString: string): Promise<Pool> {
  const { default: pg } = await import('pg');
  // Stamps and counts are bigint columns, all far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString });
  // The pool replaces an idle connection that drops; with no listener the event would end the process.
  pool.on('error', (error) => console.error(`Database connection lost: ${error.message}`));
  // A connection that drops while in use fails its query too, which is where that is reported.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export const postgresDialect = (connectionString: string): Dialect =>
  new PostgresDialect({ pool: () => openPool(connectionString) });

export async function connect(dialect: Dialect): Promise<Database> {
  const db = new Kysely<Tables>({
    dialect,
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await migrate(db);
  return db;
}

export function openDatabase(config: Config): Promise<Database> {
  fs.mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  return connect(
    config.databaseUrl ? postgresDialect(config.databaseUrl) : sqliteDialect(sqliteFileOf(config)),
  );
}
