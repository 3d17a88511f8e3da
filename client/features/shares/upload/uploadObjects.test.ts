import type { UploadRequest } from '@/platform/upload/Uploader';
import { CLIP_PART_BYTES, MAX_SHARE_BYTES } from '@core/share/limits';
import {
  buildClip,
  buildPhoto,
  createActiveShare,
  createShareFixture,
  type ShareFixture,
} from '@test/shares/shareFixture';

import { createShare } from '../createShare';
import { getRunningUploads } from '../RunningUploads';
import { STALL_TIMEOUT_MS } from '../shareApi';
import { listShares } from '../shareStore';
import type { UploadProgress } from './types';
import { MAX_CONCURRENT_UPLOADS } from './UploadQueue';

jest.mock('expo-crypto', () => jest.requireActual('@test/shares/mockExpoCrypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/shares/mockImageManipulator'));

function recordProgress({ services }: ShareFixture): () => UploadProgress[] {
  const setProgress = jest.spyOn(getRunningUploads(services), 'setProgress');
  return () => setProgress.mock.calls.map(([, progress]) => progress);
}

afterEach(() => jest.useRealTimers());

it('reads one part beyond the transfers in flight and no further', async () => {
  const assets = [buildClip('clip-1', 2400, 8 * CLIP_PART_BYTES)];
  const { server, services, request } = await createShareFixture({ assets });
  const openFile = services.files.openFile.bind(services.files);
  const readOffsets: number[] = [];
  jest.spyOn(services.files, 'openFile').mockImplementation(async (uri) => {
    const file = await openFile(uri);
    if (!uri.endsWith('.mov')) return file;
    return {
      ...file,
      read: (offset, length) => file.read(offset, length).finally(() => readOffsets.push(offset)),
    };
  });
  server.addFault('putObject', 'stalled', { skipCount: 1 });

  const result = createShare(services, request);
  await server.waitForRequests('putObject', 1 + MAX_CONCURRENT_UPLOADS);
  await new Promise(setImmediate);

  expect(readOffsets).toHaveLength(MAX_CONCURRENT_UPLOADS + 1);
  getRunningUploads(services).stop((await listShares(services))[0].id);
  await result;
});

it('sends no further object after one fails', async () => {
  const assets = Array.from({ length: 20 }, (_, index) =>
    buildPhoto(`photo-${index}`, 100 + index),
  );
  const { server, services, request } = await createShareFixture({ assets });
  server.addFault('putObject', 503, { repeatCount: 1 });

  await createShare(services, request);

  expect(server.listRequests('putObject').length).toBeLessThanOrEqual(MAX_CONCURRENT_UPLOADS);
});

it('ends its progress on the bytes that the server stores', async () => {
  const fixture = await createShareFixture();
  const listProgress = recordProgress(fixture);

  await createActiveShare(fixture);

  const [{ objects }] = fixture.server.shares.values();
  const storedBytes = Buffer.concat([...objects.values()]).length;
  expect(listProgress().at(-1)).toEqual({
    sentBytes: storedBytes,
    totalBytes: storedBytes,
    completedItemCount: 3,
    itemCount: 3,
  });
});

it('never reports more bytes sent than the total', async () => {
  const fixture = await createShareFixture();
  const listProgress = recordProgress(fixture);

  await createActiveShare(fixture);

  expect(
    Math.max(...listProgress().map(({ sentBytes, totalBytes }) => sentBytes / totalBytes)),
  ).toBe(1);
});

it('does not time out a transfer that is slow but progressing', async () => {
  const { services, request } = await createShareFixture({ assets: [] });
  const uploadFile = services.uploader.uploadFile.bind(services.uploader);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(services.uploader, 'uploadFile').mockImplementation(async (upload: UploadRequest) => {
    for (const sentBytes of [10, 20, 30]) {
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
      upload.onProgress(sentBytes);
    }
    return uploadFile(upload);
  });

  expect(await createShare(services, request)).toMatchObject({ state: 'active' });
});

it('skips and reports a clip from the cloud that turns out not to fit', async () => {
  const assets = [buildPhoto('photo-1', 1200), { ...buildClip('clip-1', 2400), isInCloud: true }];
  const fixture = await createShareFixture({ assets });
  fixture.photos.clipBytes.set('clip-1', Buffer.alloc(MAX_SHARE_BYTES));

  const share = await createActiveShare(fixture);

  expect(share.skippedMediaCount).toBe(1);
  expect(fixture.server.shares.get(share.serverId)?.contents?.mediaObjectIds).toHaveLength(1);
});
