import { aLoad, aPayment, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import type { SyncedRecord } from '@sugarhouse/core/records/record';
import { PRIVATE_TEXT, type DomainTesting } from '../testing/domainTesting';

const VERSION = { updatedAt: 1, rev: 'a', deleted: false };
const RECORDS: SyncedRecord[] = [
  aSupplier({ name: PRIVATE_TEXT }),
  aLoad({ id: 'load', note: PRIVATE_TEXT }),
  aPayment({ id: 'payment', method: PRIVATE_TEXT }),
  { ...VERSION, kind: 'map', id: 'map', name: PRIVATE_TEXT, center: null, terrain: 'server' },
];

export const syncTesting: DomainTesting = {
  async fill({ push }) {
    await push(RECORDS);
    await push([aLoad({ id: 'load', note: PRIVATE_TEXT, gallons: 250, updatedAt: Date.now(), rev: 'b' })]);
    return { ids: RECORDS.map(({ id }) => id) };
  },
};
