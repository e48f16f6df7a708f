import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import { newLine, newPin } from '@sugarhouse/core/maps/makers';
import { isNewer } from '@sugarhouse/core/sync/version';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { newDevices } from '../../test/device';
import { MapEditor } from './mapEditor';

const newId = () => crypto.randomUUID();
const points = [44.5, 44.501, 44.502].map((lat) => [lat, -72.8, null]);
let server;

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());

async function twoDevices() {
  const devices = await newDevices(server.url, 2);
  await devices[0].store.save([
    newLine({ id: 'line', mapId: 'map', name: 'Main', points }),
    newPin({ id: 'pin', mapId: 'map', lat: 44.5, lon: -72.8 }),
  ]);
  await syncAll(devices);
  return devices;
}

async function syncAll(devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

const held = (device, id) => device.store.entry(id).record;

async function openOnTerrain(device, heightAt) {
  const editor = new MapEditor(device.store, 'map', newId);
  const close = editor.open();
  editor.setTerrain(async (places) => places.map(([lat]) => heightAt(lat)));
  await vi.waitFor(() => expect(['line', 'pin'].some((id) => editor.isReadingHeights(id))).toBe(false));
  close();
}

test.each(['the fill', 'the edit'])(
  'opening a map never overrides another device’s unsent edit, when %s is sent first',
  async (first) => {
    const [woods, office] = await twoDevices();
    await woods.store.save([{ ...held(woods, 'line'), name: 'North ridge' }]);
    await woods.store.remove([held(woods, 'pin')]);
    office.clockErrorMs = 5000;
    await openOnTerrain(office, () => 300);
    expect(held(office, 'line').heightSource).toBe('terrain');

    await syncAll(first === 'the fill' ? [office, woods] : [woods, office]);
    for (const device of [woods, office])
      expect([held(device, 'line').name, held(device, 'pin').deleted]).toEqual(['North ridge', true]);
  },
);

test('heights reach a device with no terrain, and do not count as a change of the map', async () => {
  const [woods, office] = await twoDevices();
  const { updatedAt } = held(woods, 'line');
  for (const heightAt of [(lat) => (lat === 44.501 ? null : 300), () => 300]) {
    await openOnTerrain(office, heightAt);
    await syncAll([office, woods]);
  }
  expect(held(woods, 'line')).toMatchObject({ updatedAt, points: points.map(([a, b]) => [a, b, 300]) });
});

test('devices that fill from different terrain end alike', async () => {
  const [woods, office] = await twoDevices();
  await openOnTerrain(woods, () => 300);
  await openOnTerrain(office, () => 301);
  await syncAll([office, woods]);
  expect(held(woods, 'line')).toEqual(held(office, 'line'));
});

test('a fill loses to an edit of the same millisecond that beat its source', async () => {
  const [device] = await twoDevices();
  const source = held(device, 'line');
  await openOnTerrain(device, () => 300);
  const next = String.fromCharCode(source.rev.charCodeAt(7) + 1);
  expect(isNewer({ ...source, rev: source.rev.slice(0, 7) + next }, held(device, 'line'))).toBe(true);
});
