import type { Page } from '@playwright/test';
import { testRaster } from '@sugarhouse/backend/terrain/testRaster';
import { qrMarkup } from '@sugarhouse/client/sharing/qrMarkup';
import { priceRecord } from '@sugarhouse/core/bom/ownRecords';
import { area, box, line, pin, woods } from '@sugarhouse/core/bom/testWoods';
import { featuresOf, recordsOf } from '@sugarhouse/core/maps/document';
import { writeGeoJson } from '@sugarhouse/core/maps/files/writeGeoJson';
import { wanderingWoods } from '@sugarhouse/core/sharing/testMaps';
import sharp from 'sharp';
import { seedRecords, signedIn } from './support/account';
import { expectAccessible, field, goOffline, goOnline, press, shown } from './support/app';
import { openFeature, WOODS } from './support/map';
import { decodeQr, filmImages } from './support/qr';
import {
  chooseFile,
  download,
  filmForCamera,
  photographCode,
  photographFrames,
  refuseCamera,
  sharedTileCount,
  typeCode,
} from './support/sharing';
import { expect, test } from './support/test';

const film = filmForCamera('sharing');

const HOME = woods([
  line(
    'Ridge line',
    [
      [0, 0, 1300],
      [40, 200, 1306],
      [0, 400, 1316],
    ],
    { taps: 120 },
  ),
  pin('Main tank', 'tank', [0, 0, 1300], { note: 'Key is under the rock' }),
  area('Old stand', box(-100, 50, 150, 420)),
]);

const pictureOf = (text: string) =>
  sharp(Buffer.from(qrMarkup(text)), { density: 900 })
    .png()
    .toBuffer();
const back = (page: Page) => press(page, 'Back');
const receivedRows = (page: Page) => page.getByTestId('received-row');
const problem = (page: Page) => page.getByTestId('scan-problem');
const confirm = (page: Page, label: string) =>
  page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: label, exact: true })
    .click();

async function lineSheet(page: Page, name: string) {
  await press(page, 'List lines, pins and areas');
  await field(page, 'Find by name').fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
  await expect(page.getByTestId('line-sheet').filter({ visible: true })).toBeVisible();
  return page
    .getByTestId(/^figure-/)
    .filter({ visible: true })
    .allInnerTexts();
}

async function ownerOfHome(page: Page, server) {
  const { accountId } = await signedIn(page, server);
  await seedRecords(server, accountId, [...recordsOf(HOME), priceRecord('spout', 4321)]);
  return accountId;
}

