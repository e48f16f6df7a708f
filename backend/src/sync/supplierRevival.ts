import { inChunks } from '../db/chunks';
import { readRecordsById } from './records';
import type { SyncRule } from './rule';

/** If one device deletes a supplier while another adds a load or payment for it, the supplier comes back. */
export const reviveSuppliersInUse: SyncRule = async ({ db, accountId, written }) => {
  const touchedIds = new Set<string>();
  for (const record of written) {
    if (record.kind === 'supplier' && record.deleted) touchedIds.add(record.id);
    if ((record.kind === 'load' || record.kind === 'payment') && !record.deleted)
      touchedIds.add(record.supplierId);
  }
  const touched = await readRecordsById(db, accountId, [...touchedIds]);
  const deleted = [...touched.values()].filter((record) => record.kind === 'supplier' && record.deleted);

  const idsInUse = new Set<string | null>();
  for (const chunk of inChunks(deleted)) {
    const rows = await db
      .selectFrom('records')
      .select('supplierId')
      .distinct()
      .where('accountId', '=', accountId)
      .where(
        'supplierId',
        'in',
        chunk.map(({ id }) => id),
      )
      .where('deleted', '=', 0)
      .execute();
    for (const { supplierId } of rows) idsInUse.add(supplierId);
  }
  return deleted.filter(({ id }) => idsInUse.has(id)).map((supplier) => ({ ...supplier, deleted: false }));
};
