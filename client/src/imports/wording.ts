import { IMPORT_LIMITS, type ImportPreview, type PastImport } from '@sugarhouse/core/imports/protocol';
import { describeCounts } from '@sugarhouse/core/imports/wording';
import { formatDay, toLocalDate } from '@sugarhouse/core/units/dates';
import { formatCount, formatNumber } from '@sugarhouse/core/units/format';

export const FILE_HINT = `CSV, TSV or Excel (.xlsx), up to ${IMPORT_LIMITS.bytes / 1e6} MB and ${formatNumber(IMPORT_LIMITS.rows)} rows.`;

export const WHAT_IS_READ = [
  { title: 'Sap loads', detail: 'A date and a volume. Supplier, Brix, rate and value if you kept them.' },
  { title: 'Payments', detail: 'A date, a supplier and an amount.' },
  { title: 'Barrels', detail: 'A weight or volume. Lot code, grade and buyer if you kept them.' },
];

export const NOTHING_SAVED_YET =
  'Use your spreadsheet as it is. You check the totals and balances before anything is saved, and can undo it afterwards.';

export const importedDay = ({ importedAt }: PastImport): string =>
  formatDay(toLocalDate(new Date(importedAt)));

export const importLabel = (preview: ImportPreview): string => `Import ${describeCounts(preview)}`.trim();

/** Stands beside the Import button, so that what is left out is seen without scrolling. */
export function describeOmissions({ problems, duplicates }: ImportPreview): string {
  const leftOut = problems.filter(({ isLeftOut }) => isLeftOut);
  const rows = leftOut.filter(({ row }) => row !== null).length;
  const parts = [
    rows > 0 && `${formatCount(rows, 'row')} left out`,
    leftOut.length > rows && `${formatCount(leftOut.length - rows, 'table')} not read`,
    problems.length > leftOut.length && `${formatNumber(problems.length - leftOut.length)} to check`,
    duplicates.length > 0 && `${formatNumber(duplicates.length)} already in your log`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export const undoQuestion = (
  past: PastImport,
): { title: string; message: string; confirmLabel: string; danger: true } => ({
  title: 'Undo this import?',
  message: `This removes the ${describeCounts(past)} from ${past.fileName}, with any edits made to them since.`,
  confirmLabel: 'Undo import',
  danger: true,
});
