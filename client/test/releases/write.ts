// Keeps what this version stores on a server and a device, for later versions to open. At each release:
//   npx tsx client/test/releases/write.ts NAME
//   node scripts/with-postgres.mjs npx tsx client/test/releases/write.ts NAME
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { readMapDocument } from '@sugarhouse/backend/sync/records';
import { testRaster } from '@sugarhouse/backend/terrain/testRaster';
import { dumpTables } from '@sugarhouse/backend/testing/dumpTables';
import { fillAccount } from '@sugarhouse/backend/testing/fillAccount';
import { signIn } from '@sugarhouse/backend/testing/signUp';
import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import { createServerData } from '@sugarhouse/backend/testing/testDatabase';
import { aLoad, aPayment } from '@sugarhouse/core/log/fixtures/records';
import type { TerrainFile } from '@sugarhouse/core/terrain/coverage';
import { sql } from 'kysely';
import { createMemoryStorage } from '../../src/store/deviceStorage';
import { GUEST } from '../../src/store/recordStore';
import { FILES_PATH } from '../../src/terrain/upload';
import { TestDevice } from '../device';
import { readBesideRecords, writeBesideRecords } from './besideRecords';
import { EVERY_KIND, MAP_ID, WOODS } from './everyKind';
import { entriesOf, openApp, POSTGRES_DUMP, RELEASES, type Contents, type DeviceFiles } from './release';

const HOUR_MS = 3_600_000;

const [name = ''] = process.argv.slice(2);
const folder = path.join(RELEASES, name);
assert(name && !fs.existsSync(folder), 'Name a new release. A released fixture never changes.');

const data = await createServerData();
const server = await startStandIn({ data });
const { tokens, links } = await fillAccount(server);
const { accountId, email } = tokens.session;

const files: DeviceFiles = { values: new Map(), secret: null };
const phone = new TestDevice(
  server.url,
  await signIn(server.url, { email }),
  createMemoryStorage(files.values),
);
const tablet = new TestDevice(server.url, tokens);

async function addTerrain() {
  const body = testRaster({ center: WOODS, cells: 16, valueAt: () => 400 });
  await phone.api.send(`${FILES_PATH}?name=hill.tif`, { method: 'POST', body }, (reply) => reply.text());
  while ((await phone.api.get<TerrainFile[]>(FILES_PATH)).some(({ status }) => status === 'reading'))
    await sleep(100);
}

async function addRecords() {
  const { store } = phone;
  await tablet.store.save([aPayment({ id: 'refused' })]);
  await tablet.sync();
  await store.save([
    ...Object.values(EVERY_KIND),
    ...['deleted', 'moved', 'refused'].map((id) => aLoad({ id })),
  ]);
  await phone.sync();
  await store.save([
    aLoad({ id: 'deleted', deleted: true }),
    aLoad({ id: 'moved', at: '2025-03-01T08:00:00' }),
  ]);
  await phone.sync();
  await store.save([
    aLoad({ id: 'pending' }),
    { ...EVERY_KIND.load, corrected: true, note: 'Edited offline' },
  ]);
  await store.remove([EVERY_KIND.payment]);
  assert.deepEqual([store.unsent.queued.size, store.unsent.refused.size], [3, 1]);
  await tablet.sync();
}

async function openPhone() {
  await (await openApp(server.url, files)).keeper.keep(phone.tokens);
  const app = await openApp(server.url, files);
  await app.storeOf(GUEST).save([aLoad({ id: 'as-guest', supplierId: 'own-woods', rate: null })]);
  await writeBesideRecords(app, (await readMapDocument(server.db, accountId, MAP_ID))!);
  return app;
}

/** The answers that show what the server keeps beside the records. */
async function askServer() {
  const { id } = await server.db.selectFrom('sites').select('id').executeTakeFirstOrThrow();
  const history = `/api/sites/${id}/history?from=${Date.now() - HOUR_MS}&to=${Date.now() + HOUR_MS}`;
  const routes = ['/api/imports', '/api/shares', `/api/sites/${id}/alerts`, history];
  return Object.fromEntries(
    await Promise.all(routes.map(async (route) => [route, await phone.api.get(route)])),
  );
}

await addTerrain();
await addRecords();
const app = await openPhone();
const tables = Object.entries(await dumpTables(server.db));
const contents: Contents = {
  writtenAt: Date.now(),
  session: phone.tokens.session,
  rowCounts: Object.fromEntries(tables.map(([table, rows]) => [table, rows.length])),
  links: links.map((link) => link.slice(server.url.length)),
  onServer: (await entriesOf(tablet.store)).map(({ record }) => record),
  onDevice: await entriesOf(phone.store),
  asGuest: await entriesOf(app.storeOf(GUEST)),
  preferences: app.state.getState().preferences,
  besideRecords: await readBesideRecords(app),
  replies: await askServer(),
};

if (data.databaseUrl) {
  const dump = execFileSync('pg_dump', ['--no-owner', data.databaseUrl], { encoding: 'utf8' });
  // Older releases of psql do not know these two commands.
  fs.writeFileSync(path.join(data.dataDir, POSTGRES_DUMP), dump.replace(/^\\(un)?restrict .*\n/gm, ''));
} else {
  // Small pages keep the file small: most tables hold one row.
  for (const statement of ['pragma journal_mode = delete', 'pragma page_size = 512', 'vacuum'])
    await sql.raw(statement).execute(server.db);
}
await server.close();
fs.cpSync(data.dataDir, path.join(folder, 'server'), { recursive: true });
await data.remove();
const writeJson = (file: string, value: unknown) =>
  fs.writeFileSync(path.join(folder, file), `${JSON.stringify(value)}\n`);
writeJson('device.json', { ...files, values: [...files.values] });
writeJson('contents.json', contents);
console.log(`Wrote ${path.relative('.', folder)}`);
