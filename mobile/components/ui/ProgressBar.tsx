import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ label, fraction, color = colors.primary }: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: 'rgba(138, 145, 158, 0.28)' },
});
