import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Text that a spreadsheet would run as a formula. A plain negative number is left alone. */
const FORMULA_START = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** CSV that a spreadsheet opens cleanly: marked as UTF-8, with `=1+1` kept as text by a leading apostrophe. */
export const toCsv = (rows: readonly (readonly CsvCell[])[]): string =>
  `\uFEFF${Papa.unparse(rows as CsvCell[][], { escapeFormulae: FORMULA_START })}\r\n`;

/** Undoes the apostrophe of `toCsv`, for reading our own exports back. */
export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;
