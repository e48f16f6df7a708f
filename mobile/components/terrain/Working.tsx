import { formatNumber } from '@sugarhouse/core/units/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

/** A long transfer, with a way out. */
export function Working({
  label,
  fraction,
  onStop,
}: {
  label: string;
  fraction: number;
  onStop: () => void;
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="label">{`${label}… ${formatNumber(Math.floor(fraction * 100))} %`}</Text>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button label="Stop" look="outline" onPress={onStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  progress: { flex: 1, gap: space.sm },
});
