import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import { PressableScale } from '@/components/PressableScale';
import { useFormatter } from '@/features/settings/useFormatter';
import { useFrameField } from '@/features/story/useFrameState';
import type { Playhead } from '@/features/story/usePlayback';
import type { StoryLayout } from '@core/story/layout';
import { computeEdgeOpacity } from '@core/story/markers';
import { computePinOpacity } from '@core/story/mediaAnimation';
import { describeMoment } from '@core/story/readouts';
import { colors } from '@core/theme/colors';
import { sizes } from '@core/theme/metrics';

import { MarkerView } from './MarkerView';
import type { CameraValue } from './useCamera';
import { StoryImage } from '../media/StoryImage';

const BORDER_WIDTH = 2;
const CORNER_RATIO = 0.2;

interface PinsProps {
  playhead: Playhead;
  camera: CameraValue;
  layout: StoryLayout;
  onOpenMedia: (mediaIndex: number) => void;
}

interface PinProps extends PinsProps {
  segmentIndex: number;
  isSettled: boolean;
}

const Pin = memo(function Pin(props: PinProps): ReactElement {
  const { playhead, camera, layout, segmentIndex, isSettled, onOpenMedia } = props;
  const { t } = useTranslation('story');
  const formatter = useFormatter();
  const { story, frame } = playhead;
  const marker = layout.pins[segmentIndex];
  const { mediaIndices } = story.segments[segmentIndex];
  const [mediaIndex] = mediaIndices;
  const { stage, summaryStage } = layout.viewport;
  const top = Math.min(stage.y, summaryStage.y);
  const area = { ...stage, y: top, height: stage.y + stage.height - top };
  const fadeStyle = useAnimatedStyle(() => ({
    opacity:
      computePinOpacity(frame.get(), segmentIndex) * computeEdgeOpacity(camera.get(), marker, area),
  }));
  const targetSize = Math.max(marker.size, sizes.touchTarget);
  const frameStyle = [
    styles.frame,
    { width: marker.size, height: marker.size, borderRadius: marker.size * CORNER_RATIO },
  ];

  return (
    <MarkerView
      camera={camera}
      marker={marker}
      width={targetSize}
      height={targetSize}
      isPressable={isSettled}
      style={fadeStyle}
    >
      <PressableScale
        aria-label={t('media.showPin', { moment: describeMoment(story, mediaIndex, formatter) })}
        tabIndex={isSettled ? 0 : -1}
        onPress={() => onOpenMedia(mediaIndex)}
        style={styles.target}
      >
        {mediaIndices.length > 1 && <View style={[frameStyle, styles.stack]} />}
        <View style={frameStyle}>
          <StoryImage
            media={story.media[mediaIndex]}
            style={[styles.image, { borderRadius: marker.size * CORNER_RATIO - BORDER_WIDTH }]}
          />
        </View>
      </PressableScale>
    </MarkerView>
  );
});

/** The pin of the upcoming segment is mounted invisibly, so that its image is ready. */
export function Pins(props: PinsProps): ReactElement {
  const { playhead } = props;
  const settledCount = useFrameField(playhead, 'segmentIndex');
  return (
    <>
      {playhead.story.segments.slice(0, settledCount + 1).map((_, index) => (
        <Pin key={index} {...props} segmentIndex={index} isSettled={index < settledCount} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  target: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  frame: {
    padding: BORDER_WIDTH,
    backgroundColor: colors.text,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.6)',
  },
  stack: {
    position: 'absolute',
    backgroundColor: colors.textMuted,
    transform: [{ rotate: '10deg' }],
  },
  image: { flex: 1 },
});
