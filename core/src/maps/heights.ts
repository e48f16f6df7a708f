import type { Line, LinePoint } from '../records/map';
import type { Feature } from './document';
import type { FeaturePatch } from './reshape';

type Height = number | null;

const toCentimetre = (elevM: Height | undefined): Height =>
  elevM == null ? null : Math.round(elevM * 100) / 100;

const withHeights = (points: readonly LinePoint[], heightAt: (index: number) => Height): LinePoint[] =>
  points.map(([lat, lon], index) => [lat, lon, heightAt(index)]);

/** Terrain comes before every other source, so it is wanted until it has given every height. */
export function wantsTerrain(feature: Feature): boolean {
  if (feature.kind !== 'line') return feature.kind === 'pin' && feature.elevM === null;
  return feature.heightSource !== 'terrain' || feature.points.some(([, , elevM]) => elevM === null);
}

/**
 * Gives a feature the terrain's heights at its points, or nothing if they add nothing.
 * A line takes them only when they reach both its ends, and then drops every height from another source.
 */
export function takeTerrainHeights(feature: Feature, heights: readonly Height[]): FeaturePatch | null {
  if (feature.kind === 'area') return null;
  if (feature.kind === 'pin') return heights[0] == null ? null : { elevM: toCentimetre(heights[0]) };

  const fromTerrain = feature.heightSource === 'terrain';
  const points = withHeights(
    feature.points,
    (index) => toCentimetre(heights[index]) ?? (fromTerrain ? feature.points[index]![2] : null),
  );
  if (points[0]![2] === null || points.at(-1)![2] === null) return null;
  if (fromTerrain && points.every(([, , elevM], index) => elevM === feature.points[index]![2])) return null;
  const typed = feature.heightSource === 'typed';
  return { points, heightSource: 'terrain', typedEndsM: typed ? endHeights(feature) : feature.typedEndsM };
}

export const endHeights = ({ points }: Pick<Line, 'points'>): [first: Height, last: Height] => [
  points[0]![2],
  points.at(-1)![2],
];

/** Typed heights stand on the two ends alone; whatever lay between came from another source. */
export function typeEndHeights({ points }: Line, firstM: number, lastM: number): Partial<Line> {
  const last = points.length - 1;
  return {
    heightSource: 'typed',
    points: withHeights(points, (index) => (index === 0 ? firstM : index === last ? lastM : null)),
  };
}

export function withoutHeights(feature: Feature): Feature {
  if (feature.kind === 'area') return feature;
  if (feature.kind === 'pin') return { ...feature, elevM: null };
  return { ...feature, heightSource: 'none', points: withHeights(feature.points, () => null) };
}
