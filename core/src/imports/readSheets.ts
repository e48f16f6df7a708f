import { groupBy } from '../log/sapTotals';
import { formatCount } from '../units/format';
import { NOT_VOLUMES } from './cells/units';
import { optionsOf } from './decisions';
import { describeRow } from './describeRow';
import type { TablePreview } from './protocol';
import { withoutRepeats, type ReadTable } from './repeatedTables';
import { readRows, type RecordRow } from './rows/readRows';
import { noticeOtherYear, noticeParts, noticeRunningTotals } from './rows/tableNotices';
import { TableReader, type Reading } from './rows/tableReader';
import {
  clipped,
  columnLetter,
  ImportRefusal,
  oneLine,
  quoted,
  refuseOver,
  textOf,
  wordsOf,
  type Sheet,
} from './sheet';
import { findTables, guessHeadingRow, type Table } from './tables/findTables';
import { columnsOf, guessKind, guessRoles, holdsNumbers, type Column } from './tables/guessColumns';
import { REPEATABLE_ROLES, ROLES, type Role, type TableKind } from './tables/roles';

const KINDS = {
  loads: 'Sap loads',
  payments: 'Payments to suppliers',
  barrels: 'Barrels of syrup',
  skip: 'Nothing to import',
};
const NOT_READ = 'none';
const EXAMPLES = 3;

/** A table needs one role of each group. */
const NEEDED: Record<TableKind, [Role[], string][]> = {
  loads: [
    [['date'], 'date'],
    [['volume', 'supplierVolume'], 'volume'],
  ],
  payments: [
    [['date'], 'date'],
    [['paid'], 'amount'],
  ],
  barrels: [[['gross', 'net', 'syrup'], 'weight or volume']],
};

/** The user's choice for one column takes its role away from any other that was guessed to have it. */
function assignRoles(
  table: Table,
  columns: Column[],
  kind: TableKind,
  preview: TablePreview,
  { decisions }: Reading,
): Map<string, Column[]> {
  const guesses = guessRoles(columns, kind);
  const letterOf = (column: Column): string => columnLetter(table.firstColumn + column.index);
  const idOf = (column: Column): string => `column.${preview.id}.${letterOf(column)}`;
  const chosen = new Set(columns.map((column) => decisions.given(idOf(column))));
  const options = optionsOf({ [NOT_READ]: 'Not imported', ...ROLES[kind] });

  const roles = new Map<Column, string | null>();
  for (const column of columns) {
    const guess = guesses.get(column);
    const isDisplaced = guess && chosen.has(guess) && !REPEATABLE_ROLES.has(guess);
    const name = column.heading ? clipped(column.heading, 60) : `Column ${letterOf(column)}`;
    const samples = column.samples.slice(0, EXAMPLES).map((cell) => clipped(oneLine(textOf(cell)), 24));
    const choice = {
      label: guess === null ? `What does ${quoted(name)} hold?` : name,
      detail: samples.join(' · ') || 'Empty',
      options,
      guess: guess === undefined || isDisplaced ? NOT_READ : guess,
    };
    roles.set(
      column,
      decisions.decide(idOf(column), () => choice, preview.columns),
    );
  }
  return groupBy(columns, (column) => roles.get(column) ?? NOT_READ);
}

