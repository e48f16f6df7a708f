import type { Page } from '@playwright/test';
import { signedIn } from './support/account';
import { expectAccessible, expectSynced, goOffline, openTab, press, shown } from './support/app';
import { expect, test } from './support/test';

const SITE = '/monitor/sample/sample-site';
const SEASON_DAYS = 60;

const open = (page: Page, name: RegExp) => page.getByRole('button', { name }).first().click();
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const back = (page: Page) => press(page, 'Back');
const time = (page: Page) => page.getByTestId('timeline-time');

/** Drags the whole season's timeline to a number of days after 18 February. */
async function dragToDay(page: Page, day: number) {
  const canvas = page.getByRole('slider').locator('canvas');
  await canvas.hover();
  const { x, y, width } = (await canvas.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + (width * day) / SEASON_DAYS, y + 30, { steps: 4 });
  await page.mouse.up();
}

test('acceptance 9: a guest sees the demo site live on any date, with its alert settings disabled', async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date('2031-08-09T14:25:00-04:00'));
  await page.goto('/');
  await openTab(page, 'Monitor');
  await expect(page.getByTestId('site-card').last()).toContainText(
    /Demo sugarbush.*\d\d\.\d inHg.*Simulated.*replays March 27.*°F.*%/,
  );
  await expectAccessible(page);

  await open(page, /^Demo sugarbush/i);
  await expect(time(page)).toHaveText('Fri, Mar 27 · 2:25 PM');
  await expect(page.getByTestId('line-row')).toHaveCount(10);
  await expect(page.getByTestId('line-row').first()).toHaveText(
    /Long Bench.*inHg under the pump.*(min ago|just now)/,
  );
  await expectAccessible(page);

  await press(page, 'Alert settings');
  const alerts = page.getByTestId('alert-settings');
  await expect(alerts.getByRole('switch', { disabled: true })).toHaveCount(4);
  await expect(alerts.getByRole('switch', { disabled: false })).toHaveCount(0);
  await expectAccessible(page);
  await alerts.getByTestId('fired-alert').filter({ hasText: 'Mar 13' }).click();
  await expect(time(page)).toHaveText('Fri, Mar 13 · 1:20 PM');
  await expect(page.getByTestId('chart-vacuum')).toContainText(/Hemlock.*14\.6 inHg/);
});

test('acceptance 11: an offline guest finds the leak and walks the whole sample, and the Log tab still shows nothing', async ({
  page,
}) => {
  test.slow();
  await page.goto('/');
  await goOffline(page);
  await page.getByTestId('sample-offer').click();
  await expect(shown(page, '3,011 taps')).toBeVisible();
  await expectAccessible(page);

  await open(page, /^Find the leak/);
  await dragToDay(page, 13);
  await expect(page.getByTestId('guide-note')).toContainText('frozen');
  await dragToDay(page, 24.5);
  await expect(page.getByTestId('line-row').first()).toContainText(/Hemlock.*Likely leak/);
  await page.getByTestId('line-row').first().click();
  await expect(page.getByTestId('guide-note')).toContainText('You found it: Hemlock');
  await expect(shown(page, 'Hemlock 12.7')).toBeVisible();
  await expectAccessible(page);
  await back(page);

  const walks: [steps: RegExp[], expected: string | RegExp][] = [
    [[/^Alert rules/], 'Vacuum below 20 inHg'],
    [[/^Open the map/], /^6\.\d %$/],
    [[/^Bill of materials/], '1 problem'],
    [[/^Share code/], /^Hold it in view · frame 2 of \d$/],
    [[/Sap log/], 'Sap in 2026 · 72 loads'],
    [[/Suppliers/, /^Birch Hollow Farm/, /^Statement/], 'Sap sold to Demo sugarbush (simulated)'],
    [[/Barrels/, /2026-034/, /label/], 'Lot 2026-034'],
    [[/Stats/], 'Year comparison'],
  ];
  for (const [steps, expected] of walks) {
    for (const step of steps) {
      const here = page.url();
      await open(page, step);
      await expect(page).not.toHaveURL(here);
      await expect(shown(page, /Simulated/)).toBeVisible();
    }
    await expect(shown(page, expected)).toBeVisible();
    for (let step = 0; step < steps.length; step++) await back(page);
    await expect(page.getByTestId('sample-home')).toBeVisible();
  }

  await back(page);
  await expect(shown(page, 'No maps yet – start one.')).toBeVisible();
  await openTab(page, 'Log');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(shown(page, /Birch Hollow|\d gal/)).toHaveCount(0);
});

test('the timeline takes keys, plays, tours the moments and returns to Live', async ({ page }) => {
  await page.goto(`${SITE}?guide=moments`);
  await open(page, /^The pump stops/);
  await expect(page.getByTestId('site-screen').getByTestId('site-verdict')).toHaveText(
    'No vacuum at the pump',
  );
  await press(page, 'Next: A sensor goes quiet');
  await expect(page.getByTestId('chart-vacuum')).toContainText(/Top Notch.*Stale · 5 h ago/);
  await expectAccessible(page);

  const timeline = page.getByRole('slider', { name: 'Season timeline' });
  await timeline.press('ArrowLeft');
  await expect(timeline).toHaveAttribute('aria-valuetext', 'Sun, Apr 5 · 1:00 PM. No word from Top Notch');
  await choose(page, 'Day');
  await timeline.press('Home');
  await timeline.press('ArrowRight');
  await expect(time(page)).toHaveText('Wed, Feb 18 · 12:10 AM');

  await press(page, 'Play');
  await expect(time(page)).not.toHaveText(/Feb 18 · 12:\d\d AM/);
  await page.getByRole('switch', { name: 'Live' }).click();
  await expect(time(page)).toContainText('Mar 27');
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
});

test('only a copy of the map joins an account', async ({ page, server }) => {
  await signedIn(page, server);
  await page.goto('/sample');
  await press(page, 'Make my own copy');
  await expect(page.getByRole('heading', { name: 'Demo sugarbush copy' })).toBeVisible();
  await expect(shown(page, /Read-only/)).toHaveCount(0);

  await page.goto('/log');
  await expectSynced(page);
  const synced = () => server.db.selectFrom('records').select(['id', 'kind']).execute();
  await expect
    .poll(async () => new Set((await synced()).map(({ kind }) => kind)))
    .toEqual(new Set(['map', 'line', 'pin', 'area']));
  expect((await synced()).filter(({ id }) => id.startsWith('sample'))).toEqual([]);
});
