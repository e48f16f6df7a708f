import type { Runtime } from '../runtime';
import { browserDevice } from '../terrain/browserDevice';

/** Erases what a device keeps outside its storage. */
export type EraseFiles = () => Promise<void>;

export const eraseBrowserFiles: EraseFiles = () => browserDevice.cache.clear();

/** All terrain goes, not only the account's own: tiles name no owner, and those that were viewed show where its woods are. */
export function eraseFromDevice(
  runtime: Runtime,
  accountId: string,
  eraseFiles = eraseBrowserFiles,
): Promise<void> {
  return runtime.eraseAccount(accountId).finally(eraseFiles);
}
