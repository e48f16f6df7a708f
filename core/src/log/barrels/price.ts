import { formatNumber } from '../../units/format';
import {
  KILOGRAMS_PER_POUND,
  toShown,
  toStored,
  unit,
  type Measure,
  type UnitSystem,
} from '../../units/measures';
import { readNumber, type ReadNumber } from '../entry';

export const PRICE_PER_POUND: Measure = {
  us: unit('per lb', 4),
  metric: unit('per kg', 4, 1 / KILOGRAMS_PER_POUND),
};

/** `$2.60 per lb` */
export function formatPrice(pricePerLb: number, system: UnitSystem): string {
  const shown = PRICE_PER_POUND[system];
  return `$${formatNumber(toShown(pricePerLb, shown), shown.decimals, 2)} ${shown.symbol}`;
}

/** A price is optional, so an empty field is no error. */
export function readPrice(typed: string, system: UnitSystem): ReadNumber {
  if (typed.trim() === '') return { value: null };
  const { value, error } = readNumber(typed.replace(/^\s*\$/, ''), 'Enter a price.', { fine: true });
  return { value: value === null ? null : toStored(value, PRICE_PER_POUND[system]), error };
}
