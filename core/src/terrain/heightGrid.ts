/** Heights in metres, row by row. An empty cell is NaN. */
export interface HeightGrid {
  width: number;
  height: number;
  values: Float32Array;
}

export const emptyGrid = (width: number, height = width): HeightGrid => ({
  width,
  height,
  values: new Float32Array(width * height).fill(NaN),
});

/** Copies what overlaps when `from`'s first cell lies at `left`, `top` of `into`. */
export function paste(into: HeightGrid, from: HeightGrid, left: number, top: number): void {
  const [first, last] = [Math.max(0, -left), Math.min(from.width, into.width - left)];
  if (first >= last) return;
  for (let row = Math.max(0, -top); row < Math.min(from.height, into.height - top); row++) {
    const cells = from.values.subarray(row * from.width + first, row * from.width + last);
    into.values.set(cells, (top + row) * into.width + left + first);
  }
}

/** Half the cells each way, each the mean of the known ones that it replaces. The sides must be even. */
export function halve({ width, height, values }: HeightGrid): HeightGrid {
  const half = emptyGrid(width / 2, height / 2);
  for (let row = 0, to = 0; row < height; row += 2) {
    for (let column = 0; column < width; column += 2) {
      let [sum, known] = [0, 0];
      for (let corner = 0; corner < 4; corner++) {
        const value = values[(row + (corner >> 1)) * width + column + (corner & 1)]!;
        if (Number.isNaN(value)) continue;
        sum += value;
        known++;
      }
      half.values[to++] = sum / known;
    }
  }
  return half;
}

/** Fills in the weights of the four cells around a spot that lies `t` of the way from the second to the third. */
export type Kernel = (t: number, weights: Float64Array) => void;

/** Gives each cell's own height at its centre. For measuring. */
export const linear: Kernel = (t, weights) => {
  weights[0] = weights[3] = 0;
  weights[1] = 1 - t;
  weights[2] = t;
};

/** A cubic B-spline, whose slope has no steps to show as facets. For drawing. */
export const smooth: Kernel = (t, weights) => {
  const rest = 1 - t;
  weights[0] = (rest * rest * rest) / 6;
  weights[1] = 2 / 3 - t * t * (1 - t / 2);
  weights[2] = 2 / 3 - rest * rest * (1 - rest / 2);
  weights[3] = (t * t * t) / 6;
};

const WHOLE = 0.999;

/**
 * Heights gathered from several grids, the best first. The first grid that surrounds a spot decides it. Where none
 * does, their edges are blended, so files that abut leave no seam. A spot on an empty cell of every grid stays empty.
 */
export class Mosaic {
  private readonly sums: Float64Array;
  private readonly weights: Float64Array;
  private readonly isOnGround: Uint8Array;
  private readonly across = new Float64Array(4);
  private readonly down = new Float64Array(4);

  constructor(
    spots: number,
    private readonly kernel: Kernel,
  ) {
    this.sums = new Float64Array(spots);
    this.weights = new Float64Array(spots);
    this.isOnGround = new Uint8Array(spots);
  }

  /** `x` and `y` count cells from the centre of the grid's first. */
  add(spot: number, { width, height, values }: HeightGrid, x: number, y: number): void {
    if (this.weights[spot]! >= WHOLE || !(x > -2 && y > -2 && x < width + 1 && y < height + 1)) return;
    const left = Math.floor(x) - 1;
    const top = Math.floor(y) - 1;
    this.kernel(x - left - 1, this.across);
    this.kernel(y - top - 1, this.down);
    const ownColumn = Math.round(x);
    const ownRow = Math.round(y);
    let sum = 0;
    let weight = 0;
    for (let row = Math.max(top, 0); row < top + 4 && row < height; row++) {
      for (let column = Math.max(left, 0); column < left + 4 && column < width; column++) {
        const value = values[row * width + column]!;
        if (Number.isNaN(value)) continue;
        const share = this.across[column - left]! * this.down[row - top]!;
        sum += share * value;
        weight += share;
        if (row === ownRow && column === ownColumn) this.isOnGround[spot] = 1;
      }
    }
    const kept = weight >= WHOLE ? 0 : 1;
    this.sums[spot] = kept * this.sums[spot]! + sum;
    this.weights[spot] = kept * this.weights[spot]! + weight;
  }

  heights(): Float32Array {
    const heights = new Float32Array(this.sums.length);
    for (let spot = 0; spot < heights.length; spot++) {
      heights[spot] = this.isOnGround[spot] ? this.sums[spot]! / this.weights[spot]! : NaN;
    }
    return heights;
  }
}

/** A height as records keep it: to the centimetre, and null where unknown. */
export const recordedHeight = (metres: number | null): number | null =>
  metres === null || Number.isNaN(metres) ? null : Math.round(metres * 100) / 100;
