import { useRecords } from '@sugarhouse/client/store/hooks';
import { latestFilledFirst } from '@sugarhouse/core/log/barrels/search';
import { traceLoad } from '@sugarhouse/core/log/barrels/trace';
import type { Load } from '@sugarhouse/core/records/load';
import { useMemo, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { RecordsLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { BarrelRow } from './BarrelRow';
import { useShowMore } from './useShowMore';

/** The barrels that a load may be in, and who bought them. */
export function LoadTrace({ load }: { load: Pick<Load, 'at' | 'seasonId'> }): ReactElement {
  const seasonBarrels = useRecords('barrel', load.seasonId);
  const trace = useMemo(
    () => traceLoad(load, latestFilledFirst(seasonBarrels ?? []).reverse()),
    [load, seasonBarrels],
  );
  const [shown, showMore] = useShowMore(trace.barrels, 'barrels');
  if (!seasonBarrels) return <RecordsLoading />;
  return (
    <Card title="Barrels it may be in" testID="load-trace">
      <Text variant="caption">
        This goes by dates: barrels filled on the day that it came, or on the next fill day. Sap held longer
        can reach later ones.
      </Text>
      {shown.length === 0 ? (
        <Text>No barrel has been filled since this load came.</Text>
      ) : (
        <Fact label="Buyers" value={trace.buyers.join(', ') || 'None yet'} />
      )}
      {shown.map((barrel) => (
        <BarrelRow key={barrel.id} barrel={barrel} flat />
      ))}
      {showMore}
    </Card>
  );
}
