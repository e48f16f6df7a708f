import { nameKey } from '../maps/places/nameKey';
import { withoutFormulaGuard } from '../text/csv';
import { formatNumber } from '../units/format';
import { IMPORT_LIMITS } from './protocol';

/** A workbook's dates and times arrive as ISO text with no zone. */
export type Cell = string | number | null;

export interface Sheet {
  /** Empty for a text file. */
  name: string;
  isHidden?: boolean;
  /** Its workbook numbers days from 1904, as old Macs did, and not from 1900. */
  countsFrom1904?: boolean;
  /** Empty rows keep their place, so that a row's number is the one that the user sees. */
  rows: Cell[][];
}

/** The file as a whole cannot be used. The message follows its name: "sap.xls is an old Excel file." */
export class ImportRefusal extends Error {}

export function refuseOver(
  limit: 'rows' | 'columns' | 'tables' | 'suppliers' | 'questions',
  count: number,
): void {
  if (count <= IMPORT_LIMITS[limit]) return;
  const remedy = limit === 'columns' ? 'Delete those that you do not need.' : 'Split it by season.';
  throw new ImportRefusal(`has more than ${formatNumber(IMPORT_LIMITS[limit])} ${limit}. ${remedy}`);
}

const UNPRINTABLE = /(?![\n\t\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu;

export function textOf(cell: Cell | undefined): string {
  if (typeof cell !== 'string') return cell == null ? '' : String(cell);
  const text = /^[ -~]*$/.test(cell) ? cell : cell.replace(UNPRINTABLE, '').normalize('NFC');
  return withoutFormulaGuard(text).trim();
}

export const filledTexts = (cells: readonly Cell[]): string[] => cells.map(textOf).filter(Boolean);

/** Text as it is searched for words: `Sap_Gal.` is `sap gal`, and `$/L` is `$ per l`. */
export const wordsOf = (text: string): string =>
  nameKey(
    text
      .replace('º', '°')
      .normalize('NFKC')
      .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
      .replaceAll('/', ' per '),
  )
    .replace(/[$€¢%#]/g, ' $& ')
    .replace(/[\s_:;[\]°?*!"]+/g, ' ')
    .trim();

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** Cuts between characters, never inside one. */
export const clipped = (text: string, length: number): string =>
  text.length <= length ? text : `${text.slice(0, length - 1).replace(/\p{Cs}$/u, '')}…`;

export const quoted = (text: string): string => `“${oneLine(clipped(text, 60))}”`;

export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
