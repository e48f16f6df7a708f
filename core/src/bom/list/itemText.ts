import { sumOf } from '../../arithmetic';
import { formatCents, formatCount, formatMeasure, formatNumber } from '../../units/format';
import {
  ACRES,
  COUNT,
  FEET,
  METRES_PER_FOOT,
  unit,
  type Measure,
  type UnitSystem,
} from '../../units/measures';
import type { Item, Materials, Subtotal } from './materials';

export const NO_PRICE = 'no price';

/** A 500 ft roll is 152.4 m, and whole metres would hide why 305 m takes three of them. */
const TUBING_FEET: Measure = { us: FEET.us, metric: unit('m', 1, METRES_PER_FOOT) };

export const measureOf = ({ byLength }: Item): Measure => (byLength ? TUBING_FEET : COUNT);

/** `2,520 ft`, or a bare count. */
export const amountText = (item: Item, amount: number, system: UnitSystem): string =>
  formatMeasure(amount, measureOf(item), system);

export const isSoldSingly = ({ byLength, pack }: Item): boolean => !byLength && pack.size === 1;

/** `6 rolls`, or `480` for what is sold singly. */
const packsText = (item: Item): string =>
  isSoldSingly(item) ? formatNumber(item.packs) : formatCount(item.packs, item.pack.name);

/** `6 rolls of 500 ft` */
export const orderText = (item: Item, system: UnitSystem): string =>
  isSoldSingly(item) ? packsText(item) : `${packsText(item)} of ${amountText(item, item.pack.size, system)}`;

/** `2,400 ft + 120 ft allowance − 500 ft on hand` */
export function needText(item: Item, system: UnitSystem): string {
  const text = (amount: number) => amountText(item, amount, system);
  return [
    text(item.amount),
    item.allowance > 0 ? `+ ${text(item.allowance)} allowance` : 'needed',
    ...(item.onHand > 0 ? [`− ${text(item.onHand)} on hand`] : []),
  ].join(' ');
}

/** Counted, sold singly and with no allowance or stock: the number to buy says it all. */
export const isPlainCount = (item: Item): boolean =>
  isSoldSingly(item) && item.allowance === 0 && item.onHand === 0;

/** `per roll`, `each` */
export const priceUnitText = (item: Item): string => (isSoldSingly(item) ? 'each' : `per ${item.pack.name}`);

export const costText = ({ costCents }: Item): string =>
  costCents === null ? NO_PRICE : formatCents(costCents);

/** Empty when every item to buy has a price. */
export const incompleteText = ({ unpriced }: Subtotal): string =>
  unpriced > 0 ? `Incomplete: ${formatCount(unpriced, 'item has', 'items have')} no price` : '';

export interface CostLine {
  key: 'tubing' | 'perTap' | 'perArea' | 'equipment' | 'total';
  label: string;
  /** Null until something in it has a price. */
  cents: number | null;
  incomplete: string;
}

/** The sums under the list, the same on the screen, the CSV and the order sheet. */
export function costLines(materials: Materials): CostLine[] {
  const { tubing, equipment, total, centsPerTap, centsPerAcre, system } = materials;
  const sum = (key: CostLine['key'], label: string, subtotal: Subtotal): CostLine => ({
    key,
    label,
    cents: subtotal.priced === 0 && subtotal.unpriced > 0 ? null : subtotal.cents,
    incomplete: incompleteText(subtotal),
  });
  const rate = (key: CostLine['key'], per: string, cents: number | null): CostLine => ({
    key,
    label: `Tubing per ${per}`,
    cents: cents === null ? null : Math.round(cents),
    incomplete: incompleteText(tubing),
  });
  const perArea = centsPerAcre === null ? null : centsPerAcre / ACRES[system].factor;
  return [
    sum('tubing', 'Tubing', tubing),
    ...(materials.taps > 0 ? [rate('perTap', 'tap', centsPerTap)] : []),
    ...(materials.acres > 0 ? [rate('perArea', system === 'us' ? 'acre' : 'hectare', perArea)] : []),
    ...(equipment.priced + equipment.unpriced > 0 ? [sum('equipment', 'Equipment', equipment)] : []),
    sum('total', 'Total', total),
  ];
}

export const costLineText = ({ cents }: CostLine): string => (cents === null ? NO_PRICE : formatCents(cents));

export const titleOf = ({ purpose }: Materials): string =>
  purpose === 'build' ? 'Bill of materials' : 'Yearly re-order';

export const mainlineFeet = ({ items }: Materials): number =>
  sumOf(items, ({ kind, amount }) => (kind === 'pipe' ? amount : 0));

/** `600 taps · 10 acres · 2,988 ft of mainline` */
export function scopeText(materials: Materials): string {
  const { taps, acres, system } = materials;
  const mainlineFt = mainlineFeet(materials);
  return [
    formatCount(taps, 'tap'),
    ...(acres > 0 ? [formatMeasure(acres, ACRES, system)] : []),
    ...(mainlineFt > 0 ? [`${formatMeasure(mainlineFt, FEET, system)} of mainline`] : []),
  ].join(' · ');
}
