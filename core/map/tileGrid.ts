import { wrapLongitude } from '@core/geo/distance';
import type { Projection } from '@core/geo/projection';
import type { Bounds } from '@core/geo/types';

import type { TileAddress } from './archive';
import type { GeoBounds } from './geoBounds';
import { isOverlapping } from './rectangles';

export interface GridTile {
  address: TileAddress;
  /** In meters. Across the antimeridian, x continues while the column wraps. */
  bounds: Bounds;
}

/** The Web Mercator tile grid in the meters of a local projection. */
export interface TileGrid {
  /** The highest zoom whose tiles are at least `tileSizeM` wide. */
  getZoom(tileSizeM: number): number;
  listTiles(zoom: number, area: Bounds): GridTile[];
  projectBounds(bounds: GeoBounds): Bounds;
}

export function createTileGrid({ origin, project }: Projection): TileGrid {
  const { x: metersPerDegree, y: equatorY } = project({ lat: 0, lon: origin.lon + 1 });
  const worldSizeM = 360 * metersPerDegree;
  const worldMinX = -(origin.lon + 180) * metersPerDegree;
  const worldMinY = equatorY - worldSizeM / 2;

  return {
    getZoom: (tileSizeM) => Math.max(0, Math.floor(Math.log2(worldSizeM / tileSizeM))),

    listTiles(zoom, area) {
      const tilesPerSide = 2 ** zoom;
      const sizeM = worldSizeM / tilesPerSide;
      const firstColumn = Math.floor((area.minX - worldMinX) / sizeM);
      const lastColumn = Math.floor((area.maxX - worldMinX) / sizeM);
      const firstRow = Math.max(0, Math.floor((area.minY - worldMinY) / sizeM));
      const lastRow = Math.min(tilesPerSide - 1, Math.floor((area.maxY - worldMinY) / sizeM));

      const tiles: GridTile[] = [];
      for (let row = firstRow; row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          const bounds = {
            minX: worldMinX + column * sizeM,
            minY: worldMinY + row * sizeM,
            maxX: worldMinX + (column + 1) * sizeM,
            maxY: worldMinY + (row + 1) * sizeM,
          };
          const wrappedColumn = ((column % tilesPerSide) + tilesPerSide) % tilesPerSide;
          if (isOverlapping(bounds, area)) {
            tiles.push({ address: { zoom, column: wrappedColumn, row }, bounds });
          }
        }
      }
      return tiles;
    },

    projectBounds({ west, south, east, north }) {
      const halfWidthM = ((east - west) / 2) * metersPerDegree;
      const centerX = wrapLongitude((west + east) / 2 - origin.lon) * metersPerDegree;
      // An archive of the whole world has no eastern or western edge.
      const reachM = east - west >= 360 ? Infinity : halfWidthM;
      return {
        minX: centerX - reachM,
        minY: project({ lat: north, lon: origin.lon }).y,
        maxX: centerX + reachM,
        maxY: project({ lat: south, lon: origin.lon }).y,
      };
    },
  };
}
