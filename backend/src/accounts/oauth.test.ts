import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { authorizeUrl, bearerOf, postForm, signIn, signUp, TEST_PASSWORD } from '../testing/signUp';
import { startStandIn } from '../testing/standIn';
import { newSecret } from './secrets';
import { findAccessToken } from './tokens';

const DAY_MS = 86_400_000;
let server;
beforeAll(async () => {
  server = await startStandIn();
});
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const requestTokens = (fields) =>
  postForm(`${server.url}/api/oauth/token`, { client_id: 'sugarhouse-app', ...fields });
const refresh = ({ refresh_token }, fields = {}) =>
  requestTokens({ grant_type: 'refresh_token', refresh_token, ...fields });
const revoke = ({ refresh_token }, fields = {}) =>
  postForm(`${server.url}/api/oauth/revoke`, { token: refresh_token, ...fields });
const statusWith = async (tokens) =>
  (await fetch(`${server.url}/api/account/devices`, { headers: bearerOf(tokens) })).status;

describe('the code flow', () => {
  async function codeForPhone(email) {
    const code_verifier = newSecret();
    const redirect_uri = 'sugarhouse://signed-in';
    const form = await postForm(authorizeUrl(server.url, code_verifier, { redirect_uri, mode: 'create' }), {
      email,
      password: TEST_PASSWORD,
    });
    const location = form.headers.get('location');
    expect(location).toMatch(/^sugarhouse:\/\/signed-in\?code=\w+&state=test$/);
    const code = new URL(location).searchParams.get('code');
    return { grant_type: 'authorization_code', code, code_verifier, redirect_uri };
  }

  test('gives a phone its tokens and session, once', async () => {
    const exchange = await codeForPhone(' Ada@Example.com ');
    const reply = await requestTokens(exchange);
    expect(reply.headers.get('cache-control')).toBe('no-store');
    const tokens = await reply.json();
    expect(tokens).toEqual({
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      token_type: 'Bearer',
      expires_in: expect.any(Number),
      session: {
        accountId: expect.any(String),
        deviceId: expect.any(String),
        email: 'ada@example.com',
        lotLetter: '',
      },
    });
    expect(await findAccessToken(server.db, tokens.access_token)).toBeDefined();
    expect(await (await requestTokens(exchange)).json()).toMatchObject({ error: 'invalid_grant' });
  });

  test.each([
    ['verifier', { code_verifier: newSecret() }],
    ['client', { client_id: 'sugarhouse-planner' }],
    ['redirect', { redirect_uri: 'sugarhouse://other' }],
  ])('refuses a code with the wrong %s', async (name, change) => {
    expect((await requestTokens({ ...(await codeForPhone(`${name}@example.com`)), ...change })).status).toBe(
      400,
    );
  });

  test.each([
    { redirect_uri: 'https://example.com/signed-in' },
    { redirect_uri: 'sugarhouse://signed-in', client_id: 'sugarhouse-planner' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { response_type: 'token' },
  ])('shows no form and issues no code for %o', async (change) => {
    const url = authorizeUrl(server.url, newSecret(), { mode: 'create', ...change });
    const page = await fetch(url);
    expect(page.status).toBe(400);
    expect(await page.text()).not.toContain('<form');
    expect((await postForm(url, { email: 'no@example.com', password: TEST_PASSWORD })).status).toBe(400);
  });

  test('keeps typed text as text, and names each problem', async () => {
    const url = authorizeUrl(server.url, newSecret(), { mode: 'create' });
    const page = await (await postForm(url, { email: '"><b>', password: 'short', repeated: 'shirt' })).text();
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;"');
    expect(page).toContain('Enter an email address');
    expect(page).toContain('Use at least 8 characters.');
    expect(page).toContain('The two passwords differ.');
  });

  test('an address has one account', async () => {
    const { email } = (await signUp(server.url)).session;
    await expect(signUp(server.url, { email: email.toUpperCase() })).rejects.toThrow('409');
  });

  test('the database holds no password or token', async () => {
    const tokens = await signUp(server.url);
    const stored = JSON.stringify([
      await server.db.selectFrom('accounts').selectAll().execute(),
      await server.db.selectFrom('tokens').selectAll().execute(),
    ]);
    expect(stored).toContain('$argon2id$');
    for (const secret of [TEST_PASSWORD, tokens.access_token, tokens.refresh_token])
      expect(stored).not.toContain(secret);
  });
});

describe('refreshing', () => {
  test('survives a lost reply followed by months offline', async () => {
    const first = await signUp(server.url);
    server.faults.loseReply = true;
    await expect(refresh(first)).rejects.toThrow();
    server.faults.loseReply = false;
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 300 * DAY_MS });
    expect(await statusWith(first)).toBe(401);
    const second = await (await refresh(first)).json();
    expect(second.session).toEqual(first.session);
    expect(await statusWith(second)).toBe(200);
  });

  test('a token ends once its successor has been used', async () => {
    const first = await signUp(server.url);
    const second = await (await refresh(first)).json();
    expect((await refresh(second)).status).toBe(200);
    expect(await (await refresh(first)).json()).toMatchObject({ error: 'invalid_grant' });
  });

  test('signing out ends both tokens', async () => {
    const tokens = await signUp(server.url);
    expect((await revoke(tokens)).status).toBe(200);
    expect(await statusWith(tokens)).toBe(401);
    expect((await refresh(tokens)).status).toBe(400);
  });
});

describe('lot letters', () => {
  test('devices that sign in at once each get their own, and the planner none', async () => {
    const { email } = (await signUp(server.url, { clientId: 'sugarhouse-planner' })).session;
    const clients = ['sugarhouse-app', 'sugarhouse-app', 'sugarhouse-planner', 'sugarhouse-app'];
    const replies = await Promise.all(clients.map((clientId) => signIn(server.url, { email, clientId })));
    expect(replies.map(({ session }) => session.lotLetter).sort()).toEqual(['', 'B', 'C', null]);
  });

  test('a place is kept while records are pending, and freed when none are', async () => {
    const first = await signUp(server.url, { installId: 'first' });
    const { email } = first.session;
    await revoke(first);
    expect((await signIn(server.url, { email })).session.lotLetter).toBe('B');
    const back = await signIn(server.url, { email, installId: 'first' });
    expect(back.session).toEqual(first.session);
    await revoke(back, { free_place: 'true' });
    expect((await signIn(server.url, { email })).session.lotLetter).toBe('');
  });
});
