import { useDaybook } from '@sugarhouse/client/log/useDaybook';
import { useNow } from '@sugarhouse/client/log/useNow';
import { useSupplierNamer } from '@sugarhouse/client/log/useSuppliers';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import type { Daybook, LogDay } from '@sugarhouse/core/log/daybook';
import { NO_SAP } from '@sugarhouse/core/log/sapTotals';
import type { Load } from '@sugarhouse/core/records/load';
import { seasonYearOf } from '@sugarhouse/core/records/season';
import { formatDay, toLocalDate } from '@sugarhouse/core/units/dates';
import Droplets from 'lucide-react-native/icons/droplets';
import { useMemo, type ReactElement } from 'react';
import { SignInAgainBanner } from '@/components/account/SignInAgainBanner';
import { behindAccount } from '@/components/log/behindAccount';
import { DayHeading } from '@/components/log/DayHeading';
import { LoadRow } from '@/components/log/LoadRow';
import { ReceiptOffer } from '@/components/log/ReceiptOffer';
import { SeasonPicker } from '@/components/log/SeasonPicker';
import { SeasonSummary } from '@/components/log/SeasonSummary';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ListScreen } from '@/components/ui/Screen';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { useNav } from '@/navigation/hooks';

/** Each day's heading, then its loads. Today has a heading even before its first load. */
function listRows({ days }: Daybook, today: string | null): (LogDay | Load)[] {
  const lacksToday = today !== null && days[0] !== undefined && days[0].day < today;
  const rows: (LogDay | Load)[] = lacksToday ? [{ day: today, loads: [], totals: NO_SAP }] : [];
  return rows.concat(...days.flatMap((day) => [day, day.loads]));
}

function LogHomeScreen(): ReactElement {
  const navigation = useNav();
  const isReadOnly = useIsReadOnly();
  const { year, seasonId } = useSeason();
  const daybook = useDaybook(seasonId);
  const nameOf = useSupplierNamer();
  const date = toLocalDate(useNow());
  const today = !isReadOnly && seasonYearOf(date) === year ? date : null;
  const rows = useMemo(() => (daybook ? listRows(daybook, today) : []), [daybook, today]);

  return (
    <ListScreen
      testID="log-home"
      title="Log"
      eyebrow={isReadOnly ? undefined : formatDay(date, 'EEE, MMM d')}
      actions={
        <>
          <SeasonPicker />
          <SyncBadge />
        </>
      }
      items={rows}
      keyOf={(row) => ('day' in row ? row.day : row.id)}
      renderItem={({ item }) =>
        'day' in item ? (
          <DayHeading logDay={item} isToday={item.day === today} />
        ) : (
          <LoadRow load={item} supplierName={nameOf(item.supplierId)} />
        )
      }
      empty={
        daybook ? (
          <EmptyState
            icon={Droplets}
            title={`No loads in ${year}${today ? ' yet' : ''}`}
            message={
              isReadOnly ? undefined : 'Tap + Load when sap comes in. It saves with or without signal.'
            }
          />
        ) : (
          <RecordsLoading />
        )
      }
      footer={
        isReadOnly ? undefined : (
          <ButtonRow>
            <ReceiptOffer />
            <Button label="+ Load" grow={1} onPress={() => navigation.navigate('AddLoad')} />
          </ButtonRow>
        )
      }
    >
      {!isReadOnly && <SignInAgainBanner />}
      {daybook && <SeasonSummary daybook={daybook} today={today} />}
    </ListScreen>
  );
}

export default behindAccount('Log', LogHomeScreen);
