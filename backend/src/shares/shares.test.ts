import { randomUUID } from 'node:crypto';
import { priceRecord } from '@sugarhouse/core/bom/ownRecords';
import { line, pin, woods } from '@sugarhouse/core/bom/testWoods';
import { recordsOf } from '@sugarhouse/core/maps/document';
import { boundsContain } from '@sugarhouse/core/maps/geodesy';
import { newMap } from '@sugarhouse/core/maps/makers';
import { formatShareId, shareIdFrom } from '@sugarhouse/core/sharing/shareId';
import { HEIGHT_ZOOM, heightTileAt } from '@sugarhouse/core/terrain/heightTiles';
import { afterAll, expect, test } from 'vitest';
import { Commit } from '../sync/commit';
import { testRaster } from '../terrain/testRaster';
import { bearerOf, signUp } from '../testing/signUp';
import { startStandIn } from '../testing/standIn';
import { CALLS_PER_MINUTE } from './routes';

const server = await startStandIn({ config: { publicUrl: 'https://maple.example' } });
afterAll(() => server.close());

const HOME = woods([
  line('Ridge', [
    [0, 0, 1300],
    [0, 300, 1310],
  ]),
  pin('Tank', 'tank', [0, 0], { note: 'Gate code 4417' }),
]);
const newId = () => shareIdFrom(randomUUID());
const lookUp = (shareId, rest = '') => server.app.inject(`/api/shares/${shareId}${rest}`);

async function owner() {
  const tokens = await signUp(server.url);
  const save = (drafts) =>
    Commit.run(server.db, tokens.session.accountId, Date.now(), (commit) => commit.save(drafts));
  const call = (method, url, payload, headers) =>
    server.app.inject({ method, url, payload, headers: { ...bearerOf(tokens), ...headers } });
  const ask = (body = {}) => call('POST', '/api/maps/woods/share', { shareId: newId(), ...body });
  await save([...recordsOf(HOME), priceRecord('spout', 98765), newMap({ id: 'other', name: 'Secret lot' })]);
  return { ...tokens.session, save, call, ask, share: async (body) => (await ask(body)).json() };
}

test('a share shows its map and nothing else of the account', async () => {
  const { share, accountId, email } = await owner();
  const { shareId, origin } = await share();
  const { body, headers } = await lookUp(formatShareId(shareId).toLowerCase());
  expect(origin).toBe('https://maple.example');
  expect(JSON.parse(body).document.lines).toMatchObject([{ name: 'Ridge', points: HOME.lines[0].points }]);
  for (const secret of [accountId, email, 'Gate code', ':98765', 'Secret lot', '"woods"'])
    expect(body).not.toContain(secret);
  expect(headers['cache-control']).toBe('no-store');
});

test('the version follows what a receiver sees, and an unchanged map is not sent again', async () => {
  const { share, save } = await owner();
  const { shareId } = await share();
  const { version } = (await lookUp(shareId)).json();
  const since = async () => (await lookUp(shareId, `?known=${version}`)).json();

  await save([priceRecord('spout', 1), { ...HOME.pins[0], note: 'Gate code 9' }]);
  expect(await since()).toEqual({ version });
  expect(await share({ withNotes: true })).toMatchObject({ shareId, withNotes: true });
  expect((await since()).document.pins[0].note).toBe('Gate code 9');
  await share({ withNotes: false });
  await save([{ ...HOME.lines[0], deleted: true }]);
  expect((await since()).document).toMatchObject({ lines: [], pins: [{ note: '' }] });
});

test('devices that ask at once get one code, and a repeated replacement makes one more', async () => {
  const { share } = await owner();
  const first = await Promise.all([share(), share(), share()]);
  expect(new Set(first.map(({ shareId }) => shareId)).size).toBe(1);

  const replacement = { shareId: newId(), replace: true };
  for (let attempt = 0; attempt < 2; attempt++)
    expect((await share(replacement)).shareId).toBe(replacement.shareId);
  expect((await lookUp(first[0].shareId)).statusCode).toBe(410);
  expect((await lookUp(replacement.shareId)).statusCode).toBe(200);
  expect((await lookUp(newId())).statusCode).toBe(404);
});

