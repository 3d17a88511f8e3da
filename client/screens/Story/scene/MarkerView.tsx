import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type AnimatedStyle, useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@core/geo/types';
import { getLeader, getMarkerCenter, type Marker } from '@core/story/markers';
import { colors } from '@core/theme/colors';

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
  const leader = getLeader(marker);
  return (
    <Animated.View
      aria-hidden={!isPressable}
      style={[styles.marker, !isPressable && styles.inert, { width, height }, positionStyle, style]}
    >
      {leader && (
        <View
          style={[
            styles.leader,
            {
              width: leader.length,
              transform: [{ rotate: `${leader.angleRad}rad` }, { translateX: leader.length / 2 }],
            },
          ]}
        >
          <View style={styles.leaderEnd} />
        </View>
      )}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0, alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  leader: { position: 'absolute', height: 1, pointerEvents: 'none', backgroundColor: colors.text },
  leaderEnd: {
    position: 'absolute',
    top: -2,
    right: -2.5,
    width: 5,
    height: 5,
    borderRadius: 2.5,
    backgroundColor: colors.text,
  },
});
