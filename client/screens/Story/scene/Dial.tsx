import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { SportIcon } from '@/components/SportIcon';
import { useFormatter } from '@/features/settings/useFormatter';
import { useReadoutFrame } from '@/features/story/useFrameState';
import type { Playhead } from '@/features/story/usePlayback';
import { joinQuantity } from '@core/format/formatter';
import { buildDialTicksPath, DIAL_RADIUS } from '@core/story/dial';
import type { StoryLayout } from '@core/story/layout';
import { describeCounters } from '@core/story/readouts';
import { colors } from '@core/theme/colors';

import { PlayerText } from '../PlayerText';
import type { CameraValue } from './useCamera';

const TICKS_PATH = buildDialTicksPath();
const VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${2 * DIAL_RADIUS} ${2 * DIAL_RADIUS}`;

function DialCounter({
  playhead,
  diameter,
}: {
  playhead: Playhead;
  diameter: number;
}): ReactElement {
  const { t } = useTranslation('story');
  const { story } = playhead;
  const [{ kind, quantity }] = describeCounters(story, useReadoutFrame(playhead), useFormatter());
  const fontSize = diameter * (kind === 'time' ? 0.16 : 0.23);
  const label = t(`counters.${kind}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${joinQuantity(quantity)}`}
      style={styles.counter}
    >
      <SportIcon sport={story.activity.sport} size={Math.round(diameter * 0.1)} />
      <PlayerText
        variant="numberDisplay"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {quantity.value}
      </PlayerText>
      <PlayerText variant="label" color={colors.textSecondary} style={styles.unit}>
        {quantity.unit || label}
      </PlayerText>
    </View>
  );
}

interface DialProps {
  playhead: Playhead;
  camera: CameraValue;
  layout: StoryLayout;
}

/** The card of a numbers-only story. The route line draws around its rim. */
export function Dial({ playhead, camera, layout }: DialProps): ReactElement {
  const drawnScale = layout.routeLayer.scale;
  const diameter = 2 * DIAL_RADIUS * drawnScale;
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    const transform = [
      { translateX: x - diameter / 2 },
      { translateY: y - diameter / 2 },
      { scale: scale / drawnScale },
    ];
    return { transform };
  });

  return (
    <Animated.View style={[styles.dial, { width: diameter, height: diameter }, cameraStyle]}>
      <Svg aria-hidden width={diameter} height={diameter} viewBox={VIEW_BOX}>
        <Defs>
          <LinearGradient id="dialFace" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.surfaceTop} />
            <Stop offset={1} stopColor={colors.tabBar} />
          </LinearGradient>
        </Defs>
        <Circle r={DIAL_RADIUS} fill="url(#dialFace)" />
        <Path
          d={TICKS_PATH}
          stroke={colors.text}
          strokeOpacity={0.3}
          strokeWidth={0.7}
          strokeLinecap="round"
        />
      </Svg>
      <DialCounter playhead={playhead} diameter={diameter} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dial: { position: 'absolute', top: 0, left: 0 },
  counter: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  unit: { fontSize: 14, lineHeight: 22 },
});
