import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { balancesBySupplier } from '../../log/balances';
import { syrupTotals } from '../../log/barrels/figures';
import { barrelsCsv, loadsCsv, paymentsCsv } from '../../log/exportCsv';
import { aBarrel } from '../../log/fixtures/barrels';
import { aLoad, aPayment, aSupplier } from '../../log/fixtures/records';
import { sapTotals } from '../../log/sapTotals';
import { OWN_WOODS_ID } from '../../records/supplier';
import { added, balancesOf, logAfter, openIds, plan, problemsOf, sheetOf } from '../fixtures/planning';
import { whyNotReady } from '../wording';
import { EMPTY_LOG } from './context';

/** Ash Run, at $0.50 a gallon, is owed $100 for a load of March 14, 2026. */
const log = { ...EMPTY_LOG, suppliers: [aSupplier()], loads: [aLoad()] };
const VALUED = 'Date,Supplier,Gallons,Value\n2024-03-01,ash run,100,$61.00\n2024-03-02,Birch,100,40';
const UNPRICED = 'Date,Supplier,Gallons,Brix\n2024-03-01,Ash Run,100,2\n2024-03-02,Birch,100,2';

describe('a past season with no payments', () => {
  test('cannot be imported until the user says whether it was settled', () => {
    const done = plan(VALUED, { log });
    expect(whyNotReady(done.preview)).toBe('Answer 1 question first.');
    expect(balancesOf(done)).toEqual({ 'Ash Run': [10_000, null], Birch: [0, null] });
  });

  test.each([
    [{ settled: 'yes' }, 10_000, 0],
    [{ settled: 'no' }, 16_100, 4000],
    [{ 'settled.2024': 'each', 'settled.2024.ash run': 'yes', 'settled.2024.birch': 'no' }, 10_000, 4000],
  ])('keeps the file’s values: %o', (answers, ash, birch) => {
    const done = plan(VALUED, { log, answers });
    expect(balancesOf(done)).toEqual({ 'Ash Run': [10_000, ash], Birch: [0, birch] });
    expect(added(done, 'load').map(({ valueCents }) => valueCents)).toEqual([6100, 4000]);
  });

  test('with no prices invents neither a value nor a payment when settled, and needs a rate when owed', () => {
    expect(plan(UNPRICED, { log, answers: { settled: 'yes' } }).preview).toMatchObject({
      valueCents: 0,
      payments: 0,
    });
    expect(openIds(plan(UNPRICED, { log, answers: { settled: 'no' } }))).toEqual(['rate.2024.birch']);
    const done = plan(UNPRICED, {
      log,
      answers: { settled: 'no', 'rate.2024.birch': '0,135', 'basis.2024.birch': 'galBrix' },
    });
    expect(balancesOf(done)).toEqual({ 'Ash Run': [10_000, 15_000], Birch: [0, 2700] });
    expect(added(done, 'supplier')[0].rate).toEqual({ type: 'perGallonBrix', amount: 0.135, unit: 'gal' });
  });

  test('is not paid twice, whichever of its two files comes first', () => {
    const payments = 'Date,Supplier,Amount paid\n2024-05-01,Birch,40';
    const paidFirst = logAfter(plan(payments));
    expect(balancesOf(plan(VALUED, { log: paidFirst, answers: { settled: 'yes' } })).Birch).toEqual([
      -4000, 0,
    ]);

    const settledFirst = logAfter(plan(VALUED, { answers: { settled: 'yes' } }));
    expect(openIds(plan(payments, { log: settledFirst }))).toEqual(['alreadySettled.2024']);
    expect(plan(payments, { log: settledFirst, answers: { alreadySettled: 'skip' } }).drafts).toEqual([]);
  });

  test('is not paid twice when its payment came after September', () => {
    const file = `${VALUED}\n\nDate,Supplier,Amount paid\n2024-11-01,Birch,40`;
    expect(balancesOf(plan(file, { answers: { settled: 'yes' } })).Birch).toEqual([0, 0]);
  });

  test('does not use up an advance for this season', () => {
    const advanced = { ...log, loads: [], payments: [aPayment()] };
    expect(balancesOf(plan(VALUED, { log: advanced, answers: { settled: 'yes' } }))['Ash Run']).toEqual([
      -4000, -4000,
    ]);
  });
});

