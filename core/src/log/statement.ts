import type { Load } from '../records/load';
import type { Payment } from '../records/payment';
import { seasonIdOfYear, yearOfSeasonId } from '../records/season';
import type { Supplier } from '../records/supplier';
import { dayOf } from '../units/dates';
import { balanceOf, type Balance } from './balances';
import { oldestFirst } from './order';
import { sapTotals, type SapTotals } from './sapTotals';
import { ofSupplier } from './suppliers';

/** One supplier's dealings with the producer. Records of other suppliers may be included; they are ignored. */
export interface Dealings {
  producerName: string;
  supplier: Supplier;
  loads: readonly Load[];
  payments: readonly Payment[];
}

export interface StatementEntry {
  record: Load | Payment;
  /** The running balance after this entry. */
  balanceCents: number;
}

export interface Statement {
  producerName: string;
  supplier: Supplier;
  year: number;
  /** Every season with a load or payment, newest first. */
  years: number[];
  openingCents: number;
  entries: StatementEntry[];
  sap: SapTotals;
  paidCents: number;
  closingCents: number;
  /** Across all seasons, later ones too. */
  balance: Balance;
  /** The part of that balance which this season does not explain. */
  otherSeasonsCents: number;
  /** When any of these records last changed, in milliseconds. */
  updatedAt: number;
}

/** A payment has no time of day, and usually settles that day's loads, so it follows them. */
function inLedgerOrder(loads: Load[], payments: Payment[]): (Load | Payment)[] {
  const placed = [
    ...loads.map((record) => ({ record, id: record.id, at: record.at })),
    ...payments.map((record) => ({ record, id: record.id, at: `${dayOf(record.at)}T24` })),
  ];
  return oldestFirst<{ record: Load | Payment; id: string; at: string }>(placed).map(({ record }) => record);
}

const changeInCents = (record: Load | Payment): number =>
  record.kind === 'load' ? (record.valueCents ?? 0) : -record.amountCents;

/** One season of a supplier's account, with what earlier seasons carried in. Receipts quote it too. */
export function buildStatement(dealings: Dealings, year: number): Statement {
  const { producerName, supplier } = dealings;
  const loads = ofSupplier(dealings.loads, supplier.id);
  const payments = ofSupplier(dealings.payments, supplier.id);
  const balanceWhere = (keep: (record: Load | Payment) => boolean): Balance =>
    balanceOf(supplier.id, loads.filter(keep), payments.filter(keep));

  const seasonId = seasonIdOfYear(year);
  const isInSeason = (record: Load | Payment): boolean => record.seasonId === seasonId;
  const openingCents = balanceWhere((record) => record.seasonId < seasonId).balanceCents;
  let balanceCents = openingCents;
  const entries = inLedgerOrder(loads.filter(isInSeason), payments.filter(isInSeason)).map((record) => ({
    record,
    balanceCents: (balanceCents += changeInCents(record)),
  }));

  return {
    producerName,
    supplier,
    year,
    years: activeYears({ ...dealings, loads, payments }),
    openingCents,
    entries,
    sap: sapTotals(loads.filter(isInSeason)),
    paidCents: balanceWhere(isInSeason).paidCents,
    closingCents: balanceCents,
    balance: balanceOf(supplier.id, loads, payments),
    otherSeasonsCents: balanceWhere((record) => !isInSeason(record)).balanceCents,
    updatedAt: [...loads, ...payments].reduce(
      (last, each) => Math.max(last, each.updatedAt),
      supplier.updatedAt,
    ),
  };
}

export function activeYears({ supplier, loads, payments }: Dealings): number[] {
  const records = ofSupplier<Load | Payment>([...loads, ...payments], supplier.id);
  return [...new Set(records.map((record) => yearOfSeasonId(record.seasonId)))].sort((a, b) => b - a);
}
