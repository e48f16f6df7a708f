import { LOOPBACK_NOTE } from '@sugarhouse/client/api/publicLink';
import { useStatementLink } from '@sugarhouse/client/log/useStatementLink';
import { useIsOnline } from '@sugarhouse/client/state/hooks';
import type { Statement } from '@sugarhouse/core/log/statement';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QrCode } from '@/components/qr/QrCode';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirm, showToast } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState, QueryLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { SendButtons } from './SendButtons';

export function StatementLinkSheet({
  statement,
  onClose,
}: {
  statement: Statement;
  onClose: () => void;
}): ReactElement {
  const { supplier, producerName } = statement;
  const isOnline = useIsOnline();
  const { link, regenerate } = useStatementLink(supplier.id);
  const replace = useAction(async () => {
    const isSure = await confirm({
      icon: RefreshCw,
      title: 'Regenerate this link?',
      message: `The old link stops working at once, and ${supplier.name} will need the new one.`,
      confirmLabel: 'Regenerate',
      danger: true,
    });
    if (isSure) await regenerate().then(() => showToast({ message: 'The old link no longer works' }));
  });

  if (!link.data) {
    return (
      <Sheet title="Statement link" onClose={onClose}>
        {isOnline ? (
          <QueryLoading query={link} />
        ) : (
          <EmptyState
            icon={CloudOff}
            title="The link needs signal"
            message="Until then, send a receipt, or show or print the statement."
          />
        )}
      </Sheet>
    );
  }

  const { url, isLoopback } = link.data;
  const subject = producerName ? `Your sap statement from ${producerName}` : 'Your sap statement';
  return (
    <Sheet
      title="Statement link"
      onClose={onClose}
      footer={<SendButtons to={supplier} subject={subject} body={`${subject}: ${url}`} copied={url} />}
    >
      <Text>
        Anyone with this link can read the loads and payments of {supplier.name}, always up to date. It shows
        no notes and no other supplier.
      </Text>
      {isLoopback && <Banner tone="warning" message={LOOPBACK_NOTE} />}
      <View style={{ alignItems: 'center' }}>
        <QrCode value={url} size={220} label="QR code of the statement link" />
      </View>
      <Text selectable center variant="caption" testID="statement-url">
        {url}
      </Text>
      <Button
        label="Regenerate link"
        icon={RefreshCw}
        look="quietDanger"
        busy={replace.isBusy}
        onPress={replace.run}
      />
    </Sheet>
  );
}
