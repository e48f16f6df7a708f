import fs from 'node:fs';
import { makeSite } from '@sugarhouse/backend/monitoring/testing';
import { readRecords } from '@sugarhouse/backend/sync/records';
import { testRaster } from '@sugarhouse/backend/terrain/testRaster';
import { signIn, signUp, TEST_PASSWORD } from '@sugarhouse/backend/testing/signUp';
import { aLoad, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { newLine, newMap } from '@sugarhouse/core/maps/makers';
import { strFromU8, unzipSync } from 'fflate';
import {
  openSignInPage,
  seedRecords,
  signedIn,
  signInThroughPopUp,
  submitSignInPage,
} from './support/account';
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
import { WOODS } from './support/map';
import { expect, test } from './support/test';

const loadsOnServer = (server, { accountId }) => readRecords(server.db, accountId, 'load');

async function logLoad(page, gallons) {
  await press(page, '+ Load');
  await field(page, 'Gallons').fill(gallons);
  await field(page, 'Brix').fill('2');
  await press(page, /^Save/);
  await expect(page.getByRole('button', { name: 'Sync: 1 pending' })).toBeVisible();
}

async function openAccount(page) {
  await openTab(page, 'More');
  await press(page, /^Account/);
}

async function signOut(page, choice = 'Sign out') {
  await page.getByRole('dialog').getByRole('button', { name: choice, exact: true }).click();
  await expect(page.getByRole('button', { name: 'Create a free account' })).toBeVisible();
}

/** The keys in this browser's storage that name the account. */
const storedKeys = (page, { accountId }) => keysHolding(page, accountId);

const keysHolding = (page, text) =>
  page.evaluate(async (id) => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = Object.entries(localStorage).map(String);
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        keys.push(...(await result(database.transaction(store).objectStore(store).getAllKeys())).map(String));
      database.close();
    }
    return keys.filter((key) => key.includes(id));
  }, text);

/** Uses the features that keep something of an account outside its records, on the server or on the device. */
async function leaveTraces(page, server, { accountId }) {
  await makeSite(server, accountId);
  await page.goto('/monitor');
  await expect(shown(page, 'Home woods')).toBeVisible();

  await seedRecords(server, accountId, [
    newMap({ id: 'woods', name: 'Woods' }),
    newLine({
      id: 'line',
      mapId: 'woods',
      points: [
        [...WOODS, null],
        [44.5005, -72.8, null],
      ],
    }),
  ]);
  await page.goto('/maps/woods');
  await press(page, 'Add terrain');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a GeoTIFF')]);
  const buffer = testRaster({ center: WOODS, cells: 100, valueAt: () => 400 });
  await chooser.setFiles({ name: 'hill.tif', mimeType: 'image/tiff', buffer });
  await expect.poll(() => keysHolding(page, '_api_terrain/'), { timeout: 90_000 }).not.toEqual([]);

  await page.goto('/feedback');
  await field(page, 'What should change?').fill('Count totes for me.');
  await press(page, 'Send');
  await expect(shown(page, /^Sent$/)).toBeVisible();
}

