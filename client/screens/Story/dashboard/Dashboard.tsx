import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Playhead } from '@/features/story/usePlayback';

import { getDashboardHeights, type PlayerMetrics } from '../usePlayerMetrics';
import { Counters } from './Counters';
import { ScrubBar } from './ScrubBar';
import { Strip } from './Strip';
import { StripReadouts } from './StripReadouts';

interface DashboardProps {
  playhead: Playhead;
  metrics: PlayerMetrics;
  /** The controls, which stay visible during the opening title. */
  children: ReactNode;
}

export function Dashboard({ playhead, metrics, children }: DashboardProps): ReactElement {
  const { frame, story } = playhead;
  const { gutter, bottomPadding, isShort } = metrics;
  const heights = getDashboardHeights(story, metrics);
  const width = metrics.width - 2 * gutter;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: frame.get().overlayOpacity }));

  return (
    <View style={[styles.dashboard, { paddingBottom: bottomPadding }]}>
      <Animated.View style={fadeStyle}>
        <View style={{ paddingHorizontal: gutter }}>
          <Counters
            playhead={playhead}
            height={heights.counters}
            isCompact={isShort || metrics.fontScale > 1}
          />
          <StripReadouts playhead={playhead} height={heights.readouts} />
          {heights.strip > 0 && <Strip playhead={playhead} width={width} height={heights.strip} />}
        </View>
        <ScrubBar playhead={playhead} width={width} height={heights.scrubBar} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dashboard: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
