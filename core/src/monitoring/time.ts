export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A stretch of time, in milliseconds since 1970. Both ends belong to it. */
export interface Span {
  from: number;
  to: number;
}

export const isWithin = (at: number, { from, to }: Span): boolean => at >= from && at <= to;
export const clampTo = (at: number, { from, to }: Span): number => Math.min(to, Math.max(from, at));

export const floorTo = (at: number, stepMs: number): number => Math.floor(at / stepMs) * stepMs;
export const ceilTo = (at: number, stepMs: number): number => Math.ceil(at / stepMs) * stepMs;

/** Where `at` falls in a span: 0 at its start, 1 at its end. */
export const fractionOf = (at: number, { from, to }: Span): number => (at - from) / (to - from || 1);

/** How far a site's wall clock is ahead of UTC at an instant. */
export type UtcOffset = (at: number) => number;

/** `2026-03-14T13:20:00`: the site's wall clock, in the form that `units/dates` formats. */
export const wallClockAt = (at: number, utcOffsetAt: UtcOffset): string =>
  new Date(at + utcOffsetAt(at)).toISOString().slice(0, 19);
