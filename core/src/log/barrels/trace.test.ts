import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aBarrel } from '../fixtures/barrels';
import { aLoad } from '../fixtures/records';
import { traceBarrel, traceLoad } from './trace';

const march = (day: number) => `2026-03-${String(day).padStart(2, '0')}`;
const loadOn = (day: number) => aLoad({ at: `${march(day)}T23:30:00` });
const barrelOn = (day: number, destination = '') => aBarrel({ filledOn: march(day), destination });

const [on8, on10, on12, on14, on16] = [loadOn(8), loadOn(10), loadOn(12), loadOn(14), loadOn(16)];
const loads = [on16, on14, on12, on10, on8];
const [first, second, third] = [barrelOn(10, 'Packer'), barrelOn(14, 'Co-op'), barrelOn(14)];
const barrels = [first, second, third];

test('a barrel holds the sap received since the previous fill day, and perhaps some of that day’s', () => {
  expect(traceBarrel(first, barrels, loads)).toEqual({
    previousFillDay: null,
    loads: [on8, on10],
    heldOver: [],
  });
  expect(traceBarrel(second, barrels, loads)).toEqual({
    previousFillDay: march(10),
    loads: [on12, on14],
    heldOver: [on10],
  });
});

test('a load may be in the next fill day’s barrels, and in that same day’s', () => {
  expect(traceLoad(on12, barrels)).toEqual({ barrels: [second, third], buyers: ['Co-op'] });
  expect(traceLoad(on10, barrels).buyers).toEqual(['Packer', 'Co-op']);
  expect(traceLoad(on16, barrels)).toEqual({ barrels: [], buyers: [] });
});

test('the two directions always agree', () => {
  const days = fc.array(fc.integer({ min: 1, max: 12 }));
  fc.assert(
    fc.property(days, days, (loadDays, fillDays) => {
      const [received, filled] = [loadDays.map(loadOn), fillDays.map((day) => barrelOn(day))];
      for (const barrel of filled) {
        const trace = traceBarrel(barrel, filled, received);
        const forwards = received.filter((load) => traceLoad(load, filled).barrels.includes(barrel));
        expect(new Set([...trace.loads, ...trace.heldOver])).toEqual(new Set(forwards));
      }
    }),
  );
});
