import { DAY_MS, type Span } from '../monitoring/time';
import { SAMPLE_YEAR } from './identity';

/** The sample keeps its wall clock as UTC, so that noon is noon for every reader. `day` is `03-14`. */
export const sampleTime = (day: string, time = '00:00', year = SAMPLE_YEAR): number =>
  Date.parse(`${year}-${day}T${time}:00Z`);

export const sampleUtcOffset = (): number => 0;

/** From tapping to pulling the spouts. */
export const seasonSpan = (year: number): Span => ({
  from: sampleTime('02-18', '00:00', year),
  to: sampleTime('04-19', '00:00', year),
});

/** Sap runs right through this day, so it is worth watching at any hour. */
export const REPLAYED_DAY = '03-27';

/** The same time of day on the replayed day. */
export const replayedAt = (wallClockMs: number): number => sampleTime(REPLAYED_DAY) + (wallClockMs % DAY_MS);
