import { z } from 'zod';

export const recordId = z.string().regex(/^[\w-]{1,64}$/, 'This is not a record id.');

/** What every synced record carries. `rev` names one edit, so a repeated push is recognised. */
export const versionFields = {
  id: recordId,
  updatedAt: z.int().nonnegative(),
  rev: z.string().regex(/^[\w-]{1,32}$/),
  deleted: z.boolean(),
};

export const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((value) => !value.includes('\0'), 'Remove the unprintable character.');

export const requiredName = text(120).refine((value) => value.trim() !== '', 'Enter a name.');
export const note = text(2000);

const SUPPORTED_YEARS = /^(19[5-9]|2[01]\d)\d-/;
const YEAR_MESSAGE = 'Use a date from 1950 to 2199.';

/** A day on the producer's calendar, `2026-03-14`. It has no zone, so it reads the same everywhere. */
export const localDate = z.iso.date('Enter a date.').regex(SUPPORTED_YEARS, YEAR_MESSAGE);

/** A time on the producer's wall clock, `2026-03-14T23:30:00`. Sorts as text. */
export const localDateTime = z.iso
  .datetime({ local: true, precision: 0, error: 'Enter a date and time.' })
  .length(19, 'Enter a local time, with no zone.')
  .regex(SUPPORTED_YEARS, YEAR_MESSAGE);

export const cents = z.int().min(0).max(1e11);

/** Marks the records of one spreadsheet import, so that it can be undone whole. */
export const importId = recordId.optional();
