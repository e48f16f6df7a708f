import { useUnits } from '@sugarhouse/client/state/hooks';
import { describeShading } from '@sugarhouse/client/terrain/wording';
import { SLOPE_TINTS } from '@sugarhouse/core/terrain/style';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radii, space } from '@/constants/theme';

export function TerrainLegend({ zoom }: { zoom: number }): ReactElement {
  const units = useUnits();
  return (
    <View style={styles.legend}>
      <Text variant="section">Slope</Text>
      <View style={styles.ramp}>
        {SLOPE_TINTS.map(({ gradePct, color }) => (
          <View key={gradePct} style={[styles.step, { backgroundColor: `rgb(${color.join()})` }]}>
            <Text variant="chip" center>{`${gradePct} %`}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption">{describeShading(zoom, units)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.sm },
  ramp: { flexDirection: 'row', borderRadius: radii.chip, overflow: 'hidden' },
  step: { flex: 1, paddingVertical: space.md },
});
