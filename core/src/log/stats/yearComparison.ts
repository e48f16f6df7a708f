import type { Barrel } from '../../records/barrel';
import { seasonYearOf } from '../../records/season';
import { syrupGallons } from '../barrels/figures';
import { alignedDayOf, dateOfDayNumber } from './seasonDays';

export interface DatedGallons {
  day: string;
  gallons: number;
}

export interface SeasonAmounts {
  year: number;
  amounts: readonly DatedGallons[];
}

export interface YearComparison {
  /** Consecutive dates of a model season: only their month and day mean anything. */
  days: string[];
  /** Gallons so far at the end of each of `days`. A season still under way stops at today. */
  curves: { year: number; totals: number[] }[];
}

export const syrupAmounts = (barrels: readonly Barrel[]): DatedGallons[] =>
  barrels.map((barrel) => ({ day: barrel.filledOn, gallons: syrupGallons(barrel) }));

function byAlignedDay({ year, amounts }: SeasonAmounts): Map<number, number> {
  const byDay = new Map<number, number>();
  for (const { day, gallons } of amounts) {
    const aligned = alignedDayOf(day, year);
    byDay.set(aligned, (byDay.get(aligned) ?? 0) + gallons);
  }
  return byDay;
}

/** Running totals on one calendar, starting from 0 on the day before the earliest. Empty seasons are left out. */
export function compareYears(seasons: readonly SeasonAmounts[], today: string): YearComparison {
  const aligned = seasons
    .filter(({ amounts }) => amounts.length > 0)
    .map((season) => ({ year: season.year, byDay: byAlignedDay(season) }));
  if (aligned.length === 0) return { days: [], curves: [] };
  const dayNumbers = aligned.flatMap(({ byDay }) => [...byDay.keys()]);
  const first = Math.min(...dayNumbers) - 1;
  const span = Array.from({ length: Math.max(...dayNumbers) - first + 1 }, (_, offset) => first + offset);

  const curves = aligned.map(({ year, byDay }) => {
    const last = seasonYearOf(today) > year ? Infinity : Math.max(todayIn(year, today), ...byDay.keys());
    let total = 0;
    return { year, totals: span.filter((day) => day <= last).map((day) => (total += byDay.get(day) ?? 0)) };
  });
  return { days: span.map(dateOfDayNumber), curves };
}

const todayIn = (year: number, today: string): number =>
  seasonYearOf(today) === year ? alignedDayOf(today, year) : -Infinity;
