import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useStopUpload } from '@/features/shares/queries';
import type { UnfinishedShare } from '@/features/shares/share';
import { UploadStatus } from '@/features/shares/UploadStatus';

import { cardButtonProps, ShareCard } from './ShareCard';
import { ShareHeading } from './ShareHeading';

export function UploadingShareCard({ share }: { share: UnfinishedShare }): ReactElement {
  const { t } = useTranslation('shares');
  const stopUpload = useStopUpload(share.id);
  return (
    <ShareCard
      share={share}
      actions={
        <Button
          {...cardButtonProps}
          label={t('upload.stop')}
          variant="secondary"
          onPress={stopUpload}
        />
      }
    >
      <ShareHeading share={share} detail={t('list.keepOpen')} />
      <UploadStatus shareId={share.id} />
    </ShareCard>
  );
}
