import { unzlibSync, zlibSync } from 'fflate';
import type { HeightGrid } from './heightGrid';

const STEPS_PER_METRE = 256;
/** Lifts every height on Earth above 0, which stands for an empty cell. */
const BASE_M = 1024;
const PLANES = 3;

/** The plane through the three neighbours already seen. Ground seldom strays a byte's worth from it. */
function predict(steps: Int32Array, at: number, side: number): number {
  if (at <= side) return at === 0 ? 0 : steps[at - 1]!;
  return steps[at - 1]! + steps[at - side]! - steps[at - side - 1]!;
}

/** A square grid, to 4 mm, in about a byte a cell: each cell's surprise, split into byte planes and deflated. */
export function packHeights({ width, values }: HeightGrid): Uint8Array {
  const count = values.length;
  const steps = new Int32Array(count);
  const planes = new Uint8Array(count * PLANES);
  for (let at = 0; at < count; at++) {
    steps[at] = Math.round((values[at]! + BASE_M) * STEPS_PER_METRE) || 0;
    const surprise = steps[at]! - predict(steps, at, width);
    const zigzag = (surprise << 1) ^ (surprise >> 31);
    planes[at] = zigzag;
    planes[count + at] = zigzag >> 8;
    planes[2 * count + at] = zigzag >> 16;
  }
  return zlibSync(planes, { level: 1 });
}

export function unpackHeights(packed: Uint8Array): HeightGrid {
  const planes = unzlibSync(packed);
  const count = planes.length / PLANES;
  const side = Math.sqrt(count);
  if (!Number.isInteger(side)) throw new Error('These are not packed heights.');
  const steps = new Int32Array(count);
  const values = new Float32Array(count);
  for (let at = 0; at < count; at++) {
    const zigzag = planes[at]! | (planes[count + at]! << 8) | (planes[2 * count + at]! << 16);
    const step = predict(steps, at, side) + ((zigzag >> 1) ^ -(zigzag & 1));
    steps[at] = step;
    values[at] = step === 0 ? NaN : step / STEPS_PER_METRE - BASE_M;
  }
  return { width: side, height: side, values };
}
