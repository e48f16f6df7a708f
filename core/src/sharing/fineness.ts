import { areaFigures } from '../maps/areaFigures';
import { lineFigures, type MeasuredLine } from '../maps/lineFigures';
import { formatAcres, formatGrade, formatHeight, formatLength } from '../maps/wording';
import type { Area, Line, LinePoint } from '../records/map';
import type { UnitSystem } from '../units/measures';
import {
  FINEST_ACROSS,
  FINEST_UP,
  gridOf,
  heightStepMm,
  STEPS_PER_HALVING,
  stepsIn,
  type Fineness,
} from './grid';

// Rounding moves a figure, and two people comparing phones must read the same one.
// So each shape goes on the coarsest grid on which its sheet still reads as the owner's does.

/** A figure this far off will not be put right by the next grid, so the cell is halved at once. */
const FAR_OFF = { lengthM: 0.6, acres: 0.05 };

const finer = (across: number, isFarOff: boolean): number =>
  Math.min(FINEST_ACROSS, across + (isFarOff ? STEPS_PER_HALVING : 1));

const inBothUnits = (value: number, format: (value: number, system: UnitSystem) => string): string =>
  `${format(value, 'us')} ${format(value, 'metric')}`;

/** What a line's sheet shows, split by whether finer positions or finer heights would put it right. */
export function lineReading(line: MeasuredLine): Record<keyof Fineness, string> {
  const { lengthM, fall } = lineFigures(line);
  const heights = fall && [fall.dropM, fall.highM, fall.lowM].map((each) => inBothUnits(each, formatHeight));
  return {
    across: [inBothUnits(lengthM, formatLength), fall && formatGrade(fall.gradePct), fall?.gradeNote].join(),
    up: [heights, fall?.flow, fall?.uphill.map(({ from, to }) => `${from}-${to}`)].join(),
  };
}

export function areaReading(area: Pick<Area, 'polygon' | 'tapsPerAcre'>): string {
  const { acres, estTaps } = areaFigures(area);
  return `${inBothUnits(acres, formatAcres)} ${estTaps}`;
}

function rounded({ points }: Line, stretch: number, { across, up }: Fineness): LinePoint[] {
  const { cellOf, positionOf } = gridOf(stretch, across);
  return points.map((point, index) => {
    const stepMm = heightStepMm(up, index, points.length);
    return [
      ...positionOf(cellOf(point)),
      point[2] === null ? null : (stepsIn(point[2], stepMm) * stepMm) / 1000,
    ];
  });
}

export function lineFineness(line: Line, stretch: number, least: Fineness): Fineness {
  const wanted = lineReading(line);
  const fineness = { ...least };
  for (;;) {
    const tried = { ...line, points: rounded(line, stretch, fineness) };
    const reading = lineReading(tried);
    const isFarOff = Math.abs(lineFigures(tried).lengthM - lineFigures(line).lengthM) > FAR_OFF.lengthM;
    const isAcrossOff = reading.across !== wanted.across;
    if (reading.up !== wanted.up && fineness.up < FINEST_UP) fineness.up++;
    else if (isAcrossOff && fineness.across < FINEST_ACROSS)
      fineness.across = finer(fineness.across, isFarOff);
    // A short line's grade can hang on a millimetre of height.
    else if (isAcrossOff && fineness.up < FINEST_UP) fineness.up = FINEST_UP;
    else return fineness;
  }
}

export function areaFineness(area: Area, stretch: number, least: Fineness): Fineness {
  const wanted = areaReading(area);
  let { across } = least;
  while (across < FINEST_ACROSS) {
    const { cellOf, positionOf } = gridOf(stretch, across);
    const tried = { ...area, polygon: area.polygon.map(cellOf).map(positionOf) };
    if (areaReading(tried) === wanted) break;
    across = finer(across, Math.abs(areaFigures(tried).acres - areaFigures(area).acres) > FAR_OFF.acres);
  }
  return { across, up: 0 };
}
