import fs from 'node:fs';
import { aBarrel } from '@sugarhouse/core/log/fixtures/barrels';
import { aLoad, aPayment, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { seasonIdOfYear } from '@sugarhouse/core/records/season';
import { seedRecords } from './support/account';
import { field, press, shown } from './support/app';
import { choose, DESKTOP, expectUsable, follow, plannerSignedIn, syncNow } from './support/planner';
import { expect, test } from './support/test';

test.use(DESKTOP);

const loadOf = (id, supplierId, at, gallons, brix, valueCents, note = '') =>
  aLoad({ id, supplierId, at, gallons, brix, valueCents, note });

const RECORDS = [
  aSupplier({ id: 'ash', name: 'Ash Lot' }),
  aSupplier({ id: 'beech', name: 'Beech Lot' }),
  ...Array.from({ length: 120 }, (_, index) =>
    loadOf(`load-${index}`, 'ash', '2025-03-10T08:00:00', 100, 2, 5000),
  ),
  loadOf('large', 'beech', '2025-03-11T08:00:00', 3000, 3, 10_000, '<b>Érable</b> tank'),
  loadOf('earlier', 'ash', '2024-03-11T08:00:00', 500, 2, 25_000),
  aPayment({ id: 'to-ash', supplierId: 'ash', amountCents: 600_000 }),
  aPayment({ id: 'to-beech', supplierId: 'beech', amountCents: 15_000 }),
  aBarrel({
    id: 'drum',
    lotCode: '2025-001',
    seasonId: seasonIdOfYear(2025),
    filledOn: '2025-03-12',
    grossLb: 500,
    tareLb: 50,
  }),
];

test('the season’s totals and tables, from a first sync that fails at first', async ({ page, server }) => {
  const { accountId } = await plannerSignedIn(page, server);
  await seedRecords(server, accountId, RECORDS);
  server.faults.status = 503;
  await page.goto('/planner/season');
  await expect(shown(page, 'Your records have not arrived yet')).toBeVisible();
  await expectUsable(page);
  server.faults.status = undefined;

  await choose(page, 'Season', '2025 season');
  await expect(page.getByTestId('stat-sap')).toContainText('15,000 gal');
  await expect(page.getByTestId('stat-brix')).toContainText('2.2');
  // Beech Lot's $50 credit does not offset Ash Lot's $250.
  await expect(page.getByTestId('stat-owed')).toContainText('$250.00');
  await expect(page.getByTestId('daily-chart').locator('.recharts-bar-rectangle')).toHaveCount(2);
  await expect(page.getByTestId('years').locator('.recharts-line')).toHaveCount(2);
  await expectUsable(page);

  const rows = page.locator('tbody tr');
  const totals = page.locator('tfoot');
  await follow(page, 'Suppliers');
  await expect(rows).toHaveText([/Ash Lot.*12,000 gal.*\$250\.00 owed/, /Beech Lot.*\$50\.00 credit/]);
  await expectUsable(page);
  await follow(page, 'Ash Lot');
  await expect(totals).toContainText(/120 loads.*\$6,000\.00/);
  await choose(page, 'Supplier', 'All suppliers');
  await choose(page, 'Season', 'All seasons');
  await expect(totals).toContainText(/122 loads.*15,500 gal/);
  await press(page, 'Last page');
  await expect(rows).toHaveCount(22);
  await expect(rows.last()).toContainText('2024');
  await expectUsable(page);
  await press(page, 'Sap');
  await expect(rows.nth(1)).toContainText('500 gal');
  await field(page, 'Search notes').fill('erable');
  await expect(rows).toHaveText([/<b>Érable<\/b> tank/]);
  await press(page, 'Metric');
  await expect(totals).toContainText('11,356.2 L');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  expect(
    fs
      .readFileSync(await download.path(), 'utf8')
      .trim()
      .split('\n'),
  ).toEqual([expect.any(String), expect.stringContaining('Beech Lot')]);

  await page.setViewportSize({ width: 400, height: 800 });
  await follow(page, 'Barrels');
  await expect(rows).toHaveText([/2025-001.*204\.1 kg/]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(400);
  await expectUsable(page);

  server.faults.status = 401;
  await syncNow(page);
  await expect(shown(page, 'Sign in again to sync.')).toBeVisible();
  await expect(rows).toHaveCount(1);
});
