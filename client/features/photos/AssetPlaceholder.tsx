import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

const ICONS = { missing: 'slash', inaccessible: 'lock', offline: 'cloud-off' } as const;
const MIN_LABELED_WIDTH = 80;
const MAX_FONT_SCALE = 1.3;

export type PlaceholderReason = keyof typeof ICONS | 'downloading';

/** Fills its parent and says why there is no picture. A small parent gets the icon alone. */
export function AssetPlaceholder({ reason }: { reason: PlaceholderReason }): ReactElement {
  const { t } = useTranslation('photos');
  const [hasLabel, setHasLabel] = useState(true);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.placeholder]}
      onLayout={({ nativeEvent }) => setHasLabel(nativeEvent.layout.width >= MIN_LABELED_WIDTH)}
    >
      {reason === 'downloading' ? (
        <ActivityIndicator size="small" color={colors.textMuted} aria-hidden />
      ) : (
        <Icon name={ICONS[reason]} size={18} color={colors.textMuted} />
      )}
      {hasLabel && (
        <AppText
          variant="footnote"
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
        >
          {t(`placeholders.${reason}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
