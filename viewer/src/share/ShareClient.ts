import { decodeManifest } from '@core/manifest/decodeManifest';
import type { Manifest, ObjectReference } from '@core/manifest/schema';
import { decodeBase64Url, splitManifestObject, type EncryptedData } from '@core/share/cipher';
import { parseShareId, parseShareKey } from '@core/share/link';

import { ShareError } from './errors';

const HTTP_GONE = 410;
/** Lets the largest object, 8 MiB, arrive at 0.6 Mbit/s. */
const REQUEST_TIMEOUT_MS = 120_000;

async function fetchBytes(path: string, method = 'GET'): Promise<Uint8Array<ArrayBuffer>> {
  let response: Response;
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    response = await fetch(path, { method, credentials: 'omit', signal });
    if (response.ok) return new Uint8Array(await response.arrayBuffer());
  } catch (cause) {
    throw new ShareError('network', `${method} ${path} did not complete`, { cause });
  }
  const reason = response.status === HTTP_GONE ? 'gone' : 'network';
  throw new ShareError(reason, `${method} ${path} returned status=${response.status}`);
}

/** Downloads and decrypts the objects of one share. Its methods throw `ShareError`. */
export class ShareClient {
  private constructor(
    private readonly shareId: string,
    private readonly key: CryptoKey,
  ) {}

  static async fromLink(link: Pick<Location, 'pathname' | 'hash'>): Promise<ShareClient> {
    const shareId = parseShareId(link.pathname);
    const keyBytes = parseShareKey(link.hash);
    if (shareId === null || keyBytes === null) {
      throw new ShareError('incompleteLink', 'the share id or the key is missing or malformed');
    }
    if (crypto.subtle === undefined) {
      throw new ShareError('insecureContext', 'crypto.subtle requires a secure context');
    }
    const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['decrypt']);
    return new ShareClient(shareId, key);
  }

  /** Counts as a view. Also throws the errors of `decodeManifest`. */
  async fetchManifest(): Promise<Manifest> {
    const objectBytes = await fetchBytes(`/shares/${this.shareId}/manifest`);
    return decodeManifest(new Uint8Array(await this.decrypt(splitManifestObject(objectBytes))));
  }

  async fetchObject({ objectId, nonceB64 }: ObjectReference): Promise<ArrayBuffer> {
    const ciphertext = await fetchBytes(`/shares/${this.shareId}/objects/${objectId}`);
    return this.decrypt({ nonce: decodeBase64Url(nonceB64), ciphertext });
  }

  /** Resolves while the share exists. Does not count as a view. */
  async checkAvailability(): Promise<void> {
    await fetchBytes(`/s/${this.shareId}`, 'HEAD');
  }

  private async decrypt({ nonce, ciphertext }: EncryptedData): Promise<ArrayBuffer> {
    try {
      return await crypto.subtle.decrypt({ name: 'AES-GCM', iv: nonce }, this.key, ciphertext);
    } catch (cause) {
      throw new ShareError('incompleteLink', 'the key does not authenticate the object', { cause });
    }
  }
}
