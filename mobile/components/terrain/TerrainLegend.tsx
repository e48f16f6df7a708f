import { useUnits } from '@sugarhouse/client/state/hooks';
import { contourInterval, INDEX_EVERY, SLOPE_TINTS } from '@sugarhouse/core/terrain/style';
import { METRES } from '@sugarhouse/core/units/measures';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radii, space } from '@/constants/theme';

export function TerrainLegend({ zoom }: { zoom: number }): ReactElement {
  const units = useUnits();
  const interval = contourInterval(zoom, units);
  const { symbol } = METRES[units];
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
      <Text variant="caption">
        Blue ground is too flat for sap to run well.{' '}
        {interval
          ? `Contours at this zoom are ${interval} ${symbol} apart, and heavy every ${interval * INDEX_EVERY} ${symbol}.`
          : 'Zoom in for contours.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.sm },
  ramp: { flexDirection: 'row', borderRadius: radii.chip, overflow: 'hidden' },
  step: { flex: 1, paddingVertical: space.md },
});
