import { seasonYearOf } from '../records/season';
import { FINEST_STEP_MS } from './series';
import { ceilTo, DAY_MS, floorTo, HOUR_MS, type Span } from './time';

/** A site that has been silent this long has finished its season. */
const OFF_SEASON_AFTER_MS = 7 * DAY_MS;

const yearOf = (at: number): number => seasonYearOf(new Date(at).toISOString());

/** The first of October before the spring that `at` counts towards. */
export const seasonStartOf = (at: number): number => Date.UTC(yearOf(at) - 1, 9, 1);

/** What the timeline covers, given the first and last reading of a site's latest season. */
export function timelineSpan(readings: Span, now: number): Span {
  const end = now - readings.to > OFF_SEASON_AFTER_MS ? readings.to : Math.max(now, readings.to);
  // Half a day of room, so that a site's first reading has a timeline to stand on.
  return { from: floorTo(readings.from - 12 * HOUR_MS, DAY_MS), to: ceilTo(end, FINEST_STEP_MS) };
}

export const isSeasonOver = (season: Span, now: number): boolean =>
  now - season.to > OFF_SEASON_AFTER_MS - FINEST_STEP_MS;

/** `2025 season`, once it is over. */
export const finishedSeasonName = (season: Span, now: number): string | undefined =>
  isSeasonOver(season, now) ? `${yearOf(season.to - 1)} season` : undefined;
