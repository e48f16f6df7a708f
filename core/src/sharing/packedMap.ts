import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { sumOf } from '../arithmetic';
import { listMaterials } from '../bom/list/materials';
import { readNetwork } from '../bom/network/network';
import { areaFigures } from '../maps/areaFigures';
import { documentBounds, featuresOf, positionsOf, type Feature } from '../maps/document';
import { unsaved } from '../maps/makers';
import type { LinePoint, MapDocument } from '../records/map';
import { unwrapSections, wrapSections } from './envelope';
import { areaFineness, lineFineness } from './fineness';
import { FINEST_ACROSS, FINEST_UP, stretchFor, type Fineness } from './grid';
import { MAX_PACKED_BYTES } from './mapFile';
import { ShareProblem } from './problems';
import { MAX_SHARED_POINTS, readShapes, writeShapes, type Shape } from './shapes';
import { SHARED_FIELDS, sharedDocumentSchema, sharedFeature } from './sharedCopy';

export const MAX_SHARED_FEATURES = 20_000;
const TOO_LARGE_TO_PACK =
  'This map is too large to travel without a server. Share its link, or export it as GeoJSON.';
const NULLABLE_FIELD = 'taps';
const COARSEST: Fineness = { across: 0, up: 0 };
/** Cells of at most 9 cm, 2 cm, 5 mm and 1 mm. */
const FINER: Fineness[] = [
  { across: 24, up: 0 },
  { across: 40, up: 0 },
  { across: 56, up: FINEST_UP - 1 },
  { across: FINEST_ACROSS, up: FINEST_UP - 1 },
];
/** Eight frames, or two seconds of scanning. */
export const QUICK_SCAN_BYTES = 2000;
/** A list takes time for each tap, and is worked out up to five times before the code shows. */
const MAX_COMPARED_TAPS = 10_000;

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

function shapeOf(feature: Feature, stretch: number, least: Fineness): Shape {
  if (feature.kind === 'line')
    return { points: feature.points, fineness: lineFineness(feature, stretch, least) };
  if (feature.kind === 'pin')
    return {
      points: [[feature.lat, feature.lon, feature.elevM]],
      fineness: { across: least.across, up: FINEST_UP - 1 },
    };
  return {
    points: feature.polygon.map(([lat, lon]) => [lat, lon, null]),
    fineness: areaFineness(feature, stretch, least),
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

function packAt(copy: MapDocument, least: Fineness): Uint8Array {
  const features = featuresOf(copy);
  const pointCount = sumOf(features, (feature) => positionsOf(feature).length);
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
  const shapes = features.map((feature) => shapeOf(feature, stretch, least));
  const sections = [strToU8(JSON.stringify(list)), ...writeShapes(shapes, stretch)];
  if (sumOf(sections, ({ length }) => length) > MAX_PACKED_BYTES) throw new Error(TOO_LARGE_TO_PACK);
  return wrapSections(sections);
}

/** The amounts that a map's bill of materials shows, by the standard tubing numbers. */
export const listReading = (document: MapDocument): string =>
  listMaterials(readNetwork(document))
    .items.map(({ key, amount, needed, packs }) => [key, Math.round(amount), Math.round(needed), packs])
    .join();

/**
 * Packs a `sharedCopy`. docs/share-format.md describes the bytes. A shift of centimetres can hand taps to another
 * mainline, so while the code stays quick to scan, the whole map goes on finer grids until its list is the owner's.
 */
export function packMap(copy: MapDocument): Uint8Array {
  let packed = packAt(copy, COARSEST);
  const taps = sumOf(copy.areas, (area) => areaFigures(area).estTaps);
  if (packed.length > QUICK_SCAN_BYTES || taps > MAX_COMPARED_TAPS) return packed;
  const wanted = listReading(copy);
  for (const least of FINER) {
    if (listReading(unpackMap(packed)) === wanted) break;
    const finer = packAt(copy, least);
    if (finer.length > QUICK_SCAN_BYTES) break;
    packed = finer;
  }
  return packed;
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
