export type UnitSystem = 'us' | 'metric';

export interface Unit {
  symbol: string;
  /** shown = stored × factor + offset */
  factor: number;
  offset?: number;
  decimals: number;
}

/** How one kind of stored value is shown in each system. */
export type Measure = Record<UnitSystem, Unit>;

export const LITRES_PER_GALLON = 3.785411784;
export const KILOGRAMS_PER_POUND = 0.45359237;
export const METRES_PER_FOOT = 0.3048;
export const SQUARE_METRES_PER_ACRE = 4046.8564224;
export const HECTOPASCALS_PER_INHG = 33.8639;

export const unit = (symbol: string, decimals: number, factor = 1, offset = 0): Unit => ({
  symbol,
  decimals,
  factor,
  offset,
});

/** A measure that reads the same in both systems, such as Brix or a count. */
export const unitless = (symbol: string, decimals: number): Measure => ({
  us: unit(symbol, decimals),
  metric: unit(symbol, decimals),
});

// Each measure is named for the unit that it is stored in.
export const GALLONS: Measure = { us: unit('gal', 1), metric: unit('L', 1, LITRES_PER_GALLON) };
export const POUNDS: Measure = { us: unit('lb', 1), metric: unit('kg', 1, KILOGRAMS_PER_POUND) };
export const FEET: Measure = { us: unit('ft', 0), metric: unit('m', 0, METRES_PER_FOOT) };
export const METRES: Measure = { us: unit('ft', 0, 1 / METRES_PER_FOOT), metric: unit('m', 0) };
export const INCHES: Measure = { us: unit('in', 2), metric: unit('cm', 1, 2.54) };
export const ACRES: Measure = {
  us: unit('acres', 1),
  metric: unit('ha', 2, SQUARE_METRES_PER_ACRE / 10_000),
};
export const FAHRENHEIT: Measure = { us: unit('°F', 1), metric: unit('°C', 1, 1 / 1.8, -32 / 1.8) };
export const VACUUM_INHG: Measure = {
  us: unit('inHg', 1),
  metric: unit('kPa', 1, HECTOPASCALS_PER_INHG / 10),
};
export const BRIX = unitless('Brix', 2);
export const PERCENT = unitless('%', 1);
export const COUNT = unitless('', 0);

export const toShown = (stored: number, { factor, offset = 0 }: Unit): number => stored * factor + offset;
export const toStored = (shown: number, { factor, offset = 0 }: Unit): number => (shown - offset) / factor;
