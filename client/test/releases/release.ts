import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { APP_CLIENT_ID, type TokenReply } from '@sugarhouse/core/accounts/oauth';
import type { SyncedRecord } from '@sugarhouse/core/records/record';
import { Runtime } from '../../src/runtime';
import { createMemoryStorage } from '../../src/store/deviceStorage';
import type { Entry } from '../../src/store/format';
import type { RecordStore } from '../../src/store/recordStore';

/** One folder a release, with what it stored on the kind of database that the tests are running on. */
export const RELEASES = path.join(
  import.meta.dirname,
  'fixtures',
  process.env.TEST_DATABASE_URL ? 'postgres' : 'sqlite',
);
export const POSTGRES_DUMP = 'sugarhouse.sql';

/** All that a device keeps: its key-value storage and its keychain. */
export interface DeviceFiles {
  values: Map<string, string>;
  secret: string | null;
}

/** What a release itself read from the data that it wrote. */
export interface Contents {
  writtenAt: number;
  session: TokenReply['session'];
  rowCounts: Record<string, number>;
  /** Paths that opened without signing in. */
  links: string[];
  onServer: SyncedRecord[];
  onDevice: Entry[];
  asGuest: Entry[];
  preferences: Record<string, unknown>;
  /** The first release has neither of these. */
  besideRecords?: object;
  /** By route. */
  replies?: Record<string, object>;
}

/** Opens the app on `files`, without its timed syncs. */
export async function openApp(baseUrl: string, files: DeviceFiles) {
  const runtime = new Runtime({
    baseUrl,
    clientId: APP_CLIENT_ID,
    storage: createMemoryStorage(files.values),
    secrets: { read: async () => files.secret, write: async (value) => void (files.secret = value) },
    newId: randomUUID,
  });
  await runtime.start();
  runtime.stop();
  return runtime;
}

/** Every record with its sync state, tombstones too, by id. */
export async function entriesOf(store: RecordStore) {
  let entries: Entry[] = [];
  await store.update((stored) => ((entries = stored.entries()), { entries: [] }));
  return entries
    .map(({ record, queued, refusal }) => ({ record, queued, refusal }))
    .sort((one, other) => (one.record.id < other.record.id ? -1 : 1));
}
