import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Playhead } from '@/features/story/usePlayback';

interface ProgressRevealProps {
  playhead: Playhead;
  width: number;
  children: ReactNode;
}

/**
 * Fills its parent and shows `children` up to the playhead. A clipping view and its content move in
 * opposite directions, so nothing is laid out or drawn again.
 */
export function ProgressReveal({
  playhead: { frame },
  width,
  children,
}: ProgressRevealProps): ReactElement {
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (frame.get().progress - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - frame.get().progress) * width }],
  }));
  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
