import { FINEST_STEP_MS, rollUp, seriesOfReadings, traceOf } from '@sugarhouse/core/monitoring/series';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sugarhouse/core/monitoring/time';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startStandIn } from '../testing/standIn';
import { addSensor, issueKey, linkSite, revokeKey } from './operator';
import { ingest } from './ingest';
import { readHistory } from './history';
import { MAX_WAITING } from './rollUps';
import { makeSite, postReadings } from './testing';
import { requireOwnSite } from './sites';
import { TestOwner } from './testOwner';

const NOW = Date.UTC(2026, 2, 20, 15);
const server = await startStandIn({ now: () => NOW });
afterAll(() => server.close());
const north = (at, value) => ({ sensor: 'north', at, value });

test('a bad or future reading is refused by itself, with the reason', async () => {
  const owner = await TestOwner.on(server);
  const refusals = [
    [north(NOW + 3 * MINUTE_MS, 20), /in the future/],
    [north(NOW / 1000, 20), /count in milliseconds/],
    [north('2026-03-20T10:00:00', 20), /with its zone/],
    [north('2026-02-30T10:00:00Z', 20), /with its zone/],
    [north(NOW, '20'), /"value" must be a number/],
    [north(NOW, null), /"value" must be a number/],
    [north(NOW, -999), /Vacuum of -999 inHg is outside -5 to 32 inHg/],
    [{ sensor: '__proto__', at: NOW, value: 20 }, /no such sensor/],
    [[], /must be an object/],
  ];
  const receipt = await owner.post([
    north('2026-03-20T10:59:00-04:00', 24.5),
    ...refusals.map(([each]) => each),
  ]);
  expect(receipt).toEqual({
    stored: 1,
    repeated: 0,
    refused: refusals.map(([, reason], index) => ({
      index: index + 1,
      reason: expect.stringMatching(reason),
    })),
  });
  expect((await owner.served()).latest).toEqual([
    { sensorId: owner.site.sensorIds.north, at: NOW - MINUTE_MS, value: 24.5 },
  ]);

  const tooMany = await postReadings(server.url, owner.site.key, Array(5001).fill(north(NOW, 20)));
  expect([tooMany.status, (await tooMany.json()).message]).toEqual([
    400,
    expect.stringMatching(/at most 5000/),
  ]);
});

test('a repeat keeps the first value, and a late reading does not become the latest', async () => {
  const owner = await TestOwner.on(server);
  expect(await owner.post([north(NOW, 24), north(NOW, 24)])).toMatchObject({ stored: 1, repeated: 1 });
  expect(await owner.post([north(NOW, 3), north(NOW - HOUR_MS, 22)])).toMatchObject({
    stored: 1,
    repeated: 1,
  });
  const { latest, season } = await owner.served();
  expect(latest).toMatchObject([{ at: NOW, value: 24 }]);
  expect((await owner.history(season)).series[latest[0].sensorId].min).toEqual([22, 24]);
});

test('a large batch is stored once, though its sensors cover different days and it is sent again', async () => {
  const owner = await TestOwner.on(server);
  const batchOf = (sensor, count, endsAt) =>
    Array.from({ length: count }, (_, step) => ({
      sensor,
      at: endsAt - (count - 1 - step) * FINEST_STEP_MS,
      value: 20,
    }));
  const earlier = [...batchOf('north', 300, NOW - HOUR_MS), ...batchOf('pump', 20, NOW - HOUR_MS)];
  expect(await owner.post(earlier)).toMatchObject({ stored: 320, repeated: 0 });
  const later = [...batchOf('north', 400, NOW), ...batchOf('pump', 26, NOW)];
  expect(await owner.post(later)).toMatchObject({ stored: 106, repeated: 320 });
  const { series } = await owner.history({ from: NOW - 4 * DAY_MS, to: NOW });
  expect(['north', 'pump'].map((name) => series[owner.site.sensorIds[name]].last.length)).toEqual([400, 26]);
});

test('readings in other units are stored in inHg, percent and °F', async () => {
  const owner = await TestOwner.on(server, {
    sensors: [
      { name: 'Érable Nord', kind: 'vacuum', unit: 'kpa' },
      { name: 'Tank', kind: 'tankLevel', unit: 'L', full: 4000 },
      { name: 'Air', kind: 'temperature', unit: 'C' },
    ],
  });
  await owner.post(
    Object.entries({ 'erable-nord': 67.7278, tank: 1000, air: 0 }).map(([sensor, value]) => ({
      sensor,
      at: NOW,
      value,
    })),
  );
  expect((await owner.served()).latest.map(({ value }) => value)).toEqual([20, 25, 32]);
});

test('roll-ups are the same in whatever order and batches the readings come, repeats included', async () => {
  const {
    site: { accountId },
  } = await TestOwner.on(server);
  const minutesAgo = fc.oneof(fc.nat(60), fc.integer({ min: 840, max: 960 }), fc.nat(3000));
  const batches = fc.array(
    fc.record({
      ages: fc.array(minutesAgo, { minLength: 1, maxLength: 30, size: 'max' }),
      isLarge: fc.boolean(),
    }),
    { minLength: 1, maxLength: 5 },
  );
  const valueAt = (at) => (((at / MINUTE_MS) * 7919) % 290) / 10;
  await fc.assert(
    fc.asyncProperty(batches, async (posts) => {
      const site = await makeSite(server, accountId);
      const posted = new Set<number>();
      for (const { ages, isLarge } of posts) {
        const readings = ages.map((age) => NOW - age * MINUTE_MS).map((at) => north(at, valueAt(at)));
        for (const { at } of readings) posted.add(at);
        const repeats = Array(isLarge ? MAX_WAITING : 0).fill(readings[0]);
        await ingest(server, site.key, { readings: [...readings, ...repeats] });
      }

      const times = [...posted].sort((a, b) => a - b);
      const current = await requireOwnSite(server.db, accountId, site.id);
      expect(current.rolledUpTo > 0).toBe(posts.some(({ isLarge }) => isLarge));
      for (const [days, stepMs] of [
        [3, FINEST_STEP_MS],
        [60, 2 * HOUR_MS],
        [300, 6 * HOUR_MS],
      ]) {
        // The older row is what a reader holds when a batch lands between its queries.
        for (const row of [current, site]) {
          const history = await readHistory(server.db, row, { from: NOW - days * DAY_MS, to: NOW });
          expect(history.stepMs).toBe(stepMs);
          expect(history.series[site.sensorIds.north]).toEqual(
            rollUp(seriesOfReadings(times, times.map(valueAt)), stepMs),
          );
        }
      }
    }),
    { numRuns: 25 },
  );
});

