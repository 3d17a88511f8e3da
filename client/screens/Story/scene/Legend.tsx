import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSettings } from '@/features/settings/queries';
import { useReadoutFrame } from '@/features/story/useFrameState';
import type { Playhead } from '@/features/story/usePlayback';
import { computeScaleBar } from '@core/map/scaleBar';
import type { StoryMap } from '@core/map/types';
import { computeCamera } from '@core/story/camera';
import { smoothstep } from '@core/story/interpolation';
import type { StoryLayout } from '@core/story/layout';
import { computeMapDimming } from '@core/story/mediaAnimation';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { PlayerText } from '../PlayerText';
import { LEGEND_HEIGHT } from '../useStoryLayout';

const MAX_SCALE_BAR_WIDTH = 56;

/** A street map is credited to its own source, the first. The Credits screen lists every source. */
function getCredit({ attribution, hasStreetDetail }: StoryMap): string {
  return hasStreetDetail ? attribution.split(' · ')[0] : attribution;
}

interface LegendProps {
  playhead: Playhead;
  layout: StoryLayout;
  map: StoryMap;
  gutter: number;
}

function ScaleBar({ playhead, layout }: Pick<LegendProps, 'playhead' | 'layout'>): ReactElement {
  const { units } = useSettings();
  const { scale } = computeCamera(layout.cameraPath, useReadoutFrame(playhead).positionS);
  const { width, text } = computeScaleBar(scale, units, MAX_SCALE_BAR_WIDTH);
  return (
    <View aria-hidden style={[styles.scale, styles.backing]}>
      <View style={[styles.bar, { width }]} />
      <PlayerText
        variant="footnote"
        color={colors.textMuted}
        maxFontSizeMultiplier={1}
        style={styles.text}
      >
        {text}
      </PlayerText>
    </View>
  );
}

/** The scale bar and the map's attribution. They make way for the end card and for pictures. */
export function Legend({ playhead, layout, map, gutter }: LegendProps): ReactElement {
  const { story, frame } = playhead;
  const { stage, summaryStage } = layout.viewport;
  const top = stage.y + stage.height;
  const rise = top - (summaryStage.y + summaryStage.height);
  const animatedStyle = useAnimatedStyle(() => {
    const { overlayOpacity, summaryOpacity } = frame.get();
    const dimming = smoothstep(computeMapDimming(story, frame.get()), 0, 0.3);
    return {
      opacity: overlayOpacity * (1 - dimming),
      transform: [{ translateY: -rise * summaryOpacity }],
    };
  });
  return (
    <Animated.View
      style={[
        styles.legend,
        { top, left: gutter - spacing.xs, right: gutter - spacing.xs },
        animatedStyle,
      ]}
    >
      <ScaleBar playhead={playhead} layout={layout} />
      <PlayerText
        variant="footnote"
        color={colors.textMuted}
        maxFontSizeMultiplier={1}
        numberOfLines={2}
        style={[styles.text, styles.backing, styles.attribution]}
      >
        {getCredit(map)}
      </PlayerText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    height: LEGEND_HEIGHT,
    pointerEvents: 'none',
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textMuted },
  text: { fontSize: 10, lineHeight: 12 },
  backing: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: spacing.xs,
    backgroundColor: colors.scrim,
  },
  attribution: { flexShrink: 1, textAlign: 'right' },
});
