import { z } from 'zod';
import type { Draft } from '../records/record';
import type { Rate, Supplier } from '../records/supplier';
import { checkEntry, readNumber, type EntryReading } from './entry';
import { OWN_WOODS_NAME } from './suppliers';

/** The supplier form, as typed. */
export interface SupplierEntry {
  name: string;
  phone: string;
  email: string;
  rateType: Rate['type'];
  rateUnit: Rate['unit'];
  rateAmount: string;
}

export type SupplierField = 'name' | 'phone' | 'email' | 'rateAmount';

interface SupplierContext {
  id: string;
  suppliers: readonly Supplier[];
}

export const entryOfRate = (rate: Rate): Pick<SupplierEntry, 'rateType' | 'rateUnit' | 'rateAmount'> => ({
  rateType: rate.type,
  rateUnit: rate.unit,
  rateAmount: rate.amount.toFixed(4).replace(/0{1,2}$/, ''),
});

export const blankSupplierEntry = (rateUnit: Rate['unit']): SupplierEntry => ({
  name: '',
  phone: '',
  email: '',
  rateType: 'perGallon',
  rateUnit,
  rateAmount: '',
});

export const entryOfSupplier = ({ name, phone, email, rate }: Supplier): SupplierEntry => ({
  name,
  phone,
  email,
  ...entryOfRate(rate),
});

const isSameName = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

/** Two suppliers of one name could not be told apart at the tank, nor in an exported file. */
function findNameClash(name: string, { id, suppliers }: SupplierContext): string | undefined {
  if (suppliers.some((each) => each.id === id && each.name === name)) return undefined;
  const taken = [OWN_WOODS_NAME, ...suppliers.filter((each) => each.id !== id).map((each) => each.name)];
  return taken.some((each) => isSameName(each, name))
    ? 'You already have a supplier of this name.'
    : undefined;
}

export function readSupplierEntry(
  entry: SupplierEntry,
  context: SupplierContext,
): EntryReading<Draft<Supplier>, SupplierField> {
  const [name, phone, email] = [entry.name.trim(), entry.phone.trim(), entry.email.trim()];
  const amount = readNumber(entry.rateAmount.replace(/^\s*\$/, ''), 'Enter a rate, or 0 for free sap.', {
    fine: true,
  });
  const stored = context.suppliers.find(({ id }) => id === context.id);
  const rate = { type: entry.rateType, unit: entry.rateUnit, amount: amount.value ?? 0 };
  return checkEntry<Draft<Supplier>, SupplierField>(
    { ...stored, kind: 'supplier', id: context.id, name, phone, email, rate },
    { name: 'name', phone: 'phone', email: 'email', 'rate.amount': 'rateAmount' },
    {
      name: findNameClash(name, context),
      phone: phone === '' || /\d/.test(phone) ? undefined : 'Enter a phone number, or leave it empty.',
      email:
        email === '' || z.regexes.unicodeEmail.test(email)
          ? undefined
          : 'Enter an address such as farm@example.com.',
      rateAmount: amount.error,
    },
  );
}