describe('money in a table of loads', () => {
  test.each([
    ['a rate in the heading’s unit', '$/gal', '0.50', 5000],
    ['a rate per point', 'Price per point', '$0.135', 2700],
    ['a rate in cents', 'Rate', '50¢/gal', 5000],
    ['a rate with six decimals', 'Rate per gallon', '0.333333', 3333],
    ['a value', 'Amount owed', '"$1,050.25"', 105_025],
  ])('%s', (_, heading, cell, cents) => {
    const done = plan(`Date,Supplier,Gallons,Brix,${heading}\n2026-03-01,Birch,100,2,${cell}`);
    expect([openIds(done), balancesOf(done).Birch]).toEqual([[], [0, cents]]);
  });

  test('a bare rate is asked about, unless a value explains it', () => {
    expect(openIds(plan('Date,Supplier,Gal,Brix,Rate\n2026-03-01,Birch,100,2,0.15'))).toEqual([
      'rateBasis.1',
    ]);
    const [load] = added(plan('Date,Supplier,Gal,Brix,Rate,Total\n2026-03-01,Birch,100,2,0.15,30'), 'load');
    expect(load).toMatchObject({ valueCents: 3000, rate: { type: 'perGallonBrix', amount: 0.15 } });
  });

  test('marks and amounts under Paid become payments', () => {
    const done = plan(`Date,Supplier,Gal,Value,Paid
      2024-03-01,Birch,100,50,yes
      2024-03-02,Birch,100,51,4/20/2024
      2024-03-03,Birch,100,52,ck 1042
      2024-03-04,Birch,100,53,no
      2024-03-05,Birch,100,54,$20
      2024-04-30,Birch,,,$5`);
    expect(
      added(done, 'payment')
        .map(({ at, amountCents }) => [at, amountCents])
        .sort(),
    ).toEqual([
      ['2024-03-01', 5000],
      ['2024-03-03', 5200],
      ['2024-03-05', 2000],
      ['2024-04-20', 5100],
      ['2024-04-30', 500],
    ]);
    expect([openIds(done), balancesOf(done).Birch]).toEqual([[], [0, 8200]]);
  });

  test('a paid load that has lost its volume makes no credit', () => {
    const done = plan('Date,Supplier,Gal,Value,Paid\n2026-03-01,Birch,,45,45');
    expect([done.drafts, problemsOf(done)]).toEqual([[], ['2: No volume.']]);
  });

  test('amounts paid with no other price are asked about', () => {
    const file = 'Date,Supplier,Gal,Paid\n2024-03-01,Birch,100,45';
    expect(openIds(plan(file))).toContain('paidIs.1');
    expect(balancesOf(plan(file, { answers: { paidIs: 'price' } })).Birch).toEqual([0, 0]);
  });

  test('values with no supplier column are not given to Own woods unasked', () => {
    const sheets = [sheetOf('Date,Gal,Value\n2026-03-01,100,45', 'Birch')];
    expect(openIds(plan(sheets))).toEqual(['supplier.1']);
    expect(balancesOf(plan(sheets, { answers: { supplier: 'Birch' } }))).toEqual({ Birch: [0, 4500] });
  });

  test('a sheet for each supplier is asked about, unless the log knows the name', () => {
    const sheets = ['Ash Run', 'Birch', 'Sap 2026'].map((name, day) =>
      sheetOf(`Date,Gal\n2026-03-0${day + 1},100`, name),
    );
    const done = plan(sheets, { log });
    expect([openIds(done), done.preview.loads]).toEqual([['supplier.2'], 3]);
    expect(added(done, 'load')[0]).toMatchObject({ supplierId: 'ash', valueCents: 5000 });
  });

  test('two spellings of a name can be made one supplier', () => {
    const file = 'Date,Supplier,Gal,Value\n2026-03-01,Ash,1,1\n2026-03-01,A. Run,2,2';
    const answers = { 'name.ash': 'a run', 'name.a run': 'ash run' };
    expect(balancesOf(plan(file, { log, answers }))).toEqual({ 'Ash Run': [10_000, 10_300] });
  });
});

