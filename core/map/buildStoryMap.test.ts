import { createProjection } from '@core/geo/projection';
import type { LatLon } from '@core/geo/types';
import {
  buildLoop,
  decodeSubpaths,
  isWaterAt,
  MADRID,
  MALBUN,
  MONTEVIDEO,
  openBundledArchive,
  openBundledArchives,
  readArchiveBytes,
} from '@test/mapArchives';

import { type MapArchive, openMapArchive } from './archive';
import { buildStoryMap } from './buildStoryMap';
import { containsPoint, expandBounds, getLongerSide } from './rectangles';
import { MAP_PATH_KINDS, type StoryMap } from './types';
import { createMemoryFile } from '../../dev/fakes/FakeFileStore';

const archives = openBundledArchives();
const MONTEVIDEO_NORTH_EDGE = { lat: -34.813, lon: -56.17 };

async function buildMap(
  center: LatLon,
  diameterM: number,
  streetMaps?: MapArchive[],
): Promise<StoryMap> {
  const bundled = await archives;
  return buildStoryMap(buildLoop(center, diameterM), {
    ...bundled,
    streetMaps: streetMaps ?? bundled.streetMaps,
  });
}

/** Returns Montevideo as an archive of whole tiles that ends at `maxStoredZoom`. */
async function openBaseLayer(maxStoredZoom: number): Promise<MapArchive> {
  const archive = await openBundledArchive('montevideo');
  return {
    ...archive,
    isOverlay: false,
    readTile: async (address) => (address.zoom > maxStoredZoom ? null : archive.readTile(address)),
  };
}

describe('inside a region', () => {
  it('has street detail', async () => {
    const map = await buildMap(MONTEVIDEO, 1500);

    expect(map.hasStreetDetail).toBe(true);
    expect(decodeSubpaths(map.routeView, 'minorRoads').length).toBeGreaterThan(100);
  });

  it('credits OpenStreetMap', async () => {
    expect((await buildMap(MALBUN, 1500)).attribution).toContain('© OpenStreetMap contributors');
  });

  it('overzooms for a 400 m track', async () => {
    const { routeView } = await buildMap(MONTEVIDEO, 127);

    expect(decodeSubpaths(routeView, 'minorRoads').length).toBeGreaterThan(3);
  });

  it('clips every path to the view', async () => {
    const { routeView } = await buildMap(MONTEVIDEO, 1500);
    const limit = expandBounds(routeView.bounds, 3 * routeView.pathUnitM);
    const points = MAP_PATH_KINDS.flatMap((kind) => decodeSubpaths(routeView, kind).flat());

    expect(points.filter((point) => !containsPoint(limit, point))).toEqual([]);
  });

  it('survives JSON unchanged', async () => {
    const map = await buildMap(MALBUN, 1500);

    expect(JSON.parse(JSON.stringify(map))).toEqual(map);
  });
});

describe('at the edge of a region', () => {
  it('continues the sea from the world base', async () => {
    const map = await buildMap(MONTEVIDEO, 5000);
    const openSea = createProjection(map.origin).project({ lat: -34.98, lon: -56.16 });

    expect(isWaterAt(map.routeView, openSea)).toBe(true);
  });

  it('names the towns across the border', async () => {
    const { labels } = (await buildMap({ lat: 47.15, lon: 9.51 }, 8000)).routeView;

    expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(['Vaduz', 'Sevelen']));
  });

  it('names a town once when both archives have it', async () => {
    const { labels } = (await buildMap({ lat: 47.15, lon: 9.51 }, 8000)).routeView;

    expect(labels.filter(({ text }) => text === 'Vaduz')).toHaveLength(1);
  });

  it('has no street detail across the border, inside the bounds of the region', async () => {
    const austrianMountains = { lat: 47.2, lon: 9.625 };

    expect((await buildMap(austrianMountains, 600)).hasStreetDetail).toBe(false);
  });

  it('leaves out a region that the route does not enter', async () => {
    const lakeZurich = { lat: 47.27, lon: 8.68 };

    expect((await buildMap(lakeZurich, 30_000)).attribution).not.toContain('OpenStreetMap');
  });

  it('has no street detail when most of the route is outside', async () => {
    const center = { ...MONTEVIDEO_NORTH_EDGE, lat: MONTEVIDEO_NORTH_EDGE.lat + 0.01 };

    expect((await buildMap(center, 4000)).hasStreetDetail).toBe(false);
  });
});

