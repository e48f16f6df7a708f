import { useUnits } from '@sugarhouse/client/state/hooks';
import { describeBestRun } from '@sugarhouse/client/stats/seasonTiles';
import { colors } from '@sugarhouse/client/theme/tokens';
import { formatBrix } from '@sugarhouse/core/log/arithmetic';
import type { SapDay } from '@sugarhouse/core/log/stats/dailySap';
import { formatDay } from '@sugarhouse/core/units/dates';
import { formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS, toShown } from '@sugarhouse/core/units/measures';
import type { ReactElement } from 'react';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { Card } from '@/components/ui/Card';
import { CHART, DAY_AXIS, GRID, TOOLTIP, VALUE_AXIS } from './chartStyle';

/** `days` holds at least one day. */
export function DailySapCard({ days }: { days: readonly SapDay[] }): ReactElement {
  const units = useUnits();
  const bestRun = describeBestRun(days, units);
  const describe = ({ gallons, loadCount, averageBrix }: SapDay): string =>
    [
      formatMeasure(gallons, GALLONS, units),
      formatCount(loadCount, 'load'),
      averageBrix && `${formatBrix(averageBrix)} Brix`,
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Card
      title={`Daily sap, ${GALLONS[units].symbol}`}
      testId="daily-chart"
      action={<p className="text-muted">{bestRun}</p>}
    >
      <BarChart
        {...CHART}
        aria-label={`Bar chart of daily sap. ${bestRun}.`}
        data={days.map((day) => ({ ...day, shown: toShown(day.gallons, GALLONS[units]) }))}
      >
        <CartesianGrid {...GRID} />
        <XAxis {...DAY_AXIS} />
        <YAxis {...VALUE_AXIS} />
        <Tooltip
          {...TOOLTIP}
          cursor={{ fill: colors.tint }}
          labelFormatter={(day) => formatDay(String(day), 'EEEE, MMM d')}
          formatter={(_value, _name, { payload }) => [describe(payload)]}
        />
        <Bar
          dataKey="shown"
          fill={colors.primary}
          activeBar={{ fill: colors.syrup }}
          radius={[3, 3, 0, 0]}
          maxBarSize={40}
          isAnimationActive={false}
        />
      </BarChart>
    </Card>
  );
}
