import { webcrypto } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import type { ApiConnection } from '@/platform/Services';
import { decodeManifest } from '@core/manifest/decodeManifest';
import type { Manifest, ObjectReference } from '@core/manifest/schema';
import { decodeBase64Url, splitManifestObject, type EncryptedData } from '@core/share/cipher';
import { parseShareId, parseShareKey } from '@core/share/link';

export interface OpenedShare {
  manifest: Manifest;
  /** The JSON as stored, before the schema strips unknown keys. */
  manifestText: string;
  downloadObject(objectId: string): Promise<Buffer>;
  decryptObject(reference: ObjectReference): Promise<Buffer>;
}

/** Reads a share as a recipient does: with the link alone, and WebCrypto. */
export async function openShareLink(api: ApiConnection, link: string): Promise<OpenedShare> {
  const { pathname, hash } = new URL(link);
  const keyBytes = parseShareKey(hash);
  if (keyBytes === null) throw new Error(`hash=${hash} holds no key`);
  const key = await webcrypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['decrypt']);

  async function downloadPath(path: string): Promise<Buffer<ArrayBuffer>> {
    const response = await api.fetch(
      new Request(`${api.baseUrl}/shares/${parseShareId(pathname)}/${path}`),
    );
    if (!response.ok) throw new Error(`path=${path} answered status=${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  }

  async function decryptData({ nonce, ciphertext }: EncryptedData): Promise<Buffer> {
    return Buffer.from(
      await webcrypto.subtle.decrypt({ name: 'AES-GCM', iv: nonce }, key, ciphertext),
    );
  }

  const compressed = await decryptData(splitManifestObject(await downloadPath('manifest')));
  return {
    manifest: decodeManifest(compressed),
    manifestText: gunzipSync(compressed).toString(),
    downloadObject: (objectId) => downloadPath(`objects/${objectId}`),
    decryptObject: async ({ objectId, nonceB64 }) =>
      decryptData({
        nonce: decodeBase64Url(nonceB64),
        ciphertext: await downloadPath(`objects/${objectId}`),
      }),
  };
}
