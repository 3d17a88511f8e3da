import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { ActivityNotFoundError } from '@/features/activities/errors';
import { useStoryInput } from '@/features/story/useStoryInput';
import type { RootScreenProps } from '@/navigation/routes';
import { HealthQuotaError } from '@/platform/health/HealthSource';
import { colors } from '@core/theme/colors';

import { StoryPlayer } from './StoryPlayer';
import { StorySkeleton } from './StorySkeleton';
import { usePlayerMetrics } from './usePlayerMetrics';

export function StoryScreen({ navigation, route }: RootScreenProps<'Story'>): ReactElement {
  const { t } = useTranslation(['story', 'common']);
  const metrics = usePlayerMetrics();
  const state = useStoryInput(route.params.activityId);

  function renderContent(): ReactElement {
    if (state.status === 'pending') return <StorySkeleton metrics={metrics} />;
    if (state.status === 'success') {
      const { input, nearbyRoutes, failedPart, retryLoad } = state;
      return (
        <StoryPlayer
          // Another selection of photos is another timeline, which plays from its start.
          key={input.media.map(({ id }) => id).join()}
          loadedStory={{ input, nearbyRoutes, failedPart }}
          metrics={metrics}
          onRetry={retryLoad}
        />
      );
    }
    if (!(state.error instanceof ActivityNotFoundError)) {
      const isQuotaExceeded = state.error instanceof HealthQuotaError;
      return (
        <ErrorState
          message={t(isQuotaExceeded ? 'errors.quota' : 'errors.load')}
          onRetry={state.retryLoad}
        />
      );
    }
    return (
      <EmptyState
        icon="activity"
        title={t('errors.notFoundTitle')}
        message={t('errors.notFound')}
        action={{ label: t('errors.showActivities'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <View style={styles.screen}>
      {renderContent()}
      <IconButton
        icon="chevron-left"
        label={t('common:actions.back')}
        onPress={() => navigation.goBack()}
        style={[styles.back, { top: metrics.topPadding, left: metrics.gutter - 4 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  back: { position: 'absolute' },
});
