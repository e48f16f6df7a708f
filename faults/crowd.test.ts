import { makeSite, postReadings } from '@sugarhouse/backend/monitoring/testing';
import { readRecords } from '@sugarhouse/backend/sync/records';
import { expect, test } from 'vitest';
import { newDevices } from '../client/test/device';
import { Hauler, totalsOf } from './support/hauler';
import { scaled } from './support/scale';
import { inspect, newData, serve } from './support/servers';

const ACCOUNTS = scaled(200, 20);
const ROUNDS = scaled(5, 2);
const LOADS_A_SYNC = 20;
const CHANNELS = ['pump', 'north', 'tank', 'air'];
const MINUTES_A_POST = 12;
const VALUE = 18;

/** An account with two phones, and a gateway whose every reading breaks the account's one alert rule. */
async function newFarm(services, url) {
  const haulers = (await newDevices(url, 2)).map((device) => new Hauler(device));
  const { api, accountId } = haulers[0].device;
  const site = await makeSite(services, accountId);
  const rule = { sensorId: site.sensorIds.north, comparator: 'lt', threshold: VALUE + 1, enabled: true };
  await api.put(`/api/sites/${site.id}/rules/leak`, rule);
  return { accountId, api, haulers, site };
}

const waits = { longestMs: 0, timeOuts: 0 };

/** Tries again after a time-out, as the app does, since a busy machine may need longer. Any other failure fails the test. */
async function patiently(call, tries = 5) {
  const start = performance.now();
  try {
    await call();
    waits.longestMs = Math.max(waits.longestMs, Math.round(performance.now() - start));
  } catch (error) {
    if (!error.timedOut || tries === 1) throw error;
    waits.timeOuts++;
    await patiently(call, tries - 1);
  }
}

const sync = ({ device }) => patiently(() => device.sync());

async function haul(hauler) {
  for (let round = 0; round < ROUNDS; round++) {
    await hauler.log(LOADS_A_SYNC);
    await sync(hauler);
  }
}

/** Each batch is sent twice at once, as by a gateway that gave up waiting. */
async function report(url, { site, api }) {
  const start = Date.now();
  for (let round = 0; round < ROUNDS; round++) {
    const readings = CHANNELS.flatMap((sensor) =>
      Array.from({ length: MINUTES_A_POST }, (_, minute) => ({
        sensor,
        at: start - (round * MINUTES_A_POST + minute) * 60_000,
        value: VALUE,
      })),
    );
    const post = async () => (await postReadings(url, site.key, readings)).json();
    const [first, second] = await Promise.all([post(), post(), patiently(() => api.get('/api/sites'))]);
    expect(first.stored + second.stored).toBe(readings.length);
  }
}

const countOf = async (db, table, accountId) =>
  (await db.selectFrom(table).select('accountId').where('accountId', '=', accountId).execute()).length;

test(`${ACCOUNTS} accounts syncing at once, with readings arriving, end with exact totals`, async () => {
  const data = await newData();
  const { url, errors } = await serve(data);
  await inspect(data, async (db) => {
    const farms = [];
    while (farms.length < ACCOUNTS) farms.push(await newFarm({ db, now: Date.now }, url));
    const everyHauler = farms.flatMap(({ haulers }) => haulers);

    const start = performance.now();
    await Promise.all([...everyHauler.map(haul), ...farms.map((farm) => report(url, farm))]);
    await Promise.all(everyHauler.map(sync));
    const seconds = (performance.now() - start) / 1000;

    const readingsEach = ROUNDS * MINUTES_A_POST * CHANNELS.length;
    for (const { accountId, haulers } of farms) {
      const totals = totalsOf(haulers.flatMap(({ logged }) => logged));
      expect(totalsOf(await readRecords(db, accountId, 'load'))).toEqual(totals);
      for (const { device } of haulers) expect(totalsOf(await device.store.all('load'))).toEqual(totals);
      expect(await countOf(db, 'readings', accountId)).toBe(readingsEach);
      expect(await countOf(db, 'firedAlerts', accountId)).toBe(1);
    }
    const loads = everyHauler.length * ROUNDS * LOADS_A_SYNC;
    console.log(`${loads} loads and ${ACCOUNTS * readingsEach} readings in ${seconds.toFixed(1)} s`, waits);
  });
  expect(errors()).toBe('');
});
