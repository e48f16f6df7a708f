import { useRecordStore } from '@sugarhouse/client/store/hooks';
import { lookUpLabel } from '@sugarhouse/core/log/barrels/labelCode';
import { useState, type ReactElement } from 'react';
import { behindAccount } from '@/components/log/behindAccount';
import { QrScanner } from '@/components/scanner/QrScanner';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useNav } from '@/navigation/hooks';

function ScanLabelScreen(): ReactElement {
  const navigation = useNav();
  const store = useRecordStore();
  const [problem, setProblem] = useState<string>();
  const open = useAction(async (text: string) => {
    const found = lookUpLabel(text, await store.all('barrel', { includeDeleted: true }));
    if ('problem' in found) setProblem(found.problem);
    else if (navigation.isFocused()) navigation.replace('Barrel', { id: found.barrel.id });
  });
  return (
    <Screen title="Scan a label">
      <QrScanner
        onText={open.run}
        hint="Point at the QR code on a barrel’s label"
        typedLabel="Or type the lot code"
        placeholder="2026-014"
      >
        {problem && <Banner tone="danger" message={problem} />}
      </QrScanner>
    </Screen>
  );
}

export default behindAccount('Scan a label', ScanLabelScreen);
