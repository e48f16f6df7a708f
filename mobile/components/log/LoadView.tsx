import { useSupplierNamer } from '@sugarhouse/client/log/useSuppliers';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { describeArithmetic, describeSap, formatLoadValue } from '@sugarhouse/core/log/arithmetic';
import type { Load } from '@sugarhouse/core/records/load';
import { OWN_WOODS_ID } from '@sugarhouse/core/records/supplier';
import { formatDayAndTime } from '@sugarhouse/core/units/dates';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { LoadTrace } from '@/components/barrels/LoadTrace';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useNav } from '@/navigation/hooks';

/** A load that cannot be edited, such as the sample's. */
export function LoadView({ load }: { load: Load }): ReactElement {
  const navigation = useNav();
  const nameOf = useSupplierNamer();
  return (
    <Screen title="Load">
      <HeroCard label="Value" figure={formatLoadValue(load.valueCents)} caption={describeArithmetic(load)} />
      <Card>
        <Fact label="Supplier" value={nameOf(load.supplierId)} />
        <Fact label="Sap" value={describeSap(load, useUnits())} />
        <Fact label="Received" value={formatDayAndTime(load.at)} />
        {load.note !== '' && <Fact label="Note" value={load.note} />}
      </Card>
      {load.supplierId !== OWN_WOODS_ID && (
        <Row
          icon={ReceiptText}
          title="Receipt"
          onPress={() => navigation.navigate('Receipt', { loadId: load.id })}
        />
      )}
      <LoadTrace load={load} />
    </Screen>
  );
}
