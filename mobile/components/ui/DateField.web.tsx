import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sized } from '@/services/textSize';
import type { DateFieldProps } from './dateFieldProps';
import { Field, inputBox, inputText } from './Field';

const INPUT = {
  // A date and time cannot wrap.
  ...StyleSheet.flatten(sized(inputText, 1.15)),
  flex: 1,
  minWidth: 0,
  minHeight: 51,
  border: 0,
  background: 'none',
} as CSSProperties;

export function DateField({ value, onChange, withTime, ...field }: DateFieldProps): ReactElement {
  return (
    <Field {...field}>
      <View style={inputBox}>
        <input
          aria-label={field.label}
          type={withTime ? 'datetime-local' : 'date'}
          value={value.slice(0, 16)}
          onChange={({ target }) =>
            onChange(withTime && target.value ? `${target.value.slice(0, 16)}:00` : target.value)
          }
          style={INPUT}
        />
      </View>
    </Field>
  );
}
