import { useUnits } from '@sugarhouse/client/state/hooks';
import { syrupTotals } from '@sugarhouse/core/log/barrels/figures';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import { formatCents, formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS, POUNDS } from '@sugarhouse/core/units/measures';
import { useMemo, type ReactElement } from 'react';
import { HeroCard } from '@/components/ui/HeroCard';

/** What is still on hand of a season's syrup, and what has gone. */
export function StockCard({ barrels }: { barrels: readonly Barrel[] }): ReactElement {
  const units = useUnits();
  const [onHand, shipped] = useMemo(
    () => [
      syrupTotals(barrels.filter(({ status }) => status !== 'shipped')),
      syrupTotals(barrels.filter(({ status }) => status === 'shipped')),
    ],
    [barrels],
  );
  const facts = [
    { label: 'Shipped', value: formatMeasure(shipped.gallons, GALLONS, units) },
    {
      label:
        shipped.pricedCount === shipped.barrelCount
          ? 'Shipped value'
          : `Value of the ${shipped.pricedCount} priced`,
      value: formatCents(shipped.valueCents),
    },
  ];
  return (
    <HeroCard
      label="On hand"
      figure={formatMeasure(onHand.gallons, GALLONS, units)}
      caption={`${formatCount(onHand.barrelCount, 'barrel')} · ${formatMeasure(onHand.netLb, POUNDS, units)} net`}
      facts={shipped.barrelCount === 0 ? [] : facts.slice(0, shipped.pricedCount > 0 ? 2 : 1)}
      testID="stock"
    />
  );
}
