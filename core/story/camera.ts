import type { Bounds, Point } from '@core/geo/types';

import { clamp, lerp, smoothstep } from './interpolation';
import { START_POSITION_S } from './timeline';
import type { Rect } from './types';

/** Maps meters to the screen: `screen = meters * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

export interface CameraPath {
  /** The wider area behind the opening title. */
  opening: Camera;
  /** At least two, at equal steps from position 0 to `durationS`. */
  samples: Camera[];
  /** The whole route, above the end card. */
  closing: Camera;
  durationS: number;
  /** 0 cuts to `closing` with no movement. */
  pullBackDurationS: number;
}

/** The title holds over the opening view until this position. */
const FLIGHT_START_S = -1.6;
/** The opening view drifts in by this factor while the title holds. */
const OPENING_DRIFT = 1.06;

export function getCenter(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** Returns the camera that shows `target`, in meters, at the center of `stage`. */
export function centerCamera(target: Point, scale: number, stage: Rect): Camera {
  const center = getCenter(stage);
  return { scale, x: center.x - target.x * scale, y: center.y - target.y * scale };
}

export function fitCamera(bounds: Bounds, stage: Rect): Camera {
  const scale = Math.min(
    stage.width / (bounds.maxX - bounds.minX),
    stage.height / (bounds.maxY - bounds.minY),
  );
  const target = { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
  return centerCamera(target, scale, stage);
}

/** Returns the area, in meters, that `camera` shows inside `rect`. */
export function getVisibleBounds(camera: Camera, rect: Rect): Bounds {
  return {
    minX: (rect.x - camera.x) / camera.scale,
    minY: (rect.y - camera.y) / camera.scale,
    maxX: (rect.x + rect.width - camera.x) / camera.scale,
    maxY: (rect.y + rect.height - camera.y) / camera.scale,
  };
}

/** Returns the bounding box of everything that `cameras` show inside `rect`. */
export function mergeVisibleBounds(cameras: readonly Camera[], rect: Rect): Bounds {
  const views = cameras.map((camera) => getVisibleBounds(camera, rect));
  return {
    minX: Math.min(...views.map(({ minX }) => minX)),
    minY: Math.min(...views.map(({ minY }) => minY)),
    maxX: Math.max(...views.map(({ maxX }) => maxX)),
    maxY: Math.max(...views.map(({ maxY }) => maxY)),
  };
}

export function projectToScreen(camera: Camera, point: Point): Point {
  'worklet';
  return { x: point.x * camera.scale + camera.x, y: point.y * camera.scale + camera.y };
}

function lerpCamera(from: Camera, to: Camera, fraction: number): Camera {
  'worklet';
  return {
    scale: lerp(from.scale, to.scale, fraction),
    x: lerp(from.x, to.x, fraction),
    y: lerp(from.y, to.y, fraction),
  };
}

/** Changes the scale geometrically, which is perceived as a zoom of constant speed. */
function zoomCamera(from: Camera, to: Camera, fraction: number): Camera {
  'worklet';
  const ratio = to.scale / from.scale;
  const isPan = Math.abs(ratio - 1) < 1e-6;
  return lerpCamera(from, to, isPan ? fraction : (ratio ** fraction - 1) / (ratio - 1));
}

function computeOpeningCamera(path: CameraPath, positionS: number): Camera {
  'worklet';
  const { opening, samples } = path;
  const zoomRatio = Math.max(samples[0].scale / opening.scale, OPENING_DRIFT);
  const driftShare = Math.min(0.2, Math.log(OPENING_DRIFT) / Math.log(zoomRatio));
  const drift = smoothstep(positionS, 2 * START_POSITION_S, 0) * 2 - 1;
  const flight = smoothstep(positionS, FLIGHT_START_S, 0);
  return zoomCamera(opening, samples[0], lerp(flight, drift, driftShare));
}

export function computeCamera(path: CameraPath, positionS: number): Camera {
  'worklet';
  const { samples, closing, durationS } = path;
  if (positionS < 0) return computeOpeningCamera(path, positionS);
  if (positionS >= durationS) {
    const fraction = smoothstep(positionS, durationS, durationS + path.pullBackDurationS);
    return zoomCamera(samples[samples.length - 1], closing, fraction);
  }
  const position = (positionS / durationS) * (samples.length - 1);
  const index = clamp(Math.floor(position), 0, samples.length - 2);
  return lerpCamera(samples[index], samples[index + 1], position - index);
}
