import path from 'node:path';
import type { Config } from '../config';

/** Holds all of an account's files, so that exporting and deleting it need know of nothing else. */
export const accountFolder = (config: Config, accountId: string): string =>
  path.join(config.dataDir, 'accounts', accountId);
