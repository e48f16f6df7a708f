import {
  DOLLARS,
  readItemForm,
  toCents,
  toDollars,
  type FormResult,
  type ItemEntry,
} from '@sugarhouse/core/bom/forms';
import { measureOf } from '@sugarhouse/core/bom/list/itemText';
import { withPurchase, type Item } from '@sugarhouse/core/bom/list/materials';
import { useState } from 'react';
import { useUnits } from '../state/hooks';
import { useNumberField, type NumberField } from '../state/useNumberField';

export interface ItemForm extends FormResult<keyof ItemEntry> {
  fields: Record<keyof ItemEntry, NumberField>;
  isValid: boolean;
  isDirty: boolean;
  /** The item as it would be if this were saved. */
  preview: Item;
}

/** An item's price, pack size and amount on hand. */
export function useItemForm(item: Item, mapId: string): ItemForm {
  const price = useNumberField(toDollars(item.priceCents), DOLLARS);
  const packSize = useNumberField(item.pack.size, measureOf(item));
  const onHand = useNumberField(item.onHand || null, measureOf(item));
  // A sheet that moves on to the next item stays open, and so does the keyboard.
  const [shownKey, setShownKey] = useState(item.key);
  if (shownKey !== item.key) {
    setShownKey(item.key);
    price.reset(toDollars(item.priceCents));
    packSize.reset(item.pack.size);
    onHand.reset(item.onHand || null);
  }
  const entry = { price: price.value, packSize: packSize.value, onHand: onHand.value };
  const { errors, drafts } = readItemForm(item, mapId, entry, useUnits());
  const isValid = ![price.error, packSize.error, onHand.error, ...Object.values(errors)].some(Boolean);
  const preview = isValid
    ? withPurchase(item, entry.packSize ?? item.pack.standardSize, entry.onHand ?? 0, toCents(entry.price))
    : item;
  return {
    fields: { price, packSize, onHand },
    errors,
    drafts,
    isValid,
    isDirty: !isValid || drafts.length > 0,
    preview,
  };
}
