import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sortRows } from './sortRows';

test('names sort as people read them, and ties keep their order', () => {
  const rows = ['Line 10', 'érable', 'Line 9', 'Zed', 'Line 9'].map((name, id) => ({ name, id }));
  expect(sortRows(rows, ({ name }) => name, false).map(({ id }) => id)).toEqual([1, 2, 4, 0, 3]);
  expect(sortRows(rows, ({ name }) => name, true).map(({ id }) => id)).toEqual([3, 0, 2, 4, 1]);
});

test('no row is lost, and those with no value come last either way', () => {
  fc.assert(
    fc.property(
      fc.array(fc.option(fc.integer({ min: -5, max: 5 }))),
      fc.boolean(),
      (values, isDescending) => {
        const known = values.filter((value) => value !== null).sort((a, b) => (isDescending ? b - a : a - b));
        expect(sortRows(values, (value) => value, isDescending)).toEqual([
          ...known,
          ...values.filter((value) => value === null),
        ]);
      },
    ),
  );
});
