import { useAllBarrels } from '@sugarhouse/client/barrels/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useRecord } from '@sugarhouse/client/store/hooks';
import { blankBarrelEntry, usualFillDay } from '@sugarhouse/core/log/barrels/barrelEntry';
import { toLocalDate } from '@sugarhouse/core/units/dates';
import type { ReactElement } from 'react';
import { BarrelEditor } from '@/components/barrels/BarrelEditor';
import { behindAccount } from '@/components/log/behindAccount';
import { Screen } from '@/components/ui/Screen';
import { RecordsLoading } from '@/components/ui/States';
import { useNav, useParams } from '@/navigation/hooks';

function PackBarrelScreen(): ReactElement {
  const navigation = useNav();
  const { year } = useSeason();
  const sameBatch = useRecord('barrel', useParams<'PackBarrel'>().batchOf);
  // A drum number typed before the earlier barrels are read would not bring its tare.
  if (!useAllBarrels() || sameBatch === undefined) {
    return (
      <Screen title="Pack a barrel">
        <RecordsLoading />
      </Screen>
    );
  }
  return (
    <BarrelEditor
      initial={blankBarrelEntry(usualFillDay(toLocalDate(new Date()), year), sameBatch ?? undefined)}
      onSaved={(id) => navigation.replace('BarrelLabel', { id, after: 'packing' })}
    />
  );
}

export default behindAccount('Pack a barrel', PackBarrelScreen);
