import { randomUUID } from 'node:crypto';
import {
  APP_CLIENT_ID,
  OAUTH_PATHS,
  WEB_REDIRECT_PATHS,
  type ClientId,
  type TokenReply,
} from '@sugarhouse/core/accounts/oauth';
import { hashSecret, newSecret } from '../accounts/secrets';

export const TEST_PASSWORD = 'first run of march';

export interface SignInOptions {
  email?: string;
  password?: string;
  clientId?: ClientId;
  /** The same value again signs in as the same device. */
  installId?: string;
  deviceName?: string;
}

export const postForm = (
  url: string,
  fields: Record<string, string>,
  headers?: Record<string, string>,
): Promise<Response> =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), headers, redirect: 'manual' });

/** The address of the sign-in page, as an app holding `verifier` would open it. */
export function authorizeUrl(
  serverUrl: string,
  verifier: string,
  overrides: Record<string, string> & { client_id?: ClientId } = {},
): string {
  const clientId = overrides.client_id ?? APP_CLIENT_ID;
  return `${serverUrl}${OAUTH_PATHS.authorize}?${new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: serverUrl + WEB_REDIRECT_PATHS[clientId],
    state: 'test',
    code_challenge: hashSecret(verifier),
    code_challenge_method: 'S256',
    ...overrides,
  })}`;
}

async function authorize(serverUrl: string, mode: string, options: SignInOptions): Promise<TokenReply> {
  const {
    email = `${randomUUID()}@example.com`,
    password = TEST_PASSWORD,
    clientId = APP_CLIENT_ID,
  } = options;
  const verifier = newSecret();
  const form = await postForm(authorizeUrl(serverUrl, verifier, { client_id: clientId, mode }), {
    email,
    password,
  });
  await form.text();
  if (form.status !== 303) throw new Error(`The sign-in form answered ${form.status}.`);
  const reply = await postForm(serverUrl + OAUTH_PATHS.token, {
    grant_type: 'authorization_code',
    client_id: clientId,
    redirect_uri: serverUrl + WEB_REDIRECT_PATHS[clientId],
    code: new URL(form.headers.get('location') ?? '').searchParams.get('code') ?? '',
    code_verifier: verifier,
    install_id: options.installId ?? randomUUID(),
    device_name: options.deviceName ?? '',
  });
  if (!reply.ok) throw new Error(`The token endpoint answered ${reply.status}: ${await reply.text()}`);
  return (await reply.json()) as TokenReply;
}

/** Creates an account through the real form and token endpoint. */
export const signUp = (serverUrl: string, options: SignInOptions = {}): Promise<TokenReply> =>
  authorize(serverUrl, 'create', options);

/** Signs a further device in to an account. */
export const signIn = (serverUrl: string, options: SignInOptions & { email: string }): Promise<TokenReply> =>
  authorize(serverUrl, 'sign-in', options);

export const bearerOf = (tokens: TokenReply): { authorization: string } => ({
  authorization: `Bearer ${tokens.access_token}`,
});
