import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Field, inputBox, inputText, MAX_INPUT_SCALE, type FieldProps } from './Field';
import type { Option } from './Segmented';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListProps<Value> {
  options: readonly (Option<Value> & { detail?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Options with the chosen one ticked, for a sheet. */
export function OptionList<Value>({ options, value, onChange }: ListProps<Value>): ReactNode {
  return options.map((option) => {
    const isChosen = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={isChosen}
        onPress={() => onChange(option.value)}
        style={[styles.option, isChosen && styles.chosen]}
      >
        <Text variant="strong" style={styles.words}>
          {option.label}
          {option.detail ? <Text variant="caption">{`\n${option.detail}`}</Text> : null}
        </Text>
        {isChosen && <Check size={20} color={colors.primary} />}
      </Touchable>
    );
  });
}

interface ButtonProps extends FieldProps {
  shown: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A field that shows its value and opens something to change it. */
export function ButtonField({ shown, onPress, disabled, ...field }: ButtonProps): ReactElement {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={onPress}
        disabled={disabled}
        style={inputBox}
      >
        <Text maxFontSizeMultiplier={MAX_INPUT_SCALE} style={[inputText, styles.words]}>
          {shown}
        </Text>
        <ChevronDown size={20} color={colors.muted} />
      </Touchable>
    </Field>
  );
}

interface PickerProps<Value> extends FieldProps, ListProps<Value> {
  placeholder?: string;
  disabled?: boolean;
  /** Under the list, such as a button that adds an option. */
  footer?: (close: () => void) => ReactNode;
}

export function PickerField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  footer,
  ...field
}: PickerProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <ButtonField
        {...field}
        shown={options.find((option) => option.value === value)?.label ?? placeholder}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={close} footer={footer?.(close)}>
          <OptionList
            options={options}
            value={value}
            onChange={(chosen) => {
              close();
              onChange(chosen);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  chosen: { backgroundColor: colors.tint },
  words: { flex: 1 },
});
