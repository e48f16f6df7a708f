import { bomCsvFile, bomOrderSheet } from '@sugarhouse/client/bom/bomActions';
import { isEmptyBom, useBom, type Bom } from '@sugarhouse/client/bom/useBom';
import { downloadFile } from '@sugarhouse/client/browser/download';
import { printHtml } from '@sugarhouse/client/browser/print';
import { useRecords } from '@sugarhouse/client/store/hooks';
import { ClipboardList, Download, Printer } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Order } from '@/components/bom/Order';
import { YourNumbers } from '@/components/bom/YourNumbers';
import { Toolbar } from '@/components/layout/Page';
import { MapPage } from '@/components/map/MapPage';
import { Button, LinkButton } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Fields';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { useAction } from '@/hooks/useAction';

const VIEWS = [
  { value: 'items', label: 'By item' },
  { value: 'lines', label: 'By line' },
  { value: 'reorder', label: 'Re-order' },
  { value: 'numbers', label: 'Your numbers' },
] as const;

function Exports({ bom }: { bom: Bom }): ReactElement {
  const producer = useRecords('profile')?.[0];
  const saving = useAction(() => downloadFile(bomCsvFile(bom)));
  const printing = useAction(() => printHtml(bomOrderSheet(bom, producer)));
  return (
    <>
      <Button label="Export CSV" icon={Download} look="outline" onClick={saving.run} />
      <Button label="Print order sheet" icon={Printer} busy={printing.isBusy} onClick={printing.run} />
    </>
  );
}

function Materials({ mapId }: { mapId: string }): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('items');
  const bom = useBom(mapId, view === 'reorder' ? 'reorder' : 'build');
  if (!bom) return <RecordsLoading />;
  if (isEmptyBom(bom)) {
    return (
      <EmptyState
        icon={ClipboardList}
        title="Nothing to list yet"
        message="Pin the tank, draw a mainline to it and an area around the trees, and the list writes itself."
      >
        <LinkButton to={`/maps/${mapId}`} label="Open the editor" />
      </EmptyState>
    );
  }
  return (
    <>
      <Toolbar actions={view !== 'numbers' && bom.materials.items.length > 0 && <Exports bom={bom} />}>
        <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      </Toolbar>
      {view === 'numbers' ? (
        <YourNumbers settings={bom.network.settings} />
      ) : (
        <Order bom={bom} isByLine={view === 'lines'} />
      )}
    </>
  );
}

export default function MaterialsPage(): ReactElement {
  return <MapPage>{({ map }) => <Materials mapId={map.id} />}</MapPage>;
}
