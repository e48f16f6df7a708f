import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';

export function Legend({ entries }: { entries: readonly { label: string; color: string }[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="chip" color={colors.muted}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 12, height: 8, borderRadius: 3 },
});
