import { useCustomItemForm } from '@sugarhouse/client/bom/useCustomItemForm';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import type { BomCustomItem } from '@sugarhouse/core/records/bom';
import { type ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/Field';
import { showError, showToast } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { NumberInput, TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAction } from '@/hooks/useAction';

/** Adds or edits something that the map cannot know about, such as a tubing tool or freight. */
export function CustomItemSheet({
  mapId,
  saved,
  onClose,
}: {
  mapId: string;
  saved?: BomCustomItem;
  onClose: () => void;
}): ReactElement {
  const store = useOwnRecordStore();
  const { name, setName, equipment, setEquipment, quantity, price, errors, ...form } = useCustomItemForm(
    mapId,
    saved,
  );

  const save = useAction(async () => {
    if (!(await form.save())) return;
    onClose();
    showToast({ message: `${name.trim()} is on the list.` });
  });
  const remove = useAction(async (item: BomCustomItem) => {
    await store.remove([item]);
    onClose();
    showToast({
      message: `${item.name} removed.`,
      action: { label: 'Undo', onPress: () => void store.save([item]).catch(showError) },
    });
  });

  return (
    <Sheet
      title={saved ? 'Your own item' : 'Add your own item'}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <ButtonRow>
          {saved && <Button label="Remove" look="quietDanger" grow={1} onPress={() => remove.run(saved)} />}
          <Button label="Save" grow={2} busy={save.isBusy} onPress={() => save.run()} />
        </ButtonRow>
      }
    >
      <TextField
        label="Item"
        placeholder="Tubing tool, freight…"
        value={name}
        onChangeText={setName}
        error={errors.name}
      />
      <FieldRow>
        <NumberInput grow label="How many" field={quantity} error={errors.quantity} />
        <NumberInput grow label="Price each" field={price} error={errors.price} />
      </FieldRow>
      <ToggleRow
        label="Count as equipment"
        hint="Equipment stays out of the cost per tap."
        value={equipment}
        onChange={setEquipment}
      />
    </Sheet>
  );
}
