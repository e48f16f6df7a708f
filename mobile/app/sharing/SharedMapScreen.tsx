import { useKeptTerrain, useReceivedMap } from '@sugarhouse/client/sharing/useReceivedMap';
import { useIsOnline } from '@sugarhouse/client/state/hooks';
import { TerrainPathContext } from '@sugarhouse/client/terrain/device';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { formatShareId } from '@sugarhouse/core/sharing/shareId';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { CopyViewer } from '@/components/sharing/CopyViewer';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import { useNav, useParams } from '@/navigation/hooks';

/** Mounted anew when signal returns, so that a save that was cut off goes on. */
function TerrainKeeper({ document }: { document: MapDocument }): null {
  useKeptTerrain(document);
  return null;
}

/** Where a share link lands, and where a map under "Shared with me" opens. */
export default function SharedMapScreen(): ReactElement {
  const navigation = useNav();
  const isOnline = useIsOnline();
  const view = useReceivedMap(useParams<'SharedMap'>().code);
  if (view.state === 'ready') {
    return (
      <TerrainPathContext value={view.terrainPath}>
        {isOnline && <TerrainKeeper document={view.document} />}
        <CopyViewer
          key={view.document.map.id}
          copy={view.document}
          notice={view.notice}
          listNotice={view.listNotice}
        />
      </TerrainPathContext>
    );
  }
  const scan = <Button label="Scan a code" look="outline" onPress={() => navigation.replace('ImportMap')} />;
  return (
    <Screen title="Shared map" footer={view.state !== 'loading' && scan}>
      {view.state === 'loading' && <LoadingState label="Fetching the map…" />}
      {view.state === 'failed' && (
        <ErrorState title="This map did not open" message={view.message} onRetry={view.retry} />
      )}
      {view.state === 'waiting' && (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="It opens when signal returns"
          message={`${formatShareId(view.shareId)} is kept under Shared with me. To get the map now, ask its owner to choose No signal on the Share screen.`}
        />
      )}
    </Screen>
  );
}
