import type { TokenReply } from '@sugarhouse/core/accounts/oauth';
import { START_POSITION } from '@sugarhouse/core/sync/protocol';
import { DOMAIN_TESTING } from './domains';
import { PRIVATE_TEXT, type AccountUser, type Filled } from './domainTesting';
import { bearerOf, signUp } from './signUp';
import type { StandIn } from './standIn';

export interface FilledAccount extends Required<Filled> {
  tokens: TokenReply;
}

/** Signs up and uses every feature, so that the account has a row in each table and a file on disk. */
export async function fillAccount(server: StandIn): Promise<FilledAccount> {
  const tokens = await signUp(server.url, { deviceName: PRIVATE_TEXT });
  const { accountId } = tokens.session;

  async function call<Reply>(method: string, route: string, body: object = {}): Promise<Reply> {
    const reply = await fetch(server.url + route, {
      method,
      headers: { ...bearerOf(tokens), 'content-type': 'application/json' },
      body: method === 'GET' ? undefined : JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${method} ${route} answered ${reply.status}: ${await reply.text()}`);
    return (await reply.json()) as Reply;
  }
  const push: AccountUser['push'] = (records) =>
    call('POST', '/api/sync', { accountId, position: START_POSITION, limit: 1, push: records });

  const account: FilledAccount = { tokens, ids: [], links: [] };
  for (const { fill } of DOMAIN_TESTING) {
    const { ids = [], links = [] } = (await fill?.({ server, accountId, tokens, call, push })) ?? {};
    account.ids.push(...ids);
    account.links.push(...links.map((path) => server.url + path));
  }
  return account;
}
