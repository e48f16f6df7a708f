import { findProblems, type SyncedRecord } from '@sugarhouse/core/records/record';
import type { RecordStore } from '../store/recordStore';

/** `<the edit's rev>_<how many fills>_<random>`: just above the edit and its earlier fills, and below any edit that beats it. */
function revAfter(rev: string, random: string): string {
  const [edit, fills = '0'] = rev.split('_');
  return `${edit}_${String(Number(fills) + 1).padStart(4, '0')}_${random.slice(0, 8)}`;
}

/**
 * Saves what the app worked out by itself, such as terrain heights. Each record keeps the time of the edit that it
 * was worked out from, so any later edit by a person wins over it, however late that edit is sent.
 * A record that has changed meanwhile is left alone.
 */
export function saveDerived(
  store: RecordStore,
  records: readonly SyncedRecord[],
  newId: () => string,
): Promise<void> {
  return store.update((stored) => ({
    entries: records.flatMap((source, index) => {
      const held = stored.entry(source.id);
      if (held?.record.rev !== source.rev) return [];
      const record = { ...source, updatedAt: held.record.updatedAt, rev: revAfter(source.rev, newId()) };
      const queued = held.queued ?? stored.lastQueued + index + 1;
      return findProblems(record).length > 0 ? [] : [{ record, queued }];
    }),
  }));
}
