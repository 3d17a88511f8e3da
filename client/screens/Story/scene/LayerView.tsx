import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type AnimatedStyle, useAnimatedStyle } from 'react-native-reanimated';

import { computeLayerTransform, type LayerLayout } from '@core/story/mapLayers';

import type { CameraValue } from './useCamera';

interface LayerViewProps {
  camera: CameraValue;
  layer: LayerLayout;
  style?: AnimatedStyle<{ opacity: number }>;
  children: ReactNode;
}

/** Applies the camera to static `children` as a transform, so that they are never drawn again. */
export function LayerView({ camera, layer, style, children }: LayerViewProps): ReactElement {
  const cameraStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = computeLayerTransform(layer, camera.get());
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });
  return (
    <Animated.View
      style={[styles.layer, { width: layer.width, height: layer.height }, cameraStyle, style]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
});
