import type { Position } from '../maps/geodesy';
import { MAX_POINTS, type LinePoint } from '../records/map';
import { FINEST_ACROSS, FINEST_UP, gridOf, heightStepMm, stepsIn, type Cell, type Fineness } from './grid';
import { ShareProblem } from './problems';
import { ByteReader, unzigzag, writeVarints, zigzag } from './varints';

export const MAX_SHARED_POINTS = 200_000;
const UNKNOWN_HEIGHT = 0;

/** The points of one line, pin or area. */
export interface Shape {
  points: readonly LinePoint[];
  fineness: Fineness;
}

/** A shape is expected to start where the one before it did, and then to go straight on. */
function expectedCell(cells: readonly Cell[], index: number, start: Cell): Cell {
  const [before, last] = [cells[index - 2], cells[index - 1]];
  if (!last) return start;
  return before ? [2 * last[0] - before[0], 2 * last[1] - before[1]] : last;
}

/** Ground is expected to keep its slope. Past an unknown height, or into a new shape, it is expected to stay level. */
function expectedHeightMm(heights: readonly (number | null)[], lastKnownMm: number): number {
  const [before, last] = [heights.at(-2), heights.at(-1)];
  return before == null || last == null ? lastKnownMm : 2 * last - before;
}

/** Two streams of small numbers: how far each place, and each height, is from the one expected. */
export function writeShapes(shapes: readonly Shape[], stretch: number): [Uint8Array, Uint8Array] {
  const places: number[] = [];
  const heights: number[] = [];
  let start: Position = [0, 0];
  let lastHeightMm = 0;
  for (const { points, fineness } of shapes) {
    const grid = gridOf(stretch, fineness.across);
    const cells = points.map(grid.cellOf);
    const startCell = grid.cellOf(start);
    places.push(points.length, fineness.across + (FINEST_ACROSS + 1) * fineness.up);
    cells.forEach(([row, column], index) => {
      const expected = expectedCell(cells, index, startCell);
      places.push(zigzag(row - expected[0]), zigzag(column - expected[1]));
    });
    start = grid.positionOf(cells[0]!);

    const sent: (number | null)[] = [];
    points.forEach(([, , elevM], index) => {
      const stepMm = heightStepMm(fineness.up, index, points.length);
      const expected = Math.round(expectedHeightMm(sent, lastHeightMm) / stepMm);
      const steps = elevM === null ? null : stepsIn(elevM, stepMm);
      heights.push(steps === null ? UNKNOWN_HEIGHT : 1 + zigzag(steps - expected));
      sent.push(steps === null ? null : (lastHeightMm = steps * stepMm));
    });
  }
  return [writeVarints(places), writeVarints(heights)];
}

export function readShapes(placeBytes: Uint8Array, heightBytes: Uint8Array, stretch: number): LinePoint[][] {
  const [places, heights] = [new ByteReader(placeBytes), new ByteReader(heightBytes)];
  const shapes: LinePoint[][] = [];
  let room = MAX_SHARED_POINTS;
  let start: Position = [0, 0];
  let lastHeightMm = 0;

  function readHeightsM(count: number, up: number): (number | null)[] {
    const read: (number | null)[] = [];
    for (let index = 0; index < count; index++) {
      const stepMm = heightStepMm(up, index, count);
      const expected = Math.round(expectedHeightMm(read, lastHeightMm) / stepMm);
      const code = heights.varint();
      read.push(code === UNKNOWN_HEIGHT ? null : (lastHeightMm = (expected + unzigzag(code - 1)) * stepMm));
    }
    return read.map((millimetres) => millimetres && millimetres / 1000);
  }

  while (!places.isAtEnd) {
    const [count, fineness] = [places.varint(), places.varint()];
    const up = Math.floor(fineness / (FINEST_ACROSS + 1));
    if (count === 0 || count > MAX_POINTS || up > FINEST_UP) throw new ShareProblem('damaged');
    if ((room -= count) < 0) throw new ShareProblem('tooLarge');
    const grid = gridOf(stretch, fineness % (FINEST_ACROSS + 1));
    const startCell = grid.cellOf(start);
    const cells: Cell[] = [];
    for (let index = 0; index < count; index++) {
      const [row, column] = expectedCell(cells, index, startCell);
      cells.push([row + unzigzag(places.varint()), column + unzigzag(places.varint())]);
    }
    start = grid.positionOf(cells[0]!);
    const heightsM = readHeightsM(count, up);
    shapes.push(cells.map((cell, index) => [...grid.positionOf(cell), heightsM[index] ?? null]));
  }
  return shapes;
}
