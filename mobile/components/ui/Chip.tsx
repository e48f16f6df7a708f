import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, tones, type Icon, type Tone } from '@/constants/theme';
import { Text } from './Text';

export function Chip({
  label,
  tone = 'neutral',
  icon: Glyph,
}: {
  label: string;
  tone?: Tone;
  icon?: Icon;
}): ReactElement {
  const { text, ground } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: ground }]}>
      {Glyph && <Glyph size={13} color={text} strokeWidth={2.5} />}
      <Text variant="chip" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
