import { useOpenedRecord } from '@sugarhouse/client/log/useOpenedRecord';
import { useDealings } from '@sugarhouse/client/log/useSuppliers';
import type { ReactElement } from 'react';
import { behindAccount } from '@/components/log/behindAccount';
import { PaymentEditor } from '@/components/log/PaymentEditor';
import { Unopened } from '@/components/log/Unopened';
import { useParams } from '@/navigation/hooks';

function PaymentScreen(): ReactElement {
  const { id, supplierId } = useParams<'Payment'>();
  const { opened, ...changes } = useOpenedRecord('payment', id);
  const dealings = useDealings(opened?.supplierId ?? supplierId);
  if (id && !opened) return <Unopened title="Payment" record={opened} />;
  if (!dealings) return <Unopened title="Payment" record={dealings} />;
  return (
    <PaymentEditor
      key={opened ? opened.id + opened.rev : 'new'}
      original={opened ?? undefined}
      changes={changes}
      dealings={dealings}
    />
  );
}

export default behindAccount('Payment', PaymentScreen);
