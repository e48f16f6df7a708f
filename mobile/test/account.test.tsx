import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { RuntimeProvider } from '@sugarhouse/client/views/RuntimeProvider';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { currentOverlays } from '@/components/ui/overlays';
import { runtime } from '@/services/runtime';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_algorithm, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const SESSION = { accountId: 'account', email: 'ash@example.com', deviceId: 'phone', lotLetter: '' };
const PATIENCE = { timeout: 60_000 };
let tokenRequests;

beforeEach(() => {
  tokenRequests = [];
  fetch.mockImplementation(async (url, { body }) => {
    if (!url.endsWith('/api/oauth/token')) throw new TypeError('Network request failed');
    tokenRequests.push(Object.fromEntries(new URLSearchParams(body)));
    const reply = { access_token: 'secret-access', refresh_token: 'secret-refresh', session: SESSION };
    return { ok: true, text: async () => JSON.stringify(reply) };
  });
  render(
    <RuntimeProvider runtime={runtime}>
      <SignInPrompt title="Log" message="Needs an account." />
    </RuntimeProvider>,
  );
});
afterEach(() => act(() => runtime.signOut()));

const paramsOf = (url) => new URLSearchParams(url.split('?')[1]);

async function signInWith(answer) {
  openAuthSessionAsync
    .mockClear()
    .mockImplementation(async (url, redirectUri) => answer(paramsOf(url), redirectUri));
  fireEvent.press(screen.getByLabelText('Sign in'));
  await waitFor(() => expect(screen.queryByText(/Finish in the window/)).toBeNull(), PATIENCE);
  return paramsOf(openAuthSessionAsync.mock.lastCall[0]);
}

const approve = (params, redirectUri) => ({
  type: 'success',
  url: `${redirectUri}?code=abc&state=${params.get('state')}`,
});

test('a phone signs in with PKCE, keeps its tokens in the keychain alone, and is the same install next time', async () => {
  const asked = await signInWith(approve);
  expect(asked.get('redirect_uri')).toBe('sugarhouse://signed-in');
  const [exchange] = tokenRequests;
  expect(exchange).toMatchObject({
    client_id: 'sugarhouse-app',
    code: 'abc',
    redirect_uri: 'sugarhouse://signed-in',
  });
  expect(createHash('sha256').update(exchange.code_verifier).digest('base64url')).toBe(
    asked.get('code_challenge'),
  );
  expect(runtime.session).toEqual(SESSION);
  expect(await SecureStore.getItemAsync('sugarhouse-app.tokens')).toContain('secret-refresh');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'secret-',
  );

  await act(() => runtime.signOut());
  expect(await SecureStore.getItemAsync('sugarhouse-app.tokens')).toBeNull();
  await signInWith(approve);
  expect(tokenRequests.map(({ install_id }) => install_id)).toEqual([
    expect.any(String),
    exchange.install_id,
  ]);
});

test('closing the page, or an answer to another request, signs no one in', async () => {
  await signInWith(() => ({ type: 'cancel' }));
  await signInWith((_params, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=abc&state=other`,
  }));
  expect(currentOverlays().toast.message).toBe('Sign-in did not finish. Try again.');
  expect(tokenRequests).toEqual([]);
  expect(runtime.session).toBeNull();
});
