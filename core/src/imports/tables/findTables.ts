import { looksLikeDate } from '../cells/date';
import { parseQuantity } from '../cells/quantity';
import { unitNamedIn, VOLUME_UNITS, WEIGHT_UNITS, withoutVolumeUnit } from '../cells/units';
import { filledTexts, oneLine, textOf, wordsOf, type Cell, type Sheet } from '../sheet';
import { isHeadingRow, matchHeading } from './headings';

export interface Row {
  /** From 1, as a spreadsheet shows it. */
  number: number;
  cells: Cell[];
}

export interface Table {
  sheet: string;
  /** 0 where the table has no headings. */
  headingRow: number;
  headings: string[];
  /** Where it starts on the sheet, which its rows' cells do not show. */
  firstColumn: number;
  /** Whether it shares its rows with another table, so that its title tells the two apart. */
  isBeside?: boolean;
  /** The name over its columns, where it shares its dates too. */
  group?: string;
  titles: Row[];
  /** A second line of headings, and the headings again on a later page. */
  extraHeadingRows: Row[];
  rows: Row[];
}

const ROWS_TO_SEARCH = 100;

export const looksLikeRecord = ({ cells }: Row): boolean =>
  cells.some(looksLikeDate) && cells.some((cell) => !looksLikeDate(cell) && parseQuantity(cell) !== null);

const filledRows = (sheet: Sheet): Row[] =>
  sheet.rows
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => textOf(cell) !== ''));

/** Where no row names our columns: the row of words above the first record, else none. */
export function guessHeadingRow(sheet: Sheet): number {
  const rows = filledRows(sheet);
  const named = rows.findIndex(({ cells }) => isHeadingRow(cells));
  if (named >= 0) return rows[isHeadingRow(rows[named + 1]?.cells ?? []) ? named + 1 : named]!.number;
  const first = rows.slice(0, ROWS_TO_SEARCH).findIndex(looksLikeRecord);
  const candidates = first < 0 ? rows.slice(0, ROWS_TO_SEARCH) : rows.slice(0, first);
  const width = ({ cells }: Row): number => (cells.some(looksLikeDate) ? 0 : filledTexts(cells).length);
  const widest = Math.max(...candidates.map(width));
  const isEnough = widest > 1 || candidates.some(({ cells }) => cells.length > 1 && matchHeading(cells[1]));
  const fitting = isEnough ? candidates.filter((row) => width(row) === widest) : [];
  const found = first < 0 ? fitting[0] : fitting.pop();
  return found && found !== rows[rows.length - 1] ? found.number : 0;
}

/** A row of units, or the lower half of headings that take two rows. */
function continuesHeadings({ cells }: Row): boolean {
  const texts = filledTexts(cells);
  if (texts.some((text) => /\d/.test(text))) return false;
  const isUnit = (text: string): boolean =>
    unitNamedIn(wordsOf(text), { ...VOLUME_UNITS, ...WEIGHT_UNITS }) !== undefined && text.length < 16;
  return texts.some(isUnit) || texts.filter(matchHeading).length > 1;
}

const isLoneText = ({ cells }: Row): boolean => filledTexts(cells).length === 1 && !cells.some(looksLikeDate);
const headingsOf = (cells: readonly Cell[]): string[] => cells.map((cell) => oneLine(textOf(cell)));
const headingKey = (cells: readonly Cell[]): string =>
  wordsOf(cells.map(textOf).join('|')).replace(/\|+$/, '');

/** Tells two "Gallons" apart by the "Sap" and "Syrup" above them, each of which may span several columns. */
function withGroupNames(headings: string[], above: readonly Cell[]): string[] {
  if (filledTexts(above).length < 2) return headings;
  let group = '';
  return headings.map((heading, index) => {
    group = oneLine(textOf(above[index])) || group;
    const isRepeated = heading !== '' && headings.indexOf(heading) !== headings.lastIndexOf(heading);
    return isRepeated && !/\d/.test(group) ? `${group} ${heading}`.trim() : heading;
  });
}

