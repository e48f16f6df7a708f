import { useUnits } from '@sugarhouse/client/state/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useSeasonFigures, type SeasonFigures } from '@sugarhouse/client/stats/hooks';
import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import { formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS, POUNDS } from '@sugarhouse/core/units/measures';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Drill from 'lucide-react-native/icons/drill';
import { useState, type ReactElement } from 'react';
import { behindAccount } from '@/components/log/behindAccount';
import { SeasonPicker } from '@/components/log/SeasonPicker';
import { DailySapCard } from '@/components/stats/DailySapCard';
import { GradesCard } from '@/components/stats/GradesCard';
import { SeasonTiles } from '@/components/stats/SeasonTiles';
import { TapCountSheet } from '@/components/stats/TapCountSheet';
import { YearsCard } from '@/components/stats/YearsCard';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, RecordsLoading } from '@/components/ui/States';

function StatsScreen(): ReactElement {
  const { year, seasonId } = useSeason();
  const figures = useSeasonFigures(seasonId);
  return (
    <Screen title="Stats" actions={<SeasonPicker />}>
      {figures ? <Season key={year} year={year} figures={figures} /> : <RecordsLoading />}
    </Screen>
  );
}

function Season({ year, figures }: { year: number; figures: SeasonFigures }): ReactElement {
  const units = useUnits();
  const isReadOnly = useIsReadOnly();
  const [isEditingTaps, setEditingTaps] = useState(false);
  const { syrup, byGrade, days, season } = figures;
  return (
    <>
      <HeroCard
        label={`Syrup made in ${year}`}
        figure={formatMeasure(syrup.gallons, GALLONS, units)}
        caption={`${formatCount(syrup.barrelCount, 'barrel')} · ${formatMeasure(syrup.netLb, POUNDS, units)} net`}
        testID="stat-syrup"
      />
      <SeasonTiles figures={figures} />
      <Row
        icon={Drill}
        title={season?.tapCount ? formatCount(season.tapCount, 'tap') : 'Set the tap count'}
        subtitle={season?.tapCount ? 'Your own, this season' : 'To see the yield of each tap'}
        onPress={isReadOnly ? undefined : () => setEditingTaps(true)}
      />
      {days.length > 0 ? (
        <DailySapCard days={days} />
      ) : (
        <Card>
          <EmptyState
            icon={ChartColumn}
            title={`No sap in ${year} yet`}
            message="Add a load in the log, and each day’s run is charted here."
          />
        </Card>
      )}
      {byGrade.length > 0 && <GradesCard byGrade={byGrade} />}
      <YearsCard year={year} />
      {isEditingTaps && <TapCountSheet year={year} season={season} onClose={() => setEditingTaps(false)} />}
    </>
  );
}

export default behindAccount('Stats', StatsScreen);
