import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { PIN_TYPES } from '../../records/map';
import { findProblems } from '../../records/record';
import { areaFigures } from '../areaFigures';
import { recordsOf } from '../document';
import { lineFigures } from '../lineFigures';
import { newArea, newLine, newMap, newPin, unsaved } from '../makers';
import { MapFileError, readMapFile } from './readMapFile';
import { writeGeoJson } from './writeGeoJson';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const read = (content, name = 'woods.dat') => readMapFile(content, name, () => 'id');
const gpx = (body) => `<gpx xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
const gpxPoints = (tag, heights) =>
  heights
    .map((ele, at) => `<${tag} lat="${44.5 + at / 2000}" lon="-72.8"><ele>${ele}</ele></${tag}>`)
    .join('');
const geoJson = (geometry, properties = {}) => JSON.stringify({ type: 'Feature', properties, geometry });
const heightsOf = (line) => line.points.map((point) => point[2]);

const KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Érablière.kmz</name><Folder>
  <Placemark><name>Tank</name><Point><coordinates>-72.8,44.5,0</coordinates></Point></Placemark>
  <Placemark><name>Main</name><ExtendedData><Data name="diameterIn"><value>1.25</value></Data></ExtendedData>
    <LineString><coordinates>-72.8, 44.5, 0
      -72.8, 44.501, 0</coordinates></LineString></Placemark>
  <Placemark><name>Stub</name><LineString><coordinates>-72.8,44.5</coordinates></LineString></Placemark>
  <Placemark><name>Wire</name><LineString><altitudeMode>relativeToGround</altitudeMode>
    <coordinates>-72.81,44.5,30 -72.81,44.501,2</coordinates></LineString></Placemark>
  <Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>-72.8,44.5 -72.8,44.51 -72.81,44.5 -72.8,44.5
    </coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></Folder></Document></kml>`;

