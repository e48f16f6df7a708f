import { useBalances } from '@sugarhouse/client/log/useBalances';
import { useSuppliers } from '@sugarhouse/client/log/useSuppliers';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useIsReadOnly, useRecords } from '@sugarhouse/client/store/hooks';
import { NO_BALANCE, totalOwedCents } from '@sugarhouse/core/log/balances';
import { decodeRate, formatRate } from '@sugarhouse/core/log/rates';
import { sapTotalsBy, sumSapTotals } from '@sugarhouse/core/log/sapTotals';
import { matchingName, OWN_WOODS_NAME } from '@sugarhouse/core/log/suppliers';
import { OWN_WOODS_ID, type Supplier } from '@sugarhouse/core/records/supplier';
import { formatCents, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS } from '@sugarhouse/core/units/measures';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { behindAccount } from '@/components/log/behindAccount';
import { SeasonPicker } from '@/components/log/SeasonPicker';
import { SupplierRow } from '@/components/log/SupplierRow';
import { SupplierSheet } from '@/components/log/SupplierSheet';
import { Unopened } from '@/components/log/Unopened';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListScreen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { useNav, useParams } from '@/navigation/hooks';

const SEARCH_ABOVE = 8;

function SuppliersScreen(): ReactElement {
  const navigation = useNav();
  const isReadOnly = useIsReadOnly();
  const units = useUnits();
  const { year, seasonId } = useSeason();
  const suppliers = useSuppliers();
  const balances = useBalances();
  const loads = useRecords('load', seasonId);
  const seasonSap = useMemo(() => sapTotalsBy(loads ?? [], ({ supplierId }) => supplierId), [loads]);
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<{ supplier?: Supplier }>();
  const params = useParams<'Suppliers'>();
  const offeredRate = isReadOnly ? null : decodeRate(params.offeredRate ?? '');
  if (!suppliers || !balances || !loads) return <Unopened title="Suppliers" />;

  const volume = (gallons = 0): string => formatMeasure(gallons, GALLONS, units);
  const bought = sumSapTotals([...seasonSap].flatMap(([id, sap]) => (id === OWN_WOODS_ID ? [] : sap)));
  const dropOffer = (): void => navigation.setParams({ offeredRate: undefined });
  const open = (id: string): void => navigation.navigate('Supplier', { id });

  return (
    <ListScreen
      testID="suppliers"
      title="Suppliers"
      actions={<SeasonPicker />}
      items={matchingName(suppliers, search)}
      keyOf={({ id }) => id}
      renderItem={({ item }) => (
        <SupplierRow
          supplier={item}
          seasonVolume={volume(seasonSap.get(item.id)?.gallons)}
          balance={balances.get(item.id) ?? NO_BALANCE}
          onPress={() => (offeredRate ? setEditing({ supplier: item }) : open(item.id))}
        />
      )}
      empty={
        suppliers.length > 0 ? (
          <EmptyState icon={SearchX} title="No supplier has that name" />
        ) : (
          <EmptyState
            icon={Users}
            title="No suppliers yet"
            message="Add the people you buy sap from. Each load is then valued at their rate."
          />
        )
      }
      footer={
        isReadOnly ? undefined : (
          <Button label="New supplier" icon={UserPlus} onPress={() => setEditing({})} />
        )
      }
    >
      {offeredRate ? (
        <Banner
          message={`Choose who is paid ${formatRate(offeredRate)}, or add a new supplier.`}
          action={{ label: 'Cancel', onPress: dropOffer }}
        />
      ) : (
        <HeroCard
          testID="total-owed"
          label="Total owed"
          figure={formatCents(totalOwedCents(balances))}
          caption="Across all seasons"
          facts={[
            { label: `Bought in ${year}`, value: volume(bought.gallons) },
            { label: OWN_WOODS_NAME, value: volume(seasonSap.get(OWN_WOODS_ID)?.gallons) },
          ]}
        />
      )}
      {(suppliers.length > SEARCH_ABOVE || search !== '') && (
        <SearchField label="Search suppliers" value={search} onChangeText={setSearch} />
      )}
      {editing && (
        <SupplierSheet
          supplier={editing.supplier}
          offeredRate={offeredRate}
          suppliers={suppliers}
          onClose={() => setEditing(undefined)}
          onSaved={dropOffer}
        />
      )}
    </ListScreen>
  );
}

export default behindAccount('Suppliers', SuppliersScreen);
