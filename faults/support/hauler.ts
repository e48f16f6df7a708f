import { randomInt, randomUUID } from 'node:crypto';
import { aLoad } from '@sugarhouse/core/log/fixtures/records';
import type { Load } from '@sugarhouse/core/records/load';
import type { SyncedRecord } from '@sugarhouse/core/records/record';
import type { TestDevice } from '../../client/test/device';

export interface Totals {
  loads: number;
  gallons: number;
  valueCents: number;
}

export const totalsOf = (loads: readonly Load[]): Totals => ({
  loads: loads.length,
  gallons: loads.reduce((sum, { gallons }) => sum + gallons, 0),
  valueCents: loads.reduce((sum, { valueCents }) => sum + (valueCents ?? 0), 0),
});

export const idsOf = (records: readonly SyncedRecord[]): string[] => records.map(({ id }) => id).sort();

/** Logs loads on one device, and keeps its own list of them to check the outcome against. */
export class Hauler {
  readonly logged: Load[] = [];

  constructor(readonly device: TestDevice) {}

  async log(count: number): Promise<void> {
    const loads = Array.from({ length: count }, () =>
      aLoad({ id: randomUUID(), supplierId: 'own-woods', gallons: randomInt(1, 1000) }),
    );
    await this.device.store.save(loads);
    this.logged.push(...loads);
  }

  /** The loads that the device no longer shows as pending. */
  get acknowledged(): Load[] {
    return this.logged.filter(({ id }) => !this.device.store.unsent.queued.has(id));
  }
}
