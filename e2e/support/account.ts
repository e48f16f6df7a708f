import type { Page } from '@playwright/test';
import type { Services } from '@sugarhouse/backend/http/routes';
import { Commit } from '@sugarhouse/backend/sync/commit';
import { signIn, signUp } from '@sugarhouse/backend/testing/signUp';
import { APP_CLIENT_ID, type ClientId, type TokenReply } from '@sugarhouse/core/accounts/oauth';
import type { Draft } from '@sugarhouse/core/records/record';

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
