import type { Bounds, Position } from '../maps/geodesy';

/** A Web Mercator tile, numbered as Leaflet and Google number them. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** A tile's side on the screen, in points. */
export const TILE_POINTS = 256;
export const MIN_TERRAIN_ZOOM = 8;
export const MAX_TERRAIN_ZOOM = 19;

const EQUATOR_M = 40_075_016.686;
const RADIANS = Math.PI / 180;

export const tileName = ({ z, x, y }: Tile): string => `${z}/${x}/${y}`;

/** A place in tile numbers, with the fractions. */
export const tileCoordinates = ([lat, lon]: Position, z: number): [x: number, y: number] => [
  (lon / 360 + 0.5) * 2 ** z,
  (0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI)) * 2 ** z,
];

export const longitudeAt = (x: number, z: number): number => (x / 2 ** z - 0.5) * 360;
export const latitudeAt = (y: number, z: number): number =>
  Math.atan(Math.sinh((0.5 - y / 2 ** z) * 2 * Math.PI)) / RADIANS;

/** The ground that one side of a tile spans. */
export const tileSideM = (lat: number, z: number): number => (EQUATOR_M * Math.cos(lat * RADIANS)) / 2 ** z;

/** `margin` is a fraction of the tile's side. */
export const tileBounds = ({ z, x, y }: Tile, margin = 0): Bounds => ({
  south: latitudeAt(y + 1 + margin, z),
  west: longitudeAt(x - margin, z),
  north: latitudeAt(y - margin, z),
  east: longitudeAt(x + 1 + margin, z),
});

export function overlapOf(one: Bounds, other: Bounds): Bounds | null {
  const [south, north] = [Math.max(one.south, other.south), Math.min(one.north, other.north)];
  const [west, east] = [Math.max(one.west, other.west), Math.min(one.east, other.east)];
  return south <= north && west <= east ? { south, west, north, east } : null;
}

function rangeOf({ south, west, north, east }: Bounds, z: number): [number, number, number, number] {
  const onEarth = (value: number): number => Math.min(2 ** z - 1, Math.max(0, Math.floor(value)));
  const [left, top] = tileCoordinates([north, west], z);
  const [right, bottom] = tileCoordinates([south, east], z);
  return [onEarth(left), onEarth(top), onEarth(right), onEarth(bottom)];
}

export function countTiles(bounds: Bounds, z: number): number {
  const [left, top, right, bottom] = rangeOf(bounds, z);
  return (right - left + 1) * (bottom - top + 1);
}

/** The tiles that cover `bounds`, from the middle outwards. */
export function tilesIn(bounds: Bounds, z: number): Tile[] {
  const [left, top, right, bottom] = rangeOf(bounds, z);
  const tiles: Tile[] = [];
  for (let y = top; y <= bottom; y++) for (let x = left; x <= right; x++) tiles.push({ z, x, y });
  const offCentre = ({ x, y }: Tile): number => Math.hypot(2 * x - left - right, 2 * y - top - bottom);
  return tiles.sort((one, other) => offCentre(one) - offCentre(other));
}

/** How a tile is sampled: `cells` across, and `margin` more on every side, so that neighbours agree at their edge. */
export interface TileLayout {
  cells: number;
  margin: number;
}

/** The latitude of each row of cell centres, and the longitude of each column. */
export function cellCentres(
  { z, x, y }: Tile,
  { cells, margin }: TileLayout,
): { lats: number[]; lons: number[] } {
  const fractions = Array.from({ length: cells + 2 * margin }, (_, at) => (at - margin + 0.5) / cells);
  return {
    lats: fractions.map((fraction) => latitudeAt(y + fraction, z)),
    lons: fractions.map((fraction) => longitudeAt(x + fraction, z)),
  };
}
