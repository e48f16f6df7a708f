import type { NumberField } from '@sugarhouse/client/state/useNumberField';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useRescuedText } from '@/components/crash/unsavedWork';
import { colors, tones, typeStyles } from '@/constants/theme';
import { sized } from '@/services/textSize';
import { Field, inputBox, inputText, MAX_INPUT_SCALE, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { makeWayForTyping } from './overlays';
import { Text } from './Text';

interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** A unit after the text. */
  suffix?: string;
  /** Figures that are read at arm's length. */
  large?: boolean;
}

function Input({
  suffix,
  large,
  isInvalid,
  before,
  after,
  onFocus,
  onBlur,
  ...props
}: InputProps & { isInvalid?: boolean; before?: ReactNode; after?: ReactNode }): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[inputBox, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {before}
      <TextInput
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={MAX_INPUT_SCALE}
        aria-invalid={isInvalid}
        onFocus={(event) => {
          setFocused(true);
          makeWayForTyping();
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={sized(
          [inputText, styles.input, large && styles.large, props.multiline && styles.multiline],
          MAX_INPUT_SCALE,
        )}
        {...props}
      />
      {suffix ? <Text variant="label">{suffix}</Text> : null}
      {after}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, warning, error, grow, ...input }: TextFieldProps): ReactElement {
  // A password field sets secureTextEntry even while its text is shown.
  useRescuedText(label, input.secureTextEntry === undefined ? input.value : undefined);
  return (
    <Field {...{ label, hint, warning, error, grow }}>
      <Input aria-label={label} isInvalid={Boolean(error)} {...input} />
    </Field>
  );
}

interface NumberProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** From `useNumberField`, or any object of that shape. */
  field: Pick<NumberField, 'text' | 'setText' | 'unit' | 'error'>;
  /** The decimal keypad has no minus key. */
  signed?: boolean;
}

export function NumberInput({ field, error, signed, ...props }: NumberProps): ReactElement {
  const signedKeypad = Platform.select<TextInputProps['keyboardType']>({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'default',
  });
  return (
    <TextField
      keyboardType={signed ? signedKeypad : 'decimal-pad'}
      autoComplete="off"
      value={field.text}
      onChangeText={field.setText}
      suffix={field.unit}
      error={field.error ?? error}
      {...props}
    />
  );
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...props
}: InputProps & { label: string; value: string; onChangeText: (text: string) => void }): ReactElement {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      before={<Search size={20} color={colors.muted} />}
      after={
        value !== '' && (
          <IconButton icon={X} label="Clear search" look="quiet" onPress={() => onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: 51, outlineWidth: 0, outlineStyle: 'solid' },
  large: { fontFamily: typeStyles.figure.fontFamily, fontSize: 32, minHeight: 60 },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1.5px ${colors.primary}`,
  },
  invalid: { borderColor: tones.danger.text },
});
