import { useUnits } from '@sugarhouse/client/state/hooks';
import { useYearComparison } from '@sugarhouse/client/stats/hooks';
import { seasonCurves } from '@sugarhouse/client/stats/seasonCurves';
import type { YearComparison } from '@sugarhouse/core/log/stats/yearComparison';
import { formatDay } from '@sugarhouse/core/units/dates';
import { formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS } from '@sugarhouse/core/units/measures';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayChart } from '@/components/charts/DayChart';
import { DayReadout } from '@/components/charts/DayReadout';
import { skiaView } from '@/components/charts/skiaView';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { RecordsLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, space } from '@/constants/theme';

const DayCurves = skiaView('DayCurves');

const SUBJECTS = [
  { value: 'load', label: 'Sap' },
  { value: 'barrel', label: 'Syrup' },
] as const;

export function YearsCard({ year }: { year: number }): ReactElement {
  const [kind, setKind] = useState<'load' | 'barrel'>('load');
  const comparison = useYearComparison(kind);
  return (
    <Card title="Year comparison" testID="years">
      <Segmented label="Compare" options={SUBJECTS} value={kind} onChange={setKind} />
      {!comparison && <RecordsLoading />}
      {comparison?.curves.length === 0 && (
        <Text color={colors.muted}>No season has any {kind === 'load' ? 'loads' : 'barrels'} yet.</Text>
      )}
      {comparison && comparison.curves.length > 0 && <Curves comparison={comparison} mainYear={year} />}
    </Card>
  );
}

function Curves({
  comparison: { days, curves },
  mainYear,
}: {
  comparison: YearComparison;
  mainYear: number;
}): ReactElement {
  const units = useUnits();
  const [touchedDay, setTouchedDay] = useState('');
  const [ticked, setTicked] = useState<Record<number, boolean>>({});
  const mainLength = curves.find(({ year }) => year === mainYear)?.totals.length ?? days.length;
  const chosen = days.includes(touchedDay) ? days.indexOf(touchedDay) : mainLength - 1;
  const choose = (index: number): void => setTouchedDay(days[index] ?? '');

  const seasons = seasonCurves(curves, mainYear, ticked, units);
  // The viewed season is drawn last, on top.
  const drawn = seasons.filter(({ isDrawn }) => isDrawn).sort((a, b) => Number(a.isMain) - Number(b.isMain));

  return (
    <>
      <DayChart
        label="Running totals of each season, lined up by date. The figures follow."
        days={days}
        maxValue={Math.max(0, ...drawn.map(({ values }) => values.at(-1) ?? 0))}
        chosen={chosen}
        onChoose={choose}
        testID="years-chart"
      >
        {(plot) => <DayCurves plot={plot} curves={drawn} />}
      </DayChart>
      <DayReadout subject="Year comparison" dayCount={days.length} chosen={chosen} onChoose={choose}>
        <Text variant="strong">Total by {formatDay(days[chosen]!, 'MMM d')}</Text>
      </DayReadout>
      <View>
        {seasons.map(({ year, totals, color, isDrawn }) => (
          <Touchable
            key={year}
            role="checkbox"
            aria-checked={isDrawn}
            onPress={() => setTicked({ ...ticked, [year]: !isDrawn })}
            style={styles.season}
          >
            <View style={[styles.swatch, { borderColor: color }, isDrawn && { backgroundColor: color }]}>
              {isDrawn && <Check size={16} color={colors.onPrimary} strokeWidth={3} />}
            </View>
            <Text variant="strong" style={styles.year}>
              {year}
            </Text>
            <Text variant={totals[chosen] === undefined ? 'caption' : 'strong'}>
              {totals[chosen] === undefined ? 'Still to come' : formatMeasure(totals[chosen], GALLONS, units)}
            </Text>
          </Touchable>
        ))}
      </View>
      {curves.length === 1 && (
        <Text variant="caption">Other seasons appear here once they are logged or imported.</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  season: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  swatch: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.chip,
  },
  year: { flex: 1 },
});