test('acceptance 8: a second device scans a synced map’s code and gets a read-only copy', async ({
  page,
  server,
  newDevice,
}) => {
  const accountId = await ownerOfHome(page, server);
  await page.goto('/maps/woods');
  await press(page, 'Add terrain');
  const buffer = testRaster({ center: [...WOODS], cells: 200, valueAt: (lat) => 400 + (lat - 44.5) * 9000 });
  await chooseFile(page, 'Choose a GeoTIFF', { name: 'hill.tif', buffer });
  await expect(page.getByRole('button', { name: 'Save this area' })).toBeVisible({ timeout: 90_000 });
  await press(page, 'Close');

  // An edit that the server lacks is sent before the code shows.
  server.faults.status = 503;
  await press(page, 'Map menu');
  await press(page, 'Rename');
  await field(page, 'Map name').fill('Sugar hill');
  await press(page, 'Save');
  await press(page, 'Share QR');
  await expect(shown(page, /^Simulated 503\. So the map itself travels in this code/)).toBeVisible();
  await back(page);
  server.faults.status = undefined;
  await press(page, 'Share QR');
  const photo = await photographCode(page);
  await expect(shown(page, /^This map is shared/)).toBeVisible();
  const printedId = await page.getByTestId('share-id').innerText();
  expect(await decodeQr(photo)).toBe(`${server.url}/s/${printedId.replaceAll('-', '')}`);
  await expectAccessible(page);

  await filmImages(film, [photo]);
  const guest = await newDevice();
  await guest.goto('/maps');
  await press(guest, 'Import via QR');
  await expect(guest.getByRole('heading', { name: 'Sugar hill' })).toBeVisible();
  await expect(shown(guest, 'Read-only copy, shared with you.')).toBeVisible();
  await expect(guest.getByRole('button', { name: 'Draw line' })).toHaveCount(0);
  await expect(guest.locator('canvas[data-terrain=shown]').first()).toBeVisible();
  await expectAccessible(guest);
  await press(guest, 'Materials');
  await expect(shown(guest, /120 taps/)).toBeVisible();
  await expect(shown(guest, /by your tubing numbers and prices\.$/)).toBeVisible();
  await expect(guest.getByText(/\$/)).toHaveCount(0);
  await back(guest);
  await openFeature(guest, 'Main tank');
  await expect(guest.getByText(/under the rock/)).toHaveCount(0);

  await page.getByRole('switch', { name: 'Include pin notes' }).click();
  await expect(shown(page, '1 note, included')).toBeVisible();
  await press(page, 'See it as they will');
  await openFeature(page, 'Main tank');
  await expect(shown(page, /under the rock/)).toBeVisible();
  await page.goto('/maps');
  await expect(page.getByTestId('map-row')).toContainText('Shared');

  await seedRecords(server, accountId, [pin('New gateway', 'gateway', [50, 50])]);
  await back(guest);
  await expect(receivedRows(guest)).toContainText(/Changed.*2 pins/s);
  await expectAccessible(guest);
  await press(guest, 'Import via QR');
  await expect(shown(guest, /Its owner has changed it/)).toBeVisible();
  // The terrain is saved unasked, and the sheet says how it stood when it opened.
  await expect(async () => {
    await press(guest, /^Terrain/);
    await expect(shown(guest, 'Terrain for this map is saved on this device.'))
      .toBeVisible({ timeout: 3000 })
      .finally(() => press(guest, 'Close'));
  }).toPass();

  await goOffline(guest);
  await guest.goto('/maps');
  await expect(receivedRows(guest)).toHaveCount(1);
  await expect(receivedRows(guest)).not.toContainText('Changed');
  await receivedRows(guest).getByText('Sugar hill').click();
  await expect(guest.locator('canvas[data-terrain=shown]').first()).toBeVisible();
  await press(guest, 'Duplicate');
  await expect(guest.getByRole('heading', { name: 'Sugar hill copy' })).toBeVisible();
  await expect(guest.getByRole('button', { name: 'Draw line' })).toBeVisible();

  await guest.goto('/maps');
  expect(await sharedTileCount(guest)).toBeGreaterThan(0);
  await press(guest, 'Remove Sugar hill');
  await confirm(guest, 'Remove');
  await expect.poll(() => sharedTileCount(guest)).toBe(0);
});

test('field case 20: other codes get a message, scanning goes on, and the map opens', async ({
  page,
  server,
  newDevice,
}) => {
  await ownerOfHome(page, server);
  await page.goto('/maps/woods/share');
  const photo = await photographCode(page);
  const others = await Promise.all(['sugarhouse://barrels/b1', 'https://shop.example/syrup'].map(pictureOf));
  await filmImages(film, [...others, photo], 3000);

  const guest = await newDevice();
  await guest.goto('/scan');
  await expect(problem(guest)).toHaveText(/^That is (a barrel label|not a Sugarhouse map code)/);
  await expect(guest.getByRole('heading', { name: 'Home woods' })).toBeVisible();
});