describe('importing again', () => {
  const HEAD = 'Date,Supplier,Gallons,Brix,Value,Paid\n';
  const line = fc
    .tuple(
      fc.constantFrom('2024-03-01', '2025-03-02'),
      fc.constantFrom('Ash Run', 'Birch', ''),
      fc.constantFrom(200, 275),
      fc.constantFrom('2', ''),
      fc.constantFrom('50', ''),
    )
    .map((cells) => cells.join(','));
  const answers = { settled: 'yes', supplier: 'Own woods' };

  test('a file grown longer adds only its new rows, like ones included, and a settled season moves no balance', () => {
    fc.assert(
      fc.property(fc.array(line, { minLength: 1 }), fc.array(line), (first, more) => {
        const once = logAfter(plan(HEAD + first.join('\n'), { log, answers }), log);
        const grown = plan(HEAD + [...more, ...first].join('\n'), { log: once, answers, importId: 'second' });
        expect([grown.preview.loads, grown.preview.duplicates.length]).toEqual([more.length, first.length]);
        const { loads, payments } = logAfter(grown, once);
        expect(new Set(loads.map(({ id }) => id)).size).toBe(1 + first.length + more.length);
        const owed = [...balancesBySupplier(loads, payments)].filter(
          ([, { balanceCents }]) => balanceCents !== 0,
        );
        expect(owed).toMatchObject([['ash', { balanceCents: 10_000 }]]);
      }),
    );
  });

  test('a load typed in the app matches its row, even in litres, but not one hours away', () => {
    const done = plan('Date,Time,Supplier,Litres,Brix\n2026-03-14,,Ash Run,757.1,2.1', { log });
    expect(whyNotReady(done.preview)).toBe('Your log has all of this already.');
    expect(plan('Date,Time,Supplier,Gal\n2026-03-14,8:00,Ash Run,200', { log }).preview.loads).toBe(1);
  });

  test('records edited in the app since are still known', () => {
    const file = `${HEAD}2026-03-01,Birch,200,,50,yes`;
    const once = logAfter(plan(file));
    const edited = {
      ...once,
      suppliers: [{ ...once.suppliers[0], name: 'Robert Côté' }],
      loads: [{ ...once.loads[0], gallons: 220, brix: 2, valueCents: 5500 }],
    };
    expect(plan(file, { log: edited }).drafts).toEqual([]);
    expect(Object.keys(balancesOf(plan(`${file}\n2026-03-02,Birch,9,,1,`, { log: edited })))).toEqual([
      'Robert Côté',
    ]);
  });

  test('a row corrected in the file is added with a warning', () => {
    const done = plan('Date,Supplier,Gal\n2026-03-14,Ash Run,220', { log });
    expect(problemsOf(done)[0]).toMatch(/^2: The log has 200 gal from Ash Run that day/);
  });
});

test('the app’s own exports import back to the same totals, and add nothing to the log they came from', () => {
  const hundredths = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const day = fc.constantFrom('2024-03-09', '2024-11-02', '2025-03-09', '2026-03-14');
  const suppliers = [aSupplier(), aSupplier({ id: 'odd', name: '=Côté, "Total" & Sons' })];
  const supplierId = fc.constantFrom('ash', 'odd');
  const rate = fc.record({
    type: fc.constantFrom('perGallon', 'perGallonBrix'),
    unit: fc.constantFrom('gal', 'L'),
    amount: fc.integer({ min: 0, max: 20_000 }).map((value) => value / 10_000),
  });
  const sap = {
    at: day.map((date) => `${date}T07:30:00`),
    gallons: hundredths(0.01, 10_000),
    brix: fc.option(hundredths(0.5, 30)),
    note: fc.constantFrom('', 'total loss', '-5,\ncold'),
  };
  const load = fc.oneof(
    fc.record({ ...sap, supplierId, rate }),
    fc.record({ ...sap, supplierId: fc.constant(OWN_WOODS_ID), rate: fc.constant(null) }),
  );
  const payment = fc.record({ at: day, supplierId, amountCents: fc.integer({ min: 1, max: 1e7 }) });
  const barrel = fc.record({
    filledOn: day,
    grossLb: hundredths(100, 700),
    brix: hundredths(66, 69),
    pricePerLb: fc.option(hundredths(0, 5)),
    grade: fc.constantFrom('golden', 'veryDark', 'processing'),
  });
  const some = (item, make) =>
    fc
      .array(item, { minLength: 1, maxLength: 5 })
      .map((all) => all.map((fields, index) => make({ ...fields, id: `id${index}` })));
  const logs = fc.record({
    loads: some(load, aLoad),
    payments: some(payment, aPayment),
    barrels: some(barrel, (fields) => aBarrel({ ...fields, lotCode: `2025-00${fields.id.slice(2)}` })),
    suppliers: fc.constant(suppliers),
  });
  const totalsOf = ({ loads, payments, barrels, suppliers: named }) => ({
    sap: Object.values(sapTotals(loads)).map((value) => value?.toFixed(2)),
    syrup: Object.values(syrupTotals(barrels)).map((value) => value.toFixed(2)),
    times: loads.map(({ at }) => at).sort(),
    barrels: barrels.map(({ lotCode, grade, status }) => [lotCode, grade, status]).sort(),
    balances: Object.fromEntries(
      [...balancesBySupplier(loads, payments)].map(([id, balance]) => [
        named.find((each) => each.id === id).name,
        balance,
      ]),
    ),
  });

  fc.assert(
    fc.property(logs, fc.constantFrom('us', 'metric'), (original, system) => {
      const files = [
        loadsCsv(original.loads, suppliers, system),
        paymentsCsv(original.payments, suppliers),
        barrelsCsv(original.barrels, system),
      ];
      let restored = EMPTY_LOG;
      for (const file of files.map((text) => text.replaceAll('\r\n', '\n'))) {
        const done = plan(file, { log: restored, answers: { settled: 'no' } });
        expect(whyNotReady(done.preview)).toBeNull();
        restored = logAfter(done, restored);
        expect(plan(file, { log: original }).drafts).toEqual([]);
      }
      expect(totalsOf(restored)).toEqual(totalsOf(original));
    }),
    { numRuns: 40 },
  );
});
