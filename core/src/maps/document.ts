import type { Area, Line, MapDocument, Pin, WoodsMap } from '../records/map';
import { boundsOf, type Bounds, type Position } from './geodesy';
import { unsaved } from './makers';

export type Feature = Line | Pin | Area;

const MAX_NAME_LENGTH = 120;

export const featuresOf = ({ lines, pins, areas }: Omit<MapDocument, 'map'>): Feature[] => [
  ...lines,
  ...pins,
  ...areas,
];

/** Every record of a map, the map first, ready to be saved together. */
export const recordsOf = (document: MapDocument): (WoodsMap | Feature)[] => [
  document.map,
  ...featuresOf(document),
];

/** The record of a map that was drawn or edited last. */
export const lastChanged = (document: MapDocument): WoodsMap | Feature =>
  recordsOf(document).reduce((latest, record) => (record.updatedAt >= latest.updatedAt ? record : latest));

export function positionsOf(feature: Feature): readonly Position[] {
  if (feature.kind === 'pin') return [[feature.lat, feature.lon]];
  return feature.kind === 'line' ? feature.points : feature.polygon;
}

/** What is drawn on a map; for an empty one, the place where it was started. */
export const documentBounds = (document: MapDocument): Bounds | null =>
  boundsOf(featuresOf(document).flatMap(positionsOf)) ??
  boundsOf(document.map.center ? [document.map.center] : []);

export const copyName = (name: string): string => `${name.slice(0, MAX_NAME_LENGTH - 5)} copy`;

/** The same map under new ids. It keeps its terrain, so a copy of the sample stands on the same hillside. */
export function duplicateDocument(
  document: MapDocument,
  makeId: () => string,
  name = document.map.name,
): MapDocument {
  const map = unsaved({ ...document.map, id: makeId(), name });
  const copy = <Copied extends Feature>(feature: Copied): Copied => ({
    ...feature,
    id: makeId(),
    mapId: map.id,
    updatedAt: map.updatedAt,
    rev: map.rev,
  });
  return {
    map,
    lines: document.lines.map(copy),
    pins: document.pins.map(copy),
    areas: document.areas.map(copy),
  };
}
