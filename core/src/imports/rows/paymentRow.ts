import type { Payment } from '../../records/payment';
import { oneLine, quoted } from '../sheet';
import { readCents } from './numbers';
import { fitted, type RowReaders } from './rowReaders';
import { RowFault, type FromRow, type TableReader } from './tableReader';

export interface PaymentRow extends FromRow, Pick<Payment, 'at' | 'amountCents' | 'method'> {
  kind: 'payment';
  supplierName: string;
}

export const methodOf = (reader: TableReader): string => fitted(reader, oneLine(reader.text('method')), 80);

export function readPaymentRow({ reader, dates, suppliers }: RowReaders): PaymentRow {
  const amountCents = readCents(reader, 'paid');
  if (amountCents === null) throw new RowFault('No amount.');
  if (amountCents === undefined || amountCents <= 0) {
    throw new RowFault(`${quoted(reader.text('paid'))} is not an amount above zero.`);
  }
  const at = dates.readOther('paidOn') ?? dates.read().day;
  return {
    kind: 'payment',
    ...reader.source,
    supplierName: suppliers.read(),
    at,
    amountCents,
    method: methodOf(reader),
  };
}
