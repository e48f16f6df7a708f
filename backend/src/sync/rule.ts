import type { Draft, SyncedRecord } from '@sugarhouse/core/records/record';
import type { Database } from '../db/tables';

export interface StoredChange {
  /** The open transaction, in which `written` is stored already. */
  db: Database;
  accountId: string;
  written: readonly SyncedRecord[];
  /** The versions that they replaced, by id. */
  previous: ReadonlyMap<string, SyncedRecord>;
}

/**
 * Settles what no device can see alone. It returns the records to amend, which go to every device
 * and through the rules again, so a rule must leave its own amendments alone.
 */
export type SyncRule = (change: StoredChange) => Promise<Draft[]>;
