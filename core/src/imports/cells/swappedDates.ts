import { dayUnder, type CalendarDay, type WrittenDate } from './date';

export const swapped = ({ year, month, day }: CalendarDay): CalendarDay => ({ year, month: day, day: month });

/** Whether only dates up to the 12th became date cells, and those lie nearer the typed ones' months when swapped. */
export function seemSwapped(dates: readonly (WrittenDate | null)[]): boolean {
  const cells = dates.flatMap((date) => (date && 'month' in date ? [date] : []));
  const typed = dates.flatMap((date) =>
    date && 'parts' in date ? (dayUnder(date, 'dmy') ?? dayUnder(date, 'mdy') ?? []) : [],
  );
  if (typed.length === 0 || typed.some(({ day }) => day <= 12) || cells.some(({ day }) => day > 12))
    return false;
  const middle = typed.reduce((sum, { month }) => sum + month, 0) / typed.length;
  const spread = (days: CalendarDay[]): number =>
    days.reduce((sum, { month }) => sum + Math.abs(month - middle), 0);
  // A season covers three months, so April 3 beside March 13 needs no explaining.
  const isStray = cells.some(({ month }) => Math.abs(month - middle) > 1.5);
  return isStray && spread(cells.map(swapped)) < spread(cells);
}
