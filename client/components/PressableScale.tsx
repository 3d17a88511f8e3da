import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SPRING = { duration: 180, dampingRatio: 1 };
const PRESSED_SCALE_CHANGE = 0.03;
const PRESSED_OPACITY_CHANGE = 0.2;
const DISABLED_OPACITY = 0.45;

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that shrinks and dims while pressed. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * PRESSED_OPACITY_CHANGE,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_CHANGE }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, animatedStyle]}
    />
  );
}
