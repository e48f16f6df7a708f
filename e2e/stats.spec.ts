import type { Locator } from '@playwright/test';
import { poundsPerGallon } from '@sugarhouse/core/calculators/sucrose';
import { aBarrel } from '@sugarhouse/core/log/fixtures/barrels';
import { aLoad, aPayment, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { OWN_WOODS_ID } from '@sugarhouse/core/records/supplier';
import sharp from 'sharp';
import { seedRecords, signedIn } from './support/account';
import { expectAccessible, field, goOffline, press, shown } from './support/app';
import { expect, test } from './support/test';

const OWN = { supplierId: OWN_WOODS_ID, rate: null };

/** Pixels in the app's deep green, which only the Skia marks use inside a chart. */
async function greenPixels(chart: Locator) {
  const pixels = await sharp(await chart.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.filter((red, at) => at % 3 === 0 && red === 0x0f && pixels[at + 1] === 0x4a).length;
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2026-03-20T15:00:00-04:00'));

test('with bought sap, 0.50 gallons per tap stands beside 0.83, once the taps are counted', async ({
  page,
  server,
}) => {
  const { accountId } = await signedIn(page, server);
  const loads = Array.from({ length: 25 }, (_, index) =>
    aLoad({ id: `load-${index}`, gallons: 8810, brix: 2, ...(index < 15 && OWN) }),
  );
  const totes = Array.from({ length: 10 }, (_, index) =>
    aBarrel({
      lotCode: `T${index}`,
      grade: index < 4 ? 'golden' : 'dark',
      brix: 66,
      tareLb: 0,
      grossLb: 500 * poundsPerGallon(66),
    }),
  );
  const lastSeason = [aLoad({ at: '2025-03-01T09:00:00' }), aPayment({ at: '2025-04-01' })];
  await seedRecords(server, accountId, [aSupplier(), ...loads, ...totes, ...lastSeason]);
  await page.goto('/stats');
  await expect(page.getByTestId('stat-syrup')).toContainText('5,000 gal');
  await expect(page.getByTestId('stat-sap')).toContainText('220,250 gal');
  await expect(page.getByTestId('stat-owed')).toContainText('$44,110.00');
  await expect(page.getByTestId('grades')).toContainText(/Golden.*2,000 gal40%.*Dark.*3,000 gal60%/);
  await expect(page.getByTestId('stat-per-tap')).toHaveCount(0);

  await press(page, /Set the tap count/);
  await field(page, 'Tap count').fill('6,000');
  await press(page, 'Save');
  await expect(page.getByTestId('stat-per-tap')).toContainText('0.83');
  await expect(page.getByTestId('stat-own-per-tap')).toContainText('0.50');
  await expectAccessible(page);
});

test.describe('read in another time zone', () => {
  test.use({ timezoneId: 'UTC' });

  test('field case 10: a load at 23:30 on 14 March is charted on 14 March, offline too', async ({
    page,
    server,
  }) => {
    const { accountId } = await signedIn(page, server);
    await seedRecords(server, accountId, [
      aLoad({ ...OWN, at: '2026-03-14T23:30:00', gallons: 1000, brix: 1.5 }),
      aLoad({ ...OWN, at: '2026-03-17T08:00:00', gallons: 100, brix: 3 }),
      aLoad({ ...OWN, at: '2025-03-16T08:00:00', gallons: 700 }),
    ]);
    await page.goto('/barrels');
    await page.getByRole('button', { name: 'Season: 2026' }).click();
    await expect(shown(page, '2025 season')).toBeVisible();
    await goOffline(page);
    await page.goto('/stats');
    await expect(page.getByTestId('stat-brix')).toContainText('1.64');

    const [daily, readout] = [page.getByTestId('daily-chart'), page.getByTestId('daily-readout')];
    await expect(readout).toContainText('100 galTue, Mar 17');
    await expect.poll(() => greenPixels(daily)).toBeGreaterThan(2000);
    await daily.tap({ position: { x: 30, y: 100 } });
    await expect(readout).toContainText('1,000 galSat, Mar 14 · 1 load · 1.5 Brix');
    await press(page, 'Daily sap: day after');
    await expect(readout).toContainText('0 galSun, Mar 15');

    const years = page.getByTestId('years');
    await expect(years).toContainText(/Total by Mar 1720261,100 gal2025700 gal/);
    await expect.poll(() => greenPixels(page.getByTestId('years-chart'))).toBeGreaterThan(200);
    await press(page, 'Year comparison: day before');
    await press(page, 'Year comparison: day before');
    await expect(years).toContainText(/Total by Mar 1520261,000 gal20250 gal/);
  });
});
