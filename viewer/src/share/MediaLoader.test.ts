import { resolveObjectURL } from 'node:buffer';
import { setImmediate as flushTasks } from 'node:timers/promises';

import type { ManifestMedia } from '@core/manifest/schema';

import { MAX_CONCURRENT_REQUESTS, MediaLoader, type Priority } from './MediaLoader';

const buildReference = (objectId: string) => ({ objectId, nonceB64: '' });

function buildPhoto(objectId: string): ManifestMedia {
  return {
    ...buildReference(objectId),
    mediaType: 'photo',
    offsetS: 0,
    width: 4,
    height: 3,
    durationS: null,
    isCover: false,
    isFavorite: false,
    parts: [],
    poster: null,
  };
}

const PHOTO_IDS = ['a', 'b', 'c', 'd', 'e'];
const CLIP: ManifestMedia = {
  ...buildPhoto('clip'),
  mediaType: 'video',
  parts: [buildReference('part2'), buildReference('part3')],
  poster: buildReference('poster'),
};

/** Each request stays pending until the test settles it. An object's content is its id. */
function createLoader() {
  const requestedIds: string[] = [];
  const settlers = new Map<string, (error?: Error) => void>();
  const onError = jest.fn();
  const loader = new MediaLoader(
    [...PHOTO_IDS.map(buildPhoto), CLIP],
    ({ objectId }) =>
      new Promise((resolve, reject) => {
        requestedIds.push(objectId);
        const bytes = new TextEncoder().encode(objectId).buffer;
        settlers.set(objectId, (error) => (error ? reject(error) : resolve(bytes)));
      }),
    onError,
  );
  return {
    loader,
    requestedIds,
    onError,
    subscribe: (id: string, kind: 'image' | 'video' = 'image', priority: Priority = 'upcoming') =>
      loader.subscribe(id, kind, { priority, onChange: jest.fn() }),
    async settle(objectId: string, error?: Error) {
      await flushTasks();
      settlers.get(objectId)?.(error);
      await flushTasks();
    },
  };
}

function getUrl(loader: MediaLoader, id: string, kind: 'image' | 'video'): string {
  const state = loader.getState(id, kind);
  if (state.status !== 'loaded') throw new Error(`id=${id} has status=${state.status}`);
  return state.url;
}

it('limits the number of concurrent requests', async () => {
  const { subscribe, requestedIds } = createLoader();
  PHOTO_IDS.forEach((id) => subscribe(id));
  await flushTasks();
  expect(requestedIds).toHaveLength(MAX_CONCURRENT_REQUESTS);
});

it('requests the visible photo first', async () => {
  const { subscribe, requestedIds } = createLoader();
  PHOTO_IDS.forEach((id) => subscribe(id, 'image', id === 'e' ? 'visible' : 'background'));
  await flushTasks();
  expect(requestedIds[0]).toBe('e');
});

it('downloads a photo once for several subscribers', async () => {
  const { subscribe, settle, requestedIds } = createLoader();
  subscribe('a', 'image', 'visible');
  subscribe('a', 'image', 'background');
  await settle('a');
  expect(requestedIds).toEqual(['a']);
});

it('downloads only the poster for the image of a clip', async () => {
  const { subscribe, settle, requestedIds } = createLoader();
  subscribe('clip', 'image');
  await settle('poster');
  expect(requestedIds).toEqual(['poster']);
});

it('joins the parts of a clip in order', async () => {
  const { loader, subscribe, settle } = createLoader();
  subscribe('clip', 'video');
  for (const objectId of ['clip', 'part2', 'part3']) await settle(objectId);
  expect(await resolveObjectURL(getUrl(loader, 'clip', 'video'))?.text()).toBe('clippart2part3');
});

it('stops a clip when its last subscriber leaves', async () => {
  const { subscribe, settle, requestedIds } = createLoader();
  const unsubscribe = subscribe('clip', 'video');
  await flushTasks();
  unsubscribe();
  await settle('clip');
  expect(requestedIds).toEqual(['clip']);
});

it('reports a failed request', async () => {
  const { loader, subscribe, settle, onError } = createLoader();
  const error = new Error('connection reset');
  subscribe('a');
  await settle('a', error);
  expect(loader.getState('a', 'image')).toEqual({ status: 'failed' });
  expect(onError).toHaveBeenCalledWith(error);
});

it('resumes a failed clip at the part that failed', async () => {
  const { loader, subscribe, settle, requestedIds } = createLoader();
  subscribe('clip', 'video');
  await settle('clip');
  await settle('part2', new Error('connection reset'));
  loader.retry('clip', 'video');
  expect(requestedIds).toEqual(['clip', 'part2', 'part2']);
});

it('releases decrypted media when it is disposed', async () => {
  const { loader, subscribe, settle } = createLoader();
  subscribe('a');
  await settle('a');
  const url = getUrl(loader, 'a', 'image');
  loader.dispose();
  expect(resolveObjectURL(url)).toBeUndefined();
});
