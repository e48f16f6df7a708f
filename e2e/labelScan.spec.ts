import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { aBarrel } from '@sugarhouse/core/log/fixtures/barrels';
import { browserLaunchOptions } from '../scripts/browser.mjs';
import { seedRecords, signedIn } from './support/account';
import { expectAccessible, field, goOffline, press, shown } from './support/app';
import { fakeCameraArgs, filmImages } from './support/qr';
import { expect, test } from './support/test';

const film = path.join(os.tmpdir(), `sugarhouse-label-${process.pid}.y4m`);
const launch = browserLaunchOptions();

test.use({ launchOptions: { ...launch, args: [...launch.args, ...fakeCameraArgs(film)] } });
test.afterAll(() => fs.rmSync(film, { force: true }));

test('with no signal, scanning a saved label opens its barrel', async ({ page, server }) => {
  const { accountId } = await signedIn(page, server);
  await seedRecords(server, accountId, [aBarrel(), aBarrel({ id: 'second', lotCode: '2026-002' })]);
  await page.goto('/barrels/second/label');
  const download = page.waitForEvent('download');
  await press(page, 'Save image');
  await filmImages(film, [fs.readFileSync(await (await download).path())]);

  await goOffline(page);
  await page.goto('/barrels');
  await press(page, 'Scan a label');
  await expect(page.getByRole('heading', { name: 'Lot 2026-002' })).toBeVisible();
});

test('with the camera refused, a typed lot code opens its barrel', async ({ page, server }) => {
  const { accountId } = await signedIn(page, server);
  await seedRecords(server, accountId, [aBarrel({ lotCode: '2026-015-B' })]);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await page.goto('/barrels/scan');
  await expect(shown(page, 'No access to a camera')).toBeVisible();
  await field(page, 'Or type the lot code').fill('2026-099');
  await press(page, 'Open');
  await expect(shown(page, 'That is not one of your barrel labels or lot codes.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Or type the lot code').fill('2026-015-b');
  await press(page, 'Open');
  await expect(page.getByRole('heading', { name: 'Lot 2026-015-B' })).toBeVisible();
});
