import { useReceiptOffer } from '@sugarhouse/client/log/loadMemory';
import { useNow } from '@sugarhouse/client/log/useNow';
import { useRecord } from '@sugarhouse/client/store/hooks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useNav } from '@/navigation/hooks';

const OFFER_MS = 10 * 60_000;

/** Offers the receipt for the load just saved. It outlasts a toast, since the hose is put away first. */
export function ReceiptOffer(): ReactElement | null {
  const navigation = useNav();
  const [offer, setOffer] = useReceiptOffer();
  const isFresh = useNow().getTime() - (offer?.savedAt ?? 0) < OFFER_MS;
  const load = useRecord('load', isFresh ? offer?.loadId : undefined);
  const supplier = useRecord('supplier', load?.supplierId);
  if (!load || !supplier) return null;
  return (
    <Button
      label="Send receipt"
      spokenLabel={`Send receipt to ${supplier.name}`}
      icon={ReceiptText}
      look="outline"
      grow={1}
      onPress={() => {
        setOffer(null);
        navigation.navigate('Receipt', { loadId: load.id });
      }}
    />
  );
}
