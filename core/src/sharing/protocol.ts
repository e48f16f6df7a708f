import { z } from 'zod';
import { isShareId } from './shareId';

export const shareRequestSchema = z.object({
  /** Made by the device, so that a request sent twice makes one code. Used only if a code is started. */
  shareId: z.string().refine(isShareId, 'This is not a share ID.'),
  /** Ends the present code and starts this one. Without it, only a map that was never shared gets a code. */
  replace: z.boolean().optional(),
  withNotes: z.boolean().optional(),
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

export const shareSchema = z.object({
  /** Null once sharing has been stopped. */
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
