import path from 'node:path';
import type { Page } from '@playwright/test';
import { readRecords } from '@sugarhouse/backend/sync/records';
import { aLoad, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { seedRecords, signedIn } from './support/account';
import { expectAccessible, field, press, shown } from './support/app';
import { DESKTOP, plannerSignedIn } from './support/planner';
import { expect, test } from './support/test';

const fixture = (name: string) => path.join(import.meta.dirname, '../backend/src/imports/fixtures', name);
const upload = (name: string, content: string | Buffer) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

async function choose(page: Page, file: string | ReturnType<typeof upload>) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, /^Choose (a|another) file$/),
  ]);
  await chooser.setFiles(file);
}

test('on the phone, a file is asked about, imported once though its reply is lost, and undone', async ({
  page,
  server,
}) => {
  await page.goto('/import');
  await expect(shown(page, 'Sign in to import')).toBeVisible();
  const { accountId } = await signedIn(page, server);
  await seedRecords(server, accountId, [aSupplier({ name: 'North Lot' }), aLoad()]);
  await page.goto('/import');
  await expect(shown(page, 'Bring in past seasons')).toBeVisible();
  await expectAccessible(page);

  await choose(page, upload('old.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex')));
  await expect(shown(page, 'old.xls is an old .xls file')).toBeVisible();

  await page.context().setOffline(true);
  await choose(page, fixture('ambiguous-dates.csv'));
  await expect(shown(page, 'The server cannot be reached.')).toBeVisible();
  // The preview is asked for again when signal returns.
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  await page.getByRole('radio', { name: 'Day first: April 3, 2025' }).click();
  await expect(page.getByTestId('import-totals')).toContainText('750 gal');
  await expect(shown(page, 'Awaits your answer')).toBeVisible();
  await page.getByRole('radio', { name: 'Still owed' }).click();
  await expect(shown(page, 'Before: $100.00 owed')).toBeVisible();
  await expect(shown(page, '$475.00 owed')).toBeVisible();
  await field(page, 'North Lot’s rate in 2025').fill('0,40');
  await expect(shown(page, '$400.00 owed')).toBeVisible();
  await expectAccessible(page);

  await page.route('**/api/imports', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Import 3 loads');
  await expect(shown(page, 'The server cannot be reached.')).toBeVisible();
  await press(page, 'Import 3 loads');
  await expect(shown(page, 'Imported 3 loads')).toBeVisible();
  expect(await readRecords(server.db, accountId, 'load')).toHaveLength(4);
  await press(page, 'Open the 2025 season');
  await expect(shown(page, '750 gal')).toBeVisible();

  await page.goto('/import');
  await press(page, 'Undo ambiguous-dates.csv');
  await press(page, 'Undo import');
  await expect(shown(page, /^Undone$/)).toBeVisible();
  expect(await readRecords(server.db, accountId, 'load')).toHaveLength(1);
});

test.describe('in the planner', () => {
  test.use({ ...DESKTOP, timezoneId: 'America/Los_Angeles' });

  test('field case 22: a workbook’s dates do not move, it doubles nothing, and a guess can be corrected', async ({
    page,
    server,
  }) => {
    await plannerSignedIn(page, server);
    await page.goto('/planner/import');
    await expect(shown(page, 'Bring in past seasons')).toBeVisible();
    await expectAccessible(page);

    await choose(page, fixture('two-sheets.xlsx'));
    await expect(page.getByTestId('import-sap')).toContainText('1,725 gal');
    await field(page, 'Was the 2025 season settled?').selectOption({ label: 'Settled: all was paid' });
    await expect(page.getByRole('row', { name: /^North Lot.*Settled$/ })).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Import 3 loads and 2 barrels');
    await press(page, 'Open the 2025 season');
    await page.getByRole('link', { name: 'Loads', exact: true }).click();
    for (const day of ['Mar 9, 2025', 'Mar 10, 2025', 'Apr 2, 2025'])
      await expect(shown(page, day)).toBeVisible();

    await page.getByRole('link', { name: 'Import', exact: true }).click();
    await choose(page, fixture('two-sheets.xlsx'));
    await expect(shown(page, 'Your log has all of this already.')).toBeVisible();
    await expect(page.getByRole('table', { name: 'Already in your log' }).getByRole('row')).toHaveCount(6);
    await press(page, 'Cancel');

    await choose(page, fixture('bucket-diary.csv'));
    await expect(page.getByRole('row', { name: 'Row 2 “Put out 40 pails” is not a volume.' })).toBeVisible();
    await field(page, 'Unit of “Sap”').selectOption({ label: 'Litres' });
    await expect(page.getByTestId('import-sap')).toContainText('58.3 gal');
    await press(page, 'Cancel');
    await press(page, 'Discard');

    await press(page, 'Undo two-sheets.xlsx');
    await press(page, 'Undo import');
    await expect(page.getByRole('row', { name: /two-sheets.*Undone/ })).toBeVisible();
  });
});
