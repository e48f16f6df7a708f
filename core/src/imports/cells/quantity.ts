import { parseTypedNumber } from '../../units/typedNumber';
import { textOf, wordsOf, type Cell } from '../sheet';

export type DecimalMark = '.' | ',';

/** The one number in a cell, and the words around it. */
export interface Quantity {
  value: number;
  before: string;
  after: string;
  /** The decimal mark that its spelling proves. */
  mark?: DecimalMark;
  /** Set for `1,250` and `1.250`. `value` is then 1.25, which is right only if this is the decimal mark. */
  doubtfulMark?: DecimalMark;
}

const MAX_LENGTH = 100;
const DIGITS = String.raw`\d(?:[\d.,'’ ]*\d)?|(?<![a-z])[.,]\d+`;
const ONE_NUMBER = new RegExp(String.raw`^(\D*?)(${DIGITS})(e[-+]?\d+)?(?: ([1-7])/([2348]))?(\D*)$`, 'i');
const FRACTIONS: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75' };
const MINUS = /[-−–]\s*[$€]?\s*$|^[$€\s]*\([$€\s]*$/;

/** Null unless the cell holds exactly one number: `22 gal`, `$1,200.50`, `2 250,5`, `22 1/2`, but not `20-25`. */
export function parseQuantity(cell: Cell | undefined): Quantity | null {
  if (typeof cell === 'number') {
    return Number.isFinite(cell) ? { value: Number(cell.toPrecision(14)), before: '', after: '' } : null;
  }
  const written = textOf(cell);
  if (written === '' || written.length > MAX_LENGTH) return null;
  const match = ONE_NUMBER.exec(
    written
      .replace(/\s*([¼½¾])/, (_, sign: string) => FRACTIONS[sign]!)
      .replace('º', '°')
      .normalize('NFKC'),
  );
  if (!match) return null;

  const [, before = '', digits = '', exponent = '', numerator, denominator, after = ''] = match;
  const isDoubtful = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  const typed = parseTypedNumber(isDoubtful ? digits.replace(',', '.') : digits.replace(/['’]/g, ' '));
  if (typed.status !== 'number') return null;
  const size = exponent ? Number(typed.value + exponent) : typed.value;
  if (!Number.isFinite(size)) return null;

  const lastMark = /^(?!\d+(,\d{3}){2,}$).*([.,])\d+$/.exec(digits)?.[2] as DecimalMark | undefined;
  const isNegative = MINUS.test(before) || /^[-−]$/.test(after);
  return {
    value: (isNegative ? -1 : 1) * (size + (numerator ? Number(numerator) / Number(denominator) : 0)),
    before: before && wordsOf(before),
    after: after && wordsOf(after),
    [isDoubtful && !exponent ? 'doubtfulMark' : 'mark']: lastMark,
  };
}

export function isBareNumber(cell: Cell | undefined): boolean {
  const quantity = parseQuantity(cell);
  return quantity !== null && quantity.before === '' && quantity.after === '';
}

const HEDGES =
  /\b(collected|got|about|approx\w*|appx|aprox|around|roughly|est|estimated?|guess|ish|ca|circa|env|environ|maybe)\b|[~≈]/g;

/** Whether nothing stands beside the number but `expected` and words such as "about". */
export const hasOnlyWords = ({ before, after }: Quantity, expected?: RegExp): boolean =>
  [before, after].every(
    (words) =>
      words === '' || (expected ? words.replace(expected, '') : words).replace(HEDGES, '').trim() === '',
  );

/** A dash, `n/a` or `?`: the writer had nothing to put there. */
export const isNothing = (text: string): boolean =>
  /^([-–—?.\s]*|n\/?a|n\.?d\.?|none|nil|null|nan|unknown)$/i.test(text);
