import type { Page } from '@playwright/test';
import { PLANNER_CLIENT_ID } from '@sugarhouse/core/accounts/oauth';
import { signedIn } from './account';
import { press } from './app';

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
