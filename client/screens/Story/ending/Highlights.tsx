import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { QuantityText } from '@/components/QuantityText';
import { useFormatter } from '@/features/settings/useFormatter';
import { joinQuantity } from '@core/format/formatter';
import { describeHighlight } from '@core/story/readouts';
import { routeColors } from '@core/story/routeStyle';
import type { StoryHighlight } from '@core/story/types';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { PlayerText } from '../PlayerText';
import { MAX_FONT_SCALE } from '../usePlayerMetrics';

/** Each icon is also the highlight's marker on the route. */
export function Highlights({ highlights }: { highlights: StoryHighlight[] }): ReactElement {
  const { t } = useTranslation('story');
  const formatter = useFormatter();
  return (
    <View style={styles.row}>
      {highlights.map((highlight) => {
        const { key, icon, quantity } = describeHighlight(highlight, formatter);
        const label = t(`highlights.${key}`);
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label} ${joinQuantity(quantity)}`}
            style={styles.highlight}
          >
            <View style={styles.label}>
              <Icon name={icon} size={12} color={routeColors.bright} />
              <PlayerText variant="label" color={colors.textSecondary}>
                {label}
              </PlayerText>
            </View>
            <QuantityText
              quantity={quantity}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.value}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  highlight: { flexGrow: 1, flexShrink: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { fontSize: 18, lineHeight: 22 },
});
