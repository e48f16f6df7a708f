import { createBrowserSecrets } from '@sugarhouse/client/browser/browserSecrets';
import { createBrowserStorage } from '@sugarhouse/client/browser/browserStorage';
import { Runtime } from '@sugarhouse/client/runtime';
import { createBrowserDevice } from '@sugarhouse/client/terrain/browserDevice';
import { PLANNER_CLIENT_ID } from '@sugarhouse/core/accounts/oauth';

/** Its tokens and records are its own, so the phone build in the same browser can sign in, out or clear itself freely. */
export const runtime = new Runtime({
  baseUrl: location.origin,
  clientId: PLANNER_CLIENT_ID,
  storage: createBrowserStorage(PLANNER_CLIENT_ID),
  secrets: createBrowserSecrets(PLANNER_CLIENT_ID),
  newId: () => crypto.randomUUID(),
});

export const terrainDevice = createBrowserDevice(`${PLANNER_CLIENT_ID}-terrain`);
