import { randomBytes } from 'node:crypto';

import {
  deleteShare,
  getShareStatus,
  postFinalize,
  postShare,
  putObject,
  putPreview,
  type CreatedShare,
  type ShareContents,
  type ShareCredentials,
} from '@/features/shares/shareApi';
import type { ApiConnection } from '@/platform/Services';
import { MAX_OBJECT_BYTES } from '@core/share/limits';
import { buildPreviewCard } from '@core/share/previewCard';

import { buildActivity, buildRoute, DAY_MS } from '../builders';
import { createTestServices } from '../createTestServices';

function generateId(): string {
  return randomBytes(16).toString('base64url');
}

/** What the app relies on, through the app's own requests. It runs against the fake and the server. */
export function describeShareContract(api: ApiConnection): void {
  const services = createTestServices({ api });
  const card = buildPreviewCard(buildActivity(), buildRoute(), 'km');
  let share: CreatedShare;

  async function uploadObject(
    credentials: ShareCredentials,
    bytes: Uint8Array = randomBytes(64),
    objectId = generateId(),
  ): Promise<string> {
    const fileUri = await services.files.writeTemporaryFile(objectId, bytes);
    const { signal } = new AbortController();
    await putObject(services, credentials, { objectId, fileUri, signal, onProgress: jest.fn() });
    return objectId;
  }

  async function publishShare(mediaBytes?: Uint8Array): Promise<ShareContents> {
    const contents = {
      manifestObjectId: await uploadObject(share),
      mediaObjectIds: [await uploadObject(share, mediaBytes)],
    };
    await postFinalize(services, share, contents);
    return contents;
  }

  function fetchPath(path: string): Promise<Response> {
    return api.fetch(new Request(`${api.baseUrl}/shares/${share.id}${path}`));
  }

  const ownerRequests: [string, (credentials: ShareCredentials) => Promise<unknown>][] = [
    ['an upload', (credentials) => uploadObject(credentials)],
    ['a preview', (credentials) => putPreview(services, credentials, card)],
    [
      'finalize',
      (credentials) =>
        postFinalize(services, credentials, { manifestObjectId: generateId(), mediaObjectIds: [] }),
    ],
    ['a status request', (credentials) => getShareStatus(services, credentials)],
    ['DELETE', (credentials) => deleteShare(services, credentials)],
  ];

  beforeEach(async () => {
    share = await postShare(services);
  });

  it('creates a share that expires in 30 days', () => {
    expect((share.expiresAt - Date.now()) / DAY_MS).toBeCloseTo(30, 1);
  });

  it('reports a new share as unfinalized and unviewed', async () => {
    expect(await getShareStatus(services, share)).toEqual({ viewCount: 0, isFinalized: false });
  });

  it.each([
    ['a route and no place', card],
    ['no route and no totals', buildPreviewCard(buildActivity({ distanceM: null }), [], 'mi')],
    [
      'an overlong place',
      buildPreviewCard(buildActivity({ placeName: '🏔'.repeat(200) }), [], 'km'),
    ],
  ])('accepts the card of an activity with %s', async (_description, previewCard) => {
    await expect(putPreview(services, share, previewCard)).resolves.toBeUndefined();
  });

  it('returns the bytes of an object unchanged', async () => {
    const bytes = Buffer.concat([
      Buffer.from('\r\n\r\n--\r\n--'),
      randomBytes(100_000),
      Buffer.from('\r\n'),
    ]);
    const { mediaObjectIds } = await publishShare(bytes);

    const response = await fetchPath(`/objects/${mediaObjectIds[0]}`);

    expect(Buffer.from(await response.arrayBuffer()).equals(bytes)).toBe(true);
  });

  it('accepts an object of the maximum size', async () => {
    await expect(uploadObject(share, new Uint8Array(MAX_OBJECT_BYTES))).resolves.toBeDefined();
  });

  it('answers 413 to an object one byte larger', async () => {
    await expect(uploadObject(share, new Uint8Array(MAX_OBJECT_BYTES + 1))).rejects.toMatchObject({
      status: 413,
    });
  });

  it('answers 409 to a repeated object id', async () => {
    const objectId = await uploadObject(share);

    await expect(uploadObject(share, randomBytes(8), objectId)).rejects.toMatchObject({
      status: 409,
    });
  });

  it('answers 409 to an upload after finalize', async () => {
    await publishShare();

    await expect(uploadObject(share)).rejects.toMatchObject({ status: 409 });
  });

  it('answers 409 to a finalize that lists an absent object', async () => {
    const contents = {
      manifestObjectId: await uploadObject(share),
      mediaObjectIds: [generateId()],
    };

    await expect(postFinalize(services, share, contents)).rejects.toMatchObject({ status: 409 });
  });

  it('accepts a repeated finalize', async () => {
    const contents = await publishShare();

    expect(await postFinalize(services, share, contents)).toMatchObject({ isFinalized: true });
  });

  it('answers 410 to a recipient before finalize', async () => {
    const objectId = await uploadObject(share);

    const responses = await Promise.all([
      fetchPath('/manifest'),
      fetchPath(`/objects/${objectId}`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([410, 410]);
  });

  it('counts a view for the manifest and not for an object', async () => {
    const { mediaObjectIds } = await publishShare();

    await fetchPath('/manifest');
    await fetchPath(`/objects/${mediaObjectIds[0]}`);

    expect(await getShareStatus(services, share)).toMatchObject({ viewCount: 1 });
  });

  it('answers 410 to a recipient after DELETE', async () => {
    await publishShare();

    await deleteShare(services, share);

    expect((await fetchPath('/manifest')).status).toBe(410);
  });

  it.each(ownerRequests)('answers 401 to %s with a wrong secret', async (_description, send) => {
    await expect(send({ ...share, ownerSecret: generateId() })).rejects.toMatchObject({
      status: 401,
    });
  });

  it.each(ownerRequests)('answers 410 to %s after DELETE', async (_description, send) => {
    await deleteShare(services, share);

    await expect(send(share)).rejects.toMatchObject({ status: 410 });
  });
}
