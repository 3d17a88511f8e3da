import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssetPlaceholder } from '@/features/photos/AssetPlaceholder';
import { colors } from '@core/theme/colors';
import { radii } from '@core/theme/metrics';

interface MissingTileProps {
  time: string;
  /** False when the asset may only be outside the app's photo access. */
  isDeleted: boolean;
}

export function MissingTile({ time, isDeleted }: MissingTileProps): ReactElement {
  const { t } = useTranslation('photos');
  const reason = isDeleted ? 'missing' : 'inaccessible';
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('tile.photo', { time })}, ${t(`placeholders.${reason}`)}`}
      style={styles.tile}
    >
      <AssetPlaceholder reason={reason} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlTrack,
    borderRadius: radii.md,
  },
});
