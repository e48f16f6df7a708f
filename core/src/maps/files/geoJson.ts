import { z } from 'zod';
import { MapFileError, type FileContents, type FileHeights, type Shape } from './shapes';

const path = z.array(z.array(z.unknown()));
const rings = z.array(path);
const simpleGeometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: z.array(z.unknown()) }),
  z.object({ type: z.literal(['MultiPoint', 'LineString']), coordinates: path }),
  z.object({ type: z.literal(['MultiLineString', 'Polygon']), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
]);
const geometryCollection = z.object({ geometries: z.array(z.unknown()) });
const feature = z.object({ geometry: z.unknown(), properties: z.record(z.string(), z.unknown()).catch({}) });
const root = z.looseObject({ type: z.string(), features: z.array(z.unknown()).optional() });

type Outline = Pick<Shape, 'type' | 'positions' | 'holes'>;
const EMPTY: Outline = { type: 'empty', positions: [] };

const ringOf = ([outer = [], ...holes]: z.infer<typeof rings>): Outline => ({
  type: 'ring',
  positions: outer,
  holes: holes.length,
});

function outlinesOf(candidate: unknown): Outline[] {
  const geometry = simpleGeometry.safeParse(candidate).data;
  switch (geometry?.type) {
    case 'Point':
      return [{ type: 'point', positions: [geometry.coordinates] }];
    case 'MultiPoint':
      return geometry.coordinates.map((position) => ({ type: 'point', positions: [position] }));
    case 'LineString':
      return [{ type: 'path', positions: geometry.coordinates }];
    case 'MultiLineString':
      return geometry.coordinates.map((positions) => ({ type: 'path', positions }));
    case 'Polygon':
      return [ringOf(geometry.coordinates)];
    case 'MultiPolygon':
      return geometry.coordinates.map(ringOf);
    default:
      return [EMPTY];
  }
}

/** The parts of a multi-part feature stay apart: joining them would invent tubing. */
export function shapesOfFeature(candidate: unknown, heights: FileHeights): Shape[] {
  const { geometry, properties = {} } = feature.safeParse(candidate).data ?? {};
  const outlines = (geometryCollection.safeParse(geometry).data?.geometries ?? [geometry]).flatMap(
    outlinesOf,
  );
  return (outlines.length > 0 ? outlines : [EMPTY]).map((outline) => ({ ...outline, properties, heights }));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new MapFileError(`is damaged or cut short: it is not valid JSON (${(error as Error).message}).`);
  }
}

export function readGeoJson(text: string): FileContents {
  const json = root.safeParse(parseJson(text)).data;
  if (!json) throw new MapFileError('is JSON but not GeoJSON: it has no features.');
  const features = json.features ?? [json.type === 'Feature' ? json : { geometry: json }];
  return {
    name: json.name,
    exported: json.sugarhouse,
    shapes: features.flatMap((each) => shapesOfFeature(each, 'stated')),
  };
}
