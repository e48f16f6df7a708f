import { ALERT_REPEAT_MS } from '@sugarhouse/core/monitoring/alerts';
import { lastReadingAt, traceOf } from '@sugarhouse/core/monitoring/series';
import { siteStatusAt } from '@sugarhouse/core/monitoring/siteStatus';
import { isStale } from '@sugarhouse/core/monitoring/staleness';
import { DAY_MS, floorTo, MINUTE_MS } from '@sugarhouse/core/monitoring/time';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../testing/serverProcess';
import { startStandIn } from '../testing/standIn';
import { createServerData } from '../testing/testDatabase';
import { ingest } from './ingest';
import { postReadings } from './testing';
import { TestOwner } from './testOwner';
import { hasTankLog, LOGGED_TANKS, readTankLog } from './testTankLog';

let now;
beforeEach(() => void (now = Date.UTC(2026, 2, 20, 15)));
const server = await startStandIn({ now: () => now });
afterAll(() => server.close());

const north = (value, at = now) => ({ sensor: 'north', at, value });
const firedValues = async (owner) => (await owner.get('/alerts')).fired.map(({ value }) => value).reverse();

async function ownerWithRule(on = server) {
  const owner = await TestOwner.on(on);
  await owner.setRule('north', 'lt', 20);
  return owner;
}

test('a rule fires on a reading past its threshold, and not again for 30 minutes', async () => {
  const owner = await ownerWithRule();
  for (const [waitMs, value] of [
    [0, 20],
    [1, 18],
    [MINUTE_MS, 17],
    [29 * MINUTE_MS - 1, 16],
    [1, 15],
  ]) {
    now += waitMs;
    await owner.post([north(value), { sensor: 'pump', at: now, value: 1 }]);
  }
  expect(await firedValues(owner)).toEqual([18, 15]);
  expect((await owner.get('/api/alerts/latest')).alerts).toMatchObject([
    { value: 15, sensorName: 'North line', siteName: 'Home woods', comparator: 'lt', threshold: 20 },
  ]);
});

test('back-filled and repeated readings fire nothing, and a batch fires once', async () => {
  const owner = await ownerWithRule();
  await owner.post([north(5, now - 16 * MINUTE_MS), north(5, now - DAY_MS), north(24)]);
  await owner.post([north(5)]);
  expect(await firedValues(owner)).toEqual([]);
  await owner.post([north(12, now - 2 * MINUTE_MS), north(11, now - 14 * MINUTE_MS)]);
  expect(await firedValues(owner)).toEqual([12]);
});

test('a rule that is off is silent, switching it does not shorten the wait, and its history outlives it', async () => {
  const owner = await ownerWithRule();
  const postLater = (minutes, value) => ((now += minutes * MINUTE_MS), owner.post([north(value)]));
  await postLater(0, 18);
  await owner.setRule('north', 'lt', 20, { enabled: false });
  await owner.setRule('north', 'lt', 19);
  await postLater(5, 17);
  await owner.setRule('north', 'lt', 20, { enabled: false });
  await postLater(40, 16);
  await owner.call('DELETE', '/rules/north');
  expect(await owner.get('/alerts')).toMatchObject({ rules: [], fired: [{ value: 18 }] });
});

test('a threshold that no sensor reads, and an eleventh rule, are refused', async () => {
  const owner = await TestOwner.on(server);
  expect(await (await owner.setRule('north', 'lt', 68)).json()).toEqual({
    message: 'Enter 0 inHg to 30 inHg.',
  });
  const statuses = [];
  for (let count = 0; count <= 10; count++)
    statuses.push((await owner.setRule('tank', 'gt', 90, { id: `r${count}` })).status);
  expect(statuses).toEqual([...Array(10).fill(200), 409]);
});

test('two server processes on one database fire an alert once, and a restart does not fire it again', async () => {
  const data = await createServerData();
  const home = await startStandIn({ data });
  const processes = [await startServerProcess(data.settings), await startServerProcess(data.settings)];
  onTestFinished(async () => {
    await Promise.all([home.close(), ...processes.map((each) => each.kill())]);
    await data.remove();
  });
  const start = Date.now();
  const owners = [];
  for (let count = 0; count < 5; count++) owners.push(await ownerWithRule(home));
  const flood = (offset) =>
    Promise.all(
      owners.flatMap(({ site }) =>
        Array.from({ length: 12 }, async (_, index) => {
          const reply = await postReadings(processes[index % 2].url, site.key, [
            north(18, start - offset - index),
          ]);
          expect(await reply.json()).toMatchObject({ stored: 1 });
        }),
      ),
    );

  await flood(0);
  await processes[0].kill('SIGKILL');
  processes[0] = await startServerProcess(data.settings);
  await flood(100);
  for (const owner of owners) {
    expect(await firedValues(owner)).toEqual([18]);
    const { series } = await owner.history({ from: start - DAY_MS, to: start });
    const { firstAt, lastAt } = series[owner.site.sensorIds.north];
    expect([firstAt[0], lastAt.at(-1)]).toEqual([start - 111, start]);
  }
});

test.skipIf(!hasTankLog)(
  'field case 23: a real tank log keeps its gaps, and no rule fires twice in 30 minutes',
  async () => {
    const log = readTankLog();
    now = log[0].at;
    const owner = await TestOwner.on(server, { sensors: LOGGED_TANKS });
    const { sensorIds, key } = owner.site;
    await owner.setRule('brookside', 'gt', 60);
    await owner.setRule('roadside', 'lt', 10);
    const signedInAt = now;

    // As a gateway would send it: what it has logged, every five minutes.
    const batches = new Map();
    for (const reading of log) {
      const sentAt = floorTo(reading.at, 5 * MINUTE_MS) + 5 * MINUTE_MS;
      batches.set(sentAt, [...(batches.get(sentAt) ?? []), reading]);
    }
    let stored = 0;
    for (const [sentAt, readings] of batches) {
      now = sentAt;
      stored += (await ingest(server, key, { readings })).stored;
    }
    expect(stored).toBe(log.length);

    now = signedInAt;
    const { fired } = await owner.get('/alerts');
    const site = await owner.served();
    const season = { from: log[0].at, to: log.at(-1).at };
    for (const channel of ['brookside', 'roadside']) {
      const firedAt = fired.filter(({ ruleId }) => ruleId === channel).map((alert) => alert.firedAt);
      expect(firedAt.length).toBeGreaterThan(5);
      expect(Math.min(...firedAt.slice(1).map((at, index) => firedAt[index] - at))).toBeGreaterThanOrEqual(
        ALERT_REPEAT_MS,
      );

      const times = log.filter(({ sensor }) => sensor === channel).map(({ at }) => at);
      const gaps = times
        .slice(1)
        .flatMap((to, index) => (isStale(times[index], to) ? [{ from: times[index], to }] : []));
      expect(gaps.length).toBeGreaterThan(0);
      const sensorId = sensorIds[channel];
      expect(traceOf((await owner.history(season)).series[sensorId], season)).toHaveLength(gaps.length + 1);
      for (const gap of gaps) {
        const at = gap.to - 1;
        const { series } = await owner.history({ from: at, to: at });
        const { tanks } = siteStatusAt(site, (id) => series[id] && lastReadingAt(series[id], at), at);
        expect(tanks.find(({ sensor }) => sensor.id === sensorId)).toMatchObject({
          stale: true,
          ageMs: at - gap.from,
        });
      }
    }
  },
);
