import type { Load } from '../records/load';
import type { Payment } from '../records/payment';
import { OWN_WOODS_ID } from '../records/supplier';

export interface Balance {
  valueCents: number;
  paidCents: number;
  /** Owed to the supplier. Below zero it is a credit. */
  balanceCents: number;
  /** Loads that wait for a Brix, and so are missing from the value. */
  unvaluedLoads: number;
}

type ValuedLoad = Pick<Load, 'supplierId' | 'valueCents'>;
type PaidAmount = Pick<Payment, 'supplierId' | 'amountCents'>;

export const NO_BALANCE: Balance = { valueCents: 0, paidCents: 0, balanceCents: 0, unvaluedLoads: 0 };

/** Each supplier's balance over the records given. Give every season's, since a balance runs across seasons. */
export function balancesBySupplier(
  loads: readonly ValuedLoad[],
  payments: readonly PaidAmount[],
): Map<string, Balance> {
  const balances = new Map<string, Balance>();
  const balanceFor = (supplierId: string): Balance => {
    let balance = balances.get(supplierId);
    if (!balance) balances.set(supplierId, (balance = { ...NO_BALANCE }));
    return balance;
  };
  for (const { supplierId, valueCents } of loads) {
    const balance = balanceFor(supplierId);
    if (valueCents === null) balance.unvaluedLoads += 1;
    else balance.valueCents += valueCents;
  }
  for (const { supplierId, amountCents } of payments) balanceFor(supplierId).paidCents += amountCents;
  for (const balance of balances.values()) balance.balanceCents = balance.valueCents - balance.paidCents;
  balances.delete(OWN_WOODS_ID);
  return balances;
}

export const balanceOf = (
  supplierId: string,
  loads: readonly ValuedLoad[],
  payments: readonly PaidAmount[],
): Balance => balancesBySupplier(loads, payments).get(supplierId) ?? NO_BALANCE;

/** One supplier's credit does not offset what another is owed. */
export function totalOwedCents(balances: ReadonlyMap<string, Balance>): number {
  let owed = 0;
  for (const { balanceCents } of balances.values()) owed += Math.max(0, balanceCents);
  return owed;
}

/** Adds up balances that were worked out a season at a time. */
export function sumBalances(parts: readonly ReadonlyMap<string, Balance>[]): Map<string, Balance> {
  const sums = new Map<string, Balance>();
  for (const part of parts) {
    for (const [supplierId, balance] of part) {
      const sum = sums.get(supplierId) ?? NO_BALANCE;
      sums.set(supplierId, {
        valueCents: sum.valueCents + balance.valueCents,
        paidCents: sum.paidCents + balance.paidCents,
        balanceCents: sum.balanceCents + balance.balanceCents,
        unvaluedLoads: sum.unvaluedLoads + balance.unvaluedLoads,
      });
    }
  }
  return sums;
}
