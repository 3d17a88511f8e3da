import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { useServices } from '@/platform/ServicesContext';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

/** Plays a whole clip with sound and the system's controls. Fills its parent. */
export function ClipPlayer({ assetId }: { assetId: string }): ReactElement {
  const { t } = useTranslation('story');
  const { photos } = useServices();
  const uri = photos.getVideoUri(assetId);
  const [loadState, setLoadState] = useState<'pending' | 'loaded' | 'failed'>('pending');
  const player = useVideoPlayer(null, (newPlayer) => {
    newPlayer.audioMixingMode = 'auto';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  // On iOS, a library clip that cannot be opened sets no status; only `replaceAsync` reports it.
  useEffect(() => {
    player.replaceAsync(uri).then(
      () => setLoadState('loaded'),
      () => setLoadState('failed'),
    );
  }, [player, uri]);

  useEffect(() => {
    if (loadState === 'loaded') player.play();
  }, [player, loadState]);

  if (loadState === 'pending')
    return <ActivityIndicator color={colors.text} style={styles.video} />;
  if (loadState === 'failed' || status === 'error') {
    return (
      <Banner
        icon="alert-triangle"
        tone="danger"
        message={t('media.clipFailed')}
        style={styles.error}
      />
    );
  }
  return <VideoView player={player} playsInline surfaceType="textureView" style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  error: { margin: spacing.lg },
});
