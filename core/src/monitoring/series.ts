import { isStale } from './staleness';
import { MINUTE_MS, type Span } from './time';

/**
 * One sensor's history as buckets in time order, held column by column. A bucket keeps its lowest and highest
 * reading, so that a short dip survives any zoom. Time without readings has no bucket.
 */
export interface Series {
  firstAt: readonly number[];
  lastAt: readonly number[];
  min: readonly number[];
  max: readonly number[];
  /** The reading taken at `lastAt`. */
  last: readonly number[];
}

/** The finest step that the timeline asks for or moves by. */
export const FINEST_STEP_MS = 10 * MINUTE_MS;

/** Every reading as a bucket of its own. `times` must rise. */
export const seriesOfReadings = (times: readonly number[], values: readonly number[]): Series => ({
  firstAt: times,
  lastAt: times,
  min: values,
  max: values,
  last: values,
});

export const EMPTY_SERIES = seriesOfReadings([], []);

/** Merges the buckets that start in one step, but never across a gap. */
export function rollUp(series: Series, stepMs: number): Series {
  const rolled: Record<keyof Series, number[]> = { firstAt: [], lastAt: [], min: [], max: [], last: [] };
  const { firstAt, lastAt, min, max, last } = rolled;
  let open = -1;
  let stepEnd = -Infinity;
  for (let index = 0; index < series.firstAt.length; index++) {
    const startsAt = series.firstAt[index]!;
    const low = series.min[index]!;
    const high = series.max[index]!;
    if (startsAt >= stepEnd || isStale(lastAt[open]!, startsAt)) {
      open += 1;
      stepEnd = (Math.floor(startsAt / stepMs) + 1) * stepMs;
      firstAt[open] = startsAt;
      min[open] = low;
      max[open] = high;
    } else {
      if (low < min[open]!) min[open] = low;
      if (high > max[open]!) max[open] = high;
      // A late reading may fall inside its bucket.
      if (series.lastAt[index]! < lastAt[open]!) continue;
    }
    lastAt[open] = series.lastAt[index]!;
    last[open] = series.last[index]!;
  }
  return rolled;
}

const COLUMNS = ['firstAt', 'lastAt', 'min', 'max', 'last'] as const;

const seriesFrom = (columnOf: (name: keyof Series) => readonly number[]): Series =>
  Object.fromEntries(COLUMNS.map((name) => [name, columnOf(name)])) as Record<keyof Series, number[]>;

/** One after the other. */
export const joinSeries = (parts: readonly Series[]): Series =>
  seriesFrom((name) => ([] as number[]).concat(...parts.map((part) => part[name])));

/** Adds readings from any time to a series of the finest step. The order of adding makes no difference. */
export function withReadings(series: Series, readings: readonly { at: number; value: number }[]): Series {
  const added = seriesOfReadings(
    readings.map(({ at }) => at),
    readings.map(({ value }) => value),
  );
  const all = joinSeries([series, added]);
  if (all.firstAt.every((at, index) => index === 0 || at >= all.firstAt[index - 1]!))
    return rollUp(all, FINEST_STEP_MS);
  const order = all.firstAt.map((_, index) => index).sort((a, b) => all.firstAt[a]! - all.firstAt[b]!);
  return rollUp(
    seriesFrom((name) => order.map((index) => all[name][index]!)),
    FINEST_STEP_MS,
  );
}

/** How many of the rising `times` are at or before `at`. */
function countUpTo(times: readonly number[], at: number): number {
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (times[middle]! <= at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The last reading known at `at`. In a roll-up it is exact only where `at` is a multiple of the step. */
export function lastReadingAt(series: Series, at: number): { at: number; value: number } | null {
  const index = countUpTo(series.lastAt, at) - 1;
  return index < 0 ? null : { at: series.lastAt[index]!, value: series.last[index]! };
}

export interface TracePoint {
  at: number;
  min: number;
  max: number;
}

/** Unbroken stretches of readings. A chart joins the points of a stretch, and never two stretches. */
export type Trace = TracePoint[][];

const MAX_TRACE_POINTS = 180;
const rollUps = new WeakMap<Series, Map<number, Series>>();

function cachedRollUp(series: Series, stepMs: number): Series {
  if (stepMs === FINEST_STEP_MS) return series;
  const byStep = rollUps.get(series) ?? new Map<number, Series>();
  const rolled = byStep.get(stepMs) ?? rollUp(series, stepMs);
  rollUps.set(series, byStep.set(stepMs, rolled));
  return rolled;
}

/** What to draw for a window: about as many points for a season as for a day. */
export function traceOf(series: Series, window: Span): Trace {
  const doublings = Math.ceil(Math.log2((window.to - window.from) / MAX_TRACE_POINTS / FINEST_STEP_MS));
  const { firstAt, lastAt, min, max } = cachedRollUp(series, FINEST_STEP_MS * 2 ** Math.max(0, doublings));
  // One bucket beyond each end, so that the line runs to the edges.
  const start = Math.max(0, countUpTo(lastAt, window.from) - 1);
  const end = Math.min(firstAt.length, countUpTo(firstAt, window.to) + 1);

  const trace: Trace = [];
  let stretch: TracePoint[] = [];
  for (let index = start; index < end; index++) {
    if (index === start || isStale(lastAt[index - 1]!, firstAt[index]!)) trace.push((stretch = []));
    stretch.push({ at: (firstAt[index]! + lastAt[index]!) / 2, min: min[index]!, max: max[index]! });
  }
  return trace;
}

/** The lowest and highest reading of some traces, or null if they are empty. */
export function rangeOf(traces: readonly Trace[]): { min: number; max: number } | null {
  const range = { min: Infinity, max: -Infinity };
  for (const point of traces.flat(2)) {
    range.min = Math.min(range.min, point.min);
    range.max = Math.max(range.max, point.max);
  }
  return range.min <= range.max ? range : null;
}

/** The stretches in which a sensor read at or under `limit`. A gap ends one. */
export function spansAtOrUnder({ firstAt, lastAt, last }: Series, limit: number): Span[] {
  const spans: Span[] = [];
  let open: Span | null = null;
  for (let index = 0; index < last.length; index++) {
    if (last[index]! > limit) open = null;
    else if (open && !isStale(open.to, firstAt[index]!)) open.to = lastAt[index]!;
    else spans.push((open = { from: firstAt[index]!, to: lastAt[index]! }));
  }
  return spans;
}
