import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';

import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { AppText } from './AppText';
import { Panel } from './Panel';

interface DialogProps {
  isVisible: boolean;
  title: string;
  children: ReactNode;
  /** Called for a tap on the backdrop and for Android's back gesture. */
  onClose: () => void;
}

export function Dialog({ isVisible, title, children, onClose }: DialogProps): ReactElement {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.container}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Panel style={styles.dialog}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {children}
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 360, gap: spacing.md, padding: spacing.xl },
});
