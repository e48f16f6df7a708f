import { nice, ticks } from 'd3-array';

export type Interval = readonly [from: number, to: number];
export type Scale = (value: number) => number;

/** Maps `domain` onto `range`. Swap the two to go back, as from a touch to a value. */
export const linearScale =
  ([from, to]: Interval, [start, end]: Interval): Scale =>
  (value) =>
    from === to ? (start + end) / 2 : start + ((value - from) / (to - from)) * (end - start);

export interface Axis {
  domain: Interval;
  ticks: number[];
}

/** Widens an interval to round numbers, with about `count` steps between them. */
export function roundAxis([min, max]: Interval, count = 4): Axis {
  const domain = nice(min, max > min ? max : min + 1, count);
  return { domain, ticks: ticks(...domain, count) };
}

/** At most `most` evenly stepped indexes into a list, each in the middle of its stretch, for axis labels. */
export function spreadIndexes(length: number, most: number): number[] {
  const step = Math.max(1, Math.ceil(length / most));
  return Array.from({ length }, (_, index) => index).filter((index) => index % step === step >> 1);
}
