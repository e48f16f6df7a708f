import { z } from 'zod';
import { importId, requiredName, text, versionFields } from './fields';

/** Every account's own sap. It has no stored record, cannot be deleted and is owed nothing. */
export const OWN_WOODS_ID = 'own-woods';

const hasAtMostFourDecimals = (amount: number): boolean => Number(amount.toFixed(4)) === amount;

/** A rate keeps the unit it was typed in, so that no conversion can move a cent. */
export const rateSchema = z.object({
  type: z.enum(['perGallon', 'perGallonBrix']),
  amount: z
    .number('Enter a rate.')
    .min(0, 'A rate cannot be negative.')
    .max(100, 'Enter a rate of 100 or less.')
    .refine(hasAtMostFourDecimals, 'Use at most four decimals.'),
  unit: z.enum(['gal', 'L']),
});
export type Rate = z.infer<typeof rateSchema>;

export const supplierSchema = z.object({
  kind: z.literal('supplier'),
  ...versionFields,
  name: requiredName,
  phone: text(40),
  email: text(254),
  rate: rateSchema,
  importId,
});
export type Supplier = z.infer<typeof supplierSchema>;
