import { z } from 'zod';
import { cents, importId, localDate, recordId, text, versionFields } from './fields';
import { seasonId, seasonIdOf, WRONG_SEASON } from './season';

export const paymentSchema = z
  .object({
    kind: z.literal('payment'),
    ...versionFields,
    seasonId,
    supplierId: recordId,
    at: localDate,
    amountCents: cents.min(1, 'Enter more than 0.'),
    method: text(80),
    importId,
  })
  .refine((payment) => payment.seasonId === seasonIdOf(payment.at), WRONG_SEASON);
export type Payment = z.infer<typeof paymentSchema>;
