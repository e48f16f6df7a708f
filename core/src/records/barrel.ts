import { z } from 'zod';
import { importId, localDate, note, text, versionFields } from './fields';
import { seasonId, seasonIdOf, WRONG_SEASON } from './season';

export const BARREL_GRADES = ['golden', 'amber', 'dark', 'veryDark', 'processing'] as const;
export const BARREL_STATUSES = ['packed', 'stored', 'shipped'] as const;
export type BarrelGrade = (typeof BARREL_GRADES)[number];
export type BarrelStatus = (typeof BARREL_STATUSES)[number];

const LIGHT_MESSAGE = 'Enter 0 to 100.';
const BRIX_MESSAGE = 'Syrup reads 50 to 80 Brix.';

export const barrelSchema = z
  .object({
    kind: z.literal('barrel'),
    ...versionFields,
    seasonId,
    lotCode: text(40).min(1),
    /** Set by the server on a barrel whose code another barrel already held. */
    needsNewLabel: z.boolean().optional(),
    /** The code it carried before such a clash, which its first label still shows. */
    formerLotCode: text(40).optional(),
    grade: z.enum(BARREL_GRADES, 'Choose a grade.'),
    lightTransPct: z.number().min(0, LIGHT_MESSAGE).max(100, LIGHT_MESSAGE).nullable(),
    brix: z.number('Enter the Brix.').min(50, BRIX_MESSAGE).max(80, BRIX_MESSAGE),
    grossLb: z
      .number('Enter the gross weight.')
      .gt(0, 'Enter more than 0.')
      .max(10_000, 'A barrel weighs at most 10,000 lb (4,535 kg).'),
    tareLb: z.number('Enter the weight of the empty drum.').min(0, 'A tare cannot be negative.'),
    drumNumber: text(40),
    filledOn: localDate,
    status: z.enum(BARREL_STATUSES),
    storedOn: localDate.nullable(),
    shippedOn: localDate.nullable(),
    destination: text(120),
    pricePerLb: z
      .number()
      .min(0, 'A price cannot be negative.')
      .max(1000, 'That price is too high.')
      .nullable(),
    note,
    importId,
  })
  .refine((barrel) => barrel.seasonId === seasonIdOf(barrel.filledOn), WRONG_SEASON)
  .refine((barrel) => barrel.grossLb > barrel.tareLb, {
    path: ['grossLb'],
    error: 'Gross weight must be more than the tare.',
  });
export type Barrel = z.infer<typeof barrelSchema>;
