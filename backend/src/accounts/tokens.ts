import type { Database } from '../db/tables';
import { hashSecret } from './secrets';

export interface TokenHolder {
  accountId: string;
  deviceId: string;
}

/** Tokens expire by the system's clock, which is the one that the OAuth library stamps them with. */
export function findAccessToken(db: Database, token: string): Promise<TokenHolder | undefined> {
  return db
    .selectFrom('tokens')
    .select(['accountId', 'deviceId'])
    .where('accessHash', '=', hashSecret(token))
    .where('accessExpiresAt', '>', Date.now())
    .executeTakeFirst();
}

/** Whose token this is, of either kind and even when expired: enough to sign out with. */
export function findHolder(db: Database, token: string): Promise<TokenHolder | undefined> {
  const hash = hashSecret(token);
  return db
    .selectFrom('tokens')
    .select(['accountId', 'deviceId'])
    .where((row) => row.or([row('refreshHash', '=', hash), row('accessHash', '=', hash)]))
    .executeTakeFirst();
}