/** Seasons are often kept side by side, each starting with its own date column. */
function splitSideBySide(table: Table): Table[] {
  const { headings } = table;
  const dateColumns = headings.flatMap((heading, index) =>
    matchHeading(heading)?.meaning === 'date' ? [index] : [],
  );
  const starts = dateColumns.map((column) => column - dateColumns[0]!);
  const slices = starts.map((start, index): [number, number?] => [start, starts[index + 1]]);
  if (slices.length < 2 || !slices.every((slice) => isHeadingRow(headings.slice(...slice)))) return [table];
  return slices.map((slice) => {
    const cut = (rows: Row[]): Row[] =>
      rows
        .map(({ number, cells }) => ({ number, cells: cells.slice(...slice) }))
        .filter(({ cells }) => filledTexts(cells).length > 0);
    return {
      ...table,
      isBeside: true,
      firstColumn: slice[0],
      headings: headings.slice(...slice),
      titles: cut(table.titles),
      extraHeadingRows: cut(table.extraHeadingRows),
      rows: cut(table.rows),
    };
  });
}

/** One column of dates, then a volume and a Brix for each supplier or tank: `Ridge gal, Ridge Brix, North gal, North Brix`. */
function splitGroups(table: Table): Table[] {
  const { headings } = table;
  const matches = headings.map(matchHeading);
  const starts = matches.flatMap((match, index) => (match?.meaning === 'volume' ? [index] : []));
  const names = starts.map((start) => withoutVolumeUnit(headings[start]!));
  const width = starts[1]! - starts[0]!;
  const isGroup = (start: number, index: number): boolean =>
    start === starts[0]! + index * width &&
    matches[start]!.rank === matches[starts[0]!]!.rank &&
    !['', headings[start]].includes(names[index]) &&
    matches.slice(start, start + width).some((match) => match?.meaning === 'brix');
  if (starts.length < 2 || !starts.every(isGroup)) return [table];
  return starts.map((start, index) => {
    const isShared = (column: number): boolean =>
      column < starts[0]! || column >= starts[0]! + starts.length * width;
    const isKept = (column: number): boolean =>
      isShared(column) || (column >= start && column < start + width);
    const hasNothingOfIts = (row: Row): boolean =>
      looksLikeRecord(row) && filledTexts(row.cells.slice(start, start + width)).length === 0;
    return {
      ...table,
      isBeside: true,
      group: names[index],
      headings: headings.map((heading, column) => (isKept(column) ? heading : '')),
      rows: table.rows
        .filter((row) => !hasNothingOfIts(row))
        .map(({ number, cells }) => ({
          number,
          cells: cells.map((cell, column) => (isKept(column) ? cell : null)),
        }))
        .filter(({ cells }) => filledTexts(cells).length > 0),
    };
  });
}

/** The table under `headingRow`, and each later one that starts with other headings. */
export function findTables(sheet: Sheet, headingRow: number): Table[] {
  const tables: Table[] = [];
  let key = '';
  function start(number: number, titles: Row[]): Table {
    const cells = sheet.rows[number - 1] ?? [];
    const headings = withGroupNames(headingsOf(cells), sheet.rows[number - 2] ?? []);
    key = headingKey(cells);
    tables.push({
      sheet: sheet.name,
      headingRow: number,
      headings,
      firstColumn: 0,
      titles,
      extraHeadingRows: [],
      rows: [],
    });
    return tables[tables.length - 1]!;
  }

  let table = start(headingRow, []);
  for (const row of filledRows(sheet)) {
    if (row.number <= headingRow) {
      if (row.number < headingRow) table.titles.push(row);
    } else if (isHeadingRow(row.cells)) {
      if (headingKey(row.cells) === key) {
        table.extraHeadingRows.push(row);
        continue;
      }
      let end = table.rows.length;
      while (end > 0 && isLoneText(table.rows[end - 1]!)) end--;
      table = start(row.number, table.rows.splice(end));
    } else if (row.number === table.headingRow + 1 && table.headingRow > 0 && continuesHeadings(row)) {
      headingsOf(row.cells).forEach((lower, index) => {
        table.headings[index] = `${table.headings[index] ?? ''} ${lower}`.trim();
      });
      table.extraHeadingRows.push(row);
    } else {
      table.rows.push(row);
    }
  }
  return tables.flatMap(splitSideBySide).flatMap(splitGroups);
}
