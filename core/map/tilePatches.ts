import type { VectorTile } from '@mapbox/vector-tile';

import type { Bounds } from '@core/geo/types';

import type { MapArchive, TileAddress } from './archive';
import { hasArea, intersectBounds, subtractBounds } from './rectangles';
import type { TileGrid } from './tileGrid';

/** Enlarged from below this zoom, a street map shows less than the world base does. */
const MIN_FALLBACK_ZOOM = 10;
/** A region that fills so few tiles of the next zoom is read there, for its extra detail. */
const MAX_FINER_TILE_COUNT = 12;

/** The part of one tile that a view draws. */
export interface TilePatch {
  archive: MapArchive;
  tile: VectorTile;
  tileBounds: Bounds;
  /** Inside `tileBounds`. */
  area: Bounds;
}

export interface MapArchives {
  /** Best first. */
  streetMaps: readonly MapArchive[];
  world: MapArchive;
}

export interface ViewPatches {
  /** These do not overlap. */
  streetPatches: TilePatch[];
  /** The area that `streetPatches` leave uncovered. */
  worldPatches: TilePatch[];
  /** The area under overlays: one that is cut along a border lacks the towns across it. */
  worldLabelPatches: TilePatch[];
}

/** Returns an archive that decodes each tile once. It holds every tile that it has read. */
export function cacheTiles(archive: MapArchive): MapArchive {
  const tiles = new Map<string, Promise<VectorTile | null>>();
  const readTile = (address: TileAddress): Promise<VectorTile | null> => {
    const key = `${address.zoom}/${address.column}/${address.row}`;
    const tile = tiles.get(key) ?? archive.readTile(address);
    tiles.set(key, tile);
    return tile;
  };
  return { ...archive, readTile };
}

/** Across the border that its source was cut along, an overlay has only the `earth` layer. */
export function hasContent(archive: MapArchive, tile: VectorTile): boolean {
  return !archive.isOverlay || Object.keys(tile.layers).some((name) => name !== 'earth');
}

async function readPatches(
  grid: TileGrid,
  archive: MapArchive,
  zoom: number,
  areas: readonly Bounds[],
): Promise<{ patches: TilePatch[]; absentAreas: Bounds[] }> {
  const patches: TilePatch[] = [];
  const absentAreas: Bounds[] = [];
  for (const requestedArea of areas) {
    for (const { address, bounds: tileBounds } of grid.listTiles(zoom, requestedArea)) {
      const area = intersectBounds(requestedArea, tileBounds);
      const tile = await archive.readTile(address);
      if (tile && hasContent(archive, tile)) patches.push({ archive, tile, tileBounds, area });
      else absentAreas.push(area);
    }
  }
  return { patches, absentAreas };
}

/**
 * Covers `bounds` with tiles of `zoom`, or of an archive's highest zoom where that is lower. Beyond
 * the edge of a street map come the next street map, then lower zooms, then the world base.
 */
export async function collectPatches(
  grid: TileGrid,
  { streetMaps, world }: MapArchives,
  bounds: Bounds,
  zoom: number,
): Promise<ViewPatches> {
  const streetPatches: TilePatch[] = [];
  const overlayAreas: Bounds[] = [];
  let openAreas = [bounds];

  const fillFromOverlay = async (archive: MapArchive): Promise<void> => {
    const coverage = grid.projectBounds(archive.bounds);
    const areas = openAreas.map((area) => intersectBounds(area, coverage)).filter(hasArea);
    const finerTiles = areas.flatMap((area) => grid.listTiles(zoom + 1, area));
    const extraZoom = finerTiles.length <= MAX_FINER_TILE_COUNT ? 1 : 0;
    const archiveZoom = Math.min(zoom + extraZoom, archive.maxZoom);
    const { patches, absentAreas } = await readPatches(grid, archive, archiveZoom, areas);
    if (patches.length === 0) return;
    streetPatches.push(...patches);
    overlayAreas.push(...patches.map(({ area }) => area));
    openAreas = [...openAreas.flatMap((area) => subtractBounds(area, coverage)), ...absentAreas];
  };
  const fillFromTiles = async (archive: MapArchive, archiveZoom: number): Promise<void> => {
    const { patches, absentAreas } = await readPatches(grid, archive, archiveZoom, openAreas);
    if (patches.length === 0) return;
    streetPatches.push(...patches);
    openAreas = absentAreas;
  };

  const usableMaps = streetMaps.filter(({ minZoom }) => minZoom <= zoom);
  for (const archive of usableMaps) {
    if (archive.isOverlay) await fillFromOverlay(archive);
    else await fillFromTiles(archive, Math.min(zoom, archive.maxZoom));
  }
  for (let fallbackZoom = zoom - 1; fallbackZoom >= MIN_FALLBACK_ZOOM; fallbackZoom--) {
    for (const archive of usableMaps) {
      if (!archive.isOverlay) await fillFromTiles(archive, fallbackZoom);
    }
  }

  const worldZoom = Math.max(world.minZoom, Math.min(zoom, world.maxZoom));
  return {
    streetPatches,
    worldPatches: (await readPatches(grid, world, worldZoom, openAreas)).patches,
    worldLabelPatches: (await readPatches(grid, world, worldZoom, overlayAreas)).patches,
  };
}