test('a typed ID waits for signal, a link opens in a browser, and an ended code dies', async ({
  page,
  server,
  newDevice,
}) => {
  const accountId = await ownerOfHome(page, server);
  await page.goto('/maps/woods/share');
  const first = await page.getByTestId('share-id').innerText();
  const sheet = await download(page, /^Save the sheet/);
  const paper = await newDevice({ viewport: { width: 816, height: 1056 } });
  await paper.setContent(sheet.buffer.toString());
  await expect(paper.locator('body')).toContainText(new RegExp(`Home woods.*Ridge line.*${first}`, 's'));
  await paper.goto(await decodeQr(await paper.screenshot()));
  await expect(shown(paper, 'Read-only copy, shared with you.')).toBeVisible();

  const guest = await newDevice();
  await refuseCamera(guest);
  await guest.goto('/scan');
  await goOffline(guest);
  await typeCode(guest, first.slice(0, -1));
  await expect(problem(guest)).toHaveText(/has a typo/);
  await expectAccessible(guest);
  await typeCode(guest, first.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l'));
  await expect(shown(guest, 'It opens when signal returns')).toBeVisible();
  await guest.reload();
  await expect(shown(guest, 'It opens when signal returns')).toBeVisible();
  await expectAccessible(guest);
  await goOnline(guest);
  await expect(guest.getByRole('heading', { name: 'Home woods' })).toBeVisible();

  await press(page, 'Replace code');
  await confirm(page, 'Replace code');
  await expect(page.getByTestId('share-id')).not.toHaveText(first);
  const second = await page.getByTestId('share-id').innerText();
  await guest.goto('/scan');
  await typeCode(guest, first);
  await expect(problem(guest)).toHaveText(/stopped sharing this map, or replaced the code/);
  await typeCode(guest, second);
  await expect(shown(guest, 'Read-only copy, shared with you.')).toBeVisible();

  // An emptied map keeps its link, so the link's controls must stay.
  await seedRecords(
    server,
    accountId,
    featuresOf(HOME).map((feature) => ({ ...feature, deleted: true })),
  );
  await page.reload();
  await expect(shown(page, /whatever you draw on it/)).toBeVisible();
  await press(page, 'Stop sharing');
  await confirm(page, 'Stop sharing');
  await expect(shown(page, 'Nothing to share yet')).toBeVisible();
  await seedRecords(server, accountId, featuresOf(HOME));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Start sharing' })).toBeVisible();
  await guest.goto('/maps');
  await expect(receivedRows(guest)).toHaveText([/No longer shared/]);
  await press(guest, 'Remove Home woods');
  await confirm(guest, 'Remove');
  await expect(receivedRows(guest)).toHaveCount(0);
});

test('field case 21: two guests with no signal pass a 100-line map, with a third of its frames missed', async ({
  page,
  newDevice,
}) => {
  const document = wanderingWoods(100);
  const guest = await newDevice();
  await page.clock.install();
  for (const device of [page, guest]) await device.goto('/maps');
  await Promise.all([page, guest].map(goOffline));
  await chooseFile(page, 'Import file', {
    name: 'north.geojson',
    buffer: Buffer.from(writeGeoJson(document)),
  });
  await press(page, 'Import as a new map');
  const figures = await lineSheet(page, 'Ledge south 57');
  expect(figures.length).toBeGreaterThan(2);
  await page.reload();
  await press(page, 'Share QR');
  await expect(shown(page, /^You are not signed in\. So the map itself travels/)).toBeVisible();
  await expectAccessible(page);

  const sliceCount = Number((await page.getByTestId('frame-count').innerText()).split(' ').at(-1));
  const frames = await photographFrames(page, 2 * sliceCount);
  await filmImages(film, frames.filter((_, index) => index % 3 !== 0).reverse(), 400);
  await press(guest, 'Import via QR');
  await expect(shown(guest, /Receiving the map: [1-9]\d %/)).toBeVisible();
  await expect(guest.getByRole('heading', { name: 'North woods' })).toBeVisible({ timeout: 120_000 });
  expect(await lineSheet(guest, 'Ledge south 57')).toEqual(figures);
  await back(guest);
  await expect(receivedRows(guest)).toContainText('100 lines · 15 pins · 2 areas');
});

test('the sample travels as a file, and its copy stands on the same hillside', async ({
  page,
  newDevice,
}) => {
  await page.goto('/sample');
  await press(page, /^Share code/);
  const file = await download(page, /^Send as a file/);
  expect(file.name).toBe('Demo sugarbush.sugarmap');

  const guest = await newDevice();
  await refuseCamera(guest);
  await guest.goto('/scan');
  await chooseFile(guest, 'Open a shared map file', { ...file, buffer: file.buffer.subarray(0, -9) });
  await expect(problem(guest)).toHaveText(/damaged or cut short/);
  await chooseFile(guest, 'Open a shared map file', file);
  await expect(shown(guest, /^Read-only copy.*Simulated hillside/)).toBeVisible();
  await expect(guest.locator('canvas[data-terrain=shown]').first()).toBeVisible();
  await press(guest, 'Materials');
  await expect(shown(guest, /amounts may differ a little from its owner’s/)).toBeVisible();
  await back(guest);
  await press(guest, 'Duplicate');
  await expect(guest.getByRole('heading', { name: 'Demo sugarbush copy' })).toBeVisible();
  await press(guest, /^Terrain/);
  await expect(shown(guest, /^This hillside is simulated/)).toBeVisible();
});
