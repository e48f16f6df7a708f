import type { Bom } from '@sugarhouse/client/bom/useBom';
import { useItemForm } from '@sugarhouse/client/bom/useItemForm';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import {
  costText,
  isPlainCount,
  needText,
  orderText,
  priceUnitText,
} from '@sugarhouse/core/bom/list/itemText';
import type { Item } from '@sugarhouse/core/bom/list/materials';
import { byItem } from '@sugarhouse/core/bom/list/views';
import { formatCents } from '@sugarhouse/core/units/format';
import type { ReactElement, ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { InlineNumber } from '@/components/ui/InlineNumber';
import { Table } from '@/components/ui/Table';

const RECORD_KINDS = { price: 'bomPrice', onHand: 'bomOnHand' };

function ItemCell({
  item,
  mapId,
  column,
}: {
  item: Item;
  mapId: string;
  column: keyof typeof RECORD_KINDS;
}): ReactElement {
  const store = useOwnRecordStore();
  const { fields, errors, drafts } = useItemForm(item, mapId);
  return (
    <InlineNumber
      label={`${column === 'price' ? 'Price' : 'On hand'}: ${item.name}`}
      column={column}
      placeholder={column === 'onHand' ? `0 ${fields.onHand.unit}`.trim() : undefined}
      field={fields[column]}
      error={errors[column]}
      // The form's other fields are as they were when this cell opened, and may be out of date.
      save={() => store.save(drafts.filter(({ kind }) => kind === RECORD_KINDS[column]))}
    />
  );
}

const Small = ({ children }: { children: ReactNode }): ReactElement => (
  <span className="block text-xs text-muted">{children}</span>
);

export function ItemsTable({
  bom: { document, materials },
  empty,
  onOpen,
}: {
  bom: Bom;
  empty: ReactNode;
  onOpen: (item: Item) => void;
}): ReactElement {
  const { system } = materials;
  const mapId = document.map.id;
  return (
    <Table
      label="Materials"
      fitsWindow
      rows={byItem(materials).flatMap(({ items }) => items)}
      keyOf={({ key }) => key}
      pageSize={200}
      empty={empty}
      columns={[
        {
          title: 'Item',
          cell: (item) => (
            <div className="min-w-32 sm:min-w-44 wrap-anywhere">
              <button type="button" onClick={() => onOpen(item)} className="link">
                {item.name}
              </button>
              {!isPlainCount(item) && <Small>{needText(item, system)}</Small>}
            </div>
          ),
        },
        {
          title: 'Buy',
          numeric: true,
          cell: (item) =>
            item.packs > 0 ? (
              <strong>{orderText(item, system)}</strong>
            ) : (
              <Chip label="on hand" tone="success" />
            ),
        },
        {
          title: 'On hand',
          numeric: true,
          cell: (item) =>
            item.kind !== 'custom' && (
              <ItemCell key={item.onHand} item={item} mapId={mapId} column="onHand" />
            ),
        },
        {
          title: 'Price, $',
          numeric: true,
          cell: (item) => (
            <span className="inline-flex items-center gap-2">
              <Small>{priceUnitText(item)}</Small>
              {item.kind === 'custom' ? (
                <span className="w-22 pr-2">
                  {item.priceCents === null ? '–' : formatCents(item.priceCents)}
                </span>
              ) : (
                <ItemCell key={item.priceCents} item={item} mapId={mapId} column="price" />
              )}
            </span>
          ),
        },
        {
          title: 'Cost',
          numeric: true,
          cell: (item) =>
            item.packs > 0 && (item.costCents === null ? <Small>{costText(item)}</Small> : costText(item)),
        },
      ]}
    />
  );
}