describe('GPX', () => {
  test('field case 18: a handheld export gives one pin and four lines, and says what it left out', () => {
    const { document, findings } = read(fixture('handheld-export.gpx'), 'handheld-export.gpx');
    expect(document.map.name).toBe('handheld-export');
    expect(document.pins.map((pin) => pin.name)).toEqual(['Station & tank']);
    expect(document.lines.map((line) => Math.round(lineFigures(line).lengthM))).toEqual([200, 150, 100, 50]);
    expect(findings.map((finding) => finding.message)).toEqual([
      '“A1 copy” follows the same points as “A1” and was left out.',
      '“Stray” has only 1 point and was left out.',
    ]);
  });

  test('field case 16: an altitude of 0 is missing, not sea level', () => {
    const [line] = read(gpx(`<trk><trkseg>${gpxPoints('trkpt', [300, 0, 297])}</trkseg></trk>`)).document
      .lines;
    expect([line.heightSource, heightsOf(line)]).toEqual(['gps', [300, null, 297]]);
  });

  test('field case 15: waypoints joined into a route give no grade', () => {
    const { document, findings } = read(gpx(`<rte>${gpxPoints('rtept', [333, 300])}</rte>`));
    expect(lineFigures(document.lines[0]).fall).toBeNull();
    expect(findings).toMatchObject([{ code: 'heights' }]);
  });

  test('reads Latin-1 and a bare ampersand, and reports a point with no fix', () => {
    const body = '<wpt lat="46" lon="-71"><name>Côte & pont</name></wpt><wpt lat="0" lon="0"/>';
    const { document, findings } = read(
      Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${gpx(body)}`, 'latin1'),
    );
    expect(document.pins.map((pin) => pin.name)).toEqual(['Côte & pont']);
    expect(findings).toMatchObject([{ code: 'badPoints' }]);
  });

  test('splits a very long track into lines that meet', () => {
    const points = gpxPoints('trkpt', Array(5002).fill(300));
    const { lines } = read(gpx(`<trk><trkseg>${points}</trkseg></trk>`)).document;
    expect(lines.map((line) => line.points.length)).toEqual([5000, 3]);
    expect(lines[1].points[0]).toEqual(lines[0].points.at(-1));
  });
});

test.each([
  ['KML', `\uFEFF${KML}`],
  ['KMZ', zipSync({ 'doc.kml': strToU8(KML) })],
])('%s as Google Earth saves it', (_format, content) => {
  const { document, findings } = read(content);
  expect(document).toMatchObject({
    map: { name: 'Érablière' },
    pins: [{ name: 'Tank', elevM: null }],
    lines: [
      { name: 'Main', diameterIn: 1.25, heightSource: 'none' },
      { name: 'Wire', heightSource: 'none' },
    ],
  });
  expect(document.areas[0].polygon).toHaveLength(3);
  expect(findings.map((finding) => finding.code)).toEqual(['tooFewPoints', 'heights']);
});

describe('GeoJSON', () => {
  test('reads the properties of ten-acres.geojson', () => {
    const { document, findings } = read(fixture('ten-acres.geojson'));
    expect(findings).toEqual([]);
    expect(document.lines.map((line) => line.diameterIn)).toEqual([1.25, 1, 1]);
    expect(lineFigures(document.lines[0]).fall.gradePct).toBeCloseTo(4, 2);
    expect(document.pins).toMatchObject([{ type: 'pumpHouse', elevM: 300 }]);
    expect(areaFigures(document.areas[0]).estTaps).toBe(600);
  });

  test('takes properties in any case, and reports one that makes no sense', () => {
    const coordinates = [
      [-72.8, 44.5, 3],
      [-72.8, 44.6, 0],
    ];
    const properties = { Name: 7, KIND: 'Lateral', diameter_in: 'wide' };
    const { document, findings } = read(geoJson({ type: 'LineString', coordinates }, properties));
    expect(document.lines).toMatchObject([{ name: '7', lineKind: 'lateral', diameterIn: 5 / 16 }]);
    expect(heightsOf(document.lines[0])).toEqual([3, 0]);
    expect(findings[0].message).toBe('“7” has “wide” for diameterIn, so 0.3125 was used.');
  });

  test('an export reads back whole', () => {
    const between = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
    const [lat, lon] = [between(40, 49), between(-95, -60)];
    const elevM = fc.option(fc.oneof(fc.constant(0), between(0, 900)));
    const named = {
      id: fc.constant('id'),
      name: fc.string({ unit: 'grapheme', maxLength: 9 }).map((it) => `n${it.replaceAll('\0', '')}`),
    };
    const onMap = { ...named, mapId: fc.constant('id') };
    const status = fc.constantFrom('planned', 'existing', 'notTubing');
    const made = (maker, fields) => fc.record(fields).map((given) => unsaved(maker(given)));
    const line = made(newLine, {
      ...onMap,
      status,
      points: fc.array(fc.tuple(lat, lon, elevM), { minLength: 2 }),
      lineKind: fc.constantFrom('mainline', 'lateral'),
      diameterIn: between(1, 3),
      heightSource: fc.constantFrom('terrain', 'typed'),
      heightErrorM: between(0, 9),
      typedEndsM: fc.tuple(elevM, elevM),
      gaps: fc.constantFrom([], [0]),
      taps: fc.option(fc.nat(900)),
      wetDry: fc.boolean(),
    });
    const woods = fc.record({
      map: made(newMap, {
        ...named,
        center: fc.option(fc.tuple(lat, lon)),
        terrain: fc.constantFrom('server', 'sample'),
      }),
      lines: fc.array(line).map((lines) => [...lines, ...lines.slice(0, 1)]),
      pins: fc.array(
        made(newPin, {
          ...onMap,
          status,
          lat,
          lon,
          elevM,
          note: named.name,
          type: fc.constantFrom(...PIN_TYPES),
        }),
      ),
      areas: fc.array(
        made(newArea, {
          ...onMap,
          tapsPerAcre: between(0, 99),
          polygon: fc.array(fc.tuple(lat, lon), { minLength: 3 }),
        }),
      ),
    });
    fc.assert(
      fc.property(
        woods,
        (document) => void expect(read(writeGeoJson(document))).toEqual({ document, findings: [] }),
      ),
    );
  });
});

describe('bad files', () => {
  test.each([
    ['', 'is empty'],
    ['name,lat,lon', 'is not a GPX, KML or GeoJSON file'],
    ['{"type": "Feat', 'is damaged or cut short'],
    ['<gpx><wpt lat="1', 'is damaged or cut short'],
    ['<html></html>', 'is XML, but neither'],
    ['[1]', 'is JSON but not GeoJSON'],
    [gpx(''), 'has no lines, pins or areas'],
    [Buffer.from('\uFEFF<gpx/>', 'utf16le'), 'is saved as UTF-16'],
    [zipSync({ 'lines.shp': strToU8('x') }), 'is a zip with no KML'],
    [geoJson({ type: 'Point', coordinates: [281_000, 4_870_000] }), 'is in feet or metres'],
    [`<kml>${'<Folder>'.repeat(99)}`, 'has folders nested'],
  ])('case %# is refused by name', (content, cause) => {
    expect(() => read(content)).toThrow(`woods.dat ${cause}`);
  });

  test('a mangled file gives valid records or a refusal', () => {
    const samples = fc.constantFrom(
      KML,
      `${fixture('ten-acres.geojson')}`,
      `${fixture('handheld-export.gpx')}`,
    );
    fc.assert(
      fc.property(samples, fc.nat(900), fc.nat(9), fc.string({ maxLength: 3 }), (text, at, cut, put) => {
        let document;
        try {
          ({ document } = read(text.slice(0, at) + put + text.slice(at + cut)));
        } catch (error) {
          return void expect(error.cause).toBeInstanceOf(MapFileError);
        }
        expect(recordsOf(document).flatMap(findProblems)).toEqual([]);
      }),
    );
  });
});

describe('as other programs save them', () => {
  const path = {
    type: 'LineString',
    coordinates: [
      [-72.8, 44.5],
      [-72.8, 44.501],
    ],
  };

  test.each([
    [
      { Diameter: '1 1/4"', Taps: '1,000' },
      { diameterIn: 1.25, taps: 1000 },
    ],
    [{ DIA: '3/4 in' }, { diameterIn: 0.75 }],
    [
      { type: 'Lateral', diameterIn: '5/16' },
      { lineKind: 'lateral', diameterIn: 0.3125 },
    ],
  ])('a line with %j', (properties, line) => {
    expect(read(geoJson(path, properties))).toMatchObject({ document: { lines: [line] }, findings: [] });
  });

  test('a KMZ with a file for each layer', () => {
    const links =
      '<kml><Document><NetworkLink><Link><href>layers/a.kml</href></Link></NetworkLink></Document></kml>';
    const { document } = read(zipSync({ 'doc.kml': strToU8(links), 'layers/a.kml': strToU8(KML) }));
    expect(document.lines).toEqual(read(KML).document.lines);
  });

  test('latitude first is refused', () => {
    const coordinates = path.coordinates.map(([lon, lat]) => [lat, lon]);
    expect(() => read(geoJson({ ...path, coordinates }))).toThrow('latitudes and longitudes exchanged');
  });
});
