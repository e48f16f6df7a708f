import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Load } from '../records/load';
import { OWN_WOODS_ID } from '../records/supplier';
import type { UnitSystem } from '../units/measures';
import { aLoad, aPayment, aSupplier } from './fixtures/records';
import { blankLoadEntry, entryOfLoad, likelySupplierId, readLoadEntry, type LoadEntry } from './loadEntry';
import { entryOfPayment, readPaymentEntry } from './paymentEntry';
import { entryOfSupplier, readSupplierEntry } from './supplierEntry';

const ash = aSupplier();
const birch = aSupplier({
  id: 'birch',
  name: 'Birch',
  rate: { type: 'perGallonBrix', amount: 0.04, unit: 'L' },
});
const suppliers = [ash, birch];

const add = (typed: Partial<LoadEntry>, system: UnitSystem = 'us') =>
  readLoadEntry(
    { ...blankLoadEntry('ash', '2026-03-14T08:00:00'), ...typed },
    { id: 'new', suppliers, system },
  );
const edit = (original: Load, typed: Partial<LoadEntry>, system: UnitSystem = 'us') =>
  readLoadEntry(
    { ...entryOfLoad(original, system), ...typed },
    { id: original.id, original, suppliers, system },
  );

describe('a new load', () => {
  test('is valued before its Brix is typed, but not saved', () => {
    expect(add({ volume: '200' })).toMatchObject({
      value: { cents: 10_000, arithmetic: '200 gal × $0.50' },
      draft: null,
      errors: { brix: 'Enter the Brix.' },
    });
  });

  test('at a per-Brix rate waits for the Brix', () => {
    expect(add({ supplierId: 'birch', volume: '10000' }, 'metric').value).toBeNull();
    expect(add({ supplierId: 'birch', volume: '10000', brix: '2.5' }, 'metric').value).toEqual({
      cents: 100_000,
      arithmetic: '10,000 L × 2.5 Brix × $0.04',
    });
  });

  test('reads commas as people mean them', () => {
    expect(add({ volume: '1,200', brix: '2,5' }).draft).toMatchObject({ gallons: 1200, brix: 2.5 });
  });

  test.each([
    [{ volume: '0' }, 'volume', 'Enter more than 0.'],
    [{ volume: '-5' }, 'volume', 'Enter more than 0.'],
    [{ volume: '10000.1' }, 'volume', 'A load holds at most 10,000 gal.'],
    [{ volume: 'full' }, 'volume', 'Enter a number, such as 2.5.'],
    [{ brix: '0.4' }, 'brix', 'Brix must be 0.5 to 30.'],
    [{ brix: '66' }, 'brix', 'Brix must be 0.5 to 30.'],
    [{ supplierId: '' }, 'supplierId', 'Choose a supplier.'],
    [{ supplierId: 'deleted' }, 'supplierId', 'Choose a supplier.'],
    [{ at: '' }, 'at', 'Enter a date and time.'],
  ])('refuses %o at its field', (typed, field, message) => {
    const { draft, errors } = add({ volume: '200', brix: '2', ...typed });
    expect(errors).toEqual({ [field]: message });
    expect(draft).toBeNull();
  });

  test('states the limit in litres to a metric user', () => {
    expect(add({ volume: '40000' }, 'metric').errors.volume).toBe('A load holds at most 37,854 L.');
  });

  test('doubts a Brix above 5, and guesses the missed point', () => {
    expect(add({ brix: '5' }).brixDoubt).toBeNull();
    expect(add({ brix: '8' }).brixDoubt).toEqual({ typed: 8, perhaps: null });
    expect(add({ brix: '21' }).brixDoubt).toEqual({ typed: 21, perhaps: 2.1 });
    expect(edit(aLoad({ brix: 12 }), { note: 'RO' }).brixDoubt).toBeNull();
  });

  test('from own woods is worth nothing, and an autumn load counts towards spring', () => {
    const typed = { supplierId: OWN_WOODS_ID, volume: '50', brix: '2', at: '2025-11-20T10:00:00' };
    expect(add(typed).draft).toMatchObject({ rate: null, valueCents: 0, seasonId: 'season-2026' });
  });

  test('starts with the last supplier who still exists, and guesses only where there is one choice', () => {
    expect(likelySupplierId(suppliers, [undefined, 'deleted', 'birch'])).toBe('birch');
    expect(likelySupplierId(suppliers, [])).toBe('');
    expect(likelySupplierId([ash], [])).toBe('ash');
    expect(likelySupplierId([], [])).toBe(OWN_WOODS_ID);
  });

  test('any text gives a draft or a message, and never throws', () => {
    const text = fc.oneof(fc.string(), fc.stringMatching(/^[-\d., e]{0,26}$/));
    fc.assert(
      fc.property(text, text, fc.constantFrom('ash', 'birch'), (volume, brix, supplierId) => {
        const { draft, errors } = add({ volume, brix, supplierId });
        expect(draft === null).toBe(Object.keys(errors).length > 0);
      }),
      { numRuns: 500 },
    );
  });
});

