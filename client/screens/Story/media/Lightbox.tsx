import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useFormatter } from '@/features/settings/useFormatter';
import type { Size } from '@core/geo/types';
import { layoutCollage } from '@core/story/collage';
import type { StoryMedia } from '@core/story/input';
import { clamp } from '@core/story/interpolation';
import { describeMoment } from '@core/story/readouts';
import type { Story } from '@core/story/types';
import { colors } from '@core/theme/colors';
import { sizes, spacing } from '@core/theme/metrics';

import { FullScreenDialog, getDialogContentHeight } from '../FullScreenDialog';
import { PlayerText } from '../PlayerText';
import type { PlayerMetrics } from '../usePlayerMetrics';
import { ClipPlayer } from './ClipPlayer';
import { StoryImage, useIsMissing } from './StoryImage';

const FOOTER_HEIGHT = sizes.touchTarget + spacing.lg;

interface PageProps {
  media: StoryMedia;
  size: Size;
  isCurrent: boolean;
}

function Page({ media, size, isCurrent }: PageProps): ReactElement {
  const isMissing = useIsMissing(media);
  const { width, height } = layoutCollage([media], { x: 0, y: 0, ...size }).rect;
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, size]}>
      <View style={{ width, height }}>
        <StoryImage media={media} style={StyleSheet.absoluteFill} />
        {isCurrent && media.mediaType === 'video' && !isMissing && (
          <ClipPlayer assetId={media.id} />
        )}
      </View>
    </View>
  );
}

interface LightboxProps {
  story: Story;
  initialIndex: number;
  metrics: PlayerMetrics;
  onClose: () => void;
}

/** Pages through every photo and clip of the story at full size. */
export function Lightbox({ story, initialIndex, metrics, onClose }: LightboxProps): ReactElement {
  const { t } = useTranslation('story');
  const formatter = useFormatter();
  const listRef = useRef<FlatList<StoryMedia>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const { media } = story;
  const { width } = metrics;
  const size = { width, height: getDialogContentHeight(metrics) - FOOTER_HEIGHT };
  const title = t(`media.${media[currentIndex].mediaType}`, {
    position: currentIndex + 1,
    total: media.length,
  });

  function showPage(index: number): void {
    setCurrentIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <FullScreenDialog title={title} metrics={metrics} onClose={onClose}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        data={media}
        extraData={currentIndex}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(
            clamp(Math.round(nativeEvent.contentOffset.x / width), 0, media.length - 1),
          )
        }
        renderItem={({ item, index }) => (
          <Page media={item} size={size} isCurrent={index === currentIndex} />
        )}
      />
      <View style={[styles.footer, { paddingHorizontal: metrics.gutter }]}>
        <IconButton
          icon="chevron-left"
          label={t('media.previous')}
          disabled={currentIndex === 0}
          onPress={() => showPage(currentIndex - 1)}
        />
        <PlayerText variant="label" color={colors.textSecondary}>
          {describeMoment(story, currentIndex, formatter)}
        </PlayerText>
        <IconButton
          icon="chevron-right"
          label={t('media.next')}
          disabled={currentIndex === media.length - 1}
          onPress={() => showPage(currentIndex + 1)}
        />
      </View>
    </FullScreenDialog>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: FOOTER_HEIGHT,
  },
});
