import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDay, formatDayAndTime, toLocalDate, toLocalDateTime } from '@sugarhouse/core/units/dates';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';
import { ButtonField } from './PickerField';

export function DateField({ value, onChange, withTime, ...field }: DateFieldProps): ReactElement {
  const date = parseISO(value);
  const report = (_event: unknown, chosen: Date): void =>
    onChange(withTime ? toLocalDateTime(chosen) : toLocalDate(chosen));

  if (Platform.OS === 'ios') {
    return (
      <Field {...field}>
        <DateTimePicker
          accessibilityLabel={field.label}
          value={date}
          mode={withTime ? 'datetime' : 'date'}
          accentColor={colors.primary}
          onValueChange={report}
          style={{ alignSelf: 'flex-start' }}
        />
      </Field>
    );
  }

  // Android has one dialog for the day and another for the time.
  const open = (): void =>
    DateTimePickerAndroid.open({
      value: date,
      mode: 'date',
      onValueChange: (event, day) => {
        report(event, day);
        if (withTime) DateTimePickerAndroid.open({ value: day, mode: 'time', onValueChange: report });
      },
    });
  return (
    <ButtonField {...field} shown={withTime ? formatDayAndTime(value) : formatDay(value)} onPress={open} />
  );
}
