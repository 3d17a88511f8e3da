import type { Fault, RouteName } from '@test/FakeApiServer';
import { mockImageState } from '@test/shares/mockImageManipulator';
import { openShareLink } from '@test/shares/openShareLink';
import {
  createActiveShare,
  createFailedShare,
  createShareFixture,
  getShareLink,
  listResidue,
  NO_RESIDUE,
} from '@test/shares/shareFixture';

import { createShare, MAX_FINALIZE_ATTEMPTS } from './createShare';
import { cleanUpFailedShare } from './revokeShare';
import { getRunningUploads } from './RunningUploads';
import type { ShareFailure } from './share';
import { REQUEST_TIMEOUT_MS, STALL_TIMEOUT_MS } from './shareApi';
import { listShares, listStoredShares } from './shareStore';

jest.mock('expo-crypto', () => jest.requireActual('@test/shares/mockExpoCrypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/shares/mockImageManipulator'));

/** Each request of a share with a photo and a clip, and how many of its route precede it. */
const STEPS: [string, RouteName, number][] = [
  ['creating the share', 'createShare', 0],
  ['sending the card', 'putPreview', 0],
  ['sending the photo', 'putObject', 0],
  ['sending the poster', 'putObject', 1],
  ['sending the clip', 'putObject', 2],
  ['sending the manifest', 'putObject', 3],
  ['finalizing', 'finalize', 0],
];

const FAULTS: [Fault, ShareFailure][] = [
  ['dropped', 'connection'],
  [503, 'serverError'],
  [401, 'rejected'],
  [410, 'rejected'],
];

afterEach(() => jest.useRealTimers());

describe.each(STEPS)('while %s', (_description, route, skipCount) => {
  it.each(FAULTS)('%s fails the share as %s and leaves nothing', async (fault, failure) => {
    const fixture = await createShareFixture();
    fixture.server.addFault(route, fault, { skipCount });

    await createShare(fixture.services, fixture.request);

    expect(await listShares(fixture.services)).toMatchObject([{ state: 'failed', failure }]);
    expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
  });

  it('a stall fails the share as timeout and leaves nothing', async () => {
    const fixture = await createShareFixture();
    fixture.server.addFault(route, 'stalled', { skipCount });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    const result = createShare(fixture.services, fixture.request);
    await fixture.server.waitForRequests(route, skipCount + 1);
    await jest.advanceTimersByTimeAsync(
      STALL_TIMEOUT_MS + MAX_FINALIZE_ATTEMPTS * REQUEST_TIMEOUT_MS,
    );

    expect(await result).toMatchObject({ state: 'failed', failure: 'timeout' });
    expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
  });

  it('Stop fails the share as stopped and leaves nothing', async () => {
    const fixture = await createShareFixture();
    fixture.server.addFault(route, 'stalled', { skipCount });
    const result = createShare(fixture.services, fixture.request);
    await fixture.server.waitForRequests(route, skipCount + 1);

    const [{ id }] = await listShares(fixture.services);
    getRunningUploads(fixture.services).stop(id);

    expect(await result).toMatchObject({ state: 'failed', failure: 'stopped' });
    expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
  });
});

it.each<[RouteName, number, ShareFailure]>([
  ['createShare', 429, 'rateLimited'],
  ['putObject', 413, 'tooLarge'],
  ['putObject', 507, 'serverFull'],
  ['putObject', 408, 'timeout'],
  ['putObject', 200, 'connection'],
])('names the cause when %s answers %i: %s', async (route, status, failure) => {
  const { server, services, request } = await createShareFixture();
  server.addFault(route, status);

  expect(await createShare(services, request)).toMatchObject({ state: 'failed', failure });
});

it('fails as connection when offline', async () => {
  const { server, services, request } = await createShareFixture();
  server.isOffline = true;

  expect(await createShare(services, request)).toMatchObject({
    state: 'failed',
    failure: 'connection',
  });
});

it('succeeds on a slow connection', async () => {
  const { server, services, request } = await createShareFixture();
  server.latencyMs = 50;

  expect(await createShare(services, request)).toMatchObject({ state: 'active' });
});