test('one low reading in a month stays visible on the season timeline', async () => {
  const owner = await TestOwner.on(server);
  const month = Array.from({ length: 4320 }, (_, step) =>
    north(NOW - step * FINEST_STEP_MS, step === 2000 ? 9 : 25),
  );
  await owner.post(month);
  const { season } = await owner.served();
  const trace = traceOf((await owner.history(season)).series[owner.site.sensorIds.north], season);
  expect(trace).toHaveLength(1);
  expect(trace[0].filter(({ min }) => min < 25)).toMatchObject([{ min: 9, max: 25 }]);
  expect((await owner.call('GET', `/history?from=0&to=${NOW}`)).status).toBe(400);
});

test('the timeline covers the latest season, and ends with it once the site is long silent', async () => {
  const owner = await TestOwner.on(server);
  await owner.post([
    north('2024-03-01T13:00:00Z', 24),
    north('2025-02-20T13:00:00Z', 24),
    north('2025-04-10T13:04:00Z', 24),
  ]);
  expect((await owner.served()).season).toEqual({
    from: Date.UTC(2025, 1, 20),
    to: Date.UTC(2025, 3, 10, 13, 10),
  });
  await owner.post([north(NOW - HOUR_MS, 24)]);
  expect((await owner.served()).season).toEqual({ from: Date.UTC(2026, 2, 20), to: NOW });
});

test('no key can write to another site, and no account can see another’s', async () => {
  const [owner, neighbour] = [await TestOwner.on(server), await TestOwner.on(server)];
  const secondSite = await makeSite(server, owner.site.accountId);
  await addSensor(server.db, owner.site, { name: 'Only here', kind: 'vacuum' });
  const aimed = ['only-here', owner.site.sensorIds.north, 'north'].map((sensor) => ({
    sensor,
    at: NOW,
    value: 5,
    siteId: owner.site.id,
  }));
  for (const { key } of [neighbour.site, secondSite])
    expect(await (await postReadings(server.url, key, aimed)).json()).toMatchObject({ stored: 1 });
  const { sites } = await owner.get('/api/sites');
  expect(sites.find(({ id }) => id === owner.site.id).latest).toEqual([]);

  expect((await neighbour.get('/api/sites')).sites.map(({ id }) => id)).toEqual([neighbour.site.id]);
  for (const path of [`/history?from=${NOW}&to=${NOW}`, '/map', '/alerts'])
    expect((await neighbour.call('GET', `/api/sites/${owner.site.id}${path}`)).status).toBe(404);
  const rule = { sensorId: owner.site.sensorIds.north, comparator: 'lt', threshold: 20, enabled: true };
  expect((await neighbour.call('PUT', '/rules/mine', rule)).status).toBe(404);

  expect((await postReadings(server.url, owner.tokens.access_token, aimed)).status).toBe(401);
  const headers = { authorization: `Bearer ${owner.site.key}` };
  expect((await fetch(`${server.url}/api/sites`, { headers })).status).toBe(401);
});

test('a replaced or revoked key stops at once', async () => {
  const { site } = await TestOwner.on(server);
  const statusWith = async (key) => (await postReadings(server.url, key, [north(NOW, 24)])).status;
  const newKey = await issueKey(server.db, site);
  expect([await statusWith(site.key), await statusWith(newKey)]).toEqual([401, 200]);
  await revokeKey(server.db, site);
  expect([await statusWith(newKey), await statusWith('')]).toEqual([401, 401]);
});

test('simulated readings never join real ones', async () => {
  const owner = await TestOwner.on(server);
  await owner.post([north(NOW - 1, 24)]);
  await expect(
    ingest(server, owner.site.key, { readings: [north(NOW, 10)], simulated: true }),
  ).rejects.toThrow(/holds real readings/);
  expect(await owner.served()).toMatchObject({ simulated: false, latest: [{ value: 24 }] });
});

test('a site linked to another account takes its readings, and leaves rules and consent behind', async () => {
  const [seller, buyer] = [await TestOwner.on(server), await TestOwner.on(server)];
  await seller.setRule('north', 'lt', 20);
  await seller.call('PUT', '/consent', { publicName: 'A hill', showsNames: true });
  await seller.post([north(NOW, 18)]);
  await linkSite(server.db, seller.site, buyer.site.accountId);

  expect((await seller.get('/api/sites')).sites).toEqual([]);
  const site = (await buyer.get('/api/sites')).sites.find(({ id }) => id === seller.site.id);
  expect(site).toMatchObject({ latest: [{ value: 18 }], setup: { consent: null } });
  expect(await buyer.get(`/api/sites/${site.id}/alerts`)).toEqual({ rules: [], fired: [] });
  expect(
    Object.keys((await buyer.get(`/api/sites/${site.id}/history?from=${NOW}&to=${NOW}`)).series),
  ).toHaveLength(1);
});
