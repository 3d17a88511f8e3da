import { randomUUID } from 'expo-crypto';
import type { File } from 'expo-file-system';
import { copyAsync, getInfoAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaSubtype,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
  type EventSubscription,
  type GranularPermission,
  type PermissionResponse,
} from 'expo-media-library';
import { Platform } from 'react-native';

import type { TimeRange } from '@core/activity/types';

import type { PhotoAccess, PhotoAsset, PhotoAssetDetails, PhotoLibrary } from './PhotoLibrary';
import { createStagingFile } from '../files/staging';

const IS_WRITE_ONLY = false;
const PERMISSION_TYPES = ['photo', 'video'] satisfies GranularPermission[];

/** Android's media store may lack the dimensions; this is a camera's usual aspect ratio. */
const FALLBACK_SIZE = { width: 1600, height: 1200 };

function toAccess({
  status,
  granted,
  canAskAgain,
  accessPrivileges,
}: PermissionResponse): PhotoAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function toPhotoAsset(metadata: AssetMetadata & { creationTime: number }): PhotoAsset {
  const { id, width, height, duration, creationTime, isFavorite } = metadata;
  const isClip = metadata.mediaType === MediaType.VIDEO;
  return {
    id,
    mediaType: isClip ? 'video' : 'photo',
    takenAt: creationTime,
    ...(width && height ? { width, height } : FALLBACK_SIZE),
    durationS: isClip ? (duration ?? 0) / 1000 : null,
    isFavorite,
  };
}

function hasCreationTime(
  metadata: AssetMetadata,
): metadata is AssetMetadata & { creationTime: number } {
  return metadata.creationTime !== null;
}

/** Asset ids are `ph://` URIs on iOS and `content://` URIs on Android. */
export class MediaPhotoLibrary implements PhotoLibrary {
  private readonly listeners = new Set<() => void>();
  private isAccessGranted = false;
  private librarySubscription: EventSubscription | null = null;

  async getAccess(): Promise<PhotoAccess> {
    return this.applyPermission(await getPermissionsAsync(IS_WRITE_ONLY, PERMISSION_TYPES));
  }

  async requestAccess(): Promise<PhotoAccess> {
    return this.applyPermission(await requestPermissionsAsync(IS_WRITE_ONLY, PERMISSION_TYPES));
  }

  async presentLimitedPicker(): Promise<void> {
    await presentPermissionsPicker(PERMISSION_TYPES);
    // Android resolves when the picker closes, and sends no change event for a new selection.
    this.notifyListeners();
  }

  async listAssets({ start, end }: TimeRange): Promise<PhotoAsset[]> {
    // Without this check, iOS would show its permission dialog and Android would reject.
    if (!(await this.hasAccess())) return [];
    // The native parameters are integers.
    const assets = await new Query()
      .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
      .gte(AssetField.CREATION_TIME, Math.ceil(start))
      .lte(AssetField.CREATION_TIME, Math.floor(end))
      .orderBy({ key: AssetField.CREATION_TIME, ascending: true })
      .exeForMetadata();
    return assets.filter(hasCreationTime).map(toPhotoAsset);
  }

  async getAssetDetails(assetId: string): Promise<PhotoAssetDetails | null> {
    // An instance caches its asset on iOS, so only a new one detects a deletion.
    const asset = new Asset(assetId);
    try {
      await asset.getFilename();
      const [location, subtypes] = await Promise.all([
        asset.getLocation(),
        Platform.OS === 'ios' ? asset.getMediaSubtypes() : null,
      ]);
      return {
        location: location ? { lat: location.latitude, lon: location.longitude } : null,
        isScreenshot: subtypes?.includes(MediaSubtype.SCREENSHOT) ?? false,
      };
    } catch {
      // The module has no existence check; a deleted or inaccessible asset rejects these reads.
      return null;
    }
  }

  async isInCloud(assetId: string): Promise<boolean> {
    if (Platform.OS !== 'ios' || (await this.getAssetDetails(assetId)) === null) return false;
    return new Asset(assetId).getIsInCloud();
  }

  getImageUri(assetId: string): string {
    return assetId;
  }

  getVideoUri(assetId: string): string {
    return assetId;
  }

  async getClipSizeBytes(assetId: string): Promise<number | null> {
    if (Platform.OS === 'android') {
      const info = await getInfoAsync(assetId);
      return info.exists ? info.size : null;
    }
    if ((await this.getAssetDetails(assetId)) === null || (await this.isInCloud(assetId)))
      return null;
    // The modules report no size for an edited clip on iOS, so a temporary export is measured.
    const file = await this.copyClip(assetId);
    const sizeBytes = file.size;
    file.delete();
    return sizeBytes;
  }

  async exportClip(assetId: string): Promise<string> {
    return (await this.copyClip(assetId)).uri;
  }

  /** Both systems' image loaders return the poster frame when they are given a clip. */
  async exportClipPoster(assetId: string): Promise<string> {
    const context = ImageManipulator.manipulate(assetId);
    try {
      const image = await context.renderAsync();
      try {
        return (await image.saveAsync({ format: SaveFormat.JPEG })).uri;
      } finally {
        image.release();
      }
    } finally {
      context.release();
    }
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    this.updateLibrarySubscription();
    return () => {
      this.listeners.delete(listener);
      this.updateLibrarySubscription();
    };
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  private applyPermission(response: PermissionResponse): PhotoAccess {
    this.isAccessGranted = response.granted;
    this.updateLibrarySubscription();
    return toAccess(response);
  }

  /** Android's observer queries the library on each change, and a refused query crashes the app. */
  private updateLibrarySubscription(): void {
    if (this.isAccessGranted && this.listeners.size > 0) {
      this.librarySubscription ??= addListener(() => this.notifyListeners());
    } else {
      this.librarySubscription?.remove();
      this.librarySubscription = null;
    }
  }

  private async hasAccess(): Promise<boolean> {
    const access = await this.getAccess();
    return access === 'full' || access === 'limited';
  }

  /** `Asset.getUri` is not used: on iOS it returns the original, with any trimmed footage. */
  private async copyClip(assetId: string): Promise<File> {
    // On iOS, `copyAsync` never settles without permission.
    if (!(await this.hasAccess())) throw new Error(`No photo access to copy assetId=${assetId}`);
    const file = createStagingFile(`clip-${randomUUID()}`);
    try {
      await copyAsync({ from: assetId, to: file.uri });
      return file;
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
  }
}
