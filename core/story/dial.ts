import type { Bounds, Point } from '@core/geo/types';

import type { StoryActivity } from './input';
import type { Keyframe } from './types';

/** A numbers-only story draws once around a dial centered on (0, 0), in place of a route. */
export const DIAL_RADIUS = 100;
export const DIAL_BOUNDS: Bounds = { minX: -108, minY: -108, maxX: 108, maxY: 108 };

const EDGE_COUNT = 120;
const TICK_COUNT = 60;
const TICKS_PER_MAJOR_TICK = 5;

/** `turn` is the fraction of a clockwise turn from the top. */
function getDialPoint(turn: number, radius: number): Point {
  const angle = 2 * Math.PI * turn;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Without a route, only the totals are known, so the counters rise evenly. */
export function buildDialKeyframes(activity: StoryActivity): Keyframe[] {
  return Array.from({ length: EDGE_COUNT + 1 }, (_, index) => {
    const progress = index / EDGE_COUNT;
    return {
      ...getDialPoint(progress, DIAL_RADIUS),
      progress,
      distanceM: progress * (activity.distanceM ?? 0),
      movingDurationS: progress * activity.movingDurationS,
      edgeKind: 'moving',
    };
  });
}

/** Returns SVG path data for the ticks inside the dial, in the units of DIAL_RADIUS. */
export function buildDialTicksPath(): string {
  const formatPoint = ({ x, y }: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;
  const ticks = Array.from({ length: TICK_COUNT }, (_, index) => {
    const innerRadius = DIAL_RADIUS * (index % TICKS_PER_MAJOR_TICK === 0 ? 0.84 : 0.88);
    const inner = getDialPoint(index / TICK_COUNT, innerRadius);
    const outer = getDialPoint(index / TICK_COUNT, DIAL_RADIUS * 0.91);
    return `M${formatPoint(inner)}L${formatPoint(outer)}`;
  });
  return ticks.join('');
}
