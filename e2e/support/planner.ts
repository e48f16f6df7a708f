import type { Page } from '@playwright/test';
import { PLANNER_CLIENT_ID } from '@sugarhouse/core/accounts/oauth';
import { signedIn } from './account';

/** For `test.use` and `newDevice`. */
export const DESKTOP = { viewport: { width: 1440, height: 900 }, hasTouch: false };

/** Signs the planner in to a new account, or to the one with `email`. Open a page under /planner/ afterwards. */
export const plannerSignedIn = (page: Page, server: { url: string }, email?: string) =>
  signedIn(page, server, { email, clientId: PLANNER_CLIENT_ID });

export const follow = (page: Page, name: string) => page.getByRole('link', { name, exact: true }).click();
