export interface EncryptedObject {
  /** Random, so that it says nothing about the content. */
  objectId: string;
  bytes: Uint8Array;
}

/** AES-256-GCM under the key of one share, with a new random nonce for each call. */
export interface ShareCipher {
  keyB64: string;
  /** `bytes` is the ciphertext and the tag. */
  encryptMedia(plaintext: Uint8Array): Promise<EncryptedObject & { nonceB64: string }>;
  /** `bytes` is the nonce, the ciphertext and the tag. */
  encryptManifest(plaintext: Uint8Array): Promise<EncryptedObject>;
}

/** A temporary JPEG file, which the caller deletes. */
export interface ResizedImage {
  uri: string;
  width: number;
  height: number;
}

export interface UploadProgress {
  sentBytes: number;
  /** An estimate, corrected as each item is encoded. */
  totalBytes: number;
  /** The items are the photos, the clips and, last, the manifest. */
  completedItemCount: number;
  itemCount: number;
}

/** A photo or clip could not be read from the library or decoded. */
export class UnreadableMediaError extends Error {
  override name = 'UnreadableMediaError';
}
