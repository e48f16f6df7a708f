import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { destination, localPlane } from '@sugarhouse/core/maps/geodesy';
import { linear, smooth } from '@sugarhouse/core/terrain/heightGrid';
import { HEIGHT_LAYOUT, heightInTile, heightTileAt } from '@sugarhouse/core/terrain/heightTiles';
import { cellCentres } from '@sugarhouse/core/terrain/tiles';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { convert } from './convert';
import { elevationAt, sampleTile } from './sampling';
import { GEO_KEY, testRaster } from './testRaster';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'sugarhouse-terrain-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

const center = [44.5, -72.8];
const plane = localPlane(center);
/** Steep enough that half a cell out of place shows. */
function ground(lat, lon) {
  const [east, north] = plane.toXY([lat, lon]);
  return 400 + 0.5 * east + 0.3 * north + 3 * Math.sin(east / 30);
}
const inFeet = (lat, lon) => ground(lat, lon) / 0.3048;
const raster = (options = {}) => testRaster({ center, valueAt: ground, ...options });

async function add(bytes, heightUnit?) {
  const id = randomUUID();
  const [geoTiff, pyramid] = [`${folder}/${id}.tif`, `${folder}/${id}.heights`];
  fs.writeFileSync(geoTiff, bytes);
  return { id, pyramid, ...(await convert({ geoTiff, pyramid, heightUnit }, () => undefined)) };
}

const onDevice = (patches, position) =>
  heightInTile(sampleTile(patches, heightTileAt(position), HEIGHT_LAYOUT, linear), position);
const projected = (code, more = {}) => ({ [GEO_KEY.model]: 1, [GEO_KEY.projected]: code, ...more });
const NAD83 = '+datum=NAD83';
const VERMONT_FEET = `+proj=tmerc +lat_0=42.5 +lon_0=-72.5 +k=0.999964286 +x_0=500000.00001016 +units=us-ft ${NAD83}`;
const statePlane = (more = {}) => ({
  crs: VERMONT_FEET,
  cellSize: 6,
  valueAt: inFeet,
  geoKeys: projected(5646, { [GEO_KEY.linearUnit]: 9003, ...more }),
});

test.each(
  Object.entries({
    UTM: {},
    'big-endian strips': { isBigEndian: true, cells: 300 },
    'UTM that also names its geographic system': {
      geoKeys: projected(26918, { [GEO_KEY.geographic]: 4269 }),
    },
    'pixel-is-point': { geoKeys: projected(26918, { [GEO_KEY.raster]: 2 }) },
    Albers: {
      crs: `+proj=aea +lat_0=23 +lon_0=-96 +lat_1=29.5 +lat_2=45.5 ${NAD83}`,
      geoKeys: projected(6350),
    },
    MTM: { crs: `+proj=tmerc +lon_0=-73.5 +k=0.9999 +x_0=304800 ${NAD83}`, geoKeys: projected(2950) },
    'Canada Lambert': {
      crs: `+proj=lcc +lat_0=49 +lon_0=-95 +lat_1=49 +lat_2=77 ${NAD83}`,
      geoKeys: projected(3979),
    },
    'Michigan GeoRef': {
      crs: `+proj=omerc +no_uoff +lat_0=45.3091666666667 +lonc=-86 +alpha=337.25556 +gamma=337.25556 +k=0.9996 +x_0=2546731.496 +y_0=-4354009.816 ${NAD83}`,
      geoKeys: projected(3078),
    },
    degrees: {
      crs: 'WGS84',
      cellSize: 1 / 32_400,
      geoKeys: { [GEO_KEY.model]: 2, [GEO_KEY.geographic]: 4269 },
    },
    'state plane, feet in the band': { ...statePlane(), band: { UNITTYPE: 'US survey foot' } },
    'state plane, feet by vertical system': statePlane({ [GEO_KEY.vertical]: 6360 }),
    'state plane, feet over a metric vertical system': statePlane({
      [GEO_KEY.vertical]: 5703,
      [GEO_KEY.verticalUnit]: 9003,
    }),
    'state plane with no unit key, heights in metres': {
      ...statePlane(),
      geoKeys: projected(5646),
      valueAt: ground,
      band: { UNITTYPE: 'metre' },
    },
    'scaled values': {
      valueAt: (lat, lon) => (ground(lat, lon) - 100) * 10,
      band: { SCALE: '0.1', OFFSET: '100' },
    },
  }),
)('reads %s', async (_name, options) => {
  const patches = [await add(raster(options))];
  for (let bearing = 0; bearing < 360; bearing += 50) {
    const position = destination(center, bearing, 20 + bearing / 3);
    expect(elevationAt(patches, ...position)).toBeCloseTo(ground(...position), 1);
    expect(onDevice(patches, position)).toBeCloseTo(ground(...position), 1);
  }
  expect(elevationAt(patches, ...destination(center, 0, 2000))).toBeNull();
});

