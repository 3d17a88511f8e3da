import { computeBounds } from '@core/geo/bounds';
import { computeCenter, createProjection } from '@core/geo/projection';
import type { LatLon } from '@core/geo/types';

import { type BuiltView, buildView } from './buildView';
import { rankStreetMaps } from './coverage';
import { createTileGrid } from './tileGrid';
import { cacheTiles, type MapArchives } from './tilePatches';
import type { StoryMap } from './types';
import { frameRouteView, frameWideView } from './viewFrames';

const STREET_ATTRIBUTION = '© OpenStreetMap contributors';
const WORLD_ATTRIBUTION = 'GSHHG · Natural Earth · GeoNames';

function getAttribution(views: readonly BuiltView[]): string {
  return [
    ...(views.some((view) => view.hasStreetData) ? [STREET_ATTRIBUTION] : []),
    ...(views.some((view) => view.hasWorldData) ? [WORLD_ATTRIBUTION] : []),
  ].join(' · ');
}

/**
 * Clips and simplifies the map around a non-empty `route`. The street map that contains most of the
 * route is drawn first; among equals, the earlier in `archives.streetMaps`. Throws MapArchiveError
 * when a tile is corrupt.
 */
export async function buildStoryMap(
  route: readonly LatLon[],
  archives: MapArchives,
): Promise<StoryMap> {
  const projection = createProjection(computeCenter(route));
  const grid = createTileGrid(projection);
  const points = route.map(projection.project);
  const routeBounds = computeBounds(points);
  const cachedMaps = archives.streetMaps.map(cacheTiles);
  const { streetMaps, hasStreetDetail } = await rankStreetMaps(grid, cachedMaps, points);
  const sortedArchives = { streetMaps, world: cacheTiles(archives.world) };

  const close = await buildView(grid, sortedArchives, frameRouteView(routeBounds));
  const wide = await buildView(grid, sortedArchives, frameWideView(routeBounds, hasStreetDetail));
  return {
    origin: projection.origin,
    wideView: wide.view,
    routeView: close.view,
    hasStreetDetail,
    attribution: getAttribution([close, wide]),
  };
}
