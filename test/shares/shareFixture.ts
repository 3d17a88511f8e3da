import { randomBytes } from 'node:crypto';

import { createShare, type ShareRequest } from '@/features/shares/createShare';
import { sendShareLink } from '@/features/shares/sendShareLink';
import type { ActiveShare, FailedShare } from '@/features/shares/share';
import type { FileStore } from '@/platform/files/FileStore';

import { FakeFileStore } from '../../dev/fakes/FakeFileStore';
import type { FakeWorkout } from '../../dev/fakes/FakeHealthSource';
import { FakePhotoLibrary, type FakeAsset } from '../../dev/fakes/FakePhotoLibrary';
import { buildActivity, buildRoute, START } from '../builders';
import { addBundledMaps } from '../bundledMaps';
import type { TestServices } from '../createTestServices';
import { FakeApiServer } from '../FakeApiServer';
import { buildFakeAsset, buildFakeWorkout } from '../fakeBuilders';
import { createImportedServices } from '../importedServices';
import { mockImageState } from './mockImageManipulator';
import { openShareLink, type OpenedShare } from './openShareLink';

/** Exports a clip and its poster to temporary files, as the native library does. */
class ExportingPhotoLibrary extends FakePhotoLibrary {
  readonly clipBytes = new Map<string, Buffer>();

  constructor(
    assets: FakeAsset[],
    private readonly files: FileStore,
  ) {
    super({ assets });
    assets.forEach(({ id, clip }) => clip && this.clipBytes.set(id, randomBytes(clip.sizeBytes)));
  }

  override async exportClip(assetId: string): Promise<string> {
    const bytes = this.clipBytes.get(assetId);
    if (bytes === undefined) throw new Error(`assetId=${assetId} cannot be exported`);
    return this.files.writeTemporaryFile(`${assetId}.mov`, bytes);
  }

  override async exportClipPoster(assetId: string): Promise<string> {
    const uri = await this.files.writeTemporaryFile(`${assetId}.png`, randomBytes(16));
    mockImageState.sizes.set(uri, { width: 1920, height: 1080 });
    return uri;
  }
}

export function buildPhoto(
  id: string,
  offsetS: number,
  overrides: Partial<FakeAsset> = {},
): FakeAsset {
  return buildFakeAsset({ id, takenAt: START + offsetS * 1000, ...overrides });
}

export function buildClip(id: string, offsetS: number, sizeBytes = 1000, durationS = 6): FakeAsset {
  const clip = { uri: `library://${id}.mov`, sizeBytes };
  return buildPhoto(id, offsetS, {
    mediaType: 'video',
    width: 1920,
    height: 1080,
    durationS,
    clip,
  });
}

export interface ShareFixture {
  server: FakeApiServer;
  services: TestServices;
  photos: ExportingPhotoLibrary;
  request: ShareRequest;
}

/**
 * An imported one-hour run of 10 km due north from (47, 8), by default with a photo and a clip.
 * The test file must mock expo-crypto and expo-image-manipulator with the modules beside this one.
 */
export async function createShareFixture({
  assets = [buildPhoto('photo-1', 1200), buildClip('clip-1', 2400)],
  workout = {},
}: { assets?: FakeAsset[]; workout?: Partial<FakeWorkout> } = {}): Promise<ShareFixture> {
  const server = new FakeApiServer();
  const files = new FakeFileStore();
  const photos = new ExportingPhotoLibrary(assets, files);
  const fakeWorkout = buildFakeWorkout({
    start: START,
    placeName: 'Malbun',
    route: buildRoute(),
    ...workout,
  });
  addBundledMaps(files.bundledAssets);
  mockImageState.files = files;
  mockImageState.sizes = new Map(assets.map((asset) => [asset.imageUri, asset]));
  return {
    server,
    photos,
    services: await createImportedServices({ api: server, files, photos, workouts: [fakeWorkout] }),
    request: {
      activityId: fakeWorkout.id,
      activity: buildActivity({ placeName: fakeWorkout.placeName }),
      outlinePath: 'M500 1000L500 0',
      recipientLabel: 'Grandmother',
      includesClips: true,
      isRouteEndsHidden: false,
    },
  };
}

export async function createActiveShare(
  { services, request }: ShareFixture,
  overrides: Partial<ShareRequest> = {},
): Promise<ActiveShare> {
  const share = await createShare(services, { ...request, ...overrides });
  if (share.state !== 'active') throw new Error(`share failed with failure=${share.failure}`);
  return share;
}

/** Fails after the server has stored one object. With `isDeleteDropped`, its DELETE stays pending. */
export async function createFailedShare(
  { server, services, request }: ShareFixture,
  { isDeleteDropped = false } = {},
): Promise<FailedShare> {
  server.addFault('putObject', 'dropped', { skipCount: 1 });
  if (isDeleteDropped) server.addFault('deleteShare', 'dropped');
  const share = await createShare(services, request);
  server.clearFaults();
  if (share.state !== 'failed') throw new Error('share did not fail');
  return share;
}

export async function getShareLink(
  { services }: ShareFixture,
  share: ActiveShare,
): Promise<string> {
  await sendShareLink(services, share);
  return services.shareSheet.sharedLinks[services.shareSheet.sharedLinks.length - 1];
}

export async function createAndOpenShare(
  fixture: ShareFixture,
  overrides: Partial<ShareRequest> = {},
): Promise<OpenedShare> {
  const link = await getShareLink(fixture, await createActiveShare(fixture, overrides));
  return openShareLink(fixture.server, link);
}

/** Everything that a share can leave behind. Compare it with `NO_RESIDUE`. */
export async function listResidue({ server, services }: ShareFixture) {
  return {
    serverShareIds: [...server.shares.keys()],
    secretKeys: await services.secrets.listKeys(),
    temporaryUris: services.files.listTemporaryUris(),
  };
}

export const NO_RESIDUE = { serverShareIds: [], secretKeys: [], temporaryUris: [] };
