import { looksLikeDate, parseDate } from '../cells/date';
import { parseQuantity } from '../cells/quantity';
import { unitNamedIn, VOLUME_UNITS } from '../cells/units';
import { filledTexts, textOf, wordsOf, type Cell } from '../sheet';
import type { Table } from './findTables';
import { matchHeading, PER_TRIP, type HeadingMatch, type Meaning } from './headings';
import { ROLES, type Role, type TableKind } from './roles';

export interface Column {
  index: number;
  heading: string;
  /** Its first filled cells. */
  samples: Cell[];
  match: HeadingMatch | null;
}

const SAMPLES = 40;

/** The columns that have a heading or hold anything. */
export function columnsOf({ headings, rows }: Table): Column[] {
  const samples: Cell[][] = headings.map(() => []);
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      const column = (samples[index] ??= []);
      if (column.length < SAMPLES && textOf(cell) !== '') column.push(cell);
    });
  }
  return samples
    .map((cells, index) => ({
      index,
      heading: headings[index] ?? '',
      samples: cells,
      match: matchHeading(headings[index]),
    }))
    .filter((column) => column.heading !== '' || column.samples.length > 0);
}

const mostly = ({ samples }: Column, test: (cell: Cell) => unknown): boolean =>
  samples.filter((cell) => test(cell)).length * 2 > samples.length;
export const holdsNumbers = (column: Column): boolean =>
  mostly(column, (cell) => parseQuantity(cell) && !looksLikeDate(cell));
const holdsMoney = ({ samples }: Column): boolean => samples.some((cell) => /[$€]/.test(textOf(cell)));
const holdsVolumes = (column: Column): boolean =>
  mostly(column, (cell) => unitNamedIn(parseQuantity(cell)?.after ?? '', VOLUME_UNITS));
const holdsUpTo = (column: Column, most: number): boolean =>
  mostly(column, (cell) => (parseQuantity(cell)?.value ?? Infinity) <= most);

const isVolumeUnit = (cell: Cell): boolean =>
  !/[$¢/]|per /i.test(textOf(cell)) && unitNamedIn(wordsOf(textOf(cell)), VOLUME_UNITS) !== undefined;

const PAID_OR_NOT = /^((un|im|not |non )?(paid|pd|payee?)|settled|owed|owing|due)\b/;
const STILL_DUE = /\b(owed|owing|due|to pay|to be paid|a payer)\b/;
const SWEETEST_SAP = 50;
const HEAVIEST_SYRUP = 80;
const USUAL_BRIX = 5;
const NEVER_NAMES =
  /\b(weather|meteo|conditions?|sky|wind|day|jour|weekday|tank|quality|clarity|colou?r|status|units?)\b/;

/** The words of the sheet's name and of the titles above the table. */
export const titleWords = ({ sheet, titles }: Table): string =>
  wordsOf([sheet, ...titles.slice(-10).flatMap(({ cells }) => filledTexts(cells))].join(' ').slice(0, 2000));

