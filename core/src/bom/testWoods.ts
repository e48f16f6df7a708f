import { localPlane } from '../maps/geodesy';
import { newArea, newLine, newMap, newPin, unsaved } from '../maps/makers';
import type { Feature } from '../maps/document';
import type { Area, Line, LinePoint, MapDocument, Pin } from '../records/map';
import { METRES_PER_FOOT } from '../units/measures';

/** Maps for tests and benchmarks, laid out in feet east, north and up. */
export type FeetPoint = readonly [east: number, north: number, up?: number];

const plane = localPlane([44.5, -72.8]);
const mapId = 'woods';
const idOf = (name: string) => name.replace(/\W/g, '-');

const toPoint = ([east, north, up]: FeetPoint): LinePoint => [
  ...plane.toLatLon([east * METRES_PER_FOOT, north * METRES_PER_FOOT]),
  up === undefined ? null : up * METRES_PER_FOOT,
];

export function line(name: string, path: readonly FeetPoint[], given: Partial<Line> = {}): Line {
  const heightSource = path[0]?.[2] === undefined ? 'none' : 'typed';
  return unsaved(newLine({ id: idOf(name), mapId, name, points: path.map(toPoint), heightSource, ...given }));
}

export const lateral = (name: string, path: readonly FeetPoint[], given: Partial<Line> = {}): Line =>
  line(name, path, { lineKind: 'lateral', ...given });

export function pin(name: string, type: Pin['type'], at: FeetPoint, given: Partial<Pin> = {}): Pin {
  const [lat, lon, elevM] = toPoint(at);
  return unsaved(newPin({ id: idOf(name), mapId, name, type, lat, lon, elevM, ...given }));
}

export function area(name: string, corners: readonly FeetPoint[], tapsPerAcre = 60): Area {
  const polygon = corners.map(toPoint).map(([lat, lon]): [number, number] => [lat, lon]);
  return unsaved(newArea({ id: idOf(name), mapId, name, polygon, tapsPerAcre }));
}

export const box = (west: number, south: number, east: number, north: number): FeetPoint[] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];

export const woods = (features: readonly Feature[]): MapDocument => ({
  map: unsaved(newMap({ id: mapId, name: 'Home woods' })),
  lines: features.filter((feature) => feature.kind === 'line'),
  pins: features.filter((feature) => feature.kind === 'pin'),
  areas: features.filter((feature) => feature.kind === 'area'),
});

/** Blocks of 1,000 taps: a pump house, a trunk and nine branches with 200 drawn laterals, inside one area. */
export function largeWoods(blocks: number): MapDocument {
  const count = (length: number) => Array.from({ length }, (_, index) => index);
  return woods(
    count(blocks).flatMap((block) => {
      const at = (east: number, north: number): FeetPoint => [
        (block % 6) * 700 + east,
        Math.floor(block / 6) * 1600 + north,
        0.03 * east + 0.04 * north,
      ];
      return [
        pin(`Pump house ${block}`, 'pumpHouse', at(0, 0)),
        area(`Block ${block}`, [at(0, 100), at(520, 100), at(520, 1496.15), at(0, 1496.15)]),
        line(`Trunk ${block}`, [at(0, 0), at(0, 700), at(0, 1400)], { diameterIn: 1.5 }),
        ...count(9).map((row) =>
          line(`Branch ${block}.${row}`, [at(0, 150 * (row + 1)), at(500, 150 * (row + 1))]),
        ),
        ...count(200).map((index) => {
          const [east, north] = [30 + 20 * Math.floor(index / 9), 150 * ((index % 9) + 1)];
          return lateral(`Lateral ${block}.${index}`, [
            at(east, north),
            at(east + 5, north + 60),
            at(east, north + 120),
          ]);
        }),
      ];
    }),
  );
}
