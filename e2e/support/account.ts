import type { Page } from '@playwright/test';
import type { Services } from '@sugarhouse/backend/http/routes';
import { Commit } from '@sugarhouse/backend/sync/commit';
import { signIn, signUp, TEST_PASSWORD } from '@sugarhouse/backend/testing/signUp';
import { APP_CLIENT_ID, type ClientId, type TokenReply } from '@sugarhouse/core/accounts/oauth';
import type { Draft } from '@sugarhouse/core/records/record';
import { press } from './app';

/** Gives the page's browser the tokens of a real sign-in, without the pop-up. Open the app afterwards. */
export async function giveTokens(
  page: Page,
  serverUrl: string,
  reply: TokenReply,
  clientId: ClientId = APP_CLIENT_ID,
) {
  const tokens = {
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token,
    session: reply.session,
  };
  await page.goto(`${serverUrl}/api/health`);
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`${clientId}/tokens`, JSON.stringify(tokens)],
  );
}

/** Signs the browser in to a new account, or as a further device of the account with `email`. */
export async function signedIn(
  page: Page,
  server: { url: string },
  { email, clientId }: { email?: string; clientId?: ClientId } = {},
) {
  const reply = email
    ? await signIn(server.url, { email, clientId })
    : await signUp(server.url, { clientId });
  await giveTokens(page, server.url, reply, clientId);
  return reply.session;
}

/** Stores records on the server, as if another device had made them. */
export const seedRecords = (server: Services, accountId: string, drafts: readonly Draft[]) =>
  Commit.run(server.db, accountId, server.now(), (commit) => commit.save(drafts));

/** Presses a button that opens the sign-in page, and returns its pop-up. */
export async function openSignInPage(page: Page, button = 'Sign in') {
  const [popUp] = await Promise.all([page.waitForEvent('popup'), press(page, button)]);
  return popUp;
}

export async function submitSignInPage(popUp: Page, email: string, password = TEST_PASSWORD) {
  await popUp.getByLabel('Email').fill(email);
  await popUp.getByLabel('Password').fill(password);
  for (const repeat of await popUp.getByLabel('Type it again').all()) await repeat.fill(password);
  await popUp.getByRole('button').click();
}

/** Signs in as a user does, from a screen that shows a Sign in button. */
export async function signInThroughPopUp(page: Page, email: string, password?: string) {
  const popUp = await openSignInPage(page);
  await Promise.all([popUp.waitForEvent('close'), submitSignInPage(popUp, email, password)]);
  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor({ state: 'hidden' });
}
