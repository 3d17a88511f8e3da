import { getActivityCache } from '@/features/activities/cache/ActivityCache';
import { listUsableMapIds } from '@/features/maps/importedMapStore';
import { loadStoryMap } from '@/features/maps/loadStoryMap';
import type { Services } from '@/platform/Services';
import { REGION_ARCHIVES } from '@assets/maps/archives';
import type { RoutePoint } from '@core/activity/types';
import type { StoryMap } from '@core/map/types';

/** A city map takes up to 1 MB. */
export const MAX_CACHED_MAP_COUNT = 50;

/** Identifies the archives and the route; a route that is still synchronizing only grows. */
async function computeInputKey(services: Services, route: RoutePoint[]): Promise<string> {
  const regionIds = REGION_ARCHIVES.map(({ id }) => id);
  return JSON.stringify([route.length, regionIds, await listUsableMapIds(services)]);
}

function readMap(
  services: Services,
  activityId: string,
  inputKey: string,
): Promise<StoryMap | null> {
  return getActivityCache(services).run(async (connection) => {
    const [row] = await connection.getAllAsync<{ mapJson: string }>(
      'SELECT mapJson FROM storyMaps WHERE activityId = ? AND inputKey = ?',
      [activityId, inputKey],
    );
    return row ? JSON.parse(row.mapJson) : null;
  });
}

/** Evicts the oldest maps. Stores nothing when the activity has been deleted. */
function writeMap(
  services: Services,
  activityId: string,
  inputKey: string,
  map: StoryMap,
): Promise<void> {
  return getActivityCache(services).runTransaction(async (connection) => {
    await connection.runAsync(
      'REPLACE INTO storyMaps SELECT id, ?, ? FROM activities WHERE id = ?',
      [inputKey, JSON.stringify(map), activityId],
    );
    await connection.runAsync(
      'DELETE FROM storyMaps WHERE rowid NOT IN (SELECT rowid FROM storyMaps ORDER BY rowid DESC LIMIT ?)',
      [MAX_CACHED_MAP_COUNT],
    );
  });
}

/** Clipping the tiles is the slowest stage of opening a story, so its result is cached. */
export async function loadCachedMap(
  services: Services,
  activityId: string,
  route: RoutePoint[],
): Promise<StoryMap | null> {
  if (route.length === 0) return null;
  const inputKey = await computeInputKey(services, route);
  const cachedMap = await readMap(services, activityId, inputKey);
  if (cachedMap !== null) return cachedMap;

  const map = await loadStoryMap(services, route);
  await writeMap(services, activityId, inputKey, map);
  return map;
}
