import { formatCount } from '../../units/format';
import { looksLikeDate } from '../cells/date';
import { parseQuantity } from '../cells/quantity';
import { filledTexts, quoted, textOf, wordsOf } from '../sheet';
import { looksLikeRecord, type Row } from '../tables/findTables';
import type { Role, TableKind } from '../tables/roles';
import { readBarrelRow, type BarrelRow } from './barrelRow';
import { DateReader } from './dates';
import { readLoadRow, SAYS_PAID, type LoadRow } from './loadRow';
import { readPaymentRow, type PaymentRow } from './paymentRow';
import type { RowReaders } from './rowReaders';
import { SupplierReader } from './supplierName';
import { RowFault, Unanswered, type TableReader } from './tableReader';
import { TotalChecker } from './totalChecker';

export type RecordRow = LoadRow | PaymentRow | BarrelRow;

const READERS: Record<TableKind, (readers: RowReaders) => RecordRow[]> = {
  loads: readLoadRow,
  payments: (readers) => [readPaymentRow(readers)],
  barrels: (readers) => [readBarrelRow(readers)],
};

const SUM = /\b((sub|sous)?totals?|totaux|sum|somme)\b/;
const OTHER_SUMMARY = /\b(average|avg|mean|moyenne|balance|solde|ytd)\b/;
const CARRIED_OVER =
  /\b(balance (forward|fwd|b per f)|(opening|previous|prior) balance|solde (reporte|anterieur|precedent))\b/;
const JUST_A_TOTAL = /^((grand|sub|sous|daily|day|weekly|week|monthly|month|season)[ -]?)?totals?:?$/i;
const ENDS_IN_TOTAL = /totals?( \d{4})?:? ?$/i;
const VOID = /^\W*(void(ed)?|cancell?ed|annul[eé]e?)\W*$/i;
const YEAR = /(?<!\d)(19[5-9]\d|20\d\d)(?!\d)/g;

const rowText = ({ cells }: Row): string => filledTexts(cells).join(' ').slice(0, 300);

function followTitle(reader: TableReader, row: number, text: string): void {
  // Of "2023-2024" the season is the later.
  const year = text.match(YEAR)?.pop();
  if (year) reader.yearTitle = { row, year };
  if (row > 0 && text !== year) reader.title = text;
}

/** Finds the rows in which a comma inside a number has pushed the later cells along: `1,250` with no quotes. */
function splitNumberFinder(reader: TableReader): (row: Row) => boolean {
  const { headings, rows, sheet } = reader.table;
  if (sheet !== '' || headings.length === 0) return () => false;
  const hasPlainRows = rows.some(({ cells }) => cells.length === headings.length);
  const numeric = reader.columns(
    'volume',
    'brix',
    'rate',
    'value',
    'paid',
    'gross',
    'tare',
    'net',
    'syrup',
    'price',
  );
  return ({ cells }) =>
    cells.length > headings.length &&
    (hasPlainRows || filledTexts(cells.slice(headings.length)).length > 0) &&
    numeric.some(
      ({ index }) => /^\$?\d+$/.test(textOf(cells[index])) && /^\d/.test(String(cells[index + 1])),
    );
}

