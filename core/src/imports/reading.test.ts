import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findDraftProblems } from '../records/record';
import { added, openIds, plan, problemsOf, sheetOf } from './fixtures/planning';
import { ImportRefusal } from './sheet';

const loadsOf = (file, answers = {}) =>
  added(plan(file, { answers }), 'load').map(({ at, gallons, brix }) => [
    at.slice(0, 10),
    +gallons.toFixed(2),
    brix,
  ]);
const CLEAN = [
  ['2025-03-08', 420, 2.1],
  ['2025-03-14', 1250, 1.9],
];

describe('the clean file’s loads come from', () => {
  test.each(
    Object.entries({
      'other words': 'WHEN,Sap Collected (gal),Sugar Content %\n2025-03-08,420,2.1\n2025-03-14,1250,1.9',
      'code names': 'load_date,sapGallons,brix_pct\n2025-03-08,420,2.1\n2025-03-14,1250,1.9',
      French: 'Jour,Eau d’érable (gal),Taux de sucre\n8 mars 2025,420,"2,1"\n14 mars 2025,1.250,"1,9"',
      'an unnamed date column': ',Gallons,Brix\n3/8/25,420,2.1\n3/14/25,"1,250",1.9',
      'a weekday column': 'Day,Date,Gallons,Brix\nSat,3/8/25,420,2.1\nFri,3/14/25,1250,1.9',
      'a day counter': 'Day,Date,Gallons,Brix\n1,3/8/25,420,2.1\n7,3/14/25,1250,1.9',
      'year, month and day columns': 'Year,Month,Day,Gallons,Brix\n2025,March,8,420,2.1\n2025,3,14,1250,1.9',
      'a year column': 'Season,Date,Gallons,Brix\n2025,Mar 8,420,2.1\n2025,14-Mar,1250,1.9',
      'look-alike columns':
        'Date,Cumulative gal,Syrup (gal),Sap (gal),Gal/tap,Syrup Brix,Sap Brix,Low temp\n2025-03-08,420,9,420,1,66.9,2.1,20\n2025-03-14,1670,30,1250,2,67,1.9,22',
      'headings on two rows':
        'Date,Sap,,Syrup\n,Gallons,Brix,Gallons\n2025-03-08,420,2.1,9\n2025-03-14,1250,1.9,30',
      'group names above':
        ',Syrup,Sap,\nDate,Gallons,Gallons,Brix\n2025-03-08,9,420,2.1\n2025-03-14,30,1250,1.9',
      'a row of units': 'Date,Volume,Sugar\n,litres,%\n2025-03-08,1589.873,2.1\n2025-03-14,4731.765,1.9',
      'imperial gallons': 'Date,Imp. gal,Brix\n2025-03-08,349.7232,2.1\n2025-03-14,1040.8427,1.9',
      'units in the cells': 'Date,Amount,Brix\n2025-03-08,420gal,2.1°\n2025-03-14,4731.765 L,1.9 Bx',
      'percent cells': [
        {
          name: 'Sap',
          rows: [
            ['Date', 'Gallons', 'Sugar'],
            ['2025-03-08', 420, 0.021],
            ['2025-03-14', 1250, 0.019],
          ],
        },
      ],
      'subtotals and month titles':
        'Date,Gallons,Brix\nMarch\n2025-03-08,420,2.1\nWeek 1 total,420,\n2025-03-14,1250,1.9\nAverage,835,2\n,,\nGrand total,1670',
      'a dated total':
        'Date,Gal,Brix,Note\n2025-03-08,420,2.1,total loss\n2025-03-14,1250,1.9,\n2025-04-30,1670,,Season total',
      'remarks beside the numbers':
        'Date,Sap in,Brix\n2025-03-08,420 (cloudy),2.1\n2025-03-14,collected 1250 gal,1.9',
      'meter readings and trips':
        'Date,Start (gal),End (gal),Gal per load,Total gal,Brix\n2025-03-08,0,420,210,420,2.1\n2025-03-14,420,1670,625,1250,1.9',
      'an initial in the title': 'J. L. Run\nDate,Sap,Brix\n2025-03-08,420,2.1\n2025-03-14,1250,1.9',
      'tables side by side': 'Date,Gal,Brix,,Date,Gal,Brix\n2025-03-08,420,2.1,,2025-03-14,1250,1.9',
      'a second table with other columns':
        'Date,Gal,Brix\n2025-03-08,420,2.1\n\nBrix,Date,Sap\n1.9,2025-03-14,1250',
    }),
  )('%s', (_, file) => expect(loadsOf(file)).toEqual(CLEAN));
});

