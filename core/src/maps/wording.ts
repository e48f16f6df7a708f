import type { Line, MapDocument } from '../records/map';
import { formatCount, formatMeasure, formatNumber } from '../units/format';
import {
  ACRES,
  METRES,
  METRES_PER_FOOT,
  SQUARE_METRES_PER_ACRE,
  toShown,
  unit,
  type Measure,
  type UnitSystem,
} from '../units/measures';
import { areaFigures } from './areaFigures';
import type { Feature } from './document';
import { bearingOf, type Position } from './geodesy';
import { endHeights } from './heights';
import {
  ADVISED_GRADE_PCT,
  ASSUMED_GPS_ERROR_M,
  lineFigures,
  WARNING_GRADE_PCT,
  type Fall,
  type MeasuredLine,
} from './lineFigures';
import { diameterName, LINE_KIND_NAMES, PIN_TYPE_NAMES, STATUS_NAMES } from './names';

export const NO_ELEVATION = 'no elevation';

export const HEIGHT: Measure = { us: unit('ft', 1, 1 / METRES_PER_FOOT), metric: unit('m', 1) };
export const TAPS_PER_ACRE: Measure = {
  us: unit('per acre', 1),
  metric: unit('per ha', 0, 10_000 / SQUARE_METRES_PER_ACRE),
};

export const formatLength = (metres: number, system: UnitSystem): string =>
  formatMeasure(metres, METRES, system);

export function formatHeight(metres: number, system: UnitSystem): string {
  const shown = toShown(metres, HEIGHT[system]);
  return `${formatNumber(shown, Math.abs(shown) < 1 ? 2 : 1, 1)} ${HEIGHT[system].symbol}`;
}

export function formatAcres(acres: number, system: UnitSystem): string {
  const { factor, symbol, decimals } = ACRES[system];
  return `${formatNumber(acres * factor, 2, decimals)} ${symbol}`;
}

/** `3.0 %`, and `0.24 %` where the second decimal decides a warning. */
export const formatGrade = (gradePct: number): string =>
  `${formatNumber(gradePct, gradePct < ADVISED_GRADE_PCT ? 2 : 1, 1)} %`;

export const formatPosition = ([lat, lon]: Position): string => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

const COMPASS = ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'];
export const compassName = (bearing: number): string => COMPASS[Math.round((bearing + 360) / 45) % 8]!;

/** `North end` and `South end`: the first point's name, then the last's. */
export function endNames({ points }: Pick<Line, 'points'>): [first: string, last: string] {
  const bearing = bearingOf(points[0]!, points.at(-1)!);
  const name = (side: string): string => `${side[0]!.toUpperCase()}${side.slice(1)} end`;
  return [name(compassName(bearing + 180)), name(compassName(bearing))];
}

/** `4 lines · 1 pin`, leaving out what there is none of. */
export const formatContents = ({ lines, pins, areas }: Omit<MapDocument, 'map'>): string =>
  Object.entries({ line: lines, pin: pins, area: areas })
    .flatMap(([noun, { length }]) => (length > 0 ? [formatCount(length, noun)] : []))
    .join(' · ');

/** What a feature is, apart from its name: `Mainline · 1 in · 300 taps`. */
export function describeFeature(feature: Feature, system: UnitSystem): string {
  if (feature.kind === 'area')
    return `Area · ${formatLength(areaFigures(feature).perimeterM, system)} around`;
  const status = feature.status !== 'planned' && STATUS_NAMES[feature.status];
  if (feature.kind === 'pin') return [PIN_TYPE_NAMES[feature.type], status].filter(Boolean).join(' · ');
  if (feature.status === 'notTubing') return STATUS_NAMES.notTubing;
  const { lineKind, diameterIn, wetDry, taps } = feature;
  return [
    LINE_KIND_NAMES[lineKind],
    diameterName(diameterIn),
    wetDry && 'Wet/dry',
    taps !== null && formatCount(taps, 'tap'),
    status,
  ]
    .filter(Boolean)
    .join(' · ');
}

export interface LineNote {
  tone: 'danger' | 'warning' | 'neutral';
  text: string;
}

function tubingNotes({ gradeNote, uphill }: Fall, system: UnitSystem): LineNote[] {
  const notes: LineNote[] = [];
  if (gradeNote === 'tooFlat') {
    notes.push({
      tone: 'danger',
      text: `Under ${WARNING_GRADE_PCT} % grade: sap will pool and freeze in this line.`,
    });
  } else if (gradeNote === 'shallow') {
    notes.push({
      tone: 'neutral',
      text: `Under ${ADVISED_GRADE_PCT} % grade: it will drain, but keep it tight and free of sags.`,
    });
  }
  if (uphill.length > 0) {
    const rise = formatHeight(Math.max(...uphill.map(({ riseM }) => riseM)), system);
    const where =
      uphill.length === 1
        ? `One stretch runs uphill, by ${rise}`
        : `${uphill.length} stretches run uphill, by up to ${rise}`;
    notes.push({ tone: 'warning', text: `${where}, marked in red.` });
  }
  return notes;
}

/** What a producer should know about a line before hanging it, the gravest first. */
export function lineNotes(line: Line, system: UnitSystem): LineNote[] {
  const { fall } = lineFigures(line);
  const notes = fall && line.status !== 'notTubing' ? tubingNotes(fall, system) : [];
  const gaps = line.gaps?.length ?? 0;
  if (gaps > 0) {
    const stretches = gaps === 1 ? 'one dashed stretch, which is' : `${gaps} dashed stretches, which are`;
    notes.push({
      tone: 'warning',
      text: `GPS gap: there was no fix along ${stretches} measured as straight.`,
    });
  }
  return notes;
}

/** Where a line's heights come from, or why it has none to use. */
export function heightsNote(line: MeasuredLine & Pick<Line, 'typedEndsM'>, system: UnitSystem): string {
  const error = `±${formatLength(line.heightErrorM ?? ASSUMED_GPS_ERROR_M, system)}`;
  const { fall } = lineFigures(line);
  if (!fall) {
    const isWithinError = line.heightSource === 'gps' && !endHeights(line).includes(null);
    return isWithinError
      ? `The GPS heights (${error}) are too rough for so small a drop.`
      : 'The heights of the ends are not known.';
  }
  if (fall.rough) return `Rough: heights from GPS, ${error}.`;
  if (line.heightSource === 'typed') return 'Heights were typed or came with a file.';
  const [first, last] = line.typedEndsM ?? [];
  const earlier =
    first == null || last == null
      ? ''
      : ` The typed ones gave a drop of ${formatHeight(Math.abs(first - last), system)}.`;
  return `Heights from terrain.${earlier}`;
}
