import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { useIsOnline } from '@/features/connectivity/useIsOnline';
import type { ShareRequest } from '@/features/shares/createShare';
import { useCreateShareMutation } from '@/features/shares/queries';
import type { FailedShare } from '@/features/shares/share';

interface CreateLinkButtonProps {
  request: ShareRequest;
  /** When set, the button retries this share with the options of `request`. */
  replacedShare?: FailedShare;
}

export function CreateLinkButton({ request, replacedShare }: CreateLinkButtonProps): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const isOnline = useIsOnline();
  const createMutation = useCreateShareMutation();

  function handlePress(): void {
    Keyboard.dismiss();
    createMutation.mutate({ request, replacedShare });
  }

  if (!isOnline)
    return <Button label={t('form.offline')} icon="wifi-off" variant="secondary" disabled />;
  return (
    <Button
      label={replacedShare ? t('common:actions.retry') : t('form.create')}
      icon={replacedShare ? 'rotate-cw' : 'link'}
      isLoading={createMutation.isPending}
      onPress={handlePress}
    />
  );
}
