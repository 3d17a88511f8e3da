import { computeBounds } from '@core/geo/bounds';
import { computeCenter, createProjection } from '@core/geo/projection';
import type { LatLon, Point } from '@core/geo/types';

import { decodeArchiveData, type MapArchive } from './archive';
import { type LabelCandidate, readLabelCandidates, selectLabels } from './labelCandidates';
import { getOmittedStreetKinds, getOmittedWorldKinds } from './levelOfDetail';
import { appendPatchPaths } from './patchPaths';
import { containsPoint, getLongerSide } from './rectangles';
import { createTileGrid, type TileGrid } from './tileGrid';
import { cacheTiles, collectPatches, type MapArchives } from './tilePatches';
import type { MapView, StoryMap } from './types';
import { frameRouteView, frameWideView, type ViewFrame } from './viewFrames';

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

async function buildView(
  grid: TileGrid,
  archives: MapArchives,
  { minTileSizeM, ...frame }: ViewFrame,
): Promise<{ view: MapView; attributions: string[] }> {
  const { focus, bounds, pathUnitM } = frame;
  const focusSideM = getLongerSide(focus);
  const patches = await collectPatches(grid, archives, bounds, grid.getZoom(minTileSizeM));
  const { streetPatches, worldPatches, worldLabelPatches } = patches;

  const paths: MapView['paths'] = {};
  const candidates: LabelCandidate[] = [];
  const patchGroups = [
    { group: streetPatches, omittedKinds: getOmittedStreetKinds(focusSideM) },
    { group: worldPatches, omittedKinds: getOmittedWorldKinds(focusSideM) },
  ];
  for (const { group, omittedKinds } of patchGroups) {
    for (const patch of group) {
      await decodeArchiveData(patch.archive.id, () => {
        appendPatchPaths(paths, patch, { pathUnitM, omittedKinds });
        candidates.push(...readLabelCandidates(patch));
      });
    }
  }
  candidates.push(...worldLabelPatches.flatMap(readLabelCandidates));

  const hasWorldData = worldPatches.length + worldLabelPatches.length > 0;
  return {
    view: { ...frame, paths, labels: selectLabels(candidates, focus) },
    attributions: [
      ...(streetPatches.length > 0 ? [STREET_ATTRIBUTION] : []),
      ...(hasWorldData ? [WORLD_ATTRIBUTION] : []),
    ],
  };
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
  const attributions = [STREET_ATTRIBUTION, WORLD_ATTRIBUTION].filter((attribution) =>
    [...close.attributions, ...wide.attributions].includes(attribution),
  );
  return {
    origin: projection.origin,
    wideView: wide.view,
    routeView: close.view,
    hasStreetDetail,
    attribution: attributions.join(' · '),
  };
}
