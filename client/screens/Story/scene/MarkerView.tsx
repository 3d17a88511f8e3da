import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type AnimatedStyle, useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@core/geo/types';
import { getMarkerCenter, type Marker } from '@core/story/markers';

import type { CameraValue } from './useCamera';

interface MarkerViewProps extends Size {
  camera: CameraValue;
  marker: Marker;
  isPressable?: boolean;
  style?: AnimatedStyle<{ opacity: number }>;
  children: ReactNode;
}

/** A box of constant size whose center follows a point of the map. */
export function MarkerView(props: MarkerViewProps): ReactElement {
  const { camera, marker, width, height, isPressable = false, style, children } = props;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getMarkerCenter(camera.get(), marker);
    return { transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }] };
  });
  return (
    <Animated.View
      aria-hidden={!isPressable}
      style={[styles.marker, !isPressable && styles.inert, { width, height }, positionStyle, style]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0, alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
});