function readTable(table: Table, preview: TablePreview, name: string, reading: Reading): RecordRow[] {
  const { decisions, report } = reading;
  const place = { sheet: table.sheet, row: null };
  const columns = columnsOf(table);
  const guess = guessKind(table, columns);
  const headings = quoted(table.headings.filter(Boolean).join(', '));
  const choice = {
    label: guess ? 'Holds' : `What does ${name ? quoted(name) : 'the file'} hold?`,
    detail: guess ? undefined : table.headingRow ? `Its headings are ${headings}.` : 'It has no headings.',
    options: optionsOf(KINDS),
    guess,
  };
  const kind = decisions.decide(`holds.${preview.id}`, () => choice, preview.guesses) as
    keyof typeof KINDS | null;
  function leaveAllOut(reason: string): [] {
    const [first, last] = [table.rows[0]!.number, table.rows[table.rows.length - 1]!.number];
    report.leaveOut(
      place,
      `${first === last ? `Row ${first} is` : `Rows ${first} to ${last} are`} not read: ${reason}.`,
    );
    return [];
  }
  if (kind === null) {
    const other = table.headings.find((heading) => NOT_VOLUMES.test(wordsOf(heading)));
    const hint = other ? `, and ${quoted(other)} is not in gallons, litres or quarts` : '';
    return leaveAllOut(`no heading says whether they are loads, payments or barrels${hint}`);
  }
  if (kind === 'skip')
    return leaveAllOut(guess === 'skip' ? 'no columns of dates and quantities were found' : 'you chose so');

  const roles = assignRoles(table, columns, kind, preview, reading);
  const missing = NEEDED[kind].find(([group]) => !group.some((role) => roles.has(role)));
  if (missing) return leaveAllOut(`no column is set as the ${missing[1]}`);
  const doubled = [...roles].find(
    ([role, same]) => same.length > 1 && role !== NOT_READ && !REPEATABLE_ROLES.has(role as Role),
  );
  if (doubled) return leaveAllOut(`${formatCount(doubled[1].length, 'column')} are set as the ${doubled[0]}`);

  const unread = (roles.get(NOT_READ) ?? []).filter(holdsNumbers);
  if (unread.length > 0) {
    const names = unread.map(({ heading, index }) =>
      heading ? quoted(heading) : columnLetter(table.firstColumn + index),
    );
    report.passOver(
      { ...place, row: table.headingRow || null },
      `Columns of numbers that are not imported: ${names.join(', ')}`,
    );
  }
  const reader = new TableReader(reading, table, { id: preview.id, name, guesses: preview.guesses }, roles);
  const records = readRows(reader, kind);
  noticeParts(reader, unread);
  noticeRunningTotals(reader);
  noticeOtherYear(reader, records);
  preview.examples = records
    .slice(0, EXAMPLES)
    .map((record) => `Row ${record.row}: ${describeRow(record, reading.system)}`);
  return records;
}

/** Finds every table of every sheet and reads its rows. A table's id is its sheet's number, then `b`, `c`… */
export function readSheets(
  sheets: readonly Sheet[],
  reading: Reading,
): { records: RecordRow[]; tables: TablePreview[] } {
  const previews: TablePreview[] = [];
  const read: ReadTable[] = [];
  sheets.forEach((sheet, sheetIndex) => {
    const guess = String(guessHeadingRow(sheet));
    const sheetGuesses: TablePreview['guesses'] = [];
    const lastRow = Math.max(sheet.rows.length - 1, Number(guess));
    const check = (typed: string): string | undefined =>
      /^\d+$/.test(typed) && Number(typed) <= lastRow
        ? undefined
        : `Enter a row from 1 to ${lastRow}, or 0 for none.`;
    const choice = { label: 'Row of headings', check, guess };
    const headingRow =
      reading.decisions.decide(`headings.${sheetIndex + 1}`, () => choice, sheetGuesses) ?? guess;

    const found = findTables(sheet, Number(headingRow));
    const tables = found.filter(
      (table, index) => table.rows.length > 0 || (index === 0 && headingRow !== guess),
    );
    refuseOver('tables', previews.length + tables.length);
    for (const { titles, headingRow: row } of found.filter((table) => table.rows.length === 0)) {
      for (const title of titles)
        reading.report.passOver({ sheet: sheet.name, row: title.number }, 'Above the headings');
      if (row > 0) reading.report.passOver({ sheet: sheet.name, row }, 'Headings with no rows under them');
    }
    tables.forEach((table, index) => {
      const corner = `${columnLetter(table.firstColumn)}${table.headingRow || 1}`;
      const name = [sheet.name, table.group ?? (tables.length > 1 && `table at ${corner}`)]
        .filter(Boolean)
        .join(', ');
      const id = `${sheetIndex + 1}${index === 0 ? '' : columnLetter(index).toLowerCase()}`;
      const title = name.replace(/^table/, 'Table');
      const preview: TablePreview = {
        id,
        title,
        examples: [],
        guesses: index === 0 ? sheetGuesses : [],
        columns: [],
      };
      previews.push(preview);
      if (table.rows.length === 0) return;
      const records = readTable(table, preview, title, reading);
      read.push({ preview, records });
      if (sheet.isHidden && records.length > 0)
        reading.report.doubt(
          { sheet: sheet.name, row: null },
          'This sheet is hidden, and is read like any other.',
        );
    });
  });
  if (previews.length === 0) {
    throw new ImportRefusal(
      reading.report.otherRows.length > 0 ? 'has headings but no rows under them.' : 'is empty.',
    );
  }
  return { records: withoutRepeats(read, reading).flatMap(({ records }) => records), tables: previews };
}
