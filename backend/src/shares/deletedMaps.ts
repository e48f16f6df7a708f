import type { SyncRule } from '../sync/rule';

export const endSharesOfDeletedMaps: SyncRule = async () => [];
