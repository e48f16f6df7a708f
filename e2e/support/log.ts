import { expect, type Page } from '@playwright/test';
import { readRecords } from '@sugarhouse/backend/sync/records';
import type { StandIn } from '@sugarhouse/backend/testing/standIn';
import type { Draft } from '@sugarhouse/core/records/record';
import { seedRecords, signedIn } from './account';
import { expectSynced, field, press } from './app';

/** Opens the log of a new account that holds `records`, on the morning of 20 March 2026 in the browser. */
export async function openLog(page: Page, server: StandIn, records: readonly Draft[] = []) {
  const session = await signedIn(page, server);
  await seedRecords(server, session.accountId, records);
  await page.clock.setSystemTime('2026-03-20T09:00:00-04:00');
  await page.goto('/log');
  await expectSynced(page);
  return { ...session, storedLoads: () => readRecords(server.db, session.accountId, 'load') };
}

/** By test id, on the screen that is showing. */
export const part = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();

export async function chooseSeason(page: Page, year: number) {
  await press(page, /^Season: /);
  await choose(page, `${year} season`);
}

export async function addLoad(page: Page, gallons: string, brix: string, at?: string) {
  await press(page, '+ Load');
  await field(page, 'Gallons').fill(gallons);
  await field(page, 'Brix').fill(brix);
  if (at) await field(page, 'Date and time').fill(at);
  await press(page, 'Save');
  await expect(page.getByTestId('load-editor')).toHaveCount(0);
}
