import { useUnits } from '@sugarhouse/client/state/hooks';
import { useYearComparison } from '@sugarhouse/client/stats/hooks';
import { seasonCurves } from '@sugarhouse/client/stats/seasonCurves';
import type { YearComparison } from '@sugarhouse/core/log/stats/yearComparison';
import { formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS, unitless } from '@sugarhouse/core/units/measures';
import { useState, type ReactElement } from 'react';
import { CartesianGrid, Line, LineChart, Tooltip, XAxis, YAxis } from 'recharts';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Fields';
import { RecordsLoading } from '@/components/ui/States';
import { CHART, DAY_AXIS, formatTickDay, GRID, TOOLTIP, VALUE_AXIS } from './chartStyle';

const KINDS = [
  { value: 'load', label: 'Sap' },
  { value: 'barrel', label: 'Syrup' },
] as const;

function Curves({ comparison, mainYear }: { comparison: YearComparison; mainYear: number }): ReactElement {
  const units = useUnits();
  const [ticked, setTicked] = useState<Record<number, boolean>>({});
  const seasons = seasonCurves(comparison.curves, mainYear, ticked, units);
  const drawn = seasons.filter(({ isDrawn }) => isDrawn);
  const points = comparison.days.map((day, at) => ({
    day,
    ...Object.fromEntries(drawn.map(({ year, values }) => [year, values[at]])),
  }));
  const asShown = unitless(GALLONS[units].symbol, GALLONS[units].decimals);
  return (
    <>
      <LineChart
        {...CHART}
        data={points}
        aria-label="Running totals of each season, lined up by date. The totals follow."
      >
        <CartesianGrid {...GRID} />
        <XAxis {...DAY_AXIS} />
        <YAxis {...VALUE_AXIS} />
        <Tooltip
          {...TOOLTIP}
          labelFormatter={(day) => `Total by ${formatTickDay(day)}`}
          formatter={(value) => formatMeasure(Number(value), asShown, units)}
        />
        {drawn.map(({ year, color, isMain }) => (
          <Line
            key={year}
            dataKey={String(year)}
            stroke={color}
            strokeWidth={isMain ? 3.5 : 2}
            dot={false}
            isAnimationActive={false}
          />
        ))}
      </LineChart>
      <div className="flex flex-wrap gap-x-6">
        {seasons.map(({ year, color, totals, isDrawn }) => (
          <label key={year} className="flex min-h-12 cursor-pointer items-center gap-2">
            <input
              type="checkbox"
              checked={isDrawn}
              onChange={() => setTicked({ ...ticked, [year]: !isDrawn })}
              style={{ accentColor: color }}
              className="size-5"
            />
            <strong>{year}</strong>
            <span className="text-muted">{formatMeasure(totals.at(-1) ?? 0, GALLONS, units)}</span>
          </label>
        ))}
      </div>
    </>
  );
}

export function YearsCard({ year }: { year: number }): ReactElement {
  const [kind, setKind] = useState<'load' | 'barrel'>('load');
  const comparison = useYearComparison(kind);
  return (
    <Card
      title="Year comparison"
      testId="years"
      action={<Segmented label="Compare" options={KINDS} value={kind} onChange={setKind} />}
    >
      {!comparison ? (
        <RecordsLoading />
      ) : comparison.curves.length > 0 ? (
        <Curves comparison={comparison} mainYear={year} />
      ) : (
        <p className="text-muted">No season has any {kind}s yet.</p>
      )}
    </Card>
  );
}
