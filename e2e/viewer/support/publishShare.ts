import { createCipheriv, randomBytes } from 'node:crypto';

import { buildManifest, encodeManifest } from '@core/manifest/encodeManifest';
import type { Manifest, ManifestMedia, ObjectReference } from '@core/manifest/schema';
import { KEY_BYTES, NONCE_BYTES } from '@core/share/cipher';
import { buildShareLink, buildViewerUrl } from '@core/share/link';
import { buildPreviewCard } from '@core/share/previewCard';

import type { MediaFixture, StoryFixture } from './stories';
import { API_URL } from '../../support/app';

export interface PublishOptions {
  clipPartBytes?: number;
  /** Produces the plaintext of the manifest object. */
  encode?: (manifest: Manifest) => Uint8Array;
}

export interface PublishedShare {
  /** The link without its fragment. */
  viewerUrl: string;
  link: string;
  keyB64: string;
  media: ManifestMedia[];
  getViewCount(): Promise<number>;
  revoke(): Promise<void>;
}

async function sendRequest(path: string, init: RequestInit): Promise<Response> {
  const response = await fetch(`${API_URL}${path}`, init);
  if (!response.ok) throw new Error(`${init.method} ${path} returned status=${response.status}`);
  return response;
}

function encryptBytes(plaintext: Uint8Array, key: Buffer, nonce: Buffer): Buffer<ArrayBuffer> {
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/** Encrypts `story` and uploads it to the real server, without the app. */
export async function publishShare(
  story: StoryFixture,
  { clipPartBytes = 4 * 1024 * 1024, encode = encodeManifest }: PublishOptions = {},
): Promise<PublishedShare> {
  const creation = await sendRequest('/shares', { method: 'POST' });
  const { id, ownerSecret, expiresAt } = await creation.json();
  const headers = { Authorization: `Bearer ${ownerSecret}` };
  const key = randomBytes(KEY_BYTES);
  const mediaObjectIds: string[] = [];

  async function sendJson(method: string, path: string, body: object): Promise<void> {
    await sendRequest(`/shares/${id}/${path}`, {
      method,
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  async function uploadObject(...parts: Buffer<ArrayBuffer>[]): Promise<string> {
    const objectId = randomBytes(16).toString('base64url');
    const body = new FormData();
    body.set('file', new Blob(parts));
    await sendRequest(`/shares/${id}/objects/${objectId}`, { method: 'PUT', headers, body });
    return objectId;
  }

  async function uploadMediaObject(plaintext: Uint8Array): Promise<ObjectReference> {
    const nonce = randomBytes(NONCE_BYTES);
    const objectId = await uploadObject(encryptBytes(plaintext, key, nonce));
    mediaObjectIds.push(objectId);
    return { objectId, nonceB64: nonce.toString('base64url') };
  }

  async function uploadMedia(fixture: MediaFixture): Promise<ManifestMedia> {
    const { fraction, width, height, imageBytes, clipBytes, isCover = false } = fixture;
    const offsetS = (fraction * (story.activity.end - story.activity.start)) / 1000;
    const fields = { offsetS, width, height, isCover, isFavorite: false };
    const image = await uploadMediaObject(imageBytes);
    if (!clipBytes) {
      return { ...fields, ...image, mediaType: 'photo', durationS: null, parts: [], poster: null };
    }
    const references: ObjectReference[] = [];
    for (let offset = 0; offset < clipBytes.length; offset += clipPartBytes) {
      references.push(await uploadMediaObject(clipBytes.subarray(offset, offset + clipPartBytes)));
    }
    const [first, ...parts] = references;
    return { ...fields, ...first, mediaType: 'video', durationS: 6, parts, poster: image };
  }

  const media: ManifestMedia[] = [];
  for (const fixture of story.media) media.push(await uploadMedia(fixture));
  const manifest = buildManifest({ ...story, media, expiresAt: Date.parse(expiresAt) });
  const nonce = randomBytes(NONCE_BYTES);
  const manifestObjectId = await uploadObject(nonce, encryptBytes(encode(manifest), key, nonce));
  await sendJson('PUT', 'preview', buildPreviewCard(story.activity, story.route, story.units));
  await sendJson('POST', 'finalize', { manifestObjectId, mediaObjectIds });

  const viewerUrl = buildViewerUrl(API_URL, id);
  const keyB64 = key.toString('base64url');
  return {
    viewerUrl,
    link: buildShareLink(viewerUrl, keyB64),
    keyB64,
    media,
    async getViewCount() {
      const response = await sendRequest(`/shares/${id}`, { method: 'GET', headers });
      return (await response.json()).viewCount;
    },
    async revoke() {
      await sendRequest(`/shares/${id}`, { method: 'DELETE', headers });
    },
  };
}
