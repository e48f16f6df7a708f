import 'fake-indexeddb/auto';
import { testRaster } from '@sugarhouse/backend/terrain/testRaster';
import { signUp } from '@sugarhouse/backend/testing/signUp';
import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import { centerOf, destination, padBounds } from '@sugarhouse/core/maps/geodesy';
import { HILLSIDE_BOUNDS } from '@sugarhouse/core/sample/hillside';
import { heightTileAt } from '@sugarhouse/core/terrain/heightTiles';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { ApiClient } from '../api/apiClient';
import { browserDevice } from './browserDevice';
import { sampleTerrain } from './sampleTerrain';
import { planArea } from './savedArea';
import { ServerTerrain } from './serverTerrain';
import { needsHeightUnit, uploadTerrain } from './upload';

const center = [44.5, -72.8];
const spot = { south: 44.5, north: 44.5, west: -72.8, east: -72.8 };
const tile = heightTileAt(center);
const { cache } = browserDevice;
let server, api, coverage, add;

const terrain = (changes = {}) =>
  new ServerTerrain({ api, cache, coverage, path: '/api/terrain', units: 'us', ...changes });
const loseServer = () => (server.faults.status = 503);

beforeAll(async () => {
  server = await startStandIn();
  const { access_token: accessToken } = await signUp(server.url);
  api = new ApiClient({ baseUrl: server.url, credentials: { accessToken: async () => accessToken } });
  const sendFile = async ({ url, blob, headers }) => {
    const reply = await fetch(url, { method: 'POST', body: blob, headers });
    return { status: reply.status, body: await reply.text() };
  };
  const runtime = { api, keeper: { tokens: async () => ({ accessToken }) } };
  add = (options) =>
    uploadTerrain(runtime, sendFile, {
      name: 'hill.tif',
      blob: new Blob([testRaster({ center, valueAt: () => 400, ...options })]),
    });
  await add();
  coverage = await api.get('/api/terrain/coverage');
});
afterAll(() => server.close());
beforeEach(async () => {
  server.faults.status = undefined;
  await cache.clear();
});

test('heights that were seen need no server; the rest are null, never 0', async () => {
  const [unseen, outside] = [destination(center, 45, 250), destination(center, 0, 5000)];
  expect(await terrain().elevationsAt([center, outside])).toEqual([400, null]);
  loseServer();
  expect(await terrain().elevationsAt([unseen, center, outside])).toEqual([null, 400, null]);
  await expect(terrain().picture(tile)).rejects.toThrow();
  expect(await terrain().picture(heightTileAt(outside))).toBeNull();
});

test('a kept tile stands in for newer terrain or other units until the server is back', async () => {
  const seen = await terrain().picture(tile);
  const changed = terrain({ units: 'metric', coverage: [{ id: 'newer', bounds: spot }, ...coverage] });
  loseServer();
  expect(await changed.picture(tile)).toEqual(seen);
  expect(await changed.isCurrent('pictures', tile)).toBe(false);
  server.faults.status = undefined;
  expect([await changed.keep('pictures', tile), await changed.keep('pictures', tile)]).toEqual([true, false]);
});

test('a viewer who may not see a file is not given its kept tiles', async () => {
  await terrain().elevationsAt([center]);
  loseServer();
  expect(await terrain({ coverage: [{ id: 'public', bounds: spot }] }).elevationsAt([center])).toEqual([
    null,
  ]);
});

test('a full device still shows terrain, and says that it cannot keep it', async () => {
  const full = terrain({ cache: { ...cache, write: () => Promise.reject(new Error('quota')) } });
  expect(await full.elevationsAt([center])).toEqual([400]);
  await expect(full.keep('pictures', tile)).rejects.toThrow('no room');
});

test('a refused upload names the file and leaves no entry; a missing unit is asked for', async () => {
  await expect(add({ bits: 8 })).rejects.toThrow('hill.tif is an 8-bit picture');
  expect(needsHeightUnit(await add({ geoKeys: { 3072: 5646 } }).catch((error) => error))).toBe(true);
  expect(await api.get('/api/terrain/files')).toHaveLength(1);
});

test('a large area is saved without its closest views, and a vast one not at all', () => {
  const everywhere = [{ id: 'all', bounds: padBounds(spot, 90_000) }];
  const deepest = (metres) => planArea(padBounds(spot, metres), everywhere)?.tiles.at(-1)[1].z;
  expect([500, 3000, 30_000].map(deepest)).toEqual([19, 17, undefined]);
});

test('the hillside gives heights to the sample alone', async () => {
  const onHillside = centerOf(HILLSIDE_BOUNDS);
  const [height, elsewhere] = await sampleTerrain(cache, 'us').elevationsAt([onHillside, center]);
  expect(height).toBeGreaterThan(300);
  expect(elsewhere).toBeNull();
  expect(await terrain().elevationsAt([onHillside])).toEqual([null]);
});
