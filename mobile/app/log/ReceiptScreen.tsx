import { useDealings } from '@sugarhouse/client/log/useSuppliers';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useIsReadOnly, useRecord } from '@sugarhouse/client/store/hooks';
import { writeReceipt } from '@sugarhouse/core/log/receipt';
import { useMemo, type ReactElement } from 'react';
import { behindAccount } from '@/components/log/behindAccount';
import { SendButtons } from '@/components/log/SendButtons';
import { Unopened } from '@/components/log/Unopened';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNav, useParams } from '@/navigation/hooks';

function ReceiptScreen(): ReactElement {
  const navigation = useNav();
  const isReadOnly = useIsReadOnly();
  const units = useUnits();
  const load = useRecord('load', useParams<'Receipt'>().loadId);
  const dealings = useDealings(load?.supplierId ?? '');
  const receipt = useMemo(
    () => load && dealings && writeReceipt(load, dealings, units),
    [load, dealings, units],
  );
  if (!receipt || !dealings) return <Unopened title="Receipt" record={load && dealings} />;

  const { supplier, producerName } = dealings;
  const [heading, ...lines] = receipt.body.split('\n');
  const addresses = [supplier.phone, supplier.email].filter(Boolean).join(' or ');
  return (
    <Screen
      title="Receipt"
      eyebrow={supplier.name}
      footer={isReadOnly ? undefined : <SendButtons to={supplier} {...receipt} />}
    >
      <Card testID="receipt">
        <Text variant="section">{heading}</Text>
        <Text selectable style={{ lineHeight: 25 }}>
          {lines.join('\n')}
        </Text>
      </Card>
      {!isReadOnly && (
        <Text variant="caption">
          {addresses
            ? `Opens in your own message or mail app, addressed to ${addresses}.`
            : 'This supplier has no phone or email saved, so your message or mail app will ask for one.'}
        </Text>
      )}
      {!isReadOnly && !producerName && (
        <Banner
          message="Add your sugarhouse’s name, and receipts will show who bought the sap."
          action={{ label: 'Add name', onPress: () => navigation.navigate('Account') }}
        />
      )}
    </Screen>
  );
}

export default behindAccount('Receipt', ReceiptScreen);