/** Every row of the table ends up as a record or in the report. */
export function readRows(reader: TableReader, kind: TableKind): RecordRow[] {
  const { table } = reader;
  const { report } = reader.reading;
  const readers = { reader, dates: new DateReader(reader), suppliers: new SupplierReader(reader) };
  const totals = new TotalChecker(reader);
  const hasSplitNumber = splitNumberFinder(reader);
  const quantities = reader.columns('volume', 'supplierVolume', 'paid', 'gross', 'net', 'syrup');
  const records: RecordRow[] = [];
  const waiting = new Map<string, number>();

  followTitle(reader, 0, table.sheet);
  for (const row of table.titles) {
    const place = { sheet: table.sheet, row: row.number };
    if (looksLikeRecord(row)) report.leaveOut(place, `${quoted(rowText(row))} is above the headings.`);
    else report.passOver(place, `Title: ${quoted(rowText(row))}`);
    followTitle(reader, row.number, rowText(row));
  }
  if (table.group) reader.title = table.group;
  for (const { number } of table.extraHeadingRows)
    report.passOver({ sheet: table.sheet, row: number }, 'Headings');

  const lacks = (role: Role): boolean =>
    Boolean(reader.column(role)?.samples.length) && reader.text(role) === '';

  /** Reports a total or a title, and says whether the row was one. */
  function passesOver(row: Row): boolean {
    const isDated = readers.dates.parse(reader.cell(reader.column('date'))) !== null;
    const isDatedTotal =
      JUST_A_TOTAL.test(reader.text('supplier')) ||
      (row.cells.some((cell) => typeof cell === 'string' && ENDS_IN_TOTAL.test(cell)) &&
        totals.isSumOfRowsAbove());
    if (isDated && !isDatedTotal) {
      if (!lacks('supplier') || !lacks('brix') || !totals.isSumOfRowsAbove()) return false;
      report.leaveOut(
        reader.source,
        'It has no supplier or Brix and adds up the rows above, so it is taken for a total.',
      );
      totals.check();
      return true;
    }
    const noteless = row.cells.filter((_, index) => index === 0 || index !== reader.column('note')?.index);
    const words = wordsOf(rowText(reader.text('date') === '' ? row : { ...row, cells: noteless }));
    const isBare = reader.text('date') === '' && reader.text('supplier') === '';
    const isSum = isDatedTotal || SUM.test(words) || (isBare && totals.isSumOfRowsAbove());
    if (CARRIED_OVER.test(words) && /[1-9]/.test(words)) {
      report.leaveOut(
        reader.source,
        `${quoted(rowText(row))} is carried over, and is in no balance here. Import the season that it comes from.`,
      );
      return true;
    }
    if (isSum || OTHER_SUMMARY.test(words)) {
      report.passOver(reader.source, `Total: ${quoted(rowText(row))}`);
      if (isSum && waiting.size === 0) totals.check();
      return true;
    }
    const texts = filledTexts(row.cells);
    const hasFigures =
      texts.length > 1 ? /\d/.test(words) : quantities.some((column) => parseQuantity(reader.cell(column)));
    if (hasFigures || row.cells.some(looksLikeDate)) return false;
    if (kind === 'loads' && SAYS_PAID.test(words))
      report.leaveOut(reader.source, `${quoted(rowText(row))} is a remark, so no payment is made of it.`);
    else report.passOver(reader.source, `Title or remark: ${quoted(rowText(row))}`);
    followTitle(reader, row.number, rowText(row));
    return true;
  }

  for (const row of table.rows) {
    reader.moveTo(row);
    if (passesOver(row)) continue;
    reader.moveTo(row);
    readers.dates.noteRow();
    readers.suppliers.noteRow();
    try {
      const voided = row.cells.find((cell) => typeof cell === 'string' && VOID.test(cell));
      if (voided) throw new RowFault(`It is marked ${quoted(textOf(voided))}.`);
      if (hasSplitNumber(row))
        throw new RowFault('It has more cells than headings. Put quotes around a cell that has a comma.');
      for (const record of READERS[kind](readers)) {
        records.push(record);
        if (record.kind === 'load') totals.add(record);
      }
    } catch (error) {
      if (error instanceof Unanswered) waiting.set(error.message, (waiting.get(error.message) ?? 0) + 1);
      else if (error instanceof RowFault) report.leaveOut(reader.source, error.message);
      else throw error;
    }
  }
  for (const [reason, count] of waiting) {
    report.leaveOut(
      { sheet: table.sheet, row: null },
      `${formatCount(count, 'row waits', 'rows wait')} for your answer: ${reason}.`,
    );
  }
  return records;
}
