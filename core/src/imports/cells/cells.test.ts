import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayUnder, isoDay, parseDate, parseTime } from './date';
import { parseQuantity } from './quantity';

const dayOf = (cell, order = 'mdy') => {
  const written = parseDate(cell);
  const day = written && dayUnder(written, order);
  return day && isoDay(day.year ?? 1, day);
};

test.each([
  ...['2025-03-08', '2025/3/8', '2025.03.08', '20250308', '3/8/25', '03-08-2025', '3.8.2025', 45724, '45724'],
  ...['8 Mar 2025', '8-Mar-25', 'March 8th, 2025', 'Sat, Mar. 8, 2025', 'Saturday 3/8/2025', '08MAR2025'],
  ...['8 mars 2025', 'sam. 8 mars 2025', "Mar 8 '25", '2025-Mar-08', '２０２５-０３-０８', '3/8/2025 (Sat)'],
  ...[
    '2025-03-08T23:30:00-05:00',
    '2025-03-08 23:30',
    '3/8/2025 11:30:00 PM',
    '3/8/25 2pm',
    45724.99,
    '3/8/25 AM',
  ],
])('%s is March 8', (cell) => expect(dayOf(cell)).toBe('2025-03-08'));

test.each([
  '2/30/2025',
  '2025-02-29',
  'March 2025',
  'Mar 14-15',
  '14-15 Mar',
  '3/14-15',
  '3/8/205',
  '420',
  3.1,
  'soon',
])('%s is no day', (cell) => expect(dayOf(cell)).toBeNull());

test.each([
  ['2:30 PM', '14:30:00'],
  ['12:05 am', '00:05:00'],
  ['14h30', '14:30:00'],
  ['9am', '09:00:00'],
  [0.604166667, '14:30:00'],
  ['25:00', null],
  ['morning', null],
])('the time %s', (cell, time) => expect(parseTime(cell)).toBe(time));

test.each([
  ['2 250,5', 2250.5],
  ['1.234,5', 1234.5],
  ["1'250", 1250],
  ['$1,200.50', 1200.5],
  ['($40.00)', -40],
  ['-$40', -40],
  ['22 1/2', 22.5],
  ['22½ gal', 22.5],
  ['4.2E+02', 420],
  ['approx.420', 420],
  ['.5', 0.5],
  ['0,135', 0.135],
  ['20-25', undefined],
  ['3 x 5', undefined],
  ['1.2.3', undefined],
])('the number in %s', (cell, value) => expect(parseQuantity(cell)?.value).toBe(value));

test('a number reads the same in each locale’s spelling', () => {
  const locales = ['en-US', 'fr-CA', 'de-DE', 'de-CH'].map(
    (name) => new Intl.NumberFormat(name, { minimumFractionDigits: 2 }),
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e9 }), fc.constantFrom(...locales), (cents, locale) => {
      expect(parseQuantity(locale.format(cents / 100))?.value).toBe(cents / 100);
    }),
  );
});

test('any day reads back from each order', () => {
  const days = fc.date({ min: new Date('1950-01-01'), max: new Date('2049-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(days, fc.constantFrom('/', '-', '.'), (date, mark) => {
      const iso = date.toISOString().slice(0, 10);
      const [year, month, day] = iso.split('-');
      expect(dayOf([day, month, year].join(mark), 'dmy')).toBe(iso);
      expect(dayOf([+month, +day, year.slice(2)].join(mark), 'mdy')).toBe(iso);
      expect(dayOf([year.slice(2), month, day].join(mark), 'ymd')).toBe(iso);
    }),
  );
});