describe('it asks', () => {
  test.each([
    ['the order of dates', 'Date,Gal\n03/08/2025,420', 'dateOrder.1', 'dmy', '2025-08-03', 420],
    [
      'the order, where the dates disagree',
      'Date,Gal\n3/14/25,420\n15/3/25,9',
      'dateOrder.1',
      'mdy',
      '2025-03-14',
      420,
    ],
    [
      'whether the year is first',
      'Date,Gal\n25/03/08,420\n25/03/14,9',
      'dateOrder.1',
      'ymd',
      '2025-03-08',
      420,
    ],
    ['the year', '2024 sap\nDate,Gal\n3/14,420', 'year.1', '2024', '2024-03-14', 420],
    ['the season of a December run', 'Date,Gal\nDec 28,420', 'year.1', '2024', '2023-12-28', 420],
    ['what 1.250 is', 'Date,Gal\n2025-03-08,1.250', 'decimal.1', 'comma', '2025-03-08', 1250],
    [
      'what 1,200 is beside 2,5',
      'Date,Gal,Brix\n2025-03-08,"1,200","2,5"',
      'decimal.1',
      'point',
      '2025-03-08',
      1200,
    ],
    [
      'the unit, where some cells are litres',
      'Date,Sap\n2025-03-08,420\n2025-03-09,80 L',
      'volumeUnit.1.2',
      'gal',
      '2025-03-08',
      420,
    ],
    [
      'what a table with no headings holds',
      '2025-03-08,2.1,420\n2025-03-09,2,300',
      'holds.1',
      'loads',
      '2025-03-08',
      420,
    ],
    [
      'what a bare amount is',
      'Date,Name,Amount\n2026-03-08,Own woods,420',
      'holds.1',
      'loads',
      '2026-03-08',
      420,
    ],
  ])('%s', (_, file, id, answer, day, gallons) => {
    expect(openIds(plan(file))).toEqual([id]);
    expect(loadsOf(file).map((load) => load[1])).not.toContain(gallons);
    expect(loadsOf(file, { [id]: answer })[0].slice(0, 2)).toEqual([day, gallons]);
  });

  test.each([
    [
      'names under an unknown heading',
      'Date,Location,Gal,Weather\n2026-03-08,North Lot,100,Sunny',
      'column.1.B',
    ],
    [
      'groups of rows under names',
      'North Lot\nDate,Gal\n2026-03-08,100\nRidge Road\nDate,Gal\n2026-03-08,50',
      'supplier.1',
    ],
  ])('before it takes %s for own sap', (_, file, id) => expect(openIds(plan(file))).toEqual([id]));

  test('the year of each part of a diary', () => {
    const file = 'Date,Gal\n2023\nMar 8,10\n2024 season\nMar 8,20';
    expect(plan(file).preview.questions.map(({ id, options }) => [id, options[0].value])).toEqual([
      ['year.1.2', '2023'],
      ['year.1.4', '2024'],
    ]);
  });

  test('about a second column of sap, which may be another supplier’s', () => {
    const file = 'Date,North Lot (gal),Ridge Road (gal)\n2026-03-08,100,200\n2026-03-09,,50';
    expect(openIds(plan(file))).toEqual(['column.1.C']);
    const done = plan(file, { answers: { 'column.1.B': 'supplierVolume', 'column.1.C': 'supplierVolume' } });
    expect(done.preview).toMatchObject({ loads: 3, gallons: 350 });
    expect(added(done, 'supplier').map(({ name }) => name)).toEqual(['North Lot', 'Ridge Road']);
  });
});

