import type { SecretStore } from '@sugarhouse/client/session/sessionKeeper';
import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, for background alerts, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecrets(clientId: string): SecretStore {
  const key = `${clientId}.tokens`;
  return {
    read: () => SecureStore.getItemAsync(key, OPTIONS),
    write: (value) =>
      value === null
        ? SecureStore.deleteItemAsync(key, OPTIONS)
        : SecureStore.setItemAsync(key, value, OPTIONS),
  };
}
