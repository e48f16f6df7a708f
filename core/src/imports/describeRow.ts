import { netLb } from '../log/barrels/figures';
import { formatDay } from '../units/dates';
import { formatCents, formatMeasure } from '../units/format';
import { BRIX, GALLONS, POUNDS, type UnitSystem } from '../units/measures';
import type { RecordRow } from './rows/readRows';

// A file has few days and many rows, and formatting a day is slow.
const MAX_REMEMBERED_DAYS = 10_000;
const days = new Map<string, string>();

function dayName(at: string): string {
  const day = at.slice(0, 10);
  if (days.size > MAX_REMEMBERED_DAYS) days.clear();
  if (!days.has(day)) days.set(day, formatDay(day));
  return days.get(day)!;
}

/** `Mar 8, 2025 · North Lot · 420 gal · 2.1 Brix` */
export function describeRow(record: RecordRow, system: UnitSystem): string {
  if (record.kind === 'barrel') {
    const { barrel } = record;
    const net = `${formatMeasure(netLb(barrel), POUNDS, system)} net`;
    return [dayName(barrel.filledOn), barrel.lotCode, net].filter(Boolean).join(' · ');
  }
  const figures =
    record.kind === 'payment'
      ? [`${formatCents(record.amountCents)} paid`]
      : [
          formatMeasure(record.gallons, GALLONS, system),
          record.brix === null ? 'no Brix' : formatMeasure(record.brix, BRIX, system),
          record.valueCents && formatCents(record.valueCents),
        ];
  return [dayName(record.at), record.supplierName, ...figures].filter(Boolean).join(' · ');
}
