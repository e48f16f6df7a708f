import { formatMeasure } from '../../units/format';
import { GALLONS } from '../../units/measures';
import type { LoadRow } from './loadRow';
import { readMeasure } from './numbers';
import { RowFault, Unanswered, type TableReader } from './tableReader';

/** A total is often rounded to the gallon. */
const isClose = (a: number, b: number): boolean => Math.abs(a - b) <= 0.5;

/** Compares the file's own totals with what was read, which catches a row that was missed or misread. */
export class TotalChecker {
  private readonly bySupplier = new Map<string, number>();
  private all = 0;
  private since = { gallons: 0, count: 0 };
  private hasDoubted = false;

  constructor(private readonly reader: TableReader) {}

  add({ supplierName, gallons }: LoadRow): void {
    const key = supplierName.toLowerCase();
    this.bySupplier.set(key, (this.bySupplier.get(key) ?? 0) + gallons);
    this.all += gallons;
    this.since = { gallons: this.since.gallons + gallons, count: this.since.count + 1 };
  }

  isSumOfRowsAbove(): boolean {
    const { since } = this;
    const stated = since.count > 1 || (since.count === 0 && this.all > 0) ? this.stated() : null;
    return stated !== null && (isClose(stated, since.gallons) || isClose(stated, this.all));
  }

  check(): void {
    const { reader, since, all } = this;
    this.since = { gallons: 0, count: 0 };
    const stated = this.stated();
    if (stated === null || this.hasDoubted) return;
    const agrees = (gallons: number): boolean => isClose(stated, gallons);
    if (agrees(since.gallons) || agrees(all) || [...this.bySupplier.values()].some(agrees)) return;
    this.hasDoubted = true;
    const [total, sum] = [stated, since.gallons || all].map((each) =>
      formatMeasure(each, GALLONS, reader.reading.system),
    );
    reader.reading.report.doubt(
      reader.source,
      `This total is ${total}, but the rows that were read add up to ${sum}.`,
    );
  }

  private stated(): number | null {
    const columns = this.reader.columns('volume', 'supplierVolume');
    try {
      return columns.length === 1 ? readMeasure(this.reader, columns[0], 'volume') : null;
    } catch (error) {
      if (error instanceof RowFault || error instanceof Unanswered) return null;
      throw error;
    }
  }
}
