import { describeBrowser } from '@sugarhouse/client/session/describeBrowser';
import { finishSignIn } from '@sugarhouse/client/session/finishSignIn';
import { OAUTH_PATHS, PLANNER_CLIENT_ID, WEB_REDIRECT_PATHS } from '@sugarhouse/core/accounts/oauth';
import { runtime } from './runtime';

const ATTEMPT = `${PLANNER_CLIENT_ID}/sign-in`;
const REDIRECT_URI = location.origin + WEB_REDIRECT_PATHS[PLANNER_CLIENT_ID];

interface Attempt {
  state: string;
  codeVerifier: string;
  returnTo: string;
}

const base64Url = (bytes: Uint8Array): string =>
  btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
const newSecret = (): string => base64Url(crypto.getRandomValues(new Uint8Array(32)));

/** Leaves for the server's sign-in page. The password is typed there, and the planner never sees it. */
export async function beginSignIn(mode: 'sign-in' | 'create', returnTo: string): Promise<void> {
  // Leaving for a server that is out of reach would end on the browser's error page.
  await runtime.api.get('/api/health');
  const attempt: Attempt = { state: newSecret(), codeVerifier: newSecret(), returnTo };
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(attempt.codeVerifier));
  sessionStorage.setItem(ATTEMPT, JSON.stringify(attempt));
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: PLANNER_CLIENT_ID,
    redirect_uri: REDIRECT_URI,
    state: attempt.state,
    code_challenge: base64Url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
    mode,
    login_hint: runtime.session?.email ?? '',
  });
  location.assign(`${OAUTH_PATHS.authorize}?${query}`);
}

/** Takes the sign-in page's answer, and gives the route that the user was on. */
export async function completeSignIn(answer: URLSearchParams): Promise<string> {
  const attempt: Attempt | null = JSON.parse(sessionStorage.getItem(ATTEMPT) ?? 'null');
  sessionStorage.removeItem(ATTEMPT);
  const code = answer.get('code');
  if (!code || attempt?.state !== answer.get('state')) throw new Error('Sign-in did not finish. Try again.');
  await finishSignIn(runtime, {
    code,
    codeVerifier: attempt.codeVerifier,
    redirectUri: REDIRECT_URI,
    deviceName: `Planner in ${describeBrowser(navigator.userAgent)}`,
  });
  return attempt.returnTo;
}
