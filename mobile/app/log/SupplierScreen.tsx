import { useDealings, useSuppliers } from '@sugarhouse/client/log/useSuppliers';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import { buildStatement, type Dealings } from '@sugarhouse/core/log/statement';
import type { Supplier } from '@sugarhouse/core/records/supplier';
import Droplets from 'lucide-react-native/icons/droplets';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement } from 'react';
import { behindAccount } from '@/components/log/behindAccount';
import { LoadRow } from '@/components/log/LoadRow';
import { PaymentRow } from '@/components/log/PaymentRow';
import { ReassignSheet } from '@/components/log/ReassignSheet';
import { SeasonPicker } from '@/components/log/SeasonPicker';
import { SupplierSheet } from '@/components/log/SupplierSheet';
import { SupplierSummary } from '@/components/log/SupplierSummary';
import { Unopened } from '@/components/log/Unopened';
import { useDeleteSupplier } from '@/components/log/useDeleteSupplier';
import { Button, ButtonRow } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useNav, useParams } from '@/navigation/hooks';

function SupplierScreen(): ReactElement {
  const dealings = useDealings(useParams<'Supplier'>().id);
  const suppliers = useSuppliers();
  if (dealings && suppliers) return <SupplierDetail dealings={dealings} suppliers={suppliers} />;
  return <Unopened title="Supplier" record={dealings} />;
}

function SupplierDetail({
  dealings,
  suppliers,
}: {
  dealings: Dealings;
  suppliers: readonly Supplier[];
}): ReactElement {
  const navigation = useNav();
  const isReadOnly = useIsReadOnly();
  const { year } = useSeason();
  const { supplier } = dealings;
  const statement = useMemo(() => buildStatement(dealings, year), [dealings, year]);
  const records = useMemo(() => statement.entries.map(({ record }) => record).reverse(), [statement]);
  const [sheet, setSheet] = useState<'edit' | 'reassign'>();
  const closeSheet = (): void => setSheet(undefined);
  const remove = useDeleteSupplier(dealings, () => setSheet('reassign'));

  return (
    <ListScreen
      testID="supplier"
      title={supplier.name}
      actions={
        !isReadOnly && (
          <>
            <IconButton icon={Trash} label="Delete supplier" look="quiet" onPress={remove} />
            <IconButton icon={Pencil} label="Edit supplier" onPress={() => setSheet('edit')} />
          </>
        )
      }
      items={records}
      keyOf={({ id }) => id}
      renderItem={({ item }) =>
        item.kind === 'load' ? <LoadRow load={item} /> : <PaymentRow payment={item} />
      }
      empty={<EmptyState icon={Droplets} title={`No loads or payments in ${year}`} />}
      footer={
        isReadOnly ? undefined : (
          <ButtonRow>
            <Button
              label="Add load"
              look="outline"
              grow={1}
              onPress={() => navigation.navigate('AddLoad', { supplierId: supplier.id })}
            />
            <Button
              label="Add payment"
              grow={2}
              onPress={() => navigation.navigate('Payment', { supplierId: supplier.id })}
            />
          </ButtonRow>
        )
      }
    >
      <SupplierSummary statement={statement} loads={dealings.loads} />
      <SectionTitle title="Loads and payments" action={<SeasonPicker />} />
      {sheet === 'edit' && <SupplierSheet supplier={supplier} suppliers={suppliers} onClose={closeSheet} />}
      {sheet === 'reassign' && (
        <ReassignSheet dealings={dealings} suppliers={suppliers} onClose={closeSheet} />
      )}
    </ListScreen>
  );
}

export default behindAccount('Supplier', SupplierScreen);
