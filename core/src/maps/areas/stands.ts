import { compareNumbers, sumOf } from '../../arithmetic';
import type { Area } from '../../records/map';
import { SQUARE_METRES_PER_ACRE } from '../../units/measures';
import { polygonAreaM2, type LocalPlane, type PlanePoint } from '../geodesy';
import { boxAround, Nearby } from '../nearby';
import { rowsBetween, spansInside, spansOutside, type Span } from './rows';

/** The part of an area that no denser area covers. */
export interface Stand {
  area: Area;
  outline: PlanePoint[];
  /** The outlines of the areas that come first where they overlap this one. */
  covers: PlanePoint[][];
  acres: number;
  taps: number;
  crossesItself: boolean;
}

export interface Plot {
  point: PlanePoint;
  weight: number;
}

const MEASURING_ROWS = 200;
const PLOTS = { min: 100, max: 20_000, maxRows: 300 };

const widthOf = ({ from, to }: Span) => to - from;

const uncovered = (spans: Span[], covers: PlanePoint[][], y: number) =>
  covers.reduce((left, cover) => (left.length > 0 ? spansOutside(left, spansInside(cover, y)) : left), spans);

function measureStand(area: Area, outline: PlanePoint[], covers: PlanePoint[][]): Stand {
  const [, south, , north] = boxAround(outline);
  const cornerYs = [outline, ...covers].flatMap((corners) => corners.map(([, y]) => y));
  let [insideM2, woundM2, leftM2] = [0, 0, 0];
  for (const { y, heightM } of rowsBetween(south, north, MEASURING_ROWS, cornerYs)) {
    const spans = spansInside(outline, y);
    insideM2 += heightM * sumOf(spans, widthOf);
    woundM2 += heightM * sumOf(spans, (span) => span.turns * widthOf(span));
    leftM2 += heightM * sumOf(uncovered(spans, covers, y), widthOf);
  }
  // A plain outline winds once around all its ground. A crossed one's loops cancel or count twice.
  const crossesItself = Math.abs(Math.abs(woundM2) - insideM2) > 1;
  const wholeM2 = crossesItself ? insideM2 : polygonAreaM2(area.polygon);
  const acres = insideM2 > 0 ? (wholeM2 * (leftM2 / insideM2)) / SQUARE_METRES_PER_ACRE : 0;
  return { area, outline, covers, acres, taps: Math.round(acres * area.tapsPerAcre), crossesItself };
}

/** Where areas overlap, the ground counts once, at the higher density. */
export function findStands(areas: readonly Area[], plane: LocalPlane): Stand[] {
  const ranked = areas
    .map((area) => {
      const outline = area.polygon.map(plane.toXY);
      return { area, outline, rank: [-area.tapsPerAcre, ...[...outline].sort(compareNumbers).flat()] };
    })
    .sort((one, other) => compareNumbers(one.rank, other.rank) || (one.area.id < other.area.id ? -1 : 1))
    .map((each, order) => ({ ...each, order }));
  const nearby = new Nearby(ranked, ({ outline }) => outline);
  return ranked.map(({ area, outline, order }) => {
    const above = nearby.touching(boxAround(outline)).filter((other) => other.order < order);
    return measureStand(
      area,
      outline,
      above.map((other) => other.outline),
    );
  });
}

const spansOf = ({ outline, covers }: Stand, y: number) => uncovered(spansInside(outline, y), covers, y);

export const standHolds = (stand: Stand, [x, y]: PlanePoint): boolean =>
  spansOf(stand, y).some(({ from, to }) => from <= x && x <= to);

/** Cuts a stand into small plots, about one for each tap, so that each can go to its nearest mainline. */
export function plotsOf(stand: Stand): Plot[] {
  const [, south, , north] = boxAround(stand.outline);
  const plotM2 =
    (stand.acres * SQUARE_METRES_PER_ACRE) / Math.min(PLOTS.max, Math.max(PLOTS.min, stand.taps));
  const count = Math.min(PLOTS.maxRows, Math.ceil((north - south) / Math.sqrt(plotM2)));
  const plots = rowsBetween(south, north, count).flatMap(({ y, heightM }) =>
    spansOf(stand, y).flatMap((span) => {
      const across = Math.ceil((widthOf(span) * heightM) / plotM2);
      const weight = widthOf(span) / across;
      return Array.from({ length: across }, (_, at): Plot => ({
        point: [span.from + (at + 0.5) * weight, y],
        weight,
      }));
    }),
  );
  // A sliver left beside an overlap can fall between two rows.
  return plots.length > 0 ? plots : stand.outline.map((point) => ({ point, weight: 1 }));
}