test('a stopped share stays stopped until a new code is asked for', async () => {
  const { share, ask, call } = await owner();
  const { shareId } = await share();
  expect((await call('GET', '/api/shares')).json()).toEqual({ mapIds: ['woods'] });
  await lookUp(shareId);
  await call('DELETE', '/api/maps/woods/share');

  for (const rest of ['', '/terrain/coverage']) expect((await lookUp(shareId, rest)).statusCode).toBe(410);
  expect((await call('GET', '/api/shares')).json()).toEqual({ mapIds: [] });
  expect((await share()).shareId).toBeNull();
  expect((await ask({ shareId, replace: true })).statusCode).toBe(409);
  expect((await lookUp((await share({ replace: true })).shareId)).statusCode).toBe(200);
});

test('reading starts no code, and a device that is behind does not end another’s by starting', async () => {
  const { share, call } = await owner();
  expect((await share({ shareId: undefined, resume: true })).shareId).toBeNull();
  expect((await call('GET', '/api/shares')).json()).toEqual({ mapIds: [] });

  await share();
  await call('DELETE', '/api/maps/woods/share');
  const resumed = await share({ resume: true });
  expect((await lookUp(resumed.shareId)).statusCode).toBe(200);
  expect([await share({ resume: true }), await share({ shareId: undefined })]).toEqual([resumed, resumed]);
});

test('deleting the map ends its code, and undoing that does not bring the code back', async () => {
  const { share, save, ask } = await owner();
  const { shareId } = await share();
  await save([{ ...HOME.map, deleted: true }]);
  expect((await ask()).statusCode).toBe(404);
  await save([HOME.map]);
  expect((await lookUp(shareId)).statusCode).toBe(410);
});

test('another account cannot take over a code, and keeps its own when it tries', async () => {
  const [one, other] = [await owner(), await owner()];
  const [taken, own] = [await one.share(), await other.share()];
  expect((await other.ask({ shareId: taken.shareId, replace: true })).statusCode).toBe(409);
  expect([await one.share(), await other.share()]).toEqual([taken, own]);
});

test('a receiver gets the owner’s terrain around the map, and no further', async () => {
  const { share, call } = await owner();
  const raster = testRaster({ center: [44.5, -72.8], cells: 300, cellSize: 8, valueAt: () => 400 });
  await call('POST', '/api/terrain/files?name=hill.tif', raster, {
    'content-type': 'application/octet-stream',
  });
  const { shareId } = await share();
  const coverage = async () => (await lookUp(shareId, '/terrain/coverage')).json();
  await expect.poll(coverage, { timeout: 60_000 }).toHaveLength(1);

  const farCorner = [44.509, -72.79];
  const tileAt = (position) =>
    `/terrain/tiles/heights/${HEIGHT_ZOOM}/${heightTileAt(position).x}/${heightTileAt(position).y}`;
  expect(boundsContain((await call('GET', '/api/terrain/coverage')).json()[0].bounds, farCorner)).toBe(true);
  expect((await lookUp(shareId, tileAt([44.5, -72.8]))).statusCode).toBe(200);
  expect((await lookUp(shareId, tileAt(farCorner))).statusCode).toBe(404);
}, 90_000);

test('look-ups are limited for each address', async () => {
  const statusFrom = async (remoteAddress) =>
    (await server.app.inject({ url: `/api/shares/${newId()}`, remoteAddress })).statusCode;
  for (let call = 0; call < CALLS_PER_MINUTE; call++) expect(await statusFrom('192.0.2.1')).toBe(404);
  expect([await statusFrom('192.0.2.1'), await statusFrom('192.0.2.2')]).toEqual([429, 404]);
});
