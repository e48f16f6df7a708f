import type { SyncedRecord } from '@sugarhouse/core/records/record';
import {
  SERVER_RESTORED_STATUS,
  START_POSITION,
  type SyncPosition,
  type SyncReply,
  type SyncRequest,
} from '@sugarhouse/core/sync/protocol';
import { isNewer } from '@sugarhouse/core/sync/version';
import { ApiError, readJson, type ApiClient } from '../api/apiClient';
import type { Entry } from '../store/format';
import type { RecordStore, StoreChange } from '../store/recordStore';
import type { StoredRecords } from '../store/storedRecords';
import { PackedBatch } from './packedBatch';

/** Smaller drifts are the network's delay, and not worth a write. */
const CLOCK_DRIFT_MS = 2000;
/** Time for a request to leave, before other work takes the thread. */
const LEAVING_MS = 5;

export interface RoundOptions {
  store: RecordStore;
  api: ApiClient;
  now: () => number;
  batchSize: number;
}

interface Exchange {
  request: SyncRequest;
  answer: Promise<{ reply: SyncReply; clockOffsetMs: number }>;
}

export interface RoundResult {
  hasMore: boolean;
  /** The next round's request, already on its way. Dropping it loses nothing: its records stay pending. */
  next?: Exchange;
}

/**
 * One request: pushes the oldest pending records and pulls a page. With a long queue, the device packs the next batch
 * and saves the last reply while the server works.
 */
export async function syncRound(options: RoundOptions, begun?: Exchange): Promise<RoundResult> {
  const { store, batchSize } = options;
  await store.load();
  const { request, answer } =
    begun ?? send(options, new PackedBatch(oldestPending(store, batchSize)), store.marks!.position);

  let packed: PackedBatch | undefined;
  const packing = setTimeout(
    () => {
      const waiting = oldestPending(store, batchSize, request.push);
      if (waiting.length === batchSize) packed = new PackedBatch(waiting);
    },
    begun ? 0 : LEAVING_MS,
  );
  try {
    const { reply, clockOffsetMs } = await answer.finally(() => clearTimeout(packing));
    // Records stamped in the future must go again first.
    const next = packed && reply.early.length === 0 ? send(options, packed, reply.position) : undefined;
    if (next) await new Promise((resolve) => setTimeout(resolve, LEAVING_MS));
    await store.update((stored) => applyReply(stored, request, reply, clockOffsetMs));
    return { hasMore: reply.more || store.unsent.queued.size > 0, next };
  } catch (error) {
    if (!(error instanceof ApiError && error.status === SERVER_RESTORED_STATUS)) throw error;
    await store.update(queueEverything);
    return { hasMore: true };
  }
}

function send(
  { store, api, now, batchSize }: RoundOptions,
  batch: PackedBatch,
  position: SyncPosition,
): Exchange {
  const fields = { accountId: store.owner, position, limit: batchSize };
  const answer = api
    .send('/api/sync', batch.toRequest(fields), readJson<SyncReply>)
    .then((reply) => ({ reply, clockOffsetMs: reply.now - now() }));
  // It may fail before its round waits for it.
  answer.catch(() => undefined);
  return { request: { ...fields, push: batch.records }, answer };
}

function oldestPending(
  store: RecordStore,
  count: number,
  except: readonly SyncedRecord[] = [],
): SyncedRecord[] {
  const sent = new Set(except);
  return [...store.unsent.queued.values()]
    .filter(({ record }) => !sent.has(record))
    .sort((a, b) => a.queued! - b.queued!)
    .slice(0, count)
    .map(({ record }) => record);
}

function applyReply(
  stored: StoredRecords,
  request: SyncRequest,
  reply: SyncReply,
  clockOffsetMs: number,
): StoreChange {
  const changes = settlePush(stored, request.push, reply);
  for (const record of reply.records) {
    const held = changes.get(record.id) ?? stored.entry(record.id);
    // A pending edit is sent even if it will lose, so that the server keeps it as history and answers with the winner.
    if (!held || (held.queued === undefined && isNewer(record, held.record)))
      changes.set(record.id, { record });
  }

  const { head } = stored;
  // Should another tab have moved or reset the position meanwhile, its word stands.
  const isPositionOurs =
    head.position.cursor === request.position.cursor && head.position.commit === request.position.commit;
  const position = isPositionOurs ? reply.position : head.position;
  const hasMoved = position.cursor !== head.position.cursor || position.commit !== head.position.commit;
  const hasDrifted = Math.abs(clockOffsetMs - head.clockOffsetMs) > CLOCK_DRIFT_MS;
  return {
    entries: [...changes.values()],
    marks:
      hasMoved || hasDrifted
        ? { position, clockOffsetMs: hasDrifted ? clockOffsetMs : head.clockOffsetMs }
        : undefined,
  };
}

function settlePush(
  stored: StoredRecords,
  pushed: readonly SyncedRecord[],
  reply: SyncReply,
): Map<string, Entry> {
  const refusals = new Map(reply.refused.map(({ id, reason }) => [id, reason]));
  const newStamps = new Map(reply.early.map(({ id, updatedAt }) => [id, updatedAt]));
  const changes = new Map<string, Entry>();
  for (const { id, rev, updatedAt: sentStamp } of pushed) {
    const entry = stored.entry(id);
    const wasEditedSince = entry?.record.rev !== rev || entry.record.updatedAt !== sentStamp;
    if (wasEditedSince) continue;
    const updatedAt = newStamps.get(id);
    changes.set(
      id,
      updatedAt === undefined
        ? { record: entry.record, refusal: refusals.get(id) }
        : { ...entry, record: { ...entry.record, updatedAt } },
    );
  }
  return changes;
}

/** The server has gone back in time, so it may lack any record that it once took. */
const queueEverything = (stored: StoredRecords): StoreChange => ({
  entries: stored
    .entries()
    .sort((a, b) => a.record.updatedAt - b.record.updatedAt)
    .map(({ record }, index) => ({ record, queued: stored.lastQueued + index + 1 })),
  marks: { position: START_POSITION, clockOffsetMs: stored.head.clockOffsetMs },
});
