import { useTranslation } from 'react-i18next';

import type { PhotoAccess } from '@/platform/photos/PhotoLibrary';

import { useChangePhotoAccessMutation } from './queries';

const LABEL_KEYS = {
  undetermined: 'access.allow',
  denied: 'access.allow',
  limited: 'access.selectMore',
  blocked: 'access.openSettings',
  full: 'access.openSettings',
} as const;

/** Returns the button that changes `access`, labeled with what it will open. */
export function usePhotoAccessAction(access: PhotoAccess): { label: string; onPress: () => void } {
  const { t } = useTranslation('photos');
  const { mutate } = useChangePhotoAccessMutation();
  return { label: t(LABEL_KEYS[access]), onPress: () => mutate() };
}
