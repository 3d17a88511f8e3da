import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFormatter } from '@/features/settings/useFormatter';
import { parseDateKey } from '@core/activity/localTime';
import { formatDuration } from '@core/format/formatter';
import type { PreviewCard } from '@core/share/previewCard';
import { colors, sportColors } from '@core/theme/colors';
import { radii } from '@core/theme/metrics';

import { CardArtwork } from './CardArtwork';
import {
  CARD_ASPECT_RATIO,
  CARD_WIDTH,
  COLUMN_GAP,
  fitTitle,
  fitValueFontSize,
  MARGIN,
  TEXT_WIDTH,
} from './cardLayout';

/** The link preview as a messenger shows it. It is a picture, so its text ignores the system size. */
export function PreviewCardView({ card }: { card: PreviewCard }): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const formatter = useFormatter();
  const [scale, setScale] = useState(0);

  const sport = t(`card.sports.${card.sport}`);
  const date = formatter.formatDate(parseDateKey(card.date), 'dayMonthYear');
  const heading = card.place === '' ? date : `${sport} · ${date}`;
  const title = card.place === '' ? sport : card.place;
  const statistics = [
    { value: formatter.formatDistance(card.distanceM).value, label: card.units },
    { value: formatDuration(card.durationS), label: t('card.time') },
    {
      value: formatter.formatElevation(card.ascentM).value,
      label: t('card.climbed', { unit: formatter.formatElevation(0).unit }),
    },
  ];
  const summary = [
    heading,
    title,
    ...statistics.map(({ value, label }) => `${value} ${label}`),
  ].join(', ');

  const titleLayout = fitTitle(title);
  const valueFontSize = fitValueFontSize(statistics[0].value, statistics[1].value);

  function scaleText(
    fontSize: number,
    letterSpacing = 0,
  ): { allowFontScaling: false; style: TextStyle } {
    const style = {
      fontSize: fontSize * scale,
      lineHeight: fontSize * scale * 1.3,
      letterSpacing: letterSpacing * scale,
    };
    return { allowFontScaling: false, style };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('card.accessibilityLabel', { summary })}
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / CARD_WIDTH)}
      style={styles.card}
    >
      <CardArtwork routePath={card.routeSvgPath} />
      {scale > 0 && (
        <View
          style={[
            styles.text,
            {
              width: TEXT_WIDTH * scale,
              marginLeft: MARGIN * scale,
              paddingVertical: 52 * scale,
              rowGap: 8 * scale,
            },
          ]}
        >
          <AppText variant="label" color={sportColors[card.sport]} {...scaleText(34, 3)}>
            {heading}
          </AppText>
          <AppText
            variant="display"
            numberOfLines={titleLayout.lineCount}
            {...scaleText(titleLayout.fontSize)}
          >
            {title}
          </AppText>
          <View
            style={[styles.statistics, { columnGap: COLUMN_GAP * scale, marginBottom: 28 * scale }]}
          >
            {statistics.map(({ value, label }) => (
              <View key={label}>
                <AppText variant="number" {...scaleText(valueFontSize)}>
                  {value}
                </AppText>
                <AppText variant="label" color={colors.textMuted} {...scaleText(28, 2)}>
                  {label}
                </AppText>
              </View>
            ))}
          </View>
          <AppText variant="label" color={colors.accent} {...scaleText(28, 6)}>
            {t('common:appName')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.surfaceEdge,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
  statistics: { flexDirection: 'row', marginTop: 'auto' },
});
