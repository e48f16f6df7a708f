import { localDate } from '../../records/fields';
import { seasonYearOf } from '../../records/season';
import { formatDay } from '../../units/dates';
import {
  dayUnder,
  fullYear,
  isoDay,
  monthNamed,
  parseDate,
  type CalendarDay,
  type DateOrder,
  type WrittenDate,
} from '../cells/date';
import { seemSwapped, swapped } from '../cells/swappedDates';
import { optionsOf, type Choice } from '../decisions';
import { quoted, textOf, wordsOf, type Cell } from '../sheet';
import type { Role } from '../tables/roles';
import { RowFault, Unanswered, type TableReader } from './tableReader';

const ORDER_NAMES: Record<DateOrder, string> = { mdy: 'Month first', dmy: 'Day first', ymd: 'Year first' };
const FIRST_YEAR = 1950;

/** A ditto mark: the same as the row above. */
export const isDitto = (text: string): boolean => /^(["“”„〃]+|''|ditto|idem|same)$/i.test(text);

function remembering<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => (known.has(key) ? known : known.set(key, compute(key))).get(key)!;
}

/** Reads a table's dates, all in one order of day and month. */
export class DateReader {
  readonly parse = remembering<Cell, WrittenDate | null>((cell) =>
    parseDate(cell, this.reader.reading.countsFrom1904),
  );
  private readonly isSupported = remembering((day: string) => localDate.safeParse(day).success);
  private above: Cell = null;
  private maybeSwapped?: boolean;

  constructor(private readonly reader: TableReader) {}

  /** Call it for every row, so that a ditto mark means the row above even if that one was left out. */
  noteRow(): void {
    const cell = this.dateCell();
    if (textOf(cell) !== '' && !isDitto(textOf(cell))) this.above = cell;
  }

  /** The row's own date. */
  read(): { day: string; time: string | null } {
    const { reader } = this;
    const text = textOf(this.dateCell());
    if (text === '' && (this.above === null || !this.takesDateAbove())) throw new RowFault('No date.');
    if (text === '') reader.doubts.push('No date, so it takes the one above.');
    const cell = text === '' || isDitto(text) ? this.above : this.dateCell();
    const day = this.dayOf(cell);
    if (day > reader.reading.today) reader.doubts.push(`${formatDay(day)} is in the future.`);
    return { day, time: this.parse(cell)!.time };
  }

  /** A second date, such as the day paid or shipped. With no year, it is the first such day from `from` on. */
  readOther(role: Role, from?: string): string | null {
    const cell = this.reader.cell(this.reader.column(role));
    if (textOf(cell) === '') return null;
    try {
      return this.dayOf(cell, from);
    } catch (error) {
      if (!(error instanceof RowFault)) throw error;
      this.reader.doubts.push(error.message);
      return null;
    }
  }

  /** The season that the user names, for dates with no year. */
  askYear(): number {
    const { reader } = this;
    const { yearTitle } = reader;
    const describe = (): Choice => {
      const latest = seasonYearOf(reader.reading.today);
      const years = Array.from({ length: latest - FIRST_YEAR + 1 }, (_, index) => String(latest - index));
      return {
        label: `Which season is row ${reader.row.number} in?`,
        detail: `It and the rows after it give no year.${yearTitle ? ` The title says ${yearTitle.year}.` : ''}`,
        options: [...new Set([yearTitle?.year ?? years[0]!, ...years])].map((year) => ({
          value: year,
          label: year,
        })),
      };
    };
    const isInTable = yearTitle !== null && yearTitle.row > reader.table.headingRow;
    const year = reader.decide('year', describe, isInTable ? yearTitle.row : undefined);
    if (year === null) throw new Unanswered('the dates have no year');
    return Number(year);
  }

  /** Joins a day of the month to its Month column. */
  private dateCell(): Cell {
    const { reader } = this;
    const cell = reader.cell(reader.column('date'));
    const month = reader.text('month');
    if (month === '' || !/^\d\d?$/.test(textOf(cell))) return cell;
    const number = monthNamed(month.replace('.', '')) || Number(month);
    const isMonth = Number.isInteger(number) && number >= 1 && number <= 12;
    return `${textOf(cell)} ${isMonth ? formatDay(isoDay(2000, { year: null, month: number, day: 1 }), 'MMM') : month}`;
  }

  private dayOf(cell: Cell, from?: string): string {
    const written = this.parse(cell);
    const order = written && 'parts' in written ? this.order() : null;
    const read = written && dayUnder(written, order ?? 'ymd');
    const found = read && !order && read.year && read.day <= 12 && this.isSwapped() ? swapped(read) : read;
    const day = found && isoDay(found.year ?? this.yearFor(found, from), found);
    if (day && this.isSupported(day)) return day;
    const how = order ? ` when read ${ORDER_NAMES[order].toLowerCase()}` : '';
    throw new RowFault(`${quoted(textOf(cell))} is not a date${how}.`);
  }

  private yearFor(day: CalendarDay, from?: string): number {
    if (from) return Number(from.slice(0, 4)) + Number(isoDay(Number(from.slice(0, 4)), day) < from);
    const stated = fullYear(this.reader.text('year'));
    if (stated && !/^s/i.test(this.reader.column('year')!.heading)) return stated;
    const season = stated || this.askYear();
    return season - (seasonYearOf(isoDay(season, day)) - season);
  }

  private takesDateAbove(): boolean {
    const options = optionsOf({ skip: 'Leave them out', above: 'Take the date above' });
    const describe = (): Choice => ({
      label: 'What about the rows with no date?',
      detail: `Row ${this.reader.row.number} has none, and comes after ${quoted(textOf(this.above))}.`,
      options,
    });
    return this.reader.decide('noDate', describe) === 'above';
  }

  /** Typed into a spreadsheet set to the other order, `10/03` becomes October 3 while `13/03` stays text. */
  private isSwapped(): boolean {
    const { reader } = this;
    this.maybeSwapped ??=
      reader.table.sheet !== '' &&
      seemSwapped(
        reader.table.rows.map(({ cells }) => this.parse(cells[reader.column('date')?.index ?? -1] ?? null)),
      );
    if (!this.maybeSwapped) return false;
    const answer = reader.decide('swappedDates', () => ({
      label: 'Did the spreadsheet swap days and months?',
      detail: 'Its dates up to the 12th fit the others better with day and month exchanged.',
      options: optionsOf({ yes: 'Yes: swap them back', no: 'No: they are right' }),
    }));
    return answer === 'yes';
  }

  private order(): DateOrder {
    const order = this.reader.decide('dateOrder', () => this.describeOrder());
    if (order === null)
      throw new Unanswered('the dates do not show whether the day or the month comes first');
    return order as DateOrder;
  }

  /** An order is guessed only if it alone fits every date, or the heading states it. */
  private describeOrder(): Choice {
    const columns = this.reader.columns('date', 'paidOn', 'storedOn', 'shippedOn');
    const cells = new Set(
      columns.flatMap(({ index }) => this.reader.table.rows.map((row) => row.cells[index] ?? null)),
    );
    const dates = [...cells].flatMap((cell) => {
      const written = this.parse(cell);
      if (!written || !('parts' in written)) return [];
      const days = {
        mdy: dayUnder(written, 'mdy'),
        dmy: dayUnder(written, 'dmy'),
        ymd: dayUnder(written, 'ymd'),
      };
      return days.mdy || days.dmy ? [{ cell, days }] : [];
    });
    const fits = (order: DateOrder): boolean => dates.every(({ days }) => days[order]);
    const yearCount = (order: DateOrder): number => new Set(dates.map(({ days }) => days[order]?.year)).size;
    // 25/03/08 could be year first. That is offered only where it gathers the dates into fewer years.
    const orders: DateOrder[] = ['mdy', 'dmy'];
    if (fits('ymd') && yearCount('ymd') < Math.max(yearCount('mdy'), yearCount('dmy'))) orders.push('ymd');

    const heading = wordsOf(columns[0]?.heading ?? '').replaceAll(' per ', ' ');
    const stated = /\b([dj]{1,2} mm?)\b|\b(mm? [dj]{1,2})\b/.exec(heading);
    const statedOrder = /\b(yy|aa) mm/.test(heading) ? 'ymd' : stated && (stated[1] ? 'dmy' : 'mdy');
    const fitting = orders.filter(fits);
    const example = dates.find(({ days }) => days.mdy && days.dmy && days.mdy.day !== days.dmy.day);
    const isMoot = fitting.length === 2 && orders.length === 2 && !example;
    const guess =
      fitting.length === 1 || isMoot ? fitting[0] : fitting.find((order) => order === statedOrder);

    const shown = example ?? dates[0];
    const labelOf = (order: DateOrder): string => {
      const day = shown?.days[order];
      if (!day) return ORDER_NAMES[order];
      return `${ORDER_NAMES[order]}: ${formatDay(isoDay(day.year ?? 2000, day), day.year ? 'MMMM d, yyyy' : 'MMMM d')}`;
    };
    return {
      label: guess ? 'Order of dates' : 'Does the day or the month come first?',
      detail: `${fitting.length === 0 ? 'No one order fits every date. ' : ''}The file has ${quoted(textOf(shown?.cell))}.`,
      options: orders.map((order) => ({ value: order, label: labelOf(order) })),
      guess,
    };
  }
}
