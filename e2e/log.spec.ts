import fs from 'node:fs';
import path from 'node:path';
import { aLoad, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { seedRecords, signedIn } from './support/account';
import {
  expectAccessible,
  expectSynced,
  field,
  goOffline,
  goOnline,
  openTab,
  press,
  shown,
} from './support/app';
import { addLoad, choose, chooseSeason, openLog, part } from './support/log';
import { expect, test } from './support/test';

test('acceptance 2: 200 gallons at 0.50 shows 100.00 before saving', async ({ page, server }) => {
  const { storedLoads } = await openLog(page, server, [aSupplier()]);
  await expectAccessible(page);
  await press(page, '+ Load');
  await expect(field(page, 'Gallons')).toBeFocused();
  await page.keyboard.type('20');
  await expect(part(page, 'form-result')).toHaveText('$10.0020 gal × $0.50');
  await page.keyboard.type('0');
  await expect(part(page, 'form-result')).toHaveText('$100.00200 gal × $0.50');
  await expectAccessible(page);
  expect(await storedLoads()).toEqual([]);

  await page.keyboard.type('\n2.1\n');
  await expect(part(page, 'load-row')).toContainText(/200 gal at 2.1 Brix.*Ash Run.*\$100\.00/);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('acceptance 3: three loads saved offline are pending, and upload on reconnecting', async ({
  page,
  server,
}) => {
  const { storedLoads } = await openLog(page, server, [aSupplier()]);
  await goOffline(page);
  for (const gallons of ['100', '200', '300']) await addLoad(page, gallons, '2');
  await expect(part(page, 'pending-count')).toHaveText('3');
  await page.reload();
  await expect(part(page, 'pending-count')).toHaveText('3');
  await expectAccessible(page);
  expect(await storedLoads()).toEqual([]);

  await goOnline(page);
  await expectSynced(page);
  await expect(part(page, 'pending-count')).toHaveCount(0);
  expect((await storedLoads()).map(({ gallons }) => gallons).sort()).toEqual([100, 200, 300]);
});

test('acceptance 11: a guest gets a sign-in prompt and no log data', async ({ page, server }) => {
  await openLog(page, server, [aSupplier(), aLoad()]);
  await expect(shown(page, 'Ash Run')).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  for (const address of ['/suppliers/ash', '/log']) {
    await page.goto(address);
    await expect(shown(page, 'Sign in to keep your log')).toBeVisible();
    await expect(page.getByText(/Ash Run|200 gal|\+ Load/)).toHaveCount(0);
  }
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('field case 1: a double tap on Save and a lost reply make one load', async ({ page, server }) => {
  const { storedLoads } = await openLog(page, server, [aSupplier()]);
  server.faults.loseReply = true;
  await press(page, '+ Load');
  await field(page, 'Gallons').fill('200');
  await field(page, 'Brix').fill('2');
  await page
    .getByRole('button', { name: 'Save' })
    .evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect.poll(storedLoads).toHaveLength(1);
  await expect(part(page, 'pending-count')).toHaveText('1');

  server.faults.loseReply = false;
  await expectSynced(page);
  await expect(part(page, 'load-row')).toHaveCount(1);
  expect(await storedLoads()).toHaveLength(1);
});

test('field cases 7 and 10: a load counts in the season and on the day of its own date, in any zone', async ({
  page,
  server,
  newDevice,
}) => {
  const { email } = await openLog(page, server, [aSupplier()]);
  await addLoad(page, '70', '2', '2025-03-10T08:00');
  await expect(page.getByTestId('toast')).toContainText('in the 2025 season');
  await addLoad(page, '200', '2', '2026-03-14T23:30');
  await expect(part(page, 'season-summary')).toContainText('Sap in 2026 · 1 load200 gal');
  await expectSynced(page);

  const abroad = await newDevice({ timezoneId: 'UTC' });
  await signedIn(abroad, server, { email });
  await abroad.goto('/log');
  await expectSynced(abroad);
  await chooseSeason(abroad, 2026);
  await expect(abroad.getByRole('heading', { name: 'Sat, Mar 14' })).toBeVisible();
  await expect(part(abroad, 'load-row')).toContainText('11:30 PM');
  await chooseSeason(abroad, 2025);
  await expect(part(abroad, 'season-summary')).toContainText('Sap in 2025 · 1 load70 gal');
});

test('field case 8: editing a note in metric leaves exactly 200 gal and 2.1 Brix', async ({
  page,
  server,
}) => {
  const { storedLoads } = await openLog(page, server, [aSupplier()]);
  const switchUnits = async (name: RegExp) => {
    await openTab(page, 'More');
    await press(page, /^Account/);
    await choose(page, name);
    await press(page, 'Back');
    await openTab(page, 'Log');
  };
  await addLoad(page, '200', '2.1');
  await switchUnits(/^Metric/);
  await press(page, /^757.1 L at 2.1 Brix/);
  await expect(field(page, 'Litres')).toHaveValue('757.1');
  await field(page, 'Note').fill('Clear and cold');
  await press(page, 'Save');
  await switchUnits(/^US/);
  await expect(part(page, 'load-row')).toContainText('200 gal at 2.1 Brix');
  await expect
    .poll(storedLoads)
    .toMatchObject([{ gallons: 200, brix: 2.1, valueCents: 10_000, note: 'Clear and cold' }]);
});

test('field case 9: commas are read as meant, faults show at their fields, and 20 Brix is questioned', async ({
  page,
  server,
}) => {
  const { storedLoads } = await openLog(page, server);
  await addLoad(page, '1,200', '2,5');
  await expect.poll(storedLoads).toMatchObject([{ gallons: 1200, brix: 2.5, supplierId: 'own-woods' }]);

  await press(page, '+ Load');
  await field(page, 'Gallons').fill('10001');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(['A load holds at most 10,000 gal.', 'Enter the Brix.']);
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await field(page, 'Gallons').fill('300');
  await field(page, 'Brix').fill('20');
  await expect(shown(page, 'Did you mean 2.0?')).toBeVisible();
  await press(page, 'Save');
  await press(page, 'Save as 2.0 Brix');
  await expect(shown(page, /^300 gal at 2.0 Brix/)).toBeVisible();
});

test('a supplier is made from the picker, and is preselected for the next load', async ({ page, server }) => {
  await openLog(page, server, [aSupplier()]);
  await press(page, '+ Load');
  await field(page, 'Gallons').fill('1000');
  await press(page, 'Supplier: Ash Run');
  await press(page, 'New supplier');
  await field(page, 'Name').fill('Côté Farm');
  await choose(page, 'By volume × Brix');
  await field(page, 'Rate').fill('0.135');
  await expectAccessible(page);
  await press(page, 'Save supplier');
  await field(page, 'Brix').fill('2.2');
  await expect(part(page, 'form-result')).toHaveText('$297.001,000 gal × 2.2 Brix × $0.135');
  await press(page, 'Save');
  await press(page, '+ Load');
  await expect(page.getByRole('button', { name: 'Supplier: Côté Farm' })).toBeVisible();
  await expect(shown(page, 'Last: 1,000 gal at 2.2 Brix')).toBeVisible();
});

test('an edit and a delete can be undone, and the server’s history restores a version', async ({
  page,
  server,
}) => {
  const { storedLoads } = await openLog(page, server, [aSupplier(), aLoad()]);
  const correctTo = async (gallons: string) => {
    await part(page, 'load-row').click();
    await field(page, 'Gallons').fill(gallons);
    await press(page, 'Save');
    await expect(part(page, 'load-row')).toContainText(`${gallons} gal`);
  };
  await correctTo('250');
  for (const step of ['Undo', 'Redo', 'Undo']) await press(page, step);
  await press(page, /^200 gal/);
  await press(page, 'Delete load');
  await expect(shown(page, 'No loads in 2026 yet')).toBeVisible();
  await press(page, 'Undo');

  await correctTo('550');
  await expect.poll(storedLoads).toMatchObject([{ gallons: 550, corrected: true }]);
  await part(page, 'load-row').click();
  await press(page, /^History/);
  await expect(part(page, 'earlier-version').last()).toContainText('200 gal at 2.1 Brix · $100.00');
  await expectAccessible(page);
  await part(page, 'earlier-version').last().getByRole('button').click();
  await expect.poll(storedLoads).toMatchObject([{ gallons: 200, valueCents: 10_000 }]);
});

test('neither a failed save nor another device’s edit takes typed figures away', async ({ page, server }) => {
  const { accountId, storedLoads } = await openLog(page, server, [aSupplier(), aLoad()]);
  await part(page, 'load-row').click();
  await field(page, 'Gallons').fill('275');
  await page.context().setOffline(true);
  await expect(shown(page, 'No signal')).toBeVisible();
  await seedRecords(server, accountId, [aLoad({ gallons: 210 })]);
  await goOnline(page);
  await expect(shown(page, 'This was changed while you had it open')).toBeVisible();

  const repair = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await press(page, 'Save');
  await expect(page.getByTestId('toast')).toContainText('Not saved');
  await expect(field(page, 'Gallons')).toHaveValue('275');
  await repair.evaluate((run) => run());
  await press(page, 'Save');
  await expect.poll(storedLoads).toMatchObject([{ gallons: 275 }]);
});

const GATHERINGS = path.join(import.meta.dirname, '../../shared/data/season/macleish-sap-2013-2017.csv');

test('the twelve 2015 gatherings at MacLeish, typed offline, are 349 gallons in a second browser', async ({
  page,
  server,
  newDevice,
}) => {
  test.skip(!fs.existsSync(GATHERINGS), 'The MacLeish sap file is not beside this checkout.');
  const gatherings = [...fs.readFileSync(GATHERINGS, 'utf8').matchAll(/^(2015-\d\d-\d\d),([\d.]+)/gm)];
  const { email } = await openLog(page, server);
  await goOffline(page);
  for (const [, day, gallons] of gatherings) await addLoad(page, gallons!, '2.0', `${day}T12:00`);
  await expect(part(page, 'pending-count')).toHaveText('12');
  await goOnline(page);
  await expectSynced(page);

  const second = await newDevice();
  await signedIn(second, server, { email });
  await second.goto('/log');
  await expectSynced(second);
  await chooseSeason(second, 2015);
  await expect(part(second, 'season-summary')).toContainText('Sap in 2015 · 12 loads349 gal');
});
