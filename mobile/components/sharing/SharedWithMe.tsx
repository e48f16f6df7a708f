import { useIsFocused } from '@react-navigation/native';
import type { Received } from '@sugarhouse/client/sharing/receivedShelf';
import { useReceivedMaps, useRefreshing } from '@sugarhouse/client/sharing/useReceivedMaps';
import { formatContents } from '@sugarhouse/core/maps/wording';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { formatShareId } from '@sugarhouse/core/sharing/shareId';
import { formatDay, toLocalDate } from '@sugarhouse/core/units/dates';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapThumbnail } from '@/components/map/MapThumbnail';
import { Banner } from '@/components/ui/Banner';
import { SectionTitle } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { confirm, showToast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useNav } from '@/navigation/hooks';

const nameOf = ({ document, key }: Received): string => document?.map.name ?? formatShareId(key);

function statusOf({ document, problem, receivedAt }: Received): string {
  if (!document) return problem ? 'It did not open. Tap to see why.' : 'Opens when signal returns';
  const standing = problem && problem !== 'newer' ? 'No longer shared. Copy of' : 'Received';
  return `${formatContents(document) || 'Empty'}\n${standing} ${formatDay(toLocalDate(new Date(receivedAt)))}`;
}

/** The chip stands under the thumbnail, since beside the name it would leave a narrow phone no room for words. */
function Picture({ document, isChanged }: { document: MapDocument; isChanged: boolean }): ReactElement {
  return (
    <View style={styles.picture}>
      <MapThumbnail document={document} />
      {isChanged && <Chip label="Changed" tone="info" />}
    </View>
  );
}

/** The maps that others have shared, on the map list. It also fetches their owners' changes. */
export function SharedWithMe(): ReactElement | null {
  const navigation = useNav();
  const { received, maps, readError } = useReceivedMaps();
  const open = ({ key }: Received): void => navigation.navigate('SharedMap', { code: key });
  useRefreshing(useIsFocused(), undefined, (arrived) =>
    showToast({
      message: `${nameOf(arrived)} has arrived.`,
      action: { label: 'Open', onPress: () => open(arrived) },
    }),
  );
  const removing = useAction(async (map: Received) => {
    const isSure = await confirm({
      icon: Trash,
      title: `Remove ${nameOf(map)}?`,
      message: 'Its owner’s map is not touched. You will need the code to get it back.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (isSure) await received.remove(map.key);
  });

  if (readError)
    return (
      <Banner
        tone="danger"
        message={readError}
        action={{ label: 'Retry', onPress: () => void received.load() }}
      />
    );
  if (!maps?.length) return null;
  return (
    <>
      <SectionTitle title="Shared with me" />
      {maps.map((map) => (
        <Row
          key={map.key}
          testID="received-row"
          leading={map.document && <Picture document={map.document} isChanged={map.isChanged} />}
          icon={map.problem ? Link2Off : CloudOff}
          tone={map.problem ? 'danger' : 'warning'}
          title={nameOf(map)}
          titleLines={3}
          subtitle={statusOf(map)}
          action={
            <IconButton
              icon={Trash}
              label={`Remove ${nameOf(map)}`}
              look="quiet"
              onPress={() => removing.run(map)}
            />
          }
          onPress={() => open(map)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center', gap: space.xs } });
