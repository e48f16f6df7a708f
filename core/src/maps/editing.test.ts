import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findProblems } from '../records/record';
import { FeatureIndex } from './featureIndex';
import { boundsAround, localPlane } from './geodesy';
import { takeTerrainHeights, typeEndHeights, wantsTerrain } from './heights';
import { lineFigures } from './lineFigures';
import { newLine, newPin, unsaved } from './makers';
import { canDeletePoint, deletePoint, insertPoint, movePoint, patched } from './reshape';
import { snapEnd } from './snapping';

const plane = localPlane([44.5, -72.8]);
const at = (x, y) => plane.toLatLon([x, y]);
const line = (id, points, rest = {}) =>
  unsaved(
    newLine({
      id,
      mapId: 'map',
      points: points.map(([x, y, elevM = null]) => [...at(x, y), elevM]),
      ...rest,
    }),
  );
const eastward = (heights, rest) =>
  line(
    'line',
    heights.map((elevM, index) => [index * 50, 0, elevM]),
    rest,
  );
const heightsOf = ({ points }) => points.map((point) => point[2]);

describe('snapping', () => {
  const index = new FeatureIndex();
  const [lat, lon] = at(50, 6);
  index.update([
    line('trunk', [
      [0, 0],
      [100, 0],
    ]),
    unsaved(newPin({ id: 'pin', mapId: 'map', lat, lon })),
  ]);
  const snapped = (x, y, ownId?) =>
    plane.toXY(snapEnd(index, at(x, y), 8, [ownId])).map((value) => Math.round(value) + 0);

  test('prefers a pin, then an end, then any spot on a line', () => {
    expect(snapped(50, 1)).toEqual([50, 6]);
    expect(snapped(95, 1)).toEqual([100, 0]);
    expect(snapped(20, 7)).toEqual([20, 0]);
  });

  test('leaves a point that is out of reach, or near its own line only', () => {
    expect(snapped(20, 9)).toEqual([20, 9]);
    expect(snapped(20, 3, 'trunk')).toEqual([20, 3]);
  });
});

test('the index follows moves and deletions', () => {
  const index = new FeatureIndex();
  const moved = line('a', [
    [900, 0],
    [950, 0],
  ]);
  index.update([
    line('a', [
      [0, 0],
      [50, 0],
    ]),
    moved,
  ]);
  expect(index.within(boundsAround(at(0, 0), 100))).toEqual([]);
  expect(index.within(boundsAround(at(900, 0), 100))).toEqual([moved]);
  index.update([{ ...moved, deleted: true }]);
  expect([index.all(), index.within(boundsAround(at(900, 0), 100))]).toEqual([[], []]);
});

describe('heights', () => {
  test('a moved point leaves a measured height behind and keeps a typed one', () => {
    const moved = (heightSource) =>
      heightsOf(movePoint(eastward([303, 300], { heightSource }), 0, at(-9, 0)));
    expect([moved('terrain'), moved('gps'), moved('typed')]).toEqual([
      [null, 300],
      [null, 300],
      [303, 300],
    ]);
  });

  test('terrain replaces every other height, and typed ends are kept aside', () => {
    const typed = eastward([20, 19, 17], { heightSource: 'typed' });
    const result = patched(typed, takeTerrainHeights(typed, [303.004, null, 300]));
    expect(result).toMatchObject({ heightSource: 'terrain', typedEndsM: [20, 17] });
    expect(heightsOf(result)).toEqual([303, null, 300]);
    expect(wantsTerrain(result)).toBe(true);
    expect(takeTerrainHeights(result, [303, null, 300])).toBeNull();
  });

  test('terrain that reaches only one end is not mixed with another source', () => {
    expect(takeTerrainHeights(eastward([340, 300], { heightSource: 'gps' }), [310, null])).toBeNull();
  });

  test('typing the ends clears the heights between', () => {
    const walked = eastward([301, 333, 300], { heightSource: 'gps' });
    const result = patched(walked, typeEndHeights(walked, 3, 0));
    expect(heightsOf(result)).toEqual([3, null, 0]);
    expect(lineFigures(result).fall.gradePct).toBeCloseTo(3, 3);
  });
});

test('a gap stays on its stretch as points come and go', () => {
  const walked = eastward([null, null, null, null], { gaps: [1] });
  expect(insertPoint(walked, 1, at(9, 9)).gaps).toEqual([2]);
  expect(insertPoint(walked, 2, at(9, 9)).gaps).toEqual([1, 2]);
  expect([0, 1, 2, 3].map((index) => deletePoint(walked, index).gaps)).toEqual([[0], [0], [1], [1]]);
});

test('any run of edits leaves a valid line', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(movePoint, insertPoint, deletePoint), fc.nat())),
      (edits) => {
        let edited = eastward([4, 3, 2, 1], { heightSource: 'terrain', gaps: [0, 2] });
        for (const [edit, pick] of edits) {
          if (edit === deletePoint && !canDeletePoint(edited)) continue;
          edited = patched(edited, edit(edited, pick % edited.points.length, at(pick % 99, 5)));
        }
        expect(findProblems(edited)).toEqual([]);
        expect(edited.gaps.every((gap) => gap < edited.points.length - 1)).toBe(true);
      },
    ),
  );
});
