import { formatNumber } from '../../units/format';
import { hasOnlyWords, isNothing, parseQuantity, type DecimalMark, type Quantity } from '../cells/quantity';
import {
  CENTS,
  NOT_VOLUMES,
  unitNamedIn,
  VOLUME_UNITS,
  WEIGHT_UNITS,
  withoutConversionNoise,
  type FileUnits,
} from '../cells/units';
import type { Choice } from '../decisions';
import { quoted, textOf, wordsOf } from '../sheet';
import { titleWords, type Column } from '../tables/guessColumns';
import type { Role } from '../tables/roles';
import { RowFault, Unanswered, type TableReader } from './tableReader';

/** Columns whose numbers can reach the thousands, and those whose numbers cannot. */
const LARGE: Role[] = ['volume', 'supplierVolume', 'value', 'paid', 'gross', 'tare', 'net', 'syrup'];
const SMALL: Role[] = ['brix', 'rate', 'price', 'light'];

const CURRENCY = /[$€]|\b(usd?|cad?|can|c|dollars?)\b/g;
const PERCENT = /%|\b(brix|bx|b|deg\w*|percent|pct|sugar)\b/g;
const FRENCH =
  /\b(fournisseurs?|producteur|quantite|qte|d?eau|seve|sucre|prix|montant|heure|sirop|classe|nom)\b/;
