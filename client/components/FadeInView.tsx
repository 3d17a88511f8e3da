import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 60;
const DURATION_MS = 320;
const OFFSET_Y = 10;

interface FadeInViewProps extends ViewProps {
  /** Each step delays the animation, so that siblings appear in sequence. */
  index?: number;
}

/** Reanimated skips the animation under Reduce Motion. */
export function FadeInView({ index = 0, style, ...viewProps }: FadeInViewProps): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * OFFSET_Y }],
  }));

  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [index, progress]);

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
