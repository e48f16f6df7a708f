import fs from 'node:fs';
import type { Page } from '@playwright/test';
import { readRecords } from '@sugarhouse/backend/sync/records';
import { aLoad, aPayment, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { expectAccessible, field, press, shown } from './support/app';
import { addLoad, choose, openLog, part } from './support/log';
import { expect, test } from './support/test';

async function openSupplier(page: Page, name: RegExp) {
  await press(page, 'Suppliers');
  await press(page, name);
}

test('acceptance 4: 150 in loads less a payment of 100 is a balance of 50', async ({ page, server }) => {
  await openLog(page, server, [aSupplier(), aLoad({ gallons: 300 })]);
  await openSupplier(page, /^Ash Run/);
  await expect(part(page, 'supplier-balance')).toContainText('Balance owed$150.00');
  await press(page, 'Add payment');
  await field(page, 'Amount').fill('100');
  await choose(page, 'Cash');
  await expect(part(page, 'form-result')).toContainText('$50.00 owed');
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(part(page, 'supplier-balance')).toContainText('Balance owed$50.00');
  await expect(part(page, 'payment-row')).toContainText('Fri, Mar 20 · Cash');
  await expectAccessible(page);

  await part(page, 'payment-row').click();
  await field(page, 'Amount').fill('170');
  await press(page, 'Save');
  await expect(part(page, 'supplier-balance')).toContainText('Credit, paid ahead$20.00');
  await press(page, 'Back');
  await expect(part(page, 'supplier-row')).toContainText(/300 gal.*\$20\.00 credit/s);
  await expect(part(page, 'total-owed')).toContainText('Total owed$0.00');
  await expectAccessible(page);
});

test('acceptance 12: a supplier with loads is not deleted until they are reassigned', async ({
  page,
  server,
}) => {
  const { accountId } = await openLog(page, server, [
    aSupplier(),
    aSupplier({ id: 'birch', name: 'Birch' }),
    aLoad(),
    aPayment(),
  ]);
  await openSupplier(page, /^Ash Run/);
  await press(page, 'Delete supplier');
  await expect(shown(page, 'Ash Run has 1 load and 1 payment. Reassign the loads')).toBeVisible();
  await press(page, 'Cancel');
  await expect(part(page, 'supplier-balance')).toContainText('$60.00');

  await press(page, 'Delete supplier');
  await press(page, 'Reassign');
  await choose(page, /^Birch/);
  await expectAccessible(page);
  await press(page, 'Move, and delete this supplier');
  await expect(part(page, 'supplier-row')).toHaveText([/^Birch.*\$60\.00 owed/s]);
  await expect.poll(() => readRecords(server.db, accountId, 'supplier')).toMatchObject([{ name: 'Birch' }]);
  await press(page, 'Undo');
  await expect(part(page, 'supplier-row')).toHaveText([/^Ash Run.*\$60\.00 owed/s, /^Birch.*Settled/s]);
});

test('a new rate, typed or offered by a calculator, asks whether to reprice the season', async ({
  page,
  server,
}) => {
  await openLog(page, server, [aSupplier(), aLoad(), aLoad({ at: '2025-03-01T08:00:00' })]);
  await openSupplier(page, /^Ash Run/);
  await press(page, 'Edit supplier');
  await field(page, 'Rate').fill('0.60');
  await press(page, 'Save supplier');
  await expect(shown(page, 'would go from $100.00 to $120.00')).toBeVisible();
  await press(page, 'New loads only');
  await expect(shown(page, '$0.60 per gal')).toBeVisible();
  await expect(part(page, 'supplier-balance')).toContainText('Balance owed$200.00');

  await page.goto('/suppliers?offeredRate=0.135-gal-perGallonBrix');
  await press(page, /^Ash Run/);
  await expect(field(page, 'Rate')).toHaveValue('0.135');
  await press(page, 'Save supplier');
  await press(page, 'Reprice 1 load');
  await expect(part(page, 'supplier-row')).toContainText('$0.135 per gal per Brix$156.70 owed');
});

test('a receipt is offered after Save, and goes to a composer or the clipboard', async ({
  page,
  server,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openLog(page, server, [
    aSupplier({ name: '<b>A & B</b>', phone: '(802) 555-0100', email: 'ab@example.com' }),
    aPayment(),
  ]);
  const opened = await page.evaluateHandle(() => {
    const links: string[] = [];
    HTMLAnchorElement.prototype.click = function () {
      links.push(this.href);
    };
    return links;
  });
  await addLoad(page, '200', '2.1');
  await press(page, /^Send receipt/);
  await expect(part(page, 'receipt')).toContainText(
    /Supplier: <b>A & B<\/b>.*200 gal x \$0\.50 = \$100\.00.*Balance: \$60\.00/s,
  );
  await expectAccessible(page);
  for (const way of ['Text', 'Email', 'Copy']) await press(page, way);
  await expect(page.getByTestId('toast')).toHaveText('Copied');

  const copied = await page.evaluate(() => navigator.clipboard.readText());
  const [text, email] = (await opened.jsonValue()).map((link) => new URL(link));
  expect(copied).toContain('Balance: $60.00');
  expect([text?.pathname, text?.searchParams.get('body')]).toEqual(['8025550100', copied]);
  expect([email?.pathname, email?.searchParams.get('body')]).toEqual([
    'ab@example.com',
    copied.replaceAll('\n', '\r\n'),
  ]);
});

test('the statement shows offline, its link opens with no sign-in, and regenerating ends it', async ({
  page,
  server,
  newDevice,
}) => {
  await openLog(page, server, [aSupplier(), aLoad({ note: 'Private remark' }), aPayment()]);
  await openSupplier(page, /^Ash Run/);
  await press(page, 'Statement');
  await expect(part(page, 'statement-line')).toHaveText([
    /Mar 14, 2026, 11:30 PM.*\$100\.00/s,
    /Check 1042.*\$60\.00/s,
  ]);
  await page.context().setOffline(true);
  await press(page, 'Share link');
  await expect(shown(page, 'The link needs signal')).toBeVisible();
  await page.context().setOffline(false);
  const url = await part(page, 'statement-url').innerText();
  await expect(shown(page, 'works on this computer only')).toBeVisible();
  await expectAccessible(page);

  const supplier = await newDevice();
  await supplier.goto(url);
  await expect(supplier.getByRole('row', { name: 'Closing balance $60.00' })).toBeVisible();
  await expect(supplier.locator('body')).not.toContainText('Private remark');
  await expectAccessible(supplier);

  await press(page, 'Regenerate link');
  await press(page, 'Regenerate');
  await expect(part(page, 'statement-url')).not.toHaveText(url);
  expect((await supplier.reload())?.status()).toBe(404);
});

test('loads export as CSV for one season or all', async ({ page, server }) => {
  await openLog(page, server, [aSupplier(), aLoad({ note: '=1+1' }), aLoad({ at: '2025-03-01T08:00:00' })]);
  const exported = async () => {
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, /^Export loads/)]);
    return [
      download.suggestedFilename(),
      ...fs
        .readFileSync(await download.path(), 'utf8')
        .trim()
        .split('\r\n'),
    ];
  };
  await press(page, 'Export');
  expect(await exported()).toEqual([
    'sugarhouse-loads-2026.csv',
    'Date,Time,Supplier,Gallons,Brix,Rate,Rate basis,Value,Note',
    `2026-03-14,23:30:00,Ash Run,200,2.1,0.5,per gal,100.00,"'=1+1"`,
  ]);
  await expectAccessible(page);
  await choose(page, 'All seasons');
  expect(await exported()).toHaveLength(4);
});

test('a guest reads the sample’s log, receipt and statement, and can edit nothing', async ({ page }) => {
  const edits = page.getByRole('button', {
    name: /^(\+ Load|Add |New |Edit |Delete |Share |Save|Text|Export)/,
  });
  await page.goto('/sample/log');
  await part(page, 'load-row').first().click();
  await expect(shown(page, 'Received')).toBeVisible();
  await expect(edits).toHaveCount(0);
  await press(page, 'Back');
  await press(page, 'Suppliers');
  await part(page, 'supplier-row').first().click();
  await press(page, 'Last receipt');
  await expect(part(page, 'receipt')).toContainText('Balance: ');
  await expect(edits).toHaveCount(0);
  await press(page, 'Back');
  await expect(edits).toHaveCount(0);
  await press(page, 'Statement');
  await expect(part(page, 'statement-line').first()).toContainText('Brix');
  await expect(edits).toHaveCount(0);
  await expectAccessible(page);
});
