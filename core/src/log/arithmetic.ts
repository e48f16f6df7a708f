import type { Load } from '../records/load';
import { OWN_WOODS_ID, type Rate } from '../records/supplier';
import { formatCents, formatMeasure, formatNumber } from '../units/format';
import { GALLONS, type UnitSystem } from '../units/measures';
import { loadValueCents, volumeInRateUnit } from './loadValue';
import { formatRateAmount } from './rates';

const MAX_DECIMALS = 8;

/** `2.0`, `2.15` */
export const formatBrix = (brix: number, maxDecimals = 2): string => formatNumber(brix, maxDecimals, 1);

/** `200 gal at 2.1 Brix` */
export const describeSap = ({ gallons, brix }: Pick<Load, 'gallons' | 'brix'>, system: UnitSystem): string =>
  `${formatMeasure(gallons, GALLONS, system)}${brix === null ? ', no Brix' : ` at ${formatBrix(brix)} Brix`}`;

export const formatLoadValue = (valueCents: number | null): string =>
  valueCents === null ? 'not valued' : formatCents(valueCents);

/** Litres bought by the gallon convert to a long fraction. Show just enough of it for the sum to check. */
function checkableVolume(gallons: number, brix: number | null, rate: Rate): string {
  const volume = volumeInRateUnit(gallons, rate);
  const exactCents = loadValueCents(gallons, brix, rate);
  let decimals = 2;
  const centsAsShown = (): number | null =>
    loadValueCents(Number(volume.toFixed(decimals)), brix, { ...rate, unit: 'gal' });
  while (decimals < MAX_DECIMALS && centsAsShown() !== exactCents) decimals += 1;
  return `${formatNumber(Number(volume.toFixed(decimals)), decimals)} ${rate.unit}`;
}

/** How a load's value is reached, such as `200 gal × 2.1 Brix × $0.135`, in the unit of its rate. */
export function describeArithmetic(load: Pick<Load, 'supplierId' | 'gallons' | 'brix' | 'rate'>): string {
  const { gallons, brix, rate } = load;
  if (load.supplierId === OWN_WOODS_ID) return 'Own sap: nothing is owed';
  if (!rate) return 'Value as imported';
  const factors = [checkableVolume(gallons, brix, rate), formatRateAmount(rate)];
  if (rate.type === 'perGallonBrix')
    factors.splice(1, 0, `${brix === null ? '?' : formatBrix(brix, 6)} Brix`);
  return factors.join(' × ');
}
