import { EMPTY_SCENE, sceneOf } from '@sugarhouse/client/maps/scene';
import { useSiteMap } from '@sugarhouse/client/monitoring/queries';
import type { LiveSite, SiteSource } from '@sugarhouse/client/monitoring/siteSource';
import { conditionInk, vacuumScene } from '@sugarhouse/client/monitoring/vacuumScene';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { OWN_TERRAIN_PATH, TerrainPathContext } from '@sugarhouse/client/terrain/device';
import { SENSOR_MEASURES, type Sensor } from '@sugarhouse/core/monitoring/site';
import type { LineCondition, SiteStatus } from '@sugarhouse/core/monitoring/siteStatus';
import { CONDITION_NAMES, formatReading } from '@sugarhouse/core/monitoring/wording';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapCanvas } from '@/components/map/MapCanvas';
import { EmptyState, QueryLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { radii, space } from '@/constants/theme';
import { Legend } from './Legend';
import { VerdictChip } from './VerdictChip';

const KEYED_CONDITIONS: LineCondition[] = ['tight', 'weak', 'leak', 'frozen', 'stale'];
const LEGEND = KEYED_CONDITIONS.map((condition) => ({
  label: CONDITION_NAMES[condition],
  color: conditionInk(condition),
}));
const PADDING = { top: 16, right: 20, bottom: 20, left: 20 };

interface Props {
  source: SiteSource;
  site: LiveSite;
  status: SiteStatus;
  onOpen: (sensor: Sensor) => void;
}

export function VacuumMap({ source, site, status, onOpen }: Props): ReactElement {
  const system = useUnits();
  const query = useSiteMap(source, site.id);
  const document = query.data;
  const plain = useMemo(() => (document ? sceneOf({ ...document, areas: [] }) : EMPTY_SCENE), [document]);
  const scene = useMemo(() => vacuumScene(plain, status, system), [plain, status, system]);

  if (document === undefined) return <QueryLoading query={query} />;
  if (document === null)
    return (
      <EmptyState icon={MapIcon} title="No map for this site" message="Its readings and charts still work." />
    );

  const openSensorAt = (id: string | null): void => {
    const sensor = site.sensors.find(({ lineId, pinId }) => id !== null && (lineId === id || pinId === id));
    if (sensor) onOpen(sensor);
  };
  const { pump } = status;
  const watchesLines = site.sensors.some(({ lineId }) => lineId);
  return (
    <View style={styles.view}>
      <View style={styles.summary}>
        <VerdictChip status={status} />
        {watchesLines && (
          <Text variant="label">
            {pump && !pump.stale
              ? `Pump ${formatReading(pump.value, 'vacuum', system)}`
              : SENSOR_MEASURES.vacuum[system].symbol}
          </Text>
        )}
      </View>
      <TerrainPathContext value={source.terrainPath ?? OWN_TERRAIN_PATH}>
        <MapCanvas
          map={document.map}
          scene={scene}
          padding={PADDING}
          onSelect={openSensorAt}
          style={styles.map}
        />
      </TerrainPathContext>
      {watchesLines && <Legend entries={LEGEND} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, gap: space.sm },
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  map: { minHeight: 260, borderRadius: radii.card },
});
