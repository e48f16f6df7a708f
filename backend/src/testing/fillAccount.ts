import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { TokenReply } from '@sugarhouse/core/accounts/oauth';
import { aLoad, aPayment, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import type { SyncedRecord } from '@sugarhouse/core/records/record';
import { START_POSITION } from '@sugarhouse/core/sync/protocol';
import { accountFolder } from '../accounts/accountFolder';
import { authorizeUrl, bearerOf, postForm, signUp, TEST_PASSWORD } from './signUp';
import type { StandIn } from './standIn';

/** In every piece of text that a filled account holds, so a leak of any of it can be seen. */
export const PRIVATE_TEXT = 'Private Hollow';

export interface FilledAccount {
  tokens: TokenReply;
  /** Every id that names something of the account. Knowing one must give a stranger nothing. */
  ids: string[];
  /** Addresses that open without signing in, until the account is deleted. */
  links: string[];
}

const VERSION = { updatedAt: 1, rev: 'a', deleted: false };
const RECORDS: SyncedRecord[] = [
  aSupplier({ name: PRIVATE_TEXT }),
  aLoad({ id: 'load', note: PRIVATE_TEXT }),
  aPayment({ id: 'payment', method: PRIVATE_TEXT }),
  { ...VERSION, kind: 'map', id: 'map', name: PRIVATE_TEXT, center: null, terrain: 'server' },
];

/** Signs up and uses every feature, so that the account has a row in each table and a file on disk. */
export async function fillAccount(server: StandIn): Promise<FilledAccount> {
  const tokens = await signUp(server.url, { deviceName: PRIVATE_TEXT });
  const { accountId, deviceId, email } = tokens.session;

  async function call<Reply>(method: string, route: string, body: object = {}): Promise<Reply> {
    const reply = await fetch(server.url + route, {
      method,
      headers: { ...bearerOf(tokens), 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${method} ${route} answered ${reply.status}: ${await reply.text()}`);
    return (await reply.json()) as Reply;
  }
  const push = (records: SyncedRecord[]): Promise<unknown> =>
    call('POST', '/api/sync', { accountId, position: START_POSITION, limit: 1, push: records });

  await push(RECORDS);
  await push([aLoad({ id: 'load', note: PRIVATE_TEXT, gallons: 250, updatedAt: Date.now(), rev: 'b' })]);
  // A sign-in left halfway keeps its code.
  await postForm(authorizeUrl(server.url, 'unused'), { email, password: TEST_PASSWORD });

  const statement = await call<{ path: string }>('POST', `/api/suppliers/${aSupplier().id}/statement-link`);
  const terrainId = randomUUID();
  await server.db
    .insertInto('terrainFiles')
    .values({ id: terrainId, accountId, name: PRIVATE_TEXT, status: 'failed', progress: 0, updatedAt: 1 })
    .execute();

  const folder = path.join(accountFolder(server.config, accountId), 'uploads');
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path.join(folder, 'note.txt'), PRIVATE_TEXT);

  return {
    tokens,
    ids: [accountId, deviceId, terrainId, ...RECORDS.map(({ id }) => id)],
    links: [server.url + statement.path],
  };
}
