import fs from 'node:fs';
import { signUp } from '@sugarhouse/backend/testing/signUp';
import { newLine, newMap } from '@sugarhouse/core/maps/makers';
import { seedRecords, signedIn, signInThroughPopUp } from './support/account';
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
import { draw, openFeature, plane } from './support/map';
import { expect, test } from './support/test';

const FIXTURES = 'core/src/maps/files/fixtures';

async function importFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Import file');
  await (await chooser).setFiles(file);
}

async function rename(page, name) {
  await press(page, 'Edit line');
  await field(page, 'Name').fill(name);
  await press(page, 'Save');
  await expect(page.getByTestId('line-sheet')).toContainText(name);
}

test('the list imports, renames, duplicates, exports and deletes', async ({ page }) => {
  await page.goto('/maps');
  await expect(shown(page, 'No maps yet – start one.')).toBeVisible();
  await expectAccessible(page);
  await importFile(page, { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Tap in March') });
  await expect(shown(page, 'notes.txt is not a GPX, KML or GeoJSON file.')).toBeVisible();
  await press(page, 'Close');

  await importFile(page, `${FIXTURES}/handheld-export.gpx`);
  await expect(shown(page, /4 lines · 1 pin\s+1,64\d ft of line in all/)).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText(/duplicate|same/i);
  await press(page, 'Import as a new map');
  await press(page, 'Map menu');
  await press(page, 'Rename');
  await field(page, 'Map name').fill('Back forty');
  await press(page, 'Save');
  await press(page, 'Back');

  await press(page, 'More for Back forty');
  await press(page, 'Duplicate');
  await expect(page.getByTestId('map-row')).toHaveText([/Back forty copy.*4 lines/, /Back forty.*4 lines/]);
  await expectAccessible(page);
  await press(page, 'More for Back forty copy');
  const download = page.waitForEvent('download');
  await press(page, 'Export GeoJSON');
  expect(JSON.parse(fs.readFileSync(await (await download).path(), 'utf8')).features).toHaveLength(5);
  await press(page, 'Delete');
  await press(page, 'Delete map');
  await expect(page.getByTestId('map-row')).toHaveCount(1);
});

test('two people who edit different lines with no signal both keep their work', async ({
  page,
  server,
  newDevice,
}) => {
  const { accountId, email } = await signedIn(page, server);
  const line = (id, x) =>
    newLine({ id, mapId: 'woods', name: id, points: [0, 200].map((y) => [...plane.toLatLon([x, y]), null]) });
  await seedRecords(server, accountId, [
    newMap({ id: 'woods', name: 'Home woods' }),
    line('West', 0),
    line('East', 90),
  ]);
  const other = await newDevice();
  await signedIn(other, server, { email });

  const work = [
    [page, 'West'],
    [other, 'East'],
  ];
  for (const [device, name] of work) {
    await device.goto('/maps/woods');
    await openFeature(device, name);
    await device.context().setOffline(true);
    await rename(device, `${name} ridge`);
  }
  for (const [device] of work) {
    await press(device, 'Back');
    await goOnline(device);
    await expectSynced(device);
  }
  for (const [device] of work) {
    await device.goto('/maps/woods');
    await press(device, 'List lines, pins and areas');
    for (const name of ['West ridge', 'East ridge'])
      await expect(device.getByRole('dialog')).toContainText(name);
  }
});

test('a guest finds a town and maps with no signal, and the map joins the account at sign-in', async ({
  page,
  server,
  newDevice,
}) => {
  await page.goto('/maps');
  await goOffline(page);
  await field(page, 'Town or coordinates').fill('plessisville');
  await page.getByText('Plessisville', { exact: true }).first().click();
  await expect(shown(page, 'Terrain unavailable offline.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Start a map here');
  await press(page, 'Start map');
  await draw(page, 'Draw line', [50, 200], [200, 250]);
  await press(page, 'Back');

  await goOnline(page);
  const { email } = (await signUp(server.url)).session;
  await openTab(page, 'Log');
  await signInThroughPopUp(page, email);
  await openTab(page, 'Map');
  await expect(page.getByTestId('map-row')).toHaveCount(1);
  await expectSynced(page);

  const other = await newDevice();
  await signedIn(other, server, { email });
  await other.goto('/maps');
  await expect(other.getByTestId('map-row')).toHaveText(/Plessisville.*1 line/);
});
