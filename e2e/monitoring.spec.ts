import fs from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { inChunks } from '@sugarhouse/backend/db/chunks';
import { ingest } from '@sugarhouse/backend/monitoring/ingest';
import { publish } from '@sugarhouse/backend/monitoring/publication';
import { makeSite, postReadings } from '@sugarhouse/backend/monitoring/testing';
import {
  AFTER_TANK_LOG,
  hasTankLog,
  LOGGED_TANKS,
  readTankLog,
  REAL_DATA,
} from '@sugarhouse/backend/monitoring/testTankLog';
import { WEB_DIR } from '@sugarhouse/backend/paths';
import { convert } from '@sugarhouse/backend/terrain/convert';
import { Intake } from '@sugarhouse/backend/terrain/intake';
import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import { recordsOf } from '@sugarhouse/core/maps/document';
import { readMapFile } from '@sugarhouse/core/maps/files/readMapFile';
import { newLine, newMap, newPin } from '@sugarhouse/core/maps/makers';
import { DAY_MS, MINUTE_MS } from '@sugarhouse/core/monitoring/time';
import { seedRecords, signedIn } from './support/account';
import { expectAccessible, field, goOffline, openTab, press, shown } from './support/app';
import { test as base, expect } from './support/test';

const test = base.extend<{ serverClock: { now: number } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  serverClock: ({}, use) => use({ now: Date.UTC(2026, 2, 20, 18) }),
  server: async ({ serverClock }, use) => {
    const server = await startStandIn({ webDir: WEB_DIR, now: () => serverClock.now });
    await use(server);
    await server.close();
  },
});

const open = (page: Page, name: RegExp) => page.getByRole('button', { name }).first().click();
const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();

/** A headless browser shows no notifications, so this records them. */
const recordNotifications = (page: Page) =>
  page.addInitScript(() => {
    window.raised = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, options) {
        window.raised.push(Object.assign(this, { title, ...options }));
      }
      close() {}
    };
  });
const raised = (page: Page) =>
  page.evaluate(() => window.raised.map(({ title, body }) => `${title}. ${body}`));

/** Winds the page's timers on until its own polling has made `check` true. */
const afterPolling = (page: Page, check: () => Promise<unknown>) =>
  expect(async () => {
    await page.clock.fastForward(15_000);
    await check();
  }).toPass({ timeout: 90_000 });
const SOON = { timeout: 2000 };

