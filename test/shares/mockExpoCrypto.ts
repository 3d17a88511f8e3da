import { createCipheriv, randomBytes } from 'node:crypto';

/** expo-crypto on Node's cipher, with the layouts of SealedData.swift and SealedData.kt. */
export const AESKeySize = { AES256: 256 };

export class AESEncryptionKey {
  constructor(readonly keyBytes: Buffer) {}

  static async generate(sizeBits: number): Promise<AESEncryptionKey> {
    return new AESEncryptionKey(randomBytes(sizeBits / 8));
  }

  async bytes(): Promise<Uint8Array> {
    return this.keyBytes;
  }
}

export async function aesEncryptAsync(
  plaintext: Uint8Array,
  key: AESEncryptionKey,
  options: { nonce: { length: number } },
) {
  const nonce = randomBytes(options.nonce.length);
  const cipher = createCipheriv('aes-256-gcm', key.keyBytes, nonce);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  const tag = cipher.getAuthTag();
  return {
    iv: async () => nonce,
    ciphertext: async ({ includeTag = false } = {}) =>
      includeTag ? Buffer.concat([ciphertext, tag]) : ciphertext,
    combined: async () => Buffer.concat([nonce, ciphertext, tag]),
  };
}

export async function getRandomBytesAsync(byteCount: number): Promise<Uint8Array> {
  return randomBytes(byteCount);
}
