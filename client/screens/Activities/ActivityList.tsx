import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { useContentBottomPadding } from '@/components/Screen';
import { SportIcon } from '@/components/SportIcon';
import { useActivityCountQuery, useActivityListQuery } from '@/features/activities/queries';
import { useImportStatus, useRefreshActivities } from '@/features/activities/useImport';
import type { Sport } from '@core/activity/types';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { ActivityListItem } from './ActivityListItem';
import { ActivityListSkeleton } from './ActivityListSkeleton';
import { buildListItems } from './listItems';
import { NoWorkoutsState } from './NoWorkoutsState';

interface ActivityListProps {
  sport: Sport | null;
  onActivityPress: (activityId: string) => void;
  onClearFilter: () => void;
}

export function ActivityList({
  sport,
  onActivityPress,
  onClearFilter,
}: ActivityListProps): ReactElement {
  const { t } = useTranslation('activities');
  const listQuery = useActivityListQuery(sport);
  const refresh = useMutation({ mutationFn: useRefreshActivities() });
  const importState = useImportStatus().state;
  const activityCount = useActivityCountQuery().data;
  const items = useMemo(() => buildListItems(listQuery.data?.pages ?? []), [listQuery.data]);
  const contentStyle = { paddingHorizontal: spacing.lg, paddingBottom: useContentBottomPadding() };

  const refreshControl = (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceTop}
    />
  );

  function renderPlaceholder(): ReactElement {
    if (listQuery.isError) {
      return <ErrorState message={t('loadError')} onRetry={() => void listQuery.refetch()} />;
    }
    if (listQuery.isPending) return <ActivityListSkeleton />;
    if (sport !== null && activityCount !== 0) {
      return (
        <EmptyState
          icon={<SportIcon sport={sport} size={32} color={colors.accent} />}
          title={t(`emptyFilter.titles.${sport}`)}
          message={t('emptyFilter.message')}
          action={{ label: t('emptyFilter.action'), onPress: onClearFilter }}
        />
      );
    }
    if (importState === 'pending' || importState === 'importing') return <ActivityListSkeleton />;
    return <NoWorkoutsState />;
  }

  function loadNextPage(): void {
    if (listQuery.hasNextPage) void listQuery.fetchNextPage({ cancelRefetch: false });
  }

  if (items.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.placeholder, contentStyle]}
      >
        {renderPlaceholder()}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <ActivityListItem item={item} onActivityPress={onActivityPress} />}
      // A newly imported workout must appear at the top, not above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
});
