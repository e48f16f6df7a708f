import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';
import { colors, radii, space, textWidth, tones, typeStyles } from '@/constants/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Questions a value that is allowed. */
  warning?: string;
  error?: string;
  /** Shares a `FieldRow` with its neighbours. */
  grow?: boolean;
}

/** A label above any control, and its message below. */
export function Field({
  label,
  hint,
  warning,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, grow && styles.grow]}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" color={tones.danger.text}>
          {error}
        </Text>
      ) : null}
      {!error && warning ? (
        <Text aria-live="polite" variant="label" color={tones.warning.text}>
          {warning}
        </Text>
      ) : null}
      {!error && !warning && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export const inputBox: ViewStyle = {
  minHeight: 54,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingHorizontal: space.md,
  borderRadius: radii.control,
  borderWidth: 1.5,
  borderColor: colors.inputBorder,
  backgroundColor: colors.input,
};

export const MAX_INPUT_SCALE = 1.5;

// Under 16 px, Safari zooms the page when a field takes focus.
export const inputText: TextStyle = {
  fontFamily: typeStyles.body.fontFamily,
  fontSize: 17,
  color: colors.ink,
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  grow: { flexGrow: 1, flexBasis: textWidth(120) },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
