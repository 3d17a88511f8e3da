import type {
  PhotoAccess,
  PhotoAsset,
  PhotoAssetDetails,
  PhotoLibrary,
} from '@/platform/photos/PhotoLibrary';
import type { TimeRange } from '@core/activity/types';

import { Emitter } from './Emitter';

export interface FakeAsset extends PhotoAsset, PhotoAssetDetails {
  /** The photo, or the clip's first frame. */
  imageUri: string;
  clip: { uri: string; sizeBytes: number } | null;
  isInCloud: boolean;
  /** Whether the asset is visible under limited access. */
  isInLimitedSelection: boolean;
}

export type FakePhotoOptions = Partial<
  Pick<FakePhotoLibrary, 'assets' | 'access' | 'accessAfterRequest' | 'onAccessChange'>
>;

const MISSING_URI = 'data:,';

/** An in-memory photo library. */
export class FakePhotoLibrary implements PhotoLibrary {
  access: PhotoAccess = 'full';
  /** The user's answer to the permission dialog. */
  accessAfterRequest: PhotoAccess = 'full';
  onAccessChange?: (access: PhotoAccess) => Promise<void>;

  private assetsById = new Map<string, FakeAsset>();
  private readonly changes = new Emitter();

  constructor(options: FakePhotoOptions = {}) {
    Object.assign(this, options);
  }

  get assets(): readonly FakeAsset[] {
    return [...this.assetsById.values()];
  }

  /** Replaces the library without notifying subscribers, like a change while the app is closed. */
  set assets(assets: readonly FakeAsset[]) {
    this.assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  }

  addAsset(asset: FakeAsset): void {
    this.assetsById.set(asset.id, asset);
    this.changes.emit();
  }

  deleteAsset(assetId: string): void {
    this.assetsById.delete(assetId);
    this.changes.emit();
  }

  async setAccess(access: PhotoAccess): Promise<void> {
    this.access = access;
    await this.onAccessChange?.(access);
    this.changes.emit();
  }

  async getAccess(): Promise<PhotoAccess> {
    return this.access;
  }

  async requestAccess(): Promise<PhotoAccess> {
    if (this.access === 'undetermined' || this.access === 'denied') {
      await this.setAccess(this.accessAfterRequest);
    }
    return this.access;
  }

  /** Simulates a user who selects every asset. */
  async presentLimitedPicker(): Promise<void> {
    this.assets = this.assets.map((asset) => ({ ...asset, isInLimitedSelection: true }));
    this.changes.emit();
  }

  async listAssets({ start, end }: TimeRange): Promise<PhotoAsset[]> {
    return this.assets
      .filter((asset) => asset.takenAt >= start && asset.takenAt <= end && this.isVisible(asset))
      .sort((left, right) => left.takenAt - right.takenAt)
      .map(({ id, mediaType, takenAt, width, height, durationS, isFavorite }) => ({
        id,
        mediaType,
        takenAt,
        width,
        height,
        durationS,
        isFavorite,
      }));
  }

  async getAssetDetails(assetId: string): Promise<PhotoAssetDetails | null> {
    const asset = this.findAsset(assetId);
    return asset ? { location: asset.location, isScreenshot: asset.isScreenshot } : null;
  }

  async isInCloud(assetId: string): Promise<boolean> {
    return this.findAsset(assetId)?.isInCloud ?? false;
  }

  getImageUri(assetId: string): string {
    return this.findAsset(assetId)?.imageUri ?? MISSING_URI;
  }

  getVideoUri(assetId: string): string {
    return this.findAsset(assetId)?.clip?.uri ?? MISSING_URI;
  }

  async getClipSizeBytes(assetId: string): Promise<number | null> {
    const asset = this.findAsset(assetId);
    return asset?.clip && !asset.isInCloud ? asset.clip.sizeBytes : null;
  }

  async exportClip(assetId: string): Promise<string> {
    const clip = this.findAsset(assetId)?.clip;
    if (!clip) throw new Error(`assetId=${assetId} is not an accessible clip`);
    return clip.uri;
  }

  async exportClipPoster(assetId: string): Promise<string> {
    const asset = this.findAsset(assetId);
    if (!asset?.clip) throw new Error(`assetId=${assetId} is not an accessible clip`);
    return asset.imageUri;
  }

  subscribe(listener: () => void): () => void {
    return this.changes.subscribe(listener);
  }

  private findAsset(assetId: string): FakeAsset | undefined {
    const asset = this.assetsById.get(assetId);
    return asset && this.isVisible(asset) ? asset : undefined;
  }

  private isVisible(asset: FakeAsset): boolean {
    return this.access === 'full' || (this.access === 'limited' && asset.isInLimitedSelection);
  }
}
