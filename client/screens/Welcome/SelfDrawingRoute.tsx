import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Point } from '@core/geo/types';
import { DRAWN_STROKES, routeColors, type RouteStroke } from '@core/story/routeStyle';
import { colors } from '@core/theme/colors';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DRAWING_DURATION_MS = 7000;
const STROKES = DRAWN_STROKES.filter(({ edgeKind }) => edgeKind === 'moving');

/** react-native-svg has no `pathLength` on the phone. */
function computeCumulativeLengths(points: Point[]): number[] {
  const lengths = [0];
  for (let index = 1; index < points.length; index += 1) {
    const [from, to] = [points[index - 1], points[index]];
    lengths.push(lengths[index - 1] + Math.hypot(to.x - from.x, to.y - from.y));
  }
  return lengths;
}

interface AnimatedPartProps {
  /** 0..1 */
  progress: SharedValue<number>;
  points: Point[];
  lengths: number[];
}

function toPathData(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

function DrawnStroke({
  progress,
  points,
  lengths,
  stroke,
}: AnimatedPartProps & { stroke: RouteStroke }): ReactElement {
  const totalLength = lengths[lengths.length - 1];
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: totalLength * (1 - progress.get()),
  }));
  return (
    <AnimatedPath
      d={toPathData(points)}
      stroke={stroke.color}
      strokeWidth={stroke.width}
      strokeOpacity={stroke.opacity}
      strokeDasharray={[totalLength, totalLength]}
      animatedProps={animatedProps}
    />
  );
}

function RouteHead({ progress, points, lengths }: AnimatedPartProps): ReactElement {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const animatedProps = useAnimatedProps(() => {
    const length = progress.get() * lengths[lengths.length - 1];
    return { cx: interpolate(length, lengths, xValues), cy: interpolate(length, lengths, yValues) };
  });
  return (
    <AnimatedCircle
      r={5}
      fill={routeColors.bright}
      stroke={colors.accent}
      strokeWidth={14}
      strokeOpacity={0.3}
      animatedProps={animatedProps}
    />
  );
}

/** Fills its parent and draws `points` once. With Reduce Motion, the route appears complete. */
export function SelfDrawingRoute({ points }: { points: Point[] }): ReactElement {
  const progress = useSharedValue(0);
  const partProps = { progress, points, lengths: computeCumulativeLengths(points) };

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DRAWING_DURATION_MS, easing: Easing.inOut(Easing.sin) }),
    );
  }, [progress]);

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={toPathData(points)} stroke={colors.accent} strokeWidth={1.5} strokeOpacity={0.3} />
        {STROKES.map((stroke) => (
          <DrawnStroke key={stroke.width} {...partProps} stroke={stroke} />
        ))}
      </G>
      <Circle
        cx={points[0].x}
        cy={points[0].y}
        r={4.5}
        fill={colors.background}
        stroke={colors.accent}
        strokeWidth={2}
      />
      <RouteHead {...partProps} />
    </Svg>
  );
}
