import { useUnits } from '@sugarhouse/client/state/hooks';
import type { LogDay } from '@sugarhouse/core/log/daybook';
import { formatDay } from '@sugarhouse/core/units/dates';
import { formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS } from '@sugarhouse/core/units/measures';
import { memo, type ReactElement } from 'react';
import { SectionTitle } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export const DayHeading = memo(function DayHeading({
  logDay,
  isToday,
}: {
  logDay: LogDay;
  isToday: boolean;
}): ReactElement {
  const { loadCount, gallons } = logDay.totals;
  const volume = formatMeasure(gallons, GALLONS, useUnits());
  return (
    <SectionTitle
      title={isToday ? 'Today' : formatDay(logDay.day, 'EEE, MMM d')}
      action={
        <Text variant="label">
          {loadCount === 0 ? 'No loads yet' : `${formatCount(loadCount, 'load')} · ${volume}`}
        </Text>
      }
    />
  );
});
