import { useBalances } from '@sugarhouse/client/log/useBalances';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useSeasonFigures, type SeasonFigures } from '@sugarhouse/client/stats/hooks';
import { seasonTiles } from '@sugarhouse/client/stats/seasonTiles';
import { formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS, POUNDS } from '@sugarhouse/core/units/measures';
import { Barrel, ChartColumn, Droplet, Gauge, HandCoins, TreeDeciduous, Trees } from 'lucide-react';
import type { ReactElement } from 'react';
import { Page, Toolbar } from '@/components/layout/Page';
import { NoRows } from '@/components/log/tableParts';
import { DailySapCard } from '@/components/season/DailySapCard';
import { GradesCard } from '@/components/season/GradesCard';
import { SeasonSelect } from '@/components/season/SeasonSelect';
import { TapCountButton } from '@/components/season/TapCountButton';
import { YearsCard } from '@/components/season/YearsCard';
import { StatTile } from '@/components/ui/StatTile';
import { RecordsLoading } from '@/components/ui/States';

const ICONS = { sap: Droplet, brix: Gauge, 'per-tap': TreeDeciduous, 'own-per-tap': Trees, owed: HandCoins };

function Totals({ figures }: { figures: SeasonFigures }): ReactElement {
  const units = useUnits();
  const tiles = seasonTiles(figures, useBalances(), units);
  const { gallons, barrelCount, netLb } = figures.syrup;
  return (
    <div
      className={`grid gap-4 @lg:grid-cols-2 ${tiles.length > 3 ? '@4xl:grid-cols-3' : '@5xl:grid-cols-4'}`}
    >
      <StatTile
        icon={Barrel}
        tone="warning"
        label="Syrup"
        value={formatMeasure(gallons, GALLONS, units)}
        caption={`${formatCount(barrelCount, 'barrel')} · ${formatMeasure(netLb, POUNDS, units)} net`}
        testId="stat-syrup"
      />
      {tiles.map(({ id, ...tile }) => (
        <StatTile key={id} {...tile} icon={ICONS[id]} testId={`stat-${id}`} />
      ))}
    </div>
  );
}

export default function SeasonPage(): ReactElement {
  const { year, seasonId } = useSeason();
  const figures = useSeasonFigures(seasonId);
  return (
    <Page title="Season">
      <Toolbar actions={figures && <TapCountButton year={year} season={figures.season} />}>
        <SeasonSelect />
      </Toolbar>
      {!figures ? (
        <RecordsLoading />
      ) : (
        <>
          <Totals figures={figures} />
          {figures.days.length > 0 ? (
            <DailySapCard days={figures.days} />
          ) : (
            <div className="panel">
              <NoRows icon={ChartColumn} noun="sap" scope={String(year)} />
            </div>
          )}
          <div className="grid gap-5 @4xl:grid-cols-[2fr_1fr]">
            <YearsCard year={year} />
            <GradesCard byGrade={figures.byGrade} />
          </div>
        </>
      )}
    </Page>
  );
}
