import { centerOf, type Bounds } from '@sugarhouse/core/maps/geodesy';
import {
  linear,
  Mosaic,
  recordedHeight,
  type HeightGrid,
  type Kernel,
} from '@sugarhouse/core/terrain/heightGrid';
import {
  cellCentres,
  overlapOf,
  TILE_POINTS,
  tileSideM,
  type Tile,
  type TileLayout,
} from '@sugarhouse/core/terrain/tiles';
import { locatorFor } from './placement';
import { PyramidReader, topLevelOf } from './pyramid';

/** One file's ground, as far as a viewer may see it. */
export interface Patch {
  id: string;
  pyramid: string;
  bounds: Bounds;
  cellSizeM: number;
  /** Nothing outside this is given out. */
  clip?: Bounds;
}

/** Only every so many cells are projected. Between them the error is far under a cell. */
const KNOT_STEP = 16;
/** The widest kernel's reach, in cells. */
const REACH = 3;

/** The finest level whose cells are not much smaller than a point. It is the same for every tile of a zoom. */
function levelFor({ bounds, cellSizeM }: Patch, zoom: number): number {
  const pointM = tileSideM(centerOf(bounds)[0], zoom) / TILE_POINTS;
  return Math.max(0, Math.floor(Math.log2(pointM / cellSizeM)));
}

function addPatch(
  mosaic: Mosaic,
  reader: PyramidReader,
  patch: Patch,
  lats: number[],
  lons: number[],
  wantedLevel: number,
): void {
  const level = Math.min(wantedLevel, topLevelOf(reader.placement));
  const { cellAt } = locatorFor(reader.placement);
  const last = lats.length - 1;
  const knots = Array.from({ length: Math.ceil(last / KNOT_STEP) + 1 }, (_, at) =>
    Math.min(at * KNOT_STEP, last),
  );
  const cells = knots.flatMap((row) => knots.map((column) => cellAt(lats[row]!, lons[column]!)));
  const [xs, ys] = [0, 1].map((axis) => cells.map((cell) => (cell[axis]! + 0.5) / 2 ** level - 0.5)) as [
    number[],
    number[],
  ];

  const span = (values: number[], count: number): [start: number, length: number] => {
    const start = Math.max(0, Math.floor(Math.min(...values)) - REACH);
    return [start, Math.ceil(Math.min(count / 2 ** level, Math.max(...values) + REACH)) - start];
  };
  const [[left, width], [top, height]] = [
    span(xs, reader.placement.columns),
    span(ys, reader.placement.rows),
  ];
  if (!(width > 0 && height > 0)) return;
  const window = reader.window(level, left, top, width, height);

  /** For each row or column, its place among the knots. */
  const places = lats.map((_, at) => {
    const knot = Math.min(Math.floor(at / KNOT_STEP), knots.length - 2);
    return { knot, part: (at - knots[knot]!) / (knots[knot + 1]! - knots[knot]!) };
  });
  const between = (values: number[], at: number, across: number, down: number): number =>
    (values[at]! * (1 - across) + values[at + 1]! * across) * (1 - down) +
    (values[at + knots.length]! * (1 - across) + values[at + knots.length + 1]! * across) * down;
  const { south = -90, west = -Infinity, north = 90, east = Infinity } = patch.clip ?? {};
  for (let row = 0; row <= last; row++) {
    if (lats[row]! < south || lats[row]! > north) continue;
    const down = places[row]!;
    for (let column = 0; column <= last; column++) {
      if (lons[column]! < west || lons[column]! > east) continue;
      const across = places[column]!;
      const at = down.knot * knots.length + across.knot;
      const x = between(xs, at, across.part, down.part) - left;
      mosaic.add(row * lats.length + column, window, x, between(ys, at, across.part, down.part) - top);
    }
  }
}

function eachPyramid(patches: readonly Patch[], read: (reader: PyramidReader, patch: Patch) => void): void {
  for (const patch of patches) {
    const reader = new PyramidReader(patch.pyramid);
    try {
      read(reader, patch);
    } finally {
      reader.close();
    }
  }
}

export function sampleTile(
  patches: readonly Patch[],
  tile: Tile,
  layout: TileLayout,
  kernel: Kernel,
): HeightGrid {
  const { lats, lons } = cellCentres(tile, layout);
  const mosaic = new Mosaic(lats.length * lons.length, kernel);
  eachPyramid(patches, (reader, patch) =>
    addPatch(mosaic, reader, patch, lats, lons, levelFor(patch, tile.z)),
  );
  return { width: lons.length, height: lats.length, values: mosaic.heights() };
}

/** Null outside every file, and on an empty cell. */
export function elevationAt(patches: readonly Patch[], lat: number, lon: number): number | null {
  const spot = { south: lat, west: lon, north: lat, east: lon };
  const mosaic = new Mosaic(1, linear);
  eachPyramid(
    patches.filter(({ bounds }) => overlapOf(bounds, spot)),
    (reader) => {
      const [x, y] = locatorFor(reader.placement).cellAt(lat, lon);
      const [left, top] = [Math.floor(x), Math.floor(y)];
      mosaic.add(0, reader.window(0, left, top, 2, 2), x - left, y - top);
    },
  );
  return recordedHeight(mosaic.heights()[0]!);
}
