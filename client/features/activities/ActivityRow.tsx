import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ROW_STYLE } from '@/components/ListRow';
import { PressableScale } from '@/components/PressableScale';
import { QuantityText } from '@/components/QuantityText';
import { RouteThumbnail } from '@/components/RouteThumbnail';
import { SportIcon } from '@/components/SportIcon';
import type { Activity } from '@core/activity/types';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { PhotoCount } from './PhotoCount';
import { useActivityDescription } from './useActivityDescription';

/** Below this width, in units of the font scale, the numbers move under the title. */
const MIN_TWO_COLUMN_WIDTH = 350;

interface ActivityRowProps {
  activity: Activity;
  /** False under a heading that already names the day. */
  isDayShown?: boolean;
  onPress: (activityId: string) => void;
}

export const ActivityRow = memo(function ActivityRow({
  activity,
  isDayShown = true,
  onPress,
}: ActivityRowProps): ReactElement {
  const { title, day, time, distance, duration, preview, accessibilityLabel } =
    useActivityDescription(activity);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_TWO_COLUMN_WIDTH;

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      onPress={() => onPress(activity.id)}
      style={ROW_STYLE}
    >
      <RouteThumbnail outlinePath={preview.outlinePath} sport={activity.sport} />
      <View style={[styles.content, !isStacked && styles.columns]}>
        <View style={!isStacked && styles.titleColumn}>
          <View style={styles.line}>
            <SportIcon sport={activity.sport} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText variant="caption" color={colors.textSecondary}>
            {isDayShown ? `${day} · ${time}` : time}
          </AppText>
        </View>
        <View style={isStacked ? styles.numberLine : styles.numberColumn}>
          <QuantityText quantity={distance} />
          <View style={styles.line}>
            <AppText variant="caption" color={colors.textSecondary}>
              {duration}
            </AppText>
            <PhotoCount count={preview.photoCount} color={colors.textSecondary} />
          </View>
        </View>
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleColumn: { flex: 1, gap: 2 },
  title: { flexShrink: 1, marginLeft: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  numberColumn: { alignItems: 'flex-end', gap: 2 },
  numberLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    marginTop: 2,
  },
});
