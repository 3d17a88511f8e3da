import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { colors } from '@core/theme/colors';
import { sizes, spacing } from '@core/theme/metrics';

import { PlayerText } from './PlayerText';
import type { PlayerMetrics } from './usePlayerMetrics';

const HEADER_HEIGHT = sizes.touchTarget + spacing.sm;

export function getDialogContentHeight({
  height,
  topPadding,
  bottomPadding,
}: PlayerMetrics): number {
  return height - topPadding - HEADER_HEIGHT - bottomPadding;
}

interface FullScreenDialogProps {
  title: string;
  metrics: PlayerMetrics;
  children: ReactNode;
  onClose: () => void;
}

export function FullScreenDialog({
  title,
  metrics,
  children,
  onClose,
}: FullScreenDialogProps): ReactElement {
  const { t } = useTranslation();
  const { topPadding, bottomPadding, gutter } = metrics;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.dialog, { paddingTop: topPadding, paddingBottom: bottomPadding }]}
      >
        <View style={[styles.header, { paddingHorizontal: gutter - spacing.xs }]}>
          <IconButton icon="x" label={t('actions.close')} onPress={onClose} />
          <PlayerText role="heading" variant="heading" isCentered style={styles.title}>
            {title}
          </PlayerText>
        </View>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, marginRight: sizes.touchTarget },
});
