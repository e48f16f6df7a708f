import { formatNumber } from '../units/format';
import { toShown, type Unit, type UnitSystem } from '../units/measures';
import type { Writer } from './declaration';

const MAX_DECIMALS = 6;

/** Drops the last bits that a conversion leaves, so that 30.48 cm is 12 in and not a hair under. */
export const settle = (value: number): number => Number(value.toPrecision(12));

/** A computed figure is judged as it is shown, so that "66.0" is never called too light. */
export const toTenth = (value: number): number => Math.round(settle(value * 10)) / 10;

/** The unit's usual decimals, or more where a small value would otherwise lose its digits. */
export function decimalsFor(shown: number, { decimals }: Unit, significantDigits: number): number {
  if (shown === 0) return decimals;
  const needed = significantDigits - 1 - Math.floor(Math.log10(Math.abs(shown)));
  return Math.max(decimals, Math.min(needed, MAX_DECIMALS));
}

/** `12 gal`, but `$2.50/lb` and `-$40`. */
export const withSymbol = (digits: string, { symbol }: Unit): string =>
  symbol.startsWith('$') ? digits.replace(/^-?/, '$&$$') + symbol.slice(1) : `${digits} ${symbol}`.trim();

export function writerFor(system: UnitSystem): Writer {
  const writeTo =
    (significantDigits: number, padded: boolean): Writer['round'] =>
    (stored, measure) => {
      const unit = measure[system];
      const shown = settle(toShown(stored, unit));
      const minDecimals = padded || unit.symbol.startsWith('$') ? unit.decimals : 0;
      return withSymbol(formatNumber(shown, decimalsFor(shown, unit, significantDigits), minDecimals), unit);
    };
  return { round: writeTo(1, true), exact: writeTo(5, false) };
}
