import { useBalances } from '@sugarhouse/client/log/useBalances';
import { saveCopy } from '@sugarhouse/client/maps/mapActions';
import { useMapDocument } from '@sugarhouse/client/maps/useMapDocument';
import { useRuntime, useUnits } from '@sugarhouse/client/state/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useOwnRecordStore, useRecord, useRecords } from '@sugarhouse/client/store/hooks';
import { totalOwedCents } from '@sugarhouse/core/log/balances';
import { seasonStats } from '@sugarhouse/core/log/stats/seasonStats';
import { totalAcres } from '@sugarhouse/core/maps/areaFigures';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { SAMPLE_MAP_ID, SAMPLE_NAME } from '@sugarhouse/core/sample/identity';
import { formatCents, formatCount, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { ACRES, GALLONS } from '@sugarhouse/core/units/measures';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import BarrelIcon from 'lucide-react-native/icons/barrel';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { showToast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { RecordsLoading } from '@/components/ui/States';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useNav, type Navigation } from '@/navigation/hooks';
import { MapPreview } from './MapPreview';
import { SAMPLE_SITE_ADDRESS, SampleLessons } from './SampleLinks';

const MAP_ADDRESS = { mapId: SAMPLE_MAP_ID };

function CopyButton({ document }: { document: MapDocument }): ReactElement {
  const navigation = useNav();
  const ownStore = useOwnRecordStore();
  const { newId } = useRuntime();
  const copy = useAction(async () => {
    const mapId = await saveCopy(ownStore, document, newId);
    showToast({ message: 'This copy is yours to change.' });
    // The editor of this stack shows the sample; the user's own maps open in the one above it.
    navigation.getParent<Navigation>().navigate('MapEditor', { mapId });
  });
  return <Button label="Make my own copy" look="outline" icon={Copy} busy={copy.isBusy} onPress={copy.run} />;
}

function SugarhouseTiles(): ReactElement {
  const navigation = useNav();
  const system = useUnits();
  const { year, seasonId } = useSeason();
  const loads = useRecords('load', seasonId);
  const barrels = useRecords('barrel', seasonId);
  const balances = useBalances();
  if (!loads || !barrels || !balances) return <RecordsLoading />;

  const { sap, syrup } = seasonStats(loads, barrels, 0);
  const volume = (gallons: number): string => formatMeasure(gallons, GALLONS, system, 0);
  return (
    <>
      <SectionTitle title={`The sugarhouse in ${year}`} />
      <StatGrid>
        <StatTile
          icon={Droplets}
          tone="info"
          label="Sap log"
          value={volume(sap.gallons)}
          caption={formatCount(sap.loadCount, 'load')}
          onPress={() => navigation.navigate('ViewedLog')}
        />
        <StatTile
          icon={Users}
          label="Suppliers"
          value={formatCents(totalOwedCents(balances))}
          caption="Total owed"
          onPress={() => navigation.navigate('Suppliers')}
        />
        <StatTile
          icon={BarrelIcon}
          tone="warning"
          label="Barrels"
          value={formatNumber(syrup.barrelCount)}
          caption="With their labels"
          onPress={() => navigation.navigate('Barrels')}
        />
        <StatTile
          icon={ChartColumn}
          tone="success"
          label="Stats"
          value={volume(syrup.gallons)}
          caption="Syrup made"
          onPress={() => navigation.navigate('Stats')}
        />
      </StatGrid>
    </>
  );
}

function Contents({ document }: { document: MapDocument }): ReactElement {
  const navigation = useNav();
  const system = useUnits();
  const season = useRecord('season', useSeason().seasonId);
  const acreage = formatMeasure(totalAcres(document.areas), ACRES, system, 0);
  return (
    <>
      <View style={styles.hero}>
        <MapPreview document={document} onPress={() => navigation.navigate('MapEditor', MAP_ADDRESS)} />
        <HeroCard
          label={`${acreage} · ${formatCount(document.lines.length, 'line')}`}
          figure={season ? formatCount(season.tapCount, 'tap') : acreage}
        >
          <Button
            label="Watch it live"
            look="accent"
            icon={Gauge}
            onPress={() => navigation.navigate('Site', SAMPLE_SITE_ADDRESS)}
          />
        </HeroCard>
      </View>
      <SampleLessons />

      <SectionTitle title="The woods" />
      <Row
        icon={ClipboardList}
        title="Bill of materials"
        subtitle="One line is badly designed. The design check knows which."
        onPress={() => navigation.navigate('Bom', MAP_ADDRESS)}
      />
      <Row
        icon={QrCode}
        title="Share code"
        subtitle="Pass the map to another phone"
        onPress={() => navigation.navigate('ShareMap', MAP_ADDRESS)}
      />
      <CopyButton document={document} />

      <SugarhouseTiles />
      <Text variant="caption">
        No such sugarbush exists. One simulated season makes every figure here: weather drives the sap, sap
        fills the tanks, and each load is boiled into barrels. None of it is stored with your records or
        synced.
      </Text>
    </>
  );
}

/** The first screen of the sample's read-only stack. */
export function SampleHome(): ReactElement {
  const document = useMapDocument(SAMPLE_MAP_ID);
  return (
    <Screen title={SAMPLE_NAME} testID="sample-home">
      {document ? <Contents document={document} /> : <RecordsLoading />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.primary },
});
