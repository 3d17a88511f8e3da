import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/features/settings/useFormatter';
import { CAPTION_HEIGHT } from '@core/story/layout';
import { describeMoment } from '@core/story/readouts';
import type { Story } from '@core/story/types';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { PlayerText } from '../PlayerText';
import { useIsMissing } from './StoryImage';

interface SegmentCaptionProps {
  story: Story;
  segmentIndex: number;
  minWidth: number;
}

export function SegmentCaption({
  story,
  segmentIndex,
  minWidth,
}: SegmentCaptionProps): ReactElement {
  const { t } = useTranslation('story');
  const formatter = useFormatter();
  const { mediaIndices } = story.segments[segmentIndex];
  const media = story.media[mediaIndices[0]];
  const isMissing = useIsMissing(media);
  const isPlayingClip = mediaIndices.length === 1 && media.mediaType === 'video' && !isMissing;
  return (
    <View style={[styles.row, { minWidth }]}>
      <PlayerText variant="label" color={colors.accent}>
        {`${segmentIndex + 1} / ${story.segments.length}`}
      </PlayerText>
      {isPlayingClip && <PlayerText variant="label">{t('media.tapForSound')}</PlayerText>}
      <PlayerText variant="label" color={colors.textSecondary}>
        {describeMoment(story, mediaIndices[0], formatter)}
      </PlayerText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    height: CAPTION_HEIGHT,
    paddingHorizontal: 2,
  },
});
