import type { Bounds, Size } from '@core/geo/types';

import { type Camera, mergeVisibleBounds, projectToScreen } from './camera';
import { smoothstep } from './interpolation';

/**
 * react-native-svg draws into a bitmap of the view's size. This limit on a side is a texture size
 * that every phone supports, and keeps a bitmap at 64 MiB or less.
 */
export const MAX_BITMAP_SIDE_PX = 4096;

/** A static drawing of `bounds` that the camera moves by a transform about its top left corner. */
export interface LayerLayout extends Size {
  /** In meters. */
  bounds: Bounds;
  /** The points per meter at which it is drawn. */
  scale: number;
}

export interface LayerTransform {
  translateX: number;
  translateY: number;
  scale: number;
}

/** Covers everything that `cameras` show, as close to `preferredScale` as the bitmap limit allows. */
export function layoutLayer(
  cameras: readonly Camera[],
  preferredScale: number,
  screen: Size & { pixelRatio: number },
): LayerLayout {
  const bounds = mergeVisibleBounds(cameras, {
    x: 0,
    y: 0,
    width: screen.width,
    height: screen.height,
  });
  const widthM = bounds.maxX - bounds.minX;
  const heightM = bounds.maxY - bounds.minY;
  const maxSide = Math.floor(MAX_BITMAP_SIDE_PX / screen.pixelRatio) - 1;
  const scale = Math.min(preferredScale, maxSide / Math.max(widthM, heightM));
  return { bounds, scale, width: widthM * scale, height: heightM * scale };
}

export function computeLayerTransform(layer: LayerLayout, camera: Camera): LayerTransform {
  'worklet';
  const { x, y } = projectToScreen(camera, { x: layer.bounds.minX, y: layer.bounds.minY });
  return { translateX: x, translateY: y, scale: camera.scale / layer.scale };
}

/** The route view fades in over the wide view as the opening zoom comes to fill the screen with it. */
export function computeRouteLayerOpacity(layer: LayerLayout, camera: Camera, screen: Size): number {
  'worklet';
  const zoom = camera.scale / layer.scale;
  const coverage = zoom * Math.min(layer.width / screen.width, layer.height / screen.height);
  return smoothstep(coverage, 0.6, 1);
}
