import { expect, type Page } from '@playwright/test';
import { PLANNER_CLIENT_ID } from '@sugarhouse/core/accounts/oauth';
import { signedIn } from './account';
import { expectAccessible, press } from './app';

/** For `test.use` and `newDevice`. */
export const DESKTOP = { viewport: { width: 1440, height: 900 }, hasTouch: false };

/** Signs the planner in to a new account, or to the one with `email`. Open a page under /planner/ afterwards. */
export const plannerSignedIn = (page: Page, server: { url: string }, email?: string) =>
  signedIn(page, server, { email, clientId: PLANNER_CLIENT_ID });

export const follow = (page: Page, name: string) => page.getByRole('link', { name, exact: true }).click();

export const choose = (page: Page, label: string, option: string) =>
  page.getByRole('combobox', { name: label, exact: true }).selectOption({ label: option });

export async function syncNow(page: Page) {
  await press(page, /^Sync:/);
  await press(page, 'Sync now');
  await press(page, 'Close');
}

/** Waits until the planner has stored itself, then cuts the connection. */
export async function plannerGoesOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.scriptURL.endsWith('/planner/sw.js'));
  await page.context().setOffline(true);
}

/** Fails on an axe-core finding, or a control under 48 px. A checkbox counts as its label, and Geoman's handles are for a mouse. */
export async function expectUsable(page: Page) {
  await expectAccessible(page);
  const small = await page
    .locator('a, button, input, select, textarea')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.flatMap((control) => {
        const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
        return Math.min(width, height) < 47.5
          ? [`${width} × ${height}: ${control.outerHTML.slice(0, 200)}`]
          : [];
      }),
    );
  expect(small).toEqual([]);
}
