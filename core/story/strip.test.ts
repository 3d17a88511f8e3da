import { buildRoute } from '@test/builders';
import { buildTestStory } from '@test/storyBuilders';

import { buildStripGeometry } from './strip';

const SIZE = { width: 320, height: 50 };
const route = buildRoute();

function listY(path: string): number[] {
  return [...path.matchAll(/ ([\d.]+)/g)].map((match) => Number(match[1]));
}

describe('buildStripGeometry', () => {
  it('has no paths without altitude and heart rate', () => {
    expect(buildStripGeometry(buildTestStory(), SIZE)).toMatchObject({
      altitudeLine: '',
      altitudeArea: '',
      heartRateLine: '',
    });
  });

  it('gives the full height to a heart rate without altitude', () => {
    const heartRate = route.map(({ t }, index) => ({ t, bpm: 100 + index / 5 }));
    const offsets = listY(buildStripGeometry(buildTestStory({ heartRate }), SIZE).heartRateLine);
    expect([Math.min(...offsets), Math.max(...offsets)]).toEqual([2, 44]);
  });

  it('draws a flat route flat', () => {
    const flatRoute = route.map((point, index) => ({ ...point, altM: 10 + Math.sin(index / 10) }));
    const offsets = listY(
      buildStripGeometry(buildTestStory({ route: flatRoute }), SIZE).altitudeLine,
    );
    expect(Math.max(...offsets) - Math.min(...offsets)).toBeLessThan(3);
  });

  it('breaks the heart-rate line where the sensor dropped out', () => {
    const heartRate = [...route.slice(0, 100), ...route.slice(260)].map(({ t }) => ({
      t,
      bpm: 140,
    }));
    expect(
      buildStripGeometry(buildTestStory({ heartRate }), SIZE).heartRateLine.match(/M/g),
    ).toHaveLength(2);
  });
});
