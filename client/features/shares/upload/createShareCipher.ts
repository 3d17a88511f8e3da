import { AESEncryptionKey, aesEncryptAsync, AESKeySize, getRandomBytesAsync } from 'expo-crypto';

import { encodeBase64Url, NONCE_BYTES } from '@core/share/cipher';

import type { ShareCipher } from './types';

const ID_BYTES = 16;

/** The synchronous `getRandomBytes` uses `Math.random` in development builds. */
export async function generateId(): Promise<string> {
  return encodeBase64Url(await getRandomBytesAsync(ID_BYTES));
}

/** Generates a new key. The native side draws each nonce from the system's secure generator. */
export async function createShareCipher(): Promise<ShareCipher> {
  const key = await AESEncryptionKey.generate(AESKeySize.AES256);
  const options = { nonce: { length: NONCE_BYTES } };
  return {
    keyB64: encodeBase64Url(await key.bytes()),
    async encryptMedia(plaintext) {
      const sealedData = await aesEncryptAsync(plaintext, key, options);
      return {
        objectId: await generateId(),
        nonceB64: encodeBase64Url(await sealedData.iv()),
        bytes: await sealedData.ciphertext({ includeTag: true }),
      };
    },
    async encryptManifest(plaintext) {
      const sealedData = await aesEncryptAsync(plaintext, key, options);
      return { objectId: await generateId(), bytes: await sealedData.combined() };
    },
  };
}
