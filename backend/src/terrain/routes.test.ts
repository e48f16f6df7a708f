import fs from 'node:fs';
import http from 'node:http';
import { destination, padBounds } from '@sugarhouse/core/maps/geodesy';
import { heightInTile, heightTileAt } from '@sugarhouse/core/terrain/heightTiles';
import { unpackHeights } from '@sugarhouse/core/terrain/packing';
import { tileName } from '@sugarhouse/core/terrain/tiles';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { accountFolder } from '../accounts/accountFolder';
import { bearerOf, signUp } from '../testing/signUp';
import { startStandIn } from '../testing/standIn';
import { listFiles } from './catalog';
import { testRaster } from './testRaster';
import { tileRoutes } from './tileRoutes';

const center = [44.5, -72.8];
const hill = testRaster({ center, valueAt: (lat) => 400 + (lat - 44.5) * 10_000 });
const patiently = { timeout: 60_000 };

let server;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());

const call = (tokens, address, init = {}) =>
  fetch(`${server.url}/api/terrain/${address}`, { ...init, headers: tokens ? bearerOf(tokens) : {} });
const filesOf = async (tokens) => (await call(tokens, 'files')).json();
const onDisk = ({ session }) => fs.readdirSync(`${accountFolder(server.config, session.accountId)}/terrain`);

async function upload(body, name = 'hill.tif') {
  const tokens = await signUp(server.url);
  expect(
    (await call(tokens, `files?name=${encodeURIComponent(name)}`, { method: 'POST', body })).status,
  ).toBe(202);
  await vi.waitFor(async () => expect((await filesOf(tokens))[0].status).not.toBe('reading'), patiently);
  return { tokens, file: (await filesOf(tokens))[0] };
}

test('an upload gives its owner heights and pictures, and gives no one else anything', async () => {
  const { tokens, file } = await upload(hill, '../../hill.tif');
  expect(file).toMatchObject({
    status: 'ready',
    progress: 1,
    facts: { projection: 'EPSG:26918', cellSizeM: 2 },
  });
  expect(onDisk(tokens)).toEqual([`${file.id}.heights`]);
  const tile = tileName(heightTileAt(center));
  const heights = await (await call(tokens, `tiles/heights/${tile}`)).arrayBuffer();
  expect(heightInTile(unpackHeights(new Uint8Array(heights)), center)).toBe(400);
  const picture = await (await call(tokens, `tiles/us/${tile}`)).arrayBuffer();
  expect(await sharp(picture).metadata()).toMatchObject({ format: 'webp', width: 512 });
  expect(await (await call(tokens, 'coverage')).json()).toEqual([{ id: file.id, bounds: file.facts.bounds }]);

  const stranger = await signUp(server.url);
  for (const viewer of [null, stranger]) {
    expect(await (await call(viewer, 'coverage')).json()).toEqual([]);
    expect((await call(viewer, `tiles/heights/${tile}`)).status).toBe(404);
  }
  expect((await call(stranger, `files/${file.id}`, { method: 'DELETE' })).status).toBe(404);
  expect((await call({ access_token: 'lapsed' }, 'coverage')).status).toBe(401);

  expect((await call(tokens, `files/${file.id}`, { method: 'DELETE' })).status).toBe(204);
  expect((await call(tokens, `tiles/us/${tile}`)).status).toBe(404);
  expect(onDisk(tokens)).toEqual([]);
});

test('another prefix can show an account’s terrain within bounds, and none beyond them', async () => {
  const { tokens } = await upload(hill);
  const bounds = padBounds({ south: 44.5, north: 44.5, west: -72.8, east: -72.8 }, 5);
  const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(tileRoutes, {
    services: server,
    path: '/shares/:owner/terrain',
    scopeOf: (request) => ({ accountId: request.params.owner, bounds }),
  });
  const get = (address) => app.inject(`/shares/${tokens.session.accountId}/terrain/${address}`);
  const heightAt = async (position) => {
    const reply = await get(`tiles/heights/${tileName(heightTileAt(position))}`);
    return reply.statusCode === 404 ? null : heightInTile(unpackHeights(reply.rawPayload), position);
  };
  expect((await get('coverage')).json()).toMatchObject([{ bounds }]);
  expect([
    await heightAt(center),
    await heightAt(destination(center, 0, 8)),
    await heightAt(destination(center, 90, 190)),
  ]).toEqual([400, null, null]);
  await app.close();
});

test('a file that is not elevation is refused by name and leaves nothing behind', async () => {
  const { tokens, file } = await upload('{"not": "a raster"}', 'notes.tif');
  expect(file).toMatchObject({ status: 'failed', message: 'notes.tif is not a GeoTIFF.' });
  expect(onDisk(tokens)).toEqual([]);
});

test('guests cannot upload, and there are no tiles off the map', async () => {
  expect((await call(null, 'files?name=a.tif', { method: 'POST', body: 'x' })).status).toBe(401);
  for (const tile of ['us/25/0/0', 'us/10/1024/0', 'us/10/-1/0', 'heights/16/0/0', 'other/10/0/0']) {
    expect((await call(null, `tiles/${tile}`)).status).toBe(400);
  }
});

test('an upload that is too large is refused at once; one that stalls, then drops, leaves nothing', async () => {
  const tokens = await signUp(server.url);
  const start = (length) => {
    const request = http.request(`${server.url}/api/terrain/files?name=big.tif`, {
      method: 'POST',
      headers: { ...bearerOf(tokens), 'content-length': length },
    });
    request.on('error', () => undefined).write('II*\0');
    return request;
  };
  const huge = start(3e9);
  expect((await new Promise((resolve) => huge.on('response', resolve))).statusCode).toBe(413);
  huge.destroy();

  const dropped = start(1e6);
  await vi.waitFor(() => expect(onDisk(tokens)).toHaveLength(1), patiently);
  const muchLater = { ...server, now: () => Date.now() + 3_600_000 };
  expect(await listFiles(muchLater, tokens.session.accountId)).toMatchObject([{ status: 'failed' }]);
  dropped.destroy();
  await vi.waitFor(async () => expect([await filesOf(tokens), onDisk(tokens)]).toEqual([[], []]), patiently);
});
