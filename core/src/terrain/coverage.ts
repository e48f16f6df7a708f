import { z } from 'zod';
import type { Bounds } from '../maps/geodesy';
import { overlapOf, tileBounds, type Tile } from './tiles';

export const MAX_UPLOAD_BYTES = 2e9;
export const HEIGHT_UNITS = ['metres', 'feet'] as const;
export type HeightUnit = (typeof HEIGHT_UNITS)[number];
/** Ends the refusal of a file that must be sent again with its height unit named. */
export const ASK_HEIGHT_UNIT = 'Say whether its heights are in feet or metres.';

const boundsSchema = z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() });

/** Where a viewer has terrain: one patch for each file, the best first. */
export const coverageSchema = z.array(z.object({ id: z.string(), bounds: boundsSchema }));
export type Coverage = z.infer<typeof coverageSchema>;

export const terrainFactsSchema = z.object({
  bounds: boundsSchema,
  columns: z.number(),
  rows: z.number(),
  cellSizeM: z.number(),
  minElevM: z.number(),
  maxElevM: z.number(),
  projection: z.string(),
  heightUnit: z.enum(HEIGHT_UNITS),
  storedBytes: z.number(),
});
export type TerrainFacts = z.infer<typeof terrainFactsSchema>;

export const terrainFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** `server` files were added by the operator, for everyone. */
  owner: z.enum(['account', 'server']),
  status: z.enum(['reading', 'ready', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
  /** Why it failed. */
  message: z.string().nullable(),
  facts: terrainFactsSchema.nullable(),
});
export type TerrainFile = z.infer<typeof terrainFileSchema>;

/** A tile is sampled a little beyond its edge. */
const TILE_REACH = 1 / 32;

/** The patches that a tile is made from. Their ids tell a device whether its copy of the tile is current. */
export function patchesUnder<Patch extends { bounds: Bounds }>(
  tile: Tile,
  patches: readonly Patch[],
): Patch[] {
  const reach = tileBounds(tile, TILE_REACH);
  return patches.filter(({ bounds }) => overlapOf(bounds, reach));
}
