import { useMapDocument } from '@sugarhouse/client/maps/useMapDocument';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { useParams } from '@/navigation/hooks';
import { Workspace } from './editor/Workspace';

/** The editor, which over a read-only store is the viewer. A read-only stack may start on it by passing `mapId`. */
export default function MapEditorScreen(props: { mapId?: string }): ReactElement {
  const params = useParams<'MapEditor'>();
  const mapId = props.mapId ?? params.mapId;
  const document = useMapDocument(mapId);
  if (document) return <Workspace key={mapId} document={document} />;
  return (
    <Screen title="Map">
      {document === undefined ? (
        <RecordsLoading />
      ) : (
        <EmptyState
          icon={MapIcon}
          title="This map is not here"
          message="It was deleted, or belongs to an account that is not signed in."
        />
      )}
    </Screen>
  );
}
