import { createProjection } from '@core/geo/projection';

import type { MapArchive } from './archive';
import { MapArchiveError } from './errors';
import { getGeoCenter } from './geoBounds';
import { createBounds } from './rectangles';
import { createTileGrid } from './tileGrid';

/** The Protomaps schema has residential streets from this zoom. */
const MIN_STREET_ZOOM = 12;

/** Throws MapArchiveError unless `archive` reaches street level and its central tiles decode. */
export async function verifyStreetMap(archive: MapArchive): Promise<void> {
  const { id, bounds, minZoom, maxZoom } = archive;
  if (maxZoom < MIN_STREET_ZOOM) {
    const detail = `maxZoom=${maxZoom} is below MIN_STREET_ZOOM=${MIN_STREET_ZOOM}`;
    throw new MapArchiveError('noStreets', id, detail);
  }
  const grid = createTileGrid(createProjection(getGeoCenter(bounds)));
  const centralArea = createBounds({ x: 0, y: 0 }, 1, 1);
  for (const zoom of [minZoom, maxZoom]) {
    for (const { address } of grid.listTiles(zoom, centralArea)) await archive.readTile(address);
  }
}
