import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Waits until the open app has stored itself, then cuts the connection. Reloads and deep links still work. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 120_000 });
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Text on the screen that is showing. Screens underneath stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const expectSynced = (page: Page) =>
  expect(page.getByRole('button', { name: 'Sync: up to date' })).toBeVisible();

/** Fails on any serious or critical axe-core finding on the screen that is showing. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`),
  ).toEqual([]);
}
