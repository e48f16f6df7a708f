import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findProblems } from '../records/record';
import { areaFigures, totalAcres } from './areaFigures';
import { copyName, duplicateDocument, recordsOf } from './document';
import { destination, distanceM, localPlane, nearestOnPath } from './geodesy';
import { lineFigures } from './lineFigures';
import { newArea, newLine, newMap, newPin, unsaved } from './makers';
import { diameterName, nextName } from './names';

const ORIGIN = [44.5, -72.8] as const;
const plane = localPlane(ORIGIN);
const northward = (heights, heightSource = 'terrain', heightErrorM?) => ({
  points: heights.map((elevM, at) => [...destination(ORIGIN, 0, (100 * at) / (heights.length - 1)), elevM]),
  heightSource,
  heightErrorM,
});
const ring = (...corners) => corners.map((corner) => plane.toLatLon(corner));
const SIDE = Math.sqrt(40468.564224);
const square = (x = 0) => ring([x, 0], [x + SIDE, 0], [x + SIDE, SIDE], [x, SIDE]);

describe('geodesy', () => {
  test('a degree of the equator is the WGS 84 figure', () => {
    expect(distanceM([0, 0], [0, 1])).toBeCloseTo(111_319.491, 2);
  });

  test('the local plane agrees with the ellipsoid within 0.02 % over a kilometre', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 1, max: 1000 }), (bearing, metres) => {
        const [x, y] = plane.toXY(destination(ORIGIN, bearing, metres));
        expect(Math.abs(Math.hypot(x, y) / metres - 1)).toBeLessThan(2e-4);
      }),
    );
  });

  test('finds the nearest spot on a path, repeated points included', () => {
    const spot = nearestOnPath(ring([0, 0], [0, 0], [100, 0]), plane.toLatLon([25, 4]));
    expect(spot.segment).toBe(1);
    expect(spot.fraction).toBeCloseTo(0.25, 3);
    expect(spot.distanceM).toBeCloseTo(4, 2);
  });
});

describe('line figures', () => {
  test('100 m with a 3 m drop is 3 % and flows downhill, whichever way it was drawn', () => {
    const { lengthM, slopeLengthM, fall } = lineFigures(northward([303, 300]));
    expect(lengthM).toBeCloseTo(100, 6);
    expect(slopeLengthM).toBeCloseTo(Math.hypot(100, 3), 6);
    expect(fall).toMatchObject({ dropM: 3, flow: 'forward', gradeNote: null, uphill: [] });
    expect(fall.gradePct).toBeCloseTo(3, 6);
    expect(lineFigures(northward([300, 303])).fall.flow).toBe('backward');
  });

  test.each([
    [0, 'tooFlat'],
    [0.24, 'tooFlat'],
    [0.25, 'shallow'],
    [1.99, 'shallow'],
    [2, null],
  ])('a grade of %f %% is noted as %s', (drop, note) => {
    expect(lineFigures(northward([300 + drop, 300])).fall.gradeNote).toBe(note);
  });

  test('marks stretches that climb against the flow', () => {
    const heights = [310, 306, 307, 308, 300];
    expect(lineFigures(northward(heights)).fall.uphill).toEqual([{ from: 1, to: 3, riseM: 2 }]);
    expect(lineFigures(northward(heights.reverse())).fall.uphill).toEqual([{ from: 1, to: 3, riseM: 2 }]);
  });

  test('an unknown end means no elevation, and an unknown middle does not', () => {
    expect(lineFigures(northward([300, 299, null])).fall).toBeNull();
    expect(lineFigures(northward([300, null, 297], 'typed')).fall.dropM).toBe(3);
  });

  test('GPS heights count only where the drop exceeds their error', () => {
    expect(lineFigures(northward([305, 300], 'gps', 5)).fall).toBeNull();
    const { fall, slopeLengthM } = lineFigures(northward([312, 303, 306, 300], 'gps', 5));
    expect(fall).toMatchObject({ rough: true, dropM: 12, uphill: [] });
    expect(slopeLengthM).toBeCloseTo(Math.hypot(100, 12), 6);
  });
});

describe('area figures', () => {
  test('ten acres at 60 taps an acre is 600 taps, wound either way', () => {
    for (const polygon of [square(), square().reverse()]) {
      const { acres, estTaps } = areaFigures({ polygon, tapsPerAcre: 60 });
      expect(acres).toBeCloseTo(10, 3);
      expect(estTaps).toBe(600);
    }
  });

  test('the loops of a crossed outline add up and do not cancel', () => {
    const polygon = ring([0, 0], [SIDE, SIDE], [SIDE, 0], [0, SIDE]);
    expect(areaFigures({ polygon, tapsPerAcre: 60 }).acres).toBeCloseTo(5, 3);
  });

  test('overlapping areas count once, and a flat outline is nothing', () => {
    expect(totalAcres([{ polygon: square() }, { polygon: square(SIDE / 2) }])).toBeCloseTo(15, 3);
    expect(totalAcres([{ polygon: ring([0, 0], [0, 0], [0, 0]) }])).toBe(0);
  });
});

test('a duplicate is valid and shares no id with its original', () => {
  const mapId = 'map';
  const original = {
    map: unsaved(newMap({ id: mapId, name: 'x'.repeat(120) })),
    lines: [unsaved(newLine({ id: 'line', mapId, points: northward([3, 0]).points }))],
    pins: [unsaved(newPin({ id: 'pin', mapId, lat: 44, lon: -72 }))],
    areas: [unsaved(newArea({ id: 'area', mapId, polygon: square() }))],
  };
  let count = 0;
  const records = recordsOf(duplicateDocument(original, () => `new${count++}`, copyName(original.map.name)));
  expect(records.flatMap(findProblems)).toEqual([]);
  expect(records.map(({ id }) => id)).toEqual(['new0', 'new1', 'new2', 'new3']);
  expect(records.slice(1).map((feature) => feature.mapId)).toEqual(['new0', 'new0', 'new0']);
});

test('names sizes as dealers do and numbers new features', () => {
  expect([5 / 16, 0.75, 1, 1.25].map(diameterName)).toEqual(['5/16 in', '3/4 in', '1 in', '1.25 in']);
  expect(nextName('Line', [{ name: 'Line 3' }, { name: 'Line west' }])).toBe('Line 4');
});
