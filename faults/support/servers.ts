import { openDatabase } from '@sugarhouse/backend/db/open';
import type { Database } from '@sugarhouse/backend/db/tables';
import { startServerProcess, type ServerProcess } from '@sugarhouse/backend/testing/serverProcess';
import { createServerData, type ServerData } from '@sugarhouse/backend/testing/testDatabase';
import { onTestFinished } from 'vitest';

/** An empty database and data folder, which last until the test ends. */
export async function newData(): Promise<ServerData> {
  const data = await createServerData();
  onTestFinished(data.remove);
  return data;
}

/** The built server in a process of its own, killed when the test ends. */
export async function serve(data: ServerData, wrapper?: string[]): Promise<ServerProcess> {
  const server = await startServerProcess(data.settings, wrapper);
  onTestFinished(() => server.kill('SIGKILL'));
  return server;
}

/** Looks into the database itself, since a device would hide a lost record by sending it again. */
export async function inspect<Result>(
  data: ServerData,
  job: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase({ ...data, host: '', port: 0 });
  return job(db).finally(() => db.destroy());
}
