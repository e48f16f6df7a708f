import { difference, union } from 'polyclip-ts';
import { polygonAreaM2, type LocalPlane, type PlanePoint } from '../../maps/geodesy';
import type { Area, LatLon } from '../../records/map';
import { SQUARE_METRES_PER_ACRE } from '../../units/measures';
import { compareNumbers, sumOf } from '../arithmetic';
import { boxAround, Nearby } from './nearby';

/** The part of an area that no denser area covers. */
export interface Stand {
  area: Area;
  rings: PlanePoint[][];
  acres: number;
  taps: number;
  crossesItself: boolean;
}

export interface Plot {
  point: PlanePoint;
  weight: number;
}

const squareMetres = (shape: LatLon[][][]) =>
  sumOf(shape, (rings) => 2 * polygonAreaM2(rings[0]!) - sumOf(rings, polygonAreaM2));

/** Where areas overlap, the ground counts once, at the higher density. */
export function findStands(areas: readonly Area[], plane: LocalPlane): Stand[] {
  const ranked = areas
    .map((area) => {
      const shape = union([area.polygon]);
      const corners = area.polygon.map(plane.toXY);
      const wholeM2 = squareMetres(shape);
      return { area, shape, corners, wholeM2, rank: [-area.tapsPerAcre, ...boxAround(corners), -wholeM2] };
    })
    .sort((one, other) => compareNumbers(one.rank, other.rank))
    .map((outline, order) => ({ ...outline, order }));
  const nearby = new Nearby(ranked, ({ corners }) => corners);

  return ranked.map(({ area, shape, corners, wholeM2, order }) => {
    const above = nearby.touching(boxAround(corners)).filter((other) => other.order < order);
    const left = above.length > 0 ? difference(shape, ...above.map((other) => other.shape)) : shape;
    const acres = squareMetres(left) / SQUARE_METRES_PER_ACRE;
    return {
      area,
      rings: left.flat().map((ring) => ring.map(plane.toXY)),
      acres,
      taps: Math.round(acres * area.tapsPerAcre),
      // Followed as drawn, a crossed outline's loops cancel or count twice.
      crossesItself: Math.abs(polygonAreaM2(area.polygon) - wholeM2) > wholeM2 / 1000 + 1,
    };
  });
}

/** Where a west-to-east row enters and leaves the rings, in pairs. */
function crossings(rings: PlanePoint[][], y: number): number[] {
  const xs: number[] = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [from, to] = [ring[index - 1]!, ring[index]!];
      if (from[1] > y !== to[1] > y)
        xs.push(from[0] + ((to[0] - from[0]) * (y - from[1])) / (to[1] - from[1]));
    }
  }
  return xs.sort((one, other) => one - other);
}

export const standHolds = ({ rings }: Stand, [x, y]: PlanePoint): boolean =>
  crossings(rings, y).filter((crossing) => crossing < x).length % 2 === 1;

const PLOTS = { min: 100, max: 20_000, maxRows: 300 };

/** Cuts a stand into small plots, about one for each tap, so that each can go to its nearest mainline. */
export function plotsOf({ rings, acres, taps }: Stand): Plot[] {
  const [, south, , north] = boxAround(rings.flat());
  const plotM2 = (acres * SQUARE_METRES_PER_ACRE) / Math.min(PLOTS.max, Math.max(PLOTS.min, taps));
  const rows = Math.min(PLOTS.maxRows, Math.ceil((north - south) / Math.sqrt(plotM2)));
  const rowM = (north - south) / rows;
  const plots: Plot[] = [];
  for (let row = 0; row < rows; row++) {
    const y = south + (row + 0.5) * rowM;
    const xs = crossings(rings, y);
    for (let at = 0; at < xs.length; at += 2) {
      const spanM = xs[at + 1]! - xs[at]!;
      const count = Math.ceil((spanM * rowM) / plotM2);
      for (let plot = 0; plot < count; plot++) {
        plots.push({ point: [xs[at]! + ((plot + 0.5) * spanM) / count, y], weight: spanM / count });
      }
    }
  }
  return plots;
}
