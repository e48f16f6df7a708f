import { toShown, type Measure, type UnitSystem } from './measures';

// Making a formatter costs far more than using one, most of all on a phone.
const formatters = new Map<number, Intl.NumberFormat>();

/** `1,234.5`: grouped, with trailing zeros only up to `minDecimals`. */
export function formatNumber(value: number, maxDecimals = 0, minDecimals = 0): string {
  const key = maxDecimals * 100 + minDecimals;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en-US', {
      maximumFractionDigits: maxDecimals,
      minimumFractionDigits: minDecimals,
    });
    formatters.set(key, formatter);
  }
  return formatter.format(value).replace(/^-(?=[0.]+$)/, '');
}

/** `757.1 L` from a stored 200. */
export function formatMeasure(
  stored: number,
  measure: Measure,
  system: UnitSystem,
  decimals?: number,
): string {
  const shownUnit = measure[system];
  return `${formatNumber(toShown(stored, shownUnit), decimals ?? shownUnit.decimals)} ${shownUnit.symbol}`.trim();
}

/** `$1,234.50` */
export const formatCents = (cents: number): string =>
  `${cents < 0 ? '-' : ''}$${formatNumber(Math.abs(cents) / 100, 2, 2)}`;

/** `1 load`, `3 loads` */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;
