import fs from 'node:fs';
import path from 'node:path';
import { EMPTY_LOG } from '@sugarhouse/core/imports/plan/context';
import { loadsCsv } from '@sugarhouse/core/log/exportCsv';
import { aLoad, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { afterEach, describe, expect, test, vi } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { planFile } from './planFile';

const REAL_LOG = path.join(import.meta.dirname, '../../../../shared/data/season/macleish-sap-2013-2017.csv');
const fixture = (name) => fs.readFileSync(path.join(import.meta.dirname, 'fixtures', name));
const CLEAN = fixture('clean.csv').toString();

const read = (content, answers = {}) =>
  planFile({
    fileName: 'sap',
    bytes: Buffer.from(content),
    answers,
    log: EMPTY_LOG,
    today: '2026-03-20',
    system: 'us',
    importId: 'import',
  });
const recordsOf = async (content, kind) =>
  (await read(content)).drafts.filter((draft) => draft.kind === kind);

/** The two-sheet workbook, with a change to the XML of one of its parts. */
function edited(part, change) {
  const parts = unzipSync(fixture('two-sheets.xlsx'));
  return zipSync({ ...parts, [`xl/${part}.xml`]: strToU8(change(strFromU8(parts[`xl/${part}.xml`]))) });
}

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['clean.csv', 5, 3285.5, 0, [], ['North Lot', 'Côté Farm', 'Ridge Road']],
  ['title-and-totals.csv', 4, 3500, 0, [], ['North Lot', 'Ridge Road']],
  ['litres-semicolons.csv', 3, 1249.67, 0, [], ['Érablière du Rang 4', 'Boisé d’en haut']],
  ['bucket-diary.csv', 3, 71.5, 0, [2, 4, 5], []],
  ['ambiguous-dates.csv', 0, 0, 0, [null], []],
  ['two-sheets.xlsx', 3, 1725, 2, [], ['North Lot', 'Ridge Road']],
])('%s', async (name, loads, gallons, barrels, problemRows, suppliers) => {
  const { preview, drafts } = await read(fixture(name));
  expect(preview).toMatchObject({ loads, gallons: expect.closeTo(gallons, 2), barrels });
  expect(preview.problems.map(({ row }) => row)).toEqual(problemRows);
  expect(drafts.filter(({ kind }) => kind === 'supplier').map((supplier) => supplier.name)).toEqual(
    suppliers,
  );
});

test.skipIf(!fs.existsSync(REAL_LOG))('a real log of four seasons, with three zero rows', async () => {
  const { preview } = await read(fs.readFileSync(REAL_LOG));
  expect(preview).toMatchObject({ loads: 71, gallons: 1538.5, averageBrix: null, questions: [] });
  expect([preview.seasons.length, preview.problems.length]).toEqual([4, 3]);
});

test('a workbook’s barrels keep their lot codes', async () => {
  expect((await read(fixture('two-sheets.xlsx'))).preview.netLb).toBe(887);
  expect(await recordsOf(fixture('two-sheets.xlsx'), 'barrel')).toMatchObject([
    { lotCode: '2025-001', grade: 'amber', status: 'shipped', destination: 'Valley Packing' },
    { lotCode: '2025-002', grade: 'dark', status: 'packed' },
  ]);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland', 'UTC'])(
  'field case 22: date cells on both sides of a daylight-saving change stay put in %s',
  async (zone) => {
    const times = [
      '2025-03-08T23:30:00',
      '2025-03-09T02:30:00',
      '2025-03-10T00:10:00',
      '2025-11-02T01:30:00',
    ];
    const rows = times.map((time) => [{ value: new Date(`${time}Z`), format: 'yyyy-mm-dd hh:mm' }, 100]);
    const workbook = await writeXlsxFile([['Date', 'Gallons'], ...rows]).toBuffer();
    vi.stubEnv('TZ', zone);
    expect((await recordsOf(workbook, 'load')).map(({ at }) => at)).toEqual(times);
    const days = (await recordsOf(fixture('two-sheets.xlsx'), 'load')).map(({ at }) => at.slice(0, 10));
    expect(days).toEqual(['2025-03-09', '2025-03-10', '2025-04-02']);
  },
);

test('a workbook’s error cells are reported, and its 1904 dates are honoured', async () => {
  const broken = edited('worksheets/sheet1', (xml) =>
    xml.replace('<c r="D4"><v>2.1', '<c r="D4" t="e"><v>#REF!'),
  );
  expect((await read(broken)).preview.problems).toMatchObject([
    { row: 4, message: expect.stringContaining('#REF!') },
  ]);
  const mac = edited('workbook', (xml) => xml.replace('<workbookPr ', '<workbookPr date1904="true" '));
  expect((await recordsOf(mac, 'load'))[0].at).toMatch(/^2029-03-10/);
  const parts = unzipSync(mac);
  const unformatted = strFromU8(parts['xl/worksheets/sheet1.xml']).replace(/ s="\d+"/g, '');
  const asSerials = zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(unformatted) });
  expect((await recordsOf(asSerials, 'load'))[0].at).toMatch(/^2029-03-10/);
});

