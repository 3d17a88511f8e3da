import { CLIP_PART_BYTES } from '@core/share/limits';
import { describeImage } from '@test/shares/mockImageManipulator';
import {
  buildClip,
  buildPhoto,
  createActiveShare,
  createAndOpenShare,
  createShareFixture,
  getShareLink,
} from '@test/shares/shareFixture';

jest.mock('expo-crypto', () => jest.requireActual('@test/shares/mockExpoCrypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/shares/mockImageManipulator'));

const THREE_PART_CLIP = buildClip('clip-1', 2400, 2 * CLIP_PART_BYTES + 100);

describe('the link', () => {
  it('has the form <viewer>/s/<id>#k=<256-bit key in base64url>', async () => {
    const fixture = await createShareFixture();
    const share = await createActiveShare(fixture);

    const [viewerUrl, keyB64] = (await getShareLink(fixture, share)).split('#k=');

    expect(viewerUrl).toBe(`${fixture.server.baseUrl}/s/${share.serverId}`);
    expect(Buffer.from(keyB64, 'base64url')).toHaveLength(32);
  });

  it('has a new key for each share of the same story', async () => {
    const fixture = await createShareFixture();

    const firstLink = await getShareLink(fixture, await createActiveShare(fixture));
    const secondLink = await getShareLink(fixture, await createActiveShare(fixture));

    expect(new URL(firstLink).hash).not.toBe(new URL(secondLink).hash);
  });
});

describe('a photo', () => {
  it('is stored as ciphertext followed by a 16-byte tag', async () => {
    const { manifest, downloadObject, decryptObject } = await createAndOpenShare(
      await createShareFixture(),
    );

    const plaintext = await decryptObject(manifest.media[0]);

    expect(await downloadObject(manifest.media[0].objectId)).toHaveLength(plaintext.length + 16);
  });

  it.each([
    [
      'a landscape photo to 2048 px wide',
      { width: 4032, height: 3024 },
      { width: 2048, height: 1536 },
    ],
    [
      'a portrait photo to 2048 px high',
      { width: 3024, height: 4032 },
      { width: 1536, height: 2048 },
    ],
    ['a small photo at its own size', { width: 800, height: 600 }, { width: 800, height: 600 }],
  ])('is re-encoded: %s', async (_description, size, expectedSize) => {
    const photo = buildPhoto('photo-1', 1200, size);
    const { manifest, decryptObject } = await createAndOpenShare(
      await createShareFixture({ assets: [photo] }),
    );

    const plaintext = await decryptObject(manifest.media[0]);

    expect(plaintext.toString()).toBe(describeImage(photo.imageUri, expectedSize));
    expect(manifest.media[0]).toMatchObject(expectedSize);
  });
});

describe('a clip', () => {
  it('is split into objects of 4 MiB', async () => {
    const { manifest, decryptObject } = await createAndOpenShare(
      await createShareFixture({ assets: [THREE_PART_CLIP] }),
    );
    const [entry] = manifest.media;

    const parts = await Promise.all([entry, ...entry.parts].map(decryptObject));

    expect(parts.map(({ length }) => length)).toEqual([CLIP_PART_BYTES, CLIP_PART_BYTES, 100]);
  });

  it('decrypts to the exported bytes', async () => {
    const fixture = await createShareFixture({ assets: [THREE_PART_CLIP] });
    const { manifest, decryptObject } = await createAndOpenShare(fixture);
    const [entry] = manifest.media;

    const clip = Buffer.concat(await Promise.all([entry, ...entry.parts].map(decryptObject)));

    expect(fixture.photos.clipBytes.get('clip-1')?.equals(clip)).toBe(true);
  });

  it('has no empty part when its size is a multiple of 4 MiB', async () => {
    const assets = [buildClip('clip-1', 2400, CLIP_PART_BYTES)];

    const { manifest } = await createAndOpenShare(await createShareFixture({ assets }));

    expect(manifest.media[0].parts).toEqual([]);
  });

  it('has a poster frame', async () => {
    const { manifest, decryptObject } = await createAndOpenShare(await createShareFixture());
    const { poster } = manifest.media[1];

    expect(poster && (await decryptObject(poster)).toString()).toMatch(/^jpeg of .*clip-1/);
  });
});

it('gives every object its own 96-bit nonce', async () => {
  const assets = [buildPhoto('photo-1', 1200), THREE_PART_CLIP];
  const { manifest } = await createAndOpenShare(await createShareFixture({ assets }));

  const references = manifest.media.flatMap((entry) => [
    entry,
    ...entry.parts,
    entry.poster ?? entry,
  ]);
  const nonces = [...new Set(references.map(({ nonceB64 }) => nonceB64))];

  expect(nonces.map((nonce) => Buffer.from(nonce, 'base64url').length)).toEqual([
    12, 12, 12, 12, 12,
  ]);
});

it('lists the media in time order, although photos upload first', async () => {
  const assets = [buildClip('clip-1', 600), buildPhoto('photo-1', 1200)];

  const { manifest } = await createAndOpenShare(await createShareFixture({ assets }));

  expect(manifest.media.map(({ offsetS }) => offsetS)).toEqual([600, 1200]);
});
