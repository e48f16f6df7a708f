import { useUnits } from '@sugarhouse/client/state/hooks';
import { describeBestRun } from '@sugarhouse/client/stats/seasonTiles';
import { formatBrix } from '@sugarhouse/core/log/arithmetic';
import type { SapDay } from '@sugarhouse/core/log/stats/dailySap';
import { formatDay } from '@sugarhouse/core/units/dates';
import { formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS, toShown } from '@sugarhouse/core/units/measures';
import { useState, type ReactElement } from 'react';
import { DayChart } from '@/components/charts/DayChart';
import { DayReadout } from '@/components/charts/DayReadout';
import { skiaView } from '@/components/charts/skiaView';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

const DayBars = skiaView('DayBars');

/** `days` holds at least one day. */
export function DailySapCard({ days }: { days: readonly SapDay[] }): ReactElement {
  const units = useUnits();
  const [touchedDay, setTouchedDay] = useState<string>();
  const touched = days.findIndex(({ day }) => day === touchedDay);
  const chosen = touched === -1 ? days.length - 1 : touched;
  const choose = (index: number): void => setTouchedDay(days[index]?.day);
  const { day, gallons, loadCount, averageBrix } = days[chosen]!;
  const values = days.map((each) => toShown(each.gallons, GALLONS[units]));
  const bestRun = describeBestRun(days, units);
  const detail = [
    formatDay(day, 'EEE, MMM d'),
    formatCount(loadCount, 'load'),
    averageBrix && `${formatBrix(averageBrix)} Brix`,
  ];

  return (
    <Card title="Daily sap" action={<Text variant="caption">{GALLONS[units].symbol} a day</Text>}>
      <DayReadout
        subject="Daily sap"
        dayCount={days.length}
        chosen={chosen}
        onChoose={choose}
        testID="daily-readout"
      >
        <Text variant="figure">{formatMeasure(gallons, GALLONS, units)}</Text>
        <Text variant="caption" center>
          {detail.filter(Boolean).join(' · ')}
        </Text>
      </DayReadout>
      <DayChart
        label={`Bar chart of daily sap. ${bestRun}.`}
        days={days.map((each) => each.day)}
        maxValue={Math.max(...values)}
        chosen={chosen}
        onChoose={choose}
        testID="daily-chart"
      >
        {(plot) => <DayBars plot={plot} values={values} color={colors.primary} chosenColor={colors.syrup} />}
      </DayChart>
      <Text variant="caption">{bestRun}. Touch the chart to read a day.</Text>
    </Card>
  );
}
