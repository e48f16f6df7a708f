import { nameKey } from '../maps/places/nameKey';
import type { Load } from '../records/load';
import type { Payment } from '../records/payment';
import { OWN_WOODS_ID, type Rate, type Supplier } from '../records/supplier';
import { formatCents, formatCount } from '../units/format';
import { loadValueCents } from './loadValue';
import { isSameRate } from './rates';

export const OWN_WOODS_NAME = 'Own woods';

/** Looks up names by id. A load can arrive from another device a moment before its supplier does. */
export function supplierNamer(suppliers: readonly Pick<Supplier, 'id' | 'name'>[]): (id: string) => string {
  const names = new Map(suppliers.map(({ id, name }) => [id, name])).set(OWN_WOODS_ID, OWN_WOODS_NAME);
  return (id) => names.get(id) ?? 'Unknown supplier';
}

export const sortedByName = <Named extends { name: string }>(items: readonly Named[]): Named[] =>
  [...items].sort((a, b) => a.name.localeCompare(b.name));

export const matchingName = <Named extends { name: string }>(
  items: readonly Named[],
  typed: string,
): Named[] => items.filter(({ name }) => nameKey(name).includes(nameKey(typed)));

export const ofSupplier = <Item extends { supplierId: string }>(items: readonly Item[], id: string): Item[] =>
  items.filter((item) => item.supplierId === id);

/** `$50.00 owed`, `$20.00 credit` or `Settled` */
export function describeBalance(balanceCents: number): string {
  if (balanceCents === 0) return 'Settled';
  return `${formatCents(Math.abs(balanceCents))} ${balanceCents > 0 ? 'owed' : 'credit'}`;
}

/** `3 loads and 1 payment`. Empty when there are neither. */
export const describeHoldings = (loads: readonly unknown[], payments: readonly unknown[]): string =>
  [
    loads.length > 0 && formatCount(loads.length, 'load'),
    payments.length > 0 && formatCount(payments.length, 'payment'),
  ]
    .filter(Boolean)
    .join(' and ');

export interface Repricing {
  /** The loads that change, as they would be saved. */
  loads: Load[];
  beforeCents: number;
  afterCents: number;
}

/** Values loads again at a new rate. */
export function reprice(loads: readonly Load[], rate: Rate): Repricing {
  const repricing: Repricing = { loads: [], beforeCents: 0, afterCents: 0 };
  for (const load of loads) {
    if (isSameRate(load.rate, rate)) continue;
    const valueCents = loadValueCents(load.gallons, load.brix, rate);
    const corrected = load.corrected || valueCents !== load.valueCents;
    repricing.loads.push({ ...load, rate, valueCents, corrected });
    repricing.beforeCents += load.valueCents ?? 0;
    repricing.afterCents += valueCents ?? 0;
  }
  return repricing;
}

/** Own woods is never paid, so it cannot take over a supplier who was. */
export const canReassignTo = (targetId: string, payments: readonly Payment[]): boolean =>
  targetId !== OWN_WOODS_ID || payments.length === 0;

/** Loads and payments move together, so that no one is paid twice. Loads keep their value unless they become own sap. */
export function reassign(
  loads: readonly Load[],
  payments: readonly Payment[],
  supplierId: string,
): (Load | Payment)[] {
  if (!canReassignTo(supplierId, payments)) throw new Error(`Payments cannot move to ${OWN_WOODS_NAME}.`);
  const pricing = supplierId === OWN_WOODS_ID ? { rate: null, valueCents: 0 } : {};
  return [
    ...loads.map((load) => ({ ...load, ...pricing, supplierId })),
    ...payments.map((payment) => ({ ...payment, supplierId })),
  ];
}
