import type { Bom } from '@sugarhouse/client/bom/useBom';
import { useItemForm } from '@sugarhouse/client/bom/useItemForm';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { amountText, needText, orderText } from '@sugarhouse/core/bom/list/itemText';
import type { Item } from '@sugarhouse/core/bom/list/materials';
import { placeOf, sharesOf, shareText } from '@sugarhouse/core/bom/list/views';
import { featureName } from '@sugarhouse/core/maps/names';
import { formatNumber } from '@sugarhouse/core/units/format';
import { useMemo, type ReactElement } from 'react';
import { Facts } from '@/components/ui/Card';
import { NumberInput } from '@/components/ui/Fields';
import { FormDialog } from '@/components/ui/FormDialog';
import { PlaceMap } from './PlaceMap';

const MOST_SHARES = 6;

/** Where an item goes, the rule behind its amount, and its pack size. */
export function ItemDialog({
  bom,
  item,
  onClose,
}: {
  bom: Bom;
  item: Item;
  onClose: () => void;
}): ReactElement {
  const store = useOwnRecordStore();
  const { system } = bom.materials;
  const { fields, errors, drafts, isValid, preview } = useItemForm(item, bom.document.map.id);
  const place = useMemo(() => placeOf(item.parts, bom.network), [item, bom.network]);
  const shares = useMemo(() => sharesOf(item).sort((a, b) => b.amount - a.amount), [item]);
  const standardPack = amountText(item, item.pack.standardSize, system);
  return (
    <FormDialog
      wide
      title={item.name}
      isDirty={fields.packSize.isTouched}
      save={async () => isValid && store.save(drafts.filter(({ kind }) => kind === 'bomPack'))}
      onClose={onClose}
    >
      <div className="grid gap-5 sm:grid-cols-2">
        <div className="space-y-4">
          <div className="space-y-1 rounded-control bg-tint p-4">
            <p className="font-figure text-2xl font-bold text-primary">
              {preview.packs > 0 ? `Buy ${orderText(preview, system)}` : 'Nothing to buy'}
            </p>
            <p className="font-semibold">{needText(preview, system)}</p>
            <p className="text-muted">{item.rule}</p>
          </div>
          <NumberInput
            label={`In one ${item.pack.name}`}
            hint={`Clear it to go back to ${standardPack}. It applies to all your maps.`}
            field={fields.packSize}
            error={errors.packSize}
          />
          <Facts
            facts={shares
              .slice(0, MOST_SHARES)
              .map((share) => ({ label: featureName(share.feature), value: shareText(share, system) }))}
          />
          {shares.length > MOST_SHARES && (
            <p className="text-muted">
              And {formatNumber(shares.length - MOST_SHARES)} more, under “By line”.
            </p>
          )}
        </div>
        <PlaceMap document={bom.document} place={place} />
      </div>
    </FormDialog>
  );
}
