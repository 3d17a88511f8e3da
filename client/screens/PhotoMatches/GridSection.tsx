import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableScale } from '@/components/PressableScale';
import type { PhotoCandidate } from '@/features/photos/loadPhotoSelection';
import { colors } from '@core/theme/colors';
import { sizes, spacing } from '@core/theme/metrics';

import { TILE_GAP, type SectionName } from './gridItems';

interface GridSectionProps {
  name: SectionName;
  detail: string | null;
  candidates: PhotoCandidate[];
  /** Null hides the button that ticks or unticks the whole section. */
  onSelectedChange: ((assetIds: string[], isSelected: boolean) => void) | null;
}

export function GridSection({
  name,
  detail,
  candidates,
  onSelectedChange,
}: GridSectionProps): ReactElement {
  const { t } = useTranslation('photos');
  const available = candidates.filter(({ isMissing }) => !isMissing);
  const areAllSelected = available.every(({ isSelected }) => isSelected);
  const title = t(`sections.${name}`);
  const actionLabel = t(areAllSelected ? 'sections.deselectAll' : 'sections.selectAll');

  function handlePress(): void {
    const assetIds = available.map(({ asset }) => asset.id);
    onSelectedChange?.(assetIds, !areAllSelected);
  }

  return (
    <View style={[styles.section, name === 'day' && styles.laterSection]}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color={colors.textMuted} style={styles.title}>
          {detail === null ? title : `${title} · ${detail}`}
        </AppText>
        {onSelectedChange !== null && available.length > 1 && (
          <PressableScale
            aria-label={`${actionLabel}, ${title}`}
            onPress={handlePress}
            style={styles.action}
          >
            <AppText variant="captionStrong" color={colors.textSecondary}>
              {actionLabel}
            </AppText>
          </PressableScale>
        )}
      </View>
      {candidates.length === 0 && (
        <AppText color={colors.textSecondary}>{t('sections.noMatches')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.xs + TILE_GAP / 2 },
  laterSection: { paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  title: { flex: 1 },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingStart: spacing.lg },
});
