import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Panel } from './Panel';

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
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.container}>
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <Panel style={styles.dialog}>
          <View style={styles.group}>
            <AppText role="heading" variant="heading" isCentered>
              {title}
            </AppText>
            <AppText color={colors.textSecondary} isCentered>
              {message}
            </AppText>
          </View>
          {children}
          <View style={styles.group}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel ?? t('actions.cancel')} variant="plain" onPress={onCancel} />
          </View>
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  group: { gap: spacing.sm },
});
