import fc from 'fast-check';
import { unescape } from 'html-escaper';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import type { Barrel } from '../records/barrel';
import type { Rate } from '../records/supplier';
import { LITRES_PER_GALLON, type UnitSystem } from '../units/measures';
import { balancesBySupplier, sumBalances } from './balances';
import { barrelsCsv, loadsCsv, paymentsCsv } from './exportCsv';
import { aLoad, aPayment, aSupplier } from './fixtures/records';
import { writeReceipt } from './receipt';
import { groupBy, sapTotals } from './sapTotals';
import { buildStatement } from './statement';
import { renderStatementPage } from './statementPage';
import { describeBalance } from './suppliers';

const NAME = '<b>A & B</b>';
const supplier = aSupplier({ name: NAME });
const suppliers = [supplier, aSupplier({ id: 'birch', name: 'Birch' })];

const rowsOf = (csv: string) =>
  Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);
const centsOf = (text = '') => Number(text.replace(/\D/g, '')) * (/credit|^-/.test(text) ? -1 : 1) + 0;
const centsAfter = (text: string, label: RegExp) =>
  centsOf(new RegExp(`${label.source}(\\$[\\d,.]+( credit)?)`).exec(text)?.[1]);

const day = fc.constantFrom('2024-03-02', '2024-11-30', '2025-03-14', '2026-03-14', '2026-04-01');
const supplierId = fc.constantFrom('ash', 'ash', 'birch');
const rate = fc.record<Rate>({
  type: fc.constantFrom('perGallon', 'perGallonBrix'),
  amount: fc.nat(9999).map((digits) => digits / 10_000),
  unit: fc.constantFrom('gal', 'L'),
});
const load = fc.record({
  supplierId,
  rate,
  at: day.map((date) => `${date}T23:30:00`),
  gallons: fc.double({ min: 0.1, max: 10_000, noNaN: true }),
  brix: fc.option(fc.integer({ min: 5, max: 300 }).map((tenths) => tenths / 10)),
  note: fc.string(),
});
const payment = fc.record({ supplierId, at: day, amountCents: fc.integer({ min: 1, max: 2_000_000 }) });

test('screen, receipt, statement and CSV agree to the cent, and a name with markup is text in each', () => {
  const system = fc.constantFrom<UnitSystem>('us', 'metric');
  fc.assert(
    fc.property(fc.array(load), fc.array(payment), system, (someLoads, somePayments, system) => {
      const last = aLoad();
      const loads = [last, ...someLoads.map((fields, index) => aLoad({ ...fields, id: `l${index}` }))];
      const payments = somePayments.map((fields, index) => aPayment({ ...fields, id: `p${index}` }));
      const dealings = { producerName: 'Hill Farm', supplier, loads, payments };

      const seasons = [...groupBy(loads, (each) => each.seasonId).values()];
      const balances = sumBalances([
        ...seasons.map((season) => balancesBySupplier(season, [])),
        balancesBySupplier([], payments),
      ]);
      const onScreen = centsOf(describeBalance(balances.get('ash')!.balanceCents));

      const receipt = writeReceipt(last, dealings, system).body;
      expect(receipt).toContain(`Supplier: ${NAME}`);
      expect(centsAfter(receipt, /Balance: /)).toBe(onScreen);
      expect(
        centsAfter(receipt, /Season total: /) -
          centsAfter(receipt, /Paid: /) +
          centsAfter(receipt, /From other seasons: /),
      ).toBe(onScreen);

      const page = renderStatementPage(buildStatement(dealings, 2026));
      expect(unescape(/<h1>([^<]*)<\/h1>/.exec(page)![1]!)).toBe(NAME);
      expect(centsAfter(page, /Closing balance<\/th><td>/)).toBe(onScreen);
      expect(centsAfter(page, /class="balance">/)).toBe(Math.abs(onScreen));
      const amounts = [...page.matchAll(/<\/small><\/th><td[^>]*>([^<]*)/g)].map(([, text]) => centsOf(text));
      expect(centsAfter(page, /Opening balance<\/th><td>/) + sum(amounts)).toBe(onScreen);

      const loadRows = rowsOf(loadsCsv(loads, suppliers, system));
      const total = (rows: Record<string, string>[], column: string) =>
        sum(rows.filter((row) => row.Supplier === NAME).map((row) => centsOf(row[column])));
      expect(total(loadRows, 'Value') - total(rowsOf(paymentsCsv(payments, suppliers)), 'Amount paid')).toBe(
        onScreen,
      );
      const gallons = loadRows.map((row) => Number(row.Gallons ?? Number(row.Litres) / LITRES_PER_GALLON));
      expect(sum(gallons)).toBeCloseTo(sapTotals(loads).gallons, 4);
    }),
  );
});

test('a receipt is complete without a link, and says when its load was corrected', () => {
  const corrected = aLoad({ rate: { type: 'perGallonBrix', amount: 0.135, unit: 'gal' }, corrected: true });
  const loads = [
    aLoad({ at: '2025-03-01T08:00:00', gallons: 10 }),
    aLoad({ at: '2026-03-01T08:00:00' }),
    corrected,
  ];
  const dealings = { producerName: 'Hill Farm', supplier: aSupplier(), loads, payments: [aPayment()] };
  expect(writeReceipt(corrected, dealings, 'us').body.split('\n')).toEqual([
    'Sap receipt (corrected)',
    'Buyer: Hill Farm',
    'Supplier: Ash Run',
    'Load 2: Mar 14, 2026, 11:30 PM',
    '200 gal at 2.1 Brix',
    '200 gal x 2.1 Brix x $0.135 = $56.70',
    '',
    '2026 season: 2 loads, 400 gal',
    'Season total: $156.70',
    'Paid: $40.00',
    'From other seasons: $5.00',
    'Balance: $121.70',
  ]);
});

test('a note that looks like a formula stays text', () => {
  expect(rowsOf(loadsCsv([aLoad({ note: '=1+1' })], suppliers, 'us'))[0]?.Note).toBe("'=1+1");
});

test('a barrel exports in the chosen units', () => {
  const barrel: Barrel = {
    ...{ kind: 'barrel', id: 'b', updatedAt: 1, rev: 'a', deleted: false, seasonId: 'season-2026' },
    ...{
      lotCode: '2026-001',
      grade: 'veryDark',
      lightTransPct: 20,
      brix: 66.9,
      grossLb: 486.3,
      tareLb: 42.1,
    },
    ...{ drumNumber: '7', filledOn: '2026-03-15', status: 'packed', storedOn: null, shippedOn: null },
    ...{ destination: '', pricePerLb: 2.5, note: '' },
  };
  expect(rowsOf(barrelsCsv([barrel], 'us'))).toMatchObject([
    {
      'Lot code': '2026-001',
      Grade: 'Very dark',
      'Net lb': '444.2',
      'Price per lb': '2.5',
      Value: '1110.50',
    },
  ]);
  expect(rowsOf(barrelsCsv([barrel], 'metric'))).toMatchObject([
    { 'Net kg': '201.485731', Value: '1110.50' },
  ]);
});
