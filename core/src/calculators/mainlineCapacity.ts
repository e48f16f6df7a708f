import { pipeSize } from './pipeSizes';

/**
 * Taps that each size carries at each slope. This is an engineering estimate (Manning's equation, half full,
 * n = 0.010), not the producers' manual's table. To use the manual's, replace this one value.
 */
export const MAINLINE_TABLE = {
  label: 'Engineering estimate',
  peakGalPerTapHour: 0.2,
  slopesPct: [0.5, 1, 2, 5, 10],
  rows: [
    { nominalIn: 0.5, taps: [82, 116, 164, 260, 368] },
    { nominalIn: 0.75, taps: [174, 246, 348, 551, 779] },
    { nominalIn: 1, taps: [331, 469, 663, 1049, 1484] },
    { nominalIn: 1.25, taps: [689, 975, 1379, 2180, 3083] },
    { nominalIn: 1.5, taps: [1040, 1471, 2080, 3289, 4651] },
    { nominalIn: 2, taps: [2025, 2864, 4050, 6404, 9057] },
    { nominalIn: 3, taps: [5805, 8210, 11611, 18359, 25964] },
  ],
};

export interface MainlineRun {
  slopePct: number;
  lengthFt: number;
  vacuum: boolean;
  peakGalPerTapHour?: number;
}

export interface MainlineCapacity {
  nominalIn: number;
  /** Taps whose sap the pipe carries. */
  sapTaps: number;
  /** Taps whose air it carries; null on gravity. */
  airTaps: number | null;
  /** The lower of the two. */
  taps: number;
}

/** Reads the column at or below the slope. Flow grows with the slope's square root from there. */
function sapLimit(cells: readonly number[], run: MainlineRun): number {
  const { slopesPct, peakGalPerTapHour } = MAINLINE_TABLE;
  const slopePct = Math.max(run.slopePct, 0);
  const column = Math.max(slopesPct.filter((columnPct) => columnPct <= slopePct).length - 1, 0);
  const atSlope = (cells[column] ?? 0) * Math.sqrt(slopePct / (slopesPct[column] ?? 1));
  return Math.floor(atSlope * (peakGalPerTapHour / (run.peakGalPerTapHour ?? peakGalPerTapHour)));
}

/** Scaled from one published point: 1,000 ft of 1 in line passes 8 CFM, enough for 800 taps. */
const airLimit = (nominalIn: number, lengthFt: number): number =>
  Math.floor(
    800 * (pipeSize(nominalIn).boreIn / pipeSize(1).boreIn) ** 2.1 * Math.sqrt(1000 / Math.max(lengthFt, 1)),
  );

/** What every size carries on this run, smallest first. */
export function mainlineCapacities(run: MainlineRun): MainlineCapacity[] {
  return MAINLINE_TABLE.rows.map(({ nominalIn, taps }) => {
    const sapTaps = sapLimit(taps, run);
    const airTaps = run.vacuum ? airLimit(nominalIn, run.lengthFt) : null;
    return { nominalIn, sapTaps, airTaps, taps: Math.min(sapTaps, airTaps ?? sapTaps) };
  });
}

/** The smallest pipe that passes both limits, or null when no single pipe does. */
export const smallestMainline = (taps: number, run: MainlineRun): MainlineCapacity | null =>
  mainlineCapacities(run).find((capacity) => capacity.taps >= taps) ?? null;
