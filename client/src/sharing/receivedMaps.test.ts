import { randomUUID } from 'node:crypto';
import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import { recordsOf } from '@sugarhouse/core/maps/document';
import { PROBLEM_MESSAGES } from '@sugarhouse/core/sharing/problems';
import { sharedCopy } from '@sugarhouse/core/sharing/sharedCopy';
import { shareIdFrom } from '@sugarhouse/core/sharing/shareId';
import { wanderingWoods } from '@sugarhouse/core/sharing/testMaps';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { newDevices } from '../../test/device';
import { createMemoryStorage } from '../store/deviceStorage';
import { pack } from './codec';
import { CodeReader } from './codeReader';
import { ReceivedMaps } from './receivedMaps';

const server = await startStandIn();
afterAll(() => server.close());
afterEach(() => {
  server.faults.status = undefined;
  vi.restoreAllMocks();
});

const WOODS = wanderingWoods(4);
const COPY = sharedCopy(WOODS, { withNotes: false });
const newId = () => shareIdFrom(randomUUID());

async function sharer() {
  const [device] = await newDevices(server.url, 1);
  const save = (drafts) => device.store.save(drafts).then(() => device.sync());
  async function share() {
    const { shareId } = await device.api.post(`/api/maps/${WOODS.map.id}/share`, {
      shareId: newId(),
      replace: true,
    });
    return { shareId, origin: null };
  }
  await save(recordsOf(WOODS));
  return { save, share };
}

async function receiver(storage = createMemoryStorage(), owner = 'guest', removeTerrain = async () => {}) {
  const received = new ReceivedMaps(storage, owner, server.url, removeTerrain);
  await received.load();
  return received;
}

test('one map has one entry, by its link, its next link or its no-signal code', async () => {
  const { share } = await sharer();
  const storage = createMemoryStorage();
  const received = await receiver(storage);
  const first = await share();
  await received.keepCopy(COPY);
  await received.open(first);
  await received.open(first);
  const second = await share();
  await expect(received.open(first)).rejects.toThrow(PROBLEM_MESSAGES.revoked);
  expect(received.state.maps).toMatchObject([{ problem: 'revoked', document: COPY }]);
  await received.open(second);
  expect((await receiver(storage)).state.maps).toMatchObject([
    { link: second, problem: null, isChanged: false },
  ]);
});

test('the owner’s change is fetched, and marked until it has been seen', async () => {
  const { share, save } = await sharer();
  const received = await receiver();
  const { key } = await received.open(await share());
  await received.refresh();
  expect(received.find(key).isChanged).toBe(false);
  await save([{ ...WOODS.map, name: 'South woods' }]);
  await received.refresh();
  expect(received.find(key)).toMatchObject({ isChanged: true, document: { map: { name: 'South woods' } } });
  await received.markSeen(key);
  expect(received.find(key).isChanged).toBe(false);
});

test('a no-signal copy with unsynced edits is not put back to the server’s older map', async () => {
  const received = await receiver();
  const { key } = await received.open(await (await sharer()).share());
  await received.keepCopy({ ...COPY, pins: [] });
  await received.refresh();
  expect(received.find(key).document.pins).toEqual([]);
});

test('IDs scanned while the server is away survive a restart, and then open or say why not', async () => {
  const [live, unknown] = [await (await sharer()).share(), { shareId: newId(), origin: null }];
  const storage = createMemoryStorage();
  server.faults.status = 503;
  const before = await receiver(storage);
  for (const address of [live, live, unknown]) expect((await before.open(address)).document).toBeNull();

  server.faults.status = undefined;
  const after = await receiver(storage);
  expect(await after.refresh()).toMatchObject([{ document: COPY }]);
  expect(after.state.maps).toHaveLength(2);
  expect(after.find(unknown.shareId).problem).toBe('unknown');
});

test('a map removed while it is being refreshed stays removed', async () => {
  const { share, save } = await sharer();
  const storage = createMemoryStorage();
  const received = await receiver(storage);
  const { key } = await received.open(await share());
  await save([{ ...WOODS.map, name: 'South woods' }]);
  await Promise.all([received.refresh(), received.remove(key)]);
  expect(await storage.keys('')).toEqual([]);
});

test('a share’s terrain goes with its code or its copy, and stays through the owner’s edits', async () => {
  const { share, save } = await sharer();
  const removeTerrain = vi.fn(async () => {});
  const received = await receiver(undefined, undefined, removeTerrain);
  const first = await share();
  server.faults.status = 503;
  await received.open(first);
  server.faults.status = undefined;
  await received.refresh();
  await save([{ ...WOODS.map, name: 'South woods' }]);
  await received.refresh();
  expect(removeTerrain).not.toHaveBeenCalled();

  const second = await share();
  await received.remove((await received.open(second)).key);
  expect(removeTerrain.mock.calls).toEqual([[first.shareId], [second.shareId]]);
});

test('a second tab sees a map arrive, and does not bring back one that the first removed', async () => {
  const { share, save } = await sharer();
  const storage = createMemoryStorage();
  const [one, other] = [await receiver(storage), await receiver(storage)];
  const { key } = await one.open(await share());
  await other.catchUp();
  expect(other.find(key).document).toEqual(COPY);

  await one.remove(key);
  await save([{ ...WOODS.map, name: 'South woods' }]);
  await other.refresh();
  expect([other.state.maps, await storage.keys('')]).toEqual([[], []]);
});

test('a code that names another server is looked up on ours alone, with no token', async () => {
  const calls = vi.spyOn(globalThis, 'fetch');
  const reader = new CodeReader(await receiver(undefined, 'an-account'));
  const shareId = newId();
  for (let reading = 0; reading < 2; reading++)
    await reader.read(`https://elsewhere.example/s/${shareId}`, 'camera');
  expect(reader.state.problem.message).toBe(PROBLEM_MESSAGES.otherServer);
  expect(calls.mock.calls.map(([url, { headers }]) => [url, headers])).toEqual([
    [`${server.url}/api/shares/${shareId}`, {}],
  ]);
});

test('a foreign code between frames is answered, and the map still arrives', async () => {
  const reader = new CodeReader(await receiver());
  const { frameAt, sliceCount } = pack(COPY).cycle;
  await reader.read(frameAt(0), 'camera');
  await reader.read('https://shop.example', 'camera');
  expect(reader.state).toMatchObject({ fraction: 1 / sliceCount, problem: { kind: 'foreign' } });
  for (let index = 1; index < sliceCount; index++) await reader.read(frameAt(index), 'camera');
  expect(reader.state).toMatchObject({ problem: null, opened: { key: COPY.map.id } });
});

test('a guest’s maps join the account, in values that a phone can store', async () => {
  const values = new Map();
  const storage = createMemoryStorage(values);
  const large = { ...COPY, pins: Array(400).fill({ ...COPY.pins[0], note: '🍁'.repeat(999) }) };
  await (await receiver(storage)).keepCopy(large);
  expect((await receiver(storage, 'ash')).state.maps[0].document).toEqual(large);
  expect((await receiver(storage)).state.maps).toEqual([]);
  expect(Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(1e6);
});

test('a failed write is shown, and the map is not listed as kept', async () => {
  const received = await receiver({
    ...createMemoryStorage(),
    write: () => Promise.reject(new Error('full')),
  });
  const reader = new CodeReader(received);
  await reader.readFile(new Blob([pack(COPY).bytes]));
  expect(reader.state).toMatchObject({
    opened: null,
    problem: { message: expect.stringMatching(/not kept/) },
  });
  expect(received.state.maps).toEqual([]);
});
