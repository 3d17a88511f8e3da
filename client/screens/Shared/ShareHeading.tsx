import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RouteThumbnail } from '@/components/RouteThumbnail';
import { isEnded, type Share } from '@/features/shares/share';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { useShareTitles } from './useShareTitles';

interface ShareHeadingProps {
  share: Share;
  /** Follows the activity's title on the second line. */
  detail: string;
  children?: ReactNode;
}

export function ShareHeading({ share, detail, children }: ShareHeadingProps): ReactElement {
  const { title, activityTitle } = useShareTitles(share);
  const isMuted = isEnded(share);
  return (
    <View accessible style={styles.heading}>
      <RouteThumbnail
        outlinePath={share.outlinePath}
        sport={share.activity.sport}
        color={isMuted ? colors.controlTrack : undefined}
      />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isMuted ? colors.textMuted : colors.text}
          numberOfLines={2}
        >
          {title}
        </AppText>
        <AppText variant="caption" color={isMuted ? colors.textMuted : colors.textSecondary}>
          {activityTitle === null ? detail : `${activityTitle} · ${detail}`}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
