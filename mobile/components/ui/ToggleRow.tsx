import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, since the platforms' own are too small for a glove. */
export function ToggleRow({ label, hint, value, onChange, disabled }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.on, disabled && styles.locked]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Only the switch dims when it is disabled, since the words still say what is set.
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, opacity: 1 },
  words: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: 16, backgroundColor: colors.inputBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  locked: { opacity: 0.4 },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.card },
});
