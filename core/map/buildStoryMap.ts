import { computeBounds } from '@core/geo/bounds';
import { computeCenter, createProjection } from '@core/geo/projection';
import type { LatLon, Point } from '@core/geo/types';

import type { MapArchive } from './archive';
import { type BuiltView, buildView } from './buildView';
import { containsPoint } from './rectangles';
import { createTileGrid, type TileGrid } from './tileGrid';
import { cacheTiles, type MapArchives } from './tilePatches';
import type { StoryMap } from './types';
import { frameRouteView, frameWideView } from './viewFrames';

const STREET_ATTRIBUTION = '© OpenStreetMap contributors';
const WORLD_ATTRIBUTION = 'GSHHG · Natural Earth · GeoNames';
const MIN_STREET_COVERAGE = 0.5;
const COVERAGE_SAMPLE_COUNT = 200;

/** Returns the fraction of `points` that lie in at least one of `archives`. */
function computeCoverage(
  grid: TileGrid,
  archives: readonly MapArchive[],
  points: readonly Point[],
): number {
  const areas = archives.map(({ bounds }) => grid.projectBounds(bounds));
  const stride = Math.ceil(points.length / COVERAGE_SAMPLE_COUNT);
  const samples = points.filter((_, index) => index % stride === 0);
  const covered = samples.filter((point) => areas.some((area) => containsPoint(area, point)));
  return covered.length / samples.length;
}

function sortByCoverage(
  grid: TileGrid,
  archives: readonly MapArchive[],
  points: readonly Point[],
): MapArchive[] {
  return archives
    .map((archive) => ({ archive, coverage: computeCoverage(grid, [archive], points) }))
    .sort((first, second) => second.coverage - first.coverage)
    .map(({ archive }) => archive);
}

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
  const hasStreetDetail = computeCoverage(grid, archives.streetMaps, points) >= MIN_STREET_COVERAGE;
  const sortedArchives = {
    streetMaps: sortByCoverage(grid, archives.streetMaps, points).map(cacheTiles),
    world: cacheTiles(archives.world),
  };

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
