import { densityAt } from '../sucrose';

/** Straight lines between the points, and level beyond the two ends. */
function interpolate(xs: readonly number[], ys: readonly number[], x: number): number {
  const next = xs.findIndex((point) => point >= x);
  if (next <= 0) return ys[next === 0 ? 0 : ys.length - 1] as number;
  const [x0, x1] = xs.slice(next - 1) as [number, number];
  const [y0, y1] = ys.slice(next - 1) as [number, number];
  return y0 + ((y1 - y0) * (x - x0)) / (x1 - x0);
}

/** What standard syrup reads at each temperature, on a hydrometer calibrated at 60 °F (Leader, 2014, p. 19). */
const SYRUP_F = [50, 60, 70, 80, 90, 100, 110, 120, 130, 140, 149, 158, 167, 176, 185, 193, 202, 209];
const SYRUP_CHART = {
  brix: {
    standard: 66.9,
    lessAt68F: 0.4,
    reads: [
      67.4, 66.9, 66.4, 65.9, 65.4, 64.8, 64.3, 63.8, 63.3, 62.8, 62.3, 61.8, 61.4, 60.9, 60.4, 60, 59.6, 59,
    ],
  },
  // The chart's temperatures are those at which the reading falls by a quarter of a degree Baumé.
  baume: { standard: 36, lessAt68F: 0.2, reads: SYRUP_F.map((_, row) => 36.25 - row / 4) },
};

export function syrupCorrection(scale: 'brix' | 'baume', sampleF: number, calibrationF: number): number {
  const { standard, lessAt68F, reads } = SYRUP_CHART[scale];
  return standard - interpolate(SYRUP_F, reads, sampleF) - (calibrationF === 68 ? lessAt68F : 0);
}

/** Brix to add, by calibration, reading and temperature. From sugar density, with the glass's expansion. */
const SAP_F = [32, 38, 46, 50, 55, 60, 68, 75, 80];
const SAP_READINGS = [2, 8, 16];
const SAP_TABLE = {
  38: [
    [0.04, 0, 0.01, 0.05, 0.11, 0.2, 0.39, 0.6, 0.78],
    [0, 0, 0.06, 0.11, 0.19, 0.3, 0.52, 0.75, 0.93],
    [-0.04, 0, 0.11, 0.18, 0.29, 0.42, 0.67, 0.92, 1.11],
  ],
  60: [
    [-0.16, -0.2, -0.19, -0.15, -0.09, 0, 0.19, 0.4, 0.57],
    [-0.29, -0.3, -0.24, -0.19, -0.11, 0, 0.21, 0.44, 0.62],
    [-0.46, -0.42, -0.31, -0.24, -0.13, 0, 0.24, 0.49, 0.68],
  ],
  68: [
    [-0.34, -0.38, -0.37, -0.34, -0.28, -0.19, 0, 0.21, 0.38],
    [-0.5, -0.51, -0.45, -0.4, -0.32, -0.21, 0, 0.23, 0.41],
    [-0.7, -0.66, -0.55, -0.48, -0.37, -0.24, 0, 0.25, 0.44],
  ],
};

export function sapCorrection(readingBrix: number, sampleF: number, calibrationF: 38 | 60 | 68): number {
  const byReading = SAP_TABLE[calibrationF].map((row) => interpolate(SAP_F, row, sampleF));
  return interpolate(SAP_READINGS, byReading, readingBrix);
}

export const baumeOf = (brix: number): number => 145 - (145 * densityAt(0)) / densityAt(brix);

export function brixOf(baume: number): number {
  let [low, high] = [0, 100];
  while (high - low > 1e-9) {
    const middle = (low + high) / 2;
    if (baumeOf(middle) < baume) low = middle;
    else high = middle;
  }
  return low;
}
