import type { Services } from '@/platform/Services';

import { loadPhotoMatches } from './loadPhotoMatches';
import { loadPhotoChoices, savePhotoChoices } from './photoChoices';
import { removeMatches } from './syncMatches';

/** What the user changed on the Photo matches screen. */
export interface PhotoEdits {
  /** The new tick of each asset whose tick changed. */
  selectionById: ReadonlyMap<string, boolean>;
  /** Null keeps the saved cover. */
  coverAssetId: string | null;
}

/**
 * Merges `edits` into the saved choices. Missing assets are removed only with full access, because
 * an asset that the app may not read looks the same as a deleted one.
 */
export async function savePhotoMatches(
  services: Services,
  activityId: string,
  edits: PhotoEdits,
): Promise<void> {
  const { activity, access, candidates } = await loadPhotoMatches(services, activityId);
  const choices = await loadPhotoChoices(services, activity);
  const manualAssetsById = new Map(choices.manualAssets.map((asset) => [asset.id, asset]));
  const excludedIds = new Set(choices.excludedAssetIds);
  const deletedIds = new Set<string>();

  for (const { asset, isMissing } of candidates) {
    const isSelected = edits.selectionById.get(asset.id);
    if (isMissing && access === 'full') {
      manualAssetsById.delete(asset.id);
      deletedIds.add(asset.id);
    } else if (isSelected === true) {
      manualAssetsById.set(asset.id, asset);
      excludedIds.delete(asset.id);
    } else if (isSelected === false) {
      manualAssetsById.delete(asset.id);
      excludedIds.add(asset.id);
    }
  }

  const coverAssetId = edits.coverAssetId ?? choices.coverAssetId;
  const isCoverRemoved =
    coverAssetId !== null && (deletedIds.has(coverAssetId) || excludedIds.has(coverAssetId));
  await savePhotoChoices(services, activity, {
    manualAssets: [...manualAssetsById.values()],
    excludedAssetIds: [...excludedIds],
    coverAssetId: isCoverRemoved ? null : coverAssetId,
  });
  await removeMatches(services, activityId, deletedIds);
}
