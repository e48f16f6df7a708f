import { finishSignIn } from '@sugarhouse/client/session/finishSignIn';
import { useIsOnline, useRuntime } from '@sugarhouse/client/state/hooks';
import { APP_CLIENT_ID, OAUTH_PATHS } from '@sugarhouse/core/accounts/oauth';
import { AuthRequest } from 'expo-auth-session';
import { showToast } from '@/components/ui/overlays';
import { DEVICE_NAME, REDIRECT_URI } from '@/services/thisDevice';
import { useAction } from './useAction';

interface SignIn {
  signIn: () => void;
  createAccount: () => void;
  /** The sign-in page is open. */
  isBusy: boolean;
}

function explainBlockedPopUp(error: { code?: string }): never {
  if (error.code !== 'ERR_WEB_BROWSER_BLOCKED') throw error;
  throw new Error('The browser blocked the sign-in window. Allow pop-ups for this site and try again.');
}

/** Opens the server's sign-in page over the app. The password is typed there, and the app never sees it. */
export function useSignIn(): SignIn {
  const runtime = useRuntime();
  const isOnline = useIsOnline();

  const { run, isBusy } = useAction(async (mode: 'sign-in' | 'create') => {
    if (!isOnline) throw new Error('Signing in needs signal. After that, the log works without it.');
    const request = new AuthRequest({
      clientId: APP_CLIENT_ID,
      redirectUri: REDIRECT_URI,
      extraParams: { mode, login_hint: runtime.session?.email ?? '' },
    });
    const result = await request
      .promptAsync(
        { authorizationEndpoint: runtime.api.baseUrl + OAUTH_PATHS.authorize },
        // The page sets no cookie, so iOS need not ask to share Safari's.
        { preferEphemeralSession: true },
      )
      .catch(explainBlockedPopUp);
    if (result.type === 'locked')
      throw new Error('The sign-in window is open already. Finish there, or close it.');
    if (result.type === 'error') throw new Error('Sign-in did not finish. Try again.');
    if (result.type !== 'success') return;

    await finishSignIn(runtime, {
      code: result.params.code ?? '',
      codeVerifier: request.codeVerifier ?? '',
      redirectUri: REDIRECT_URI,
      deviceName: DEVICE_NAME,
    });
    showToast({ message: 'Signed in' });
  });

  return { signIn: () => run('sign-in'), createAccount: () => run('create'), isBusy };
}
