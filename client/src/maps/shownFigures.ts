import { areaFigures } from '@sugarhouse/core/maps/areaFigures';
import type { Feature } from '@sugarhouse/core/maps/document';
import { lineFigures, type MeasuredLine } from '@sugarhouse/core/maps/lineFigures';
import {
  compassName,
  formatAcres,
  formatGrade,
  formatHeight,
  formatLength,
  formatPosition,
  NO_ELEVATION,
  TAPS_PER_ACRE,
} from '@sugarhouse/core/maps/wording';
import { DEFAULT_TAPS_PER_ACRE, type Area, type LinePoint } from '@sugarhouse/core/records/map';
import { formatNumber } from '@sugarhouse/core/units/format';
import { toShown, type UnitSystem } from '@sugarhouse/core/units/measures';

export interface ShownFigure {
  label: string;
  /** Null shows `missing` in its place. */
  value: string | null;
  missing?: string;
  isAlarming?: boolean;
  /** Where the flow arrow points, in degrees from north. */
  bearing?: number;
}

export type SketchTool = 'line' | 'area' | 'measure';

const NOT_YET = '–';
const READING = 'reading…';

export function figuresOfLine(line: MeasuredLine, units: UnitSystem, missing = NO_ELEVATION): ShownFigure[] {
  const { lengthM, fall } = lineFigures(line);
  const about = fall?.rough ? '~' : '';
  return [
    { label: 'Length', value: formatLength(lengthM, units) },
    { label: 'Drop', value: fall && about + formatHeight(fall.dropM, units), missing },
    {
      label: 'Grade',
      value: fall && about + formatGrade(fall.gradePct),
      missing,
      isAlarming: fall?.gradeNote === 'tooFlat',
    },
    fall && fall.flow !== 'level'
      ? { label: 'Flow', value: compassName(fall.bearing), bearing: Math.round(fall.bearing) }
      : { label: 'Flow', value: fall && 'Level', missing },
  ];
}

function figuresOfArea(area: Pick<Area, 'polygon' | 'tapsPerAcre'>, units: UnitSystem): ShownFigure[] {
  const { acres, estTaps } = areaFigures(area);
  const density = TAPS_PER_ACRE[units];
  return [
    { label: 'Area', value: formatAcres(acres, units) },
    { label: 'Estimated taps', value: formatNumber(estTaps) },
    {
      label: `Taps ${density.symbol}`,
      value: formatNumber(toShown(area.tapsPerAcre, density), density.decimals),
    },
  ];
}

export function figuresOfFeature(
  feature: Feature,
  units: UnitSystem,
  isReadingHeights: boolean,
): ShownFigure[] {
  const missing = isReadingHeights ? READING : NO_ELEVATION;
  if (feature.kind === 'line') return figuresOfLine(feature, units, missing);
  if (feature.kind === 'area') return figuresOfArea(feature, units);
  return [
    {
      label: 'Elevation',
      value: feature.elevM === null ? null : formatHeight(feature.elevM, units),
      missing,
    },
    { label: 'Position', value: formatPosition([feature.lat, feature.lon]) },
  ];
}

/** The running figures of what is being drawn or measured. */
export function figuresOfSketch(tool: SketchTool, points: LinePoint[], units: UnitSystem): ShownFigure[] {
  if (tool === 'area')
    return figuresOfArea(
      { polygon: points.map(([lat, lon]) => [lat, lon]), tapsPerAcre: DEFAULT_TAPS_PER_ACRE },
      units,
    );
  const line = { points, heightSource: 'terrain' } as const;
  const missing = points.length < 2 ? NOT_YET : NO_ELEVATION;
  if (tool === 'line') return figuresOfLine(line, units, missing);
  const { lengthM, fall } = lineFigures(line);
  const elevM = points.at(-1)?.[2] ?? null;
  return [
    { label: 'Distance', value: formatLength(lengthM, units) },
    {
      label: 'Elevation',
      value: elevM === null ? null : formatHeight(elevM, units),
      missing: points.length === 0 ? NOT_YET : NO_ELEVATION,
    },
    {
      label: fall?.flow === 'backward' ? 'Rise' : 'Drop',
      value: fall && formatHeight(fall.dropM, units),
      missing,
    },
    { label: 'Grade', value: fall && formatGrade(fall.gradePct), missing },
  ];
}
