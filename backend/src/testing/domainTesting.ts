import type { TokenReply } from '@sugarhouse/core/accounts/oauth';
import type { SyncedRecord } from '@sugarhouse/core/records/record';
import type { StandIn } from './standIn';

/** In every piece of text that a filled account holds, so a leak of any of it can be seen. */
export const PRIVATE_TEXT = 'Private Hollow';

export interface AccountUser {
  server: StandIn;
  accountId: string;
  tokens: TokenReply;
  /** Calls a JSON route as the account, and throws unless it succeeds. */
  call: <Reply>(method: string, route: string, body?: object) => Promise<Reply>;
  push: (records: SyncedRecord[]) => Promise<unknown>;
}

export interface Filled {
  /** Every id that names something of the account. Knowing one must give a stranger nothing. */
  ids?: string[];
  /** Paths that open without signing in, until the account is deleted. */
  links?: string[];
}

/** What the tests that span the whole server need from one domain. */
export interface DomainTesting {
  /** Routes that take no bearer token, as `GET /api/things/{id}`. Listing one is a decision to let anyone call it. */
  publicRoutes?: string[];
  /** Gives the account a row in each of the domain's tables. It already has a supplier, a load and the map `map`. */
  fill?: (user: AccountUser) => Promise<Filled>;
}