test('each row that is left out or guessed at is named', () => {
  const done = plan(`Date,Supplier,Gallons,Brix,Note
    2026-03-01,Ash,about 420,2.1,
    2026-03-02,"""",300,21O,
    2026-03-03,,200,20,
    2026-02-30,Ash,100,2,
    ,Ash,100,2,
    2026-03-04,Ash,20-25,2,
    2026-03-05,Ash,-5,2,
    2026-03-06,Ash,12000,2,
    2026-03-07,Ash,1,250,1.9,
    2026-03-08,#REF!,100,2,
    2026-03-09,Ash,#DIV/0!,2,
    2062-03-10,Total Maple,10,2,
    Total,,2000,,`);
  expect(problemsOf(done)).toEqual([
    '2: “about 420” is read as 420.',
    '3: “21O” is not a Brix from 0.5 to 30, and is not used.',
    '4: 20 Brix is high unless this was concentrate.',
    '4: No supplier.',
    '5: “2026-02-30” is not a date.',
    '6: No date.',
    '7: “20-25” is not a volume.',
    '8: “-5” is below zero.',
    '9: 12,000 gal is more than a load can hold, 10,000 gal. Split it over several rows.',
    '10: It has more cells than headings. Put quotes around a cell that has a comma.',
    '11: “#REF!” is not a name.',
    '12: “#DIV/0!” is not a volume.',
    '13: Mar 10, 2062 is in the future.',
    '14: This total is 2,000 gal, but the rows that were read add up to 930 gal.',
  ]);
  expect(added(done, 'load').map(({ brix }) => brix)).toEqual([2.1, null, 20, 2]);
});

test('merged cells can be filled from above, and a bare sum is still no load', () => {
  const file = 'Date,Supplier,Gal\n2026-03-01,Ash,10\n,,20\n,Birch,40\n,,70';
  const done = plan(file, { answers: { noDate: 'above', noSupplier: 'above' } });
  expect(done.preview).toMatchObject({ loads: 3, gallons: 70, otherRows: [{ row: 5 }] });
  expect(added(done, 'supplier').map(({ name }) => name)).toEqual(['Ash', 'Birch']);
});

test('the user can move the headings and a column', () => {
  const file = 'Date,Gallons,Tank\n2025-03-08,1,420';
  expect(loadsOf(file, { 'column.1.C': 'volume', 'column.1.B': 'none' })).toEqual([
    ['2025-03-08', 420, null],
  ]);
  expect(plan(file, { answers: { 'headings.1': '9' } }).preview.tables[0].guesses[0].error).toMatch(
    /^Enter a row/,
  );
});

test('a sheet that repeats another’s sap, or holds something else, is not imported unasked', () => {
  const done = plan([
    sheetOf('Date,Supplier,Gal\n2026-03-01,Ours,10\n2026-03-01,Ours,15\n2026-03-02,Ours,5', 'Loads'),
    sheetOf('Date,Total gallons\n2026-03-01,25\n2026-03-02,5', 'By day'),
    sheetOf('Date,Vendor,Amount\n2026-03-01,Hardware store,$80', 'Expenses'),
    sheetOf('Date,Gallons\n2026-03-01,2', 'Syrup'),
    sheetOf('Year,Gallons\n2025,900', 'Summary'),
  ]);
  expect(openIds(done).sort()).toEqual(['holds.3', 'holds.4', 'repeat.2']);
  expect(done.preview.gallons).toBe(30);
});

