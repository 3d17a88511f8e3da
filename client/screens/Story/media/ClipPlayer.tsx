import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { useServices } from '@/platform/ServicesContext';
import { spacing } from '@core/theme/metrics';

/** Plays a whole clip with sound and the system's controls. Fills its parent. */
export function ClipPlayer({ assetId }: { assetId: string }): ReactElement {
  const { t } = useTranslation('story');
  const { photos } = useServices();
  const player = useVideoPlayer(photos.getVideoUri(assetId), (newPlayer) => {
    newPlayer.audioMixingMode = 'auto';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);

  if (status === 'error') {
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
