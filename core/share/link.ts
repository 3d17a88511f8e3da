import { decodeBase64Url } from './cipher';

/** 128 bits in base64url: the form of share ids and object ids. */
export const ID_PATTERN = /^[\w-]{22}$/;

const SHARE_PATH_PATTERN = /\/s\/([\w-]{22})\/?$/;
/** 256 bits in base64url. Messengers append their own parameters after `&`. */
const KEY_FRAGMENT_PATTERN = /^#k=([\w-]{43})(?:&|$)/;

/** Returns the address of the viewer page, which is all of the link that the server receives. */
export function buildViewerUrl(baseUrl: string, shareId: string): string {
  return `${baseUrl}/s/${shareId}`;
}

export function buildShareLink(viewerUrl: string, keyB64: string): string {
  return `${viewerUrl}#k=${keyB64}`;
}

/** Returns null unless `pathname` ends with `/s/<id>`. */
export function parseShareId(pathname: string): string | null {
  return SHARE_PATH_PATTERN.exec(pathname)?.[1] ?? null;
}

/** `fragment` includes the `#`. Returns null when the key is missing or malformed. */
export function parseShareKey(fragment: string): Uint8Array<ArrayBuffer> | null {
  const keyB64 = KEY_FRAGMENT_PATTERN.exec(fragment)?.[1];
  return keyB64 === undefined ? null : decodeBase64Url(keyB64);
}
