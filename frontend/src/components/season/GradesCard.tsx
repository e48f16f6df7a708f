import { GRADE_COLORS } from '@sugarhouse/client/barrels/looks';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { GRADE_NAMES } from '@sugarhouse/core/log/barrels/names';
import type { GradeTotals } from '@sugarhouse/core/log/stats/seasonStats';
import { formatCount, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { GALLONS, POUNDS } from '@sugarhouse/core/units/measures';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';

export function GradesCard({ byGrade }: { byGrade: readonly GradeTotals[] }): ReactElement {
  const units = useUnits();
  return (
    <Card title="Syrup by grade" testId="grades">
      {byGrade.length === 0 && <p className="text-muted">Barrels packed on the phone are totalled here.</p>}
      {byGrade.map(({ grade, share, barrelCount, netLb, gallons }) => (
        <div key={grade} className="space-y-1.5">
          <p className="flex justify-between font-semibold">
            {GRADE_NAMES[grade]}{' '}
            <span className="tabular-nums">{formatMeasure(gallons, GALLONS, units)}</span>
          </p>
          <div className="h-2.5 rounded-full bg-track">
            <div
              style={{ width: `${share * 100}%`, background: GRADE_COLORS[grade] }}
              className="h-full rounded-full"
            />
          </div>
          <p className="text-xs text-muted">
            {formatNumber(share * 100)} % · {formatCount(barrelCount, 'barrel')} ·{' '}
            {formatMeasure(netLb, POUNDS, units, 0)}
          </p>
        </div>
      ))}
    </Card>
  );
}
