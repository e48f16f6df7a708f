import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Load } from '../records/load';
import { EMPTY_DAYBOOK, updateDaybook } from './daybook';
import { aLoad } from './fixtures/records';
import { newestFirst } from './order';
import { sapTotals } from './sapTotals';

test('after any run of saves and deletes, the daybook lists and totals what a fresh count would', () => {
  const change = fc.record({ slot: fc.nat(7), day: fc.integer({ min: 1, max: 4 }), gallons: fc.nat(3) });
  fc.assert(
    fc.property(fc.array(fc.array(change, { maxLength: 3 }), { maxLength: 25 }), (saves) => {
      const stored = new Map<number, Load>();
      let daybook = EMPTY_DAYBOOK;
      for (const changes of saves) {
        for (const { slot, day, gallons } of changes) {
          if (gallons === 0) stored.delete(slot);
          else
            stored.set(slot, aLoad({ id: `l${slot}`, at: `2026-03-0${day}T08:00:00`, gallons, brix: day }));
        }
        const loads = [...stored.values()];
        daybook = updateDaybook(daybook, loads);
        expect(daybook.days.flatMap((day) => day.loads)).toEqual(newestFirst(loads));
        expect(daybook.totals).toEqual(sapTotals(loads));
      }
    }),
  );
});

test('a save leaves the other days as they were', () => {
  const monday = aLoad({ at: '2026-03-09T08:00:00' });
  const before = updateDaybook(EMPTY_DAYBOOK, [monday]);
  expect(updateDaybook(before, [monday, aLoad()]).days[1]).toBe(before.days[0]);
  expect(updateDaybook(before, [monday])).toBe(before);
});
