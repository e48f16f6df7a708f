import { padBounds, type Bounds } from '@sugarhouse/core/maps/geodesy';
import type { Coverage } from '@sugarhouse/core/terrain/coverage';
import { HEIGHT_ZOOM } from '@sugarhouse/core/terrain/heightTiles';
import {
  countTiles,
  MAX_TERRAIN_ZOOM,
  MIN_TERRAIN_ZOOM,
  overlapOf,
  tileName,
  tileSideM,
  tilesIn,
  type Tile,
} from '@sugarhouse/core/terrain/tiles';
import type { TileKind } from './terrain';

export interface AreaPlan {
  tiles: [kind: TileKind, tile: Tile][];
}

const MAX_TILES = 4000;
/** Lines get extended, so some ground beyond the map is saved with it. */
const MARGIN_M = 150;
/** At each zoom, a phone's screen around the map is filled too. */
const MARGIN_TILES = 2;
/** Pictures and heights of 1 m lidar both come to about this. */
export const TYPICAL_TILE_BYTES = 35_000;

/** The tiles that show and measure `bounds` with no signal. A large area goes without its closest views, and a vast one gives null. */
export function planArea(bounds: Bounds, coverage: Coverage): AreaPlan | null {
  const tiles: AreaPlan['tiles'] = [];
  function add(kind: TileKind, zoom: number): boolean {
    const margin = kind === 'pictures' ? MARGIN_TILES * tileSideM(bounds.south, zoom) : 0;
    const wanted = padBounds(bounds, Math.max(MARGIN_M, margin));
    const parts = coverage.flatMap((patch) => overlapOf(patch.bounds, wanted) ?? []);
    if (parts.some((part) => countTiles(part, zoom) > MAX_TILES)) return false;
    const level = new Map(parts.flatMap((part) => tilesIn(part, zoom)).map((tile) => [tileName(tile), tile]));
    if (tiles.length + level.size > MAX_TILES) return false;
    level.forEach((tile) => tiles.push([kind, tile]));
    return true;
  }

  if (!add('heights', HEIGHT_ZOOM)) return null;
  let zoom = MIN_TERRAIN_ZOOM;
  while (zoom <= MAX_TERRAIN_ZOOM && add('pictures', zoom)) zoom++;
  return zoom >= HEIGHT_ZOOM ? { tiles } : null;
}
