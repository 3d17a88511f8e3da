import { encodeBase64Url, KEY_BYTES } from './cipher';
import { buildShareLink, buildViewerUrl, parseShareId, parseShareKey } from './link';

const SHARE_ID = 'q1-_AAAAAAAAAAAAAAAAAA';
const KEY = new Uint8Array(KEY_BYTES).fill(0xfb);
const KEY_B64 = encodeBase64Url(KEY);

describe('buildShareLink', () => {
  const link = new URL(buildShareLink(buildViewerUrl('https://example.com', SHARE_ID), KEY_B64));

  it('puts only the share id in the part that the server receives', () => {
    expect(link.pathname + link.search).toBe(`/s/${SHARE_ID}`);
  });

  it('puts the key in the fragment', () => {
    expect(parseShareKey(link.hash)).toEqual(KEY);
  });
});

describe('parseShareKey', () => {
  it('ignores text that a messenger appends after an ampersand', () => {
    expect(parseShareKey(`#k=${KEY_B64}&utm_source=chat`)).toEqual(KEY);
  });

  it.each([
    ['no fragment', ''],
    ['an empty key', '#k='],
    ['a truncated key', `#k=${KEY_B64.slice(1)}`],
    ['an overlong key', `#k=${KEY_B64}A`],
    ['a key outside base64url', `#k=${KEY_B64.slice(1)}+`],
    ['another parameter', `#key=${KEY_B64}`],
  ])('returns null for %s', (_description, fragment) => {
    expect(parseShareKey(fragment)).toBeNull();
  });
});

describe('parseShareId', () => {
  it.each([`/s/${SHARE_ID}`, `/s/${SHARE_ID}/`, `/stories/s/${SHARE_ID}`])('reads %s', (path) => {
    expect(parseShareId(path)).toBe(SHARE_ID);
  });

  it('returns null for a truncated id', () => {
    expect(parseShareId(`/s/${SHARE_ID.slice(1)}`)).toBeNull();
  });
});
