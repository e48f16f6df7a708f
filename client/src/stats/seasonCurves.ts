import type { YearComparison } from '@sugarhouse/core/log/stats/yearComparison';
import { GALLONS, toShown, type UnitSystem } from '@sugarhouse/core/units/measures';
import { colors } from '../theme/tokens';

/** For the other seasons, nearest first. Each has 3:1 on white. */
const CURVE_COLORS = [
  '#C96F14',
  '#2563EB',
  '#9333EA',
  '#0891B2',
  '#DB2777',
  '#65890D',
  '#64748B',
  '#7C2D12',
  '#1E1B4B',
];
/** More curves than this tangle, so the rest wait to be ticked. */
const DRAWN_AT_FIRST = 4;

export interface SeasonCurve {
  year: number;
  /** In gallons. */
  totals: number[];
  /** The same in the user's units. */
  values: number[];
  isMain: boolean;
  color: string;
  isDrawn: boolean;
}

/** `ticked` holds the years that the user has switched on or off. */
export function seasonCurves(
  curves: YearComparison['curves'],
  mainYear: number,
  ticked: Record<number, boolean>,
  units: UnitSystem,
): SeasonCurve[] {
  const others = curves.map(({ year }) => year).filter((year) => year !== mainYear);
  others.sort((a, b) => Math.abs(a - mainYear) - Math.abs(b - mainYear));
  return curves.map(({ year, totals }) => ({
    year,
    totals,
    values: totals.map((total) => toShown(total, GALLONS[units])),
    isMain: year === mainYear,
    color: CURVE_COLORS[others.indexOf(year) % CURVE_COLORS.length] ?? colors.primary,
    isDrawn: ticked[year] ?? others.indexOf(year) < DRAWN_AT_FIRST - 1,
  }));
}
