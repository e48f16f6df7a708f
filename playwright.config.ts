import os from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/phone';
import { browserLaunchOptions } from './scripts/browser.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  workers: Number(process.env.WORKERS ?? Math.max(1, os.availableParallelism() - 1)),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    actionTimeout: 30_000,
    launchOptions: browserLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
