import { setTimeout as sleep } from 'node:timers/promises';
import { readRecords } from '@sugarhouse/backend/sync/records';
import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import { aLoad, aPayment, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { START_POSITION } from '@sugarhouse/core/sync/protocol';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { checkConvergence } from '../../test/convergence';
import { newDevices } from '../../test/device';
import { ApiClient } from '../api/apiClient';
import { GUEST, RecordStore } from '../store/recordStore';
import { SyncEngine } from './syncEngine';
import { adoptGuestRecords, discardRefused } from './unsent';

const MINUTE_MS = 60_000;
let elapsedMs = 0;
const trueTime = () => Date.now() + elapsedMs;
const server = await startStandIn({ now: trueTime });
const devices = (count) => newDevices(server.url, count, trueTime);
const onServer = (device) => readRecords(server.db, device.accountId, 'load');
const gallonsOn = async (device) => (await device.store.all('load')).map(({ gallons }) => gallons);
const syncInTurn = async (...order) => {
  for (const device of order) await device.sync();
};

afterAll(() => server.close());
afterEach(() => {
  vi.useRealTimers();
  elapsedMs = 0;
  for (const fault of Object.keys(server.faults)) delete server.faults[fault];
});

test('three devices converge through edits, deletes, lost replies, restarts and wrong clocks', () =>
  checkConvergence([server.url], 25));

test('field case 1: a lost reply and its retry store one load', async () => {
  const [phone] = await devices(1);
  await phone.store.save([aLoad()]);
  server.faults.loseReply = true;
  await expect(phone.sync()).rejects.toThrow('cannot be reached');
  expect(phone.store.unsent.queued.size).toBe(1);
  server.faults.loseReply = false;
  await phone.sync();
  expect(await onServer(phone)).toHaveLength(1);
  expect(phone.store.unsent.queued.size).toBe(0);
  expect(await phone.api.get(`/api/records/${aLoad().id}/history`)).toEqual({ versions: [] });
});

test('field case 3: after ten 503s the load is still pending, then stored', async () => {
  const [phone] = await devices(1);
  await phone.store.save([aLoad()]);
  server.faults.status = 503;
  for (let attempt = 0; attempt < 10; attempt++)
    await expect(phone.sync()).rejects.toMatchObject({ status: 503 });
  expect(phone.store.unsent.queued.size).toBe(1);
  delete server.faults.status;
  await phone.sync();
  expect(await onServer(phone)).toHaveLength(1);
});

test('field case 4: two loads added and one deleted leave one everywhere', async () => {
  const [a, b] = await devices(2);
  await a.store.save([aLoad({ id: 'kept', gallons: 1 }), aLoad({ id: 'gone' })]);
  await a.store.remove([aLoad({ id: 'gone' })]);
  await syncInTurn(a, b);
  expect([await gallonsOn(a), await gallonsOn(b)]).toEqual([[1], [1]]);
});

test('field case 5: a slow phone’s correction wins, and a fast phone does not win for ever', async () => {
  const [right, slow, fast] = await devices(3);
  await right.store.save([aLoad({ gallons: 500 })]);
  await syncInTurn(right, slow, fast);
  slow.clockErrorMs = -60 * MINUTE_MS;
  fast.clockErrorMs = 365 * 24 * 60 * MINUTE_MS;

  await slow.store.save([aLoad({ gallons: 550 })]);
  await syncInTurn(slow, right, fast);
  expect([await gallonsOn(right), await gallonsOn(fast)]).toEqual([[550], [550]]);

  fast.clockErrorMs *= 2;
  await fast.store.save([aLoad({ gallons: 600 })]);
  await fast.sync();
  expect((await onServer(fast))[0].updatedAt).toBeLessThan(trueTime() + MINUTE_MS);

  // The slow phone has not even seen the fast one's edit.
  elapsedMs += MINUTE_MS;
  await slow.store.save([aLoad({ gallons: 650 })]);
  await syncInTurn(slow, right, fast);
  expect([await gallonsOn(right), await gallonsOn(fast)]).toEqual([[650], [650]]);
});

test('field case 6: a record written before a pull and uploaded after it still arrives', async () => {
  const [a, b] = await devices(2);
  await b.store.save([aLoad({ id: 'late' })]);
  elapsedMs += 2 * MINUTE_MS;
  await a.store.save([aLoad({ id: 'newer' })]);
  await syncInTurn(a, b, a);
  expect(await gallonsOn(a)).toHaveLength(2);
});

test('the server keeps the version that lost a conflict', async () => {
  const [a, b] = await devices(2);
  await a.store.save([aLoad({ gallons: 100 })]);
  elapsedMs += MINUTE_MS;
  await b.store.save([aLoad({ gallons: 200 })]);
  await syncInTurn(b, a);
  expect(await gallonsOn(a)).toEqual([200]);
  expect(await a.api.get(`/api/records/${aLoad().id}/history`)).toMatchObject({
    versions: [{ gallons: 100 }],
  });
});

test.each(['delete first', 'payment first'])('a supplier in use comes back: %s', async (order) => {
  const [a, b] = await devices(2);
  await a.store.save([aSupplier()]);
  await syncInTurn(a, b);
  await a.store.remove([aSupplier()]);
  await b.store.save([aPayment()]);
  await (order === 'delete first' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));
  expect([await a.store.all('supplier'), await b.store.all('supplier')]).toMatchObject([
    [{ id: aSupplier().id }],
    [{ id: aSupplier().id }],
  ]);
});

