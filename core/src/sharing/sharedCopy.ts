import crc32 from 'crc-32';
import { z } from 'zod';
import type { Feature } from '../maps/document';
import { unsaved } from '../maps/makers';
import { areaSchema, lineSchema, mapSchema, pinSchema, type MapDocument } from '../records/map';

/** All that a feature shows of itself besides its place. The order is part of the packed format. */
export const SHARED_FIELDS = {
  line: [
    'name',
    'diameterIn',
    'taps',
    'lineKind',
    'heightSource',
    'status',
    'wetDry',
    'heightErrorM',
    'typedEndsM',
    'gaps',
  ],
  pin: ['name', 'type', 'status', 'note'],
  area: ['name', 'tapsPerAcre'],
} as const;

const PLACE_FIELDS = { line: ['points'], pin: ['lat', 'lon', 'elevM'], area: ['polygon'] } as const;
const SHARED_ID = /^shared-[0-9a-z]{1,7}$/;

export const sharedDocumentSchema = z.object({
  map: mapSchema.extend({ id: z.string().regex(SHARED_ID) }),
  lines: z.array(lineSchema),
  pins: z.array(pinSchema),
  areas: z.array(areaSchema),
});

/** The same for every copy of one map, however it travelled, so that a receiver keeps one. */
const sharedIdOf = (mapId: string): string =>
  SHARED_ID.test(mapId) ? mapId : `shared-${(crc32.str(mapId) >>> 0).toString(36)}`;

/** Makes a record of a feature's fields. Its id is its place in the list, and sorts in that order. */
export const sharedFeature = (
  kind: Feature['kind'],
  mapId: string,
  index: number,
  fields: object,
): object => ({
  ...fields,
  kind,
  id: `${kind}-${String(index).padStart(6, '0')}`,
  mapId,
  updatedAt: 0,
  rev: 'unsaved',
  deleted: false,
});

/** Exactly what a receiver gets. Fields are picked by name, so nothing added to a record later leaves unasked. */
export function sharedCopy(document: MapDocument, { withNotes }: { withNotes: boolean }): MapDocument {
  const { name, terrain } = document.map;
  const id = sharedIdOf(document.map.id);
  const copy = <Copied extends Feature>(features: readonly Copied[]): Copied[] =>
    [...features]
      .sort((one, other) => (one.id < other.id ? -1 : 1))
      .map((feature, index) => {
        const wanted: readonly string[] = [...SHARED_FIELDS[feature.kind], ...PLACE_FIELDS[feature.kind]];
        const fields = wanted.map((field) => [field, feature[field as keyof Copied]]);
        const given = Object.fromEntries(fields.filter(([, value]) => value !== undefined));
        return sharedFeature(feature.kind, id, index, given) as Copied;
      });
  return {
    // A map's centre is only where it was started, which may be the owner's other woods.
    map: unsaved({ kind: 'map', id, name, center: null, terrain }),
    lines: copy(document.lines),
    pins: copy(withNotes ? document.pins : document.pins.map((pin) => ({ ...pin, note: '' }))),
    areas: copy(document.areas),
  };
}
