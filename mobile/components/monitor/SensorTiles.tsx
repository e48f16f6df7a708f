import { useUnits } from '@sugarhouse/client/state/hooks';
import type { Sensor } from '@sugarhouse/core/monitoring/site';
import { FREEZING_F, isNearlyFull, type SensorStatus } from '@sugarhouse/core/monitoring/siteStatus';
import { formatFreshness, formatReading } from '@sugarhouse/core/monitoring/wording';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cardShadow, colors, radii, space, tones } from '@/constants/theme';

function Gauge({ status }: { status: SensorStatus }): ReactElement {
  const { sensor, value, stale } = status;
  if (sensor.kind === 'temperature') {
    const freezing = value !== null && value <= FREEZING_F;
    const Glyph = freezing ? Snowflake : Thermometer;
    return <Glyph size={16} color={freezing ? tones.info.text : colors.syrup} />;
  }
  const color = stale ? colors.inputBorder : isNearlyFull(status) ? tones.danger.text : tones.info.text;
  return (
    <View style={styles.tank}>
      <View style={{ height: `${Math.min(100, Math.max(0, value ?? 0))}%`, backgroundColor: color }} />
    </View>
  );
}

interface Props {
  statuses: readonly SensorStatus[];
  onOpen: (sensor: Sensor) => void;
}

const TILE_WIDTH = 100;

/** Tanks and thermometers, three across, or fewer where the text is large. */
export function SensorTiles({ statuses, onOpen }: Props): ReactElement {
  const system = useUnits();
  const minWidth = TILE_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <View style={styles.tiles}>
      {statuses.map((status) => {
        const { sensor, value, stale } = status;
        return (
          <Touchable
            key={sensor.id}
            onPress={() => onOpen(sensor)}
            style={[styles.tile, { minWidth }]}
            testID="sensor-tile"
          >
            <View style={styles.top}>
              <Text variant="figure" style={styles.figure} color={stale ? colors.muted : colors.ink}>
                {formatReading(value, sensor.kind, system)}
              </Text>
              <Gauge status={status} />
            </View>
            <Text variant="chip" style={styles.name}>
              {sensor.name}
            </Text>
            <Text variant="chip" color={stale ? tones.warning.text : colors.muted}>
              {formatFreshness(status)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    ...cardShadow,
  },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  figure: { flexShrink: 1 },
  name: { flexGrow: 1 },
  tank: {
    width: 16,
    height: 24,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
});
