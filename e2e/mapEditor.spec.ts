import fs from 'node:fs';
import path from 'node:path';
import { convert } from '@sugarhouse/backend/terrain/convert';
import { Intake } from '@sugarhouse/backend/terrain/intake';
import { testRaster } from '@sugarhouse/backend/terrain/testRaster';
import { SAMPLE_MAP_ID } from '@sugarhouse/core/sample/identity';
import { expectAccessible, field, press, shown } from './support/app';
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

/** Gives the server ground that falls 3 % to the south. */
async function addHillside(server) {
  const file = path.join(server.config.dataDir, 'hillside.tif');
  const valueAt = (lat, lon) => 300 + plane.toXY([lat, lon])[1] * 0.03;
  fs.writeFileSync(file, testRaster({ center: [...WOODS], cellSize: 5, valueAt }));
  const intake = new Intake(server, null, 'hillside.tif');
  await intake.begin();
  await intake.read(convert, file, 'metres');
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
