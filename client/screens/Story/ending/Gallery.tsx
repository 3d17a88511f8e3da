import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import type { Story } from '@core/story/types';
import { radii, spacing } from '@core/theme/metrics';

import { ClipBadge } from '../media/ClipBadge';
import { StoryImage } from '../media/StoryImage';

const THUMBNAIL_GAP = spacing.xs;

interface GalleryProps {
  story: Story;
  thumbnailSize: number;
  onOpenMedia: (mediaIndex: number) => void;
}

/** Every ticked photo and clip, including those that no collage had room for. */
export function Gallery({
  story: { media },
  thumbnailSize,
  onOpenMedia,
}: GalleryProps): ReactElement {
  const { t } = useTranslation('story');
  const length = thumbnailSize + THUMBNAIL_GAP;
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={t('media.gallery')}
      showsHorizontalScrollIndicator={false}
      data={media}
      windowSize={5}
      getItemLayout={(_, index) => ({ index, length, offset: index * length })}
      renderItem={({ item, index }) => (
        <PressableScale
          aria-label={t(`media.${item.mediaType}`, { position: index + 1, total: media.length })}
          onPress={() => onOpenMedia(index)}
          style={styles.item}
        >
          <StoryImage
            media={item}
            style={[styles.image, { width: thumbnailSize, height: thumbnailSize }]}
          />
          {item.mediaType === 'video' && <ClipBadge />}
        </PressableScale>
      )}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderRadius: radii.sm },
  item: { marginRight: THUMBNAIL_GAP },
  image: { borderRadius: radii.sm },
});
