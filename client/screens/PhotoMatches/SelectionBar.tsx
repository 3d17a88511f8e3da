import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { AssetImage } from '@/features/photos/AssetImage';
import { computeStoryDurationS } from '@core/story/timeline';
import { colors } from '@core/theme/colors';
import { radii, sizes, spacing } from '@core/theme/metrics';

/** The bar is always on screen, so its text leaves room for the grid at large text sizes. */
const MAX_FONT_SCALE = 1.4;

interface SelectionBarProps {
  selectedCount: number;
  coverAssetId: string | null;
  isChoosingCover: boolean;
  onChoosingCoverChange: (isChoosingCover: boolean) => void;
}

/** Shows the cover and the count, and sets the cover without a long press. */
export function SelectionBar({
  selectedCount,
  coverAssetId,
  isChoosingCover,
  onChoosingCoverChange,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation('photos');
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View aria-hidden style={styles.cover}>
        {coverAssetId === null ? (
          <Icon name="image" size={18} color={colors.textMuted} />
        ) : (
          <AssetImage assetId={coverAssetId} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isChoosingCover ? colors.accent : colors.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {isChoosingCover ? t('summary.coverTitle') : t('summary.count', { count: selectedCount })}
        </AppText>
        <AppText
          variant="caption"
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {isChoosingCover
            ? t('summary.coverHint')
            : t('summary.duration', { seconds: computeStoryDurationS(selectedCount) })}
        </AppText>
      </View>
      <Button
        label={t(isChoosingCover ? 'summary.done' : 'summary.setCover')}
        variant="secondary"
        size="compact"
        maxFontScale={MAX_FONT_SCALE}
        onPress={() => onChoosingCoverChange(!isChoosingCover)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.surfaceEdge,
    backgroundColor: colors.tabBar,
  },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: colors.controlSubtle,
  },
  text: { flex: 1 },
  button: { maxWidth: '40%' },
});
