import { formatCount } from '../units/format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export const STALE_AFTER_MS = 15 * MINUTE_MS;

/** Also what makes a gap on a chart: a sensor was stale between two readings this far apart. */
export const isStale = (readAt: number, now: number): boolean => now - readAt > STALE_AFTER_MS;

/** `just now`, `4 min ago`, `3 h ago`, `2 days ago` */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
