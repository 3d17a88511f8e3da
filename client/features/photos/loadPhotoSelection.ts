import type { StoredActivity } from '@/features/activities/storedActivity';
import type { PhotoAccess, PhotoAsset } from '@/platform/photos/PhotoLibrary';
import type { Services } from '@/platform/Services';
import type { TimeRange } from '@core/activity/types';
import { selectCover } from '@core/matching/selectCover';

import type { AssetMatch } from './matchStore';
import { loadPhotoChoices } from './photoChoices';
import { isAssetMissing, syncMatches } from './syncMatches';

export interface PhotoCandidate extends AssetMatch {
  /** True for an automatic match that the user has not excluded, and for a manual one. */
  isSelected: boolean;
}

export interface PhotoSelection {
  access: PhotoAccess;
  /** In time order. */
  candidates: PhotoCandidate[];
  /** The user's choice, which may no longer be selected. */
  chosenCoverId: string | null;
  coverAssetId: string | null;
}

export function compareTakenAt(first: AssetMatch, second: AssetMatch): number {
  return first.asset.takenAt - second.asset.takenAt || (first.asset.id < second.asset.id ? -1 : 1);
}

/** Returns the id of the cover among the selected `candidates` that are in the library. */
export function resolveCoverId(
  candidates: readonly PhotoCandidate[],
  activity: TimeRange,
  chosenCoverId: string | null,
): string | null {
  const available = candidates.filter(({ isSelected, isMissing }) => isSelected && !isMissing);
  const assets = available.map(({ asset }) => asset);
  return selectCover(assets, activity, chosenCoverId);
}

async function toManualMatch(services: Services, asset: PhotoAsset): Promise<AssetMatch> {
  return { asset, result: 'outsideTimeRange', isMissing: await isAssetMissing(services, asset.id) };
}

/** Applies the user's choices to the current automatic matches. */
export async function loadPhotoSelection(
  services: Services,
  activity: StoredActivity,
): Promise<PhotoSelection> {
  const access = await services.photos.getAccess();
  const [matches, choices] = await Promise.all([
    syncMatches(services, activity, access),
    loadPhotoChoices(services, activity),
  ]);
  const matchIds = new Set(matches.map(({ asset }) => asset.id));
  const manualMatches = await Promise.all(
    choices.manualAssets
      .filter(({ id }) => !matchIds.has(id))
      .map((asset) => toManualMatch(services, asset)),
  );

  const manualIds = new Set(choices.manualAssets.map(({ id }) => id));
  const excludedIds = new Set(choices.excludedAssetIds);
  const candidates = [...matches, ...manualMatches].sort(compareTakenAt).map((match) => {
    const { id } = match.asset;
    const isSelected = manualIds.has(id) || (match.result === 'matched' && !excludedIds.has(id));
    return { ...match, isSelected };
  });
  return {
    access,
    candidates,
    chosenCoverId: choices.coverAssetId,
    coverAssetId: resolveCoverId(candidates, activity, choices.coverAssetId),
  };
}
