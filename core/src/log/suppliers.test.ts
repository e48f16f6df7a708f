import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OWN_WOODS_ID } from '../records/supplier';
import { describeArithmetic } from './arithmetic';
import { balanceOf } from './balances';
import { aLoad, aPayment } from './fixtures/records';
import { loadValueCents } from './loadValue';
import { decodeRate, encodeRate } from './rates';
import { reassign, reprice } from './suppliers';

const perBrix = { type: 'perGallonBrix', amount: 0.135, unit: 'gal' } as const;

test('repricing changes only the loads at another rate, and marks them corrected', () => {
  const repricing = reprice([aLoad({ id: 'old' }), aLoad({ id: 'same', rate: perBrix })], perBrix);
  expect(repricing).toMatchObject({
    loads: [{ id: 'old', rate: perBrix, valueCents: 5670, corrected: true }],
    beforeCents: 10_000,
    afterCents: 5670,
  });
});

test('reassigning carries the balance over whole', () => {
  const moved = reassign([aLoad()], [aPayment()], 'birch');
  const loads = moved.filter((record) => record.kind === 'load');
  const payments = moved.filter((record) => record.kind === 'payment');
  expect(balanceOf('birch', loads, payments).balanceCents).toBe(6000);
});

test('own woods takes loads at no value, and never payments', () => {
  expect(reassign([aLoad()], [], OWN_WOODS_ID)).toMatchObject([{ rate: null, valueCents: 0 }]);
  expect(() => reassign([], [aPayment()], OWN_WOODS_ID)).toThrow('Payments cannot move');
});

test('a rate survives an address, and anything else there is no rate', () => {
  expect(decodeRate(encodeRate({ ...perBrix, amount: 0.0001 }))).toEqual({ ...perBrix, amount: 0.0001 });
  for (const text of ['', '-gal-perGallon', '500-gal-perGallon', '1-pint-perGallon'])
    expect(decodeRate(text)).toBeNull();
});

test('the arithmetic shown, multiplied out, gives the value shown', () => {
  const gallons = fc.double({ min: 0.1, max: 10_000, noNaN: true });
  fc.assert(
    fc.property(gallons, fc.constantFrom('gal' as const, 'L' as const), (gallons, unit) => {
      const load = aLoad({ gallons, rate: { ...perBrix, unit } });
      const [volume, brix] = describeArithmetic(load).replaceAll(',', '').split(' × ').map(parseFloat);
      expect(loadValueCents(volume!, brix!, perBrix)).toBe(load.valueCents);
    }),
    { numRuns: 500 },
  );
});
