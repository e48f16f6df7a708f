import fs from 'node:fs/promises';
import type { Services } from '../http/routes';
import { accountFolder } from './accountFolder';

/** Every table of an account's rows cascades from `accounts`. */
export async function deleteAccount({ db, config }: Services, accountId: string): Promise<void> {
  await db.deleteFrom('accounts').where('id', '=', accountId).execute();
  await fs.rm(accountFolder(config, accountId), { recursive: true, force: true, maxRetries: 3 });
}
