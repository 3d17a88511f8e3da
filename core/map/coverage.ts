import type { Point } from '@core/geo/types';

import type { MapArchive } from './archive';
import { containsPoint, createBounds } from './rectangles';
import type { TileGrid } from './tileGrid';
import { hasContent } from './tilePatches';

const SAMPLE_COUNT = 24;
const MIN_STREET_COVERAGE = 0.5;

export interface StreetMapRanking {
  /** Those that contain more of the route come first; equals keep their order. */
  streetMaps: MapArchive[];
  hasStreetDetail: boolean;
}

async function isPointCovered(grid: TileGrid, archive: MapArchive, point: Point): Promise<boolean> {
  if (!containsPoint(grid.projectBounds(archive.bounds), point)) return false;
  if (!archive.isOverlay) return true;
  const [gridTile] = grid.listTiles(archive.maxZoom, createBounds(point, 1, 1));
  const tile = gridTile ? await archive.readTile(gridTile.address) : null;
  return tile !== null && hasContent(archive, tile);
}

export async function rankStreetMaps(
  grid: TileGrid,
  streetMaps: readonly MapArchive[],
  route: readonly Point[],
): Promise<StreetMapRanking> {
  const stride = Math.ceil(route.length / SAMPLE_COUNT);
  const samples = route.filter((_, index) => index % stride === 0);
  const coverages: { archive: MapArchive; coveredSamples: Point[] }[] = [];
  for (const archive of streetMaps) {
    const coveredSamples: Point[] = [];
    for (const sample of samples) {
      if (await isPointCovered(grid, archive, sample)) coveredSamples.push(sample);
    }
    // An overlay that misses the route would be an isolated patch of detail in the margin.
    if (coveredSamples.length > 0 || !archive.isOverlay)
      coverages.push({ archive, coveredSamples });
  }
  coverages.sort((first, second) => second.coveredSamples.length - first.coveredSamples.length);

  const coveredCount = new Set(coverages.flatMap(({ coveredSamples }) => coveredSamples)).size;
  return {
    streetMaps: coverages.map(({ archive }) => archive),
    hasStreetDetail: coveredCount >= samples.length * MIN_STREET_COVERAGE,
  };
}
