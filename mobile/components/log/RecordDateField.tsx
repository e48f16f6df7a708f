import { useSeason } from '@sugarhouse/client/state/useSeason';
import { seasonYearOf } from '@sugarhouse/core/records/season';
import { dayOf, toLocalDate } from '@sugarhouse/core/units/dates';
import type { ReactElement } from 'react';
import { DateField } from '@/components/ui/DateField';
import type { DateFieldProps } from '@/components/ui/dateFieldProps';

/** The date of a load or payment. It says when that puts the record in another season, or in the future. */
export function RecordDateField(props: DateFieldProps): ReactElement {
  const { year } = useSeason();
  const { value } = props;
  return (
    <DateField
      {...props}
      hint={
        value && seasonYearOf(value) !== year ? `Counts in the ${seasonYearOf(value)} season.` : undefined
      }
      warning={dayOf(value) > toLocalDate(new Date()) ? 'This date is in the future.' : undefined}
    />
  );
}
