import type { SecretStore } from '../session/sessionKeeper';

/** Browsers have no keychain. The app and the planner each keep their own tokens, as they are separate devices to the server. */
export function createBrowserSecrets(clientId: string): SecretStore {
  const key = `${clientId}/tokens`;
  return {
    read: async () => localStorage.getItem(key),
    write: async (value) =>
      value === null ? localStorage.removeItem(key) : localStorage.setItem(key, value),
    onOutsideChange: (listener) =>
      window.addEventListener('storage', (event) => event.key === key && listener()),
  };
}
