import { KILOGRAMS_PER_POUND, LITRES_PER_GALLON } from '../../units/measures';

export interface FileUnit {
  label: string;
  /** How many make one stored gallon or pound. */
  perStored: number;
  /** Matches the output of `wordsOf`. */
  words: RegExp;
}
export type FileUnits = Record<string, FileUnit>;

const LITRES_PER_IMPERIAL_GALLON = 4.54609;

export const VOLUME_UNITS = {
  imperial: {
    label: 'Imperial gallons',
    perStored: LITRES_PER_GALLON / LITRES_PER_IMPERIAL_GALLON,
    words: /\b((imp|imperial|uk|canadian|cdn) gal(lon)?s?|gal(lon)?s? (imp\w*|uk|canadi\w+|cdn))\b/,
  },
  gal: { label: 'US gallons', perStored: 1, words: /\b(us )?gal(l?ons?|s)?( us)?\b|^g$/ },
  L: { label: 'Litres', perStored: LITRES_PER_GALLON, words: /\b(l|lts?|ltrs?|lit(re|er|ro)s?)\b/ },
  qt: { label: 'US quarts', perStored: 4, words: /\b(qts?|quarts?)\b/ },
} satisfies FileUnits;

export const WEIGHT_UNITS = {
  lb: { label: 'Pounds', perStored: 1, words: /\b(lbs?|pounds?|livres?)\b|^#$/ },
  kg: { label: 'Kilograms', perStored: KILOGRAMS_PER_POUND, words: /\b(kgs?|kilo(gram|gramme)?s?)\b/ },
} satisfies FileUnits;

/** Measures of sap that cannot be turned into gallons here. */
export const NOT_VOLUMES =
  /\b(lbs?|pounds|kgs?|buckets?|pails?|barrels?|drums?|tanks|totes?|loads|inches|cm|ml|oz|cups|m3|hl|hectolit\w+)\b/;

export const CENTS = /¢|\bcents?\b/;

/** `North Lot (gal)` is North Lot. */
export const withoutVolumeUnit = (heading: string): string =>
  heading.replace(/\s*\(?\b(gal(lon)?s?|L|lit(re|er)s?)\.?\)?$/i, '');

export const unitNamedIn = (words: string, units: FileUnits): string | undefined =>
  words === '' ? undefined : Object.keys(units).find((id) => units[id]!.words.test(words));

/** Whether words beside a number change what it counts: a measure of any kind, or cents. */
export const namesUnit = (words: string): boolean =>
  unitNamedIn(words, { ...VOLUME_UNITS, ...WEIGHT_UNITS }) !== undefined ||
  NOT_VOLUMES.test(words) ||
  CENTS.test(words);

/** 757.082357 L was 200 gal before an export rounded it, and should be again. */
export function withoutConversionNoise(converted: number): number {
  const rounded = Number(converted.toFixed(3));
  return Math.abs(rounded - converted) < 2e-6 ? rounded : converted;
}
