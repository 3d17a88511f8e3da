import { buildLoop, isWaterAt, openBundledArchives, readArchiveBytes } from '@test/mapArchives';

import { buildStoryMap } from './buildStoryMap';
import type { MapView } from './types';

const archives = openBundledArchives();
const CENTER = { x: 0, y: 0 };

async function buildViewAround(lat: number, lon: number, diameterM: number): Promise<MapView> {
  return (await buildStoryMap(buildLoop({ lat, lon }, diameterM), await archives)).routeView;
}

it('keeps the world base within 30 MB', () => {
  expect(readArchiveBytes('world').length).toBeLessThanOrEqual(30_000_000);
});

describe('the world base', () => {
  it.each([
    ['the middle of the Atlantic', 30, -40],
    ['the Pacific on the antimeridian', 0, 180],
    ['the Southern Ocean', -60, 90],
    ['the Arctic Ocean', 84, 0],
    ['the Mediterranean', 38, 5],
    ['the Caspian Sea', 42, 51],
    ['Lake Superior', 47.7, -87.5],
    ['Lake Zurich', 47.235, 8.68],
    ['the Hudson at the Tappan Zee', 41.07, -73.89],
    ['the Hudson beside Central Park', 40.79, -73.994],
    ['the Somosomo Strait', -16.78, 179.95],
  ])('has water in %s', async (_name, lat, lon) => {
    expect(isWaterAt(await buildViewAround(lat, lon, 8000), CENTER)).toBe(true);
  });

  it.each([
    ['Madrid', 40.415, -3.683],
    ['Central Park', 40.782, -73.965],
    ['the Sahara', 23, 10],
    ['East Antarctica', -75, 100],
    ['West Antarctica', -80, -110],
    ['Taveuni, east of the antimeridian', -16.83, -179.95],
    ['Taveuni, west of the antimeridian', -16.92, 179.96],
    ['Chukotka, east of the antimeridian', 67, -178],
    ['Isle Royale, in Lake Superior', 47.99, -88.9],
  ])('has land in %s', async (_name, lat, lon) => {
    expect(isWaterAt(await buildViewAround(lat, lon, 8000), CENTER)).toBe(false);
  });

  it.each([8, 40, 150, 300, 600, 1500])('has the Atlantic in a view of %d km', async (sizeKm) => {
    expect(isWaterAt(await buildViewAround(45, -8, sizeKm * 1000), CENTER)).toBe(true);
  });

  it.each([
    ['New York City', 40.73, -73.99],
    ['Madrid', 40.415, -3.683],
    ['Chamonix-Mont-Blanc', 45.93, 6.87],
    ['Zürich', 47.35, 8.55],
  ])('names %s first in its surroundings', async (name, lat, lon) => {
    expect((await buildViewAround(lat, lon, 20_000)).labels[0].text).toBe(name);
  });
});

describe('the bundled regions', () => {
  it('has water off Pocitos beach', async () => {
    expect(isWaterAt(await buildViewAround(-34.914, -56.14, 1000), CENTER)).toBe(true);
  });

  it('has land on the Punta Carretas headland', async () => {
    expect(isWaterAt(await buildViewAround(-34.9335, -56.1605, 1000), CENTER)).toBe(false);
  });

  it('has pistes, lifts and trails at Malbun', async () => {
    const { paths } = await buildViewAround(47.1, 9.61, 2000);

    expect(Object.keys(paths)).toEqual(expect.arrayContaining(['pistes', 'lifts', 'trails']));
  });

  it('names the peaks around Malbun', async () => {
    const { labels } = await buildViewAround(47.1, 9.61, 2000);

    expect(labels).toContainEqual(expect.objectContaining({ text: 'Augstenberg', kind: 'peak' }));
  });
});