describe('an edited load', () => {
  const oldRate = { type: 'perGallon', amount: 0.4, unit: 'gal' } as const;

  test('keeps every figure when only its note changes, in either unit', () => {
    const gallons = fc.double({ min: 0.001, max: 10_000, noNaN: true });
    fc.assert(
      fc.property(gallons, fc.constantFrom<UnitSystem>('us', 'metric'), (gallons, system) => {
        const load = aLoad({ gallons, rate: oldRate });
        expect(edit(load, { note: 'cloudy' }, system).draft).toEqual({ ...load, note: 'cloudy' });
      }),
    );
  });

  test('keeps its rate, is marked corrected, and takes the present rate only when asked', () => {
    const load = aLoad({ rate: oldRate });
    expect(edit(load, { volume: '250' })).toMatchObject({
      draft: { valueCents: 10_000, corrected: true },
      newerRate: ash.rate,
    });
    expect(edit(load, { atCurrentRate: true })).toMatchObject({ draft: { rate: ash.rate }, newerRate: null });
  });

  test('takes the rate of the supplier that it moves to', () => {
    expect(edit(aLoad(), { supplierId: 'birch' }).draft?.rate).toEqual(birch.rate);
  });

  test('may lack its Brix only if it was imported, and is valued once that is entered', () => {
    const imported = aLoad({ supplierId: 'birch', rate: birch.rate, brix: null, importId: 'file' });
    expect(edit(imported, { note: 'x' }).draft?.valueCents).toBeNull();
    expect(edit(imported, { brix: '2' }).draft?.valueCents).toBe(6057);
    expect(edit(aLoad(), { brix: '' }).errors.brix).toBe('Enter the Brix.');
  });

  test('keeps the value that its file gave', () => {
    const imported = aLoad({ rate: null, valueCents: 7777, brix: null, importId: 'file' });
    expect(edit(imported, { brix: '2' }).value).toEqual({ cents: 7777, arithmetic: 'Value as imported' });
  });
});

describe('a supplier', () => {
  const read = (typed: object, id = 'new') =>
    readSupplierEntry({ ...entryOfSupplier(ash), name: 'Cedar', ...typed }, { id, suppliers });

  test('comes back unchanged from an untouched form', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1_000_000 }), (digits) => {
        const supplier = aSupplier({ rate: { ...birch.rate, amount: digits / 10_000 } });
        const { draft } = readSupplierEntry(entryOfSupplier(supplier), { id: 'ash', suppliers: [supplier] });
        expect(draft).toEqual(supplier);
      }),
    );
  });

  test.each([
    [{ name: ' ' }, { name: 'Enter a name.' }],
    [{ name: 'ash run ' }, { name: 'You already have a supplier of this name.' }],
    [{ name: 'Own Woods' }, { name: 'You already have a supplier of this name.' }],
    [{ rateAmount: '0.12345' }, { rateAmount: 'Use at most four decimals.' }],
    [{ rateAmount: '1,200' }, { rateAmount: 'Type 1200 or 1.200.' }],
    [{ email: 'ash' }, { email: 'Enter an address such as farm@example.com.' }],
    [{ rateAmount: '$0,135', email: 'côté@example.com', phone: '(802) 555-0100' }, {}],
  ])('reads %o', (typed, errors) => {
    expect(read(typed).errors).toEqual(errors);
  });
});

describe('a payment', () => {
  test('comes back to the cent from an untouched form', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e9 }), (amountCents) => {
        const payment = aPayment({ amountCents });
        expect(readPaymentEntry(entryOfPayment(payment), payment).draft).toEqual(payment);
      }),
    );
  });

  test.each([
    ['', 'Enter the amount.'],
    ['0', 'Enter more than 0.'],
    ['1.005', 'Use at most two decimals.'],
    ['99999999999', 'Enter $10,000,000 or less.'],
  ])('refuses "%s"', (amount, message) => {
    const { errors } = readPaymentEntry({ amount, at: '2026-03-14', method: '' }, aPayment());
    expect(errors).toEqual({ amount: message });
  });
});
