import type { Balance } from '@sugarhouse/core/log/balances';
import { formatRate } from '@sugarhouse/core/log/rates';
import { describeBalance } from '@sugarhouse/core/log/suppliers';
import type { Supplier } from '@sugarhouse/core/records/supplier';
import { formatNumber } from '@sugarhouse/core/units/format';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';

interface Props {
  supplier: Supplier;
  seasonVolume: string;
  balance: Balance;
  onPress: () => void;
}

export function SupplierRow({ supplier, seasonVolume, balance, onPress }: Props): ReactElement {
  const { balanceCents, unvaluedLoads } = balance;
  const isOwed = balanceCents > 0;
  return (
    <Row
      testID="supplier-row"
      title={supplier.name}
      subtitle={`${seasonVolume} this season\n${formatRate(supplier.rate)}`}
      value={isOwed ? describeBalance(balanceCents) : undefined}
      trailing={
        <>
          {!isOwed && (
            <Chip label={describeBalance(balanceCents)} tone={balanceCents < 0 ? 'info' : 'success'} />
          )}
          {unvaluedLoads > 0 && <Chip label={`${formatNumber(unvaluedLoads)} not valued`} tone="warning" />}
        </>
      }
      onPress={onPress}
    />
  );
}
