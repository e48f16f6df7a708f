import { Runtime } from '@sugarhouse/client/runtime';
import { APP_CLIENT_ID } from '@sugarhouse/core/accounts/oauth';
import { randomUUID } from 'expo-crypto';
import { createSecrets } from './secrets';
import { SERVER_URL } from './serverUrl';
import { createStorage } from './storage';

/** Screens reach it through `useRuntime`. Only code that runs outside React imports it. */
export const runtime = new Runtime({
  baseUrl: SERVER_URL,
  clientId: APP_CLIENT_ID,
  storage: createStorage(),
  secrets: createSecrets(APP_CLIENT_ID),
  newId: randomUUID,
});
