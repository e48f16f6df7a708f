import { z } from 'zod';
import { importId, localDate, note, text, versionFields } from './fields';
import { seasonId, seasonIdOf, WRONG_SEASON } from './season';

export const BARREL_GRADES = ['golden', 'amber', 'dark', 'veryDark', 'processing'] as const;
export const BARREL_STATUSES = ['packed', 'stored', 'shipped'] as const;

export const barrelSchema = z
  .object({
    kind: z.literal('barrel'),
    ...versionFields,
    seasonId,
    lotCode: text(40).min(1),
    /** Set by the server on a barrel whose code another barrel already held. */
    needsNewLabel: z.boolean().optional(),
    grade: z.enum(BARREL_GRADES),
    lightTransPct: z.number().min(0).max(100).nullable(),
    brix: z.number().min(50).max(80),
    grossLb: z.number().gt(0).max(10_000),
    tareLb: z.number().min(0),
    drumNumber: text(40),
    filledOn: localDate,
    status: z.enum(BARREL_STATUSES),
    storedOn: localDate.nullable(),
    shippedOn: localDate.nullable(),
    destination: text(120),
    pricePerLb: z.number().min(0).max(1000).nullable(),
    note,
    importId,
  })
  .refine((barrel) => barrel.seasonId === seasonIdOf(barrel.filledOn), WRONG_SEASON)
  .refine((barrel) => barrel.grossLb > barrel.tareLb, {
    path: ['grossLb'],
    error: 'Gross weight must be more than the tare.',
  });
export type Barrel = z.infer<typeof barrelSchema>;
