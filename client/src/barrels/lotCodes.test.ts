import { randomUUID } from 'node:crypto';
import type { TokenReply } from '@sugarhouse/core/accounts/oauth';
import { aBarrel } from '@sugarhouse/core/log/fixtures/barrels';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bearerOf, signIn, signUp } from '../../../backend/src/testing/signUp';
import { startStandIn, type StandIn } from '../../../backend/src/testing/standIn';
import { ApiClient } from '../api/apiClient';
import { createMemoryStorage } from '../store/deviceStorage';
import { RecordStore } from '../store/recordStore';
import { SyncEngine } from '../sync/syncEngine';
import { reissueLotCode, saveBarrel } from './saveBarrels';

let server: StandIn;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());

/** A phone that is offline except when told to sync. Two on one storage are two tabs, or one signed in again. */
function phone(tokens: TokenReply, storage = createMemoryStorage()) {
  const { accountId, lotLetter, email } = tokens.session;
  const store = new RecordStore({ storage, owner: accountId, newId: randomUUID, now: Date.now });
  const credentials = { accessToken: async () => tokens.access_token, renew: async () => false };
  const api = new ApiClient({ baseUrl: server.url, credentials });
  const get = (id: string) => store.entry(id)!.record as Barrel;
  return {
    tokens,
    email,
    storage,
    store,
    get,
    async pack(changes: Partial<Barrel> = {}) {
      const draft = aBarrel(changes);
      await saveBarrel(store, draft, lotLetter);
      return get(draft.id);
    },
    edit: (id: string, changes: Partial<Barrel>) => saveBarrel(store, { ...get(id), ...changes }, lotLetter),
    relabel: (id: string) => reissueLotCode(store, id, lotLetter),
    sync: () => new SyncEngine({ store, api, now: Date.now }).sync(),
    codes: async () => new Map((await store.all('barrel')).map(({ id, lotCode }) => [id, lotCode])),
  };
}

test('two offline devices pack barrels, then sync: codes are unique and none has changed', async () => {
  const first = phone(await signUp(server.url));
  const second = phone(await signIn(server.url, { email: first.email }));
  const packed = [];
  for (const device of [first, second, first, second]) packed.push(await device.pack());
  expect(packed.map(({ lotCode }) => lotCode)).toEqual(['2026-001', '2026-001-B', '2026-002', '2026-002-B']);

  for (const device of [first, second, first]) await device.sync();
  const printed = new Map(packed.map(({ id, lotCode }) => [id, lotCode]));
  expect([await first.codes(), await second.codes()]).toEqual([printed, printed]);
  expect((await first.store.all('barrel')).filter(({ needsNewLabel }) => needsNewLabel)).toEqual([]);
  expect((await second.pack()).lotCode).toBe('2026-003-B');
});

test('a code is not used again after its barrel is deleted or moved to another season', async () => {
  const first = phone(await signUp(server.url));
  await first.store.remove([await first.pack()]);
  const redated = await first.pack();
  await first.edit(redated.id, { filledOn: '2025-03-14', seasonId: 'season-2025', lotCode: '2025-001' });
  expect(first.get(redated.id).lotCode).toBe('2026-002');
  await first.sync();

  const second = phone(await signIn(server.url, { email: first.email }));
  await second.sync();
  expect((await second.pack()).lotCode).toBe('2026-003-B');
  expect((await second.pack({ filledOn: '2026-12-20' })).lotCode).toBe('2027-001-B');
});

test('two tabs saving at once take two codes, and two taps on Save take one', async () => {
  const tab = phone(await signUp(server.url));
  const otherTab = phone(tab.tokens, tab.storage);
  await Promise.all([tab.pack({ id: 'twice' }), otherTab.pack(), tab.pack({ id: 'twice' })]);
  await tab.store.refresh();
  expect([...(await tab.codes()).values()].sort()).toEqual(['2026-001', '2026-002']);
});

async function afterRemovedDeviceReturns() {
  const lost = phone(await signUp(server.url));
  const stray = await lost.pack();
  const office = await signIn(server.url, { email: lost.email });
  const removal = `${server.url}/api/account/devices/${lost.tokens.session.deviceId}`;
  await fetch(removal, { method: 'DELETE', headers: bearerOf(office) });
  const successor = phone(await signIn(server.url, { email: lost.email }));
  const holder = await successor.pack();
  await successor.sync();
  const found = phone(await signIn(server.url, { email: lost.email }), lost.storage);
  await found.sync();
  await successor.sync();
  return { found, successor, stray, holder };
}

test('a removed device returns with a taken code: both barrels stay, and its own asks for a new label', async () => {
  const { found, successor, stray, holder } = await afterRemovedDeviceReturns();
  expect(found.get(stray.id)).toMatchObject({ lotCode: '2026-001', needsNewLabel: true });

  await successor.edit(holder.id, { note: 'Editing the first holder does not flag it.' });
  await successor.relabel(holder.id);
  await found.relabel(stray.id);
  for (const device of [successor, found, successor]) await device.sync();
  expect(successor.get(stray.id)).toMatchObject({ lotCode: '2026-002-C', needsNewLabel: false });
  expect(found.get(holder.id).lotCode).toBe('2026-001');
  expect(found.get(holder.id).needsNewLabel).toBeUndefined();
});

test('a stale edit neither clears the request for a label nor brings the old code back', async () => {
  const { found, successor, stray } = await afterRemovedDeviceReturns();
  await found.store.save([{ ...stray, note: 'made before the flag arrived' }]);
  await found.sync();
  expect(found.get(stray.id)).toMatchObject({ note: 'made before the flag arrived', needsNewLabel: true });

  await successor.sync();
  await found.relabel(stray.id);
  await found.sync();
  await expect.poll(() => Date.now()).toBeGreaterThan(found.get(stray.id).updatedAt);
  await successor.edit(stray.id, { destination: 'Packer' });
  for (const device of [successor, found]) await device.sync();
  for (const device of [successor, found]) {
    expect(device.get(stray.id)).toMatchObject({
      lotCode: '2026-002-C',
      destination: 'Packer',
      needsNewLabel: false,
    });
  }
});

test('an undone import gives its codes back; a deleted barrel does not', async () => {
  const device = phone(await signUp(server.url));
  const imported = aBarrel({ lotCode: 'A1', importId: 'one' });
  await device.store.remove([imported, aBarrel({ lotCode: 'A2' })]);
  await device.sync();
  const again = ['A1', 'a2', 'A3', 'A3'].map((lotCode) => aBarrel({ lotCode, importId: 'two' }));
  await device.store.save(again);
  await device.sync();
  expect(again.map(({ id }) => device.get(id).needsNewLabel ?? false)).toEqual([false, true, false, true]);
});
