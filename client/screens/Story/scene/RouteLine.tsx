import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Playhead } from '@/features/story/usePlayback';
import { lerp } from '@core/story/interpolation';
import { buildRoutePaths, PATH_UNITS_PER_POINT, type RoutePaths } from '@core/story/routePaths';
import {
  DRAWN_STROKES,
  HIGHLIGHT_STROKE,
  type RouteStroke,
  UPCOMING_STROKES,
} from '@core/story/routeStyle';

import type { CameraValue } from './useCamera';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function Stroke({
  paths,
  stroke,
}: {
  paths: DerivedValue<RoutePaths>;
  stroke: RouteStroke;
}): ReactElement {
  const { edgeKind, color, width, opacity, dashes } = stroke;
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[edgeKind] }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={color}
      strokeWidth={width * PATH_UNITS_PER_POINT}
      strokeOpacity={opacity}
      strokeDasharray={dashes?.map((length) => length * PATH_UNITS_PER_POINT)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface RouteLineProps {
  playhead: Playhead;
  camera: CameraValue;
  width: number;
  height: number;
}

/** The only Svg that changes during playback. It is redrawn on the UI thread, in screen space. */
export function RouteLine({
  playhead: { story, frame },
  camera,
  width,
  height,
}: RouteLineProps): ReactElement {
  const { keyframes, highlights } = story;
  const stretch = highlights.find((highlight) => highlight.stretch)?.stretch ?? null;

  const upcoming = useDerivedValue(() =>
    buildRoutePaths(keyframes, frame.get().progress, 1, camera.get(), { width, height }),
  );
  const drawn = useDerivedValue(() =>
    buildRoutePaths(keyframes, 0, frame.get().progress, camera.get(), { width, height }),
  );
  const highlighted = useDerivedValue(() => {
    const start = stretch?.startProgress ?? 0;
    const end = lerp(start, stretch?.endProgress ?? 0, frame.get().summaryOpacity);
    return buildRoutePaths(keyframes, start, end, camera.get(), { width, height });
  });

  const renderStrokes = (paths: DerivedValue<RoutePaths>, strokes: RouteStroke[]): ReactElement[] =>
    strokes
      .filter(({ edgeKind }) => keyframes.some((keyframe) => keyframe.edgeKind === edgeKind))
      .map((stroke, index) => <Stroke key={index} paths={paths} stroke={stroke} />);

  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${width * PATH_UNITS_PER_POINT} ${height * PATH_UNITS_PER_POINT}`}
      >
        {renderStrokes(upcoming, UPCOMING_STROKES)}
        {renderStrokes(drawn, DRAWN_STROKES)}
        {renderStrokes(highlighted, [HIGHLIGHT_STROKE])}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', pointerEvents: 'none' } });