test('acceptance 10: a reading of 18 notifies each device once, 17 sends nothing, and 30 minutes on it alerts again', async ({
  page,
  server,
  serverClock,
  newDevice,
}) => {
  test.slow();
  await recordNotifications(page);
  await page.clock.install();
  const { accountId, email } = await signedIn(page, server);
  const site = await makeSite(server, accountId);
  const post = (north: number) =>
    postReadings(
      server.url,
      site.key,
      Object.entries({ pump: 25, north, tank: 40, air: 41 }).map(([sensor, value]) => ({
        sensor,
        at: serverClock.now,
        value,
      })),
    );
  await post(24);

  await page.goto('/monitor');
  await expect(page.getByTestId('site-card').first()).toContainText(
    /Home woods.*25\.0 inHg.*just now.*Every line is tight/,
  );
  await expectAccessible(page);
  await open(page, /^Home woods/i);
  await press(page, 'Alert settings');
  await expect(shown(page, /closed phone app hears only when the system lets it check/)).toBeVisible();
  await press(page, 'Turn on notifications');
  await press(page, 'Add a rule');
  await open(page, /^Sensor: /);
  await choose(page, 'North line');
  await field(page, 'Threshold').fill('200');
  await press(page, 'Save rule');
  await expect(shown(page, 'Enter 0 inHg to 30 inHg.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Threshold').fill('20');
  await press(page, 'Save rule');
  await expect(page.getByRole('switch', { name: 'North line' })).toContainText('Vacuum below 20 inHg');
  await expectAccessible(page);

  serverClock.now += MINUTE_MS;
  await post(18);
  await afterPolling(page, () => expect.poll(() => raised(page), SOON).toHaveLength(1));
  expect(await raised(page)).toEqual([
    'North line: 18.0 inHg. Vacuum below 20 inHg at Home woods. Fri, Mar 20 · 2:01 PM',
  ]);
  await expect(page.getByTestId('fired-alert')).toContainText('North line at 18.0 inHg');
  await page.evaluate(() => window.raised[0].onclick());
  const chart = page.getByTestId('chart-vacuum').filter({ visible: true });
  await expect(chart).toContainText(/North line.*18\.0 inHg/);

  // A device with no leave to notify is told inside the app.
  const second = await newDevice();
  await signedIn(second, server, { email });
  await second.goto('/calculators');
  await expect(second.getByTestId('toast')).toContainText('North line: 18.0 inHg');

  serverClock.now += 5 * MINUTE_MS;
  await post(17);
  await afterPolling(page, () => expect(chart).toContainText('17.0 inHg', SOON));
  serverClock.now += 16 * MINUTE_MS;
  await afterPolling(page, () => expect(chart).toContainText('Stale · 16 min ago', SOON));
  expect(await raised(page)).toHaveLength(1);

  serverClock.now += 9 * MINUTE_MS;
  await post(16);
  await afterPolling(page, () => expect.poll(() => raised(page), SOON).toHaveLength(2));
  expect((await raised(page))[1]).toContain('16.0 inHg');
});

test('an owner ties sensors to a map, and still sees the last known readings with no signal', async ({
  page,
  server,
  serverClock,
}) => {
  serverClock.now = Date.now();
  const { accountId } = await signedIn(page, server);
  const site = await makeSite(server, accountId);
  await seedRecords(server, accountId, [
    newMap({ id: 'woods', name: 'Woods' }),
    newLine({
      id: 'ridge',
      mapId: 'woods',
      name: 'Ridge',
      points: [
        [44.5, -72.8, null],
        [44.502, -72.801, null],
      ],
    }),
    newPin({ id: 'pin', mapId: 'woods', name: 'Steel tank', type: 'tank', lat: 44.5, lon: -72.799 }),
  ]);
  const at = serverClock.now - 5 * MINUTE_MS;
  await postReadings(server.url, site.key, [
    { sensor: 'north', at, value: 23.4 },
    { sensor: 'tank', at, value: 62 },
  ]);

  await page.goto(`/monitor/own/${site.id}`);
  await press(page, 'Site setup');
  for (const [label, choice] of [
    ['Map', 'Woods'],
    ['North line', 'Ridge'],
    ['Main tank', 'Steel tank'],
  ]) {
    await open(page, new RegExp(`^${label}: `));
    await choose(page, choice);
    await expect(page.getByRole('button', { name: `${label}: ${choice}` })).toBeVisible();
  }
  await expectAccessible(page);
  await press(page, 'Back');
  await choose(page, 'Map');
  await expect(shown(page, /^23\.4$/)).toBeVisible();
  await expect(shown(page, '62 %')).toBeVisible();

  server.faults.status = 503;
  await page.reload();
  await expect(shown(page, /This is the last that was heard/)).toBeVisible();
  await goOffline(page);
  await page.clock.setSystemTime(at + 3 * 60 * MINUTE_MS);
  await page.reload();
  await expect(page.getByTestId('line-row')).toContainText(/North line.*23\.4 inHg.*Stale · 3 h ago/);
  await choose(page, 'Map');
  await expect(shown(page, 'North line stale')).toBeVisible();
});

test('field case 23: a guest explores a published site made from real lidar and a real tank log, gaps and all', async ({
  page: owner,
  server,
  serverClock,
  newDevice,
}) => {
  test.skip(!hasTankLog, 'The real data is not here.');
  test.slow();
  serverClock.now = AFTER_TANK_LOG + 200 * DAY_MS;
  const { accountId, email } = await signedIn(owner, server);
  const site = await makeSite(server, accountId, { name: 'Tamarack farm', sensors: LOGGED_TANKS });
  for (const readings of inChunks(readTankLog())) await ingest(server, site.key, { readings });
  const intake = new Intake(server, accountId, 'lidar.tif');
  await intake.begin();
  await intake.read(convert, path.join(REAL_DATA, 'terrain/hubbard-brook-ws3-1m.tif'));
  const layout = fs.readFileSync(path.join(REAL_DATA, 'terrain/suggested-layout.geojson'));
  const { document } = readMapFile(layout, 'Tamarack.geojson', () => crypto.randomUUID());
  const tank = newPin({
    id: 'tank',
    mapId: document.map.id,
    type: 'tank',
    lat: 43.9553,
    lon: -71.7221,
    note: 'Key under the mat',
  });
  await seedRecords(server, accountId, [...recordsOf(document), tank]);

  await owner.goto(`/monitor/own/${site.id}/setup`);
  await open(owner, /^Map: /);
  await choose(owner, 'Tamarack');
  await open(owner, /^Brookside: /);
  await choose(owner, /Tank pin/);
  await press(owner, 'Offer this site');
  await field(owner, 'Name that guests see').fill('A White Mountains hillside');
  await expectAccessible(owner);
  await press(owner, 'I consent');
  await expect(shown(owner, /You have consented/)).toBeVisible();
  await publish(server.db, site);

  const guest = await newDevice({ timezoneId: 'UTC' });
  const heard: Promise<string>[] = [];
  guest.on(
    'response',
    (reply) => /\/api\/(?!.*tiles)/.test(reply.url()) && heard.push(reply.text().catch(() => '')),
  );
  await guest.goto('/');
  await openTab(guest, 'Monitor');
  await expect(guest.getByTestId('site-card')).toHaveText([
    /A White Mountains hillside.*Real sugarbush.*2025 season/,
    /Demo sugarbush/,
  ]);
  await expectAccessible(guest);

  await open(guest, /^Explore these woods/);
  await expect(shown(guest, /^56\.\d acres/)).toBeVisible();
  const terrain = guest.locator('canvas[data-terrain=shown]').filter({ visible: true }).first();
  await expect(terrain).toBeVisible();
  await expectAccessible(guest);
  await press(guest, 'Open the map');
  await expect(terrain).toBeVisible();
  await expect(guest.getByRole('button', { name: 'Draw line' })).toHaveCount(0);
  await press(guest, 'Back');

  await press(guest, 'Replay its last season');
  await expect(guest.getByTestId('timeline-time')).toHaveText('Tue, Apr 8 · 10:00 PM');
  await expect(guest.getByRole('button', { name: /Alert settings|Site setup/ })).toHaveCount(0);
  await choose(guest, 'Map');
  await expect(terrain).toBeVisible();
  await expect(shown(guest, /^\d+ %$/)).toBeVisible();
  await choose(guest, 'Moments');
  await open(guest, /^Tank 1 goes silent/);
  await expect(guest.getByTestId('guide-note')).toContainText('Nothing came from it for 18 days');
  await expect(guest.getByTestId('chart-tankLevel')).toContainText(/Tank 1.*Stale/);
  await expectAccessible(guest);
  await guest.getByRole('slider').press('PageUp');
  await choose(guest, 'Season');
  for (const key of ['PageUp', 'PageUp']) await guest.getByRole('slider').press(key);
  await choose(guest, 'Day');
  await expect(guest.getByTestId('chart-tankLevel')).toContainText(
    /Stale · 12 days ago.*No readings in this stretch/,
  );
  expect((await Promise.all(heard)).join()).not.toMatch(
    new RegExp(`Tamarack|Brookside|Key under|${email}|${accountId}`),
  );

  await press(owner, 'Withdraw my consent');
  await expect(shown(owner, /This site is private/)).toBeVisible();
  await guest.reload();
  await expect(shown(guest, 'This site is not here')).toBeVisible();
});
