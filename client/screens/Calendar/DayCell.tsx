import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { playHaptic } from '@/components/haptics';
import { PressableScale } from '@/components/PressableScale';
import { SportIcon } from '@/components/SportIcon';
import { useFormatter } from '@/features/settings/useFormatter';
import { parseDateKey } from '@core/activity/localTime';
import type { DayShade } from '@core/calendar/month';
import { joinQuantity } from '@core/format/formatter';
import { colors, sportColors } from '@core/theme/colors';
import { blendColors, selectTextColor } from '@core/theme/contrast';
import { radii } from '@core/theme/metrics';

const CELL_HEIGHT = 50;
const RING_WIDTH = 1.5;
/** Seven columns leave room for no more than this. */
const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
  dayKey: string;
  dayOfMonth: number;
  shade: DayShade | undefined;
  isToday: boolean;
  isSelected: boolean;
  onPress: (dayKey: string) => void;
}

export function DayCell({
  dayKey,
  dayOfMonth,
  shade,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const formatter = useFormatter();

  // The tint is blended here, so that the digits' contrast is computed on the displayed color.
  const fillColor = shade && blendColors(sportColors[shade.sport], colors.surface, shade.opacity);
  const unshadedTextColor = isToday ? colors.accent : colors.textMuted;
  const textColor = fillColor ? selectTextColor(fillColor) : unshadedTextColor;

  const labelParts = [formatter.formatDate(parseDateKey(dayKey), 'fullDay')];
  if (isToday) labelParts.push(t('today'));
  if (shade)
    labelParts.push(
      t(`common:sports.${shade.sport}`),
      joinQuantity(formatter.formatDistance(shade.distanceM)),
    );

  function handlePress(): void {
    playHaptic('selection');
    onPress(dayKey);
  }

  return (
    <PressableScale
      role="radio"
      aria-label={labelParts.join(', ')}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.cell, isSelected && styles.selected, isToday && styles.today]}
    >
      <View testID={`day-fill-${dayKey}`} style={[styles.fill, { backgroundColor: fillColor }]}>
        <AppText
          variant="number"
          color={textColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.digits}
        >
          {formatter.formatNumber(dayOfMonth)}
        </AppText>
        {shade && <SportIcon sport={shade.sport} size={13} color={textColor} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '100%',
    height: CELL_HEIGHT,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.md + 2 * RING_WIDTH,
  },
  selected: { borderColor: colors.text },
  today: { borderColor: colors.accent },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  digits: { fontSize: 14, lineHeight: 18 },
});
