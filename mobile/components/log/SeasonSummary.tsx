import { useBalances } from '@sugarhouse/client/log/useBalances';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import { formatBrix } from '@sugarhouse/core/log/arithmetic';
import { totalOwedCents } from '@sugarhouse/core/log/balances';
import type { Daybook } from '@sugarhouse/core/log/daybook';
import { formatCents, formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS } from '@sugarhouse/core/units/measures';
import Barrel from 'lucide-react-native/icons/barrel';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/HeroCard';
import { useNav } from '@/navigation/hooks';
import { Shortcuts } from './Shortcuts';

/** The top of the log. Only the total owed needs the other seasons, so it fills in once they have been read. */
export function SeasonSummary({ daybook, today }: { daybook: Daybook; today: string | null }): ReactElement {
  const navigation = useNav();
  const isReadOnly = useIsReadOnly();
  const units = useUnits();
  const { year } = useSeason();
  const balances = useBalances();
  const { days, totals } = daybook;
  const todayGallons = days.find(({ day }) => day === today)?.totals.gallons ?? 0;
  return (
    <>
      <HeroCard
        testID="season-summary"
        label={`Sap in ${year} · ${formatCount(totals.loadCount, 'load')}`}
        figure={formatMeasure(totals.gallons, GALLONS, units)}
        caption={
          totals.averageBrix === null ? undefined : `${formatBrix(totals.averageBrix)} Brix on average`
        }
        facts={[
          today
            ? { label: 'Today', value: formatMeasure(todayGallons, GALLONS, units) }
            : { label: 'Days with sap', value: String(days.length) },
          { label: 'Total owed', value: balances ? formatCents(totalOwedCents(balances)) : '…' },
        ]}
      />
      <Shortcuts
        items={[
          { label: 'Suppliers', icon: Users, onPress: () => navigation.navigate('Suppliers') },
          { label: 'Barrels', icon: Barrel, onPress: () => navigation.navigate('Barrels') },
          { label: 'Stats', icon: ChartColumn, onPress: () => navigation.navigate('Stats') },
          !isReadOnly && { label: 'Export', icon: Download, onPress: () => navigation.navigate('Export') },
        ]}
      />
    </>
  );
}
