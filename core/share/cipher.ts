import * as z from 'zod/mini';

/** AES-256-GCM parameters of every object of a share. */
export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export function encodeBase64Url(bytes: Uint8Array): string {
  return z.util.uint8ArrayToBase64url(bytes);
}

export function decodeBase64Url(text: string): Uint8Array<ArrayBuffer> {
  return z.util.base64urlToUint8Array(text);
}

export interface EncryptedData {
  nonce: Uint8Array<ArrayBuffer>;
  /** Ends with the authentication tag, as WebCrypto expects. */
  ciphertext: Uint8Array<ArrayBuffer>;
}

/** The manifest is the only object that starts with its own nonce. */
export function splitManifestObject(objectBytes: Uint8Array<ArrayBuffer>): EncryptedData {
  return {
    nonce: objectBytes.subarray(0, NONCE_BYTES),
    ciphertext: objectBytes.subarray(NONCE_BYTES),
  };
}
