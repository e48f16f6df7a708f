import { reassignHoldings } from '@sugarhouse/client/log/supplierEdits';
import { useRecordStore } from '@sugarhouse/client/store/hooks';
import type { Dealings } from '@sugarhouse/core/log/statement';
import { canReassignTo, describeHoldings } from '@sugarhouse/core/log/suppliers';
import { OWN_WOODS_ID, type Supplier } from '@sugarhouse/core/records/supplier';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useNav } from '@/navigation/hooks';
import { supplierOptions } from './SupplierField';
import { useUndoToast } from './useUndoToast';

interface Props {
  dealings: Dealings;
  suppliers: readonly Supplier[];
  onClose: () => void;
}

export function ReassignSheet({ dealings, suppliers, onClose }: Props): ReactElement {
  const navigation = useNav();
  const store = useRecordStore();
  const offerUndo = useUndoToast();
  const { supplier, loads, payments } = dealings;
  const holdings = describeHoldings(loads, payments);
  const options = supplierOptions(suppliers).filter(
    ({ value }) => value !== supplier.id && canReassignTo(value, payments),
  );
  const [targetId, setTargetId] = useState<string | null>(null);
  const target = options.find(({ value }) => value === targetId);

  const move = useAction(async (andDelete: boolean) => {
    if (!target) return;
    const before = await reassignHoldings(store, supplier, target.value, { andDelete });
    onClose();
    if (andDelete) navigation.goBack();
    offerUndo(`Moved ${holdings} to ${target.label}`, before);
  });

  return (
    <Sheet
      title="Reassign to"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Move, and delete this supplier"
            look="danger"
            disabled={!target}
            busy={move.isBusy}
            onPress={() => move.run(true)}
          />
          <Button label="Move only" look="outline" disabled={!target} onPress={() => move.run(false)} />
        </>
      }
    >
      <Text>
        {supplier.name} has {holdings}. Loads and payments move together, from every season, so that no one is
        paid twice. Each load keeps its value.
      </Text>
      <OptionList options={options} value={targetId} onChange={setTargetId} />
      {targetId === OWN_WOODS_ID && (
        <Banner tone="warning" message="As your own sap, these loads will be worth $0.00." />
      )}
      {options.length === 0 && (
        <Banner message="There is no one to move them to. Add the other supplier first." />
      )}
    </Sheet>
  );
}
