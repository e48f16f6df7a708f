import { boundsOf, distanceM, type Bounds } from '@sugarhouse/core/maps/geodesy';
import type { LatLon } from '@sugarhouse/core/records/map';
import proj4 from 'proj4';

export type Affine = [a: number, b: number, c: number, d: number, e: number, f: number];

/** Where a raster's cells lie on Earth. Columns and rows count from the centre of the first cell. */
export interface Placement {
  columns: number;
  rows: number;
  /** A PROJ string or WKT. */
  crs: string;
  /** x = a + b·column + c·row, y = d + e·column + f·row */
  affine: Affine;
}

export interface Locator {
  cellAt: (lat: number, lon: number) => [column: number, row: number];
  positionOf: (column: number, row: number) => LatLon;
}

export function locatorFor({ crs, affine: [a, b, c, d, e, f] }: Placement): Locator {
  const projection = proj4('WGS84', crs);
  const determinant = b * f - c * e;
  return {
    cellAt(lat, lon) {
      const [x = NaN, y = NaN] = projection.forward([lon, lat]);
      return [(f * (x - a) - c * (y - d)) / determinant, (b * (y - d) - e * (x - a)) / determinant];
    },
    positionOf(column, row) {
      const [lon = NaN, lat = NaN] = projection.inverse([a + b * column + c * row, d + e * column + f * row]);
      return [lat, lon];
    },
  };
}

/** Straight edges curve in latitude and longitude, so each is followed in steps. */
const EDGE_STEPS = 16;

export function footprintOf(placement: Placement): { bounds: Bounds; cellSizeM: number } {
  const { columns, rows } = placement;
  const { positionOf } = locatorFor(placement);
  const at = (across: number, down: number): LatLon => positionOf(across * columns - 0.5, down * rows - 0.5);
  const steps = Array.from({ length: EDGE_STEPS + 1 }, (_, step) => step / EDGE_STEPS);
  const outline = steps.flatMap((part) => [at(part, 0), at(part, 1), at(0, part), at(1, part)]);
  const middle = at(0.5, 0.5);
  const cellAreaM2 =
    distanceM(middle, at(0.5 + 1 / columns, 0.5)) * distanceM(middle, at(0.5, 0.5 + 1 / rows));
  return { bounds: boundsOf(outline)!, cellSizeM: Number(Math.sqrt(cellAreaM2).toPrecision(3)) };
}