test.each([
  ['0" L"', 378.5411784, 100],
  ['#,##0.0\\ \\L_);[Red]\\(#,##0.0\\)', 378.5411784, 100],
  ['General "litres"', 7.571, 2.00005],
  ['0.0" qts"', 10, 2.5],
  ['#,##0.00_)', 100, 100],
  ['0" approx"', 100, 100],
])('a number formatted as %s is read in the unit that it shows', async (format, value, gallons) => {
  const workbook = await writeXlsxFile([
    ['Date', 'Sap'],
    ['2025-03-08', { value, format }],
  ]).toBuffer();
  expect(await recordsOf(workbook, 'load')).toMatchObject([{ gallons: expect.closeTo(gallons, 4) }]);
});

test('number formats also give a rate’s unit, a formula’s, and one that is no volume', async () => {
  const parts = unzipSync(
    await writeXlsxFile([
      ['Date', 'Supplier', 'Sap', 'Rate'],
      ['2026-03-08', 'North Lot', { value: 1000, format: '0" L"' }, { value: 7.5, format: '0.0" ¢/L"' }],
      ['2026-03-09', 'North Lot', { value: 40, format: '0" pails"' }],
    ]).toBuffer(),
  );
  const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']).replace(
    '><v>1000',
    ' t="n"><f>2*500</f><v>1000',
  );
  const { preview, drafts } = await read(zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(sheet) }));
  expect(drafts.filter(({ kind }) => kind === 'load')).toMatchObject([
    { gallons: expect.closeTo(264.17, 2), valueCents: 7500 },
  ]);
  expect(preview.problems).toMatchObject([{ row: 3, message: expect.stringContaining('40 pails') }]);
});

test.each(['us', 'metric'] as const)('an export in %s units reads back from its bytes', async (system) => {
  const load = aLoad({
    note: '=cold, "clear"\nsecond line',
    rate: { type: 'perGallonBrix', amount: 0.135, unit: 'L' },
  });
  const { at, gallons, brix, rate, valueCents, note } = load;
  expect(await recordsOf(loadsCsv([load], [aSupplier()], system), 'load')).toMatchObject([
    { at, gallons, brix, rate, valueCents, note },
  ]);
});

describe('the clean file saved another way', () => {
  const separated = (mark) => CLEAN.replace(/,(?! )/g, mark);
  test.each(
    Object.entries({
      'UTF-8 with a mark': `\uFEFF${CLEAN}`,
      'UTF-16 with tabs': iconv.encode(separated('\t'), 'utf16le', { addBOM: true }),
      'UTF-16, big-endian': iconv.encode(CLEAN, 'utf16be', { addBOM: true }),
      'Windows-1252': iconv.encode(CLEAN, 'win1252'),
      'Windows-1252 after a long plain start': iconv.encode(`${',,,,\n'.repeat(9000)}${CLEAN}`, 'win1252'),
      'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
      'semicolons and decimal commas under a title': `Sap, bought, 2025\n${separated(';').replace(/(\d)\.(\d)/g, '$1,$2')}`,
      'a sep line': `sep=|\n${separated('|')}`,
      'spaces after commas': separated(', '),
      'empty rows to the end of the sheet': CLEAN + ',,,,\n'.repeat(120_000),
    }),
  )('%s', async (_, content) => {
    expect((await read(content)).drafts).toEqual((await read(CLEAN)).drafts);
  });
});

