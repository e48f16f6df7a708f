import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { expect, test } from 'vitest';
import { line, pin, woods } from '../bom/testWoods';
import { featuresOf, positionsOf } from '../maps/document';
import { distanceM } from '../maps/geodesy';
import { newArea, newLine, newMap, newPin, unsaved } from '../maps/makers';
import { PIN_TYPES } from '../records/map';
import { generateSugarbush } from '../sample/sugarbush';
import { seal, unseal } from './checksum';
import { unwrapSections, wrapSections } from './envelope';
import { areaReading, lineReading } from './fineness';
import { MAP_FILE_MAGIC, MAX_PACKED_BYTES } from './mapFile';
import { listReading, QUICK_SCAN_BYTES, MAX_SHARED_FEATURES, packMap, unpackMap } from './packedMap';
import { PROBLEM_MESSAGES, ShareProblem } from './problems';
import { SHARED_FIELDS, sharedCopy } from './sharedCopy';
import { wanderingWoods } from './testMaps';
import { writeVarints } from './varints';

const between = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const spread = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const words = fc.string({ unit: 'grapheme', maxLength: 20 }).map((text) => text.slice(0, 120));
const height = fc.option(fc.oneof(between(-500, 9000), spread(300, 330)));
const status = fc.constantFrom('planned', 'existing', 'notTubing');
const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });

const maps = fc
  .tuple(spread(-85, 85), spread(-180, 180), fc.constantFrom(1e-4, 0.01, 1))
  .chain(([lat, lon, reach]) => {
    const within = (middle, limit) =>
      spread(-1, 1).map((off) => Math.max(-limit, Math.min(limit, middle + off * reach)));
    const place = [within(lat, 85), within(lon, 180)];
    const some = (make, fields) =>
      fc
        .array(fc.record(fields), { maxLength: 4 })
        .map((all) => all.map((given, at) => unsaved(make({ ...given, id: `f${at}`, mapId: 'm' }))));
    return fc.record({
      map: fc
        .record({
          name: words.map((name) => `M${name}`.slice(0, 120)),
          terrain: fc.constantFrom('server', 'sample'),
        })
        .map((given) => unsaved(newMap({ id: 'm', ...given }))),
      lines: some(newLine, {
        name: words,
        points: fc.array(fc.tuple(...place, height), { minLength: 2, maxLength: 12 }),
        diameterIn: between(0.1, 6),
        lineKind: fc.constantFrom('mainline', 'lateral'),
        heightSource: fc.constantFrom('terrain', 'typed', 'gps', 'none'),
        heightErrorM: optional(between(0, 50)),
        typedEndsM: optional(fc.tuple(height, height)),
        gaps: optional(fc.array(fc.nat(10), { maxLength: 3 })),
        taps: fc.option(fc.nat(200_000)),
        wetDry: fc.boolean(),
        status,
      }),
      pins: some(newPin, {
        name: words,
        note: words,
        type: fc.constantFrom(...PIN_TYPES),
        lat: place[0],
        lon: place[1],
        elevM: height,
        status,
      }),
      areas: some(newArea, {
        name: words,
        tapsPerAcre: between(0, 1000),
        polygon: fc.array(fc.tuple(...place), { minLength: 3, maxLength: 5 }),
      }),
    });
  });

const heightsOf = (feature) =>
  feature.kind === 'pin' ? [feature.elevM] : positionsOf(feature).map((point) => point[2] ?? null);
const pack = (document, withNotes = true) => packMap(sharedCopy(document, { withNotes }));
const PACKED = pack(wanderingWoods(3));

test('any map comes back within 0.5 m across and 0.1 m in height, with all its names and sizes', () => {
  fc.assert(
    fc.property(maps, (document) => {
      const received = unpackMap(pack(document));
      expect(received.map).toMatchObject({ name: document.map.name, terrain: document.map.terrain });
      expect(featuresOf(received).map(({ kind }) => kind)).toEqual(
        featuresOf(document).map(({ kind }) => kind),
      );
      featuresOf(document).forEach((sent, index) => {
        const got = featuresOf(received)[index];
        for (const field of SHARED_FIELDS[sent.kind]) expect(got[field]).toEqual(sent[field]);
        expect(positionsOf(got)).toHaveLength(positionsOf(sent).length);
        positionsOf(sent).forEach((point, at) =>
          expect(distanceM(point, positionsOf(got)[at])).toBeLessThan(0.5),
        );
        heightsOf(sent).forEach((elevM, at) => {
          if (elevM === null) expect(heightsOf(got)[at]).toBeNull();
          else expect(Math.abs((heightsOf(got)[at] ?? Infinity) - elevM)).toBeLessThan(0.1);
        });
      });
    }),
  );
});

