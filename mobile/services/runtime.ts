import { Runtime } from '@sugarhouse/client/runtime';
import { randomUUID } from 'expo-crypto';
import { createSecrets } from './secrets';
import { SERVER_URL } from './serverUrl';
import { createStorage } from './storage';

const CLIENT_ID = 'sugarhouse-app';

/** Screens reach it through `useRuntime`. Only code that runs outside React imports it. */
export const runtime = new Runtime({
  baseUrl: SERVER_URL,
  clientId: CLIENT_ID,
  storage: createStorage(),
  secrets: createSecrets(CLIENT_ID),
  newId: randomUUID,
});
