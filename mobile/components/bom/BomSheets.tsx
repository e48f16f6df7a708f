import type { Bom } from '@sugarhouse/client/bom/useBom';
import type { Finding } from '@sugarhouse/core/bom/check/finding';
import { nextUnpriced } from '@sugarhouse/core/bom/list/views';
import type { ReactElement } from 'react';
import { CustomItemSheet } from './CustomItemSheet';
import { FindingSheet } from './FindingSheet';
import { ItemSheet } from './ItemSheet';

export type OpenSheet =
  | { of: 'item'; key: string; featureId?: string }
  | { of: 'custom'; key?: string }
  | { of: 'finding'; finding: Finding };

interface Props {
  bom: Bom;
  sheet: OpenSheet;
  onChange: (sheet: OpenSheet | null) => void;
  onOpenMap: () => void;
}

export function BomSheets({ bom, sheet, onChange, onOpenMap }: Props): ReactElement | null {
  const close = (): void => onChange(null);
  if (sheet.of === 'finding') {
    const openMap = (): void => {
      close();
      onOpenMap();
    };
    return (
      <FindingSheet document={bom.document} finding={sheet.finding} onOpenMap={openMap} onClose={close} />
    );
  }
  if (sheet.of === 'custom') {
    const saved = bom.purchasing.customItems.find(({ id }) => id === sheet.key);
    return <CustomItemSheet mapId={bom.document.map.id} saved={saved} onClose={close} />;
  }
  const item = bom.materials.items.find(({ key }) => key === sheet.key);
  if (!item) return null;
  const next = nextUnpriced(bom.materials, item);
  return (
    <ItemSheet
      bom={bom}
      item={item}
      featureId={sheet.featureId}
      onClose={close}
      onNext={next && (() => onChange({ of: 'item', key: next.key }))}
    />
  );
}
