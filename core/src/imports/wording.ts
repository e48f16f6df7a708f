import { describeBalance } from '../log/suppliers';
import { formatCents, formatCount, formatMeasure } from '../units/format';
import { BRIX, GALLONS, POUNDS, type UnitSystem } from '../units/measures';
import type {
  BalanceChange,
  Decision,
  ImportCounts,
  ImportPreview,
  ImportTotals,
  RowNote,
  TablePreview,
} from './protocol';

export const openQuestions = ({ questions }: ImportPreview): Decision[] =>
  questions.filter(({ answer }) => answer === null);

/** `5 loads, 2 payments and 1 barrel`. Empty when there is nothing. */
export function describeCounts({ loads, payments, barrels }: ImportCounts): string {
  const counts = Object.entries({ load: loads, payment: payments, barrel: barrels });
  const parts = counts.filter(([, count]) => count > 0).map(([name, count]) => formatCount(count, name));
  return parts.join(', ').replace(/, (?=[\d,]+ \w+$)/, ' and ');
}

/** Why the import cannot go ahead yet, or null if it can. */
export function whyNotReady(preview: ImportPreview): string | null {
  const open = openQuestions(preview).length;
  if (open > 0) return `Answer ${formatCount(open, 'question')} first.`;
  const wrong = preview.tables.flatMap(({ guesses }) => guesses).find(({ error }) => error);
  if (wrong) return `${wrong.label}: ${wrong.error}`;
  if (describeCounts(preview) !== '') return null;
  return preview.duplicates.length > 0 ? 'Your log has all of this already.' : 'There is nothing to import.';
}

/** A line each for the loads, payments and barrels that there are. */
export function describeTotals(totals: ImportTotals, system: UnitSystem): string[] {
  const { loads, gallons, averageBrix, valueCents, payments, paidCents, barrels, netLb } = totals;
  const lines = [
    loads > 0 && [
      formatCount(loads, 'load'),
      formatMeasure(gallons, GALLONS, system),
      averageBrix === null ? 'no Brix' : formatMeasure(averageBrix, BRIX, system),
      valueCents > 0 && formatCents(valueCents),
    ],
    payments > 0 && [formatCount(payments, 'payment'), formatCents(paidCents)],
    barrels > 0 && [formatCount(barrels, 'barrel'), `${formatMeasure(netLb, POUNDS, system)} net`],
  ];
  return lines.flatMap((parts) => (parts ? parts.filter(Boolean).join(' · ') : []));
}

export const describeBefore = ({ isNew, beforeCents }: BalanceChange): string =>
  isNew ? 'New supplier' : describeBalance(beforeCents);

export const describeAfter = ({ afterCents }: BalanceChange): string =>
  afterCents === null ? 'Awaits your answer' : describeBalance(afterCents);

/** `Row 4`, `Drums, row 4` or `Drums` */
export function describePlace({ sheet, row }: RowNote): string {
  if (row === null) return sheet || 'File';
  return sheet ? `${sheet}, row ${row}` : `Row ${row}`;
}

export const describeTable = ({ title }: TablePreview): string =>
  title ? `${title}: how it was read` : 'How the file was read';

export const describeAnswer = ({ options, answer }: Decision): string =>
  options.find(({ value }) => value === answer)?.label ?? answer ?? 'Not answered';

export interface NoteList {
  title: string;
  notes: RowNote[];
  /** The user should read it before importing. */
  isWarning: boolean;
}

/** Every row that is not simply imported, under the heading that says what becomes of it. */
export const noteLists = ({ problems, duplicates, otherRows }: ImportPreview): NoteList[] =>
  [
    { title: 'Left out', notes: problems.filter(({ isLeftOut }) => isLeftOut), isWarning: true },
    { title: 'Imported, but check', notes: problems.filter(({ isLeftOut }) => !isLeftOut), isWarning: true },
    { title: 'Already in your log', notes: duplicates, isWarning: false },
    { title: 'Titles, totals and headings', notes: otherRows, isWarning: false },
  ].filter(({ notes }) => notes.length > 0);
