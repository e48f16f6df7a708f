import type { Bounds, Position } from '../maps/geodesy';
import type { LatLon } from '../records/map';

/** A cell is at most 0.7 m on a side at fineness 0, so no point moves as far as 0.5 m. */
const CELLS_PER_DEGREE = 160_000;
/** Each grid rounds differently, so small steps give many tries for few extra bits. */
export const STEPS_PER_HALVING = 8;
export const FINEST_ACROSS = 79;
/** Height steps by fineness. At the coarsest, no height moves more than 0.08 m. */
const HEIGHT_STEPS_MM = [160, 80, 40, 10, 1];
export const FINEST_UP = HEIGHT_STEPS_MM.length - 1;
/** The ends of a line give its drop, so they are kept to the centimetre at least. */
const END_STEP_MM = 10;

export interface Fineness {
  across: number;
  up: number;
}

export type Cell = [row: number, column: number];

/** How many sixteenths of a cell's height in degrees make its width, which keeps cells about square. */
export function stretchFor(bounds: Bounds | null): number {
  const nearestEquator = bounds ? Math.max(0, bounds.south, -bounds.north) : 0;
  return Math.floor(16 / Math.cos((nearestEquator * Math.PI) / 180));
}

export interface Grid {
  cellOf: (position: Position) => Cell;
  positionOf: (cell: Cell) => LatLon;
}

export function gridOf(stretch: number, across: number): Grid {
  const step = 1 + (across % STEPS_PER_HALVING) / STEPS_PER_HALVING;
  const rows = CELLS_PER_DEGREE * step * 2 ** Math.floor(across / STEPS_PER_HALVING);
  const columns = (rows * 16) / stretch;
  return {
    cellOf: ([lat, lon]) => [Math.round(lat * rows), Math.round(lon * columns)],
    positionOf: ([row, column]) => [row / rows, Math.max(-180, Math.min(180, column / columns))],
  };
}

/** The step in millimetres for the height of point `index` of `count`. */
export function heightStepMm(up: number, index: number, count: number): number {
  const step = HEIGHT_STEPS_MM[up]!;
  return index === 0 || index === count - 1 ? Math.min(step, END_STEP_MM) : step;
}

export const stepsIn = (elevM: number, stepMm: number): number => Math.round((elevM * 1000) / stepMm);
