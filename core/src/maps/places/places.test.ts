import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM } from '../geodesy';
import { formatCoordinates, readCoordinates } from './coordinates';
import { searchPlaces } from './search';

test.each([
  ['Underhill VT', 'Underhill', 'Vermont', [44.53, -72.93]],
  ['underhill, verm', 'Underhill', 'Vermont', [44.53, -72.93]],
  ['Croghan NY', 'Croghan', 'New York', [43.9, -75.39]],
  ['croghan new york', 'Croghan', 'New York', [43.9, -75.39]],
  ['Plessisville QC', 'Plessisville', 'Quebec', [46.22, -71.76]],
  ['PLESSISVILLE, Québec', 'Plessisville', 'Quebec', [46.22, -71.76]],
  ['trois rivieres', 'Trois-Rivières', 'Quebec', [46.35, -72.55]],
  ['ste marie qc', 'Sainte-Marie', 'Quebec', [46.44, -71.02]],
  ['St. Johnsbury', 'Saint Johnsbury', 'Vermont', [44.42, -72.02]],
  ['burlington vt', 'Burlington', 'Vermont', [44.48, -73.21]],
  ['quebec', 'Québec', 'Quebec', [46.81, -71.21]],
])('finds %s', (typed, name, region, near) => {
  const [place] = searchPlaces(typed);
  expect(place).toMatchObject({ name, region });
  expect(distanceM(place.position, near)).toBeLessThan(5000);
});

test('finds nothing for nonsense', () => {
  expect(['', ' ', 'x', 'zzzz qq', '(((', '中文', 'constructor in'].flatMap(searchPlaces)).toEqual([]);
});

test.each([
  '44.53, -72.92',
  '44.53 −72.92',
  '(44.53,-72.92)',
  '44,53 -72,92',
  '44,53; -72,92',
  '44.53N 72.92W',
  '72.92 O, 44.53 N',
  'N44 31.8 W072 55.2',
  '44°31′48″N, 72°55\'12"W',
  '44 31 48, -72 55 12',
  '44.53, 72.92',
  '-72.92, 44.53',
])('reads the coordinates %s', (typed) => {
  expect(searchPlaces(typed)[0]).toMatchObject({ kind: 'coordinates', name: '44.53000° N, 72.92000° W' });
});

test('offers what was typed beside a likelier reading, and refuses what is no place', () => {
  expect(readCoordinates('44.5 72.9')).toEqual([
    [44.5, -72.9],
    [44.5, 72.9],
  ]);
  expect(
    ['44.5', '95 -200', '44 61 N 72 W', '44.5 N 72 S', '1 2 3', 'Stowe', 'N W'].flatMap(readCoordinates),
  ).toEqual([]);
});

test('coordinates read back as they are shown, and no text gives a position off the map', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
  fc.assert(
    fc.property(
      degrees(85),
      degrees(180),
      (...position) => void expect(readCoordinates(formatCoordinates(position))).toEqual([position]),
    ),
  );
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0479 .,-NWs°') }), (typed) =>
      readCoordinates(typed).every(([lat, lon]) => Math.abs(lat) <= 85 && Math.abs(lon) <= 180),
    ),
  );
});
