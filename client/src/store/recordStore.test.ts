import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { aLoad } from '@sugarhouse/core/log/fixtures/records';
import { expect, test, vi } from 'vitest';
import { createBrowserStorage } from '../browser/browserStorage';
import { createLocks, createMemoryStorage } from './deviceStorage';
import { readHead } from './format';
import { RecordStore } from './recordStore';

const open = (storage, owner = 'account') =>
  new RecordStore({ storage, owner, newId: randomUUID, now: Date.now });
const loadsOf = (year, count, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    aLoad({ id: `${year}-${index}`, at: `${year}-03-10T08:00:00`, ...fields }),
  );
const tenSeasons = (count, fields) =>
  Array.from({ length: 10 }, (_, index) => loadsOf(2017 + index, count, fields)).flat();

function storageWithValueLimit(values) {
  const storage = createMemoryStorage(values);
  const write = (pairs) =>
    pairs.some(([, value]) => Buffer.byteLength(value) > 2e6)
      ? Promise.reject(new Error('Row too big'))
      : storage.write(pairs);
  return { ...storage, write };
}

test('field case 11: ten seasons reopen whole under a 2 MB value limit, and a failed read overwrites nothing', async () => {
  const values = new Map();
  const storage = storageWithValueLimit(values);
  await open(storage).save(tenSeasons(500, { note: '糖'.repeat(2000) }));
  const before = new Map(values);

  const reopened = open(storage);
  await reopened.load('load', 'season-2026');
  vi.spyOn(storage, 'read').mockRejectedValueOnce(new Error('I/O error'));
  await expect(reopened.save([aLoad({ id: 'new', at: '2017-03-10T08:00:00' })])).rejects.toThrow(
    'could not be read',
  );
  expect(reopened.readError).toContain('I/O error');
  expect(reopened.list('load', 'season-2017')).toBeUndefined();
  expect([...values].every(([key, value]) => before.get(key) === value)).toBe(true);

  await reopened.save([aLoad({ id: 'new', at: '2017-03-10T08:00:00' })]);
  expect(reopened.readError).toBeNull();
  expect(await open(storage).all('load')).toHaveLength(5001);
});

test('long lines spread over pages that each stay under the limit', async () => {
  const storage = storageWithValueLimit();
  const line = (id, count) => ({
    kind: 'line',
    id,
    mapId: 'woods',
    name: '',
    lineKind: 'mainline',
    diameterIn: 1,
    heightSource: 'gps',
    taps: null,
    wetDry: false,
    status: 'planned',
    points: Array.from({ length: count }, (_, index) => [
      44 + index / 77_777,
      -72 - index / 77_777,
      300 + index / 7,
    ]),
  });
  const store = open(storage);
  const ids = Array.from({ length: 12 }, (_, index) => `line-${index}`);
  await store.save(ids.map((id) => line(id, 2)));
  for (const id of ids) await store.save([line(id, 5000)]);
  expect((await open(storage).all('line')).map(({ points }) => points.length)).toEqual(ids.map(() => 5000));
});

test('full storage gives a clear error, and changes nothing in memory or on the device', async () => {
  const storage = createMemoryStorage();
  const store = open(storage);
  await store.save([aLoad({ gallons: 100 })]);
  vi.spyOn(storage, 'write').mockRejectedValueOnce(new Error('QuotaExceededError'));
  await expect(store.save([aLoad({ gallons: 200 }), aLoad({ id: 'other' })])).rejects.toThrow(
    'storage is full',
  );
  for (const each of [store, open(storage)]) expect(await each.all('load')).toMatchObject([{ gallons: 100 }]);
});

test('one invalid draft stores none', async () => {
  const store = open(createMemoryStorage());
  await expect(store.save([aLoad(), aLoad({ id: 'bad', brix: 66 })])).rejects.toThrow('Brix must be');
  expect(await store.all('load')).toEqual([]);
});

test('a load that changes season is in one season only, even if the app dies between the two writes', async () => {
  const storage = createMemoryStorage();
  const store = open(storage);
  await store.save([
    aLoad({ id: 'moved', at: '2025-03-10T08:00:00' }),
    aLoad({ id: 'other', at: '2026-03-10T08:00:00' }),
  ]);
  const { write } = storage;
  vi.spyOn(storage, 'write').mockImplementationOnce(write).mockRejectedValueOnce(new Error('killed'));
  await store.save([aLoad({ id: 'moved', at: '2026-03-10T08:00:00' })]);

  for (const firstRead of ['season-2025', 'season-2026']) {
    const reopened = open(storage);
    await reopened.load('load', firstRead);
    await reopened.load();
    expect([
      reopened.list('load', 'season-2025').length,
      reopened.list('load', 'season-2026').length,
    ]).toEqual([0, 2]);
  }
});

test('opening a season reads no other, and a save writes one page', async () => {
  const storage = createMemoryStorage();
  await open(storage).save(tenSeasons(250));
  const [read, write] = [vi.spyOn(storage, 'read'), vi.spyOn(storage, 'write')];
  const store = open(storage);
  await store.load('load', 'season-2026');
  expect(read.mock.calls.flat(2).filter((key) => !/head|season-2026/.test(key))).toEqual([]);
  await store.save([aLoad()]);
  expect(write.mock.calls.flat(2).map(([key]) => key)).toEqual([
    'records/account/load/season-2026/2',
    'records/account/head',
  ]);
});

test('two tabs saving at once on one IndexedDB lose nothing', async () => {
  const exclusive = createLocks();
  const tabs = [0, 1].map(() => open({ ...createBrowserStorage(), exclusive }));
  await Promise.all(
    tabs.flatMap((tab, index) =>
      loadsOf(2026, 20).map((load) => tab.save([{ ...load, id: `${index}-${load.id}` }])),
    ),
  );
  await Promise.all(tabs.map((tab) => tab.refresh()));
  for (const tab of tabs) expect(await tab.all('load')).toHaveLength(40);
});

test('owners on one device are kept apart', async () => {
  const storage = createMemoryStorage();
  await open(storage, 'first').save([aLoad()]);
  await open(storage, 'first-2').clear();
  expect(await open(storage, 'first-2').all('load')).toEqual([]);
  expect(await open(storage, 'first').all('load')).toHaveLength(1);
});

test('an old format is upgraded step by step, resuming after a failure, and a newer one is left untouched', async () => {
  const storage = createMemoryStorage();
  await open(storage).save([aLoad()]);
  const steps = [
    vi.fn(async () => undefined),
    vi.fn(async () => undefined).mockRejectedValueOnce(new Error('killed')),
  ];
  await expect(readHead(storage, 'records/account/', steps)).rejects.toThrow('killed');
  expect(await readHead(storage, 'records/account/', steps)).toMatchObject({ format: 3 });
  expect(steps.map((step) => step.mock.calls.length)).toEqual([1, 2]);
  await expect(open(storage).save([aLoad()])).rejects.toThrow('A newer Sugarhouse');
});
