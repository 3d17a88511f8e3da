import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { useIsOnline } from '@/features/connectivity/useIsOnline';
import { AssetImage } from '@/features/photos/AssetImage';
import { useIsAssetInCloudQuery } from '@/features/photos/queries';
import type { PhotoAsset } from '@/platform/photos/PhotoLibrary';
import { formatDuration } from '@core/format/formatter';
import type { MatchResult } from '@core/matching/matchPhotos';
import { colors } from '@core/theme/colors';
import { radii } from '@core/theme/metrics';

import { TileBadge } from './TileBadge';

const TICK_DIAMETER = 24;
const OVERLAY_PADDING = 6;
const UNSELECTED_OPACITY = 0.42;

interface AssetTileProps {
  asset: PhotoAsset;
  result: MatchResult;
  /** The local time at which the asset was taken. */
  time: string;
  isSelected: boolean;
  isCover: boolean;
  /** While true, the tile is a radio button that sets the cover. */
  isChoosingCover: boolean;
  onSelectedChange: (assetId: string, isSelected: boolean) => void;
  onSetCover: (assetId: string) => void;
}

export const AssetTile = memo(function AssetTile({
  asset,
  result,
  time,
  isSelected,
  isCover,
  isChoosingCover,
  onSelectedChange,
  onSetCover,
}: AssetTileProps): ReactElement {
  const { t } = useTranslation('photos');
  const isOnline = useIsOnline();
  const { data: isInCloud } = useIsAssetInCloudQuery(asset.id);
  const duration = asset.durationS === null ? null : formatDuration(asset.durationS);
  const reason = result === 'screenshot' || result === 'offRoute' ? t(`tile.${result}`) : null;
  const labelParts = [
    duration === null ? t('tile.photo', { time }) : t('tile.video', { time, duration }),
    isCover && t('tile.cover'),
    asset.isFavorite && t('tile.favorite'),
    reason,
    isInCloud && t(isOnline ? 'tile.inCloud' : 'placeholders.offline'),
  ];
  const setCover = (): void => onSetCover(asset.id);
  const isDimmed = !isSelected && !isChoosingCover;

  function renderStatus(): ReactElement | null {
    if (isCover) return <TileBadge text={t('tile.cover')} variant="label" isAccent />;
    if (isInCloud) return <TileBadge icon={isOnline ? 'cloud' : 'cloud-off'} />;
    return asset.isFavorite ? <TileBadge icon="heart" /> : null;
  }

  function renderCaption(): ReactElement {
    if (duration !== null) return <TileBadge icon="play" text={duration} />;
    return reason === null ? (
      <TileBadge text={time} />
    ) : (
      <TileBadge text={reason} variant="footnote" />
    );
  }

  return (
    <PressableScale
      role={isChoosingCover ? 'radio' : 'checkbox'}
      aria-checked={isChoosingCover ? isCover : isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'setCover', label: t('tile.setCover') }]}
      onAccessibilityAction={setCover}
      onPress={isChoosingCover ? setCover : () => onSelectedChange(asset.id, !isSelected)}
      onLongPress={setCover}
      style={styles.tile}
    >
      <AssetImage
        assetId={asset.id}
        style={[StyleSheet.absoluteFill, isDimmed && { opacity: UNSELECTED_OPACITY }]}
      />
      {isCover && <View style={[StyleSheet.absoluteFill, styles.coverOutline]} />}
      <View style={styles.topRow}>
        {renderStatus()}
        {!isChoosingCover && (
          <View style={[styles.tick, isSelected && styles.selectedTick]}>
            {isSelected && <Icon name="check" size={15} color={colors.textInverse} />}
          </View>
        )}
      </View>
      <View style={styles.bottomRow}>{renderCaption()}</View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    padding: OVERLAY_PADDING,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  coverOutline: { borderWidth: 2, borderColor: colors.accent, borderRadius: radii.md },
  topRow: { flexDirection: 'row', alignItems: 'center', minHeight: TICK_DIAMETER, gap: 2 },
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TICK_DIAMETER,
    height: TICK_DIAMETER,
    marginStart: 'auto',
    borderWidth: 1.5,
    borderColor: colors.text,
    borderRadius: radii.full,
    boxShadow: '0 0 4px rgba(0, 0, 0, 0.5)',
  },
  selectedTick: { backgroundColor: colors.text },
  bottomRow: { flexDirection: 'row' },
});
