import type { KeyValueStore } from '@/platform/KeyValueStore';
import type { SecretStore } from '@/platform/secrets/SecretStore';

import { FakeKeyValueStore } from './FakeKeyValueStore';

const KEY_PREFIX = 'dev.secret.';

/** Applies expo-secure-store's key rule. */
function toStorageKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`key=${key} contains an unsupported character`);
  return KEY_PREFIX + key;
}

/** Keeps secrets unencrypted in `storage`. */
export class FakeSecretStore implements SecretStore {
  constructor(private readonly storage: KeyValueStore = new FakeKeyValueStore()) {}

  async getSecret(key: string): Promise<string | null> {
    return this.storage.getItem(toStorageKey(key));
  }

  async setSecret(key: string, value: string): Promise<void> {
    await this.storage.setItem(toStorageKey(key), value);
  }

  async deleteSecret(key: string): Promise<void> {
    await this.storage.removeItem(toStorageKey(key));
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length));
  }
}
