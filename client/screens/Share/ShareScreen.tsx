import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { HeaderButton } from '@/components/HeaderButton';
import { ScrollScreen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useShareSourceQuery, useSharesQuery } from '@/features/shares/queries';
import type { RootScreenProps } from '@/navigation/routes';
import { radii, spacing } from '@core/theme/metrics';

import { CARD_ASPECT_RATIO } from './cardLayout';
import { ShareForm } from './ShareForm';
import { ShareLayout } from './ShareLayout';
import { useCurrentShare } from './useCurrentShare';

function ShareSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShareLayout footer={<Skeleton height={117} radius={radii.lg} />}>
      <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
        <Skeleton radius={radii.lg} style={{ aspectRatio: CARD_ASPECT_RATIO }} />
        <Skeleton width="80%" height={28} />
        <Skeleton height={196} radius={radii.lg} />
      </View>
    </ShareLayout>
  );
}

export function ShareScreen({ navigation, route }: RootScreenProps<'Share'>): ReactElement {
  const { activityId } = route.params;
  const { t } = useTranslation(['shares', 'common']);
  const sourceQuery = useShareSourceQuery(activityId);
  const sharesQuery = useSharesQuery();
  const share = useCurrentShare(sharesQuery.data, activityId);

  // Leaving does not stop an upload, so the button says Cancel only before one starts.
  const closeLabel = t(share === undefined ? 'common:actions.cancel' : 'common:actions.close');
  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => <HeaderButton label={closeLabel} onPress={() => navigation.goBack()} />,
    });
  }, [closeLabel, navigation]);

  if (sourceQuery.data && sharesQuery.data)
    return <ShareForm source={sourceQuery.data} share={share} />;

  const failedQuery = [sourceQuery, sharesQuery].find((query) => query.isError);
  if (failedQuery === undefined) return <ShareSkeleton />;
  return (
    <ScrollScreen>
      <ErrorState message={t('form.loadError')} onRetry={() => void failedQuery.refetch()} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
