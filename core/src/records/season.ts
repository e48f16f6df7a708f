import { z } from 'zod';
import { versionFields } from './fields';

export const seasonId = z.string().regex(/^season-\d{4}$/);

/** Stored only once a tap count is entered; a season exists as soon as a record names it. */
export const seasonSchema = z.object({
  kind: z.literal('season'),
  ...versionFields,
  id: seasonId,
  year: z.int(),
  tapCount: z
    .int('Enter a whole number.')
    .min(0, 'Taps cannot be negative.')
    .max(5_000_000, 'That is too many taps.'),
});
export type Season = z.infer<typeof seasonSchema>;

const FIRST_AUTUMN_MONTH = 10;

/** October to December count towards the next spring. Takes a local date or date and time. */
export function seasonYearOf(localDate: string): number {
  const year = Number(localDate.slice(0, 4));
  return Number(localDate.slice(5, 7)) >= FIRST_AUTUMN_MONTH ? year + 1 : year;
}

/** Ids are scoped to an account, so two devices name one season alike. */
export const seasonIdOfYear = (year: number): string => `season-${year}`;
export const seasonIdOf = (localDate: string): string => seasonIdOfYear(seasonYearOf(localDate));
export const yearOfSeasonId = (id: string): number => Number(id.slice(-4));

export const WRONG_SEASON = { path: ['seasonId'], error: 'The season does not match the date.' };
