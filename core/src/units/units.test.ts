import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatDayAndTime } from './dates';
import { formatCents, formatMeasure, formatNumber } from './format';
import { ACRES, FAHRENHEIT, GALLONS, METRES, POUNDS, toShown, toStored } from './measures';
import { parseTypedNumber } from './typedNumber';

describe('typed numbers', () => {
  test.each([
    ['2,5', 2.5],
    ['1,200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['2 250,5', 2250.5],
    ['0,135', 0.135],
    ['.5', 0.5],
    ['2.', 2],
    [' -4 ', -4],
    ['1,20', 1.2],
  ])('field case 9: %s is %d', (typed, value) => {
    expect(parseTypedNumber(typed)).toEqual({ status: 'number', value });
  });

  test.each(['abc', '1e3', '1,2,3', '1.2.3', '2 5', '0x10', 'Infinity', '-', '9'.repeat(400)])(
    '%s is refused',
    (typed) => {
      expect(parseTypedNumber(typed).status).toBe('invalid');
    },
  );

  test('a fine field asks what 1,200 means', () => {
    expect(parseTypedNumber('1,200', { fine: true })).toEqual({
      status: 'invalid',
      message: 'Type 1200 or 1.200.',
    });
  });

  test('what the app prints reads back as the same number', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e9, max: 1e9 }), (hundredths) => {
        expect(parseTypedNumber(formatNumber(hundredths / 100, 2))).toEqual({
          status: 'number',
          value: hundredths / 100,
        });
      }),
    );
  });

  test('any text gives a finite number or none', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789,. -e') }), (typed) => {
        const parsed = parseTypedNumber(typed);
        expect(parsed.status !== 'number' || Number.isFinite(parsed.value)).toBe(true);
      }),
    );
  });
});

test('a value converts to metric and back', () => {
  const measures = fc.constantFrom(GALLONS, POUNDS, METRES, ACRES, FAHRENHEIT);
  fc.assert(
    fc.property(measures, fc.double({ min: -1e5, max: 1e5, noNaN: true }), ({ metric }, stored) => {
      expect(toStored(toShown(stored, metric), metric)).toBeCloseTo(stored, 8);
    }),
  );
});

test('figures print with their units', () => {
  expect(formatMeasure(200, GALLONS, 'metric')).toBe('757.1 L');
  expect(formatMeasure(212, FAHRENHEIT, 'metric')).toBe('100 °C');
  expect(formatNumber(-0.01, 1)).toBe('0');
  expect(formatCents(-123450)).toBe('-$1,234.50');
});

test('a wall-clock time prints as written, even in the hour that daylight saving skips', () => {
  expect(formatDayAndTime('2026-03-08T02:30:00')).toBe('Mar 8, 2026, 2:30 AM');
});
