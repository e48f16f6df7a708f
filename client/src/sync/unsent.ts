import { START_POSITION } from '@sugarhouse/core/sync/protocol';
import { isNewer } from '@sugarhouse/core/sync/version';
import type { RecordStore } from '../store/recordStore';

/** Puts refused records back in the queue, for a server that has since been updated. */
export const retryRefused = (store: RecordStore): Promise<void> =>
  store.update((stored) => ({
    entries: [...stored.refused.values()].map(({ record }, index) => ({
      record,
      queued: stored.lastQueued + index + 1,
    })),
  }));

/** Gives up a refused change. The next sync reads from the start, and so brings back the server's version if there is one. */
export const discardRefused = (store: RecordStore, id: string): Promise<void> =>
  store.update(({ refused, head }) => {
    const entry = refused.get(id);
    if (!entry) return { entries: [] };
    return {
      entries: [{ record: { ...entry.record, deleted: true, updatedAt: 0 } }],
      marks: {
        clockOffsetMs: head.clockOffsetMs,
        position: { ...head.position, cursor: START_POSITION.cursor },
      },
    };
  });

/** Moves what was made as a guest into an account, keeping each edit's time so that the account's newer ones win. */
export async function adoptGuestRecords(guest: RecordStore, account: RecordStore): Promise<void> {
  await guest.load();
  await guest.refresh();
  const made = [...guest.unsent.queued.values()].map(({ record }) => record);
  if (made.length === 0) return;
  await account.update((stored) => ({
    entries: made
      .filter((record) => {
        const held = stored.entry(record.id);
        return !record.deleted && (!held || isNewer(record, held.record));
      })
      .map((record, index) => ({ record, queued: stored.lastQueued + index + 1 })),
  }));
  await guest.clear();
}
