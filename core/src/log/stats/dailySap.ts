import type { Load } from '../../records/load';
import { dayOf } from '../../units/dates';
import { sapTotals, sapTotalsBy, type SapTotals } from '../sapTotals';
import { dateOfDayNumber, dayNumberOf } from './seasonDays';

export interface SapDay extends SapTotals {
  day: string;
}

/** Every day from the first load to the last, by the date on the load. A day with no run is there, at 0. */
export function dailySap(loads: readonly Load[]): SapDay[] {
  const byDay = sapTotalsBy(loads, ({ at }) => dayOf(at));
  if (byDay.size === 0) return [];
  const dayNumbers = [...byDay.keys()].map(dayNumberOf);
  const first = Math.min(...dayNumbers);
  return Array.from({ length: Math.max(...dayNumbers) - first + 1 }, (_, offset) => {
    const day = dateOfDayNumber(first + offset);
    return { day, ...(byDay.get(day) ?? sapTotals([])) };
  });
}
