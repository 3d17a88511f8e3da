import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Playhead } from '@/features/story/usePlayback';
import type { LatLon } from '@core/geo/types';
import type { StoryMap } from '@core/map/types';
import type { StoryLayout } from '@core/story/layout';
import { computeMapDimming } from '@core/story/mediaAnimation';
import { colors } from '@core/theme/colors';

import { getDashboardHeights, type PlayerMetrics } from '../usePlayerMetrics';
import { Dial } from './Dial';
import { Legend } from './Legend';
import { MapLayers } from './MapLayers';
import { Pins } from './Pins';
import { RouteLine } from './RouteLine';
import { RouteMarkers } from './RouteMarkers';
import { BOTTOM_SCRIM_OVERLAP, Scrims } from './Scrims';
import type { CameraValue } from './useCamera';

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
        height={metrics.height - dashboardHeight + BOTTOM_SCRIM_OVERLAP}
      />
      <RouteMarkers playhead={playhead} camera={camera} layout={layout} />
      <Pins playhead={playhead} camera={camera} layout={layout} onOpenMedia={onOpenMedia} />
      {story.origin !== null && (
        <Scrims
          headingHeight={metrics.headingHeight}
          stageTop={layout.viewport.summaryStage.y}
          dashboardHeight={dashboardHeight}
        />
      )}
      <Animated.View style={[styles.dimming, dimmingStyle]} />
      {map && <Legend playhead={playhead} layout={layout} map={map} gutter={metrics.gutter} />}
    </View>
  );
});

const styles = StyleSheet.create({
  dimming: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
});
