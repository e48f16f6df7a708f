import { z } from 'zod';
import { versionFields } from './fields';

/** One of the producer's own numbers. Each is its own record, so two devices' edits both survive. */
export const bomSettingSchema = z.object({
  kind: z.literal('bomSetting'),
  ...versionFields,
  key: z.string().max(64),
  value: z.number().min(0),
});
export type BomSetting = z.infer<typeof bomSettingSchema>;

export const bomSchemas = [bomSettingSchema] as const;
