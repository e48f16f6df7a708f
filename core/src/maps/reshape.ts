import { MAX_POINTS, type Area, type LatLon, type Line, type LinePoint, type Pin } from '../records/map';
import { positionsOf, type Feature } from './document';

/** The fields that one edit changes. */
export type FeaturePatch = Partial<Line> | Partial<Pin> | Partial<Area>;

export const patched = <Patched extends Feature>(feature: Patched, patch: FeaturePatch): Patched => ({
  ...feature,
  ...patch,
});

export const FEWEST_POINTS = { pin: 1, line: 2, area: 3 };

function spliced<Item>(items: readonly Item[], at: number, removed: number, ...added: Item[]): Item[] {
  return [...items.slice(0, at), ...added, ...items.slice(at + removed)];
}

/** Points, their source and their gaps change together, so that undoing one edit restores all three. */
const linePatch = (
  { heightSource }: Line,
  points: LinePoint[],
  gaps: number[] | undefined,
): Partial<Line> => ({
  points,
  heightSource,
  gaps,
});

/** A measured height belongs to its place and stays behind. A typed one is the producer's word and comes along. */
export function movePoint(feature: Feature, at: number, [lat, lon]: LatLon): FeaturePatch {
  if (feature.kind === 'pin') return { lat, lon, elevM: null };
  if (feature.kind === 'area') return { polygon: spliced(feature.polygon, at, 1, [lat, lon]) };
  const elevM = feature.heightSource === 'typed' ? (feature.points[at]?.[2] ?? null) : null;
  return linePatch(feature, spliced(feature.points, at, 1, [lat, lon, elevM]), feature.gaps);
}

/** The new point becomes number `at`. Both halves of a divided gap are still gaps. */
export function insertPoint(feature: Line | Area, at: number, [lat, lon]: LatLon): FeaturePatch {
  if (feature.kind === 'area') return { polygon: spliced(feature.polygon, at, 0, [lat, lon]) };
  const gaps = feature.gaps?.flatMap((gap) => (gap === at - 1 ? [gap, at] : [gap < at ? gap : gap + 1]));
  return linePatch(feature, spliced(feature.points, at, 0, [lat, lon, null]), gaps);
}

export function deletePoint(feature: Line | Area, at: number): FeaturePatch {
  if (feature.kind === 'area') return { polygon: spliced(feature.polygon, at, 1) };
  const points = spliced(feature.points, at, 1);
  const gaps = feature.gaps
    ?.map((gap) => (gap < at ? gap : gap - 1))
    .filter((gap) => gap >= 0 && gap < points.length - 1);
  return linePatch(feature, points, gaps && [...new Set(gaps)]);
}

export const canDeletePoint = (feature: Feature): boolean =>
  positionsOf(feature).length > FEWEST_POINTS[feature.kind];

export const canInsertPoint = (feature: Feature): boolean =>
  feature.kind !== 'pin' && positionsOf(feature).length < MAX_POINTS;
