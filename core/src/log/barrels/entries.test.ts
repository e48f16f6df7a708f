import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lastFillByDrum } from './advice';
import {
  blankBarrelEntry,
  entryOfBarrel,
  readBarrelEntry,
  usualFillDay,
  withDrumNumber,
  withLight,
  type BarrelEntry,
} from './barrelEntry';
import { readShipmentEntry } from './shipmentEntry';
import { withStatus } from './status';
import { aBarrel } from '../fixtures/barrels';

const context = { id: 'b', lotCode: '2026-001', minimumBrix: 66, system: 'us' } as const;
const blank = blankBarrelEntry('2026-03-14');
const filled: BarrelEntry = { ...blank, grade: 'amber', brix: '66,9', gross: '486.3', tare: '42.1' };
const read = (changes: Partial<BarrelEntry>) => readBarrelEntry({ ...filled, ...changes }, context);

describe('the barrel form', () => {
  test('gives net weight, gallons and value while it is typed', () => {
    expect(read({ brix: '', grade: null })).toMatchObject({ netLb: 444.2, gallons: null, draft: null });
    const reading = read({ price: '$2.60' });
    expect(reading.gallons).toBeCloseTo(40.1, 1);
    expect(reading).toMatchObject({ valueCents: 115_492, draft: { brix: 66.9, seasonId: 'season-2026' } });
  });

  test('names every missing field', () => {
    expect(Object.keys(readBarrelEntry(blank, context).errors)).toEqual(['tare', 'gross', 'brix', 'grade']);
  });

  test.each(['42.1', '40'])(
    'refuses a gross of %s on a tare of 42.1, before the rest is filled in',
    (gross) => {
      const { draft, errors, netLb } = read({ gross, brix: '', grade: null });
      expect([draft, netLb, errors.gross]).toEqual([null, null, 'Gross weight must be more than the tare.']);
    },
  );

  test('warns of thin syrup and of a grade that the meter contradicts, and still saves', () => {
    const { draft, warnings } = read({ brix: '65', light: '80%' });
    expect(draft).not.toBeNull();
    expect(warnings.brix).toMatch(/ferment/);
    expect(warnings.grade).toBe('80% light reads as Golden, not Amber.');
  });

  test('light suggests the class, but does not overrule Processing', () => {
    const grades = ['75', '74.95', '25', '24.9', '101'].map((light) => withLight(blank, light).grade);
    expect(grades).toEqual(['golden', 'amber', 'dark', 'veryDark', null]);
    expect(withLight({ ...blank, grade: 'processing' }, '80').grade).toBe('processing');
  });

  test('a drum number brings its remembered tare, and leaves a typed one alone', () => {
    const drums = lastFillByDrum([
      aBarrel({ drumNumber: '1', tareLb: 40 }),
      aBarrel({ drumNumber: '17', tareLb: 42.5 }),
    ]);
    const type = (start: BarrelEntry, ...texts: string[]) =>
      texts.reduce((entry, text) => withDrumNumber(entry, text, drums, 'us'), start).tare;
    expect(type(blank, '1', '17')).toBe('42.5');
    expect(type(blank, '1', '17', '170')).toBe('');
    expect(type({ ...blank, tare: '39' }, '1', '17')).toBe('39');
  });

  test('a new barrel is dated today, or the same day of the season being viewed', () => {
    expect(usualFillDay('2026-12-20', 2027)).toBe('2026-12-20');
    expect(usualFillDay('2026-12-20', 2026)).toBe('2025-12-20');
    expect(usualFillDay('2028-02-29', 2026)).toBe('2026-02-28');
  });

  test('keeps dates in order and asks where a shipped barrel went', () => {
    expect(read({ status: 'shipped', shippedOn: '2026-03-13' }).errors).toEqual({
      shippedOn: 'It cannot ship before it was filled.',
      destination: 'Enter where it went.',
    });
    expect(read({ status: 'stored', storedOn: '2026-03-13' }).errors.storedOn).toBeDefined();
  });

  test('saving an untouched form changes nothing, in either system', () => {
    const amount = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const figures = fc.record({
      grossLb: amount(101, 900),
      tareLb: amount(0, 100),
      pricePerLb: amount(0, 9),
    });
    fc.assert(
      fc.property(figures, fc.constantFrom('us', 'metric'), (changes, system) => {
        const original = aBarrel({ ...changes, id: 'b' });
        const { draft } = readBarrelEntry(entryOfBarrel(original, system), { ...context, original, system });
        expect(draft).toEqual(original);
      }),
    );
  });

  test('kilograms at a price per kilogram are exact to the cent', () => {
    const entry = { ...filled, gross: '220', tare: '20', price: '7.25' };
    expect(readBarrelEntry(entry, { ...context, system: 'metric' }).valueCents).toBe(145_000);
  });
});

describe('shipping', () => {
  const barrels = [aBarrel({ pricePerLb: 2 }), aBarrel({ lotCode: '2026-002', filledOn: '2026-03-20' })];
  const entry = { destination: ' Packer ', shippedOn: '2026-04-01', price: '' };

  test('several at once keep their own price unless one is typed', () => {
    expect(readShipmentEntry(entry, barrels, 'us').draft).toMatchObject([
      { status: 'shipped', destination: 'Packer', shippedOn: '2026-04-01', pricePerLb: 2 },
      { status: 'shipped', pricePerLb: null },
    ]);
    expect(readShipmentEntry({ ...entry, price: '2.60' }, barrels, 'us').totals.valueCents).toBe(230_984);
  });

  test('none ships if one cannot', () => {
    expect(readShipmentEntry({ ...entry, shippedOn: '2026-03-15' }, barrels, 'us')).toMatchObject({
      draft: null,
      errors: { shippedOn: expect.stringContaining('2026-002') },
    });
    expect(readShipmentEntry({ ...entry, price: '-1' }, barrels, 'us').errors.price).toMatch(/negative/);
  });

  test('moving back drops the dates of the steps undone', () => {
    const shipped = withStatus(withStatus(aBarrel(), 'stored', '2026-03-15'), 'shipped', '2026-04-01');
    expect(withStatus(shipped, 'stored', '2026-05-01')).toMatchObject({
      storedOn: '2026-03-15',
      shippedOn: null,
    });
    expect(withStatus(shipped, 'packed', '2026-05-01')).toMatchObject({ storedOn: null, shippedOn: null });
  });
});
