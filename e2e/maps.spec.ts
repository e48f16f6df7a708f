import fs from 'node:fs';
import path from 'node:path';
import { convert } from '@sugarhouse/backend/terrain/convert';
import { Intake } from '@sugarhouse/backend/terrain/intake';
import { writeArrayBuffer } from 'geotiff';
import { signUp } from '@sugarhouse/backend/testing/signUp';
import { newLine, newMap } from '@sugarhouse/core/maps/makers';
import { SAMPLE_MAP_ID } from '@sugarhouse/core/sample/identity';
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
import {
  draw,
  figure,
  metresPerPixel,
  onMap,
  openFeature,
  PIXEL_ASPECT,
  plane,
  startMap,
  tapMap,
  WOODS,
  zoomIn,
} from './support/map';
import { expect, test } from './support/test';

const FIXTURES = 'core/src/maps/files/fixtures';

async function importFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Import file');
  await (await chooser).setFiles(file);
}

/** Gives the server ground that falls 3 % to the south. */
async function addHillside(server) {
  const file = path.join(server.config.dataDir, 'hillside.tif');
  const [cells, degrees] = [200, 0.00005];
  const [north, west] = [WOODS[0] + 0.005, WOODS[1] - 0.005];
  const heights = Float32Array.from(
    { length: cells ** 2 },
    (_, at) => 300 + plane.toXY([north - Math.floor(at / cells) * degrees, west])[1] * 0.03,
  );
  const placement = {
    ModelPixelScale: [degrees, degrees, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
  };
  fs.writeFileSync(
    file,
    Buffer.from(writeArrayBuffer(heights, { width: cells, height: cells, ...placement })),
  );
  const intake = new Intake(server, null, 'hillside.tif');
  await intake.begin();
  await intake.read(convert, file, 'metres');
}

async function rename(page, name) {
  await press(page, 'Edit line');
  await field(page, 'Name').fill(name);
  await press(page, 'Save');
  await expect(page.getByTestId('line-sheet')).toContainText(name);
}

test('acceptance 6: a 100 m line with a 3 m drop shows 3.0 % and an arrow downhill', async ({ page }) => {
  await startMap(page);
  await zoomIn(page, 2);
  const pixels = 100 / (await metresPerPixel(page)) / PIXEL_ASPECT;
  await draw(page, 'Draw line', [120, 90], [120, 90 + pixels]);
  await expect(figure(page, 'Length')).toContainText(/32[789] ft/);
  for (const label of ['Drop', 'Grade', 'Flow'])
    await expect(figure(page, label)).toContainText('no elevation');

  await press(page, 'Type heights');
  await press(page, 'Save');
  await expect(shown(page, 'Enter a height.')).toBeVisible();
  await field(page, 'North end').fill('0');
  await field(page, 'South end').fill('9.84');
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(figure(page, 'Grade')).toContainText('3.0 %');
  await expect(figure(page, 'Flow')).toHaveText('Flownorth');
  await expect(page.locator('.map-glyph path[transform="rotate(0)"]').first()).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Type heights');
  await field(page, 'North end').fill('10');
  await press(page, 'Save');
  await expect(figure(page, 'Flow')).toHaveText('Flowsouth');
  await expect(shown(page, /^Under 0.25 % grade/)).toBeVisible();
});

test('acceptance 6: over terrain a line takes its heights, even one drawn before the terrain came', async ({
  page,
  server,
}) => {
  await startMap(page);
  await zoomIn(page, 2);
  const pixels = 100 / (await metresPerPixel(page)) / PIXEL_ASPECT;
  await draw(page, 'Draw line', [120, 90 + pixels], [120, 90]);
  await expect(figure(page, 'Grade')).toContainText('no elevation');

  await addHillside(server);
  await page.reload();
  await openFeature(page, 'Line 1');
  await expect(figure(page, 'Grade')).toHaveText('Grade3.0 %');
  await expect(figure(page, 'Drop')).toHaveText(/9\.[89] ft/);
  await expect(figure(page, 'Flow')).toHaveText('Flowsouth');

  await draw(page, 'Draw line', [50, 90], [60, 250], [70, 200], [80, 350]);
  await expect(shown(page, /^One stretch runs uphill/)).toBeVisible();
});

test('acceptance 7: ten acres at 60 taps an acre is 600 taps', async ({ page }) => {
  await startMap(page);
  await zoomIn(page);
  // Of the rectangles that whole pixels allow, the one nearest to ten acres.
  const pixels = 40_468.56 / (await metresPerPixel(page)) ** 2 / PIXEL_ASPECT;
  const [width, height] = Array.from({ length: 60 }, (_, more) => [
    200 + more,
    Math.round(pixels / (200 + more)),
  ]).sort((a, b) => Math.abs(a[0] * a[1] - pixels) - Math.abs(b[0] * b[1] - pixels))[0];
  await draw(page, 'Area', [40, 90], [40 + width, 90], [40 + width, 90 + height], [40, 90 + height]);
  await expect(figure(page, 'Area')).toContainText('10.0 acres');
  await expect(figure(page, 'Estimated taps')).toHaveText('Estimated taps600');

  await press(page, 'Edit area');
  await field(page, 'Taps').fill('5000');
  await expect(shown(page, /^Enter 0 to 1,000/)).toBeVisible();
  await field(page, 'Taps').fill('80');
  await press(page, 'Save');
  await expect(figure(page, 'Estimated taps')).toHaveText('Estimated taps800');
  await press(page, 'Back');
  await expect(page.getByTestId('map-row')).toContainText('10.0 acres');
});

test('points move, snap, go and come back, and everything outlasts a reload', async ({ page }) => {
  await startMap(page);
  await press(page, 'Pin');
  await tapMap(page, [250, 100]);
  await page.getByRole('radio', { name: 'Pump house' }).click();
  await field(page, 'Note').fill('Key under the step');
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByTestId('pin-sheet')).toContainText('Key under the step');

  await draw(page, 'Draw line', [50, 100], [100, 200], [150, 100]);
  const drawn = await figure(page, 'Length').innerText();
  await page.mouse.move(...(await onMap(page, [150, 100])));
  await page.mouse.down();
  await page.mouse.move(...(await onMap(page, [244, 104])), { steps: 4 });
  await page.mouse.up();
  await expect(figure(page, 'Length')).not.toHaveText(drawn, { useInnerText: true });
  await press(page, 'Point 2');
  await press(page, 'Delete point');
  const feet = async () => Number((await figure(page, 'Length').innerText()).replace(/\D/g, ''));
  await expect.poll(feet).toBeCloseTo((200 * (await metresPerPixel(page))) / 0.3048, -1);

  await press(page, 'Undo');
  await press(page, 'Undo');
  await expect(figure(page, 'Length')).toHaveText(drawn, { useInnerText: true });

  await press(page, 'Edit line');
  await page.getByRole('radio', { name: '1.25 in' }).click();
  await field(page, 'Taps on this line').fill('300');
  await page.getByRole('switch', { name: 'Wet/dry pair' }).click();
  await page.getByRole('radio', { name: 'Existing' }).click();
  await expectAccessible(page);
  await press(page, 'Save');
  await press(page, 'Delete line');
  await expect(shown(page, 'Line 1 deleted.')).toBeVisible();
  await page.getByTestId('map-editor').getByRole('button', { name: 'Undo' }).dispatchEvent('click');
  await openFeature(page, 'Line 1');

  await page.reload();
  await openFeature(page, 'Line 1');
  await expect(page.getByTestId('line-sheet')).toContainText(
    'Mainline · 1.25 in · Wet/dry · 300 taps · Existing',
  );
});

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

test('a read-only map shows figures and measures, and only its duplicate can be edited', async ({ page }) => {
  await page.goto(`/sample/maps/${SAMPLE_MAP_ID}`);
  await openFeature(page, 'Trunk');
  await expect(figure(page, 'Grade')).toContainText('%');
  await expect(
    page.getByRole('button', { name: /^(Edit line|Delete line|Draw line|Point 1|Undo)$/ }),
  ).toHaveCount(0);
  await press(page, 'Measure');
  await tapMap(page, [150, 250], [150, 350]);
  await expect(figure(page, 'Elevation')).toHaveText(/\d ft$/);
  await expect(figure(page, 'Grade')).toContainText('%');
  await expectAccessible(page);
  await press(page, 'Done');

  await press(page, 'Duplicate');
  await draw(page, 'Draw line', [150, 250], [150, 350]);
  await expect(shown(page, 'Heights from terrain.')).toBeVisible();
});
