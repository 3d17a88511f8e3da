import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';


import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import { useFrameField } from '@/features/story/useFrameState';
import type { Playhead } from '@/features/story/usePlayback';
import { spacing } from '@core/theme/metrics';

import { PlayerButton } from '../PlayerButton';
import { getDashboardHeights, getEndCardHeights, type PlayerMetrics } from '../usePlayerMetrics';
import { Gallery } from './Gallery';
import { Highlights } from './Highlights';

interface EndCardProps {
  playhead: Playhead;
  metrics: PlayerMetrics;
  onOpenMedia: (mediaIndex: number) => void;
  onSharePoster: () => void;
}

/** Rises above the counters, which show the totals, as the camera pulls back. */
export function EndCard({
  playhead,
  metrics,
  onOpenMedia,
  onSharePoster,
}: EndCardProps): ReactElement | null {
  const { t } = useTranslation('story');
  const { story, frame } = playhead;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: frame.get().summaryOpacity }));
  if (useFrameField(playhead, 'phase') !== 'outro') return null;

  const heights = getEndCardHeights(story, metrics);
  const bottom = getDashboardHeights(story, metrics).total + spacing.sm;
  const hasGallery = story.media.length > 0;
  const posterProps = {
    icon: 'smartphone',
    label: t('poster.share'),
    onPress: onSharePoster,
  } as const;

  return (
    <Animated.View style={[styles.card, { bottom }, fadeStyle]}>
      <Panel style={{ height: heights.total, padding: heights.padding }}>
        <Highlights highlights={story.highlights} height={heights.highlights} />
        <View style={[styles.row, { height: heights.thumbnail }]}>
          {hasGallery && (
            <Gallery story={story} thumbnailSize={heights.thumbnail} onOpenMedia={onOpenMedia} />
          )}
          {hasGallery && metrics.isNarrow ? (
            <IconButton {...posterProps} />
          ) : (
            <PlayerButton
              {...posterProps}
              variant="secondary"
              style={!hasGallery && styles.wideButton}
            />
          )}
        </View>
      </Panel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wideButton: { flex: 1 },
});
