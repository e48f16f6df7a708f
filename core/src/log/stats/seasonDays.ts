const DAY_MS = 86_400_000;

// UTC has no daylight saving, so days counted in it are the calendar's, whatever the reader's zone.
export const dayNumberOf = (localDate: string): number =>
  Date.parse(`${localDate.slice(0, 10)}T00:00:00Z`) / DAY_MS;
export const dateOfDayNumber = (dayNumber: number): string =>
  new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

/** A leap season, so that every season's dates, 29 February too, have a place in it. */
const MODEL_SEASON = 2000;

/** The day number of the same month and day in one model season. It lines up seasons by date. */
export function alignedDayOf(localDate: string, seasonYear: number): number {
  const year = Number(localDate.slice(0, 4)) - seasonYear + MODEL_SEASON;
  return dayNumberOf(year + localDate.slice(4));
}
