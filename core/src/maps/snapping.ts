import type { LatLon } from '../records/map';
import { positionsOf } from './document';
import type { FeatureIndex } from './featureIndex';
import { boundsAround, distanceM, nearestOnPath, type Position } from './geodesy';

/**
 * Where a line's end lands: on the nearest pin within reach, else on another line's end, else anywhere
 * along another line, else where it was put. Only the place is taken, never a height.
 */
export function snapEnd(
  index: FeatureIndex,
  position: Position,
  reachM: number,
  ignoredIds: readonly (string | undefined)[] = [],
): LatLon {
  const nearby = index.within(boundsAround(position, reachM)).filter(({ id }) => !ignoredIds.includes(id));
  const lines = nearby.filter((feature) => feature.kind === 'line');
  const nearest = (places: readonly Position[]): Position | undefined =>
    places
      .map((place) => ({ place, awayM: distanceM(place, position) }))
      .filter(({ awayM }) => awayM <= reachM)
      .sort((a, b) => a.awayM - b.awayM)[0]?.place;

  const [lat, lon] =
    nearest(nearby.filter(({ kind }) => kind === 'pin').flatMap(positionsOf)) ??
    nearest(lines.flatMap(({ points }) => [points[0]!, points.at(-1)!])) ??
    nearest(lines.map(({ points }) => nearestOnPath(points, position).position)) ??
    position;
  return [lat, lon];
}
