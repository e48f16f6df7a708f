import { roundTo } from '../arithmetic';
import { MAX_AMOUNT, type BomCustomItem } from '../records/bom';
import { findDraftProblems, type Draft } from '../records/record';
import { COUNT, toShown, unitless, type UnitSystem } from '../units/measures';
import { amountText } from './list/itemText';
import type { Item } from './list/materials';
import { onHandRecord, packRecord, priceRecord } from './ownRecords';
import { SETTING_RULES, type SettingKey } from './settings';
import { formatSetting } from './wording';

export const DOLLARS = unitless('$', 2);
const MAX_DOLLARS = 1_000_000;

export interface FormResult<Field extends string> {
  errors: Partial<Record<Field, string>>;
  /** Empty while there are errors. */
  drafts: Draft[];
}

const result = <Field extends string>(
  errors: FormResult<Field>['errors'],
  drafts: Draft[],
): FormResult<Field> => ({
  errors,
  drafts: Object.values(errors).some(Boolean) ? [] : drafts,
});

export const toCents = (dollars: number | null): number | null =>
  dollars === null ? null : Math.round(dollars * 100);
export const toDollars = (cents: number | null): number | null => (cents === null ? null : cents / 100);

function priceError(dollars: number | null): string | undefined {
  if (dollars === null) return undefined;
  if (dollars < 0 || dollars > MAX_DOLLARS) return 'Enter 0 to 1,000,000.';
  return roundTo(dollars, 2) === dollars
    ? undefined
    : 'Use whole cents. For a finer price, enter what a bag costs.';
}

export interface ItemEntry {
  price: number | null;
  /** Empty goes back to the standard pack. */
  packSize: number | null;
  onHand: number | null;
}

/** The records that an item's form changes, and only those, so it cannot undo another device's edit to the rest. */
export function readItemForm(
  item: Item,
  mapId: string,
  entry: ItemEntry,
  system: UnitSystem,
): FormResult<keyof ItemEntry> {
  const amountError = (amount: number, least: number) => {
    if (amount < least || amount > MAX_AMOUNT) {
      return `Enter ${amountText(item, least, system)} to ${amountText(item, MAX_AMOUNT, system)}.`;
    }
    return item.byLength || Number.isInteger(amount) ? undefined : 'Enter a whole number.';
  };
  const cents = toCents(entry.price);
  // 152.4 m typed on a metric phone is the 500 ft roll itself.
  const size = roundTo(entry.packSize ?? item.pack.standardSize, 6);
  const onHand = roundTo(entry.onHand ?? 0, 6);
  return result(
    { price: priceError(entry.price), packSize: amountError(size, 1), onHand: amountError(onHand, 0) },
    [
      ...(cents === item.priceCents ? [] : [priceRecord(item.key, cents)]),
      ...(size === item.pack.size
        ? []
        : [packRecord(item.key, size === item.pack.standardSize ? null : size)]),
      ...(onHand === item.onHand ? [] : [onHandRecord(mapId, item.key, onHand)]),
    ],
  );
}

export interface CustomEntry {
  name: string;
  quantity: number | null;
  price: number | null;
  equipment: boolean;
}

export function readCustomForm(
  base: Pick<BomCustomItem, 'id' | 'mapId'>,
  { name, quantity, price, equipment }: CustomEntry,
): FormResult<keyof CustomEntry> {
  const draft = {
    ...base,
    kind: 'bomCustomItem',
    name: name.trim(),
    quantity: quantity ?? 0,
    priceCents: toCents(price),
    equipment,
  } as const;
  const problemWith = (field: string) =>
    findDraftProblems(draft).find((problem) => problem.field === field)?.message;
  return result<keyof CustomEntry>(
    { name: problemWith('name'), quantity: problemWith('quantity'), price: priceError(price) },
    [draft],
  );
}

/** A typed setting, or why it cannot be one. A limit typed as it is shown, rounded in metric, counts as the limit. */
export function readSetting(
  key: SettingKey,
  typed: number | null,
  system: UnitSystem,
): { value: number } | { error: string } {
  const { min, max, measure } = SETTING_RULES[key];
  const shown = (value: number) => roundTo(toShown(value, measure[system]), measure[system].decimals);
  if (typed === null || typed < 0 || shown(typed) < shown(min) || shown(typed) > shown(max)) {
    return { error: `Enter ${formatSetting(key, min, system)} to ${formatSetting(key, max, system)}.` };
  }
  if (measure === COUNT && !Number.isInteger(typed)) return { error: 'Enter a whole number.' };
  return { value: Math.min(max, Math.max(min, typed)) };
}