test('a file in feet that names no height unit is asked about, not guessed', async () => {
  await expect(add(raster(statePlane()))).rejects.toThrow('Say whether its heights are in feet or metres.');
  expect(elevationAt([await add(raster(statePlane()), 'feet')], ...center)).toBeCloseTo(400, 1);
});

test.each([
  ['-9999', -9999],
  ['nan', NaN],
  ['-3.4028234663852886e+38', -3.4028234663852886e38],
  ['-99.9', -99.9],
  ['', 0],
])('a cell holding nodata "%s" is null and spoils no neighbour', async (noData, empty) => {
  const valueAt = (lat, lon) => (Math.hypot(...plane.toXY([lat, lon])) < 1 ? empty : 400);
  const patches = [await add(raster({ cells: 21, noData, valueAt }))];
  expect([0, 0.9, 1.2, 3].map((metres) => elevationAt(patches, ...destination(center, 90, metres)))).toEqual([
    null,
    null,
    400,
    400,
  ]);
});

describe('several files', () => {
  const worstError = (patches, tile, layout, kernel) => {
    const { lats, lons } = cellCentres(tile, layout);
    const { values, width } = sampleTile(patches, tile, layout, kernel);
    return values.reduce(
      (worst, value, at) =>
        Math.max(worst, Math.abs(value - ground(lats[Math.floor(at / width)], lons[at % width]))),
      0,
    );
  };

  test('abutting files leave no seam', async () => {
    const patches = [
      await add(raster({ cells: 300, shift: -150 })),
      await add(raster({ cells: 300, shift: 150 })),
    ];
    expect(worstError(patches, heightTileAt(center), HEIGHT_LAYOUT, smooth)).toBeLessThan(0.02);
  });

  test('the first gives the height, and the next fills in around it', async () => {
    const patches = [
      await add(raster({ cells: 20, valueAt: () => 500 })),
      await add(raster({ cellSize: 10, valueAt: () => 300 })),
    ];
    expect([0, 100].map((metres) => elevationAt(patches, ...destination(center, 0, metres)))).toEqual([
      500, 300,
    ]);
  });

  test('the coarser levels keep the ground in place', async () => {
    const { x, y } = heightTileAt(center);
    const patch = await add(raster({ cells: 1000 }));
    expect(worstError([patch], { z: 15, x: x >> 2, y: y >> 2 }, HEIGHT_LAYOUT, linear)).toBeLessThan(0.05);
  });
});

describe('refusals', () => {
  const photo = () =>
    sharp({ create: { width: 9, height: 9, channels: 3, background: 'green' } })
      .tiff()
      .toBuffer();
  let cell = 0;
  test.each([
    ['is not a GeoTIFF', () => 'lat,lon,height'],
    ['is not a GeoTIFF', () => ''],
    ['is a zip', () => 'PK\x03\x04'],
    ['is a colour picture', photo],
    ['is an 8-bit picture', () => raster({ bits: 8 })],
    ['is cut short', () => raster().subarray(0, 90_000)],
    ['is damaged', () => raster().subarray(0, 8)],
    ['has an unknown projection (EPSG:1234)', () => raster({ geoKeys: projected(1234) })],
    ['has an unknown projection', () => raster({ geoKeys: { [GEO_KEY.model]: 1 } })],
    ['is on an older datum (EPSG:26718)', () => raster({ geoKeys: projected(26718) })],
    ['has coordinates that do not fit', () => raster({ geoKeys: { [GEO_KEY.geographic]: 4326 } })],
    ['holds values in “degree”', () => raster({ band: { UNITTYPE: 'degree' } })],
    ['holds no heights', () => raster({ valueAt: () => -9999 })],
    ['is not elevation: its values jump', () => raster({ valueAt: () => 1 + ((cell++ * 137) % 360) })],
  ])('%s', async (cause, make) => {
    await expect(add(await make())).rejects.toThrow(cause);
  });

  test('a file with a mangled header is read or refused, never a fault', async () => {
    const clean = raster({ cells: 8 });
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 4, max: 300 }), fc.nat(255), async (at, byte) => {
        const mangled = Buffer.from(clean).fill(byte, at, at + 1);
        await add(mangled).catch((error) => expect(error).toMatchObject({ statusCode: 422 }));
      }),
    );
  });
});

const REAL = path.resolve(import.meta.dirname, '../../../../shared/data/terrain');

test
  .skipIf(!fs.existsSync(REAL))
  .each(['hubbard-brook-ws3-1m', 'harvard-forest-4m', 'harvard-forest-reprojected-ftus'])(
  'the check points of %s are within 0.3 m',
  async (name) => {
    const patches = [await add(fs.readFileSync(`${REAL}/${name}.tif`))];
    for (const { lat, lon, elevM } of JSON.parse(fs.readFileSync(`${REAL}/${name}.checkpoints.json`, 'utf8'))
      .points) {
      expect(Math.abs(elevationAt(patches, lat, lon) - elevM)).toBeLessThan(0.02);
      expect(Math.abs(onDevice(patches, [lat, lon]) - elevM)).toBeLessThan(0.3);
    }
  },
);
