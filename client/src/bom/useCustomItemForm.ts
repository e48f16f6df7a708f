import {
  DOLLARS,
  readCustomForm,
  toDollars,
  type CustomEntry,
  type FormResult,
} from '@sugarhouse/core/bom/forms';
import type { BomCustomItem } from '@sugarhouse/core/records/bom';
import { COUNT } from '@sugarhouse/core/units/measures';
import { useState } from 'react';
import { useRuntime } from '../state/hooks';
import { useNumberField, type NumberField } from '../state/useNumberField';
import { useOwnRecordStore } from '../store/hooks';

interface CustomItemForm extends Pick<FormResult<keyof CustomEntry>, 'errors'> {
  name: string;
  setName: (name: string) => void;
  equipment: boolean;
  setEquipment: (isEquipment: boolean) => void;
  quantity: NumberField;
  price: NumberField;
  isDirty: boolean;
  /** Resolves to whether the form may close. */
  save: () => Promise<boolean>;
}

/** An item of the producer's own: a new one, or `saved`. */
export function useCustomItemForm(mapId: string, saved?: BomCustomItem): CustomItemForm {
  const store = useOwnRecordStore();
  const [newId] = useState(useRuntime().newId);
  const [name, setName] = useState(saved?.name ?? '');
  const [equipment, setEquipment] = useState(saved?.equipment ?? false);
  const quantity = useNumberField(saved?.quantity ?? 1, COUNT);
  const price = useNumberField(toDollars(saved?.priceCents ?? null), DOLLARS);
  const [wasTried, setTried] = useState(false);
  const form = readCustomForm(saved ?? { id: newId, mapId }, {
    name,
    quantity: quantity.value,
    price: price.value,
    equipment,
  });
  return {
    name,
    setName,
    equipment,
    setEquipment,
    quantity,
    price,
    errors: wasTried ? form.errors : {},
    isDirty:
      name !== (saved?.name ?? '') ||
      equipment !== (saved?.equipment ?? false) ||
      quantity.isTouched ||
      price.isTouched,
    async save() {
      setTried(true);
      if (form.drafts.length === 0 || price.error) return false;
      await store.save(form.drafts);
      return true;
    },
  };
}
