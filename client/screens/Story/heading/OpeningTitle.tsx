import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SportIcon } from '@/components/SportIcon';
import { useFormatter } from '@/features/settings/useFormatter';
import { useFrameField } from '@/features/story/useFrameState';
import type { Playhead } from '@/features/story/usePlayback';
import { useActivityTitle } from '@/locales/useActivityTitle';
import { colors, sportColors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { fitTitle } from '../fitTitle';
import { PlayerText } from '../PlayerText';
import type { PlayerMetrics } from '../usePlayerMetrics';

interface OpeningTitleProps {
  playhead: Playhead;
  metrics: PlayerMetrics;
}

/** Stands where the counters will appear. Screen readers get the same text from the header. */
export function OpeningTitle({ playhead, metrics }: OpeningTitleProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { frame, story } = playhead;
  const { activity } = story;
  const title = useActivityTitle()(activity);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: frame.get().titleOpacity }));
  if (useFrameField(playhead, 'phase') !== 'intro') return null;

  const { gutter, bottomPadding, playButtonSize, isShort } = metrics;
  const bottom = bottomPadding + playButtonSize + (isShort ? spacing.lg : spacing.xxl);
  return (
    <Animated.View
      aria-hidden
      style={[styles.container, { left: gutter, right: gutter, bottom }, fadeStyle]}
    >
      <View style={styles.sport}>
        <SportIcon sport={activity.sport} size={18} />
        <PlayerText variant="label" color={sportColors[activity.sport]} style={styles.sportName}>
          {t(`sports.${activity.sport}`)}
        </PlayerText>
      </View>
      <PlayerText
        variant="display"
        numberOfLines={3}
        maxFontSizeMultiplier={1}
        style={fitTitle(title, metrics.width - 2 * gutter)}
      >
        {title}
      </PlayerText>
      <PlayerText color={colors.textSecondary}>
        {formatDate(activity, 'weekdayDayMonthYear')}
      </PlayerText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
  sport: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sportName: { fontSize: 14, lineHeight: 20, letterSpacing: 2 },
});
