import { z } from 'zod';
import { cents, recordId, requiredName, versionFields } from './fields';

export const MAX_AMOUNT = 10_000_000;

const key = z.string().regex(/^[\w-]{1,40}$/);
const amount = z.number().min(0, 'Enter 0 or more.').max(MAX_AMOUNT, 'Enter at most 10,000,000.');

/** One of the producer's own numbers. Each is its own record, so two devices' edits both survive. */
const bomSettingSchema = z.object({ kind: z.literal('bomSetting'), ...versionFields, key, value: amount });
export type BomSetting = z.infer<typeof bomSettingSchema>;

/** How much of an item comes in one roll, coil or bag: feet, or a count. */
const bomPackSchema = z.object({
  kind: z.literal('bomPack'),
  ...versionFields,
  key,
  size: amount.min(1, 'Enter 1 or more.'),
});
export type BomPack = z.infer<typeof bomPackSchema>;

/** What one pack of an item costs. */
const bomPriceSchema = z.object({ kind: z.literal('bomPrice'), ...versionFields, key, cents });
export type BomPrice = z.infer<typeof bomPriceSchema>;

/** Stock set aside for one map, so that one roll in the shed is never taken off two orders. */
const bomOnHandSchema = z.object({
  kind: z.literal('bomOnHand'),
  ...versionFields,
  mapId: recordId,
  key,
  amount,
});
export type BomOnHand = z.infer<typeof bomOnHandSchema>;

export const bomCustomItemSchema = z.object({
  kind: z.literal('bomCustomItem'),
  ...versionFields,
  mapId: recordId,
  name: requiredName,
  quantity: z.int('Enter a whole number.').min(1, 'Enter 1 or more.').max(100_000, 'Enter at most 100,000.'),
  priceCents: cents.nullable(),
  equipment: z.boolean(),
});
export type BomCustomItem = z.infer<typeof bomCustomItemSchema>;

export const bomSchemas = [
  bomSettingSchema,
  bomPackSchema,
  bomPriceSchema,
  bomOnHandSchema,
  bomCustomItemSchema,
] as const;
