import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { ActivityRow } from '@/features/activities/ActivityRow';
import { useFormatter } from '@/features/settings/useFormatter';
import { parseDateKey } from '@core/activity/localTime';
import { colors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';

import { LatestStoryCard } from './LatestStoryCard';
import type { ListItem } from './listItems';

interface ActivityListItemProps {
  item: ListItem;
  onActivityPress: (activityId: string) => void;
}

export function ActivityListItem({ item, onActivityPress }: ActivityListItemProps): ReactElement {
  const { t } = useTranslation('activities');
  const formatter = useFormatter();

  switch (item.type) {
    case 'latest':
      return <LatestStoryCard activity={item.activity} onPress={onActivityPress} />;
    case 'month':
      return (
        <View style={styles.month}>
          <SectionHeader
            title={formatter.formatDate(parseDateKey(item.key), 'monthYear')}
            detail={t('activityCount', { count: item.activityCount })}
          />
        </View>
      );
    case 'row':
      // A virtualized section has no parent view, so each row draws its part of the panel.
      return (
        <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
          <ActivityRow activity={item.activity} onPress={onActivityPress} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  month: { paddingTop: spacing.xl },
  row: {
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  firstRow: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderTopWidth: 1,
    borderColor: colors.surfaceEdge,
  },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
});
