import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, IS_TEXT_LARGE, radii, space, tones, type Icon } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: colors.primary, border: colors.primary, text: colors.onPrimary },
  outline: { ground: colors.card, border: colors.inputBorder, text: colors.primary },
  quiet: { ground: 'transparent', border: 'transparent', text: colors.primary },
  danger: { ground: tones.danger.text, border: tones.danger.text, text: colors.onPrimary },
  quietDanger: { ground: 'transparent', border: 'transparent', text: tones.danger.text },
  /** On the green hero card. */
  accent: { ground: colors.accent, border: colors.accent, text: colors.overlay },
};
export type ButtonLook = keyof typeof LOOKS;

interface Props {
  label: string;
  onPress: () => void;
  look?: ButtonLook;
  icon?: Icon;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  /** Its share of a `ButtonRow`. */
  grow?: number;
  /** Read aloud in place of the label, where the label alone says too little. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon: Glyph,
  busy,
  disabled,
  grow,
  spokenLabel,
  style,
}: Props): ReactElement {
  const { ground, border, text } = LOOKS[look];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        { backgroundColor: ground, borderColor: border },
        grow !== undefined && { flexGrow: grow },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        Glyph && !IS_TEXT_LARGE && <Glyph size={20} color={text} />
      )}
      <Text variant="strong" color={text} center maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which wrap when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control + 2,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
