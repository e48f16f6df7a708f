import { useUnits } from '@sugarhouse/client/state/hooks';
import { isAccurate, signalBars, type Fix } from '@sugarhouse/core/maps/walk';
import { formatLength } from '@sugarhouse/core/maps/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii, space, tones } from '@/constants/theme';

export function GpsSignal({ fix }: { fix: Fix | null }): ReactElement {
  const units = useUnits();
  const accuracyM = fix?.accuracyM ?? null;
  const bars = signalBars(accuracyM);
  const { text, ground } = fix && isAccurate(fix) ? tones.success : tones.warning;
  return (
    <View accessible testID="gps-signal" style={[styles.chip, { backgroundColor: ground }]}>
      <View style={styles.bars}>
        {[1, 2, 3, 4].map((bar) => (
          <View
            key={bar}
            style={[
              styles.bar,
              { height: 2 + bar * 3, borderColor: text, backgroundColor: bar <= bars ? text : colors.card },
            ]}
          />
        ))}
      </View>
      <Text variant="label" color={text}>
        {accuracyM === null ? 'Finding GPS…' : `GPS ±${formatLength(accuracyM, units)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.chip,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1, borderWidth: 1 },
});