/** `skip` for what is plainly something else, and null where only the user can say. */
export function guessKind(table: Table, columns: readonly Column[]): TableKind | 'skip' | null {
  const find = (...meanings: Meaning[]): Column | undefined =>
    columns.find(({ match }) => match && meanings.includes(match.meaning));
  const title = titleWords(table);
  const [volume, brix, supplier] = [find('volume'), find('brix'), find('supplier')];
  const isSap =
    (brix !== undefined && holdsUpTo(brix, SWEETEST_SAP)) ||
    columns.some(
      ({ heading, match }) => match?.meaning === 'volume' && /\b(sap|seve|d?eau)\b/.test(wordsOf(heading)),
    );
  const isSyrup =
    find('grade', 'tare', 'gross') !== undefined ||
    (brix !== undefined && holdsNumbers(brix) && holdsUpTo(brix, HEAVIEST_SYRUP)) ||
    (!supplier &&
      (find('drum', 'net') !== undefined || /^(?!.*\b(sap|seve)\b).*\b(barrel|drum|baril)s?\b/.test(title)));
  if (!isSap && isSyrup && find('gross', 'net', 'syrup', 'volume')) return 'barrels';

  const isDated = find('date', 'paidOn') ?? columns.find((column) => mostly(column, looksLikeDate));
  if (!isDated) return 'skip';
  const mayBeOther =
    !isSap && /^(?!.*\b(sap|seve|d?eau)\b).*\b(syrup|sirop|sales|ventes|fuel|oil)\b/.test(title);
  if (volume) return mayBeOther || (!isSap && !supplier && find('destination')) ? null : 'loads';
  if (columns.some(holdsVolumes) || (isSap && find('amount', 'total'))) return 'loads';
  const saysPayments =
    find('paid', 'paidOn', 'method') ??
    /\b(payments?|paid|payee?|paiements?|checks|cheques)\b/.test(
      `${title} ${wordsOf(supplier?.heading ?? '')}`,
    );
  if (saysPayments && find('paid', 'amount', 'value', 'total') && !find('destination')) return 'payments';
  return columns.some(holdsNumbers) ? null : 'skip';
}

/** What a heading's meaning becomes in a table of another kind. */
const STAND_INS: Record<TableKind, Partial<Record<Meaning, Role>>> = {
  loads: {},
  payments: { paidOn: 'date', amount: 'paid', value: 'paid', total: 'paid', note: 'method' },
  barrels: { volume: 'syrup', rate: 'price', amount: 'value' },
};

/** After the amount paid, "Due" may be what is left of the value. */
const mayBeRemainder = ({ match, heading, index }: Column, columns: readonly Column[]): boolean =>
  match?.meaning === 'value' &&
  STILL_DUE.test(wordsOf(heading)) &&
  columns.some((each) => each.match?.meaning === 'paid' && each.index < index);

function roleInLoads(column: Column, columns: readonly Column[]): HeadingMatch | null {
  const { match } = column;
  const has = (meaning: Meaning): boolean => columns.some((each) => each.match?.meaning === meaning);
  if (match?.meaning === 'amount' || match?.meaning === 'total') {
    if (!has('volume') && !holdsMoney(column)) return { meaning: 'volume', rank: 0 };
    // A bare "Total" beside gallons is as often a running total.
    return match.meaning === 'amount' || has('rate') || holdsMoney(column)
      ? { meaning: 'value', rank: 0 }
      : null;
  }
  const isOtherValue = (each: Column): boolean =>
    each !== column && ['value', 'amount', 'total'].includes(each.match?.meaning ?? '');
  if (mayBeRemainder(column, columns) && columns.some(isOtherValue)) return null;
  const volumes = columns.filter((each) => each.match?.meaning === 'volume');
  if (match?.meaning === 'trips')
    return volumes.length > 0 && volumes.every((each) => each.match!.rank === PER_TRIP) ? match : null;
  if (match?.meaning === 'unit') {
    const isStated = volumes.some(({ heading }) => unitNamedIn(wordsOf(heading), VOLUME_UNITS));
    return !isStated && column.samples.some(isVolumeUnit) ? match : null;
  }
  if (
    (match?.meaning ?? 'status') === 'status' &&
    mostly(column, (cell) => PAID_OR_NOT.test(wordsOf(textOf(cell))))
  )
    return { meaning: 'paid', rank: 0 };
  const isSyrupBrix =
    match?.meaning === 'brix' && holdsUpTo(column, HEAVIEST_SYRUP) && !holdsUpTo(column, SWEETEST_SAP);
  if (isSyrupBrix) return null;
  return match ?? (holdsVolumes(column) ? { meaning: 'volume', rank: 0 } : null);
}

