import { useMapDocument } from '@sugarhouse/client/maps/useMapDocument';
import { useShare } from '@sugarhouse/client/sharing/useShare';
import { WAY_OPTIONS } from '@sugarhouse/client/sharing/wording';
import type { MapDocument } from '@sugarhouse/core/records/map';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { CodeCard } from '@/components/sharing/CodeCard';
import { ReceiverCard } from '@/components/sharing/ReceiverCard';
import { LinkControls, OtherWays } from '@/components/sharing/ShareActions';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { useParams } from '@/navigation/hooks';

function Share({ document }: { document: MapDocument }): ReactElement {
  // The only way here is a button named Share QR.
  const share = useShare(document, 'start');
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
      {share.notice && <Banner icon={Globe} message={share.notice} />}
      <CodeCard share={share} />
      {share.code.state === 'link' && <LinkControls share={share} />}
      <ReceiverCard share={share} mapId={document.map.id} />
      <OtherWays share={share} />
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
