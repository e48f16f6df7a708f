import fs from 'node:fs';
import { accountFolder } from '@sugarhouse/backend/accounts/accountFolder';
import { readRecords } from '@sugarhouse/backend/sync/records';
import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newDevices } from '../client/test/device';
import { Hauler, idsOf } from './support/hauler';
import { inspect, newData, serve } from './support/servers';

const DISK_FULL = { status: 507, message: expect.stringContaining('disk is full') };

/** Runs the server with a limit on the size of its files, so that no real disk is filled. */
const withFilesUpTo = (bytes) => ['sh', '-c', `ulimit -f ${Math.ceil(bytes / 512)} && exec "$@"`, 'sh'];

async function haulUntilRefused(hauler) {
  for (let sync = 0; sync < 200; sync++) {
    await hauler.log(100);
    await hauler.device.sync();
  }
}

async function expectStored(data, hauler, loads) {
  const stored = await inspect(data, (db) => readRecords(db, hauler.device.accountId, 'load'));
  expect(stored.length).toBeGreaterThan(0);
  expect(idsOf(stored)).toEqual(idsOf(loads));
}

test('a full database says so, still answers reads, and takes the waiting loads once there is room', async () => {
  const data = await newData();
  const server = await startStandIn({ data });
  onTestFinished(server.close);
  const [phone, tablet] = await newDevices(server.url, 2);
  const hauler = new Hauler(phone);

  const log = vi.spyOn(console, 'error').mockReturnValue();
  await sql`pragma max_page_count = 400`.execute(server.db);
  await expect(haulUntilRefused(hauler)).rejects.toMatchObject(DISK_FULL);
  expect(log).toHaveBeenCalledOnce();
  expect(phone.store.unsent.queued.size).toBe(100);
  await tablet.sync();
  expect(idsOf(await tablet.store.all('load'))).toEqual(idsOf(hauler.acknowledged));

  await sql`pragma max_page_count = 100000`.execute(server.db);
  await phone.sync();
  await expectStored(data, hauler, hauler.logged);
});

test('a server that cannot grow its files refuses loads and uploads clearly, restarts, and loses nothing', async () => {
  const data = await newData();
  const limit = withFilesUpTo(1e6);
  let server = await serve(data, limit);
  const [phone] = await newDevices(server.url, 1);
  const hauler = new Hauler(phone);

  const upload = { method: 'POST', body: new Uint8Array(1.5e6) };
  await expect(
    phone.api.send('/api/terrain/files?name=hill.tif', upload, (reply) => reply.text()),
  ).rejects.toMatchObject(DISK_FULL);
  expect(fs.readdirSync(`${accountFolder(data, phone.accountId)}/terrain`)).toEqual([]);
  await expect(haulUntilRefused(hauler)).rejects.toMatchObject(DISK_FULL);

  await server.kill('SIGKILL');
  server = await serve(data, limit);
  phone.connectTo(server.url);
  await expect(haulUntilRefused(hauler)).rejects.toMatchObject(DISK_FULL);
  await expectStored(data, hauler, hauler.acknowledged);

  await server.kill();
  phone.connectTo((await serve(data)).url);
  await phone.sync();
  await expectStored(data, hauler, hauler.logged);
});

test('a disk that fills while the tables are being made leaves a database that starts later', async () => {
  for (const bytes of [20e3, 70e3, 100e3]) {
    const data = await newData();
    await expect(serve(data, withFilesUpTo(bytes))).rejects.toThrow(
      /^The server stopped: error: .*disk is full.*\n$/,
    );
    const [phone] = await newDevices((await serve(data)).url, 1);
    await phone.sync();
  }
});
