import { z } from 'zod';
import { cents, importId, localDateTime, note, recordId, versionFields } from './fields';
import { seasonId, seasonIdOf, WRONG_SEASON } from './season';
import { rateSchema } from './supplier';

export const MAX_LOAD_GALLONS = 10_000;
export const SAP_BRIX_RANGE = { min: 0.5, max: 30 };
const BRIX_MESSAGE = `Brix must be ${SAP_BRIX_RANGE.min} to ${SAP_BRIX_RANGE.max}.`;

export const loadSchema = z
  .object({
    kind: z.literal('load'),
    ...versionFields,
    seasonId,
    supplierId: recordId,
    at: localDateTime,
    gallons: z.number().gt(0, 'Enter more than 0.').max(MAX_LOAD_GALLONS, 'A load holds at most 10,000 gal.'),
    brix: z.number().min(SAP_BRIX_RANGE.min, BRIX_MESSAGE).max(SAP_BRIX_RANGE.max, BRIX_MESSAGE).nullable(),
    /** The rate it was valued at. Null for own sap, and where an imported file gave the value. */
    rate: rateSchema.nullable(),
    /** Null reads "not valued": a per-Brix rate with no Brix yet. */
    valueCents: cents.nullable(),
    note,
    /** Set once the figures have been edited, so that a receipt can say so. */
    corrected: z.boolean().optional(),
    importId,
  })
  .refine((load) => load.seasonId === seasonIdOf(load.at), WRONG_SEASON)
  .refine((load) => load.brix !== null || load.importId !== undefined, {
    path: ['brix'],
    error: 'Enter the Brix.',
  });
export type Load = z.infer<typeof loadSchema>;
