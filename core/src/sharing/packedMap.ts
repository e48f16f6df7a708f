import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { documentBounds, featuresOf, positionsOf, type Feature } from '../maps/document';
import { unsaved } from '../maps/makers';
import type { LinePoint, MapDocument } from '../records/map';
import { unwrapSections, wrapSections } from './envelope';
import { areaFineness, lineFineness } from './fineness';
import { FINEST_UP, stretchFor } from './grid';
import { MAX_PACKED_BYTES } from './mapFile';
import { ShareProblem } from './problems';
import { MAX_SHARED_POINTS, readShapes, writeShapes, type Shape } from './shapes';
import { SHARED_FIELDS, sharedDocumentSchema, sharedFeature } from './sharedCopy';

export const MAX_SHARED_FEATURES = 20_000;
const TOO_LARGE_TO_PACK =
  'This map is too large to travel without a server. Share its link, or export it as GeoJSON.';
const NULLABLE_FIELD = 'taps';

const columns = z.array(z.array(z.unknown())).min(1);
const listSchema = z.tuple([
  z.string(),
  z.string(),
  z.string(),
  z.int().min(16).max(200),
  columns,
  columns,
  columns,
]);

function shapeOf(feature: Feature, stretch: number): Shape {
  if (feature.kind === 'line') return { points: feature.points, fineness: lineFineness(feature, stretch) };
  if (feature.kind === 'pin')
    return {
      points: [[feature.lat, feature.lon, feature.elevM]],
      fineness: { across: 0, up: FINEST_UP - 1 },
    };
  return {
    points: feature.polygon.map(([lat, lon]) => [lat, lon, null]),
    fineness: areaFineness(feature, stretch),
  };
}

function placeOf(kind: Feature['kind'], points: LinePoint[]): object {
  if (kind === 'line') return { points };
  const [lat, lon, elevM] = points[0]!;
  return kind === 'pin' ? { lat, lon, elevM } : { polygon: points.map((point) => point.slice(0, 2)) };
}

/** One array for each field, since like values deflate well side by side. */
const columnsOf = (kind: Feature['kind'], features: readonly Feature[]): unknown[][] =>
  SHARED_FIELDS[kind].map((field) => features.map((feature) => feature[field as keyof Feature] ?? null));

/** Packs a `sharedCopy`. docs/share-format.md describes the bytes. */
export function packMap(copy: MapDocument): Uint8Array {
  const features = featuresOf(copy);
  const pointCount = features.reduce((sum, feature) => sum + positionsOf(feature).length, 0);
  if (features.length > MAX_SHARED_FEATURES || pointCount > MAX_SHARED_POINTS)
    throw new Error(TOO_LARGE_TO_PACK);

  const { map, lines, pins, areas } = copy;
  const stretch = stretchFor(documentBounds(copy));
  const list = [
    map.id,
    map.name,
    map.terrain,
    stretch,
    columnsOf('line', lines),
    columnsOf('pin', pins),
    columnsOf('area', areas),
  ];
  const shapes = features.map((feature) => shapeOf(feature, stretch));
  const sections = [strToU8(JSON.stringify(list)), ...writeShapes(shapes, stretch)];
  if (sections.reduce((sum, { length }) => sum + length, 0) > MAX_PACKED_BYTES)
    throw new Error(TOO_LARGE_TO_PACK);
  return wrapSections(sections);
}

function readSections([list, places, heights]: Uint8Array[]): MapDocument {
  const [id, name, terrain, stretch, lines, pins, areas] = listSchema.parse(JSON.parse(strFromU8(list!)));
  const count = lines[0]!.length + pins[0]!.length + areas[0]!.length;
  if (count > MAX_SHARED_FEATURES) throw new ShareProblem('tooLarge');
  const shapes = readShapes(places!, heights!, stretch);
  if (shapes.length !== count) throw new ShareProblem('damaged');

  let taken = 0;
  const features = (kind: Feature['kind'], from: unknown[][]): object[] =>
    from[0]!.map((_name, index) => {
      const fields = SHARED_FIELDS[kind]
        .map((field, at) => [field, from[at]?.[index]])
        .filter(([field, value]) => value !== null || field === NULLABLE_FIELD);
      return sharedFeature(kind, id, index, {
        ...Object.fromEntries(fields),
        ...placeOf(kind, shapes[taken++]!),
      });
    });
  return sharedDocumentSchema.parse({
    map: unsaved({ kind: 'map', id, name, center: null, terrain: terrain as 'server' }),
    lines: features('line', lines),
    pins: features('pin', pins),
    areas: features('area', areas),
  });
}

/** Gives a valid map or throws a `ShareProblem`, whatever the bytes. */
export function unpackMap(packed: Uint8Array): MapDocument {
  try {
    return readSections(unwrapSections(packed, 3));
  } catch (error) {
    throw error instanceof ShareProblem ? error : new ShareProblem('damaged');
  }
}
