import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  children,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog isVisible={isVisible} title={title} onClose={onCancel}>
      <AppText color={colors.textSecondary} isCentered>
        {message}
      </AppText>
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('actions.cancel')} variant="plain" onPress={onCancel} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, marginTop: spacing.sm, marginBottom: -spacing.md },
});
