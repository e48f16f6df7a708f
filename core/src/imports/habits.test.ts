import { expect, test } from 'vitest';
import { added, balancesOf, openIds, plan, problemsOf, sheetOf } from './fixtures/planning';

const loadsOf = (done) => {
  const names = new Map(added(done, 'supplier').map(({ id, name }) => [id, name]));
  return added(done, 'load').map(
    ({ at, supplierId, gallons, brix }) =>
      `${at.slice(5, 10)} ${names.get(supplierId) ?? 'own'} ${Math.round(gallons)} ${brix}`,
  );
};

test('blank dates and names are asked about, since they often mean the same again', () => {
  const file = `Date,Supplier,Gallons,Brix,Value
    3/14/2026,Ash,400,2.1,120
    ,,300,2,90
    3/15/2026,,200,2,60`;
  expect(openIds(plan(file))).toEqual(['noDate.1', 'noSupplier.1']);
  expect(balancesOf(plan(file, { answers: { noDate: 'above', noSupplier: 'above' } }))).toEqual({
    Ash: [0, 27_000],
  });
});

test.each([
  ['side by side', 'Ash,,,Birch\nDate,Gal,Brix,Date,Gal,Brix\n3/14/2026,400,2.1,3/15/2026,500,2.2'],
  ['sharing their dates', ',Ash,,Birch,\nDate,Gal,Brix,Gal,Brix\n3/14/2026,400,2.1,,\n3/15/2026,,,500,2.2'],
  ['in the headings', 'Date,Ash gal,Ash Brix,Birch gal,Birch Brix\n3/14/2026,400,2.1,,\n3/15/2026,,,500,2.2'],
  ['over their rows', 'Date,Gal,Brix\nAsh\n3/14/2026,400,2.1\nBirch\n3/15/2026,500,2.2'],
])('suppliers named %s are not taken for own woods', (_, file) => {
  expect(openIds(plan(file))[0]).toBe('supplier.1');
  expect(loadsOf(plan(file, { answers: { supplier: '(titles)' } }))).toEqual([
    '03-14 Ash 400 2.1',
    '03-15 Birch 500 2.2',
  ]);
});

test.each([
  [
    'a column of units',
    'Date,Quantity,Unit\n3/14/2026,400,gal\n3/15/2026,1000,L',
    ['03-14 own 400 null', '03-15 own 264 null'],
  ],
  [
    'imperial gallons in the title',
    'In imperial gallons\nDate,Gallons\n3/14/2026,100',
    ['03-14 own 120 null'],
  ],
  [
    'gal under Canadian gallons',
    'Date,Canadian gallons\n3/14/2026,100 gal\n3/14/2026,100 US gal',
    ['03-14 own 120 null', '03-14 own 100 null'],
  ],
  ['a due date', 'Due date,Delivery date,Gallons\n5/1/2026,3/14/2026,400', ['03-14 own 400 null']],
  ['a count of trips', 'Date,Loads,Gal/load\n3/14/2026,2,275', ['03-14 own 550 null']],
  ['a count beside the day’s gallons', 'Date,Loads,Gallons\n3/14/2026,2,550', ['03-14 own 550 null']],
  [
    'a form’s timestamp',
    'Timestamp,Date delivered,Gallons\n2026-03-16 19:31,2026-03-14,400',
    ['03-14 own 400 null'],
  ],
  [
    'first and last names',
    'Date,First name,Last name,Gallons\n3/14/2026,Ash,Run,1\n3/14/2026,Ash,Lee,2',
    ['03-14 Ash Run 1 null', '03-14 Ash Lee 2 null'],
  ],
  [
    'totals with no label',
    'Date,Supplier,Gallons,Brix\n3/14/2026,Ash,100,2\n3/14/2026,Birch,150,2\n3/14/2026,,250,\n,,250,',
    ['03-14 Ash 100 2', '03-14 Birch 150 2'],
  ],
])('%s', (_, file, loads) => {
  expect(loadsOf(plan(file))).toEqual(loads);
});

