import { OWN_WOODS_NAME } from '../log/suppliers';
import { dayOf } from '../units/dates';
import { optionsOf } from './decisions';
import type { TablePreview } from './protocol';
import type { RecordRow } from './rows/readRows';
import type { Reading } from './rows/tableReader';
import { quoted } from './sheet';

export interface ReadTable {
  preview: TablePreview;
  records: RecordRow[];
}

interface Days {
  table: ReadTable;
  gallonsByDay: Map<string, number>;
  names: Set<string>;
}

const TOLERANCE_GALLONS = 0.5;

function daysOf(table: ReadTable): Days {
  const days: Days = { table, gallonsByDay: new Map(), names: new Set() };
  for (const record of table.records) {
    if (record.kind !== 'load') continue;
    const day = dayOf(record.at);
    days.gallonsByDay.set(day, (days.gallonsByDay.get(day) ?? 0) + record.gallons);
    days.names.add(record.supplierName);
  }
  return days;
}

function repeats({ gallonsByDay, names }: Days, others: readonly Days[]): boolean {
  for (const [day, gallons] of gallonsByDay) {
    const theirs = others.reduce((sum, other) => sum + (other.gallonsByDay.get(day) ?? 0), 0);
    if (Math.abs(theirs - gallons) > TOLERANCE_GALLONS) return false;
  }
  return [...names].every((name) => name === OWN_WOODS_NAME || others.some((other) => other.names.has(name)));
}

/** A copy that has since been edited no longer agrees day by day, but still shares most of its rows. */
function doubtSharedLoads(tables: readonly ReadTable[]): void {
  const firstTable = new Map<string, TablePreview>();
  for (const { preview, records } of tables) {
    for (const record of records) {
      if (record.kind !== 'load') continue;
      const key = [record.supplierName, record.at, record.gallons, record.brix].join('|');
      const first = firstTable.get(key) ?? preview;
      firstTable.set(key, first);
      if (first !== preview)
        record.doubts.push(`${quoted(first.title)} has a load just like this one. Both are kept.`);
    }
  }
}

/** A workbook often has a daily summary or a copy beside its loads, and importing both would double the sap. */
export function withoutRepeats(tables: readonly ReadTable[], { decisions, report }: Reading): ReadTable[] {
  if (tables.length < 2) return [...tables];
  const kept = new Set(tables.map(daysOf));
  const leastDetailedFirst = [...kept]
    .reverse()
    .sort((a, b) => a.table.records.length - b.table.records.length);
  for (const days of leastDetailedFirst.filter(({ gallonsByDay }) => gallonsByDay.size > 1)) {
    const others = [...kept].filter((other) => other !== days);
    if (!repeats(days, others) && !others.some((other) => repeats(days, [other]))) continue;
    const { preview, records } = days.table;
    const answer = decisions.decide(`repeat.${preview.id}`, () => ({
      label: `Is ${quoted(preview.title)} a summary or a copy?`,
      detail: 'Day by day it holds the same sap as the rest of the file.',
      options: optionsOf({ skip: 'Yes: leave it out', keep: 'No: these are other loads' }),
    }));
    if (answer === 'keep') continue;
    kept.delete(days);
    report.leaveOut(
      { sheet: records[0]!.sheet, row: null },
      `${quoted(preview.title)} repeats the rest of the file.`,
    );
  }
  const read = [...kept].map(({ table }) => table);
  doubtSharedLoads(read);
  return read;
}
