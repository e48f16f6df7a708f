import { setTimeout as sleep } from 'node:timers/promises';
import { chromium, type BrowserContext } from '@playwright/test';
import { aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { delayOf, scaled } from '../faults/support/scale';
import { expectSynced, field, press, shown } from './support/app';
import { addLoad, openLog, part } from './support/log';
import { PHONE } from './support/phone';
import { expect, test, watchForFaults } from './support/test';

const KILLS = scaled(20, 2);
const MOST_LOADS_A_ROUND = 50;
const QUOTA_BYTES = 1_000_000;

test.use({ serviceWorkers: 'block' });

/** Chromium remembers how much room IndexedDB had, and asks again only for a write that would not have fitted. */
function writeBallast(bytes: number) {
  return new Promise((resolve) => {
    const opening = indexedDB.open('ballast');
    opening.onupgradeneeded = () => opening.result.createObjectStore('values');
    opening.onerror = () => resolve(opening.error?.name);
    opening.onsuccess = () => {
      const writing = opening.result.transaction('values', 'readwrite');
      writing.objectStore('values').put(
        new Uint8Array(bytes).map(() => Math.random() * 256),
        'ballast',
      );
      writing.oncomplete = writing.onabort = () => resolve(writing.error?.name);
    };
  });
}

/** Returns what kills the browser with all of its processes, as a phone does to free memory. */
async function killerOf(context: BrowserContext) {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser')!;
  // Playwright starts the browser as the leader of a process group.
  return () => Promise.all([context.waitForEvent('close'), process.kill(-id, 'SIGKILL')]);
}

test(`a browser killed ${KILLS} times during saves and sync loses and doubles nothing`, async ({
  server,
  launchOptions,
  pageFaults,
}, testInfo) => {
  test.setTimeout(testInfo.timeout + KILLS * 30_000);
  async function launch() {
    const options = { ...PHONE, ...launchOptions, baseURL: server.url, serviceWorkers: 'block' as const };
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options);
    watchForFaults(context, pageFaults);
    return { context, page: await context.newPage() };
  }
  const first = await launch();
  const { storedLoads } = await openLog(first.page, server, [aSupplier()]);
  await first.context.close();

  let typed = 0;
  const confirmed = [];
  for (let round = 1; round <= KILLS; round++) {
    // In every other round the server stores each push, and its answer never arrives.
    server.faults.loseReply = round % 2 === 1;
    const { context, page } = await launch();
    const kill = await killerOf(context);
    const logOne = () => addLoad(page, String(++typed), '2').then(() => confirmed.push(typed));
    await page.goto('/log');
    await logOne();
    const logging = (async () => {
      for (let load = 0; load < MOST_LOADS_A_ROUND; load++) await logOne();
    })();
    await Promise.all([expect(logging).rejects.toThrow(), sleep(delayOf(round, 1000)).then(kill)]);
  }

  server.faults.loseReply = false;
  const { context, page } = await launch();
  await page.goto('/log');
  await addLoad(page, String(++typed), '2');
  const storedGallons = async () => (await storedLoads()).map(({ gallons }) => gallons);
  await expect.poll(storedGallons).toEqual(expect.arrayContaining([...confirmed, typed]));
  await expectSynced(page);
  const gallons = await storedGallons();
  expect(new Set(gallons).size).toBe(gallons.length);
  await expect(part(page, 'season-summary')).toContainText(`${gallons.length} loads`);
  await context.close();
});

test('a browser past its storage quota says so, keeps the form, and saves once there is room', async ({
  page,
  server,
}) => {
  const session = await page.context().newCDPSession(page);
  const setQuota = (quotaSize?: number) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await page.goto('/api/health');
  await setQuota(QUOTA_BYTES);
  const { storedLoads } = await openLog(page, server, [aSupplier()]);
  server.faults.status = 503;
  await addLoad(page, '100', '2');

  await setQuota(1);
  expect(await page.evaluate(writeBallast, 2 * QUOTA_BYTES)).toBe('QuotaExceededError');
  await page.reload();
  await press(page, '+ Load');
  await field(page, 'Gallons').fill('200');
  await field(page, 'Brix').fill('2');
  await press(page, 'Save');
  await expect(shown(page, /Not saved: this device’s storage is full/)).toBeVisible();
  await expect(field(page, 'Gallons')).toHaveValue('200');

  await setQuota();
  server.faults.status = undefined;
  await press(page, 'Save');
  await expect(part(page, 'load-row')).toHaveCount(2);
  await expect
    .poll(async () => (await storedLoads()).map(({ gallons }) => gallons).sort())
    .toEqual([100, 200]);
});
