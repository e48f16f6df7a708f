import { balancesBySupplier } from '@sugarhouse/core/log/balances';
import { aLoad, aPayment, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { newDevices, type TestDevice } from './device';

const HOUR_MS = 3_600_000;
const SUPPLIER_IDS = ['north', 'ridge'];

const step = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom(
    'addLoad',
    'addLoad',
    'editLoad',
    'editLoad',
    'deleteLoad',
    'pay',
    'deleteSupplier',
    'sync',
    'sync',
    'syncAll',
    'loseReply',
    'editDuringSync',
    'restart',
    'setClock',
  ),
  pick: fc.nat(999),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays random steps on three devices, and remembers what a person did, to check the outcome against. */
class Season {
  readonly addedIds = new Set<string>();
  readonly deletedIds = new Set<string>();
  /** Each load's gallons as last typed on each device. */
  readonly lastTyped = new Map<string, Map<TestDevice, number>>();
  paidCents = 0;
  private count = 0;

  constructor(readonly devices: TestDevice[]) {}

  async play({ device: index, action, pick }: Step) {
    const device = this.devices[index]!;
    const { store } = device;
    const loads = (await store.all('load')).sort((a, b) => a.id.localeCompare(b.id));
    const picked = loads[pick % loads.length];
    const supplierId = SUPPLIER_IDS[pick % 2]!;
    const id = `record-${++this.count}`;
    const saveLoad = async (loadId: string) => {
      const gallons = this.count + pick / 1000;
      await store.save([
        aLoad({ id: loadId, supplierId, gallons, at: `${2025 + (pick % 3)}-03-14T08:00:00` }),
      ]);
      this.addedIds.add(loadId);
      this.lastTyped.set(loadId, (this.lastTyped.get(loadId) ?? new Map()).set(device, gallons));
    };

    switch (action) {
      case 'addLoad':
        return saveLoad(id);
      case 'editLoad':
        return picked && saveLoad(picked.id);
      case 'deleteLoad':
        return picked && store.remove([picked]).then(() => this.deletedIds.add(picked.id));
      case 'pay':
        this.paidCents += pick + 1;
        return store.save([aPayment({ id, supplierId, amountCents: pick + 1 })]);
      case 'deleteSupplier':
        return store.remove([aSupplier({ id: supplierId })]);
      case 'sync':
        return device.sync();
      case 'syncAll':
        return Promise.all(this.devices.map((each) => each.sync()));
      case 'loseReply':
        afterNextReply(device, () => Promise.reject(new Error('lost')));
        return expect(device.sync()).rejects.toThrow('lost');
      case 'editDuringSync':
        afterNextReply(device, () => saveLoad(picked?.id ?? id));
        return device.sync();
      case 'restart':
        return device.restart();
      case 'setClock':
        device.clockErrorMs = [0, -HOUR_MS, HOUR_MS, 8760 * HOUR_MS, -8760 * HOUR_MS][pick % 5]!;
    }
  }
}

/** Runs `interruption` once the server has done the next call's work, before the device hears of it. */
function afterNextReply({ api }: TestDevice, interruption: () => Promise<unknown>) {
  const spy = vi.spyOn(api, 'send').mockImplementation(async (path, options, read) => {
    spy.mockRestore();
    const reply = await api.send(path, options, read);
    await interruption();
    return reply;
  });
}

/** Three devices with random edits, deletes, lost replies, restarts and wrong clocks end identical, with nothing lost or doubled. */
export function checkConvergence(serverUrls: string[], numRuns: number) {
  const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 60 }), async (steps) => {
    const devices = await newDevices(serverUrls, 4);
    const newcomer = devices.pop()!;
    await devices[0]!.store.save(SUPPLIER_IDS.map((id) => aSupplier({ id })));
    await devices[0]!.sync();
    const season = new Season(devices);
    for (const each of steps) await season.play(each);
    for (const device of [...devices, ...devices, newcomer]) await device.sync();

    const loads = await newcomer.store.all('load');
    const payments = await newcomer.store.all('payment');
    for (const device of devices) {
      device.restart();
      expect(await device.everything()).toEqual(await newcomer.everything());
      expect(device.store.unsent.queued.size + device.store.unsent.refused.size).toBe(0);
      expect(balancesBySupplier(await device.store.all('load'), await device.store.all('payment'))).toEqual(
        balancesBySupplier(loads, payments),
      );
    }

    const stored = await newcomer.store.all('load', { includeDeleted: true });
    expect(stored.map(({ id }) => id).sort()).toEqual([...season.addedIds].sort());
    for (const load of stored) {
      if (load.deleted) expect(season.deletedIds).toContain(load.id);
      else expect([...season.lastTyped.get(load.id)!.values()]).toContain(load.gallons);
    }
    expect(payments.reduce((sum, { amountCents }) => sum + amountCents, 0)).toBe(season.paidCents);
    const supplierIds = (await newcomer.store.all('supplier')).map(({ id }) => id);
    for (const { supplierId } of [...loads, ...payments]) expect(supplierIds).toContain(supplierId);
  });
  return fc.assert(property, { numRuns });
}
