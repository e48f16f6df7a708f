import type { UnitSystem } from '../units/measures';

export type Rgb = readonly [red: number, green: number, blue: number];

/** The ground's tint by grade. Blue is too flat for sap to run; the warm end is hard to work on. */
export const SLOPE_TINTS: readonly { gradePct: number; color: Rgb }[] = [
  { gradePct: 0, color: [200, 224, 230] },
  { gradePct: 2, color: [212, 230, 222] },
  { gradePct: 5, color: [218, 232, 205] },
  { gradePct: 15, color: [234, 236, 203] },
  { gradePct: 30, color: [243, 227, 188] },
  { gradePct: 50, color: [236, 198, 164] },
  { gradePct: 80, color: [214, 164, 150] },
];

export const CONTOUR_COLOR: Rgb = [112, 80, 48];
export const LABEL_COLOR: Rgb = [66, 44, 22];
/** Every fifth contour is heavier. */
export const INDEX_EVERY = 5;

const FIRST_CONTOURED_ZOOM = 11;
const INTERVALS: Record<UnitSystem, number[]> = {
  us: [200, 200, 100, 50, 40, 20, 10, 5, 2],
  metric: [100, 50, 40, 20, 10, 5, 2, 1, 1],
};

/** The step between contours in feet or metres, or null where the map is too small for them. */
export function contourInterval(zoom: number, system: UnitSystem): number | null {
  const intervals = INTERVALS[system];
  return intervals[Math.min(Math.round(zoom) - FIRST_CONTOURED_ZOOM, intervals.length - 1)] ?? null;
}
