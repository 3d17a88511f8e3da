import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';

/** Asks before any navigation, gestures included, that would lose a typed label. */
export function DiscardLabelDialog({
  hasUnsavedLabel,
}: {
  hasUnsavedLabel: boolean;
}): ReactElement {
  const { t } = useTranslation('shares');
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedLabel, ({ data }) => setPendingAction(data.action));

  function handleConfirm(): void {
    setPendingAction(null);
    if (pendingAction !== null) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={pendingAction !== null}
      title={t('form.discard.title')}
      message={t('form.discard.message')}
      confirmLabel={t('form.discard.confirm')}
      cancelLabel={t('form.discard.cancel')}
      onConfirm={handleConfirm}
      onCancel={() => setPendingAction(null)}
    />
  );
}
