import { useMapDocument } from '@sugarhouse/client/maps/useMapDocument';
import { useSites } from '@sugarhouse/client/monitoring/queries';
import { badgeOf } from '@sugarhouse/client/monitoring/siteSource';
import { useSiteSource } from '@sugarhouse/client/monitoring/siteSources';
import { PUBLISHED_SOURCE_ID } from '@sugarhouse/client/monitoring/sourceIds';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { totalAcres } from '@sugarhouse/core/maps/areaFigures';
import { PUBLISHED_MAP_ID } from '@sugarhouse/core/monitoring/publication';
import { isSeasonOver } from '@sugarhouse/core/monitoring/seasonSpan';
import { formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { ACRES } from '@sugarhouse/core/units/measures';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapPreview } from '@/components/sample/MapPreview';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { RecordsLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';

const MAP_ADDRESS = { mapId: PUBLISHED_MAP_ID };

/** The first screen of the published site's read-only stack. */
export function PublishedHome(): ReactElement {
  const navigation = useNav();
  const system = useUnits();
  const source = useSiteSource(PUBLISHED_SOURCE_ID)!;
  const site = useSites(source, false).data?.[0];
  const document = useMapDocument(PUBLISHED_MAP_ID);
  if (!site || !document) return <RecordsLoading />;

  const address = { sourceId: source.id, siteId: site.id };
  const acres = totalAcres(document.areas);
  const [lines, sensors] = [
    formatCount(document.lines.length, 'line'),
    formatCount(site.sensors.length, 'sensor'),
  ];
  return (
    <Screen eyebrow={badgeOf(source, site)} title={site.name} testID="published-home">
      <View style={styles.hero}>
        <MapPreview document={document} onPress={() => navigation.navigate('MapEditor', MAP_ADDRESS)} />
        <HeroCard
          label={acres > 0 ? `${lines} · ${sensors}` : sensors}
          figure={acres > 0 ? formatMeasure(acres, ACRES, system) : lines}
        >
          <Button
            label={isSeasonOver(site.season, source.clock.now()) ? 'Replay its last season' : 'Watch it live'}
            look="accent"
            icon={Gauge}
            onPress={() => navigation.navigate('Site', address)}
          />
        </HeroCard>
      </View>
      <Row
        icon={CalendarDays}
        tone="info"
        title="Moments of the season"
        subtitle="What stands out in its readings"
        onPress={() => navigation.navigate('Site', { ...address, guide: 'moments' })}
      />
      <Row
        icon={ClipboardList}
        title="Bill of materials"
        subtitle="What it would take to tube these woods"
        onPress={() => navigation.navigate('Bom', MAP_ADDRESS)}
      />
      <Text variant="caption">
        Its owner shares this map and its readings so that others can learn from them. These are private
        woods: please do not visit.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.primary },
});
