import type { Page } from '@playwright/test';
import { PLANNER_CLIENT_ID } from '@sugarhouse/core/accounts/oauth';
import { SAMPLE_MAP_ID } from '@sugarhouse/core/sample/identity';
import { field } from '../../e2e/support/app';
import { mapDrawn, type onStage } from './stage';

interface Screenshot {
  /** A phone, unless this is set. */
  device?: Parameters<typeof onStage>[0];
  /** Of the saved picture. */
  width?: number;
  /** Leaves the page as the README shows it. */
  open: (page: Page) => Promise<unknown>;
}

export const SCREENSHOTS: Record<string, Screenshot> = {
  log: { open: (page) => page.getByTestId('log-home').waitFor() },
  map: {
    async open(page) {
      await page.goto(`/maps/${SAMPLE_MAP_ID}`);
      await mapDrawn(page);
    },
  },
  materials: {
    async open(page) {
      await page.goto(`/maps/${SAMPLE_MAP_ID}/materials`);
      await page.getByTestId('bom-total').waitFor();
    },
  },
  calculator: {
    async open(page) {
      await page.goto('/calculators/sapToSyrup');
      await field(page, 'Sap sugar').fill('2.5');
      await field(page, 'Sap volume').fill('500');
      await page.getByRole('radio', { name: '66.9 Brix' }).click();
    },
  },
  monitor: {
    async open(page) {
      await page.goto('/monitor/sample/sample-site');
      await page.getByRole('slider').locator('canvas').waitFor();
    },
  },
  planner: {
    device: { clientId: PLANNER_CLIENT_ID, viewport: { width: 1440, height: 860 }, hasTouch: false },
    width: 1600,
    async open(page) {
      await page.goto(`/planner/maps/${SAMPLE_MAP_ID}`);
      await mapDrawn(page);
    },
  },
};
