import { buildRoutePaths } from './routePaths';
import type { EdgeKind, Keyframe } from './types';

const SCREEN = { width: 100, height: 100 };
const IDENTITY = { x: 0, y: 0, scale: 1 };

function buildKeyframes(...vertices: [x: number, edgeKind: EdgeKind][]): Keyframe[] {
  return vertices.map(([x, edgeKind], index) => ({
    x,
    y: 5,
    edgeKind,
    progress: index / (vertices.length - 1),
    distanceM: 0,
    movingDurationS: 0,
  }));
}

describe('buildRoutePaths', () => {
  const line = buildKeyframes([0, 'moving'], [10, 'moving'], [20, 'moving']);

  it('ends the line at the head', () => {
    expect(buildRoutePaths(line, 0, 0.75, IDENTITY, SCREEN).moving).toBe('M0 50L100 50L150 50');
  });

  it('applies the camera', () => {
    expect(buildRoutePaths(line, 0, 0.5, { x: 1, y: 2, scale: 2 }, SCREEN).moving).toBe(
      'M10 120L210 120',
    );
  });

  it('separates crossings and lifts from the solid line', () => {
    const keyframes = buildKeyframes(
      [0, 'moving'],
      [1, 'moving'],
      [2, 'crossing'],
      [3, 'lift'],
      [4, 'moving'],
    );
    expect(buildRoutePaths(keyframes, 0, 1, IDENTITY, SCREEN)).toEqual({
      moving: 'M0 50L10 50M30 50L40 50',
      crossing: 'M10 50L20 50',
      lift: 'M20 50L30 50',
    });
  });

  it('leaves out edges beyond the screen', () => {
    const keyframes = buildKeyframes([50, 'moving'], [200, 'moving'], [300, 'moving']);
    expect(buildRoutePaths(keyframes, 0, 1, IDENTITY, SCREEN).moving).toBe('M500 50L2000 50');
  });
});
