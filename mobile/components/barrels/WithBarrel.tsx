import { useRecord } from '@sugarhouse/client/store/hooks';
import { isSampleBarrel, SAMPLE_LABEL_PROBLEM } from '@sugarhouse/core/log/barrels/labelCode';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import BarrelIcon from 'lucide-react-native/icons/barrel';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { useParams } from '@/navigation/hooks';

/** Finds the barrel that the screen's `id` names, and shows the wait or its absence. */
export function WithBarrel({ children }: { children: (barrel: Barrel) => ReactElement }): ReactElement {
  const { id } = useParams<'Barrel'>();
  const barrel = useRecord('barrel', id);
  if (barrel) return children(barrel);
  return (
    <Screen title="Barrel">
      {barrel === undefined ? (
        <RecordsLoading />
      ) : (
        <EmptyState
          icon={BarrelIcon}
          title="That barrel is not here"
          message={
            isSampleBarrel(id)
              ? SAMPLE_LABEL_PROBLEM
              : 'It was deleted, or another of your devices has not synced it yet.'
          }
        />
      )}
    </Screen>
  );
}
