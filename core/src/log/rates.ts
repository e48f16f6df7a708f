import { rateSchema, type Rate } from '../records/supplier';
import { formatNumber } from '../units/format';
import type { UnitSystem } from '../units/measures';

export const rateUnitOf = (system: UnitSystem): Rate['unit'] => (system === 'metric' ? 'L' : 'gal');
export const systemOfRate = (rate: Rate): UnitSystem => (rate.unit === 'L' ? 'metric' : 'us');

export const isSameRate = (a: Rate | null, b: Rate | null): boolean =>
  a?.type === b?.type && a?.amount === b?.amount && a?.unit === b?.unit;

/** `$0.135`, `$0.50` */
export const formatRateAmount = (rate: Rate): string => `$${formatNumber(rate.amount, 4, 2)}`;

/** `per gal`, `per L per Brix` */
export const formatRateBasis = ({ type, unit }: Omit<Rate, 'amount'>): string =>
  `per ${unit}${type === 'perGallonBrix' ? ' per Brix' : ''}`;

export const formatRate = (rate: Rate): string => `${formatRateAmount(rate)} ${formatRateBasis(rate)}`;

/** A rate as one word that is safe in an address: `0.135-gal-perGallonBrix`. */
export const encodeRate = ({ amount, unit, type }: Rate): string => `${amount}-${unit}-${type}`;

export function decodeRate(encoded: string): Rate | null {
  const [amount = '', unit, type] = encoded.split('-');
  return rateSchema.safeParse({ amount: amount === '' ? NaN : Number(amount), unit, type }).data ?? null;
}
