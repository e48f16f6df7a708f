import type { SyncedRecord } from '@sugarhouse/core/records/record';
import {
  SERVER_RESTORED_STATUS,
  START_POSITION,
  takeBatch,
  type SyncReply,
  type SyncRequest,
} from '@sugarhouse/core/sync/protocol';
import { isNewer } from '@sugarhouse/core/sync/version';
import { ApiError, type ApiClient } from '../api/apiClient';
import type { Entry } from '../store/format';
import type { RecordStore, StoreChange } from '../store/recordStore';
import type { StoredRecords } from '../store/storedRecords';

/** Smaller drifts are the network's delay, and not worth a write. */
const CLOCK_DRIFT_MS = 2000;

export interface RoundOptions {
  store: RecordStore;
  api: ApiClient;
  now: () => number;
  batchSize: number;
}

/** One request: pushes the oldest pending records and pulls a page. Resolves true while there is more to do. */
export async function syncRound({ store, api, now, batchSize }: RoundOptions): Promise<boolean> {
  await store.load();
  const { position } = store.marks!;
  const oldest = [...store.unsent.queued.values()].sort((a, b) => a.queued! - b.queued!).slice(0, batchSize);
  const push = takeBatch(
    oldest.map(({ record }) => record),
    (record) => JSON.stringify(record).length,
  );
  const request: SyncRequest = { accountId: store.owner, position, limit: batchSize, push };

  let reply: SyncReply;
  try {
    reply = await api.post<SyncReply>('/api/sync', request);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === SERVER_RESTORED_STATUS)) throw error;
    await store.update(queueEverything);
    return true;
  }
  const clockOffsetMs = reply.now - now();
  await store.update((stored) => applyReply(stored, request, reply, clockOffsetMs));
  return reply.more || store.unsent.queued.size > 0;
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
