import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { dumpTables } from '@sugarhouse/backend/testing/dumpTables';
import { signIn } from '@sugarhouse/backend/testing/signUp';
import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import { createServerData } from '@sugarhouse/backend/testing/testDatabase';
import { findProblems } from '@sugarhouse/core/records/record';
import { heightInTile, heightTileAt } from '@sugarhouse/core/terrain/heightTiles';
import { unpackHeights } from '@sugarhouse/core/terrain/packing';
import { tileName } from '@sugarhouse/core/terrain/tiles';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { Outbox } from '../../src/feedback/outbox';
import { GUEST } from '../../src/store/recordStore';
import { SyncEngine } from '../../src/sync/syncEngine';
import { TestDevice } from '../device';
import { readBesideRecords, tellAlerts } from './besideRecords';
import { WOODS } from './everyKind';
import { entriesOf, openApp, POSTGRES_DUMP, RELEASES, type Contents } from './release';

const TWO_HOURS_MS = 7_200_000;

describe.each(fs.readdirSync(RELEASES))('what release %s stored', (name) => {
  const folder = path.join(RELEASES, name);
  const readJson = (file) => JSON.parse(fs.readFileSync(path.join(folder, file), 'utf8'));
  const contents: Contents = readJson('contents.json');
  const { accountId, email } = contents.session;

  let data;
  let server;
  beforeAll(async () => {
    // Access tokens have lapsed by then, and nothing else has.
    vi.setSystemTime(contents.writtenAt + TWO_HOURS_MS);
    data = await createServerData();
    fs.cpSync(path.join(folder, 'server'), data.dataDir, { recursive: true });
    if (data.databaseUrl)
      execFileSync('psql', ['-X', '--set=ON_ERROR_STOP=1', `--file=${POSTGRES_DUMP}`, data.databaseUrl], {
        cwd: data.dataDir,
      });
    server = await startStandIn({ data });
  });
  afterAll(async () => {
    await server.close();
    await data.remove();
    vi.useRealTimers();
  });

  function openDevice() {
    const { values, secret } = readJson('device.json');
    return openApp(server.url, { values: new Map(values), secret });
  }

  async function newcomer() {
    const device = new TestDevice(server.url, await signIn(server.url, { email, installId: 'new' }));
    await device.sync();
    return { ...device, records: (await entriesOf(device.store)).map(({ record }) => record) };
  }

  test('migrates to the tables of a new server, and keeps every row', async () => {
    const fresh = await startStandIn();
    const tablesOf = async ({ db }) =>
      Object.fromEntries((await db.introspection.getTables()).map((table) => [table.name, table.columns]));
    expect(await tablesOf(server)).toEqual(await tablesOf(fresh).finally(fresh.close));
    const tables = await dumpTables(server.db);
    for (const [table, count] of Object.entries(contents.rowCounts))
      expect(tables[table], table).toHaveLength(count);
  });

  test('the server takes the old password, and gives every record, history, link and height', async () => {
    const { api, records } = await newcomer();
    expect(records).toEqual(contents.onServer);
    expect(await api.get('/api/records/moved/history')).toMatchObject({
      versions: [{ seasonId: 'season-2026' }],
    });
    for (const [route, reply] of Object.entries(contents.replies ?? {}))
      expect(await api.get(route), route).toMatchObject(reply);
    for (const link of contents.links) expect((await fetch(server.url + link)).status, link).toBe(200);
    const tile = await api.send(`/api/terrain/tiles/heights/${tileName(heightTileAt(WOODS))}`, {}, (reply) =>
      reply.arrayBuffer(),
    );
    expect(heightInTile(unpackHeights(new Uint8Array(tile)), WOODS)).toBe(400);
  });

  test('the device opens signed in, with every record, choice, walk, received map and message', async () => {
    const app = await openDevice();
    expect(app.session).toEqual(contents.session);
    expect(await entriesOf(app.storeOf(accountId))).toEqual(contents.onDevice);
    expect(await entriesOf(app.storeOf(GUEST))).toEqual(contents.asGuest);
    expect(contents.onDevice.flatMap(({ record }) => findProblems(record))).toEqual([]);
    expect(app.state.getState().preferences).toEqual(contents.preferences);
    const besideRecords = await readBesideRecords(app);
    expect(besideRecords.walk).toMatchObject({ lineId: 'walked', kept: [{ altitudeM: 400 }] });
    expect(besideRecords).toMatchObject(contents.besideRecords ?? {});
  });

  test('the device sends what was pending, keeps what was refused, and repeats no alert', async () => {
    const app = await openDevice();
    const store = app.storeOf(accountId);
    await new SyncEngine({ store, api: app.api, now: Date.now }).sync();
    expect([store.unsent.queued.size, [...store.unsent.refused.keys()]]).toEqual([0, ['refused']]);
    const taken = contents.onDevice.filter(({ refusal }) => !refusal).map(({ record }) => record);
    expect((await newcomer()).records.filter(({ id }) => id !== 'refused')).toEqual(taken);

    const outbox = new Outbox(app.storage, app.api, accountId);
    await outbox.send();
    for (const message of await outbox.list())
      expect(message).toMatchObject({ text: 'sent', screenshot: 'sent' });
    expect(await tellAlerts(app)).toBe(0);
  });
});
