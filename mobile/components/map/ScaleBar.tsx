import { INK } from '@sugarhouse/client/maps/inks';
import { scaleBarOf, type Viewport } from '@sugarhouse/client/maps/viewport';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

export function ScaleBar({ viewport }: { viewport: Viewport }): ReactElement {
  const { label, widthPx } = scaleBarOf(viewport, useUnits());
  return (
    <View aria-hidden style={styles.scale}>
      <Text variant="chip" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View testID="scale-bar" style={[styles.bar, { width: widthPx }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a phone it stands above Google's logo, which must stay in sight.
  scale: {
    position: 'absolute',
    left: space.md,
    bottom: Platform.OS === 'web' ? space.md : 40,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: INK.text },
});
