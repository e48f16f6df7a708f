import { loadValueCents, volumeInRateUnit } from '../../log/loadValue';
import { formatRateBasis } from '../../log/rates';
import type { Load } from '../../records/load';
import { rateSchema, type Rate } from '../../records/supplier';
import { formatCents } from '../../units/format';
import { parseQuantity } from '../cells/quantity';
import { unitNamedIn, VOLUME_UNITS } from '../cells/units';
import { optionsOf } from '../decisions';
import type { Option } from '../protocol';
import { quoted, wordsOf } from '../sheet';
import type { Column } from '../tables/guessColumns';
import { readCents, readUnitPrice, unitOf } from './numbers';
import type { TableReader } from './tableReader';

export type Price = Pick<Load, 'rate' | 'valueCents'>;
type Sap = Pick<Load, 'gallons' | 'brix'>;
type Basis = Omit<Rate, 'amount'>;

export const RATE_BASES: Record<string, Basis> = {
  gal: { type: 'perGallon', unit: 'gal' },
  galBrix: { type: 'perGallonBrix', unit: 'gal' },
  L: { type: 'perGallon', unit: 'L' },
  LBrix: { type: 'perGallonBrix', unit: 'L' },
};
export const BASIS_OPTIONS: Option[] = Object.entries(RATE_BASES).map(([value, basis]) => ({
  value,
  label: `Dollars ${formatRateBasis(basis)}`,
}));

const MAX_VALUE_CENTS = 1e9;
const isWithinACent = (a: number | null, b: number): boolean => a !== null && Math.abs(a - b) <= 1;

/** A rate may be shown rounded, and a value rounded to the dollar. */
const isNear = (a: number | null, b: number): boolean =>
  a !== null && Math.abs(a - b) <= Math.max(100, b * 0.02);

/** From `per L per Brix`, `$/gal` or `Price per point`. */
function basisNamedIn(text: string, volumeUnit: () => string): string | undefined {
  if (!/[a-z%]/i.test(text)) return undefined;
  const words = wordsOf(text);
  const isPerBrix = /\b(brix|bx|points?|pts?|sugar|degres?)\b|%/.test(words);
  const unit = unitNamedIn(words, VOLUME_UNITS) ?? (isPerBrix ? volumeUnit() : undefined);
  return unit && `${unit === 'L' ? 'L' : 'gal'}${isPerBrix ? 'Brix' : ''}`;
}

/** A rate that the log cannot hold, such as one with six decimals, still gives the load its value. */
function priceAt({ gallons, brix }: Sap, rate: Rate): Price {
  if (rateSchema.safeParse(rate).success) return { rate, valueCents: loadValueCents(gallons, brix, rate) };
  const points = rate.type === 'perGallonBrix' ? brix : 1;
  const cents =
    points === null ? Infinity : Math.round(volumeInRateUnit(gallons, rate) * points * rate.amount * 100);
  return { rate: null, valueCents: cents <= MAX_VALUE_CENTS ? cents : null };
}

function readValue(reader: TableReader): number | null {
  const cents = readCents(reader, 'value');
  if (cents === null || (cents !== undefined && cents >= 0)) return cents;
  reader.doubts.push(`${quoted(reader.text('value'))} is not a value, and is not used.`);
  return null;
}

/** A program that writes formulas without working them out saves each result as 0. */
function isFree(reader: TableReader): boolean {
  if (reader.column('value')!.samples.some((cell) => parseQuantity(cell)?.value)) return true;
  const answer = reader.decide('zeroValue', () => ({
    label: `Why is every ${quoted(reader.column('value')!.heading)} 0?`,
    detail: `Row ${reader.row.number} has a rate of ${quoted(reader.text('rate'))}.`,
    options: optionsOf({ rate: 'It was not worked out: use the rate', free: 'The sap was free' }),
  }));
  return answer !== 'rate';
}

/** The file's value stands. Its rate is kept beside it only if it explains that value. Both are null for an unpriced load. */
export function readPrice(reader: TableReader, sap: Sap, volumeColumn: Column): Price {
  const valueCents = readValue(reader);
  const amount = readUnitPrice(reader, 'rate');
  if (amount === null) return { rate: null, valueCents };

  const volumeUnit = (): string => unitOf(reader, volumeColumn, 'volume');
  const priceOn = (id: string): Price => {
    const basis = RATE_BASES[id]!;
    const isImperial = basis.unit === 'gal' && volumeUnit() === 'imperial';
    return priceAt(sap, { ...basis, amount: isImperial ? amount * VOLUME_UNITS.imperial.perStored : amount });
  };
  const stated =
    basisNamedIn(reader.text('rateBasis'), volumeUnit) ?? basisNamedIn(reader.text('rate'), volumeUnit);
  if (valueCents !== null && (valueCents > 0 || amount * sap.gallons < 1 || isFree(reader))) {
    const prices = (stated ? [stated] : Object.keys(RATE_BASES)).map(priceOn);
    if (valueCents > 0 && !prices.some((price) => isNear(price.valueCents, valueCents))) {
      reader.doubts.push(
        `The rate ${quoted(reader.text('rate'))} does not give the value ${formatCents(valueCents)}. The value is kept.`,
      );
    }
    return {
      rate: prices.find((price) => isWithinACent(price.valueCents, valueCents))?.rate ?? null,
      valueCents,
    };
  }

  const { heading } = reader.column('rate')!;
  const basis =
    stated ??
    reader.decide('rateBasis', () => ({
      label: `What is ${quoted(heading)} counted in?`,
      detail: `Row ${reader.row.number} has ${quoted(reader.text('rate'))}.`,
      options: [...BASIS_OPTIONS, { value: 'load', label: 'Dollars for the whole load' }],
      guess: basisNamedIn(heading, volumeUnit),
    }));
  if (basis === 'load') return { rate: null, valueCents: readCents(reader, 'rate') ?? null };
  // The sap still counts in the preview. An open question keeps it from being imported unpriced.
  return basis === null ? { rate: null, valueCents: null } : priceOn(basis);
}
