import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { HOUR_MS, MINUTE_MS, START } from '@test/builders';
import { buildFakeAsset } from '@test/fakeBuilders';
import { emitLibraryChange, mediaLibrary, resetMediaLibrary } from '@test/native/mockMediaLibrary';

import { MediaPhotoLibrary } from './MediaPhotoLibrary';
import type { PhotoLibrary } from './PhotoLibrary';
import { FakePhotoLibrary, type FakeAsset } from '../../../dev/fakes/FakePhotoLibrary';
import { deviceFileStore } from '../files/deviceFileStore';

jest.mock('expo-media-library', () => jest.requireActual('@test/native/mockMediaLibrary'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('@test/native/mockLegacyFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

type Answer = 'full' | 'limited' | 'denied' | 'blocked';

/** A library whose access has not been requested. */
interface Harness {
  library: PhotoLibrary;
  deleteAsset(id: string): void;
}

function createFakeHarness(assets: FakeAsset[], answer: Answer): Harness {
  const library = new FakePhotoLibrary({
    assets,
    access: 'undetermined',
    accessAfterRequest: answer,
  });
  return { library, deleteAsset: (id) => library.deleteAsset(id) };
}

function createNativeHarness(assets: FakeAsset[], answer: Answer): Harness {
  resetMediaLibrary();
  Object.assign(mediaLibrary, { assets, answer: answer === 'full' ? 'all' : answer });
  return {
    library: new MediaPhotoLibrary(),
    deleteAsset(id) {
      mediaLibrary.assets = mediaLibrary.assets.filter((asset) => asset.id !== id);
      emitLibraryChange();
    },
  };
}

const RANGE = { start: START, end: START + HOUR_MS };
const CLIP = {
  id: 'clip',
  mediaType: 'video',
  clip: { uri: 'clip.mp4', sizeBytes: 2048 },
} as const;

function defineGrant(createHarness: typeof createFakeHarness) {
  return async (assets: Partial<FakeAsset>[], answer: Answer = 'full'): Promise<Harness> => {
    const harness = createHarness(
      assets.map((asset) => buildFakeAsset({ takenAt: START, ...asset })),
      answer,
    );
    await harness.library.requestAccess();
    return harness;
  };
}

async function listIds(library: PhotoLibrary): Promise<string[]> {
  return (await library.listAssets(RANGE)).map(({ id }) => id);
}

describe.each([
  ['FakePhotoLibrary', createFakeHarness],
  ['MediaPhotoLibrary', createNativeHarness],
])('the PhotoLibrary contract: %s', (_name, createHarness) => {
  const grantAccess = defineGrant(createHarness);

  it('reports undetermined access and lists nothing before the first request', async () => {
    const { library } = createHarness([buildFakeAsset({ takenAt: START })], 'full');

    expect(await library.getAccess()).toBe('undetermined');
    expect(await listIds(library)).toEqual([]);
  });

  it.each(['full', 'limited', 'denied', 'blocked'] as const)(
    'reports the answer %s',
    async (answer) => {
      expect(await (await grantAccess([], answer)).library.getAccess()).toBe(answer);
    },
  );

  it('lists nothing after a denial', async () => {
    expect(await listIds((await grantAccess([{}], 'blocked')).library)).toEqual([]);
  });

  it('lists the assets of an inclusive range, oldest first', async () => {
    const { library } = await grantAccess([
      { id: 'after', takenAt: RANGE.end + 1 },
      { id: 'last', takenAt: RANGE.end },
      { id: 'first', takenAt: RANGE.start },
      { id: 'before', takenAt: RANGE.start - 1 },
    ]);

    expect(await listIds(library)).toEqual(['first', 'last']);
  });

  it('accepts a range with fractional milliseconds', async () => {
    const { library } = await grantAccess([{}]);

    expect(await library.listAssets({ start: START - 0.5, end: START + 0.5 })).toHaveLength(1);
  });

  it('lists all of 300 assets', async () => {
    const { library } = await grantAccess(
      Array.from({ length: 300 }, (_, index) => ({ id: `p${index}` })),
    );

    expect(await listIds(library)).toHaveLength(300);
  });

  it('describes a favorite clip, with its duration in seconds', async () => {
    const expected = {
      id: 'clip',
      mediaType: 'video',
      takenAt: START + MINUTE_MS,
      width: 1080,
      height: 1920,
      durationS: 12.5,
      isFavorite: true,
    } as const;

    expect(await (await grantAccess([expected])).library.listAssets(RANGE)).toEqual([expected]);
  });

  it.each([{ lat: 47.1, lon: 9.6 }, null])('returns the location %j', async (location) => {
    const { library } = await grantAccess([{ id: 'a', location }]);

    expect(await library.getAssetDetails('a')).toEqual({ location, isScreenshot: false });
  });

  it('returns no details for an asset that was deleted after it was read', async () => {
    const { library, deleteAsset } = await grantAccess([{ id: 'a' }]);
    await library.getAssetDetails('a');
    deleteAsset('a');

    expect(await library.getAssetDetails('a')).toBeNull();
  });

  it('does not report a deleted asset as being in iCloud', async () => {
    expect(await (await grantAccess([])).library.isInCloud('a')).toBe(false);
  });

  it('shows only the selected assets under limited access', async () => {
    const { library } = await grantAccess(
      [{ id: 'a' }, { id: 'b', isInLimitedSelection: false }],
      'limited',
    );

    expect(await listIds(library)).toEqual(['a']);
    expect(await library.getAssetDetails('b')).toBeNull();
  });

  it('notifies a subscriber of a new limited selection', async () => {
    const { library } = await grantAccess([{ id: 'a', isInLimitedSelection: false }], 'limited');
    const notification = new Promise<void>((resolve) => library.subscribe(resolve));
    await library.presentLimitedPicker();
    await notification;

    expect(await listIds(library)).toEqual(['a']);
  });

  it('notifies a subscriber of changes until it unsubscribes', async () => {
    const { library, deleteAsset } = await grantAccess([{ id: 'a' }, { id: 'b' }]);
    const listener = jest.fn();
    const unsubscribe = library.subscribe(listener);
    deleteAsset('a');
    unsubscribe();
    deleteAsset('b');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('returns the size of a clip', async () => {
    expect(await (await grantAccess([CLIP])).library.getClipSizeBytes('clip')).toBe(2048);
  });

  it('returns no size for a deleted clip', async () => {
    expect(await (await grantAccess([])).library.getClipSizeBytes('clip')).toBeNull();
  });

  it('rejects the export of a clip without access', async () => {
    await expect((await grantAccess([CLIP], 'blocked')).library.exportClip('clip')).rejects.toThrow(
      'assetId=clip',
    );
  });
});

describe(`MediaPhotoLibrary on ${Platform.OS}`, () => {
  const grantAccess = defineGrant(createNativeHarness);
  const isIos = Platform.OS === 'ios';

  beforeEach(() => deviceFileStore.clearTemporaryFiles());

  it('registers no native observer without access', async () => {
    (await grantAccess([], 'blocked')).library.subscribe(jest.fn());

    expect(mediaLibrary.listeners.size).toBe(0);
  });

  it('notifies a subscriber that subscribed before access was granted', async () => {
    const { library } = createNativeHarness([], 'full');
    const listener = jest.fn();
    library.subscribe(listener);
    await library.requestAccess();
    emitLibraryChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('marks screenshots only on iOS', async () => {
    const { library } = await grantAccess([{ id: 'a', isScreenshot: true }]);

    expect(await library.getAssetDetails('a')).toMatchObject({ isScreenshot: isIos });
  });

  it('reports an original in iCloud only on iOS', async () => {
    const { library } = await grantAccess([{ id: 'a', isInCloud: true }]);

    expect(await library.isInCloud('a')).toBe(isIos);
  });

  it('does not download a clip from iCloud to measure it', async () => {
    const { library } = await grantAccess([{ ...CLIP, isInCloud: true }]);

    expect(await library.getClipSizeBytes('clip')).toBe(isIos ? null : 2048);
  });

  it('gives an asset without dimensions a 4:3 size', async () => {
    const [{ width, height }] = await (
      await grantAccess([{ width: 0, height: 0 }])
    ).library.listAssets(RANGE);

    expect(width / height).toBeCloseTo(4 / 3);
  });

  it('leaves no copy after measuring a clip', async () => {
    await (await grantAccess([CLIP])).library.getClipSizeBytes('clip');
    const directory = new Directory(Paths.cache, 'staging');

    expect(directory.exists ? directory.list() : []).toEqual([]);
  });

  it('exports a clip to a file that counts as temporary', async () => {
    const file = new File(await (await grantAccess([CLIP])).library.exportClip('clip'));
    expect(file.size).toBe(2048);

    await deviceFileStore.clearTemporaryFiles();

    expect(file.exists).toBe(false);
  });
});