test.each([
  ['is empty', ''],
  ['has headings but no rows', 'Date,Gallons\n'],
  ['is an old .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['is damaged or cut off', fixture('two-sheets.xlsx').subarray(0, 3000)],
  ['is damaged or cut off', edited('worksheets/sheet1', (xml) => xml.slice(0, xml.indexOf('<row r="6"')))],
  ['is not a CSV, TSV or xlsx file', zipSync({ 'content.xml': strToU8('<ods/>') })],
  ['is not a CSV, TSV or xlsx file', '%PDF-1.7\n'],
  ['is not a CSV, TSV or xlsx file', '<html><table></table></html>'],
  [
    'is not a CSV, TSV or xlsx file',
    Buffer.from('89504e470d0a1a0a0000000d4948445200000001000000010802000000907753de', 'hex'),
  ],
  ['has a quotation mark in row 2', 'Date,Who,Gal\n2025-03-08,"Ash,1\n2025-03-09,Birch,2\n'],
  ['has a quotation mark in row 2', 'Date,Who,Gal\n2025-03-08,",1\n2025-03-09,",2\n'],
  ['is over 10 MB', Buffer.alloc(10_000_001, 'a')],
  ['has more than 100,000 rows', `Date,Gal\n${'2025-03-08,1\n'.repeat(100_001)}`],
  ['has more than 3,000 questions', `Date,Gal\n${'2024 season\nMar 8,1\n'.repeat(3001)}`],
  ['has more than 200 columns', 'a,'.repeat(201)],
  [
    'has more than 100,000 rows',
    edited('worksheets/sheet1', (xml) => xml.replaceAll(/(r="[A-D]?)7"/g, '$11048576"')),
  ],
  ['has more than 200 columns', edited('worksheets/sheet1', (xml) => xml.replace('r="C7"', 'r="XFD7"'))],
])('a file that %s is refused by name', async (cause, content) => {
  await expect(read(content)).rejects.toMatchObject({
    statusCode: 422,
    message: expect.stringContaining(`sap ${cause}`),
  });
});

test('a workbook that unpacks to more than the limit is refused unread', async () => {
  const zip = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(100) }, { level: 0 }));
  // The size that the directory states for the part once unpacked.
  zip.writeUInt32LE(1e8, zip.indexOf('PK\x01\x02', 0, 'latin1') + 24);
  await expect(read(zip)).rejects.toThrow('sap unpacks to over 80 MB.');
});

test.each(['macintosh', 'cp850'])('accents saved as %s are refused, not garbled', async (encoding) => {
  const text = 'Date;Fournisseur;Quantité (L);°Brix\r2025-03-14;Hélène Côté;400;2,1\r';
  await expect(read(iconv.encode(text, encoding))).rejects.toThrow('old Mac or DOS encoding');
});

test.each([
  'Hélène Côté',
  'Érablière Lefèvre',
  'François Noël',
  'Sœurs Bélanger',
  'Boisé d’en haut',
  'Benoît',
  'Eugène',
])('%s in a short Windows-1252 file keeps its accents', async (name) => {
  for (const headings of ['Date;Nom;Litres;Brix', 'Date;Supplier;Gallons;°Brix']) {
    const text = `${headings}\r\n2025-03-14;${name};400;2,1\r\n`;
    expect(await recordsOf(iconv.encode(text, 'win1252'), 'supplier')).toMatchObject([{ name }]);
  }
});

test('a merged date or name is each row’s, and a merged amount is counted once', async () => {
  const merged = (value) => ({ value, rowSpan: 2 });
  const workbook = await writeXlsxFile([
    ['Date', 'Supplier', 'Gallons', 'Amount'],
    [merged('2026-03-14'), merged('Ash'), 400, merged(210)],
    [null, null, 300, null],
  ]).toBuffer();
  expect((await read(workbook)).preview).toMatchObject({
    loads: 2,
    valueCents: 21_000,
    problems: [],
    balances: [{ name: 'Ash' }],
  });
});

test('a hidden sheet and a formula with no result are named', async () => {
  const messagesOf = async (workbook) =>
    (await read(workbook)).preview.problems.map(({ message }) => message);
  expect(
    await messagesOf(
      edited('workbook', (xml) =>
        xml.replace('state="visible"', '').replace('<sheet ', '<sheet state="hidden" '),
      ),
    ),
  ).toEqual(['This sheet is hidden, and is read like any other.']);
  const formula = (xml) => xml.replace(/<c r="D(2)"><v>[\d.]+<\/v><\/c>/, '<c r="D$1"><f>1+1</f><v /></c>');
  expect((await messagesOf(edited('worksheets/sheet2', formula))).join()).toContain(
    '“#UNCALCULATED!” is not',
  );
});