test('a guest creates an account in the pop-up, and signs in on a second device', async ({
  page,
  newDevice,
}) => {
  await page.goto('/account');
  const closed = await openSignInPage(page);
  await closed.close();
  const popUp = await openSignInPage(page, 'Create a free account');
  await expect(popUp.getByLabel('Type it again')).toBeVisible();
  await expectAccessible(popUp);
  await submitSignInPage(popUp, 'ash@example.com');
  await expect(shown(page, 'ash@example.com')).toBeVisible();

  await page.reload();
  await press(page, /^Producer details/);
  await field(page, 'Producer name').fill('Run Sugarworks');
  await field(page, 'Minimum syrup density').fill('60');
  await press(page, 'Save');
  await expect(shown(page, 'Enter 66 to 68.9.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Minimum syrup density').fill('66,9');
  await press(page, 'Save');
  await expect(shown(page, 'syrup from 66.9 Brix')).toBeVisible();
  await expectAccessible(page);

  const tablet = await newDevice();
  await tablet.goto('/account');
  const second = await openSignInPage(tablet);
  await submitSignInPage(second, 'ash@example.com', 'a wrong guess');
  await expect(second.getByRole('alert')).toHaveText(/4 attempts left/);
  await submitSignInPage(second, 'ash@example.com');
  await expect(shown(tablet, 'Run Sugarworks')).toBeVisible();
  await press(tablet, /^Devices/);
  await expect(shown(tablet, 'Lot codes end in B')).toBeVisible();
});

test('field case 2: a load saved offline is never seen or sent by the next account, and uploads for its owner', async ({
  page,
  server,
}) => {
  const owner = await signedIn(page, server);
  const other = (await signUp(server.url)).session;
  await page.goto('/log');
  await goOffline(page);
  await logLoad(page, '217');
  await openAccount(page);
  await press(page, 'Sign out');
  await expect(shown(page, '1 change is waiting to upload')).toBeVisible();
  await signOut(page);
  await press(page, 'Sign in');
  await expect(shown(page, 'Signing in needs signal')).toBeVisible();

  await goOnline(page);
  await page.goto('/log');
  await signInThroughPopUp(page, other.email);
  await expectSynced(page);
  await expect(shown(page, /No loads in/)).toBeVisible();
  expect(await server.db.selectFrom('records').select('id').execute()).toEqual([]);

  await page.goto('/account');
  await press(page, 'Sign out');
  await signOut(page, 'Sign out and clear this device');
  await expect.poll(() => storedKeys(page, other)).toEqual([]);
  await page.goto('/log');
  await signInThroughPopUp(page, owner.email);
  await expectSynced(page);
  await expect(shown(page, '217 gal')).toBeVisible();
  expect(await loadsOnServer(server, owner)).toMatchObject([{ gallons: 217 }]);
  expect(await loadsOnServer(server, other)).toEqual([]);
});

test('an expired token is renewed unseen; a refused one asks for sign-in and keeps the log', async ({
  page,
  server,
}) => {
  const session = await signedIn(page, server);
  await server.db.updateTable('tokens').set({ accessExpiresAt: 0 }).execute();
  await page.goto('/log');
  await expectSynced(page);

  await server.db.deleteFrom('tokens').execute();
  await logLoad(page, '180');
  await expect(shown(page, 'Sign in again to sync')).toBeVisible();
  await page.reload();
  await expect(shown(page, '180 gal')).toBeVisible();
  await signInThroughPopUp(page, session.email);
  await expectSynced(page);
  expect(await loadsOnServer(server, session)).toMatchObject([{ gallons: 180 }]);
});

test('the owner removes a lost phone, changes the password, downloads the data and deletes the account', async ({
  page,
  server,
}) => {
  const session = await signedIn(page, server);
  const { email } = session;
  await signIn(server.url, { email, deviceName: 'Lost phone' });
  await seedRecords(server, session.accountId, [aSupplier(), aLoad()]);
  await leaveTraces(page, server, session);
  await page.goto('/account');

  await press(page, /^Devices/);
  await expect(shown(page, 'This device')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Remove Lost phone');
  await press(page, 'Remove');
  await expect(page.getByRole('button', { name: 'Remove Lost phone' })).toBeHidden();
  expect(await server.db.selectFrom('devices').select('id').execute()).toEqual([{ id: session.deviceId }]);
  await page.goBack();

  await press(page, 'Change password');
  await field(page, 'Current password').fill('a wrong guess');
  await field(page, 'New password').fill('buds are breaking');
  await press(page, 'Save password');
  await expect(shown(page, 'That is not your password. 4 attempts left.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await press(page, 'Save password');
  await expect(field(page, 'New password')).toBeHidden();

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, /^Download all my data/)]);
  const files = unzipSync(fs.readFileSync(await download.path()));
  expect(strFromU8(files['records.json'])).toContain('Ash Run');
  expect(Object.keys(files).join()).toContain('files/terrain/');
  expect(strFromU8(files['sites.json'])).toContain('Home woods');
  expect(strFromU8(files['feedback.json'])).toContain('Count totes for me.');
  expect(await storedKeys(page, session)).not.toEqual([]);

  await press(page, /^Delete account/);
  await field(page, 'Your password').fill('buds are breaking');
  await expectAccessible(page);
  await press(page, 'Delete everything');
  await expect(shown(page, 'Account deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create a free account' })).toBeVisible();
  expect(await storedKeys(page, session)).toEqual([]);
  expect(await keysHolding(page, '_api_terrain/')).toEqual([]);
  expect(fs.readdirSync(`${server.config.dataDir}/accounts`)).toEqual([]);
  expect(await server.db.selectFrom('accounts').select('id').execute()).toEqual([]);
});
