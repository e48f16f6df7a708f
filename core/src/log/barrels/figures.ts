import { poundsPerGallon } from '../../calculators/sucrose';
import type { Barrel } from '../../records/barrel';

type Weights = Pick<Barrel, 'grossLb' | 'tareLb'>;
type Syrup = Weights & Pick<Barrel, 'brix'>;
type PricedSyrup = Weights & Pick<Barrel, 'pricePerLb'>;

/** Binary fractions put 486.3 − 42.1 a hair off 444.2; twelve digits is far finer than any scale. */
const tidy = (value: number): number => Number(value.toPrecision(12));

export const netLb = ({ grossLb, tareLb }: Weights): number => tidy(grossLb - tareLb);

/** Volume at room temperature, from the net weight and the density at the barrel's own Brix. */
export const syrupGallons = (barrel: Syrup): number => netLb(barrel) / poundsPerGallon(barrel.brix);

/** Net weight times price, rounded once. Null until a price is entered. */
export const barrelValueCents = (barrel: PricedSyrup): number | null =>
  barrel.pricePerLb === null ? null : Math.round(tidy(netLb(barrel) * barrel.pricePerLb * 100));

export interface SyrupTotals {
  barrelCount: number;
  netLb: number;
  gallons: number;
  /** Over the barrels that have a price, which `pricedCount` counts. */
  valueCents: number;
  pricedCount: number;
}

export function syrupTotals(barrels: readonly (Syrup & PricedSyrup)[]): SyrupTotals {
  const totals = { barrelCount: barrels.length, netLb: 0, gallons: 0, valueCents: 0, pricedCount: 0 };
  for (const barrel of barrels) {
    totals.netLb += netLb(barrel);
    totals.gallons += syrupGallons(barrel);
    totals.valueCents += barrelValueCents(barrel) ?? 0;
    if (barrel.pricePerLb !== null) totals.pricedCount += 1;
  }
  return totals;
}
