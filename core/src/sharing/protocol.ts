import { z } from 'zod';
import { isShareId } from './shareId';

export const shareRequestSchema = z.object({
  /**
   * Made by the device, so that a request sent twice makes one code. Without it no code is started,
   * and with it alone only for a map that was never shared.
   */
  shareId: z.string().refine(isShareId, 'This is not a share ID.').optional(),
  /** Starts this code after sharing was stopped, too. A live code is kept. */
  resume: z.boolean().optional(),
  /** Ends the present code and starts this one. */
  replace: z.boolean().optional(),
  withNotes: z.boolean().optional(),
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

export const shareSchema = z.object({
  /** Null while the map is not shared. */
  shareId: z.string().nullable(),
  withNotes: z.boolean(),
  /** The server's `PUBLIC_URL`. */
  origin: z.string().nullable(),
});
export type Share = z.infer<typeof shareSchema>;

export const sharedMapIdsSchema = z.object({ mapIds: z.array(z.string()) });
export type SharedMapIds = z.infer<typeof sharedMapIdsSchema>;

export const sharedMapSchema = z.object({
  /** Changes whenever what a receiver sees does. */
  version: z.string(),
  /** A shared copy. Left out if the receiver has this version. */
  document: z.unknown().optional(),
});
export type SharedMapReply = z.infer<typeof sharedMapSchema>;

export const shareApiPath = (shareId: string): string => `/api/shares/${shareId}`;
export const shareTerrainPath = (shareId: string): string => `${shareApiPath(shareId)}/terrain`;
