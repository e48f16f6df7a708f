import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cardShadow, colors, IS_TEXT_LARGE, radii, space, type Icon } from '@/constants/theme';

interface Shortcut {
  label: string;
  spokenLabel?: string;
  icon: Icon;
  onPress: () => void;
}

/** A row of small tiles under a hero card. It wraps when the text is large. */
export function Shortcuts({ items }: { items: readonly (Shortcut | false)[] }): ReactElement {
  return (
    <View style={styles.row}>
      {items
        .filter((item) => item !== false)
        .map(({ label, spokenLabel, icon: Glyph, onPress }) => (
          <Touchable key={label} aria-label={spokenLabel ?? label} onPress={onPress} style={styles.tile}>
            <Glyph size={22} color={colors.primary} />
            <Text variant="label" color={colors.ink} center>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: IS_TEXT_LARGE ? '48%' : 72,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    ...cardShadow,
  },
});
