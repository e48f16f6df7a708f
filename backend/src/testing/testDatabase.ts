import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { connect, postgresDialect, sqliteDialect } from '../db/open';
import type { Database } from '../db/tables';

async function runAsAdministrator(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes an empty database on the PostgreSQL server at `serverUrl`. */
export async function createPostgresDatabase(
  serverUrl: string,
): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runAsAdministrator(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runAsAdministrator(serverUrl, `drop database ${name} with (force)`) };
}

/** SQLite in memory, or a new PostgreSQL database where `TEST_DATABASE_URL` names a server. */
export async function openTestDatabase(): Promise<{ db: Database; drop: () => Promise<void> }> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  const postgres = serverUrl ? await createPostgresDatabase(serverUrl) : undefined;
  const db = await connect(postgres ? postgresDialect(postgres.url) : sqliteDialect(':memory:'));
  return { db, drop: () => db.destroy().then(postgres?.drop) };
}
