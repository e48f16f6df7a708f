import { colors, radii } from '@sugarhouse/client/theme/tokens';
import { formatDay } from '@sugarhouse/core/units/dates';
import { formatNumber } from '@sugarhouse/core/units/format';

const AXIS = { tick: { fill: colors.muted, fontSize: 12 }, tickLine: false, axisLine: false };

export const formatTickDay = (day: unknown): string => formatDay(String(day), 'MMM d');

export const CHART = { responsive: true, style: { width: '100%', height: 290 } };
export const GRID = { vertical: false, stroke: colors.border };
export const DAY_AXIS = { ...AXIS, dataKey: 'day', minTickGap: 32, tickFormatter: formatTickDay };
export const VALUE_AXIS = {
  ...AXIS,
  width: 'auto',
  tickFormatter: (value: number) => formatNumber(value, 1),
} as const;
export const TOOLTIP = {
  isAnimationActive: false,
  contentStyle: { borderRadius: radii.control, borderColor: colors.border },
  itemStyle: { color: colors.ink },
};
