import type { Rate } from '../records/supplier';
import { LITRES_PER_GALLON } from '../units/measures';

const VOLUME_SCALE = 1e8;
const BRIX_SCALE = 1e6;
const RATE_SCALE = 1e4;

const scaled = (value: number, scale: number): bigint => BigInt(Math.round(value * scale));
const ONE_CENT = (BigInt(VOLUME_SCALE) * BigInt(BRIX_SCALE) * BigInt(RATE_SCALE)) / BigInt(100);

export const volumeInRateUnit = (gallons: number, rate: Rate): number =>
  rate.unit === 'L' ? gallons * LITRES_PER_GALLON : gallons;

/**
 * What a load is worth, rounded once, half a cent upwards. Whole-number arithmetic keeps 201 gal at
 * $0.005 from landing a hair under $1.005. No rate (own sap) is worth 0; a per-Brix rate without Brix has no value.
 */
export function loadValueCents(gallons: number, brix: number | null, rate: Rate | null): number | null {
  if (!rate) return 0;
  const points = rate.type === 'perGallonBrix' ? brix : 1;
  if (points === null) return null;
  const product =
    scaled(volumeInRateUnit(gallons, rate), VOLUME_SCALE) *
    scaled(points, BRIX_SCALE) *
    scaled(rate.amount, RATE_SCALE);
  return Number((product + ONE_CENT / BigInt(2)) / ONE_CENT);
}
