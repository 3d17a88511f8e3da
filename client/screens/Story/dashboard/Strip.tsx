import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Playhead } from '@/features/story/usePlayback';
import { buildStripGeometry } from '@core/story/strip';
import { getScrubPositionS } from '@core/story/timeline';
import { colors } from '@core/theme/colors';

import { ProgressReveal } from './ProgressReveal';

const LINE_PROPS = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

interface StripProps {
  playhead: Playhead;
  width: number;
  height: number;
}

/** The elevation and heart-rate chart. Dragging it scrubs; the slider is its accessible equivalent. */
export const Strip = memo(function Strip({ playhead, width, height }: StripProps): ReactElement {
  const { story, positionS, isScrubbing } = playhead;
  const { altitudeLine, altitudeArea, heartRateLine } = buildStripGeometry(story, {
    width,
    height,
  });

  const scrubGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('strip-scrub')
        .minDistance(0)
        .onBegin(({ x }) => {
          isScrubbing.set(true);
          positionS.set(getScrubPositionS(story, x / width));
        })
        .onUpdate(({ x }) => {
          positionS.set(getScrubPositionS(story, x / width));
        })
        .onFinalize(() => {
          isScrubbing.set(false);
        }),
    [story, width, positionS, isScrubbing],
  );

  return (
    <GestureDetector gesture={scrubGesture}>
      <View aria-hidden testID="story-strip" style={{ width, height }}>
        <Svg width={width} height={height}>
          <Path d={altitudeArea} fill={colors.text} fillOpacity={0.07} />
          <Path d={heartRateLine} stroke={colors.text} strokeOpacity={0.2} {...LINE_PROPS} />
        </Svg>
        <ProgressReveal playhead={playhead} width={width}>
          <Svg width={width} height={height}>
            <Defs>
              <LinearGradient id="altitudeFill" x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={colors.accent} stopOpacity={0.42} />
                <Stop offset={1} stopColor={colors.accent} stopOpacity={0.08} />
              </LinearGradient>
            </Defs>
            <Path d={altitudeArea} fill="url(#altitudeFill)" />
            <Path d={heartRateLine} stroke={colors.text} strokeOpacity={0.8} {...LINE_PROPS} />
            <Path d={altitudeLine} stroke={colors.accent} strokeWidth={1.5} {...LINE_PROPS} />
          </Svg>
        </ProgressReveal>
      </View>
    </GestureDetector>
  );
});
