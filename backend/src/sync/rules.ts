import { flagLotClashes } from '../barrels/lotClash';
import { endSharesOfDeletedMaps } from '../shares/deletedMaps';
import { reviveSuppliersInUse } from './supplierRevival';
import type { SyncRule } from './rule';

export const SYNC_RULES: readonly SyncRule[] = [reviveSuppliersInUse, flagLotClashes, endSharesOfDeletedMaps];
