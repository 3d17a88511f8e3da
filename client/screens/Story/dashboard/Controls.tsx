import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PressableScale } from '@/components/PressableScale';
import { useIsOnline } from '@/features/connectivity/useIsOnline';
import type { Playback } from '@/features/story/usePlayback';
import type { RootStackParamList } from '@/navigation/routes';
import { colors } from '@core/theme/colors';
import { radii, sizes, spacing } from '@core/theme/metrics';

import { PlayerText } from '../PlayerText';
import { MAX_FONT_SCALE, type PlayerMetrics } from '../usePlayerMetrics';

function PlayButton({ playback, size }: { playback: Playback; size: number }): ReactElement {
  const { t } = useTranslation('story');
  const idleAction = playback.hasEnded ? 'replay' : 'play';
  const action = playback.isPlaying ? 'pause' : idleAction;
  return (
    <PressableScale
      aria-label={t(`controls.${action}`)}
      onPress={() => {
        playHaptic('impact');
        playback.togglePlayback();
      }}
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.accent }]}
    >
      <MaterialCommunityIcons
        name={action}
        size={size / 2}
        color={colors.textInverse}
        aria-hidden
      />
    </PressableScale>
  );
}

/** Not dimmed like other disabled buttons, because its reason must stay readable. */
function OfflineShareButton(): ReactElement {
  const { t } = useTranslation('story');
  return (
    <Pressable
      role="button"
      disabled
      aria-label={t('controls.share')}
      accessibilityHint={t('controls.needsConnection')}
      style={styles.offline}
    >
      <View style={styles.offlineLabel}>
        <Icon name="wifi-off" size={12} color={colors.textMuted} />
        <PlayerText variant="captionStrong" color={colors.textMuted}>
          {t('controls.share')}
        </PlayerText>
      </View>
      <PlayerText variant="footnote" color={colors.textMuted} adjustsFontSizeToFit>
        {t('controls.needsConnection')}
      </PlayerText>
    </Pressable>
  );
}

interface ControlsProps {
  playback: Playback;
  activityId: string;
  metrics: PlayerMetrics;
}

export function Controls({ playback, activityId, metrics }: ControlsProps): ReactElement {
  const { t } = useTranslation('story');
  const navigation = useNavigation<NavigationProp<RootStackParamList>>();
  const isOnline = useIsOnline();
  const photosProps = {
    icon: 'image',
    label: t('controls.photos'),
    onPress: () => navigation.navigate('PhotoMatches', { activityId }),
  } as const;
  const isCrowded = metrics.isNarrow || metrics.fontScale > 1 || !isOnline;

  return (
    <View style={[styles.row, { paddingHorizontal: metrics.gutter }]}>
      <PlayButton playback={playback} size={metrics.playButtonSize} />
      <PressableScale
        aria-label={t('controls.speed', { speed: playback.speed })}
        onPress={() => {
          playHaptic('selection');
          playback.cycleSpeed();
        }}
        style={[styles.circle, styles.speed]}
      >
        <PlayerText variant="bodyStrong">{`${playback.speed}×`}</PlayerText>
      </PressableScale>
      {isCrowded ? (
        <IconButton {...photosProps} />
      ) : (
        <Button size="compact" maxFontScale={MAX_FONT_SCALE} {...photosProps} variant="secondary" />
      )}
      {isOnline ? (
        <Button
          size="compact"
          maxFontScale={MAX_FONT_SCALE}
          icon="share"
          label={t('controls.share')}
          variant="primary"
          onPress={() => navigation.navigate('Share', { activityId })}
        />
      ) : (
        <OfflineShareButton />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  speed: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: 'auto',
    backgroundColor: colors.control,
  },
  offline: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.controlSubtle,
  },
  offlineLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
