import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { HILLSIDE_BOUNDS } from '../sample/hillside';
import { centerOf } from '../maps/geodesy';
import { heightTileAt } from './heightTiles';
import { packHeights, unpackHeights } from './packing';
import { drawSampleTile } from './sampleTile';
import { shadeTile, shadingLayout } from './shading';
import { SLOPE_TINTS } from './style';
import { cellCentres, tileBounds, tilesIn, tileSideM } from './tiles';

const layout = shadingLayout(256);
const TILE = heightTileAt([44.5, -72.8]);

function shade(heightAt, system = 'metric', tile = TILE) {
  const { lats, lons } = cellCentres(tile, layout);
  const values = Float32Array.from(lats.flatMap((lat) => lons.map((lon) => heightAt(lat, lon))));
  const pixels = shadeTile({ width: lons.length, height: lats.length, values }, tile, layout, system);
  return (x, y) => [...pixels.subarray(4 * (y * 256 + x), 4 * (y * 256 + x + 1))];
}

/** Rises eastwards from `fromM` at the tile's west edge. */
const ramp = (fromM, riseM) => (_lat, lon) => {
  const { west, east } = tileBounds(TILE);
  return fromM + (riseM * (lon - west)) / (east - west);
};
const darkColumns = (pixelAt, y) =>
  Array.from({ length: 254 }, (_, x) => x + 1).filter(
    (x) => pixelAt(x, y)[1] < Math.min(pixelAt(x - 1, y)[1], pixelAt(x + 1, y)[1] + 1, 200),
  );

test('packed heights come back within 2 mm, and empty cells stay empty', () => {
  const cell = fc.oneof(fc.constant(NaN), fc.float({ min: -500, max: 9000, noNaN: true }));
  fc.assert(
    fc.property(fc.array(cell, { minLength: 25, maxLength: 25 }), (cells) => {
      const { values, width } = unpackHeights(
        packHeights({ width: 5, height: 5, values: Float32Array.from(cells) }),
      );
      return (
        width === 5 &&
        cells.every((value, at) =>
          Number.isNaN(value) ? Number.isNaN(values[at]) : Math.abs(values[at] - value) < 0.002,
        )
      );
    }),
  );
});

test('a place lies in its tile, numbered as web maps number them', () => {
  expect(tilesIn({ south: 51.5, north: 51.5, west: -0.12, east: -0.12 }, 10)).toEqual([
    { z: 10, x: 511, y: 340 },
  ]);
  expect(tileSideM(45, 15) / 256).toBeCloseTo(3.4, 1);
});

test('contours lie at round heights in the chosen units', () => {
  // A metre every 32 pixels: 402, 404 and so on, or 1,320 ft (402.34 m) and 1,330 ft (405.38 m).
  const ground = ramp(400.5 - 1 / 64, 8);
  expect(darkColumns(shade(ground), 3)).toEqual([48, 112, 176, 240]);
  expect(darkColumns(shade(ground, 'us'), 3)).toEqual([59, 156, 254]);
});

test('level ground has the flat tint and no contour, even at a contour’s height; no ground is clear', () => {
  expect(shade(() => 400)(128, 128)).toEqual([...SLOPE_TINTS[0].color, 255]);
  expect(shade(() => NaN)(128, 128)[3]).toBe(0);
});

test('a slope facing the north-west sun is lighter than one facing away', () => {
  expect(shade(ramp(401, 40))(0, 3)[1]).toBeGreaterThan(shade(ramp(401, -40))(0, 3)[1] + 20);
});

test('neighbouring tiles meet without a seam', () => {
  // Ground that is its own mirror image about the shared edge, but for a tilt along it, is tinted and inked alike on both sides.
  const { east, south } = tileBounds(TILE);
  const ground = (lat, lon) => 400 + (lat - south) * 20_000 + Math.cos((lon - east) * 5000);
  const [left, right] = [shade(ground), shade(ground, 'metric', { ...TILE, x: TILE.x + 1 })];
  for (let y = 0; y < 256; y++) expect(Math.abs(left(255, y)[1] - right(0, y)[1])).toBeLessThanOrEqual(1);
});

test('the sample’s tile is a PNG with a labelled contour', async () => {
  const png = drawSampleTile(heightTileAt(centerOf(HILLSIDE_BOUNDS)), 256, 'us');
  const { channels, isOpaque } = await sharp(png).stats();
  expect(isOpaque).toBe(true);
  // Only lettering is this dark.
  expect(channels[0].min).toBeLessThan(90);
});
