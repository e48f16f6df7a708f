import { homeCenter } from '@sugarhouse/client/maps/mapActions';
import { useMapDocuments } from '@sugarhouse/client/maps/useMapDocument';
import { useSession, useUnits } from '@sugarhouse/client/state/hooks';
import { totalAcres } from '@sugarhouse/core/maps/areaFigures';
import { lastChanged } from '@sugarhouse/core/maps/document';
import { nextName } from '@sugarhouse/core/maps/names';
import { formatAcres, formatContents } from '@sugarhouse/core/maps/wording';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { formatDay, toLocalDate } from '@sugarhouse/core/units/dates';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactElement } from 'react';
import { MapThumbnail } from '@/components/map/MapThumbnail';
import { PlaceSearch } from '@/components/places/PlaceSearch';
import { SampleOffer } from '@/components/sample/SampleOffer';
import { SharedChip } from '@/components/sharing/SharedChip';
import { SharedWithMe } from '@/components/sharing/SharedWithMe';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { SyncChip } from '@/components/sync/SyncChip';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/navigation/hooks';
import { MapMenu } from './MapMenu';
import { NewMapSheet } from './NameSheet';
import { useMapImport } from './useMapImport';

function MapRow({
  document,
  onOpen,
  onMenu,
}: {
  document: MapDocument;
  onOpen: () => void;
  onMenu: () => void;
}): ReactElement {
  const units = useUnits();
  const { map, lines, areas } = document;
  const latest = lastChanged(document);
  const acreage = areas.length > 0 ? formatAcres(totalAcres(areas), units) : 'No acreage yet';
  const size = [acreage, formatContents({ lines, pins: [], areas: [] })].filter(Boolean).join(' · ');
  return (
    <Row
      testID="map-row"
      leading={<MapThumbnail document={document} />}
      title={map.name}
      titleLines={3}
      subtitle={`${size}\nUpdated ${formatDay(toLocalDate(new Date(latest.updatedAt)))}`}
      chips={
        <>
          <SyncChip recordId={latest.id} />
          <SharedChip mapId={map.id} />
        </>
      }
      action={<IconButton icon={Ellipsis} label={`More for ${map.name}`} look="quiet" onPress={onMenu} />}
      onPress={onOpen}
    />
  );
}

export default function MapListScreen(): ReactElement {
  const navigation = useNav();
  const isGuest = useSession() === null;
  const documents = useMapDocuments();
  const [isNaming, setNaming] = useState(false);
  const [menuId, setMenuId] = useState<string | null>(null);
  const open = (mapId: string): void => navigation.navigate('MapEditor', { mapId });
  const importing = useMapImport(({ map }) => open(map.id));

  const inMenu = documents?.find(({ map }) => map.id === menuId);
  return (
    <Screen
      title="Maps"
      testID="map-list"
      actions={!isGuest && <SyncBadge />}
      footer={<Button label="New map" icon={Plus} onPress={() => setNaming(true)} />}
    >
      <PlaceSearch
        onPick={({ position: [lat, lon], kind, name }) =>
          navigation.navigate('MapPlace', { lat: `${lat}`, lon: `${lon}`, ...(kind === 'town' && { name }) })
        }
      />
      <ButtonRow>
        <Button
          label="Import via QR"
          icon={ScanQrCode}
          look="outline"
          grow={1}
          onPress={() => navigation.navigate('ImportMap')}
        />
        <Button
          label="Import file"
          icon={FileUp}
          look="outline"
          grow={1}
          busy={importing.isBusy}
          onPress={importing.start}
        />
      </ButtonRow>
      {!documents && <RecordsLoading />}
      {documents?.map((document) => (
        <MapRow
          key={document.map.id}
          document={document}
          onOpen={() => open(document.map.id)}
          onMenu={() => setMenuId(document.map.id)}
        />
      ))}
      {isGuest && Boolean(documents?.length) && (
        <Text variant="caption" center>
          These maps are on this device only. Sign in under More to sync them.
        </Text>
      )}
      <SharedWithMe />
      {documents?.length === 0 && (
        <>
          <EmptyState
            compact
            icon={MapIcon}
            title="No maps yet – start one."
            message="Draw or walk your mainlines, or bring them in from a GPX, KML or GeoJSON file."
          />
          <SampleOffer />
        </>
      )}

      {isNaming && (
        <NewMapSheet
          name={nextName('Woods', documents?.map(({ map }) => map) ?? [])}
          center={homeCenter(documents ?? [])}
          onCreated={open}
          onClose={() => setNaming(false)}
        />
      )}
      {inMenu && <MapMenu document={inMenu} onClose={() => setMenuId(null)} />}
      {importing.sheet}
    </Screen>
  );
}
