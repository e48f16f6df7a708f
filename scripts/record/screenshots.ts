import type { Page } from '@playwright/test';
import { SAMPLE_MAP_ID } from '@sugarhouse/core/sample/identity';
import { field } from '../../e2e/support/app';
import { mapDrawn } from './stage';

/** Each leaves the page as the README shows it. */
export const PHONE_SCREENS: Record<string, (page: Page) => Promise<unknown>> = {
  async log(page) {
    await page.goto('/log');
    await page.getByRole('button', { name: 'Sync: up to date' }).waitFor();
  },
  async map(page) {
    await page.goto(`/maps/${SAMPLE_MAP_ID}`);
    await mapDrawn(page);
  },
  async materials(page) {
    await page.goto(`/maps/${SAMPLE_MAP_ID}/materials`);
    await page.getByTestId('bom-total').waitFor();
  },
  async calculator(page) {
    await page.goto('/calculators/sapToSyrup');
    await field(page, 'Sap sugar').fill('2.5');
    await page.getByRole('radio', { name: '66.9 Brix' }).click();
  },
  async monitor(page) {
    await page.goto('/monitor/sample/sample-site');
    await page.getByRole('slider').locator('canvas').waitFor();
    await mapDrawn(page);
  },
};
