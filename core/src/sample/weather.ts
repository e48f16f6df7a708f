import { DAY_MS, HOUR_MS } from '../monitoring/time';
import { sampleTime } from './calendar';
import { seededRandom } from './random';

export type DayRange = readonly [lowC: number, highC: number];
/** Days that the story needs, by `03-14`. The seed makes the rest. */
export type Spells = Readonly<Record<string, DayRange>>;

const DAYS = 89;
const COLDEST_HOUR = 6;
const WARMEST_HOUR = 15;

/** A northern New England spring: −9 °C in mid February, −1 in mid March and 8 in mid April. */
const normalC = (day: number): number => -9 + (day - 14) * 0.283;

/** The low and high of each day from 1 February to 30 April. Warm and cold spells last a few days. */
export function springDays(year: number, seed: number, spells: Spells): DayRange[] {
  const random = seededRandom(seed);
  let anomaly = 0;
  return Array.from({ length: DAYS }, (_, day) => {
    anomaly = 0.55 * anomaly + 9 * (random() - random());
    const mean = normalC(day) + anomaly;
    const halfSwing = 3.5 + 3.5 * random();
    const date = new Date(sampleTime('02-01', '00:00', year) + day * DAY_MS).toISOString().slice(5, 10);
    return spells[date] ?? [mean - halfSwing, mean + halfSwing];
  });
}

const eased = (from: number, to: number, fraction: number): number =>
  from + ((to - from) * (1 - Math.cos(Math.PI * fraction))) / 2;

/** The air `sinceStartMs` after the first day began: coldest at dawn, warmest in mid afternoon. */
export function airTemperatureC(days: readonly DayRange[], sinceStartMs: number): number {
  const sinceFirstDawn = sinceStartMs / HOUR_MS - COLDEST_HOUR;
  const day = Math.floor(sinceFirstDawn / 24);
  const hours = sinceFirstDawn - day * 24;
  const warmingHours = WARMEST_HOUR - COLDEST_HOUR;
  const today = days[day]!;
  return hours < warmingHours
    ? eased(today[0], today[1], hours / warmingHours)
    : eased(today[1], days[day + 1]![0], (hours - warmingHours) / (24 - warmingHours));
}
