import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import type { PhotoCandidate } from '@/features/photos/loadPhotoSelection';
import { PhotoAccessBanner } from '@/features/photos/PhotoAccessBanner';
import { useNeedsConnection } from '@/features/photos/useNeedsConnection';
import type { PhotoAccess } from '@/platform/photos/PhotoLibrary';
import { spacing } from '@core/theme/metrics';

import { TILE_GAP } from './gridItems';

interface PhotoNoticesProps {
  access: PhotoAccess;
  candidates: PhotoCandidate[];
}

export function PhotoNotices({ access, candidates }: PhotoNoticesProps): ReactElement {
  const { t } = useTranslation('photos');
  const needsConnection = useNeedsConnection(candidates.map(({ asset }) => asset.id));
  const missingCount = candidates.filter(({ isMissing }) => isMissing).length;
  return (
    <View>
      <PhotoAccessBanner style={styles.notice} />
      {access === 'full' && missingCount > 0 && (
        <Banner
          icon="slash"
          message={t('notices.missing', { count: missingCount })}
          style={styles.notice}
        />
      )}
      {needsConnection && (
        <Banner icon="cloud-off" message={t('notices.offline')} style={styles.notice} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm, marginBottom: spacing.xs, marginHorizontal: TILE_GAP / 2 },
});
