import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  type SecureStoreOptions,
} from 'expo-secure-store';

import type { SecretStore } from './SecretStore';

/** Keeps the secrets out of backups that another iPhone could restore. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecretStore: SecretStore = {
  getSecret: (key) => getItemAsync(key, OPTIONS),
  setSecret: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};
