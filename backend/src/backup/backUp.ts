import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import type { Config } from '../config';
import { sqliteFileOf } from '../db/open';

export interface Backup {
  folder: string;
  /** The database's file within the folder. */
  database: string;
  files: number;
}

function copySqlite(source: string, target: string): void {
  if (!fs.existsSync(source))
    throw new Error(`There is no database at ${source}. Set DATA_DIR as the server has it.`);
  const database = new Sqlite(source, { readonly: true });
  try {
    // One read transaction. The page-by-page backup API starts over whenever the server writes.
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
}

async function dumpPostgres(databaseUrl: string, target: string): Promise<void> {
  // Other users of the machine can read a command's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const options = ['--format=custom', '--no-owner', '--no-password', `--file=${target}`, `--dbname=${url}`];
  await promisify(execFile)('pg_dump', options, { env }).catch((error: { code?: string; stderr: string }) => {
    throw new Error(
      error.code === 'ENOENT' ? 'Install pg_dump to back up PostgreSQL.' : error.stderr.split('\n')[0],
    );
  });
}

async function copyUploads(config: Config, target: string): Promise<number> {
  if (!fs.existsSync(config.dataDir)) return 0;
  let copied = 0;
  for (const item of await fs.promises.readdir(config.dataDir, { recursive: true, withFileTypes: true })) {
    const source = path.join(item.parentPath, item.name);
    if (!item.isFile() || source.startsWith(sqliteFileOf(config))) continue;
    const copy = path.join(target, path.relative(config.dataDir, source));
    await fs.promises.mkdir(path.dirname(copy), { recursive: true });
    try {
      await fs.promises.copyFile(source, copy);
      copied += 1;
    } catch (error) {
      // The running server may have deleted it since the folder was listed.
      if (fs.existsSync(source)) throw error;
    }
  }
  return copied;
}

/** Copies the database and uploads to a new folder laid out like `DATA_DIR`, which appears only once whole. */
export async function backUp(config: Config, destination: string): Promise<Backup> {
  const folder = path.resolve(destination);
  if (fs.existsSync(folder)) throw new Error(`${folder} exists already. Name a new folder.`);
  if (folder.startsWith(config.dataDir + path.sep)) throw new Error('Name a folder outside DATA_DIR.');

  fs.mkdirSync(path.dirname(folder), { recursive: true });
  const partial = fs.mkdtempSync(`${folder}.partial-`);
  try {
    const database = config.databaseUrl ? 'sugarhouse.dump' : path.basename(sqliteFileOf(config));
    // The database goes first: a file is written before the row that names it, so no row lacks its file.
    if (config.databaseUrl) await dumpPostgres(config.databaseUrl, path.join(partial, database));
    else copySqlite(sqliteFileOf(config), path.join(partial, database));
    const files = await copyUploads(config, partial);
    fs.renameSync(partial, folder);
    return { folder, database, files };
  } finally {
    fs.rmSync(partial, { recursive: true, force: true });
  }
}
