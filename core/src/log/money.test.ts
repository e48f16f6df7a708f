import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { OWN_WOODS_ID } from '../records/supplier';
import { LITRES_PER_GALLON } from '../units/measures';
import { balanceOf, balancesBySupplier, totalOwedCents } from './balances';
import { loadValueCents } from './loadValue';
import { sapTotals, sapTotalsBy } from './sapTotals';

describe('the value of a load', () => {
  test.each([
    [200, 2, 'perGallon', 0.5, 'gal', 10_000],
    [1000, 2.2, 'perGallonBrix', 0.135, 'gal', 29_700],
    [10_000 / LITRES_PER_GALLON, 2.5, 'perGallonBrix', 0.04, 'L', 100_000],
    [201, 2, 'perGallon', 0.005, 'gal', 101],
    [200, null, 'perGallon', 0.5, 'gal', 10_000],
    [200, null, 'perGallonBrix', 0.5, 'gal', null],
  ] as const)('%f gal at %s Brix, %s %f per %s', (gallons, brix, type, amount, unit, cents) => {
    expect(loadValueCents(gallons, brix, { type, amount, unit })).toBe(cents);
  });

  test('own sap is worth nothing', () => {
    expect(loadValueCents(500, null, null)).toBe(0);
  });

  test('equals long multiplication of the typed digits, in gallons or litres', () => {
    const digits = fc.record({
      tenths: fc.integer({ min: 1, max: 100_000 }),
      brixHundredths: fc.integer({ min: 50, max: 3000 }),
      rateDigits: fc.oneof(fc.integer({ min: 0, max: 1_000_000 }), fc.constantFrom(50, 1250, 5000)),
      unit: fc.constantFrom('gal' as const, 'L' as const),
    });
    fc.assert(
      fc.property(digits, ({ tenths, brixHundredths, rateDigits, unit }) => {
        const gallons = tenths / 10 / (unit === 'L' ? LITRES_PER_GALLON : 1);
        const rate = { type: 'perGallonBrix', amount: rateDigits / 10_000, unit } as const;
        const exact = Math.floor((tenths * brixHundredths * rateDigits + 50_000) / 100_000);
        expect(loadValueCents(gallons, brixHundredths / 100, rate)).toBe(exact);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('balances', () => {
  const loads = [
    { supplierId: 'ash', valueCents: 15_000 },
    { supplierId: 'ash', valueCents: null },
    { supplierId: 'birch', valueCents: 1000 },
    { supplierId: OWN_WOODS_ID, valueCents: 700 },
  ];
  const payments = [
    { supplierId: 'ash', amountCents: 10_000 },
    { supplierId: 'birch', amountCents: 4000 },
  ];

  test('are loads less payments, and count what is not valued', () => {
    expect(balanceOf('ash', loads, payments)).toEqual({
      valueCents: 15_000,
      paidCents: 10_000,
      balanceCents: 5000,
      unvaluedLoads: 1,
    });
    expect(balanceOf('birch', loads, payments).balanceCents).toBe(-3000);
  });

  test('total owed ignores credits and own woods', () => {
    expect(totalOwedCents(balancesBySupplier(loads, payments))).toBe(5000);
  });
});

describe('sap totals', () => {
  const loads = [
    { day: 'a', gallons: 1000, brix: 1.5, valueCents: 1 },
    { day: 'a', gallons: 100, brix: 3, valueCents: 2 },
    { day: 'b', gallons: 400, brix: null, valueCents: null },
  ];

  test('weight Brix by volume and leave untested sap out of the average', () => {
    const totals = sapTotals(loads);
    expect(totals).toMatchObject({ loadCount: 3, gallons: 1500, valueCents: 3 });
    expect(totals.averageBrix).toBeCloseTo(1.64, 2);
  });

  test('by day', () => {
    const days = sapTotalsBy(loads, (load) => load.day);
    expect(days.get('a')?.gallons).toBe(1100);
    expect(days.get('b')?.averageBrix).toBeNull();
  });
});
