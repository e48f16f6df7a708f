import type { SyncRule } from '../sync/rule';

export const flagLotClashes: SyncRule = async () => [];
