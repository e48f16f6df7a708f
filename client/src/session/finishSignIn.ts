import type { TokenReply } from '@sugarhouse/core/accounts/oauth';
import type { Runtime } from '../runtime';

const INSTALL_ID = 'install-id';
const MAX_DEVICE_NAME_LENGTH = 80;

export interface AuthorizationResult {
  code: string;
  codeVerifier: string;
  redirectUri: string;
  /** How the account's list of devices names this one. */
  deviceName: string;
}

/** Kept beside the records, so it lasts exactly as long as anything this device has yet to upload. */
function installIdOf({ storage, newId }: Runtime): Promise<string> {
  return storage.exclusive(INSTALL_ID, async () => {
    const [stored] = await storage.read([INSTALL_ID]);
    if (stored) return stored;
    const made = newId();
    await storage.write([[INSTALL_ID, made]]);
    return made;
  });
}

/** Trades the sign-in page's code for tokens and opens the account on this device. */
export async function finishSignIn(runtime: Runtime, result: AuthorizationResult): Promise<void> {
  const reply = await runtime.keeper.postForm<TokenReply>('token', {
    grant_type: 'authorization_code',
    code: result.code,
    code_verifier: result.codeVerifier,
    redirect_uri: result.redirectUri,
    install_id: await installIdOf(runtime),
    device_name: result.deviceName.slice(0, MAX_DEVICE_NAME_LENGTH),
  });
  await runtime.signIn(reply);
}