it('stores the share, its secret and its key before the first PUT', async () => {
  const { server, services, request } = await createShareFixture();
  server.addFault('putPreview', 'stalled');
  const result = createShare(services, request);
  await server.waitForRequests('putPreview');

  const [share] = await listShares(services);

  expect(share).toMatchObject({ state: 'uploading', serverId: [...server.shares.keys()][0] });
  expect(await services.secrets.listKeys()).toEqual([
    `share.${share.id}.ownerSecret`,
    `share.${share.id}.keyB64`,
  ]);
  expect(server.listRequests('putObject')).toEqual([]);
  getRunningUploads(services).stop(share.id);
  await result;
});

it('repeats a finalize whose response was lost', async () => {
  const fixture = await createShareFixture();
  fixture.server.addFault('finalize', 'lostResponse', { repeatCount: MAX_FINALIZE_ATTEMPTS - 1 });

  const link = await getShareLink(fixture, await createActiveShare(fixture));

  expect((await openShareLink(fixture.server, link)).manifest.media).toHaveLength(2);
});

it('deletes a finalized share when every finalize response is lost', async () => {
  const fixture = await createShareFixture();
  fixture.server.addFault('finalize', 'lostResponse');

  await createShare(fixture.services, fixture.request);

  expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
});

it('fails rather than omit a photo that cannot be decoded', async () => {
  const { services, request } = await createShareFixture();
  mockImageState.sizes.clear();

  expect(await createShare(services, request)).toMatchObject({ failure: 'unreadableMedia' });
});

it('leaves nothing when a clip cannot be exported', async () => {
  const fixture = await createShareFixture();
  fixture.photos.clipBytes.clear();

  expect(await createShare(fixture.services, fixture.request)).toMatchObject({
    failure: 'unreadableMedia',
  });
  expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
});

it('stops without waiting for a download from the cloud', async () => {
  const { photos, server, services, request } = await createShareFixture();
  jest.spyOn(photos, 'exportClip').mockReturnValue(new Promise(() => undefined));
  const result = createShare(services, request);
  await server.waitForRequests('putObject');

  getRunningUploads(services).stop((await listShares(services))[0].id);

  expect(await result).toMatchObject({ failure: 'stopped' });
});

it('names a workout that has left the health store', async () => {
  const { services, request } = await createShareFixture();

  expect(await createShare(services, { ...request, activityId: 'deleted' })).toMatchObject({
    failure: 'activityMissing',
  });
});

describe('Retry', () => {
  it('replaces the failed share and keeps its label', async () => {
    const fixture = await createShareFixture();
    const failedShare = await createFailedShare(fixture);

    await createShare(fixture.services, failedShare, failedShare);

    expect(await listStoredShares(fixture.services)).toMatchObject([
      { state: 'active', recipientLabel: 'Grandmother' },
    ]);
  });

  it('repeats no share id, object id or ciphertext', async () => {
    const fixture = await createShareFixture();
    const failedShare = await createFailedShare(fixture);

    await createShare(fixture.services, failedShare, failedShare);

    const uploads = fixture.server.listRequests('putObject');
    const pathSegments = uploads.map(({ url }) => url.split('/'));
    expect(new Set(pathSegments.map((segments) => segments.at(-3))).size).toBe(2);
    expect(new Set(pathSegments.map((segments) => segments.at(-1))).size).toBe(uploads.length);
    expect(new Set(uploads.map(({ body }) => body.toString('hex'))).size).toBe(uploads.length);
  });

  it('is not undone when the first DELETE is answered after it', async () => {
    const fixture = await createShareFixture();
    const failedShare = await createFailedShare(fixture, { isDeleteDropped: true });
    await createShare(fixture.services, failedShare, failedShare);

    await cleanUpFailedShare(fixture.services, failedShare);

    expect(await listStoredShares(fixture.services)).toMatchObject([{ state: 'active' }]);
  });

  it('sends the DELETE that the failed share still owes', async () => {
    const fixture = await createShareFixture();
    const failedShare = await createFailedShare(fixture, { isDeleteDropped: true });

    const share = await createShare(fixture.services, failedShare, failedShare);

    expect([...fixture.server.shares.keys()]).toEqual([share.serverId]);
  });
});