test.each([
  ['a status of paid', 'Amount,Status', '120,Paid', {}, 0],
  ['a status of unpaid', 'Amount,Status', '120,Unpaid', {}, 12_000],
  ['a cheque number under Paid', 'Amount,Paid', '120,1042', { paidNumbers: 'cheques' }, 0],
  ['a round sum under Paid', 'Amount,Paid', '120,100', { paidNumbers: 'amounts' }, 2000],
  ['what is still due after Paid', 'Total,Paid,Due', '$120,$100,$20', {}, 2000],
  ['an amount to be paid', 'To be paid', '120', {}, 12_000],
  ['a tick under Not paid', 'Amount,Not paid', '120,x', {}, 12_000],
  ['a cheque that is pending', 'Amount,Paid', '120,Check pending', {}, 12_000],
  ['pay in syrup', 'Amount,Paid in syrup (gal)', '120,4.5', {}, 12_000],
  ['a rate for 100 gallons', 'Rate ($/100 gal)', '30', {}, 12_000],
  ['pay after hauling', 'Amount,Hauling,Net pay', '120,10,110', {}, 11_000],
  ['formulas saved as 0', '$/gal,Amount', '0.30,0', { zeroValue: 'rate' }, 12_000],
])('the balance with %s', (_, headings, cells, answers, owed) => {
  const file = `Date,Supplier,Gallons,${headings}\n3/14/2026,Ash,400,${cells}`;
  expect(openIds(plan(file))).toEqual(Object.keys(answers).map((id) => `${id}.1`));
  expect(balancesOf(plan(file, { answers }))).toEqual({ Ash: [0, owed] });
});

test.each([
  ['Date,Paid to,Amount,Memo\n3/14/2026,Ash,250,VOID', 'It is marked “VOID”.'],
  ['Date,Supplier,Gallons,Price/gal\n3/14/2026,Ash,400,30', '$12,000.00 is a lot for 400 gal.'],
  ['Date,Supplier,Gallons,Price/gal,Amount\n3/14/2026,Ash,400,0.30,210', 'does not give the value $210.00'],
  ['Date,Supplier,Gallons,Amount,Notes\n3/14/2026,Ash,400,120,paid cash', '“paid cash” may mean paid'],
  ['Date,Supplier,Gallons,Amount,Check #\n3/14/2026,Ash,400,120,1042', '“1042” may mean paid'],
  ['Date,Supplier,Gallons,Amount\nBalance forward,Ash,,250\n3/14/2026,Ash,400,120', 'is carried over'],
  ['Date,Supplier,Gallons,Amount\n3/14/2026,Ash,400,120\nAll paid in full', 'no payment is made of it'],
  [
    `Date,Total gallons${[100, 250, 400, 720, 900].map((sum) => `\n3/14/2026,${sum}`).join('')}`,
    'only rises',
  ],
  [
    'Date,Supplier,Gallons,Value,Total paid\n3/14/2026,Ash,400,120,100\n3/15/2026,Ash,500,150,200',
    'only rises',
  ],
  ['Date,Fournisseur,Gallons\n2026-03-14,Côté,400', 'often imperial'],
  ['Date,Supplier,Sap (lbs),Brix\n3/14/2026,Ash,3360,2', '“Sap (lbs)” is not in gallons'],
  ['Date,Quantity,Unit\n3/14/2026,4,bbl\n3/14/2026,4,gal', '“bbl” is not gallons'],
  ['Date,Ash,Birch,Total gallons\n3/14/2026,400,500,900', '“Total gallons” adds up “Ash, Birch”'],
  ['2024 season\nDate,Gallons\n3/14/2026,400', 'The title says 2024, but the dates are in the 2026 season.'],
])('%j is remarked on', (file, message) => {
  expect(problemsOf(plan(file))).toEqual([expect.stringContaining(message)]);
});

test('a lone Due after Paid is asked about', () => {
  expect(openIds(plan('Date,Supplier,Gallons,Paid,Due\n3/14/2026,Ash,400,$100,$20'))).toContain('column.1.E');
});

test('an edited copy of a sheet is remarked on', () => {
  const sheet = (gallons, name) => sheetOf(`Date,Gallons\n3/14/2026,${gallons}\n3/15/2026,300`, name);
  expect(problemsOf(plan([sheet(400, 'Sap'), sheet(410, 'Sap (2)')]))).toEqual([
    '3: “Sap” has a load just like this one. Both are kept.',
  ]);
});

test('days and months that a spreadsheet exchanged are asked about, and a plain mix of dates is not', () => {
  const sheets = (cell, typed) => [sheetOf(`Date,Gallons\n${cell},1\n${typed},2`, 'Sap')];
  expect(openIds(plan(sheets('2025-10-03', '13/03/2025')))).toEqual(['swappedDates.1']);
  expect(loadsOf(plan(sheets('2025-10-03', '13/03/2025'), { answers: { swappedDates: 'yes' } }))).toEqual([
    '03-10 own 1 null',
    '03-13 own 2 null',
  ]);
  expect(openIds(plan(sheets('2025-04-03', '3/13/2025')))).toEqual([]);
});
