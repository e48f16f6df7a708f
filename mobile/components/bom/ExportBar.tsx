import { bomCsvFile, bomOrderSheet } from '@sugarhouse/client/bom/bomActions';
import type { Bom } from '@sugarhouse/client/bom/useBom';
import { useOwnRecordStore, useRecords } from '@sugarhouse/client/store/hooks';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { saveFile } from '@/services/files';
import { printHtml } from '@/services/print';

export function ExportBar({ bom }: { bom: Bom }): ReactElement {
  const producer = useRecords('profile', '', useOwnRecordStore())?.[0];
  const exportCsv = useAction(() => saveFile(bomCsvFile(bom)));
  const print = useAction(() => printHtml(bomOrderSheet(bom, producer)));
  return (
    <ButtonRow>
      <Button label="Export CSV" look="outline" grow={1} busy={exportCsv.isBusy} onPress={exportCsv.run} />
      <Button label="Print order sheet" grow={2} busy={print.isBusy} onPress={print.run} />
    </ButtonRow>
  );
}
