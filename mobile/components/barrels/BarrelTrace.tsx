import { useSupplierNamer } from '@sugarhouse/client/log/useSuppliers';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useRecords } from '@sugarhouse/client/store/hooks';
import { describeSap } from '@sugarhouse/core/log/arithmetic';
import { traceBarrel } from '@sugarhouse/core/log/barrels/trace';
import { sapTotalsBy } from '@sugarhouse/core/log/sapTotals';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import type { Load } from '@sugarhouse/core/records/load';
import { formatDay, formatTime } from '@sugarhouse/core/units/dates';
import { formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS } from '@sugarhouse/core/units/measures';
import Droplet from 'lucide-react-native/icons/droplet';
import { useMemo, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Row';
import { RecordsLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/navigation/hooks';
import { useShowMore } from './useShowMore';

/** The loads and suppliers that a barrel's syrup may have come from. */
export function BarrelTrace({ barrel }: { barrel: Barrel }): ReactElement {
  const barrels = useRecords('barrel', barrel.seasonId);
  const seasonLoads = useRecords('load', barrel.seasonId);
  const trace = useMemo(
    () => barrels && seasonLoads && traceBarrel(barrel, barrels, seasonLoads),
    [barrel, barrels, seasonLoads],
  );
  if (!trace) return <RecordsLoading />;
  const { previousFillDay, loads, heldOver } = trace;
  const since = previousFillDay
    ? `the previous fill day, ${formatDay(previousFillDay, 'MMM d')}`
    : 'the season began';
  return (
    <>
      <Card title="Sap in this barrel" testID="barrel-trace">
        <Text variant="caption">
          This goes by dates: the loads received since {since}. Sap held longer may be in it too.
        </Text>
        {loads.length > 0 ? <TracedLoads loads={loads} /> : <Text>No load was logged in that time.</Text>}
      </Card>
      {previousFillDay && heldOver.length > 0 && (
        <Card title="Perhaps held over" testID="held-over">
          <Text variant="caption">
            These came on {formatDay(previousFillDay, 'MMM d')} itself, and may have been boiled after that
            day’s barrels.
          </Text>
          <TracedLoads loads={heldOver} />
        </Card>
      )}
    </>
  );
}

function TracedLoads({ loads }: { loads: readonly Load[] }): ReactElement {
  const navigation = useNav();
  const units = useUnits();
  const nameOf = useSupplierNamer();
  const [shown, showMore] = useShowMore(loads, 'loads');
  const suppliers = [...sapTotalsBy(loads, ({ supplierId }) => supplierId)].sort(
    ([, a], [, b]) => b.gallons - a.gallons,
  );
  return (
    <>
      {suppliers.map(([id, { loadCount, gallons }]) => (
        <Fact
          key={id}
          label={nameOf(id)}
          value={`${formatCount(loadCount, 'load')} · ${formatMeasure(gallons, GALLONS, units)}`}
        />
      ))}
      {shown.map((load) => (
        <Row
          key={load.id}
          flat
          icon={Droplet}
          title={describeSap(load, units)}
          subtitle={`${formatDay(load.at, 'MMM d')}, ${formatTime(load.at)} · ${nameOf(load.supplierId)}`}
          onPress={() => navigation.navigate('Load', { id: load.id })}
        />
      ))}
      {showMore}
    </>
  );
}
