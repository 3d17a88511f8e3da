import { defineActivityLock } from '@/features/activities/activityLock';
import { readRoute } from '@/features/activities/cache/sampleStore';
import type { StoredActivity } from '@/features/activities/storedActivity';
import type { PhotoAccess, PhotoAsset } from '@/platform/photos/PhotoLibrary';
import type { Services } from '@/platform/Services';
import { matchPhotos } from '@core/matching/matchPhotos';
import { getMatchRange, isInRange } from '@core/matching/timeRanges';

import { readMatches, writeMatches, type AssetMatch } from './matchStore';

const runWithMatchLock = defineActivityLock();

export async function isAssetMissing(services: Services, assetId: string): Promise<boolean> {
  return (await services.photos.getAssetDetails(assetId)) === null;
}

/** The derived distance changes whenever the cached route does. */
function buildInputKey(activity: StoredActivity, access: PhotoAccess): string {
  return [activity.revision, activity.derivedTotals?.distanceM, access].join('|');
}

async function matchAssets(
  services: Services,
  activity: StoredActivity,
  assets: PhotoAsset[],
): Promise<AssetMatch[]> {
  const inputs = await Promise.all(
    assets.map(async ({ id, takenAt }) => {
      const details = await services.photos.getAssetDetails(id);
      return { takenAt, location: null, isScreenshot: false, ...details };
    }),
  );
  const hasLocation = inputs.some(({ location }) => location !== null);
  const route = hasLocation ? await readRoute(services, activity.id) : [];
  const results = matchPhotos(inputs, activity, route);
  return assets.map((asset, index) => ({ asset, result: results[index], isMissing: false }));
}

/** Returns the earlier matches that were deleted, as opposed to moved to another date. */
async function findMissingMatches(
  services: Services,
  activity: StoredActivity,
  unlistedMatches: AssetMatch[],
): Promise<AssetMatch[]> {
  const matchRange = getMatchRange(activity);
  const matches = await Promise.all(
    unlistedMatches
      .filter(({ asset, result }) => result === 'matched' && isInRange(asset.takenAt, matchRange))
      .map(async (match) => ({
        ...match,
        isMissing: await isAssetMissing(services, match.asset.id),
      })),
  );
  return matches.filter(({ isMissing }) => isMissing);
}

/**
 * Matches the assets in the activity's match range against its cached route. Only new assets are
 * examined, and a matched asset that has left the library is kept as missing.
 */
export function syncMatches(
  services: Services,
  activity: StoredActivity,
  access: PhotoAccess,
): Promise<AssetMatch[]> {
  return runWithMatchLock(services, activity.id, async () => {
    const [assets, stored] = await Promise.all([
      services.photos.listAssets(getMatchRange(activity)),
      readMatches(services, activity.id),
    ]);
    const inputKey = buildInputKey(activity, access);
    const storedById = new Map(stored.matches.map((match) => [match.asset.id, match]));
    const knownMatches: AssetMatch[] = [];
    const newAssets: PhotoAsset[] = [];
    for (const asset of assets) {
      const match = storedById.get(asset.id);
      storedById.delete(asset.id);
      if (match && !match.isMissing && stored.inputKey === inputKey) {
        knownMatches.push({ ...match, asset });
      } else {
        newAssets.push(asset);
      }
    }
    const unlistedMatches = [...storedById.values()];
    if (newAssets.length === 0 && unlistedMatches.length === 0) return knownMatches;

    const matches = [
      ...knownMatches,
      ...(await matchAssets(services, activity, newAssets)),
      ...(await findMissingMatches(services, activity, unlistedMatches)),
    ];
    await writeMatches(services, activity.id, { inputKey, matches });
    return matches;
  });
}

export function removeMatches(
  services: Services,
  activityId: string,
  assetIds: ReadonlySet<string>,
): Promise<void> {
  return runWithMatchLock(services, activityId, async () => {
    const { inputKey, matches } = await readMatches(services, activityId);
    await writeMatches(services, activityId, {
      inputKey,
      matches: matches.filter(({ asset }) => !assetIds.has(asset.id)),
    });
  });
}