test('records go up oldest first, over as many batches as it takes, and an idle sync is one request', async () => {
  const [a, b] = await devices(2);
  const ids = Array.from({ length: 2300 }, (_, index) => `load-${2300 - index}`);
  await a.store.save(ids.map((id, index) => aLoad({ id, at: `${2026 - (index % 3)}-03-01T08:00:00` })));
  a.restart();
  await syncInTurn(a, b);
  const rows = await server.db
    .selectFrom('records')
    .select('id')
    .where('accountId', '=', a.accountId)
    .orderBy('seq')
    .execute();
  expect(rows.map(({ id }) => id)).toEqual(ids);
  expect(await b.everything()).toEqual(await a.everything());

  const send = vi.spyOn(b.api, 'send');
  await b.sync();
  expect(send).toHaveBeenCalledTimes(1);
});

test('an edit to a record already packed for the next batch is not lost', async () => {
  const [phone] = await devices(1);
  const loads = Array.from({ length: 2000 }, (_, index) => aLoad({ id: `load-${index}`, gallons: 5 }));
  await phone.store.save(loads);
  const slowCall = vi.spyOn(phone.api, 'send').mockImplementation(async (...call) => {
    slowCall.mockRestore();
    await sleep(50);
    await phone.store.save([{ ...loads[1500], gallons: 9 }]);
    return phone.api.send(...call);
  });
  await phone.sync();
  const stored = await onServer(phone);
  expect(stored).toHaveLength(2000);
  expect(stored.filter(({ gallons }) => gallons === 9)).toMatchObject([{ id: 'load-1500' }]);
  expect(phone.store.unsent.queued.size).toBe(0);
});

test('a failed save while the next batch is on its way loses nothing, the other device’s load included', async () => {
  const [phone, desk] = await devices(2);
  await desk.store.save([aLoad({ id: 'from-desk' })]);
  await desk.sync();
  await phone.store.save(Array.from({ length: 3000 }, (_, index) => aLoad({ id: `load-${index}` })));
  server.faults.delayMs = 50;
  vi.spyOn(phone.storage, 'write').mockRejectedValueOnce(new Error('Full'));
  await expect(phone.sync()).rejects.toThrow('Not saved');
  expect(phone.store.unsent.queued.size).toBe(3000);
  await syncInTurn(phone, desk);
  expect(await onServer(phone)).toHaveLength(3001);
  expect(await phone.everything()).toEqual(await desk.everything());
});

