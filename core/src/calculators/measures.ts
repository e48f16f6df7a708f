import {
  FEET,
  GALLONS,
  HECTOPASCALS_PER_INHG,
  INCHES,
  KILOGRAMS_PER_POUND,
  LITRES_PER_GALLON,
  METRES_PER_FOOT,
  unit,
  unitless,
  type Measure,
} from '../units/measures';

export const CUBIC_INCHES_PER_GALLON = 231;
export const CUBIC_INCHES_PER_CUBIC_FOOT = 1728;
export const FLUID_OUNCES_PER_GALLON = 128;
const CUBIC_METRES_PER_CUBIC_FOOT = METRES_PER_FOOT ** 3;

const pair = (
  us: string,
  metric: string,
  factor: number,
  decimals: number,
  metricDecimals = decimals,
): Measure => ({
  us: unit(us, decimals),
  metric: unit(metric, metricDecimals, factor),
});

const withDecimals = ({ us, metric }: Measure, decimals: number): Measure => ({
  us: { ...us, decimals },
  metric: { ...metric, decimals },
});

export const NUMBER = unitless('', 2);
export const RATIO = unitless(': 1', 2);
export const SYRUP_BRIX = unitless('Brix', 1);
export const BAUME = unitless('Baumé', 2);
export const HOURS = unitless('h', 1);
export const MINUTES = unitless('min', 1);
export const YEARS = unitless('years', 1);
export const TAPS = unitless('taps', 0);
export const DOLLARS = unitless('$', 2);
export const WHOLE_DOLLARS = unitless('$', 0);

export const FINE_GALLONS = withDecimals(GALLONS, 2);
export const FINE_FEET = withDecimals(FEET, 1);
export const FINE_INCHES = withDecimals(INCHES, 1);
/** A difference of temperatures converts without the 32. */
export const DEGREES_RISE = pair('°F', '°C', 1 / 1.8, 1, 2);
export const BORE = pair('in', 'mm', 25.4, 3, 1);
export const SQUARE_INCHES = pair('in²', 'cm²', 2.54 ** 2, 1);
export const CUBIC_FEET = pair('ft³', 'L', CUBIC_METRES_PER_CUBIC_FOOT * 1000, 1, 0);
export const FLUID_OUNCES = pair('fl oz', 'mL', (LITRES_PER_GALLON * 1000) / FLUID_OUNCES_PER_GALLON, 1, 0);
export const OUNCES_PER_GALLON = pair('fl oz/gal', 'mL/L', 1000 / FLUID_OUNCES_PER_GALLON, 2, 1);
export const POUNDS_PER_GALLON = pair('lb/gal', 'kg/L', KILOGRAMS_PER_POUND / LITRES_PER_GALLON, 2, 3);
export const GALLONS_PER_100_FT = pair('gal/100 ft', 'L/100 m', LITRES_PER_GALLON / METRES_PER_FOOT, 2);
export const GALLONS_PER_HOUR = pair('gal/h', 'L/h', LITRES_PER_GALLON, 1);
export const GALLONS_PER_MINUTE = pair('gal/min', 'L/min', LITRES_PER_GALLON, 2, 1);
export const AIR_PRESSURE = pair('inHg', 'hPa', HECTOPASCALS_PER_INHG, 2, 1);
export const PSI = pair('psi', 'kPa', 6.894757, 0);
export const VACUUM_PER_HEIGHT = pair('inHg/ft', 'kPa/m', HECTOPASCALS_PER_INHG / 10 / METRES_PER_FOOT, 4, 2);
export const CFM = pair('CFM', 'm³/h', CUBIC_METRES_PER_CUBIC_FOOT * 60, 1);
export const FINE_CFM = withDecimals(CFM, 2);
export const MILLION_BTU = pair('million Btu', 'GJ', 1.055056, 2);
export const CORDS = pair('cords', 'm³', 128 * CUBIC_METRES_PER_CUBIC_FOOT, 2);
export const GAS_VOLUME = pair('ft³', 'm³', CUBIC_METRES_PER_CUBIC_FOOT, 0, 1);
export const KILOWATT_HOURS = unitless('kWh', 0);
export const PRICE_PER_POUND = pair('$/lb', '$/kg', 1 / KILOGRAMS_PER_POUND, 2);
export const PRICE_PER_GALLON = pair('$/gal', '$/L', 1 / LITRES_PER_GALLON, 4);
export const PRICE_PER_GALLON_BRIX = pair('$/gal per Brix', '$/L per Brix', 1 / LITRES_PER_GALLON, 4);
