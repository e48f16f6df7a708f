import { z } from 'zod';
import { text, versionFields } from './fields';

export const PROFILE_ID = 'profile';

/** The producer as labels, receipts and statements name them. One per account. */
export const profileSchema = z.object({
  kind: z.literal('profile'),
  ...versionFields,
  id: z.literal(PROFILE_ID),
  producerName: text(120),
  address: text(240),
  minimumSyrupBrix: z.number().min(66, 'Enter 66 to 68.9.').max(68.9, 'Enter 66 to 68.9.'),
});
export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_PROFILE = {
  kind: 'profile',
  id: PROFILE_ID,
  producerName: '',
  address: '',
  minimumSyrupBrix: 66,
} as const;
