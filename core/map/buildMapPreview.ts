import { createProjection } from '@core/geo/projection';

import type { MapArchive } from './archive';
import { buildView } from './buildView';
import { getGeoCenter, measureGeoBounds } from './geoBounds';
import { createTileGrid } from './tileGrid';
import type { MapContext, MapView } from './types';
import { framePreview } from './viewFrames';

/** A wider picture would lose the streets. */
const MAX_PREVIEW_WIDTH_M = 11_000;
const MIN_PREVIEW_WIDTH_M = 500;

export interface MapPreview extends MapContext {
  view: MapView;
}

/** Returns a picture of the center of `streetMap`, twice as wide as it is high. */
export async function buildMapPreview(
  streetMap: MapArchive,
  world: MapArchive,
): Promise<MapPreview> {
  const origin = getGeoCenter(streetMap.bounds);
  const { widthM } = measureGeoBounds(streetMap.bounds);
  const frame = framePreview(Math.max(MIN_PREVIEW_WIDTH_M, Math.min(MAX_PREVIEW_WIDTH_M, widthM)));
  const grid = createTileGrid(createProjection(origin));
  const { view } = await buildView(grid, { streetMaps: [streetMap], world }, frame);
  return { origin, hasStreetDetail: true, view };
}
