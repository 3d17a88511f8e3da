import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/Panel';
import type { Share } from '@/features/shares/share';
import { spacing } from '@core/theme/metrics';

import { useShareTitles } from './useShareTitles';

interface ShareCardProps {
  share: Share;
  children: ReactNode;
  /** Buttons with `cardButtonProps`. They share a row while they fit. */
  actions: ReactNode;
}

export function ShareCard({ share, children, actions }: ShareCardProps): ReactElement {
  const { title } = useShareTitles(share);
  return (
    <Panel role="group" aria-label={title} style={styles.card}>
      {children}
      <View style={styles.actions}>{actions}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: spacing.sm },
});

export const cardButtonProps = { size: 'compact', style: styles.button } as const;
