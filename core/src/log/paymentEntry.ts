import type { Payment } from '../records/payment';
import type { Draft } from '../records/record';
import { seasonIdOf } from '../records/season';
import { checkEntry, readNumber, type EntryReading } from './entry';

const MAX_PAYMENT_DOLLARS = 10_000_000;

/** The payment form, as typed. */
export interface PaymentEntry {
  amount: string;
  at: string;
  method: string;
}

export const centsAsTyped = (cents: number): string => (cents / 100).toFixed(2);

export const entryOfPayment = ({ amountCents, at, method }: Payment): PaymentEntry => ({
  amount: centsAsTyped(amountCents),
  at,
  method,
});

function findAmountFault(dollars: number): string | undefined {
  if (dollars <= 0) return 'Enter more than 0.';
  if (dollars > MAX_PAYMENT_DOLLARS) return 'Enter $10,000,000 or less.';
  return Number(dollars.toFixed(2)) === dollars ? undefined : 'Use at most two decimals.';
}

/** `payment` is the one being edited, or the id and supplier of a new one. */
export function readPaymentEntry(
  entry: PaymentEntry,
  payment: Pick<Payment, 'id' | 'supplierId'>,
): EntryReading<Draft<Payment>, keyof PaymentEntry> {
  const { value, error } = readNumber(entry.amount.replace(/^\s*\$/, ''), 'Enter the amount.');
  const dollars = value ?? 0;
  return checkEntry<Draft<Payment>, keyof PaymentEntry>(
    {
      ...payment,
      kind: 'payment',
      seasonId: seasonIdOf(entry.at),
      at: entry.at,
      amountCents: Math.round(dollars * 100),
      method: entry.method.trim(),
    },
    { amountCents: 'amount', at: 'at', method: 'method' },
    { amount: error ?? findAmountFault(dollars) },
  );
}
