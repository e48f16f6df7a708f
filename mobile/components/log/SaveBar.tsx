import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/theme';

interface Props {
  figure: string;
  caption: string;
  onSave: () => void;
  isBusy: boolean;
}

/** A form's result beside its Save button. Pinned in the footer, it stays in sight above the keypad. */
export function SaveBar({ figure, caption, onSave, isBusy }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" testID="form-result" style={styles.result}>
        <Text variant="heroFigure" color={colors.onPrimary} maxFontSizeMultiplier={1.2} style={styles.figure}>
          {figure}
        </Text>
        <Text variant="caption" color={colors.onPrimaryMuted} maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
      </View>
      <Button label="Save" look="accent" busy={isBusy} onPress={onSave} style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 10,
    paddingLeft: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  result: { flex: 1 },
  figure: { fontSize: 34, lineHeight: 38 },
  save: { minWidth: 100, minHeight: 60 },
});