describe('with an imported map', () => {
  it('enlarges a lower zoom where a tile is absent', async () => {
    const { routeView } = await buildMap(MONTEVIDEO, 1500, [await openBaseLayer(11)]);

    expect(decodeSubpaths(routeView, 'minorRoads').length).toBeGreaterThan(100);
  });

  it('is unaffected by a map of another area', async () => {
    expect(await buildMap(MADRID, 1500, [await openBaseLayer(14)])).toEqual(
      await buildMap(MADRID, 1500, []),
    );
  });

  it('prefers the map that contains more of the route', async () => {
    const complete = await openBundledArchive('montevideo');
    const otherRegion = await openBundledArchive('liechtenstein');
    const westernHalf = {
      ...complete,
      bounds: { ...complete.bounds, east: MONTEVIDEO.lon },
      readTile: () => otherRegion.readTile({ zoom: 8, column: 134, row: 89 }),
    };

    expect(await buildMap(MONTEVIDEO, 1500, [westernHalf, complete])).toEqual(
      await buildMap(MONTEVIDEO, 1500, [complete]),
    );
  });
});

describe('on the world base alone', () => {
  it('opens on a 25 km view', async () => {
    expect(getLongerSide((await buildMap(MADRID, 1500)).wideView.focus)).toBe(25_000);
  });

  it('draws roads in the wide view', async () => {
    expect((await buildMap(MADRID, 1500)).wideView.paths.highways).toBeDefined();
  });

  it('omits roads from a view as small as their error', async () => {
    expect((await buildMap(MADRID, 1500)).routeView.paths).toEqual({});
  });

  it('does not credit OpenStreetMap', async () => {
    expect((await buildMap(MADRID, 1500)).attribution).toBe('GSHHG · Natural Earth · GeoNames');
  });

  it('draws the sea on both sides of the antimeridian', async () => {
    const { routeView } = await buildMap({ lat: -17.3, lon: 180 }, 8000);

    expect([-3000, 0, 3000].map((x) => isWaterAt(routeView, { x, y: 0 }))).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('places a town at 78 degrees north', async () => {
    const { labels } = (await buildMap({ lat: 78.22, lon: 15.63 }, 8000)).routeView;

    expect(Math.hypot(labels[0].x, labels[0].y)).toBeLessThan(1000);
  });

  it('is empty at the South Pole, which has no tiles', async () => {
    expect((await buildMap({ lat: -89.8, lon: 0 }, 2000)).routeView.paths).toEqual({});
  });

  it('stays under 600 kB for a ride 300 km across', async () => {
    const map = await buildMap({ lat: 47, lon: 8 }, 300_000);

    expect(JSON.stringify(map).length).toBeLessThan(600_000);
  });

  it('reads under 1% of the archive', async () => {
    const file = createMemoryFile(readArchiveBytes('world'));
    const read = jest.fn(file.read);
    const world = await openMapArchive('world', { ...file, read });

    await buildStoryMap(buildLoop(MADRID, 5000), { streetMaps: [], world });

    const byteCount = read.mock.calls.reduce((sum, [, length]) => sum + length, 0);
    expect(byteCount).toBeLessThan(file.sizeBytes / 100);
  });
});

it('has data for a 16:9 window in which the route fills half the height', async () => {
  const { focus, bounds } = (await buildMap(MALBUN, 3000)).routeView;

  expect(bounds.maxX - bounds.minX).toBeGreaterThan((focus.maxY - focus.minY) * 2 * (16 / 9));
});
