import { describeHoldings, ofSupplier, reassign, reprice } from '@sugarhouse/core/log/suppliers';
import type { Load } from '@sugarhouse/core/records/load';
import type { Payment } from '@sugarhouse/core/records/payment';
import type { Draft } from '@sugarhouse/core/records/record';
import type { Supplier } from '@sugarhouse/core/records/supplier';
import type { RecordStore } from '../store/recordStore';

// Each edit reads its records under the store's lock, so that a load arriving by sync meanwhile is not missed.

async function holdingsOf(store: RecordStore, supplierId: string): Promise<[Load[], Payment[]]> {
  return [
    ofSupplier(await store.all('load'), supplierId),
    ofSupplier(await store.all('payment'), supplierId),
  ];
}

/** Saves a supplier and, in the same write, values their loads of `repricedSeasonId` at the new rate. */
export const saveSupplier = (
  store: RecordStore,
  supplier: Draft<Supplier>,
  repricedSeasonId?: string,
): Promise<void> =>
  store.save(() => {
    const seasonLoads = repricedSeasonId ? (store.list('load', repricedSeasonId) ?? []) : [];
    return [supplier, ...reprice(ofSupplier(seasonLoads, supplier.id), supplier.rate).loads];
  });

/** Rejects while the supplier has loads or payments in any season. */
export const deleteSupplier = (store: RecordStore, supplier: Supplier): Promise<void> =>
  store.save(async () => {
    const holdings = describeHoldings(...(await holdingsOf(store, supplier.id)));
    if (holdings) throw new Error(`${supplier.name} has ${holdings}. Reassign or delete them first.`);
    return [{ ...supplier, deleted: true }];
  });

/** Moves all of a supplier's loads and payments. Resolves to what it changed as it was before, which undoes the move when saved. */
export async function reassignHoldings(
  store: RecordStore,
  from: Supplier,
  toId: string,
  { andDelete = false } = {},
): Promise<Draft[]> {
  const deleted = andDelete ? [from] : [];
  let before: Draft[] = [];
  await store.save(async () => {
    const [loads, payments] = await holdingsOf(store, from.id);
    before = [...loads, ...payments, ...deleted];
    // The deletion uploads last, or the server would see it as deleting a supplier who is still in use.
    return [
      ...reassign(loads, payments, toId),
      ...deleted.map((supplier) => ({ ...supplier, deleted: true })),
    ];
  });
  return before;
}