test('a refused record stays with its reason and holds up no other, until it is discarded', async () => {
  const [phone] = await devices(1);
  await phone.store.save([aLoad({ id: 'bad', gallons: 5 })]);
  await phone.sync();
  // As a build with looser rules would have stored it.
  await phone.store.update(() => ({
    entries: [{ record: aLoad({ id: 'bad', gallons: 20_000, updatedAt: trueTime() + 5 }), queued: 1 }],
  }));
  await phone.store.save([aLoad({ id: 'good', gallons: 7 })]);
  await phone.sync();
  phone.restart();
  await phone.store.load();
  expect(phone.store.entry('bad')).toMatchObject({
    record: { gallons: 20_000 },
    refusal: expect.stringContaining('at most 10,000'),
  });
  expect(await onServer(phone)).toHaveLength(2);

  await discardRefused(phone.store, 'bad');
  await phone.sync();
  expect((await gallonsOn(phone)).sort()).toEqual([5, 7]);
});

test('fields from a later version survive, within a size limit', async () => {
  const [a, b] = await devices(2);
  await a.store.save([
    { ...aLoad(), tankNumber: 4 },
    { ...aLoad({ id: 'deep' }), extra: [[[[[[[[[[1]]]]]]]]]] },
  ]);
  await syncInTurn(a, b);
  expect(await b.store.all('load')).toMatchObject([{ tankNumber: 4 }]);
  expect(a.store.entry('deep').refusal).toBe('This record is too large.');
});

test('one account can neither read nor overwrite another’s records, even by reusing their ids', async () => {
  const [[owner], [other]] = [await devices(1), await devices(1)];
  await owner.store.save([aLoad({ gallons: 100 })]);
  await owner.sync();
  await owner.store.save([aLoad({ gallons: 110 })]);
  await syncInTurn(owner, other);
  expect(await gallonsOn(other)).toEqual([]);
  expect(await other.api.get(`/api/records/${aLoad().id}/history`)).toEqual({ versions: [] });

  await other.store.remove([aLoad({ gallons: 999 })]);
  await syncInTurn(other, owner);
  expect(await gallonsOn(owner)).toEqual([110]);
  const asOwner = { accountId: owner.accountId, position: START_POSITION, limit: 10, push: [] };
  await expect(other.api.post('/api/sync', asOwner)).rejects.toMatchObject({ status: 403 });
});

test('what a guest made joins the account', async () => {
  const [phone, desk] = await devices(2);
  const guest = new RecordStore({
    storage: phone.storage,
    owner: GUEST,
    newId: () => crypto.randomUUID(),
    now: trueTime,
  });
  await guest.save([{ kind: 'map', id: 'woods', name: 'Back lot', center: null, terrain: 'server' }]);
  await adoptGuestRecords(guest, phone.store);
  await syncInTurn(phone, desk);
  expect(await desk.store.all('map')).toMatchObject([{ name: 'Back lot' }]);
  expect(await guest.all('map')).toEqual([]);
});

test('failures are retried with a back-off that stops growing at a minute', async () => {
  const [phone] = await devices(1);
  vi.useFakeTimers();
  const times = [];
  const api = { send: () => Promise.reject(new Error(String(times.push(Date.now())))) };
  const engine = new SyncEngine({ store: phone.store, api, now: Date.now });
  engine.start(0);
  await vi.advanceTimersByTimeAsync(200_000);
  engine.stop();
  expect(times.slice(1).map((time, index) => (time - times[index]) / 1000)).toEqual([
    1, 2, 4, 8, 16, 32, 60, 60,
  ]);
});

test('a slow call shows progress, and times out after 20 seconds', async () => {
  server.faults.delayMs = 5000;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const onSlowCall = vi.fn();
  const outcome = new ApiClient({ baseUrl: server.url, onSlowCall })
    .get('/api/health')
    .catch((error) => error);
  await vi.advanceTimersByTimeAsync(19_999);
  expect(onSlowCall.mock.calls).toEqual([[true]]);
  await vi.advanceTimersByTimeAsync(1);
  expect(await outcome).toMatchObject({ status: 0, timedOut: true });
  expect(onSlowCall.mock.calls).toEqual([[true], [false]]);
});

test('a reply whose body never ends is a time-out', async () => {
  const call = new ApiClient({ baseUrl: server.url }).send(
    '/api/health',
    { timeoutMs: 200 },
    () => new Promise(() => {}),
  );
  await expect(call).rejects.toMatchObject({ timedOut: true });
});
