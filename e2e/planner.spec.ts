import { testRaster } from '@sugarhouse/backend/terrain/testRaster';
import { signUp } from '@sugarhouse/backend/testing/signUp';
import { newMap } from '@sugarhouse/core/maps/makers';
import { seedRecords, signedIn, submitSignInPage } from './support/account';
import { expectSynced, field, goOffline, goOnline, press, shown } from './support/app';
import { figure, onMap, openFeature, scaleBar, tapMap, WOODS } from './support/map';
import { PHONE } from './support/phone';
import {
  choose,
  DESKTOP,
  expectUsable,
  follow,
  plannerGoesOffline,
  plannerSignedIn,
  syncNow,
} from './support/planner';
import { decodeQr } from './support/qr';
import { expect, test } from './support/test';

test.use(DESKTOP);

const corners = (page) => page.locator('.marker-icon:not(.marker-icon-middle, .cursor-marker)');
const valueOf = async (page, label) => (await figure(page, label).innerText()).replace(label, '').trim();
const inDialog = (page, name) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();

async function drag(page, from, to) {
  await page.mouse.move(...(await onMap(page, from)));
  await page.mouse.down();
  await page.mouse.move(...(await onMap(page, to)), { steps: 4 });
  await page.mouse.up();
}

test('a line drawn in the planner appears on the phone, and an edit made there offline comes back', async ({
  page,
  server,
  newDevice,
}) => {
  const { email } = (await signUp(server.url)).session;
  await page.goto('/planner/terrain');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expectUsable(page);
  await press(page, 'Sign in');
  await submitSignInPage(page, email);

  await expect(shown(page, 'apps.nationalmap.gov/downloader')).toBeVisible();
  const picker = page.locator('input[type=file]');
  await picker.setInputFiles({ name: 'notes.tif', mimeType: 'image/tiff', buffer: Buffer.from('notes') });
  await expect(shown(page, 'notes.tif is not a GeoTIFF.')).toBeVisible();
  // The ground rises 3 m in each 100 m to the north.
  const buffer = testRaster({
    center: [...WOODS],
    cells: 200,
    valueAt: (lat) => 400 + (lat - WOODS[0]) * 111_125 * 0.03,
  });
  await picker.setInputFiles({ name: 'hill.tif', mimeType: 'image/tiff', buffer });
  await expect(shown(page, 'hill.tif was added')).toBeVisible();
  await expectUsable(page);
  await press(page, 'Start a map here');
  await field(page, 'Map name').fill('North woods');
  await press(page, 'Start map');

  await expect(scaleBar(page)).toBeVisible();
  await press(page, 'Draw line');
  await tapMap(page, [500, 300], [500, 360]);
  await page.mouse.dblclick(...(await onMap(page, [500, 420])));
  await expect(page.getByTestId('line-sheet')).toBeVisible();
  await expect(corners(page)).toHaveCount(3);
  await expect(figure(page, 'Grade')).toContainText('3.0 %');
  await expect(figure(page, 'Flow')).toContainText('south');
  await expectSynced(page);
  await expectUsable(page);

  const phone = await newDevice(PHONE);
  await signedIn(phone, server, { email });
  await phone.goto('/');
  await shown(phone, 'North woods').click();
  await openFeature(phone, 'Line 1');
  for (const label of ['Length', 'Drop', 'Grade'])
    await expect(figure(phone, label)).toContainText(await valueOf(page, label));

  await goOffline(phone);
  await press(phone, 'Edit line');
  await field(phone, 'Name').fill('Ridge main');
  await field(phone, 'Taps on this line').fill('240');
  await press(phone, 'Save');
  await expect(shown(phone, '240 taps')).toBeVisible();
  await goOnline(phone);
  await expect(async () => {
    await syncNow(page);
    await expect(page.getByTestId('line-sheet')).toContainText(/Ridge main.*240 taps/, { timeout: 2000 });
  }).toPass();

  // The planner opens, and takes edits, with no connection too.
  await plannerGoesOffline(page);
  await expect(shown(page, /^Offline\./)).toBeVisible();
  await page.reload();
  await press(page, /^Ridge main/);
  await press(page, 'Edit line');
  await choose(page, 'Diameter', '1.5 in');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Sync: 1 pending' })).toBeVisible();
  await goOnline(page);
  await syncNow(page);
  await expectSynced(page);
  await phone.reload();
  await openFeature(phone, 'Ridge main');
  await expect(shown(phone, 'Mainline · 1.5 in · 240 taps')).toBeVisible();
});

