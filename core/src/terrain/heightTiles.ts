import type { Position } from '../maps/geodesy';
import { linear, Mosaic, recordedHeight, type HeightGrid } from './heightGrid';
import { tileCoordinates, type Tile, type TileLayout } from './tiles';

/** Heights come at one zoom, 0.85 m a cell at 45° N, so a point's height never depends on the view. */
export const HEIGHT_ZOOM = 17;
export const HEIGHT_LAYOUT: TileLayout = { cells: 256, margin: 1 };

export function heightTileAt(position: Position): Tile {
  const [x, y] = tileCoordinates(position, HEIGHT_ZOOM);
  return { z: HEIGHT_ZOOM, x: Math.floor(x), y: Math.floor(y) };
}

/** The height at a position, from the grid of its `heightTileAt`. */
export function heightInTile(grid: HeightGrid, position: Position): number | null {
  const [x, y] = tileCoordinates(position, HEIGHT_ZOOM);
  const cellAt = (tiles: number): number => (tiles % 1) * HEIGHT_LAYOUT.cells + HEIGHT_LAYOUT.margin - 0.5;
  const spot = new Mosaic(1, linear);
  spot.add(0, grid, cellAt(x), cellAt(y));
  return recordedHeight(spot.heights()[0]!);
}
