import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

interface SystemSheetProps {
  title: string;
  children: ReactNode;
  onClose: () => void;
}

/** Takes the place of a screen that the operating system would show. */
export function SystemSheet({ title, children, onClose }: SystemSheetProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <Panel style={styles.sheet}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {children}
          <Button label="Done" variant="secondary" onPress={onClose} />
        </Panel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  sheet: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: spacing.md },
});