test('a woods is laid out with the mouse, priced and shared', async ({ page, server, newDevice }) => {
  await plannerSignedIn(page, server);
  expect((await page.goto('/planner')).url()).toBe(`${server.url}/planner/`);
  await expect(shown(page, 'No maps yet – start one.')).toBeVisible();
  await press(page, 'New map');
  await press(page, 'Start map');
  await expect(shown(page, 'Where are your woods?')).toBeVisible();
  await field(page, 'Town or coordinates').fill(WOODS.join(', '));
  await page.getByRole('search').getByRole('button').click();
  await expect(shown(page, 'No terrain here yet.')).toBeVisible();

  await test.step('draw, and take a point back', async () => {
    await press(page, 'Pin');
    await tapMap(page, [300, 500]);
    await choose(page, 'Type', 'Tank');
    await press(page, 'Save');
    await expect(page.getByTestId('pin-sheet')).toContainText('Tank');
    const place = await valueOf(page, 'Position');
    await drag(page, [300, 500], [300, 560]);
    await expect(figure(page, 'Position')).not.toContainText(place);

    await page.keyboard.press('l');
    await expect(shown(page, 'New line')).toBeVisible();
    await tapMap(page, [306, 555], [400, 300], [800, 200]);
    await page.keyboard.press('Backspace');
    await expect(corners(page)).toHaveCount(2);
    await tapMap(page, [600, 300]);
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('line-sheet')).toContainText('no elevation');
  });

  await test.step('reshape, and undo each change', async () => {
    await expect(corners(page)).toHaveCount(3);
    const length = await valueOf(page, 'Length');
    await drag(page, [500, 300], [500, 200]);
    await expect(corners(page)).toHaveCount(4);
    await expect(figure(page, 'Length')).not.toContainText(length);
    await expect(page.locator('.marker-icon-middle')).toHaveCount(3);
    await expectSynced(page);
    await page.mouse.click(...(await onMap(page, [500, 200])), { button: 'right' });
    await expect(figure(page, 'Length')).toContainText(length);
    await expectSynced(page);
    await drag(page, [600, 300], [700, 300]);
    await expect(figure(page, 'Length')).not.toContainText(length);
    await expectSynced(page);
    for (const count of [3, 4, 3]) {
      await page.keyboard.press('Control+z');
      await expect(corners(page)).toHaveCount(count);
    }
    await expect(figure(page, 'Length')).toContainText(length);
  });

  await test.step('a form keeps what was typed', async () => {
    await press(page, 'Edit line');
    await field(page, 'Taps on this line').fill('many');
    await press(page, 'Save');
    await expect(field(page, 'Taps on this line')).toHaveAttribute('aria-invalid', 'true');
    await expectUsable(page);
    await page.keyboard.press('Escape');
    await press(page, 'Keep editing');
    await expect(field(page, 'Taps on this line')).toHaveValue('many');
    await page.goBack();
    await press(page, 'Keep editing');
    await press(page, 'Cancel');
    await press(page, 'Discard');
  });

  await press(page, 'Area');
  await tapMap(page, [350, 220], [680, 220], [680, 380], [350, 380], [350, 220]);
  await expect(page.getByTestId('area-sheet')).toBeVisible();
  await expect(corners(page)).toHaveCount(4);
  const taps = await valueOf(page, 'Estimated taps');

  await test.step('price the list', async () => {
    await follow(page, 'Materials');
    await expect(page.getByTestId('bom-total')).toContainText(`${taps} taps`);
    // The line's end snapped to the tank.
    await expect(page.getByTestId('finding-noOutlet')).toHaveCount(0);
    const price = page.getByLabel(/^Price: Spouts/);
    await price.fill('0.125');
    await expect(shown(page, 'Use whole cents.')).toBeVisible();
    await price.fill('1');
    await price.press('Enter');
    const spouts = page.getByRole('row').filter({ has: price });
    await expect(spouts).toContainText(/\$\d/);
    await expect(page.getByTestId('bom-total')).toContainText(
      await spouts.getByRole('cell').last().innerText(),
    );
    await expectUsable(page);
    await page.getByLabel(/^On hand: Spouts/).fill('100000');
    await press(page, 'Your numbers');
    await expectUsable(page);
    await press(page, 'By item');
    await expect(spouts).toContainText('on hand');
    await expect(price).toHaveValue('1');
  });

  await test.step('share, and stop', async () => {
    await follow(page, 'Share code');
    await expect(shown(page, 'Not shared')).toBeVisible();
    expect(await server.db.selectFrom('shares').select('id').execute()).toEqual([]);
    await press(page, 'Start sharing');
    await expect(shown(page, /^This map is shared/)).toBeVisible();
    const url = await page.getByRole('link', { name: /^http/ }).innerText();
    expect(await decodeQr(await page.getByRole('img', { name: 'Share code' }).screenshot())).toBe(url);
    await expectUsable(page);
    const neighbour = await newDevice();
    await neighbour.goto(url);
    await expect(shown(neighbour, 'Woods 1')).toBeVisible();
    await press(page, 'Stop sharing');
    await inDialog(page, 'Stop sharing');
    await expect(shown(page, 'Not shared')).toBeVisible();
  });

  await press(page, 'Delete Woods 1');
  await press(page, 'Delete map');
  await expect(shown(page, 'No maps yet – start one.')).toBeVisible();
  await press(page, 'Undo');
  await expect(shown(page, '1 line · 1 pin · 1 area')).toBeVisible();
  await expectUsable(page);
});

test('the planner and the phone build share a browser without sharing a sign-in', async ({
  page,
  server,
  context,
}) => {
  const { accountId, email } = await signedIn(page, server);
  await seedRecords(server, accountId, [newMap({ id: 'woods', name: 'Home woods' })]);
  await page.goto('/');
  await expect(shown(page, 'Home woods')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 120_000 });

  const planner = await context.newPage();
  await planner.goto('/planner/signed-in?code=stale&state=stale');
  await expect(shown(planner, 'Sign-in did not finish.')).toBeVisible();
  await press(planner, 'Sign in');
  await submitSignInPage(planner, email);
  await expect(shown(planner, 'Home woods')).toBeVisible();

  // The phone build holds a change that the server does not have, while the planner clears itself.
  server.faults.status = 503;
  await press(page, 'More for Home woods');
  await shown(page, 'Rename').click();
  await field(page, 'Map name').fill('Back woods');
  await press(page, 'Save');
  await expect(shown(page, 'Back woods')).toBeVisible();
  await press(planner, 'Sign out');
  await press(planner, 'Sign out and clear this device');
  await expect(planner.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  server.faults.status = undefined;
  await page.reload();
  await expect(shown(page, 'Back woods')).toBeVisible();
  await expectSynced(page);
  await press(planner, 'Sign in');
  await submitSignInPage(planner, email);
  await expect(shown(planner, 'Back woods')).toBeVisible();
});
