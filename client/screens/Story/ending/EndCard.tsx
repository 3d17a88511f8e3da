import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PressableScale } from '@/components/PressableScale';
import { useFrameField } from '@/features/story/useFrameState';
import type { Playhead } from '@/features/story/usePlayback';
import { colors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';

import { PlayerText } from '../PlayerText';
import {
  MAX_FONT_SCALE,
  getDashboardHeights,
  getEndCardHeights,
  type PlayerMetrics,
} from '../usePlayerMetrics';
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
  const highlights = <Highlights highlights={story.highlights} />;
  const label = t('poster.share');

  return (
    <Animated.View style={[styles.card, { bottom, height: heights.total }, fadeStyle]}>
      {hasGallery || story.highlights.length > 0 ? (
        <Panel style={{ padding: heights.padding }}>
          {hasGallery && <View style={{ height: heights.highlights }}>{highlights}</View>}
          <View style={[styles.row, { height: heights.lastRow }]}>
            {hasGallery ? (
              <Gallery story={story} thumbnailSize={heights.lastRow} onOpenMedia={onOpenMedia} />
            ) : (
              <View style={styles.highlights}>{highlights}</View>
            )}
            <PressableScale aria-label={label} onPress={onSharePoster} style={styles.tile}>
              {!metrics.isNarrow && <Icon name="share" size={16} />}
              <PlayerText
                variant="captionStrong"
                numberOfLines={2}
                maxFontSizeMultiplier={1}
                style={styles.tileLabel}
              >
                {label}
              </PlayerText>
            </PressableScale>
          </View>
        </Panel>
      ) : (
        <Button
          size="compact"
          maxFontScale={MAX_FONT_SCALE}
          icon="share"
          label={label}
          variant="secondary"
          onPress={onSharePoster}
          style={styles.button}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: spacing.sm, right: spacing.sm, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: spacing.sm },
  highlights: { flex: 1, justifyContent: 'center' },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.control,
  },
  tileLabel: { width: 44, lineHeight: 15 },
  button: { alignSelf: 'center' },
});
