import { z } from 'zod';
import { MAX_POINTS, type Line, type LinePoint } from '../records/map';
import { distanceM, type Position } from './geodesy';
import { ASSUMED_GPS_ERROR_M } from './lineFigures';

/** Under bare hardwoods a phone states 5 to 15 m. Worse than this, it is guessing from cell towers. */
export const WORST_ACCURACY_M = 25;
/** With no good fix for this long, the path in between is unknown. */
export const GAP_MS = 60_000;
const SPACING_M = 5;
/** Faster than a snowmobile in the woods. */
const FASTEST_M_PER_S = 12;
const LONGEST_LEAP_M = 250;

const fixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  at: z.number(),
  accuracyM: z.number().nullable(),
  altitudeM: z.number().nullable(),
  altitudeErrorM: z.number().nullable(),
  afterGap: z.boolean().optional(),
});
export type Fix = z.infer<typeof fixSchema>;

/** One walk on one device. It is stored after every fix, so that it outlives the app. */
export const walkSchema = z.object({
  /** The id that its line will have, so that finishing twice makes one line. */
  lineId: z.string(),
  kept: z.array(fixSchema),
  /** The latest good fix, when it is too near the last kept one to be kept yet. */
  tail: fixSchema.nullable(),
});
export type Walk = z.infer<typeof walkSchema>;

export const startWalk = (lineId: string): Walk => ({ lineId, kept: [], tail: null });

export const positionOfFix = ({ lat, lon }: Fix): Position => [lat, lon];
const apartM = (from: Fix, to: Fix): number => distanceM(positionOfFix(from), positionOfFix(to));

export const latestFix = (walk: Walk): Fix | undefined => walk.tail ?? walk.kept.at(-1);
export const isAccurate = ({ accuracyM }: Fix): boolean =>
  accuracyM !== null && accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M;
export const isFull = (walk: Walk): boolean => walk.kept.length >= MAX_POINTS - 2;

const isLeap = (from: Fix, to: Fix): boolean =>
  apartM(from, to) > (FASTEST_M_PER_S * (to.at - from.at)) / 1000 + from.accuracyM! + to.accuracyM!;

/** A leap is believed until the next fix lands back where the walk was. */
function withoutSpike(walk: Walk, next: Fix): Walk {
  const [before, last] = walk.kept.slice(-2);
  const isSpike =
    before && last && !walk.tail && isLeap(before, last) && apartM(before, next) < apartM(last, next);
  return isSpike ? { ...walk, kept: walk.kept.slice(0, -1) } : walk;
}

/** The walk after a fix; the same walk if the fix is a bad one. */
export function addFix(walked: Walk, fix: Fix): Walk {
  const previous = latestFix(walked);
  if (!isAccurate(fix) || isFull(walked)) return walked;
  if (!previous) return { ...walked, kept: [fix] };
  if (fix.at < previous.at || (isLeap(previous, fix) && apartM(previous, fix) > LONGEST_LEAP_M))
    return walked;

  const walk = withoutSpike(walked, fix);
  // Closer than the fix's own error, a step may be jitter, and jitter would lengthen the line.
  const stepM = Math.max(SPACING_M, fix.accuracyM!);
  if (fix.at - previous.at > GAP_MS && apartM(previous, fix) >= stepM * 2) {
    return { ...walk, kept: [...walkedFixes(walk), { ...fix, afterGap: true }], tail: null };
  }
  if (apartM(walk.kept.at(-1)!, fix) < stepM) return { ...walk, tail: fix };
  return { ...walk, kept: [...walk.kept, fix], tail: null };
}

/** Every point so far. The tail counts, so stopping between two samples keeps the last place. */
export function walkedFixes({ kept, tail }: Walk): Fix[] {
  return tail && apartM(kept.at(-1)!, tail) >= 0.5 ? [...kept, tail] : kept;
}

/** Phones report exactly 0, or a negative error, when they have no altitude. */
function altitudeOf({ altitudeM, altitudeErrorM }: Fix): number | null {
  if (!altitudeM || altitudeM < -500 || altitudeM > 9000 || (altitudeErrorM ?? 0) < 0) return null;
  return Math.round(altitudeM * 100) / 100;
}

export type WalkedLine = Pick<Line, 'points' | 'heightSource' | 'heightErrorM' | 'gaps'>;

export function walkedLine(walk: Walk): WalkedLine {
  const fixes = walkedFixes(walk);
  const points = fixes.map((fix): LinePoint => [fix.lat, fix.lon, altitudeOf(fix)]);
  const gaps = fixes.flatMap(({ afterGap }, index) => (afterGap ? [index - 1] : []));
  if (points.every(([, , elevM]) => elevM === null)) return { points, gaps, heightSource: 'none' };
  const errors = [fixes[0]!, fixes.at(-1)!].map(
    ({ altitudeErrorM }) => altitudeErrorM || ASSUMED_GPS_ERROR_M,
  );
  return { points, gaps, heightSource: 'gps', heightErrorM: Math.max(0, ...errors) };
}

/** 0 to 4 bars for a fix's stated accuracy. One bar is too poor to be used. */
export function signalBars(accuracyM: number | null): number {
  return accuracyM === null ? 0 : 1 + [WORST_ACCURACY_M, 12, 6].filter((limit) => accuracyM <= limit).length;
}

/** Whether points are being taken just now, and what to tell the walker. `fix` is the latest one, good or bad. */
export function walkStatus(
  walk: Walk,
  fix: Fix | null,
  now: number,
): { isRecording: boolean; message: string } {
  const silentMs = now - (latestFix(walk)?.at ?? now);
  const paused = (message: string) => ({ isRecording: false, message });
  if (isFull(walk)) return paused('This line has all the points it can hold. Stop, and start another.');
  if (silentMs > GAP_MS)
    return paused(
      `No good fix for ${Math.floor(silentMs / 60_000)} min. If you walk on, it will show as a gap.`,
    );
  if (!fix) return paused('Stand at the start until GPS finds you.');
  if (!isAccurate(fix)) return paused('GPS is too weak here. Points are skipped.');
  return { isRecording: true, message: 'Recording. Keep this screen open.' };
}
