import type { SyncedRecord } from '@sugarhouse/core/records/record';
import { START_POSITION, type SyncPosition } from '@sugarhouse/core/sync/protocol';
import type { DeviceStorage } from './deviceStorage';

/** A record as the device holds it. With neither `queued` nor `refusal`, the server has this version. */
export interface Entry {
  record: SyncedRecord;
  /** Its place in the upload queue. */
  queued?: number;
  /** Why the server would not take it. */
  refusal?: string;
  /** How often it has changed page. A crash can leave the old copy behind; the higher count is the true one. */
  moves?: number;
}

export interface SyncMarks {
  position: SyncPosition;
  /** The server's clock less this device's. */
  clockOffsetMs: number;
}

/** The one value that every write changes, so that a tab can tell when another has written. */
export interface Head extends SyncMarks {
  format: number;
  writeId: string;
}

/** Rewrites the values under `prefix` from one format to the next. It must be safe to run twice. */
export type StoreMigration = (storage: DeviceStorage, prefix: string) => Promise<void>;

/** The first step takes format 1 to format 2. A released step never changes. */
const MIGRATIONS: readonly StoreMigration[] = [];

export const headKey = (prefix: string): string => `${prefix}head`;

/** Reads the store's head, upgrading older formats first. Call it under the store's lock. */
export async function readHead(
  storage: DeviceStorage,
  prefix: string,
  migrations = MIGRATIONS,
): Promise<Head> {
  const format = migrations.length + 1;
  const [stored] = await storage.read([headKey(prefix)]);
  if (!stored) return { format, writeId: '', position: START_POSITION, clockOffsetMs: 0 };

  const head: Head = JSON.parse(stored);
  if (head.format > format)
    throw new Error('A newer Sugarhouse wrote these records. Update the app to open them.');
  for (const migration of migrations.slice(head.format - 1)) {
    await migration(storage, prefix);
    head.format += 1;
    await storage.write([[headKey(prefix), JSON.stringify(head)]]);
  }
  return head;
}
