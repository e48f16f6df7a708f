import type { Page } from '@playwright/test';
import { openSignInPage, submitSignInPage } from './support/account';
import { expectAccessible, expectSynced, field, openTab, press, shown } from './support/app';
import { choose, part } from './support/log';
import { figure, scaleBar, tapMap } from './support/map';
import { expect, test } from './support/test';

test.use({ viewport: { width: 360, height: 640 } });

/** Words that are cut short, run off the screen, or are broken in the middle. */
const brokenWords = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto]')].flatMap((element) => {
      if (!element.checkVisibility() || element.closest('[data-testid=label]')) return [];
      const text = element.firstChild;
      if (!(text instanceof Text) || text.data.includes('@')) return [];
      const isBroken = [...text.data.matchAll(/[\w$.,]+/g)].some((word) => {
        const range = new Range();
        range.setStart(text, word.index);
        range.setEnd(text, word.index + word[0].length);
        const boxes = [...range.getClientRects()];
        return boxes.length > 1 || boxes.some(({ left, right }) => left < -1 || right > innerWidth + 1);
      });
      return isBroken || element.scrollWidth > element.clientWidth + 1 ? [text.data] : [];
    }),
  );

async function inspect(page: Page) {
  expect.soft(await brokenWords(page)).toEqual([]);
  await expectAccessible(page);
}

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function see(page: Page, testId: string, text: string | RegExp) {
  await expect(part(page, testId).first()).toContainText(text);
  await inspect(page);
}

async function createAccount(page: Page) {
  await page.goto('/');
  await see(page, 'map-list', 'No maps yet');
  await openTab(page, 'Log');
  await expect(shown(page, 'Sign in to keep your log')).toBeVisible();
  await inspect(page);
  await submitSignInPage(await openSignInPage(page, 'Create a free account'), 'office@example.com');
  await expectSynced(page);
  await inspect(page);
  await openTab(page, 'More');
  await press(page, /^Account/);
  await choose(page, 'Metric');
  await inspect(page);
  await press(page, 'Back');
}

async function buySap(page: Page) {
  await openTab(page, 'Log');
  await press(page, 'Suppliers');
  await press(page, 'New supplier');
  await fill(page, { Name: 'Ferme du Grand Ruisseau', Rate: '0,04' });
  await choose(page, /Brix/);
  await inspect(page);
  await press(page, 'Save supplier');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto('/log');

  await press(page, '+ Load');
  await press(page, /^Supplier: /);
  await inspect(page);
  await choose(page, /^Ferme/);
  await fill(page, { Litres: '10000', Brix: '2,5' });
  await see(page, 'form-result', '$1,000.00');
  await press(page, 'Save');
  await see(page, 'load-row', '10,000 L');
  await press(page, /^Send receipt/);
  await see(page, 'receipt', /10,000 L.*\$1,000\.00/s);
  await press(page, 'Back');
}

async function settleUp(page: Page) {
  await press(page, 'Suppliers');
  await see(page, 'total-owed', '$1,000.00');
  await press(page, /^Ferme/);
  await press(page, 'Add payment');
  await fill(page, { Amount: '400' });
  await choose(page, 'Cash');
  await see(page, 'form-result', '$600.00 owed');
  await press(page, 'Save');
  await see(page, 'supplier-balance', '$600.00');
  await press(page, 'Statement');
  await see(page, 'statement', '10,000 L');
  await press(page, 'Print');
  await expect(page.locator('iframe')).toHaveAttribute('srcdoc', /Grand Ruisseau.*10,000 L.*\$600\.00/s);
}

async function packBarrel(page: Page) {
  await page.goto('/log');
  await press(page, 'Barrels');
  await press(page, 'Pack a barrel');
  await fill(page, {
    'Tare (empty)': '19',
    'Gross (full)': '220',
    Density: '66,9',
    'Color (optional)': '62',
  });
  await see(page, 'net-weight', '201 kg');
  await press(page, 'Save barrel');
  await see(page, 'label', /2026-001.*201 kg/);
  await press(page, 'Back');
  await see(page, 'barrel-row', '2026-001');
  await part(page, 'barrel-row').click();
  await see(page, 'barrel-trace', '10,000 L');

  await page.goto('/stats');
  await press(page, /Set the tap count/);
  await fill(page, { 'Tap count': '200' });
  await press(page, 'Save');
  await see(page, 'stat-per-tap', '0.76');
}

async function calculate(page: Page) {
  await page.goto('/calculators');
  await expect(shown(page, 'Sap to syrup')).toBeVisible();
  await inspect(page);
  await press(page, /^Sap to syrup/);
  await fill(page, { 'Sap sugar': '2,5', 'Sap volume': '10000' });
  await see(page, 'details', /\d L/);
  await press(page, 'Back');
}

async function planLine(page: Page) {
  await openTab(page, 'Map');
  await fill(page, { 'Town or coordinates': 'plessisville' });
  await page.getByText('Plessisville', { exact: true }).first().click();
  await press(page, 'Start a map here');
  await press(page, 'Start map');
  await expect(page.getByTestId('map-editor').filter({ has: scaleBar(page) })).toBeVisible();
  await inspect(page);
  await press(page, 'Pin');
  await tapMap(page, [200, 200]);
  await choose(page, 'Tank');
  await inspect(page);
  await press(page, 'Save');
  await press(page, 'Draw line');
  await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
  await tapMap(page, [60, 160], [200, 200]);
  await inspect(page);
  await expect(page.getByRole('button', { name: 'Finish' })).toBeInViewport({ ratio: 1 });
  await press(page, 'Finish');
  await expect(figure(page, 'Length')).toContainText(/\d m$/);
  await inspect(page);
  await press(page, 'Edit line');
  await fill(page, { 'Taps on this line': '300' });
  await inspect(page);
  await press(page, 'Save');
  await press(page, 'Close sheet');
  await press(page, 'Materials');
  await expect(shown(page, '300 taps')).toBeVisible();
  await inspect(page);
}

test('a new producer’s day on a small phone, in metric and with text at twice its size', async ({ page }) => {
  test.slow();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.clock.setSystemTime('2026-03-20T15:00:00-04:00');
  for (const job of [createAccount, buySap, settleUp, packBarrel, calculate, planLine])
    await test.step(job.name, () => job(page));
});
