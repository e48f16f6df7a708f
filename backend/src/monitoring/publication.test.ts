import { aLoad, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { newArea, newLine, newMap, newPin } from '@sugarhouse/core/maps/makers';
import { areaSchema, lineSchema, mapSchema, pinSchema } from '@sugarhouse/core/records/map';
import { afterAll, afterEach, expect, test } from 'vitest';
import { Commit } from '../sync/commit';
import { convert } from '../terrain/convert';
import { Intake } from '../terrain/intake';
import { testRaster } from '../terrain/testRaster';
import { startStandIn } from '../testing/standIn';
import fs from 'node:fs';
import { deleteAccount } from '../accounts/deleteAccount';
import { publish, withdraw } from './publication';
import { TestOwner } from './testOwner';

const server = await startStandIn();
afterAll(() => server.close());
afterEach(() => withdraw(server.db));

const FAMILY = 'Tamarack';
const NOTE = 'key under the mat';
const center = [44.5, -72.8];
const points = [
  [...center, 400],
  [44.5005, -72.8, 410],
];
const pin = (id, type) =>
  newPin({ id, mapId: 'woods', type, lat: 44.5, lon: -72.8, name: `${FAMILY} ${id}`, note: NOTE });

async function ownerWithWoods({ showsNames = false } = {}) {
  const owner = await TestOwner.on(server, {
    name: `${FAMILY} farm`,
    sensors: [
      { name: `${FAMILY} north`, channel: 'north', kind: 'vacuum' },
      { name: `${FAMILY} tank`, channel: 'tank', kind: 'tankLevel' },
    ],
  });
  await Commit.run(server.db, owner.site.accountId, server.now(), (commit) =>
    commit.save([
      aSupplier({ name: NOTE }),
      aLoad({ note: NOTE }),
      newMap({ id: 'woods', name: `${FAMILY} farm` }),
      newMap({ id: 'other', name: NOTE }),
      { ...newLine({ id: 'line', mapId: 'woods', name: `${FAMILY} line`, points }), laterField: NOTE },
      newLine({ id: 'elsewhere', mapId: 'other', name: NOTE, points }),
      pin('tank', 'tank'),
      pin('house', 'other'),
      newArea({
        id: 'area',
        mapId: 'woods',
        name: `${FAMILY} lot`,
        polygon: [center, [44.5005, -72.8], [44.5, -72.8005]],
      }),
    ]),
  );
  await owner.call('PUT', '/map', { mapId: 'woods' });
  await owner.call('PUT', `/sensors/${owner.site.sensorIds.north}/place`, { lineId: 'line', pinId: null });
  await owner.call('PUT', '/consent', { publicName: 'A Vermont hillside', showsNames });
  await owner.post([{ sensor: 'north', at: Date.now(), value: 24 }]);
  return owner;
}

const asGuest = (path) => fetch(`${server.url}/api/sample${path}`);
const guestPaths = ({ id }) => [
  `/sites/${id}/map`,
  `/sites/${id}/history?from=${Date.now() - 60_000}&to=${Date.now()}`,
  '/terrain/coverage',
];
const seenByGuest = (site) =>
  Promise.all(['/sites', ...guestPaths(site)].map(async (path) => (await asGuest(path)).json()));

async function expectHidden(site) {
  expect((await (await asGuest('/sites')).json()).sites).toEqual([]);
  for (const path of guestPaths(site)) expect((await asGuest(path)).status).toBe(404);
}

test('a sensor is tied only to its own site’s map, and another map unties it', async () => {
  const owner = await ownerWithWoods();
  const tie = async (place) =>
    (
      await owner.call('PUT', `/sensors/${owner.site.sensorIds.tank}/place`, {
        lineId: null,
        pinId: null,
        ...place,
      })
    ).status;
  expect([
    await tie({ lineId: 'elsewhere' }),
    await tie({ pinId: 'line' }),
    await tie({ pinId: 'tank' }),
  ]).toEqual([404, 404, 200]);
  expect((await owner.served()).sensors).toMatchObject([{ lineId: 'line' }, { pinId: 'tank' }]);
  await owner.call('PUT', '/map', { mapId: 'other' });
  expect((await owner.served()).sensors).toMatchObject([{ lineId: null }, { pinId: null }]);
});

test('guests get the readings and the map, and nothing that names the owner', async () => {
  const { site, tokens } = await ownerWithWoods();
  await expectHidden(site);
  await publish(server.db, site);

  const seen = await seenByGuest(site);
  const [{ sites }, { map, lines, pins, areas }, history] = seen;
  expect(sites).toMatchObject([
    {
      name: 'A Vermont hillside',
      sensors: [{ name: 'Line 1', lineId: 'line' }, { name: 'Tank 1' }],
      latest: [{ value: 24 }],
    },
  ]);
  expect(sites[0].setup).toBeUndefined();
  expect(history.series[site.sensorIds.north].last).toEqual([24]);
  expect([
    mapSchema.parse(map),
    ...lineSchema.array().parse(lines),
    ...pinSchema.array().parse(pins),
    ...areaSchema.array().parse(areas),
  ]).toMatchObject([
    { name: 'A Vermont hillside' },
    { name: 'Line 1', points },
    { type: 'tank', note: '' },
    { name: 'Area 1' },
  ]);
  for (const secret of [
    FAMILY,
    NOTE,
    'house',
    site.key,
    ...['accountId', 'email', 'deviceId'].map((key) => tokens.session[key]),
  ])
    expect(JSON.stringify(seen)).not.toContain(secret);
  expect((await asGuest(`/sites/${site.id}/alerts`)).status).toBe(404);
});

test('names show where the owner allows them; notes and the site’s own name never do', async () => {
  const { site } = await ownerWithWoods({ showsNames: true });
  await publish(server.db, site);
  const seen = JSON.stringify(await seenByGuest(site));
  expect(seen).toMatch(/Tamarack north.*Tamarack line/);
  expect(seen).not.toMatch(new RegExp(`${NOTE}|farm|house`));
});

test('guests see a changed map, and lose the names, at once', async () => {
  const owner = await ownerWithWoods({ showsNames: true });
  const { site } = owner;
  const seen = async () => JSON.stringify(await seenByGuest(site));
  await publish(server.db, site);
  expect(await seen()).toContain(`${FAMILY} line`);
  await Commit.run(server.db, site.accountId, server.now(), (commit) =>
    commit.save([newLine({ id: 'line', mapId: 'woods', name: `${FAMILY} ridge`, points })]),
  );
  expect(await seen()).toContain(`${FAMILY} ridge`);
  await owner.call('PUT', '/consent', { publicName: 'A Vermont hillside', showsNames: false });
  expect(await seen()).not.toContain(FAMILY);
});

test('guests get the owner’s terrain around the map, and none beyond', async () => {
  const { site } = await ownerWithWoods();
  const intake = new Intake(server, site.accountId, `${FAMILY}.tif`);
  await intake.begin();
  fs.writeFileSync(intake.paths.upload, testRaster({ center, cells: 200, cellSize: 10, valueAt: () => 400 }));
  const { bounds: whole } = await intake.read(convert, intake.paths.upload);
  await publish(server.db, site);

  const coverage = await (await asGuest('/terrain/coverage')).json();
  expect(JSON.stringify(coverage)).not.toMatch(new RegExp(`${FAMILY}|${site.accountId}`));
  expect(whole.south).toBeLessThan(44.495);
  expect(coverage[0].bounds.south).toBeCloseTo(44.5 - 200 / 111_100, 4);
});

test('publishing needs consent, and shows one site at a time', async () => {
  const [first, second, unasked] = [
    await ownerWithWoods(),
    await ownerWithWoods(),
    await TestOwner.on(server),
  ];
  await publish(server.db, first.site);
  await publish(server.db, second.site);
  await expect(publish(server.db, unasked.site)).rejects.toThrow(/has not consented/);
  expect((await (await asGuest('/sites')).json()).sites.map(({ id }) => id)).toEqual([second.site.id]);
  expect((await asGuest(guestPaths(first.site)[0])).status).toBe(404);
  expect((await second.served()).setup.isPublished).toBe(true);
});

test.each([
  ['the operator withdraws it', () => withdraw(server.db)],
  ['its account is deleted', ({ site }) => deleteAccount(server, site.accountId)],
  [
    'its owner takes consent back, even if they give it again',
    async (owner) => {
      await owner.call('DELETE', '/consent');
      await owner.call('PUT', '/consent', { publicName: 'Again', showsNames: false });
    },
  ],
])('a published site is gone at once when %s', async (_how, takeDown) => {
  const owner = await ownerWithWoods();
  await publish(server.db, owner.site);
  expect((await seenByGuest(owner.site))[0].sites).toHaveLength(1);
  await takeDown(owner);
  await expectHidden(owner.site);
});
