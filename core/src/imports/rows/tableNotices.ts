import { seasonYearOf } from '../../records/season';
import { parseQuantity } from '../cells/quantity';
import { quoted } from '../sheet';
import { titleWords, type Column } from '../tables/guessColumns';
import { ROLES } from '../tables/roles';
import type { RecordRow } from './readRows';
import type { TableReader } from './tableReader';

const PRINTED_ON = /\b(print|export|generat|creat|updat|imprim)\w*|\b\d{4} \d\d \d\d/;
const ROWS_TO_COMPARE = 20;
const FEWEST_TO_SHOW_A_RISE = 5;

/** With a column for each supplier and one for their total, reading the total alone would lose every debt. */
export function noticeParts(reader: TableReader, unread: readonly Column[]): void {
  const volume = reader.column('volume');
  if (!volume || reader.column('supplier') || unread.length < 2) return;
  const rows = reader.table.rows.slice(0, ROWS_TO_COMPARE);
  const sumOf = ({ index }: Column): number =>
    rows.reduce((sum, { cells }) => sum + (parseQuantity(cells[index])?.value ?? 0), 0);
  const parts = unread.filter(({ index }) => index < volume.index);
  if (parts.length < 2 || Math.abs(parts.reduce((sum, part) => sum + sumOf(part), 0) - sumOf(volume)) > 0.5)
    return;
  reader.notice(
    `${quoted(volume.heading)} adds up ${quoted(parts.map(({ heading }) => heading).join(', '))}. If those are suppliers, set each to ${quoted(ROLES.loads.supplierVolume)}, and the total to “Not imported”.`,
  );
}

/** "Total gallons" is the day's in one log and the season's so far in another. */
export function noticeRunningTotals(reader: TableReader): void {
  for (const column of reader.columns('volume', 'value', 'paid')) {
    const { heading, samples } = column;
    // Payments counted twice would erase a debt, so two rising ones are enough.
    const fewest = reader.columns('paid').includes(column) ? 2 : FEWEST_TO_SHOW_A_RISE;
    const figures = samples
      .map((cell) => parseQuantity(cell))
      .map((each) => (each?.doubtfulMark ? each.value * 1000 : (each?.value ?? NaN)));
    const onlyRises =
      figures.length >= fewest && figures.slice(1).every((figure, index) => figure > figures[index]!);
    if (onlyRises && /total/i.test(heading))
      reader.notice(
        `${quoted(heading)} only rises. If it is a running total, add a column of each row’s own figure.`,
      );
  }
}

/** A spreadsheet gives `3/14` the year in which it was typed, which may be long after the season. */
export function noticeOtherYear(reader: TableReader, records: readonly RecordRow[]): void {
  const title = titleWords(reader.table);
  if (PRINTED_ON.test(title)) return;
  const named = title.match(/\b(19[5-9]\d|20\d\d)\b/g)?.map(Number) ?? [];
  const seasons = records.flatMap((record) => (record.kind === 'load' ? [seasonYearOf(record.at)] : []));
  if (named.length === 0 || seasons.length === 0) return;
  const [first, last] = [Math.min(...named), Math.max(...named)];
  if (seasons.some((season) => season >= first && season <= last)) return;
  reader.notice(`The title says ${last}, but the dates are in the ${seasons[0]} season. Check their year.`);
}
