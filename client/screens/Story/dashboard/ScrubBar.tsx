import Slider from '@react-native-community/slider';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useReadoutFrame } from '@/features/story/useFrameState';
import type { Playhead } from '@/features/story/usePlayback';
import { formatDuration } from '@core/format/formatter';
import { getScrubPositionS } from '@core/story/timeline';
import { colors } from '@core/theme/colors';
import { sizes } from '@core/theme/metrics';

import { ProgressReveal } from './ProgressReveal';

const THUMB_SIZE = 16;
/** The distance from the slider's edge to its thumb's center at either end. */
const THUMB_INSET = Platform.select({ android: 16, ios: THUMB_SIZE / 2, default: 10 });
const STEP_COUNT = 500;
const TRACK_HEIGHT = 3;
const MARK_HEIGHT = 9;
/** The track lies this far below the strip. */
const TRACK_TOP = 10;

interface ScrubBarProps {
  playhead: Playhead;
  width: number;
  height: number;
}

function PositionSlider({ playhead, width }: Omit<ScrubBarProps, 'height'>): ReactElement {
  const { t } = useTranslation('story');
  const { story, positionS, isScrubbing } = playhead;
  const { progress, timerS } = useReadoutFrame(playhead);
  // While it is held, the slider keeps its own value: a delayed one would pull the thumb back.
  const [heldValue, setHeldValue] = useState<number | null>(null);
  const value = heldValue ?? Math.round(progress * STEP_COUNT);
  const seek = (step: number): void => positionS.set(getScrubPositionS(story, step / STEP_COUNT));

  return (
    <Slider
      // The slider's native view ignores `aria-label`, which only `View` translates.
      accessibilityLabel={t('controls.position')}
      aria-valuemin={0}
      aria-valuemax={STEP_COUNT}
      aria-valuenow={value}
      aria-valuetext={t('controls.positionValue', {
        elapsed: formatDuration(timerS),
        total: formatDuration(story.activity.durationS),
      })}
      value={value}
      maximumValue={STEP_COUNT}
      step={1}
      tapToSeek
      thumbSize={THUMB_SIZE}
      thumbTintColor={colors.text}
      minimumTrackTintColor="transparent"
      maximumTrackTintColor="transparent"
      onSlidingStart={() => {
        isScrubbing.set(true);
        setHeldValue(value);
      }}
      onValueChange={seek}
      onSlidingComplete={(step) => {
        seek(step);
        isScrubbing.set(false);
        setHeldValue(null);
      }}
      style={[styles.slider, { width: width + 2 * THUMB_INSET }]}
    />
  );
}

/** The slider, over a track that has a mark for each photo and lines up with the strip. */
export const ScrubBar = memo(function ScrubBar({
  playhead,
  width,
  height,
}: ScrubBarProps): ReactElement {
  return (
    <View style={[styles.container, { height }]}>
      <View style={[styles.track, { width }]}>
        <ProgressReveal playhead={playhead} width={width}>
          <View style={styles.fill} />
        </ProgressReveal>
        {playhead.story.segments.map(({ startS, progress }) => (
          <View
            key={startS}
            testID="segment-mark"
            style={[styles.mark, { left: progress * width - 1 }]}
          />
        ))}
      </View>
      <PositionSlider playhead={playhead} width={width} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  track: {
    marginTop: TRACK_TOP,
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT,
    backgroundColor: colors.controlTrack,
  },
  fill: { flex: 1, borderRadius: TRACK_HEIGHT, backgroundColor: colors.accent },
  mark: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARK_HEIGHT) / 2,
    width: 2,
    height: MARK_HEIGHT,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  slider: {
    position: 'absolute',
    top: TRACK_TOP + (TRACK_HEIGHT - sizes.touchTarget) / 2,
    height: sizes.touchTarget,
  },
});
