import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import type { Payment } from '@sugarhouse/core/records/payment';
import { formatDay } from '@sugarhouse/core/units/dates';
import { formatCents } from '@sugarhouse/core/units/format';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { SyncChip } from '@/components/sync/SyncChip';
import { Row } from '@/components/ui/Row';
import { useNav } from '@/navigation/hooks';

export function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const navigation = useNav();
  const { id, supplierId, at, method, amountCents } = payment;
  return (
    <Row
      testID="payment-row"
      icon={HandCoins}
      tone="success"
      title="Payment"
      subtitle={[formatDay(at, 'EEE, MMM d'), method].filter(Boolean).join(' · ')}
      value={formatCents(-amountCents)}
      trailing={<SyncChip recordId={id} />}
      onPress={useIsReadOnly() ? undefined : () => navigation.navigate('Payment', { supplierId, id })}
    />
  );
}
