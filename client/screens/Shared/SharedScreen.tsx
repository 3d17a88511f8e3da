import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ScrollScreen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useIsOnline } from '@/features/connectivity/useIsOnline';
import { useRefreshSharesQuery, useSharesQuery } from '@/features/shares/queries';
import type { TabScreenProps } from '@/navigation/routes';
import { colors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';

import { ShareSections } from './ShareSections';

function SharedSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Skeleton width={64} height={12} />
      <Skeleton height={140} radius={radii.lg} />
      <Skeleton height={140} radius={radii.lg} />
    </View>
  );
}

export function SharedScreen({ navigation }: TabScreenProps<'Shared'>): ReactElement {
  const { t } = useTranslation('shares');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const sharesQuery = useSharesQuery();
  const refreshQuery = useRefreshSharesQuery(isFocused && isOnline);
  const [isPulled, setIsPulled] = useState(false);

  function handleRefresh(): void {
    setIsPulled(true);
    void refreshQuery.refetch().then(() => setIsPulled(false));
  }

  function renderContent(): ReactElement {
    const shares = sharesQuery.data;
    if (shares === undefined) {
      if (!sharesQuery.isError) return <SharedSkeleton />;
      return (
        <ErrorState message={t('list.loadError')} onRetry={() => void sharesQuery.refetch()} />
      );
    }
    if (shares.length === 0) {
      return (
        <EmptyState
          icon="send"
          title={t('list.empty.title')}
          message={t('list.empty.message')}
          action={{
            label: t('list.empty.action'),
            onPress: () => navigation.navigate('Activities'),
          }}
          footnote={t('list.empty.footnote')}
        />
      );
    }
    const hasRefreshFailed = (refreshQuery.data?.failedCount ?? 0) > 0;
    const areCountsStale =
      (!isOnline || hasRefreshFailed) && shares.some(({ state }) => state === 'active');
    return (
      <>
        {areCountsStale && (
          <Banner icon="wifi-off" message={t(isOnline ? 'list.refreshFailed' : 'list.offline')} />
        )}
        <ShareSections shares={shares} now={sharesQuery.dataUpdatedAt} />
      </>
    );
  }

  return (
    <ScrollScreen
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={handleRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceTop}
        />
      }
    >
      {renderContent()}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