test('every line and area reads the same as its owner’s, in both units', () => {
  const typed = woods([
    line('Just too flat', [
      [0, 0, 1000.79],
      [328, 0, 1000],
    ]),
    line('Short and steep', [
      [0, 0, 1000],
      [7, 3, 1002.3],
    ]),
    line('Ends only', [
      [0, 0, 1210.5],
      [100, 30],
      [250, 0, 1200],
    ]),
    line(
      'Rough',
      [
        [0, 0, 1100],
        [500, 0, 1000],
      ],
      { heightSource: 'gps', heightErrorM: 12, gaps: [0] },
    ),
    line('Sag', [
      [0, 0, 1010],
      [100, 0, 1004],
      [200, 0, 1004.1],
      [300, 0, 1000],
    ]),
  ]);
  for (const document of [typed, generateSugarbush().map, wanderingWoods(100, 7)]) {
    const sent = sharedCopy(document, { withNotes: false });
    const received = unpackMap(packMap(sent));
    expect(received.lines.map(lineReading)).toEqual(sent.lines.map(lineReading));
    expect(received.areas.map(areaReading)).toEqual(sent.areas.map(areaReading));
  }
});

test('the sample’s copy keeps its hillside and every amount of its list, in a code that is quick to scan', () => {
  const { map } = generateSugarbush();
  const packed = pack(map);
  expect(unpackMap(packed).map.terrain).toBe('sample');
  expect(listReading(unpackMap(packed))).toBe(listReading(map));
  expect(packed.length).toBeLessThanOrEqual(QUICK_SCAN_BYTES);
});

test('notes stay behind unless chosen, and so do ids, the map’s centre and fields of later versions', () => {
  const document = woods([
    { ...pin('Tank', 'tank', [0, 0], { id: 'secret-id', note: 'secret note' }), later: 'secret' },
  ]);
  document.map = { ...document.map, id: 'secret-map', center: [1, 2] };
  const copy = sharedCopy(document, { withNotes: false });
  expect(JSON.stringify([copy, unpackMap(packMap(copy))])).not.toMatch(/secret|\[1,2\]/);
  expect(unpackMap(pack(document)).pins[0].note).toBe('secret note');
  expect(sharedCopy(copy, { withNotes: false })).toEqual(copy);
});

test('a file of format 1 still opens', () => {
  const received = unpackMap(
    Buffer.from(
      'U0dITQGuAXNNi80KAjEMhF9F5lwPLnjYN/As3koPgUYtZtOl8Qd9ekMXcQ/DfBnyRdiVGuet7T/j2BBwqBNvXrVm88O4PdnXYQgx4ljyhZFC3Hn0IeKFiYpK0b7j/p45d5qFVBc+kxj/jXV5R5xIb4v9g5UM9CdPSukLFRdjPsi04MlF9u613ZxdjAwiDIwfGBkYAAkLOzhLtV34KOcjFgD/MA0J',
      'base64',
    ),
  );
  expect(received.map.name).toBe('Home woods');
  expect(received.pins).toMatchObject([{ name: 'Tank', type: 'tank', lat: 44.5, elevM: 304.8 }]);
  expect(lineReading(received.lines[0]).across).toBe('300 ft 91 m,3.3 %,');
});

test('random, cut-short and altered bytes are refused', () => {
  for (let length = 0; length < PACKED.length; length++)
    expect(() => unpackMap(PACKED.subarray(0, length))).toThrow(ShareProblem);
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 400 }),
      fc.nat(PACKED.length - 1),
      fc.integer({ min: 1, max: 255 }),
      (noise, at, flip) => {
        const altered = PACKED.map((byte, index) => (index === at ? byte ^ flip : byte));
        for (const bytes of [noise, altered, seal([Uint8Array.of(...MAP_FILE_MAGIC, 1), noise])])
          expect(() => unpackMap(bytes)).toThrow(ShareProblem);
      },
    ),
  );
});

test('altered content under a right checksum gives a valid map or a message', () => {
  fc.assert(
    fc.property(fc.nat(2), fc.nat(), fc.nat(255), (which, at, byte) => {
      const sections = unwrapSections(PACKED, 3);
      sections[which][at % sections[which].length] = byte;
      try {
        expect(unpackMap(wrapSections(sections)).lines).toHaveLength(3);
      } catch (error) {
        expect(error).toBeInstanceOf(ShareProblem);
      }
    }),
  );
});

test('a later format asks for an update', () => {
  const later = unseal(PACKED).slice();
  later[MAP_FILE_MAGIC.length] = 2;
  expect(() => unpackMap(seal([later]))).toThrow(PROBLEM_MESSAGES.newer);
});

test('a payload that inflates past the limit is refused, whatever size it claims', () => {
  const bomb = deflateSync(new Uint8Array(2 * MAX_PACKED_BYTES));
  const claiming = (length) =>
    seal([Uint8Array.of(...MAP_FILE_MAGIC, 1), writeVarints([length, bomb.length]), bomb]);
  expect(() => unpackMap(claiming(2 * MAX_PACKED_BYTES))).toThrow(PROBLEM_MESSAGES.tooLarge);
  expect(() => unpackMap(claiming(1000))).toThrow(PROBLEM_MESSAGES.damaged);
});

test('a map that no receiver would take is not packed', () => {
  const pins = Array(MAX_SHARED_FEATURES + 1).fill(pin('Tank', 'tank', [0, 0]));
  expect(() => packMap({ ...woods([]), pins })).toThrow(/too large/);
});
