import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { playHaptic } from '@/components/haptics';
import type { PhotoMatches } from '@/features/photos/loadPhotoMatches';
import { useFormatter } from '@/features/settings/useFormatter';
import type { Timestamp } from '@core/activity/types';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { AssetTile } from './AssetTile';
import { buildGridItems, COLUMN_COUNT, TILE_GAP, type GridItem } from './gridItems';
import { GridSection } from './GridSection';
import { MissingTile } from './MissingTile';
import { PhotoNotices } from './PhotoNotices';
import type { PhotoDraft } from './usePhotoDraft';

interface PhotoGridProps {
  matches: PhotoMatches;
  draft: PhotoDraft;
  isChoosingCover: boolean;
  onSetCover: (assetId: string) => void;
}

function overrideItemLayout(layout: { span?: number }, item: GridItem): void {
  layout.span = item.type === 'section' ? COLUMN_COUNT : 1;
}

export function PhotoGrid({
  matches: { activity, access },
  draft: { candidates, coverAssetId, setSelected },
  isChoosingCover,
  onSetCover,
}: PhotoGridProps): ReactElement {
  const { t } = useTranslation('photos');
  const { formatDate } = useFormatter();
  const items = useMemo(() => buildGridItems(candidates), [candidates]);

  const handleSelectedChange = useCallback(
    (assetId: string, isSelected: boolean) => {
      playHaptic('selection');
      setSelected([assetId], isSelected);
    },
    [setSelected],
  );

  function formatTime(timestamp: Timestamp): string {
    return formatDate({ start: timestamp, utcOffsetMinutes: activity.utcOffsetMinutes }, 'time');
  }

  function renderItem({ item }: ListRenderItemInfo<GridItem>): ReactElement {
    if (item.type === 'section') {
      return (
        <GridSection
          name={item.key}
          detail={
            item.key === 'matched'
              ? `${formatTime(activity.start)}–${formatTime(activity.end)}`
              : null
          }
          candidates={item.candidates}
          onSelectedChange={isChoosingCover ? null : setSelected}
        />
      );
    }
    const { asset, result, isSelected, isMissing } = item.candidate;
    const time = formatTime(asset.takenAt);
    return (
      <View style={styles.cell}>
        {isMissing ? (
          <MissingTile time={time} isDeleted={access === 'full'} />
        ) : (
          <AssetTile
            asset={asset}
            result={result}
            time={time}
            isSelected={isSelected}
            isCover={asset.id === coverAssetId}
            isChoosingCover={isChoosingCover}
            onSelectedChange={handleSelectedChange}
            onSetCover={onSetCover}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      numColumns={COLUMN_COUNT}
      overrideItemLayout={overrideItemLayout}
      // Otherwise a notice that appears above the tiles would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<PhotoNotices access={access} candidates={candidates} />}
      ListFooterComponent={
        <AppText variant="caption" color={colors.textMuted} isCentered style={styles.tip}>
          {t('tip')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - TILE_GAP / 2 },
  cell: { aspectRatio: 1, padding: TILE_GAP / 2 },
  tip: { padding: spacing.xl },
});
