import { useCustomItemForm } from '@sugarhouse/client/bom/useCustomItemForm';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import type { BomCustomItem } from '@sugarhouse/core/records/bom';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Checkbox, NumberInput, TextField } from '@/components/ui/Fields';
import { FormDialog } from '@/components/ui/FormDialog';
import { offerUndo } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';

export function CustomItemDialog({
  mapId,
  saved,
  onClose,
}: {
  mapId: string;
  saved?: BomCustomItem;
  onClose: () => void;
}): ReactElement {
  const store = useOwnRecordStore();
  const form = useCustomItemForm(mapId, saved);
  const removing = useAction(async (item: BomCustomItem) => {
    await store.remove([item]);
    offerUndo(`${item.name} removed.`, () => store.save([item]));
    onClose();
  });
  return (
    <FormDialog
      title={saved ? 'Your own item' : 'Add your own item'}
      isDirty={form.isDirty}
      save={form.save}
      extra={saved && <Button label="Remove" look="quietDanger" onClick={() => removing.run(saved)} />}
      onClose={onClose}
    >
      <TextField
        label="Item"
        placeholder="Tubing tool, freight…"
        value={form.name}
        error={form.errors.name}
        onChange={form.setName}
      />
      <div className="flex gap-4">
        <NumberInput label="How many" field={form.quantity} error={form.errors.quantity} />
        <NumberInput label="Price each" field={form.price} error={form.errors.price} />
      </div>
      <Checkbox
        label="Count as equipment"
        hint="Equipment stays out of the cost per tap."
        value={form.equipment}
        onChange={form.setEquipment}
      />
    </FormDialog>
  );
}
