import { setTimeout as sleep } from 'node:timers/promises';
import { readRecords } from '@sugarhouse/backend/sync/records';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { newDevices } from '../client/test/device';
import { Hauler, idsOf, totalsOf } from './support/hauler';
import { delayOf, scaled } from './support/scale';
import { inspect, newData, serve } from './support/servers';

const KILLS = scaled(50, 4);
const MOST_SYNCS_A_ROUND = 500;

/** Logs and syncs until a sync fails, and resolves to its error. */
async function haulUntilCutOff(hauler) {
  for (let sync = 0; sync < MOST_SYNCS_A_ROUND; sync++) {
    await hauler.log(1 + ((sync * 7) % 40));
    const error = await hauler.device.sync().catch((error) => error);
    if (error) return error;
  }
}

async function expectNoneLost(data, haulers) {
  const { accountId } = haulers[0].device;
  const stored = new Set(idsOf(await inspect(data, (db) => readRecords(db, accountId, 'load'))));
  const acknowledged = haulers.flatMap((hauler) => hauler.acknowledged);
  expect(acknowledged.filter(({ id }) => !stored.has(id))).toEqual([]);
  return stored.size - acknowledged.length;
}

async function expectExactTotals(data, haulers) {
  for (const { device } of [...haulers, ...haulers]) await device.sync();
  const logged = haulers.flatMap((hauler) => hauler.logged);
  for (const { device } of haulers)
    expect(totalsOf(await device.store.all('load'))).toEqual(totalsOf(logged));
  await inspect(data, async (db) => {
    expect(idsOf(await readRecords(db, haulers[0].device.accountId, 'load'))).toEqual(idsOf(logged));
    // A push that was stored twice would have moved the counter twice.
    expect(await db.selectFrom('syncCounters').select('seq').execute()).toEqual([{ seq: logged.length }]);
  });
  return logged.length;
}

test(`a server killed ${KILLS} times during writes loses and doubles nothing`, async () => {
  const data = await newData();
  let server = await serve(data);
  const haulers = (await newDevices(server.url, 3)).map((device) => new Hauler(device));
  let unansweredCommits = 0;

  for (let kill = 1; kill <= KILLS; kill++) {
    // Earlier rounds' loads go first, so that the kill meets a server that is warm and writing.
    await haulers[kill % haulers.length].device.sync();
    const hauling = Promise.all(haulers.map(haulUntilCutOff));
    await sleep(20 + delayOf(kill, 200));
    await server.kill('SIGKILL');
    for (const error of await hauling) expect(error.message).toBe('The server cannot be reached.');
    expect(server.errors()).toBe('');

    server = await serve(data);
    if ((await expectNoneLost(data, haulers)) > 0) unansweredCommits++;
    for (const { device } of haulers) device.connectTo(server.url);
  }

  const loads = await expectExactTotals(data, haulers);
  console.log(
    `${loads} loads; after ${unansweredCommits} kills the server held a push that it had not answered`,
  );
});

if (process.env.TEST_DATABASE_URL) {
  test('a server whose database connections are cut during writes goes on, and loses nothing', async () => {
    const data = await newData();
    const server = await serve(data);
    const haulers = (await newDevices(server.url, 3)).map((device) => new Hauler(device));

    for (let cut = 1; cut <= KILLS; cut++) {
      for (const hauler of haulers) await hauler.log(300);
      await inspect(data, async (db) => {
        const syncing = Promise.allSettled(haulers.map(({ device }) => device.sync()));
        await sleep(20 + delayOf(cut, 80));
        await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
                  where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
        for (const { reason } of await syncing) expect([undefined, 500]).toContain(reason?.status);
      });
      await expectNoneLost(data, haulers);
    }
    await expectExactTotals(data, haulers);
  });
}
