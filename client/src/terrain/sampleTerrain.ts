import { HILLSIDE_BOUNDS, hillsideElevationAt } from '@sugarhouse/core/sample/hillside';
import { patchesUnder } from '@sugarhouse/core/terrain/coverage';
import { recordedHeight } from '@sugarhouse/core/terrain/heightGrid';
import { TILE_POINTS, tileName, type Tile } from '@sugarhouse/core/terrain/tiles';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import { createLocks } from '../store/deviceStorage';
import type { Terrain } from './terrain';
import type { TileCache } from './tileCache';

/** Change the id with the hillside's shape, so that phones draw it again. */
const HILLSIDE = { id: 'hillside-1', bounds: HILLSIDE_BOUNDS };
const inTurn = createLocks();

/** One tile at a time, with a pause between for touches and frames. */
function draw(tile: Tile, pixels: number, units: UnitSystem): Promise<Uint8Array<ArrayBuffer>> {
  return inTurn('draw', async () => {
    const { drawSampleTile } = await import('@sugarhouse/core/terrain/sampleTile');
    await new Promise((resume) => setTimeout(resume));
    return drawSampleTile(tile, pixels, units);
  });
}

const isOnHillside = (tile: Tile): boolean => patchesUnder(tile, [HILLSIDE]).length > 0;

/** The generated hillside, worked out on the device. A browser draws it afresh; a phone's map needs files, kept small. */
export const sampleTerrain = (cache: TileCache, units: UnitSystem): Terrain => ({
  source: 'sample',
  coverage: [HILLSIDE],
  folder: 'sample',
  elevationsAt: async (points) => points.map(([lat, lon]) => recordedHeight(hillsideElevationAt(lat, lon))),
  picture: async (tile) => (isOnHillside(tile) ? draw(tile, 2 * TILE_POINTS, units) : null),
  async keep(kind, tile) {
    const [key, stamp] = [`sample/${kind}/${tileName(tile)}`, `${units} ${HILLSIDE.id}`];
    if (kind === 'heights' || !isOnHillside(tile) || (await cache.stampOf(key)) === stamp) return false;
    await cache.write(key, stamp, await draw(tile, TILE_POINTS, units));
    return true;
  },
});
