import type { MediaType, TimeRange, Timestamp } from '@core/activity/types';
import type { LatLon } from '@core/geo/types';

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type PhotoAccess = 'undetermined' | 'full' | 'limited' | 'denied' | 'blocked';

/** A reference to a photo or clip. */
export interface PhotoAsset {
  id: string;
  mediaType: MediaType;
  takenAt: Timestamp;
  /** Pixel dimensions as displayed, after rotation. */
  width: number;
  height: number;
  /** Null for a photo. */
  durationS: number | null;
  isFavorite: boolean;
}

/** The properties that cost one native call for each asset. */
export interface PhotoAssetDetails {
  location: LatLon | null;
  isScreenshot: boolean;
}

export interface PhotoLibrary {
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Opens the picker of limited access. The result arrives through `subscribe`. */
  presentLimitedPicker(): Promise<void>;
  /** Assets taken inside `range`, inclusive, oldest first. Empty without access. */
  listAssets(range: TimeRange): Promise<PhotoAsset[]>;
  /** Null when the asset was deleted or is not accessible; the two are indistinguishable. */
  getAssetDetails(assetId: string): Promise<PhotoAssetDetails | null>;
  /** True when the original must be downloaded from iCloud before it can be read. */
  isInCloud(assetId: string): Promise<boolean>;
  /** A still image of the photo or clip, for expo-image; for a photo, also for the manipulator. */
  getImageUri(assetId: string): string;
  /** The clip, for expo-video. */
  getVideoUri(assetId: string): string;
  /** The clip's size, for the estimate before a share. Null when it would need a download. */
  getClipSizeBytes(assetId: string): Promise<number | null>;
  /** Copies the edited clip to a temporary file, which the caller deletes. Returns its URI. */
  exportClip(assetId: string): Promise<string>;
  /** Writes the clip's first frame to a temporary file, which the caller deletes. */
  exportClipPoster(assetId: string): Promise<string>;
  /** Calls `listener` when assets or the limited selection change. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}
