import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, radii, space, textWidth, type Icon, type Tone } from '@/constants/theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: Icon;
  label: string;
  value: string;
  caption?: string;
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
}

export function StatTile({ icon, label, value, caption, tone, onPress, testID }: Props): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame accessible style={styles.tile} testID={testID} {...(onPress && { onPress })}>
      <IconTile icon={icon} tone={tone} size={34} />
      <View>
        <Text variant="figure">{value}</Text>
        <Text variant="label">{label}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
    </Frame>
  );
}

/** Lays tiles out two across. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: textWidth(140),
    minWidth: '45%',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...cardShadow,
  },
});
