import type { SyncedRecord } from '../records/record';

export const MAX_BATCH_RECORDS = 1000;
/** A batch ends once it passes this many characters of JSON, so that a weak signal carries it in time. */
export const BATCH_CHARACTERS = 1_000_000;
export const MAX_RECORD_CHARACTERS = 400_000;

/** How far a device has read. `commit` is the last push that it saw: a server restored from before it knows no such commit. */
export interface SyncPosition {
  cursor: number;
  commit: string | null;
}

export const START_POSITION: SyncPosition = { cursor: 0, commit: null };

export interface SyncRequest {
  /** The owner of the device's store. The server refuses a token of any other account. */
  accountId: string;
  position: SyncPosition;
  /** The most records to return. */
  limit: number;
  push: SyncedRecord[];
}

export interface PushOutcome {
  refused: { id: string; reason: string }[];
  /** Stamped in the future and not stored. The device sends each again with the stamp given here. */
  early: { id: string; updatedAt: number }[];
}

export interface SyncReply extends PushOutcome {
  now: number;
  position: SyncPosition;
  more: boolean;
  /** Changes since the cursor, and the winner of every conflict that this push lost. */
  records: SyncedRecord[];
}

/** The status that tells a device that the server has lost changes it once acknowledged. */
export const SERVER_RESTORED_STATUS = 409;

/** The leading items that fit one batch; always at least one. */
export function takeBatch<Item>(items: readonly Item[], sizeOf: (item: Item) => number): Item[] {
  let characters = 0;
  const end = items.findIndex((item, index) => (characters += sizeOf(item)) > BATCH_CHARACTERS && index > 0);
  return items.slice(0, end === -1 ? undefined : end);
}
