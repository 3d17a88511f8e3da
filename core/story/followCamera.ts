import type { Bounds } from '@core/geo/types';

import { type Camera, centerCamera, fitCamera } from './camera';
import { computeFrame } from './frame';
import { clamp } from './interpolation';
import { ROUTE_DURATION_S } from './timeline';
import type { Rect, Story } from './types';

const SAMPLES_PER_SECOND = 10;
const PAN_SMOOTHING_RADIUS = 7;
const ZOOM_SMOOTHING_RADIUS = 14;
/** The head stays within this fraction of the stage, measured from its center. */
const HEAD_RANGE = 0.8;
/** The zoom keeps the head's mean speed on screen in this range, in stage lengths a second. */
const MIN_HEAD_SPEED = 0.1;
const MAX_HEAD_SPEED = 0.33;
/** Any closer, and the map's bitmap looks soft. */
const MAX_ZOOM = 3;
/** The camera may pan this much further than the route's bounds, to keep the head off the edge. */
const PAN_RANGE_RATIO = 1.5;

/** Applies `reduce` to the values within `radius` of each index; the end values repeat. */
function applyWindow(
  values: readonly number[],
  radius: number,
  reduce: (window: number[]) => number,
): number[] {
  const repeat = (value: number): number[] => new Array<number>(radius).fill(value);
  const padded = [...repeat(values[0]), ...values, ...repeat(values[values.length - 1])];
  return values.map((_, index) => reduce(padded.slice(index, index + 2 * radius + 1)));
}

function computeMean(values: number[]): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum / values.length;
}

/** Two box filters, which make the velocity continuous too. The support is twice `radius`. */
function smoothValues(values: readonly number[], radius: number): number[] {
  return applyWindow(applyWindow(values, radius, computeMean), radius, computeMean);
}

function computeDrawnLengthM({ keyframes }: Story): number {
  let lengthM = 0;
  for (let index = 1; index < keyframes.length; index++) {
    const from = keyframes[index - 1];
    const to = keyframes[index];
    if (to.edgeKind !== 'crossing') lengthM += Math.hypot(to.x - from.x, to.y - from.y);
  }
  return lengthM;
}

/** Limits a camera center so that a view `viewLength` long stays near `min`..`max`. */
function clampCenter(center: number, min: number, max: number, viewLength: number): number {
  const middle = (min + max) / 2;
  const slack = PAN_RANGE_RATIO * Math.max(0, (max - min - viewLength) / 2);
  return clamp(center, middle - slack, middle + slack);
}

/**
 * Returns cameras at equal steps of the playback position. They follow the smoothed head, and zoom
 * out, never beyond `focus`, wherever the head would otherwise leave `stage`.
 */
export function planFollowCamera(
  story: Story,
  focus: Bounds,
  stage: Rect,
  preferredZoom: number,
): Camera[] {
  const minScale = fitCamera(focus, stage).scale;
  const scalePerHeadSpeed =
    (Math.min(stage.width, stage.height) * ROUTE_DURATION_S) /
    Math.max(computeDrawnLengthM(story), 1);
  const preferredScale = clamp(
    minScale * preferredZoom,
    MIN_HEAD_SPEED * scalePerHeadSpeed,
    MAX_HEAD_SPEED * scalePerHeadSpeed,
  );
  const maxScale = clamp(preferredScale, minScale, minScale * MAX_ZOOM);

  const heads = Array.from(
    { length: story.durationS * SAMPLES_PER_SECOND + 1 },
    (_, index) => computeFrame(story, index / SAMPLES_PER_SECOND).head,
  );
  const smoothAxis = (values: number[]): number[] => smoothValues(values, PAN_SMOOTHING_RADIUS);
  const centersX = smoothAxis(heads.map(({ x }) => x));
  const centersY = smoothAxis(heads.map(({ y }) => y));

  const scaleLimits = heads.map((head, index) => {
    const limitX = (HEAD_RANGE * stage.width) / 2 / Math.abs(head.x - centersX[index]);
    const limitY = (HEAD_RANGE * stage.height) / 2 / Math.abs(head.y - centersY[index]);
    return clamp(Math.min(limitX, limitY), minScale, maxScale);
  });
  // The minimum over the smoothing's support keeps every smoothed scale under its own limit.
  const scales = smoothValues(
    applyWindow(scaleLimits, 2 * ZOOM_SMOOTHING_RADIUS, (window) => Math.min(...window)),
    ZOOM_SMOOTHING_RADIUS,
  );

  return scales.map((scale, index) => {
    const x = clampCenter(centersX[index], focus.minX, focus.maxX, stage.width / scale);
    const y = clampCenter(centersY[index], focus.minY, focus.maxY, stage.height / scale);
    return centerCamera({ x, y }, scale, stage);
  });
}
