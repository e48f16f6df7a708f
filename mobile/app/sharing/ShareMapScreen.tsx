import { useMapDocument } from '@sugarhouse/client/maps/useMapDocument';
import { useShare } from '@sugarhouse/client/sharing/useShare';
import { WAY_OPTIONS } from '@sugarhouse/client/sharing/wording';
import type { MapDocument } from '@sugarhouse/core/records/map';
import MapIcon from 'lucide-react-native/icons/map';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { CodeCard } from '@/components/sharing/CodeCard';
import { ReceiverCard } from '@/components/sharing/ReceiverCard';
import { LinkControls, OtherWays } from '@/components/sharing/ShareActions';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { useParams } from '@/navigation/hooks';

function Share({ document }: { document: MapDocument }): ReactElement {
  const share = useShare(document);
  if (share.code.state === 'empty') {
    return (
      <EmptyState
        icon={PenLine}
        title="Nothing to share yet"
        message="Draw a line, a pin or an area first."
      />
    );
  }
  return (
    <>
      {share.chooseWay && (
        <Segmented label="Way to share" options={WAY_OPTIONS} value={share.way} onChange={share.chooseWay} />
      )}
      <CodeCard share={share} />
      {share.code.state !== 'stopped' && <ReceiverCard share={share} mapId={document.map.id} />}
      <OtherWays share={share} />
      {share.code.state === 'link' && <LinkControls share={share} />}
    </>
  );
}

export default function ShareMapScreen(): ReactElement {
  const { mapId } = useParams<'ShareMap'>();
  const document = useMapDocument(mapId);
  return (
    <Screen eyebrow={document?.map.name} title="Share map" testID="share-map">
      {document && <Share key={mapId} document={document} />}
      {document === undefined && <RecordsLoading />}
      {document === null && <EmptyState icon={MapIcon} title="This map is not here" />}
    </Screen>
  );
}
