import type { SyncRule } from '../sync/rule';
import { endShare } from './codes';

/** Undoing the deletion brings back the map, but not its code. */
export const endSharesOfDeletedMaps: SyncRule = async ({ db, accountId, written }) => {
  for (const { kind, id, deleted } of written)
    if (kind === 'map' && deleted) await endShare(db, accountId, id);
  return [];
};