/** For a table whose headings say too little, which is read only after the user has said what it is. */
function fillByContent(roles: Map<Column, Role | null>, columns: readonly Column[], kind: TableKind): void {
  const taken = new Set(roles.values());
  const quantity = kind === 'loads' ? 'volume' : 'paid';
  if (kind === 'barrels' || taken.has(quantity)) return;
  const free = columns.filter((column) => !roles.has(column) && column.samples.length > 0);
  const numbers = free.filter(holdsNumbers);
  if (numbers.length === 0) return;
  const [first, ...others] = numbers.sort(
    (a, b) => Number(holdsUpTo(a, USUAL_BRIX)) - Number(holdsUpTo(b, USUAL_BRIX)),
  );
  // Several named columns of sap may each be a supplier's, and the first is no likelier to be the producer's own.
  const isOneOfSeveral = first!.heading !== '' && others.some((other) => !holdsUpTo(other, USUAL_BRIX));
  roles.set(first!, isOneOfSeveral ? null : quantity);
  for (const other of others) {
    const isBrix = kind === 'loads' && !taken.has('brix') && holdsUpTo(other, USUAL_BRIX);
    roles.set(other, isBrix ? 'brix' : null);
    if (isBrix) taken.add('brix');
  }
  const names = free.find((column) => column.heading === '' && !roles.has(column));
  if (names && !taken.has('supplier')) roles.set(names, 'supplier');
}

/** Suppliers under a heading that is not known would otherwise all become Own woods, and their debts be lost. */
function askAboutNames(roles: Map<Column, Role | null>, columns: readonly Column[]): void {
  if ([...roles.values()].includes('supplier')) return;
  const isName = (cell: Cell): boolean => /^\p{L}[^\d]{1,40}\d{0,3}$/u.test(textOf(cell));
  const names = columns.find(
    (column) => !roles.has(column) && !NEVER_NAMES.test(wordsOf(column.heading)) && mostly(column, isName),
  );
  if (names) roles.set(names, null);
}

/** Each column's role. Null asks the user, and a column that is absent is not read. */
export function guessRoles(columns: readonly Column[], kind: TableKind): Map<Column, Role | null> {
  const candidates = columns.flatMap((column) => {
    const match = kind === 'loads' ? roleInLoads(column, columns) : column.match;
    const standIn = match && STAND_INS[kind][match.meaning];
    const role = standIn ?? (match?.meaning as Role | undefined);
    if (!match || !role || !(role in ROLES[kind])) return [];
    const isUsable = role === 'date' ? mostly(column, parseDate) : column.samples.length > 0;
    return [{ column, role, rank: (standIn ? -2 : match.rank) + (isUsable ? 10 : 0) }];
  });

  const roles = new Map<Column, Role | null>();
  const winners = new Map<Role, (typeof candidates)[number]>();
  for (const candidate of candidates.sort((a, b) => b.rank - a.rank)) {
    const { column, role, rank } = candidate;
    const winner = winners.get(role);
    if (!winner) winners.set(role, candidate);
    if (!winner || role === 'note' || role === 'method') roles.set(column, role);
    else if (role === 'volume' && rank === winner.rank && holdsNumbers(column)) {
      // "AM gal" and "PM gal" are more sap; "Gallons" and "Litres" are the same sap twice.
      const [unit, winnersUnit] = [column, winner.column].map(({ heading }) =>
        unitNamedIn(wordsOf(heading), VOLUME_UNITS),
      );
      if (unit === winnersUnit) roles.set(column, null);
    }
  }

  const named = winners.get('date')?.column;
  if (!winners.has('month') && !(named && mostly(named, parseDate))) {
    const dated = columns.find(
      (column) => !roles.get(column)?.endsWith('On') && mostly(column, looksLikeDate),
    );
    if (dated && named) roles.delete(named);
    if (dated) roles.set(dated, 'date');
  }
  if (winners.has('firstName') && !winners.has('supplier'))
    roles.set(winners.get('firstName')!.column, 'supplier');
  const value = winners.get('value')?.column;
  if (value && !winners.has('rate') && mayBeRemainder(value, columns)) roles.set(value, null);
  fillByContent(roles, columns, kind);
  if (kind !== 'barrels') askAboutNames(roles, columns);
  return roles;
}
