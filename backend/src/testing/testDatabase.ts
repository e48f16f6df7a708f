import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { connect, postgresDialect } from '../db/open';
import { sqliteDialect } from '../db/sqlite';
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

export interface ServerData {
  dataDir: string;
  databaseUrl?: string;
  /** The same, as the environment of a server process. */
  settings: Record<string, string>;
  remove: () => Promise<void>;
}

/** An empty place for data that outlives a server or is shared by several: on PostgreSQL if tests are, else an SQLite file. */
export async function createServerData(): Promise<ServerData> {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'sugarhouse-data-'));
  const serverUrl = process.env.TEST_DATABASE_URL;
  const postgres = serverUrl ? await createPostgresDatabase(serverUrl) : undefined;
  return {
    dataDir,
    databaseUrl: postgres?.url,
    settings: { DATA_DIR: dataDir, DATABASE_URL: postgres?.url ?? '' },
    async remove() {
      await postgres?.drop();
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
