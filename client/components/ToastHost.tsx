import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { subscribeToToasts, type Toast } from './toast';

const DISPLAY_DURATION_MS = { success: 3000, error: 6000 };
/** Clears the tab bar and the player's buttons. */
const BOTTOM_OFFSET = 80;

export function ToastHost(): ReactElement | null {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => subscribeToToasts(setToast), []);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    playHaptic(toast.tone);
    const timeout = setTimeout(() => setToast(null), DISPLAY_DURATION_MS[toast.tone]);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (toast === null) return null;
  const isError = toast.tone === 'error';
  return (
    <FadeInView
      key={toast.message}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Panel accessible role="alert" style={styles.toast}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? colors.danger : colors.accent}
        />
        <AppText style={styles.message}>{toast.message}</AppText>
      </Panel>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    boxShadow: `0 0 0 1px ${colors.controlTrack}, 0 8px 24px rgba(0, 0, 0, 0.6)`,
  },
  message: { flexShrink: 1 },
});
