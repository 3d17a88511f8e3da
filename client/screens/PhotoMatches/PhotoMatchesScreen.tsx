import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { HeaderButton } from '@/components/HeaderButton';
import { Screen, ScrollScreen } from '@/components/Screen';
import type { PhotoMatches } from '@/features/photos/loadPhotoMatches';
import { usePhotoMatchesQuery } from '@/features/photos/queries';
import type { RootScreenProps } from '@/navigation/routes';

import { GridSkeleton } from './GridSkeleton';
import { NoPhotosState } from './NoPhotosState';
import { PhotoEditor } from './PhotoEditor';

/** With full access, missing assets count too: the user removes them by saving. */
function hasEditableCandidates({ access, candidates }: PhotoMatches): boolean {
  return candidates.some(({ isMissing }) => !isMissing || access === 'full');
}

export function PhotoMatchesScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoMatches'>): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { data: matches, isPending, refetch } = usePhotoMatchesQuery(route.params.activityId);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => (
        <HeaderButton label={t('common:actions.cancel')} onPress={() => navigation.goBack()} />
      ),
    });
  }, [navigation, t]);

  if (isPending) {
    return (
      <Screen>
        <GridSkeleton />
      </Screen>
    );
  }
  if (matches && hasEditableCandidates(matches)) return <PhotoEditor matches={matches} />;
  return (
    <ScrollScreen>
      {matches ? (
        <NoPhotosState matches={matches} />
      ) : (
        <ErrorState message={t('loadFailed')} onRetry={() => void refetch()} />
      )}
    </ScrollScreen>
  );
}
