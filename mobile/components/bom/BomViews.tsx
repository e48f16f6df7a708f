import type { Bom } from '@sugarhouse/client/bom/useBom';
import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import { scopeText } from '@sugarhouse/core/bom/list/itemText';
import type { Item } from '@sugarhouse/core/bom/list/materials';
import { byLine } from '@sugarhouse/core/bom/list/views';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useNav } from '@/navigation/hooks';
import { findingRows, itemRows, note, type BomRow } from './bomRows';
import { BomSheets, type OpenSheet } from './BomSheets';
import { ExportBar } from './ExportBar';
import { LineCard } from './LineCard';
import { OrderSummary } from './OrderSummary';

const VIEWS = [
  { value: 'items', label: 'By item' },
  { value: 'lines', label: 'By line' },
  { value: 'check', label: 'Check' },
  { value: 'reorder', label: 'Re-order' },
] as const;
export type BomView = (typeof VIEWS)[number]['value'];

const NOTHING_PLANNED =
  'Nothing to buy yet. Only planned lines and pins are listed, not those marked existing.';

interface Props {
  title: string;
  bom: Bom;
  view: BomView;
  onView: (view: BomView) => void;
  onOpenMap: () => void;
}

export function BomViews({ title, bom, view, onView, onOpenMap }: Props): ReactElement {
  const navigation = useNav();
  const isReadOnly = useIsReadOnly();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [openLineId, setOpenLineId] = useState<string>();
  const { materials, network } = bom;
  const hasItems = materials.items.length > 0;
  const sections = useMemo(
    () => (view === 'lines' ? byLine(materials, network) : []),
    [view, materials, network],
  );

  const opener = ({ key, kind }: Item) => {
    if (kind !== 'custom') return () => setSheet({ of: 'item', key });
    return isReadOnly ? undefined : () => setSheet({ of: 'custom', key });
  };
  const actions = (
    <>
      {view === 'items' && !isReadOnly && (
        <IconButton icon={Plus} label="Add your own item" onPress={() => setSheet({ of: 'custom' })} />
      )}
      <IconButton
        icon={SlidersHorizontal}
        label="Your numbers"
        onPress={() => navigation.navigate('BomNumbers')}
      />
    </>
  );
  const rowsOf: Record<BomView, () => BomRow[]> = {
    items: () => (hasItems ? itemRows(bom, opener) : [note(NOTHING_PLANNED)]),
    lines: () => [
      note(
        sections.length > 0
          ? 'What to carry to each line, before allowances and rounding up to packs.'
          : NOTHING_PLANNED,
      ),
      ...sections.map((section) => {
        const featureId = section.feature.id;
        const element = (
          <LineCard
            section={section}
            system={materials.system}
            isOpen={featureId === openLineId}
            onToggle={() => setOpenLineId(featureId === openLineId ? undefined : featureId)}
            onOpenShare={({ item }) => setSheet({ of: 'item', key: item.key, featureId })}
          />
        );
        return { key: featureId, element };
      }),
    ],
    check: () => findingRows(bom, (finding) => setSheet({ of: 'finding', finding })),
    reorder: () => [
      note(
        hasItems
          ? `A year’s spouts and drops for every line, existing or planned: ${scopeText(materials)}.`
          : 'No taps yet. Draw an area around the trees, or type a tap count on a line.',
      ),
      ...itemRows(bom, opener),
    ],
  };

  return (
    <>
      <ListScreen
        testID="bom-screen"
        title={title}
        eyebrow={bom.document.map.name}
        actions={actions}
        footer={hasItems && view !== 'check' && <ExportBar bom={bom} />}
        items={rowsOf[view]()}
        keyOf={({ key }) => key}
        renderItem={({ item }) => item.element}
      >
        <Segmented label="View" options={VIEWS} value={view} onChange={onView} />
        {hasItems && (view === 'items' || view === 'reorder') && (
          <OrderSummary bom={bom} onCheck={() => onView('check')} />
        )}
      </ListScreen>
      {sheet && <BomSheets bom={bom} sheet={sheet} onChange={setSheet} onOpenMap={onOpenMap} />}
    </>
  );
}
