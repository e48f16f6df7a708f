import { z } from 'zod';

/** A device as the account's list shows it. */
export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  lotLetter: z.string().nullable(),
  lastSeenAt: z.number(),
  /** False where it signed out with records still to upload, and so keeps its place. */
  isSignedIn: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;
