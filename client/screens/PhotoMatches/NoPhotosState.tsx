import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import type { PhotoMatches } from '@/features/photos/loadPhotoMatches';
import { usePhotoAccessAction } from '@/features/photos/usePhotoAccessAction';
import { useFormatter } from '@/features/settings/useFormatter';

/** Says why there is nothing to choose from, and offers the way forward. */
export function NoPhotosState({ matches }: { matches: PhotoMatches }): ReactElement {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const accessAction = usePhotoAccessAction(matches.access);

  switch (matches.access) {
    case 'full':
      return (
        <EmptyState
          icon="camera"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.back'), onPress: () => navigation.goBack() }}
        />
      );
    case 'limited':
      return (
        <EmptyState
          icon="image"
          title={t('empty.limitedTitle')}
          message={t('empty.limitedMessage', { day: formatDate(matches.activity, 'dayMonthYear') })}
          action={accessAction}
        />
      );
    default:
      return (
        <EmptyState
          icon="lock"
          title={t('empty.deniedTitle')}
          message={t('empty.deniedMessage')}
          action={accessAction}
        />
      );
  }
}
