import { useOpenedRecord } from '@sugarhouse/client/log/useOpenedRecord';
import { useSuppliers } from '@sugarhouse/client/log/useSuppliers';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useIsReadOnly, useRecords } from '@sugarhouse/client/store/hooks';
import type { ReactElement } from 'react';
import { behindAccount } from '@/components/log/behindAccount';
import { LoadEditor } from '@/components/log/LoadEditor';
import { LoadView } from '@/components/log/LoadView';
import { Unopened } from '@/components/log/Unopened';
import { useParams } from '@/navigation/hooks';

/** Both the `AddLoad` and the `Load` route. */
function LoadScreen(): ReactElement {
  const { id, supplierId }: { id?: string; supplierId?: string } = useParams<'Load' | 'AddLoad'>();
  const isReadOnly = useIsReadOnly();
  const { opened, ...changes } = useOpenedRecord('load', id);
  const suppliers = useSuppliers();
  const seasonLoads = useRecords('load', useSeason().seasonId);

  if (id && !opened) return <Unopened title="Load" record={opened} />;
  if (opened && isReadOnly) return <LoadView load={opened} />;
  if (!suppliers || !seasonLoads) return <Unopened title="Load" />;
  return (
    <LoadEditor
      key={opened ? opened.id + opened.rev : 'new'}
      original={opened ?? undefined}
      changes={changes}
      supplierId={supplierId}
      suppliers={suppliers}
      seasonLoads={seasonLoads}
    />
  );
}

export default behindAccount('Load', LoadScreen);
