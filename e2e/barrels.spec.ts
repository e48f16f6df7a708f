import fs from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readRecords } from '@sugarhouse/backend/sync/records';
import { aBarrel } from '@sugarhouse/core/log/fixtures/barrels';
import { aLoad, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { EMPTY_PROFILE } from '@sugarhouse/core/records/profile';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { seedRecords, signedIn } from './support/account';
import { expectAccessible, field, goOffline, goOnline, press, shown } from './support/app';
import { decodeQr } from './support/qr';
import { expect, test } from './support/test';

const PRODUCER = {
  ...EMPTY_PROFILE,
  producerName: 'North Ridge Maple',
  address: '12 Hill Road\nCabot, VT 05647',
};

const rows = (page: Page) => page.getByTestId('barrel-row').filter({ visible: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2026-03-20T15:00:00-04:00'));

test('acceptance 5: the first barrel is 2026-001, and its 4 x 6 image holds the code and a QR', async ({
  page,
  server,
}) => {
  const { accountId } = await signedIn(page, server);
  await page.goto('/barrels');
  await expect(shown(page, 'No barrels in 2026 yet')).toBeVisible();
  await goOffline(page);
  await press(page, 'Pack a barrel');

  await fill(page, {
    'Drum number (optional)': 'D-17',
    'Tare (empty)': '42.1',
    'Gross (full)': '42.1',
    Density: '65,5',
  });
  await press(page, 'Save barrel');
  await expect(shown(page, 'Gross weight must be more than the tare.')).toBeVisible();
  await expect(shown(page, /Outside 66–68.9 Brix/)).toBeVisible();
  await fill(page, { 'Gross (full)': '486.3', Density: '66.9', 'Color (optional)': '62' });
  await expect(page.getByRole('radio', { name: 'Amber' })).toBeChecked();
  await expect(page.getByTestId('net-weight')).toContainText(/40.1 gal.*444.2 lb/);
  await expectAccessible(page);
  await press(page, 'Save barrel');

  await expect(page.getByTestId('label')).toContainText(/2026-001.*Grade A Amber.*444.2 lb.*Mar 20, 2026/);
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await press(page, 'Save image');
  expect((await download).suggestedFilename()).toBe('Lot 2026-001.png');
  const image = await fs.readFile(await (await download).path());
  expect(await sharp(image).metadata()).toMatchObject({ width: 1200, height: 1800 });
  // The code is white on a black bar, so a blank bar would be all black.
  const lotBar = await sharp(image)
    .extract({ left: 200, top: 460, width: 800, height: 160 })
    .greyscale()
    .toBuffer();
  expect((await sharp(lotBar).stats()).channels[0]!.mean).toBeGreaterThan(40);

  await press(page, 'Pack another from this batch');
  await expect(field(page, 'Density')).toHaveValue('66.9');
  await fill(page, { 'Drum number (optional)': 'd-17', 'Gross (full)': '480' });
  await expect(field(page, 'Tare (empty)')).toHaveValue('42.1');
  await press(page, 'Save barrel');
  await expect(page.getByTestId('label')).toContainText('2026-002');

  await goOnline(page);
  const stored = () => readRecords(server.db, accountId, 'barrel');
  await expect.poll(stored).toHaveLength(2);
  const first = (await stored()).find(({ lotCode }) => lotCode === '2026-001');
  expect(await decodeQr(image)).toBe(`sugarhouse://barrels/${first?.id}`);
});

test('field case 12: one label prints as one filled page of 288 x 432 pt', async ({
  page,
  server,
  newDevice,
}) => {
  const { accountId } = await signedIn(page, server);
  await seedRecords(server, accountId, [
    PRODUCER,
    aBarrel({ id: 'first' }),
    aBarrel({ lotCode: '2026-002' }),
  ]);
  const paper = await newDevice({ viewport: { width: 384, height: 576 }, deviceScaleFactor: 2 });
  async function printedPages() {
    await paper.setContent((await page.locator('iframe').getAttribute('srcdoc'))!);
    const pdf = await PDFDocument.load(await paper.pdf({ preferCSSPageSize: true }));
    return pdf.getPages().map((each) => each.getSize());
  }
  const label = { width: 288, height: 432 };

  await page.goto('/barrels/first/label');
  await press(page, 'Print label');
  expect(await printedPages()).toEqual([label]);
  await expect(paper.locator('body')).toContainText(/North Ridge Maple.*Cabot, VT 05647.*2026-001/);
  const picture = await paper.screenshot();
  const { info: ink } = await sharp(picture).trim().toBuffer({ resolveWithObject: true });
  expect(Math.min(ink.width / 768, ink.height / 1152)).toBeGreaterThan(0.9);
  expect(await decodeQr(picture)).toBe('sugarhouse://barrels/first');

  await page.goto('/barrels');
  await press(page, 'Select barrels to ship or print');
  await press(page, 'Select all that are listed');
  await press(page, 'Print labels');
  expect(await printedPages()).toEqual([label, label]);
});

test('barrels are searched, filtered, shipped together, edited and deleted', async ({ page, server }) => {
  const { accountId } = await signedIn(page, server);
  await seedRecords(server, accountId, [
    aBarrel({ lotCode: '2025-009', filledOn: '2025-03-30', drumNumber: 'D-4' }),
    aBarrel({ lotCode: '2026-001', drumNumber: 'D-4' }),
    aBarrel({ lotCode: '2026-002', status: 'stored', storedOn: '2026-03-15' }),
    aBarrel({ lotCode: '2026-003' }),
  ]);
  await page.goto('/barrels');
  await expect(rows(page)).toHaveText([/2026-003/, /2026-002/, /2026-001/]);
  await expectAccessible(page);
  await field(page, 'Search lot, drum or destination').fill('d-4');
  await expect(rows(page)).toHaveText([/2026-001/, /2025-009/]);
  await press(page, 'Clear search');

  await press(page, 'Select barrels to ship or print');
  for (const name of ['2026-001', '2026-002']) await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await press(page, 'Ship');
  await press(page, 'Ship 2 barrels');
  await expect(shown(page, 'Enter where it went.')).toBeVisible();
  await fill(page, { Destination: '<b>A & B</b>', 'Price (optional)': '2.60' });
  await expect(page.getByTestId('shipment-value')).toContainText('$2,309.84');
  await press(page, 'Ship 2 barrels');
  await choose(page, 'Shipped 2');
  await expect(rows(page)).toHaveText([/2026-002.*To <b>A & B<\/b>/s, /2026-001/]);

  await rows(page).first().click();
  await expect(page.getByTestId('journey')).toContainText(/Mar 14, 2026.*Mar 15, 2026.*Mar 20, 2026/);
  await press(page, 'Edit barrel');
  await fill(page, { 'Gross (full)': '500' });
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save barrel');
  await expect(shown(page, '457.9 lb net')).toBeVisible();
  await press(page, 'Delete barrel');
  await press(page, 'Delete');
  await expect(rows(page)).toHaveText([/2026-001/]);
  await press(page, 'Undo');
  await expect(rows(page)).toHaveCount(2);
});

test('a barrel traces to its loads and suppliers, and a load to its barrels and buyers', async ({
  page,
  server,
}) => {
  const { accountId } = await signedIn(page, server);
  await seedRecords(server, accountId, [
    aSupplier(),
    ...['09', '12', '13', '16'].map((day) => aLoad({ at: `2026-03-${day}T08:00:00` })),
    aBarrel({ filledOn: '2026-03-10' }),
    aBarrel({ id: 'traced', lotCode: '2026-002', destination: 'Valley Packers' }),
  ]);
  await page.goto('/barrels/traced');
  const trace = page.getByTestId('barrel-trace');
  await expect(trace).toContainText(/goes by dates.*Mar 10.*Ash Run2 loads · 400 gal.*Mar 12.*Mar 13/);
  await expectAccessible(page);
  await trace.getByRole('button', { name: /Mar 12/ }).click();
  await expect(page.getByTestId('load-trace')).toContainText(/goes by dates.*Valley Packers.*2026-002/);
  await expect(page.getByTestId('load-trace')).not.toContainText('2026-001');
});

test('a barrel whose code was taken asks for a new label, and gets its own code', async ({
  page,
  server,
}) => {
  const { accountId } = await signedIn(page, server);
  await seedRecords(server, accountId, [aBarrel(), aBarrel()]);
  await page.goto('/barrels');
  await expect(shown(page, 'Lot 2026-001 needs a new label.')).toBeVisible();
  await press(page, 'Open');
  await press(page, 'Get a new code');
  await expect(page.getByTestId('label')).toContainText('2026-002');
  await expect(page.getByRole('button', { name: 'Print label' })).toBeVisible();
});