const REMARK_AFTER_NUMBER = /^[\d.,]+ ?(\(|[,;–-] )\p{L}/u;
const MAX_DOLLARS = 10_000_000;

const MEASURES = {
  volume: { units: VOLUME_UNITS as FileUnits, us: 'gal', metric: 'L' },
  weight: { units: WEIGHT_UNITS as FileUnits, us: 'lb', metric: 'kg' },
};
type MeasureName = keyof typeof MEASURES;

/** `1,250` is taken for 1250, as when typed, unless the table has decimal commas. `1.250` needs the table to show which. */
function describeDecimalMark(reader: TableReader, example: Quantity): Choice {
  const marks = new Set<DecimalMark | undefined>();
  const [large, small] = [reader.columns(...LARGE), reader.columns(...SMALL)];
  for (const { cells } of reader.table.rows) {
    for (const { index } of large) marks.add(parseQuantity(cells[index])?.mark);
    for (const { index } of small) {
      const quantity = parseQuantity(cells[index]);
      marks.add(quantity?.mark ?? quantity?.doubtfulMark);
    }
  }
  const [hasPoint, hasComma] = [marks.has('.'), marks.has(',')];
  const isComma = example.doubtfulMark === ',';
  const guess = isComma
    ? hasComma
      ? null
      : 'point'
    : hasPoint === hasComma
      ? null
      : hasPoint
        ? 'point'
        : 'comma';
  const written = example.value.toFixed(3).replace('.', example.doubtfulMark!);
  const [decimal, thousands] = [formatNumber(example.value, 3), String(Math.round(example.value * 1000))];
  return {
    label: guess ? 'Decimal mark' : `What number is “${written}”?`,
    options: [
      { value: 'point', label: `${isComma ? thousands : decimal}: decimals follow a point` },
      { value: 'comma', label: `${isComma ? decimal : thousands}: decimals follow a comma` },
    ],
    guess,
  };
}

function sizeOf(reader: TableReader, quantity: Quantity): number {
  if (!quantity.doubtfulMark) return quantity.value;
  const mark = reader.decide('decimal', () => describeDecimalMark(reader, quantity));
  if (mark === null) throw new Unanswered('a comma or point may mark either decimals or thousands');
  const isDecimal = (mark === 'point') === (quantity.doubtfulMark === '.');
  return isDecimal ? quantity.value : Math.round(quantity.value * 1000);
}

/** Gross, tare and net are in one unit, unless a heading names its own. */
const sharesUnit = ({ heading }: Column, measure: MeasureName): boolean =>
  measure === 'weight' && unitNamedIn(wordsOf(heading), WEIGHT_UNITS) === undefined;

const SAYS_US = /\b(us|americains?)\b/;

/** Whether a heading or title has said which gallon a plain "gal" is. */
const gallonsAreImperial = (reader: TableReader, { heading }: Column): boolean =>
  !SAYS_US.test(wordsOf(heading)) &&
  VOLUME_UNITS.imperial.words.test(`${wordsOf(heading)} | ${titleWords(reader.table)}`);

function describeUnit(reader: TableReader, column: Column, measure: MeasureName): Choice {
  const { units, [reader.reading.system]: usual } = MEASURES[measure];
  const namedIn = (words: string): string | undefined => unitNamedIn(words, units);
  const inCells = new Set(column.samples.flatMap((cell) => namedIn(parseQuantity(cell)?.after ?? '') ?? []));
  const siblings = measure === 'weight' ? reader.columns('gross', 'tare', 'net') : [];
  const inHeadings = [column, ...siblings].map(({ heading }) => namedIn(wordsOf(heading))).find(Boolean);
  // One "80 L" among plain numbers is as likely the exception as the rule.
  const inTheirCells = inCells.size === 1 && inCells.has(usual) ? usual : undefined;
  // A lone L in a title is more often an initial.
  const inTitle = namedIn(titleWords(reader.table).replace(/\b\w\w?\b(?<!lb|kg)/g, ''));
  const hasOtherUnit = measure === 'volume' && NOT_VOLUMES.test(wordsOf(column.heading));
  const stated =
    measure === 'volume' && gallonsAreImperial(reader, column) && inHeadings === 'gal'
      ? 'imperial'
      : (inHeadings ?? (hasOtherUnit ? undefined : (inTitle ?? inTheirCells)));
  const name = column.heading && !sharesUnit(column, measure) ? quoted(column.heading) : measure;
  const isAsked = !stated && (hasOtherUnit || inCells.size > 0 || reader.column('unit') !== undefined);
  if (!stated && !isAsked)
    reader.notice(`The file gives no unit of ${measure}. Check the unit that was taken.`);
  const headings = wordsOf(reader.table.headings.join(' '));
  if (stated === 'gal' && FRENCH.test(headings) && !SAYS_US.test(headings))
    reader.notice(
      'Gallons in Quebec are often imperial, a fifth larger than US gallons. Check the unit that was taken.',
    );
  return {
    label: isAsked ? `What unit are the plain numbers of ${name} in?` : `Unit of ${name}`,
    options: Object.entries(units).map(([value, { label }]) => ({ value, label })),
    guess: isAsked ? null : (stated ?? usual),
  };
}

/** The unit of a column's plain number, in the reader's row. */
export function unitOf(reader: TableReader, column: Column, measure: MeasureName): string {
  const written = reader.text('unit');
  if (written !== '') {
    const named = unitNamedIn(wordsOf(written), VOLUME_UNITS);
    if (!named) throw new RowFault(`${quoted(written)} is not gallons, litres or quarts.`);
    return named;
  }
  const part = sharesUnit(column, measure) ? undefined : column.index + 1;
  const unit = reader.decide(`${measure}Unit`, () => describeUnit(reader, column, measure), part);
  if (unit === null) throw new Unanswered(`the unit of ${measure} is not clear`);
  return unit;
}

/** In gallons or pounds, or null for an empty cell. Other words may stand only beside a unit: `40 pails` is no volume. */
export function readMeasure(
  reader: TableReader,
  column: Column | undefined,
  measure: MeasureName,
): number | null {
  const text = textOf(reader.cell(column));
  if (!column || isNothing(text)) return null;
  const { units } = MEASURES[measure];
  const quantity = parseQuantity(reader.cell(column));
  const named = quantity && unitNamedIn(quantity.after, units);
  const ownUnit = named && quantity.after.search(units[named]!.words) === 0 ? named : undefined;
  const isRemark = REMARK_AFTER_NUMBER.test(text) && !named && !NOT_VOLUMES.test(quantity?.after ?? '');
  const isReadable = quantity && (ownUnit || isRemark || hasOnlyWords(quantity));
  if (!isReadable || /^\w+ (per|buckets?|pails?)\b/.test(quantity.after)) {
    throw new RowFault(`${quoted(text)} is not a ${measure}.`);
  }
  const size = sizeOf(reader, quantity);
  if (size < 0) throw new RowFault(`${quoted(text)} is below zero.`);
  if (size === 0) return 0;
  if (
    text.endsWith('?') ||
    quantity.before ||
    quantity.after.replace(ownUnit ? units[ownUnit]!.words : '', '')
  ) {
    reader.doubts.push(`${quoted(text)} is read as ${formatNumber(size, 3)}.`);
  }
  const isColumnsGallon =
    ownUnit === 'gal' && !SAYS_US.test(quantity.after) && gallonsAreImperial(reader, column);
  const { perStored } = units[ownUnit && !isColumnsGallon ? ownUnit : unitOf(reader, column, measure)]!;
  return perStored === 1 ? size : withoutConversionNoise(size / perStored);
}

/** Null for an empty cell, and undefined for one that holds something else. */
export function readCents(reader: TableReader, role: Role): number | null | undefined {
  const cell = reader.cell(reader.column(role));
  const text = textOf(cell);
  if (/^(\$\s*-|-\s*\$|free|gratuit)$/i.test(text)) return 0;
  if (isNothing(text)) return null;
  const quantity = parseQuantity(cell);
  if (!quantity || !hasOnlyWords(quantity, CURRENCY)) return undefined;
  const dollars = sizeOf(reader, quantity);
  return Math.abs(dollars) > MAX_DOLLARS ? undefined : Math.round(Number((dollars * 100).toPrecision(13)));
}

/** A price in dollars for each unit, which may be written in cents or for each 100. Null if there is none to read. */
export function readUnitPrice(reader: TableReader, role: Role): number | null {
  const column = reader.column(role);
  const text = textOf(reader.cell(column));
  if (!column || isNothing(text)) return null;
  const quantity = parseQuantity(reader.cell(column));
  if (!quantity || quantity.value < 0 || quantity.after.startsWith('%')) {
    reader.doubts.push(`${quoted(text)} is not a ${role}, and is not used.`);
    return null;
  }
  const isCents =
    CENTS.test(`${quantity.after} ${column.heading.toLowerCase()}`) || /^c\b/.test(quantity.after);
  const per = /(?:\/|per |par ) ?(100|1[, ]?000)\b/i.exec(column.heading)?.[1]?.replace(/\D/, '');
  const divisor = (isCents ? 100 : 1) * Number(per ?? 1);
  return divisor === 1 ? quantity.value : Number((quantity.value / divisor).toPrecision(12));
}

/**
 * Brix or transmittance, or null if the cell has none within `range`. A cell that a spreadsheet shows as 2.1% holds
 * 0.021, so a plain number under `fractionsBelow` is multiplied by 100.
 */
export function readPercent(
  reader: TableReader,
  role: 'brix' | 'light',
  range: { min: number; max: number; fractionsBelow: number },
): number | null {
  const column = reader.column(role);
  const text = textOf(reader.cell(column));
  if (!column || isNothing(text)) return null;
  const quantity = parseQuantity(reader.cell(column));
  let value = quantity && hasOnlyWords(quantity, PERCENT) ? quantity.value : NaN;
  const isFraction = value > 0 && value < range.fractionsBelow && quantity?.after === '';
  if (isFraction) value = Number((value * 100).toPrecision(12));
  if (value >= range.min && value <= range.max) {
    if (isFraction)
      reader.notice(`${quoted(column.heading)} holds fractions, which are read as percentages.`);
    return value;
  }
  const name = role === 'brix' ? 'Brix' : 'transmittance';
  reader.doubts.push(`${quoted(text)} is not a ${name} from ${range.min} to ${range.max}, and is not used.`);
  return null;
}
