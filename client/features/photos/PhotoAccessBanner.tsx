import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/Banner';

import { usePhotoAccessQuery } from './queries';
import { usePhotoAccessAction } from './usePhotoAccessAction';

interface PhotoAccessBannerProps {
  style?: StyleProp<ViewStyle>;
  onDismiss?: () => void;
}

/** Offers to change photo access. Renders nothing while access is full or still unknown. */
export function PhotoAccessBanner(props: PhotoAccessBannerProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const { data: access = 'full' } = usePhotoAccessQuery();
  const action = usePhotoAccessAction(access);
  if (access === 'full') return null;
  const message = t(access === 'limited' ? 'access.limited' : 'access.none');
  return <Banner icon="image" message={message} action={action} {...props} />;
}
