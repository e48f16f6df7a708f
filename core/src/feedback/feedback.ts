import { z } from 'zod';
import { recordId, text } from '../records/fields';

export const FEEDBACK_PATH = '/api/feedback';
export const MAX_FEEDBACK_CHARACTERS = 5000;
const LAST_DATE_MS = Date.UTC(2200, 0);

export const feedbackText = text(MAX_FEEDBACK_CHARACTERS).refine(
  (value) => value.trim() !== '',
  'Write what you would like changed.',
);

export const feedbackSchema = z.object({
  /** Made by the device, so that a repeat is recognised. */
  id: z.uuid(),
  /** Null from a guest. It is stated, so that an expired token is refused and not taken for a guest's call. */
  accountId: recordId.nullable(),
  text: feedbackText,
  createdAt: z.int().min(0).max(LAST_DATE_MS),
  /** The version and platform, such as `0.1.0 android`. */
  app: text(60),
});
export type Feedback = z.infer<typeof feedbackSchema>;
