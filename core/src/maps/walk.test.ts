import { expect, test } from 'vitest';
import { localPlane } from './geodesy';
import { lineFigures } from './lineFigures';
import { addFix, signalBars, startWalk, walkedLine, walkSchema } from './walk';

const plane = localPlane([44.5, -72.8]);
function fix(seconds, north, rest = {}) {
  const [lat, lon] = plane.toLatLon([rest.east ?? 0, north]);
  return { lat, lon, at: seconds * 1000, accuracyM: 4, altitudeM: null, altitudeErrorM: null, ...rest };
}
const walk = (...fixes) => fixes.reduce(addFix, startWalk('line'));
const northings = (walked) => walkedLine(walked).points.map((point) => Math.round(plane.toXY(point)[1]));
const withAltitudes = (altitudes, altitudeErrorM) =>
  walkedLine(
    walk(...altitudes.map((altitudeM, index) => fix(index * 40, index * 50, { altitudeM, altitudeErrorM }))),
  );

test('field case 16: an altitude of 0 is missing, not sea level', () => {
  const line = withAltitudes([300, 0, 297], 2);
  expect(line.points.map((point) => point[2])).toEqual([300, null, 297]);
  const { slopeLengthM, fall } = lineFigures(line);
  expect(slopeLengthM).toBeCloseTo(100.04, 1);
  expect(fall).toMatchObject({ dropM: 3, rough: true, uphill: [] });
});

test('a drop within the stated error, or with none stated, is no elevation', () => {
  expect(lineFigures(withAltitudes([300, 299, 297], 8)).fall).toBeNull();
  expect(lineFigures(withAltitudes([300, 299, 297], null)).fall).toBeNull();
  expect(withAltitudes([0, 0], 0).heightSource).toBe('none');
});

test('field case 17: five minutes without a fix is a gap, and the point before it is kept', () => {
  const walked = walk(fix(0, 0), fix(10, 10), fix(13, 13), fix(313, 200), fix(323, 210));
  expect(northings(walked)).toEqual([0, 10, 13, 200, 210]);
  expect(walkedLine(walked).gaps).toEqual([2]);
});

test('field case 17: stopping between two samples keeps the last point', () => {
  expect(northings(walk(fix(0, 0), fix(6, 6), fix(7, 7), fix(9, 9)))).toEqual([0, 6, 9]);
});

test('field case 17: a stored walk goes on where it stopped', () => {
  const stored = walkSchema.parse(JSON.parse(JSON.stringify(walk(fix(0, 0), fix(10, 10), fix(12, 12)))));
  expect(northings(addFix(stored, fix(20, 20)))).toEqual([0, 10, 20]);
});

test('resting is no gap, and jitter while resting adds no length', () => {
  const walked = walk(fix(0, 0), fix(10, 10), fix(11, 13), fix(12, 8), fix(400, 11), fix(410, 20));
  expect(northings(walked)).toEqual([0, 10, 20]);
  expect(walkedLine(walked).gaps).toEqual([]);
});

test.each([
  ['inaccurate', fix(11, 40, { accuracyM: 60 })],
  ['of unstated accuracy', fix(11, 40, { accuracyM: null })],
  ['older than the last', fix(2, 40)],
  ['a spike', fix(11, 11, { east: 90 })],
  ['kilometres off', fix(11, 5000)],
])('drops a fix that is %s', (_, bad) => {
  expect(northings(walk(fix(0, 0), fix(10, 10), bad, fix(20, 20)))).toEqual([0, 10, 20]);
});

test('rates the signal', () => {
  expect([null, 60, 25, 10, 4].map(signalBars)).toEqual([0, 1, 2, 3, 4]);
});
