import { Platform } from 'react-native';

import type { FakeAsset } from '../../dev/fakes/FakePhotoLibrary';

/*
 * Replaces expo-media-library. The behavior follows its Asset.swift, Query.swift, AssetMapper.swift
 * and their Kotlin counterparts, for the platform that Jest simulates.
 */

export const AssetField = { CREATION_TIME: 'creationTime', MEDIA_TYPE: 'mediaType' };
export const MediaType = { IMAGE: 'image', VIDEO: 'video', AUDIO: 'audio' };
export const MediaSubtype = { SCREENSHOT: 'screenshot' };

type Answer = 'all' | 'limited' | 'denied' | 'blocked';

function createState() {
  return {
    permission: 'undetermined' as Answer | 'undetermined',
    answer: 'all' as Answer,
    assets: [] as FakeAsset[],
    listeners: new Set<(event: object) => void>(),
  };
}

export const mediaLibrary = createState();

export function resetMediaLibrary(): void {
  Object.assign(mediaLibrary, createState());
}

export function emitLibraryChange(): void {
  mediaLibrary.listeners.forEach((listener) => listener({ hasIncrementalChanges: false }));
}

export function listVisibleAssets(): FakeAsset[] {
  const { permission, assets } = mediaLibrary;
  return assets.filter(
    (asset) => permission === 'all' || (permission === 'limited' && asset.isInLimitedSelection),
  );
}

export async function getPermissionsAsync() {
  const { permission } = mediaLibrary;
  const granted = permission === 'all' || permission === 'limited';
  const refusedStatus = permission === 'undetermined' ? 'undetermined' : 'denied';
  return {
    granted,
    status: granted ? 'granted' : refusedStatus,
    canAskAgain: permission !== 'blocked',
    accessPrivileges: granted ? permission : 'none',
    expires: 'never',
  };
}

export async function requestPermissionsAsync(writeOnly: boolean) {
  if (!writeOnly) mediaLibrary.permission = mediaLibrary.answer;
  return getPermissionsAsync();
}

/** The user selects every asset. Only iOS reports that as a change of the library. */
export async function presentPermissionsPicker() {
  mediaLibrary.assets = mediaLibrary.assets.map((asset) => ({
    ...asset,
    isInLimitedSelection: true,
  }));
  if (Platform.OS === 'ios') setTimeout(emitLibraryChange);
}

export function addListener(listener: (event: object) => void) {
  mediaLibrary.listeners.add(listener);
  return { remove: () => mediaLibrary.listeners.delete(listener) };
}

function toMetadata(asset: FakeAsset) {
  return {
    id: asset.id,
    filename: 'IMG_0001',
    mediaType: asset.mediaType === 'video' ? MediaType.VIDEO : MediaType.IMAGE,
    width: asset.width || null,
    height: asset.height || null,
    duration: asset.durationS === null ? null : asset.durationS * 1000,
    creationTime: asset.takenAt,
    modificationTime: null,
    isFavorite: asset.isFavorite,
  };
}

type Metadata = ReturnType<typeof toMetadata>;

function requireInteger(value: number): void {
  if (!Number.isInteger(value)) throw new Error(`Cannot convert ${value} to Int`);
}

export class Query {
  private rows = listVisibleAssets().map(toMetadata);

  within(field: keyof Metadata, values: unknown[]) {
    return this.filterRows((row) => values.includes(row[field]));
  }

  gte(field: 'creationTime', value: number) {
    requireInteger(value);
    return this.filterRows((row) => row[field] >= value);
  }

  lte(field: 'creationTime', value: number) {
    requireInteger(value);
    return this.filterRows((row) => row[field] <= value);
  }

  orderBy({ key, ascending }: { key: 'creationTime'; ascending: boolean }) {
    this.rows.sort((a, b) => (ascending ? 1 : -1) * (a[key] - b[key]));
    return this;
  }

  async exeForMetadata() {
    if (!(await getPermissionsAsync()).granted)
      throw new Error('The query would prompt or be refused');
    return this.rows;
  }

  private filterRows(predicate: (row: Metadata) => boolean) {
    this.rows = this.rows.filter(predicate);
    return this;
  }
}

function requireIos(methodName: string): void {
  if (Platform.OS !== 'ios') throw new Error(`${methodName} is only available on iOS`);
}

export class Asset {
  private cachedAsset: FakeAsset | undefined;

  constructor(readonly id: string) {}

  async getFilename() {
    return toMetadata(this.loadAsset()).filename;
  }

  async getLocation() {
    const { location } = this.loadAsset();
    return location && { latitude: location.lat, longitude: location.lon };
  }

  getMediaSubtypes() {
    requireIos('getMediaSubtypes');
    return Promise.resolve(this.loadAsset().isScreenshot ? [MediaSubtype.SCREENSHOT] : []);
  }

  async getIsInCloud() {
    requireIos('getIsInCloud');
    return this.loadAsset().isInCloud;
  }

  private loadAsset(): FakeAsset {
    this.cachedAsset ??= listVisibleAssets().find(({ id }) => id === this.id);
    if (!this.cachedAsset) throw new Error(`Asset not found: ${this.id}`);
    return this.cachedAsset;
  }
}
