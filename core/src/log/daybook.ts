import type { Load } from '../records/load';
import { dayOf } from '../units/dates';
import { newestFirst } from './order';
import { groupBy, NO_SAP, sapTotals, sumSapTotals, type SapTotals } from './sapTotals';

export interface LogDay {
  day: string;
  /** Newest first. */
  loads: readonly Load[];
  totals: SapTotals;
}

/** A season's loads as the log lists them. */
export interface Daybook {
  source: readonly Load[];
  /** Newest first. */
  days: readonly LogDay[];
  totals: SapTotals;
}

export const EMPTY_DAYBOOK: Daybook = { source: [], days: [], totals: NO_SAP };

/** What lies between the two lists' common start and common end. After one save that is one load. */
function changedBetween(before: readonly Load[], after: readonly Load[]): { removed: Load[]; added: Load[] } {
  const shortest = Math.min(before.length, after.length);
  let start = 0;
  while (start < shortest && before[start] === after[start]) start += 1;
  let end = 0;
  while (end < shortest - start && before[before.length - 1 - end] === after[after.length - 1 - end])
    end += 1;
  return { removed: before.slice(start, before.length - end), added: after.slice(start, after.length - end) };
}

const byDay = (loads: readonly Load[]): Map<string, Load[]> => groupBy(loads, ({ at }) => dayOf(at));

/** Sorts and totals again only the days that changed since `previous`, so a save costs no more in a long season. */
export function updateDaybook(previous: Daybook, source: readonly Load[]): Daybook {
  const { removed, added } = changedBetween(previous.source, source);
  if (removed.length + added.length === 0) return previous;
  const gone = new Set(removed);
  const addedByDay = byDay(added);
  const days = new Map(previous.days.map((logDay) => [logDay.day, logDay]));
  for (const day of new Set([...byDay(removed).keys(), ...addedByDay.keys()])) {
    const kept = days.get(day)?.loads.filter((load) => !gone.has(load)) ?? [];
    const loads = newestFirst([...kept, ...(addedByDay.get(day) ?? [])]);
    if (loads.length === 0) days.delete(day);
    else days.set(day, { day, loads, totals: sapTotals(loads) });
  }
  const sorted = [...days.values()].sort((a, b) => (a.day < b.day ? 1 : -1));
  return { source, days: sorted, totals: sumSapTotals(sorted.map(({ totals }) => totals)) };
}
