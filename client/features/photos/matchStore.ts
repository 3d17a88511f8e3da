import { getActivityCache } from '@/features/activities/cache/ActivityCache';
import type { PhotoAsset } from '@/platform/photos/PhotoLibrary';
import type { Services } from '@/platform/Services';
import type { MatchResult } from '@core/matching/matchPhotos';

/** An asset from the activity's match range, with the result of matching it. */
export interface AssetMatch {
  asset: PhotoAsset;
  result: MatchResult;
  isMissing: boolean;
}

export interface StoredMatches {
  /** Identifies everything besides the asset that the results depend on. */
  inputKey: string;
  matches: AssetMatch[];
}

export function readMatches(services: Services, activityId: string): Promise<StoredMatches> {
  return getActivityCache(services).run(async (connection) => {
    const [row] = await connection.getAllAsync<{ inputKey: string; matchesJson: string }>(
      'SELECT inputKey, matchesJson FROM photoMatches WHERE activityId = ?',
      [activityId],
    );
    return { inputKey: row?.inputKey ?? '', matches: row ? JSON.parse(row.matchesJson) : [] };
  });
}

/** Does nothing when the activity has been deleted. */
export async function writeMatches(
  services: Services,
  activityId: string,
  { inputKey, matches }: StoredMatches,
): Promise<void> {
  await getActivityCache(services).run((connection) =>
    connection.runAsync('REPLACE INTO photoMatches SELECT id, ?, ? FROM activities WHERE id = ?', [
      inputKey,
      JSON.stringify(matches),
      activityId,
    ]),
  );
}
