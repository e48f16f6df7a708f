import { linear, smooth } from '@sugarhouse/core/terrain/heightGrid';
import { HEIGHT_LAYOUT } from '@sugarhouse/core/terrain/heightTiles';
import { packHeights } from '@sugarhouse/core/terrain/packing';
import { shadeTile, shadingLayout } from '@sugarhouse/core/terrain/shading';
import { TILE_POINTS, type Tile } from '@sugarhouse/core/terrain/tiles';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import sharp from 'sharp';
import { sampleTile, type Patch } from './sampling';

export interface TileJob {
  /** Packed heights, or a picture with contours in that system's units. */
  layer: 'heights' | UnitSystem;
  tile: Tile;
  patches: Patch[];
}

/** Two pixels to a point keeps contours and their labels sharp on a phone. */
const PICTURE = shadingLayout(2 * TILE_POINTS);

export async function drawTile({ layer, tile, patches }: TileJob): Promise<Uint8Array> {
  if (layer === 'heights') return packHeights(sampleTile(patches, tile, HEIGHT_LAYOUT, linear));
  const pixels = shadeTile(sampleTile(patches, tile, PICTURE, smooth), tile, PICTURE, layer);
  return sharp(pixels, { raw: { width: PICTURE.cells, height: PICTURE.cells, channels: 4 } })
    .webp({ quality: 84, effort: 1 })
    .toBuffer();
}
