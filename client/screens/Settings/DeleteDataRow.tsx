import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useDeleteLocalDataMutation } from '@/features/localData/deleteLocalData';
import { useActiveShareCount } from '@/features/shares/queries';
import { colors } from '@core/theme/colors';

export function DeleteDataRow({ onReviewShares }: { onReviewShares: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);
  const activeShareCount = useActiveShareCount();
  const deleteLocalData = useDeleteLocalDataMutation();

  function handleConfirm(): void {
    setIsConfirming(false);
    deleteLocalData.mutate();
  }

  function handleReview(): void {
    setIsConfirming(false);
    onReviewShares();
  }

  return (
    <>
      <ListRow
        icon="trash-2"
        title={t('deleteData.title')}
        subtitle={t('deleteData.subtitle')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('deleteData.dialogTitle')}
        message={t('deleteData.message')}
        confirmLabel={t('deleteData.confirm')}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      >
        {activeShareCount > 0 && (
          <Banner
            icon="alert-triangle"
            tone="danger"
            message={t('deleteData.activeShares', { count: activeShareCount })}
            action={{ label: t('deleteData.reviewShares'), onPress: handleReview }}
            style={{ backgroundColor: colors.dangerSubtle }}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
