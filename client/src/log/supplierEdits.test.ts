import { randomUUID } from 'node:crypto';
import { aLoad, aPayment, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { expect, test } from 'vitest';
import { createMemoryStorage } from '../store/deviceStorage';
import { RecordStore } from '../store/recordStore';
import { deleteSupplier, reassignHoldings, saveSupplier } from './supplierEdits';

async function storeWithDealings() {
  const store = new RecordStore({
    storage: createMemoryStorage(),
    owner: 'a',
    newId: randomUUID,
    now: Date.now,
  });
  await store.save([aSupplier(), aLoad({ at: '2025-03-01T08:00:00' }), aLoad(), aPayment()]);
  return store;
}

test('repricing touches the chosen season only', async () => {
  const store = await storeWithDealings();
  await saveSupplier(
    store,
    aSupplier({ rate: { type: 'perGallon', amount: 0.6, unit: 'gal' } }),
    'season-2026',
  );
  expect(store.list('load', 'season-2025')).toMatchObject([{ valueCents: 10_000 }]);
  expect(store.list('load', 'season-2026')).toMatchObject([{ valueCents: 12_000 }]);
});

test('a supplier can be deleted only once every season’s records have moved', async () => {
  const store = await storeWithDealings();
  await expect(deleteSupplier(store, aSupplier())).rejects.toThrow('Ash Run has 2 loads and 1 payment.');
  expect(await reassignHoldings(store, aSupplier(), 'birch')).toHaveLength(3);
  await deleteSupplier(store, aSupplier());
  expect(await store.all('supplier')).toEqual([]);
  expect(await store.all('payment')).toMatchObject([{ supplierId: 'birch' }]);
});
