import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Playhead } from '@/features/story/usePlayback';
import type { LatLon } from '@core/geo/types';
import type { StoryMap } from '@core/map/types';
import type { StoryLayout } from '@core/story/layout';
import { computeMapDimming } from '@core/story/mediaAnimation';
import { applyOpacity, colors } from '@core/theme/colors';


import { getDashboardHeights, type PlayerMetrics } from '../usePlayerMetrics';
import { Dial } from './Dial';
import { Legend } from './Legend';
import { MapLayers } from './MapLayers';
import { Pins } from './Pins';
import { RouteLine } from './RouteLine';
import { RouteMarkers } from './RouteMarkers';
import type { CameraValue } from './useCamera';

/** From clear to opaque along an ease curve; a linear fade shows its edges. */
const SCRIM_COLORS = [0, 0.12, 0.45, 0.8, 0.94].map((opacity) =>
  applyOpacity(colors.background, opacity),
);
const SCRIM_FADE_HEIGHT = 96;

interface SceneProps {
  playhead: Playhead;
  camera: CameraValue;
  layout: StoryLayout;
  map: StoryMap | null;
  nearbyRoutes: LatLon[][];
  metrics: PlayerMetrics;
  onOpenMedia: (mediaIndex: number) => void;
}

/** Everything that the camera sees, and the scrims that keep the text over it legible. */
export const Scene = memo(function Scene(props: SceneProps): ReactElement {
  const { playhead, camera, layout, map, nearbyRoutes, metrics, onOpenMedia } = props;
  const { story, frame } = playhead;
  const dimmingStyle = useAnimatedStyle(() => ({ opacity: computeMapDimming(story, frame.get()) }));
  const dashboardHeight = getDashboardHeights(story, metrics).total;
  const [clear, ...shades] = SCRIM_COLORS;
  const opaque = shades[shades.length - 1];

  return (
    <View style={StyleSheet.absoluteFill}>
      {map && (
        <MapLayers
          playhead={playhead}
          map={map}
          nearbyRoutes={nearbyRoutes}
          camera={camera}
          layout={layout}
        />
      )}
      {story.origin === null && <Dial playhead={playhead} camera={camera} layout={layout} />}
      <RouteLine
        playhead={playhead}
        camera={camera}
        width={metrics.width}
        height={metrics.height - dashboardHeight + SCRIM_FADE_HEIGHT / 2}
      />
      <RouteMarkers playhead={playhead} camera={camera} layout={layout} />
      <Pins playhead={playhead} camera={camera} layout={layout} onOpenMedia={onOpenMedia} />
      {story.origin !== null && (
        <>
          <View
            style={[
              styles.scrim,
              styles.topScrim,
              { height: metrics.headingHeight + SCRIM_FADE_HEIGHT / 2 },
            ]}
          >
            <View style={[styles.shade, { backgroundColor: opaque }]} />
            <LinearGradient
              colors={[opaque, shades[2], shades[1], shades[0], clear]}
              style={styles.fade}
            />
          </View>
          <View
            style={[
              styles.scrim,
              styles.bottomScrim,
              { height: dashboardHeight + SCRIM_FADE_HEIGHT * 0.6 },
            ]}
          >
            <LinearGradient colors={[clear, shades[0], ...shades.slice(1)]} style={styles.fade} />
            <View style={[styles.shade, { backgroundColor: opaque }]} />
          </View>
        </>
      )}
      <Animated.View style={[styles.dimming, dimmingStyle]} />
      {map && <Legend playhead={playhead} layout={layout} map={map} gutter={metrics.gutter} />}
    </View>
  );
});

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topScrim: { top: 0 },
  bottomScrim: { bottom: 0 },
  fade: { height: SCRIM_FADE_HEIGHT },
  shade: { flex: 1 },
  dimming: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
});
