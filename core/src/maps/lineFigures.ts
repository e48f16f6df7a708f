import type { Line } from '../records/map';
import { bearingOf, distancesAlongM } from './geodesy';

/** Under this grade sap pools in the pipe. */
export const WARNING_GRADE_PCT = 0.25;
/** The grade that installers aim for. */
export const ADVISED_GRADE_PCT = 2;
/** Taken for GPS heights that come with no stated error. */
export const ASSUMED_GPS_ERROR_M = 15;
/** Heights are kept to the centimetre, so a smaller difference is rounding. */
const LEVEL_M = 0.005;

/** `forward` runs from the first point to the last. */
export type Flow = 'forward' | 'backward' | 'level';

/** A stretch that climbs against the flow, between two indexes of the line's points (`from` < `to`). */
export interface UphillStretch {
  from: number;
  to: number;
  riseM: number;
}

export interface Fall {
  dropM: number;
  gradePct: number;
  flow: Flow;
  /** From the high end to the low end, in degrees clockwise from north. */
  bearing: number;
  highM: number;
  lowM: number;
  /** The heights are GPS altitudes. */
  rough: boolean;
  gradeNote: 'tooFlat' | 'shallow' | null;
  uphill: UphillStretch[];
}

export interface LineFigures {
  /** Horizontal length. */
  lengthM: number;
  /** The pipe's length along the slope; the horizontal length where there is no elevation. */
  slopeLengthM: number;
  /** Null reads "no elevation". */
  fall: Fall | null;
}

export type MeasuredLine = Pick<Line, 'points' | 'heightSource' | 'heightErrorM'>;

interface Station {
  index: number;
  alongM: number;
  elevM: number;
}

function uphillStretches(stations: Station[], flow: Flow, noiseM: number): UphillStretch[] {
  if (flow === 'level') return [];
  const stretches: UphillStretch[] = [];
  stations.slice(1).forEach((station, at) => {
    const previous = stations[at]!;
    const riseM = (station.elevM - previous.elevM) * (flow === 'forward' ? 1 : -1);
    if (riseM <= 0) return;
    const open = stretches.at(-1);
    if (open?.to === previous.index) Object.assign(open, { to: station.index, riseM: open.riseM + riseM });
    else stretches.push({ from: previous.index, to: station.index, riseM });
  });
  return stretches.filter(({ riseM }) => riseM > noiseM);
}

const slopeLength = (stations: Station[]): number =>
  stations
    .slice(1)
    .reduce(
      (sum, to, at) => sum + Math.hypot(to.alongM - stations[at]!.alongM, to.elevM - stations[at]!.elevM),
      0,
    );

/** Judged to the two decimals that a small grade is shown with, so "2.0 %" never reads as under 2 %. */
function gradeNote(gradePct: number): Fall['gradeNote'] {
  const shown = Math.round(gradePct * 100) / 100;
  if (shown < WARNING_GRADE_PCT) return 'tooFlat';
  return shown < ADVISED_GRADE_PCT ? 'shallow' : null;
}

function measure({ points, heightSource, heightErrorM = ASSUMED_GPS_ERROR_M }: MeasuredLine): LineFigures {
  const along = distancesAlongM(points);
  const lengthM = along.at(-1) ?? 0;
  const noElevation = { lengthM, slopeLengthM: lengthM, fall: null };
  const stations = points.flatMap(([, , elevM], index) =>
    elevM === null ? [] : [{ index, alongM: along[index]!, elevM }],
  );
  const [first, last] = [stations[0], stations.at(-1)];
  if (heightSource === 'none' || lengthM === 0) return noElevation;
  if (first?.index !== 0 || last?.index !== points.length - 1) return noElevation;

  const rough = heightSource === 'gps';
  const dropM = Math.abs(first.elevM - last.elevM);
  if (rough && dropM <= heightErrorM) return noElevation;

  const flow = dropM < LEVEL_M ? 'level' : first.elevM > last.elevM ? 'forward' : 'backward';
  const [high, low] = flow === 'backward' ? [last, first] : [first, last];
  const gradePct = (dropM / lengthM) * 100;
  return {
    lengthM,
    // GPS altitudes jitter from fix to fix, which would add pipe that is not there.
    slopeLengthM: slopeLength(rough ? [first, last] : stations),
    fall: {
      dropM,
      gradePct,
      flow,
      bearing: bearingOf(points[high.index]!, points[low.index]!),
      highM: high.elevM,
      lowM: low.elevM,
      rough,
      gradeNote: gradeNote(gradePct),
      uphill: uphillStretches(stations, flow, rough ? heightErrorM : LEVEL_M),
    },
  };
}

const measured = new WeakMap<MeasuredLine, LineFigures>();

/** A line's figures. Records are never changed in place, so each version is measured once. */
export function lineFigures(line: MeasuredLine): LineFigures {
  let figures = measured.get(line);
  if (!figures) measured.set(line, (figures = measure(line)));
  return figures;
}