describe('barrels', () => {
  const barrelsOf = (file, answers = {}) => added(plan(file, { answers }), 'barrel');

  test('in kilograms, with a value and a date shipped', () => {
    const [barrel] = barrelsOf(
      'Baril,Date,Classe,Brix,Poids brut (kg),Tare,Valeur,Date de vente\n7,2025-03-11,Très foncé,"66,5",220,20,"1 000,00 $",2 mai',
    );
    expect(barrel).toMatchObject({
      lotCode: '2025-001-IMP',
      drumNumber: '7',
      grade: 'veryDark',
      status: 'shipped',
      shippedOn: '2025-05-02',
    });
    expect(barrel.grossLb - barrel.tareLb).toBeCloseTo(440.92, 2);
    expect(barrel.pricePerLb * (barrel.grossLb - barrel.tareLb)).toBeCloseTo(1000);
  });

  test('with only gallons and a grade from before 2015', () => {
    const file = 'Lot,Date,Grade,Gallons\nA1,2014-03-11,Grade B,40\nA1,2014-03-12,Grade A Fancy,40';
    expect(openIds(plan(file))).toEqual(['grade.1.grade b']);
    const barrels = barrelsOf(file, { grade: 'dark' });
    expect(barrels.map(({ lotCode, grade }) => [lotCode, grade])).toEqual([
      ['A1', 'dark'],
      ['A1/2', 'golden'],
    ]);
    expect(barrels[0].grossLb).toBeCloseTo(443, 0);
  });

  test('with no tare, or one above the gross', () => {
    const file = 'Lot,Date,Grade,Gross lb,Tare lb\n1,2025-03-11,Amber,480,\n2,2025-03-11,Amber,40,480';
    expect(openIds(plan(file))).toEqual(['tare.1']);
    const done = plan(file, { answers: { tare: '42' } });
    expect(done.preview).toMatchObject({ barrels: 1, netLb: 438 });
    expect(problemsOf(done)).toContain('3: Gross weight must be more than the tare.');
  });
});

test('whatever the cells hold, every record is valid and every row is accounted for', () => {
  const headings = fc.constantFrom(
    ['Date', 'Supplier', 'Gallons', 'Brix', 'Rate', 'Value', 'Paid', 'Time', 'Note'],
    ['Date', 'Supplier', 'Amount paid', 'Method'],
    ['Date', 'Lot', 'Gross', 'Tare', 'Brix', 'Grade', 'Price per lb', 'Shipped on', 'Value'],
  );
  const cell = fc.oneof(
    fc.constantFrom(
      null,
      '',
      'Ash',
      'x',
      '"',
      '3/4/25',
      '1,250',
      '2.1',
      '$5',
      '0',
      '67',
      '480',
      '1e9',
      'Total',
      '\0',
      '__proto__',
    ),
    fc.double(),
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constant('y'.repeat(3000)),
  );
  const row = fc.tuple(fc.oneof(fc.constant('2025-03-08'), cell), fc.array(cell, { maxLength: 8 }));
  const answers = {
    dateOrder: 'mdy',
    decimal: 'point',
    year: '2025',
    settled: 'yes',
    tare: '40',
    rateBasis: 'gal',
    holds: 'loads',
  };
  fc.assert(
    fc.property(
      headings,
      fc.array(row, { minLength: 1, maxLength: 6 }),
      fc.boolean(),
      (heading, body, isForced) => {
        const rows = [heading, ...body.map(([date, rest]) => [date, ...rest])];
        let done;
        try {
          done = plan([{ name: 'Sheet', rows }], { answers: { ...answers, holds: isForced ? 'loads' : '' } });
        } catch (error) {
          return expect(error).toBeInstanceOf(ImportRefusal);
        }
        expect(done.drafts.flatMap(findDraftProblems)).toEqual([]);
        const { loads, payments, barrels, problems, otherRows } = done.preview;
        const reported = new Set(
          [...problems.filter(({ isLeftOut }) => isLeftOut), ...otherRows].map((note) => note.row),
        );
        const dated = rows.filter(([date]) => date === '2025-03-08').length;
        if (!reported.has(null))
          expect(loads + payments + barrels + reported.size).toBeGreaterThanOrEqual(dated);
      },
    ),
    { numRuns: 150 },
  );
});
