import { z } from 'zod';
import { note, recordId, requiredName, text, versionFields } from './fields';

export const MAX_POINTS = 5000;
export const DEFAULT_TAPS_PER_ACRE = 60;
export const PIN_TYPES = ['pumpHouse', 'tank', 'gateway', 'node', 'sensor', 'other'] as const;

const TAPS_RANGE = 'Enter a whole number up to 200,000.';
const DENSITY_RANGE = 'Enter 0 to 1,000 taps per acre (2,470 per hectare).';

const lat = z.number().min(-85).max(85);
const lon = z.number().min(-180).max(180);
/** An unknown height is null, never 0. */
const elevM = z.number().min(-500).max(9000).nullable();

const corner = z.tuple([lat, lon]);
export type LatLon = z.infer<typeof corner>;
const linePoint = z.tuple([lat, lon, elevM]);
export type LinePoint = z.infer<typeof linePoint>;

/** Only planned lines and pins go on the bill of materials. */
const status = z.enum(['planned', 'existing', 'notTubing']);

export const mapSchema = z.object({
  kind: z.literal('map'),
  ...versionFields,
  name: requiredName,
  /** Where the editor opens while the map is empty. */
  center: corner.nullable(),
  /** `sample` is the generated hillside, which only the sample and its copies stand on. */
  terrain: z.enum(['server', 'sample']),
});
export type WoodsMap = z.infer<typeof mapSchema>;

export const lineSchema = z.object({
  kind: z.literal('line'),
  ...versionFields,
  mapId: recordId,
  name: text(120),
  lineKind: z.enum(['mainline', 'lateral']),
  diameterIn: z.number().min(0.1).max(6),
  points: z.array(linePoint).min(2).max(MAX_POINTS),
  /** The one source of all this line's heights. Typed heights may stand on the two ends alone. */
  heightSource: z.enum(['terrain', 'typed', 'gps', 'none']),
  /** The stated vertical error of GPS heights. */
  heightErrorM: z.number().min(0).optional(),
  /** The heights typed for the two ends, kept when terrain takes over from them. */
  typedEndsM: z.tuple([elevM, elevM]).optional(),
  /** Segments of a walked line that had no GPS fix, each by the index of its first point. */
  gaps: z.array(z.int().min(0)).max(MAX_POINTS).optional(),
  /** A typed count, which overrides the estimate from areas. */
  taps: z.int(TAPS_RANGE).min(0, TAPS_RANGE).max(200_000, TAPS_RANGE).nullable(),
  wetDry: z.boolean(),
  status,
});
export type Line = z.infer<typeof lineSchema>;

export const pinSchema = z.object({
  kind: z.literal('pin'),
  ...versionFields,
  mapId: recordId,
  type: z.enum(PIN_TYPES),
  lat,
  lon,
  elevM,
  name: text(120),
  note,
  status,
});
export type Pin = z.infer<typeof pinSchema>;

export const areaSchema = z.object({
  kind: z.literal('area'),
  ...versionFields,
  mapId: recordId,
  name: text(120),
  /** An open ring: the first corner is not repeated. */
  polygon: z.array(corner).min(3).max(MAX_POINTS),
  tapsPerAcre: z.number(DENSITY_RANGE).min(0, DENSITY_RANGE).max(1000, DENSITY_RANGE),
});
export type Area = z.infer<typeof areaSchema>;

/** A map with all that is drawn on it: the input of figures, materials, files and sharing. */
export interface MapDocument {
  map: WoodsMap;
  lines: readonly Line[];
  pins: readonly Pin[];
  areas: readonly Area[];
}
