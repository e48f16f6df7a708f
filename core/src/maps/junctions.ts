import type { LatLon, Line } from '../records/map';
import { positionsOf, type Feature } from './document';
import type { FeatureIndex } from './featureIndex';
import { boundsAround, boundsOf, distanceM, nearestOnPath, padBounds, type Position } from './geodesy';
import { movePoint, patched, type FeaturePatch } from './reshape';

/** Snapped ends meet exactly, but files round their coordinates. */
const JOINED_M = 0.25;

const meet = (one: Position, other: Position): boolean => distanceM(one, other) <= JOINED_M;
const endsOf = ({ points }: Line): number[] => [0, points.length - 1];
const endsAt = (line: Line, place: Position): boolean =>
  endsOf(line).some((at) => meet(line.points[at]!, place));

function touches(feature: Feature, place: Position): boolean {
  if (feature.kind === 'line') return nearestOnPath(feature.points, place).distanceM <= JOINED_M;
  return feature.kind === 'pin' && meet([feature.lat, feature.lon], place);
}

/** The lines that end at `place` and would go with it. None do if another pin or passing line holds them there. */
function looseLinesAt(index: FeatureIndex, place: Position, movingId: string): Line[] {
  const here = index
    .within(boundsAround(place, JOINED_M))
    .filter((feature) => feature.id !== movingId && touches(feature, place));
  const ending = here.filter((feature): feature is Line => feature.kind === 'line' && endsAt(feature, place));
  return ending.length === here.length ? ending : [];
}

/** The lines whose ends move with point `at` of a line or pin. */
export function linesJoinedAt(index: FeatureIndex, feature: Feature, at: number): Line[] {
  const place = positionsOf(feature)[at];
  return place && feature.kind !== 'area' ? looseLinesAt(index, place, feature.id) : [];
}

/** Where a spot on `before` lies once it has become `after`: with its point, else as near as it can stay. */
function carried(spot: Position, before: readonly Position[], after: readonly Position[]): LatLon {
  const at = before.length === after.length ? before.findIndex((point) => meet(point, spot)) : -1;
  return at < 0 ? nearestOnPath(after, spot).position : [after[at]![0], after[at]![1]];
}

/** The changes, by line id, that keep other lines' ends on a line or pin that `patch` reshapes, and theirs on them. */
export function keepJoined(
  index: FeatureIndex,
  feature: Feature,
  patch: FeaturePatch,
): Map<string, FeaturePatch> {
  const patches = new Map<string, FeaturePatch>();
  const movedEnds = new Set<string>();
  const latest = (line: Line): Line => patched(line, patches.get(line.id) ?? {});
  const moves: [before: Feature, after: Feature][] = [[feature, patched(feature, patch)]];
  for (const [before, after] of moves) {
    for (const line of index.within(padBounds(boundsOf(positionsOf(before))!, JOINED_M))) {
      if (line.kind !== 'line' || line.id === feature.id || line.id === before.id) continue;
      for (const at of endsOf(line)) {
        const [end, name] = [line.points[at]!, `${line.id} ${at}`];
        if (movedEnds.has(name) || !touches(before, end)) continue;
        const place = carried(end, positionsOf(before), positionsOf(after));
        if (meet(place, end) || looseLinesAt(index, end, before.id).length === 0) continue;
        const unmoved = latest(line);
        movedEnds.add(name);
        patches.set(line.id, movePoint(unmoved, at, place));
        moves.push([unmoved, latest(line)]);
      }
    }
  }
  return patches;
}
