import { KILOGRAMS_PER_POUND, LITRES_PER_GALLON } from '../units/measures';

// The sugar industry's (ICUMSA) correlation at 20 °C, in rising powers of the sugar's share by weight.
const DENSITY_TERMS = [998.2072, 385.1761, 135.3705, 40.9299, -3.9646, 13.4853, -17.289];
const AIR_BUOYANCY_KG_PER_M3 = 1;

/** The flat weight of a gallon of syrup that bulk buyers settle on. */
export const TRADE_POUNDS_PER_GALLON = 11;

/** kg/m³ of a sugar solution at 20 °C. */
export const densityAt = (brix: number): number =>
  DENSITY_TERMS.reduceRight((sum, term) => (sum * brix) / 100 + term, 0);

/** kg of sugar in a m³. Brix is a share of weight, so volumes can only be compared through this. */
export const sugarPerVolume = (brix: number): number => (densityAt(brix) * brix) / 100;

const toPoundsPerGallon = (kgPerM3: number): number =>
  ((kgPerM3 / 1000) * LITRES_PER_GALLON) / KILOGRAMS_PER_POUND;

/** The true mass of one US gallon at 20 °C in pounds, for sugar balances. */
export const massPerGallon = (brix: number): number => toPoundsPerGallon(densityAt(brix));

/** What a scale shows for that gallon: a little less, since air buoys it up. */
export const poundsPerGallon = (brix: number): number =>
  toPoundsPerGallon(densityAt(brix) - AIR_BUOYANCY_KG_PER_M3);
