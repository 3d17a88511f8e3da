import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import type { Playhead } from '@/features/story/usePlayback';
import { projectToScreen } from '@core/story/camera';
import type { StoryLayout } from '@core/story/layout';
import { HIGHLIGHT_ICONS } from '@core/story/readouts';
import { routeColors } from '@core/story/routeStyle';
import { colors } from '@core/theme/colors';
import { radii } from '@core/theme/metrics';

import { MarkerView } from './MarkerView';
import type { CameraValue } from './useCamera';

const HALO_RADIUS = 44;
const START_SIZE = 11;

interface RouteMarkersProps {
  playhead: Playhead;
  camera: CameraValue;
  layout: StoryLayout;
}

/** The start, the head of the route and, on the end card, the highlights. */
export function RouteMarkers({
  playhead: { story, frame },
  camera,
  layout,
}: RouteMarkersProps): ReactElement {
  const start = { anchor: story.keyframes[0], offset: { x: 0, y: 0 }, size: START_SIZE };
  const summaryStyle = useAnimatedStyle(() => ({ opacity: frame.get().summaryOpacity }));
  const headStyle = useAnimatedStyle(() => {
    const { head, summaryOpacity } = frame.get();
    const { x, y } = projectToScreen(camera.get(), head);
    // The head remains as the finish, at about the size of the start.
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: 1 - 0.4 * summaryOpacity }],
    };
  });

  return (
    <>
      <MarkerView camera={camera} marker={start} width={START_SIZE} height={START_SIZE}>
        <View style={styles.start} />
      </MarkerView>
      <Animated.View aria-hidden style={[styles.head, headStyle]}>
        <Svg width={2 * HALO_RADIUS} height={2 * HALO_RADIUS} viewBox="-44 -44 88 88">
          <Defs>
            <RadialGradient
              id="headHalo"
              cx={0}
              cy={0}
              r={HALO_RADIUS}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.7} />
              <Stop offset={0.3} stopColor={colors.accent} stopOpacity={0.26} />
              <Stop offset={0.6} stopColor={colors.accent} stopOpacity={0.07} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={HALO_RADIUS} fill="url(#headHalo)" />
          <Circle r={6} fill={routeColors.bright} stroke={colors.accent} strokeWidth={2.5} />
        </Svg>
      </Animated.View>
      {layout.highlightMarkers.map((marker) => (
        <MarkerView
          key={marker.kind}
          camera={camera}
          marker={marker}
          width={marker.size}
          height={marker.size}
          style={summaryStyle}
        >
          <View style={styles.highlight}>
            <Icon name={HIGHLIGHT_ICONS[marker.kind]} size={12} color={colors.textInverse} />
          </View>
        </MarkerView>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  start: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  head: { position: 'absolute', top: -HALO_RADIUS, left: -HALO_RADIUS, pointerEvents: 'none' },
  highlight: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.background,
    backgroundColor: routeColors.bright,
  },
});
