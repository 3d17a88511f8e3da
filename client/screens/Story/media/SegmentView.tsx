import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { Playback } from '@/features/story/usePlayback';
import type { StoryLayout } from '@core/story/layout';
import { getMarkerCenter } from '@core/story/markers';
import { computeMediaAnimation, type MediaAnimation } from '@core/story/mediaAnimation';
import { routeColors } from '@core/story/routeStyle';
import type { Rect } from '@core/story/types';
import { colors } from '@core/theme/colors';
import { radii } from '@core/theme/metrics';

import { ClipBadge } from './ClipBadge';
import { MutedClip } from './MutedClip';
import { SegmentCaption } from './SegmentCaption';
import { StoryImage, useIsMissing } from './StoryImage';
import type { CameraValue } from '../scene/useCamera';

function toPositionStyle({ x, y, width, height }: Rect): {
  left: number;
  top: number;
  width: number;
  height: number;
} {
  return { left: x, top: y, width, height };
}

interface TileProps {
  playback: Playback;
  animation: DerivedValue<MediaAnimation>;
  rect: Rect;
  mediaIndex: number;
  isActive: boolean;
  isInCollage: boolean;
  onPress: (mediaIndex: number) => void;
}

function Tile({
  playback,
  animation,
  rect,
  mediaIndex,
  isActive,
  isInCollage,
  onPress,
}: TileProps): ReactElement {
  const { t } = useTranslation('story');
  const { story } = playback.playhead;
  const media = story.media[mediaIndex];
  const isMissing = useIsMissing(media);
  const isClip = media.mediaType === 'video' && !isMissing;
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ scale: animation.get().driftScale }],
  }));
  const tintStyle = useAnimatedStyle(() => ({ opacity: animation.get().tintOpacity }));
  const shadeStyle = useAnimatedStyle(() => ({ opacity: animation.get().shadeOpacity }));

  return (
    <Pressable
      role="button"
      aria-label={t(`media.${media.mediaType}`, {
        position: mediaIndex + 1,
        total: story.media.length,
      })}
      tabIndex={isActive ? 0 : -1}
      onPress={() => onPress(mediaIndex)}
      style={[styles.tile, toPositionStyle(rect)]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, driftStyle]}>
        <StoryImage media={media} style={StyleSheet.absoluteFill} />
        {isClip && !isInCollage && (
          <MutedClip assetId={media.id} playback={playback} isActive={isActive} />
        )}
      </Animated.View>
      {isClip && isInCollage && <ClipBadge />}
      {!isMissing && <Animated.View style={[styles.tint, tintStyle]} />}
      <Animated.View style={[styles.shade, shadeStyle]} />
    </Pressable>
  );
}

interface SegmentViewProps {
  playback: Playback;
  camera: CameraValue;
  layout: StoryLayout;
  segmentIndex: number;
  /** An inactive segment is transparent and ignores touches. */
  isActive: boolean;
  onOpenMedia: (mediaIndex: number) => void;
}

/** The photo, clip or collage of one segment, with its caption. */
export function SegmentView(props: SegmentViewProps): ReactElement {
  const { playback, camera, layout, segmentIndex, isActive, onOpenMedia } = props;
  const { story, frame } = playback.playhead;
  const { mediaIndices } = story.segments[segmentIndex];
  const { rect, tiles } = layout.collages[segmentIndex];
  const pin = layout.pins[segmentIndex];
  const { isMotionReduced } = layout.viewport;

  const animation = useDerivedValue(() => {
    const pinCenter = getMarkerCenter(camera.get(), pin);
    return computeMediaAnimation(frame.get(), {
      segmentIndex,
      rect,
      pinCenter,
      pinSize: pin.size,
      isMotionReduced,
    });
  });
  const pictureStyle = useAnimatedStyle(() => {
    const { opacity, translateX, translateY, scale } = animation.get();
    return { opacity, transform: [{ translateX }, { translateY }, { scale }] };
  });
  const captionStyle = useAnimatedStyle(() => ({ opacity: animation.get().captionOpacity }));

  return (
    <View
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, isActive ? styles.active : styles.inactive]}
    >
      <Animated.View style={[styles.caption, { top: rect.y + rect.height }, captionStyle]}>
        <SegmentCaption story={story} segmentIndex={segmentIndex} minWidth={rect.width} />
      </Animated.View>
      <Animated.View style={[styles.picture, toPositionStyle(rect), pictureStyle]}>
        {tiles.map((tile, tileIndex) => (
          <Tile
            key={mediaIndices[tileIndex]}
            playback={playback}
            animation={animation}
            rect={tile}
            mediaIndex={mediaIndices[tileIndex]}
            isActive={isActive}
            isInCollage={tiles.length > 1}
            onPress={onOpenMedia}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  active: { pointerEvents: 'box-none' },
  inactive: { pointerEvents: 'none' },
  picture: { position: 'absolute' },
  caption: { position: 'absolute', alignSelf: 'center' },
  tile: { position: 'absolute', overflow: 'hidden', isolation: 'isolate', borderRadius: radii.sm },
  tint: {
    ...StyleSheet.absoluteFill,
    mixBlendMode: 'multiply',
    backgroundColor: routeColors.development,
  },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
});
