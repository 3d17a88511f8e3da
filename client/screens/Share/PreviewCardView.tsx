import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useFormatter } from '@/features/settings/useFormatter';
import { parseDateKey } from '@core/activity/localTime';
import { formatDuration } from '@core/format/formatter';
import { OUTLINE_SIZE } from '@core/route/outline';
import type { PreviewCard } from '@core/share/previewCard';
import { colors, sportColors } from '@core/theme/colors';
import { radii } from '@core/theme/metrics';

/** Lengths are pixels of the server's 1200 x 630 image, scaled to the width of the view. */
const CARD_WIDTH = 1200;
const CARD_HEIGHT = 630;
const MARGIN = 70;
const ROUTE_BOX = { left: 700, top: 95, size: 440 };
const ROUTE_STROKE_WIDTH = 7;
const GLOW_RADIUS = 520;
const COLUMN_GAP = 44;
const MAX_VALUE_FONT_SIZE = 64;
const MONOSPACE_ADVANCE_EM = 0.6;
/** The mean advance of an uppercase letter of the title font. */
const TITLE_ADVANCE_EM = 0.56;
const TITLE_FONT_SIZES = { max: 118, twoLines: 64 };

export const CARD_ASPECT_RATIO = CARD_WIDTH / CARD_HEIGHT;

function CardArtwork({ path }: { path: string }): ReactElement {
  const routeScale = ROUTE_BOX.size / OUTLINE_SIZE;
  return (
    <Svg viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient
          id="cardGlow"
          gradientUnits="userSpaceOnUse"
          cx={ROUTE_BOX.left + ROUTE_BOX.size / 2}
          cy={CARD_HEIGHT / 2}
          r={GLOW_RADIUS}
        >
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.15} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={CARD_WIDTH} height={CARD_HEIGHT} fill="url(#cardGlow)" />
      {path !== '' && (
        <Path
          d={path}
          transform={`translate(${ROUTE_BOX.left} ${ROUTE_BOX.top}) scale(${routeScale})`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={ROUTE_STROKE_WIDTH / routeScale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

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

  const textWidth = (card.routeSvgPath === '' ? CARD_WIDTH - MARGIN : ROUTE_BOX.left) - MARGIN;
  const singleLineFontSize = textWidth / (title.length * TITLE_ADVANCE_EM);
  const titleFontSize = Math.max(
    TITLE_FONT_SIZES.twoLines,
    Math.min(TITLE_FONT_SIZES.max, singleLineFontSize),
  );
  // The label of the last column is about as wide as five digits.
  const digitCount = statistics[0].value.length + statistics[1].value.length + 5;
  const valueFontSize = Math.min(
    MAX_VALUE_FONT_SIZE,
    (textWidth - 2 * COLUMN_GAP) / (digitCount * MONOSPACE_ADVANCE_EM),
  );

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
      <CardArtwork path={card.routeSvgPath} />
      {scale > 0 && (
        <View
          style={[
            styles.text,
            { width: textWidth * scale, marginLeft: MARGIN * scale, paddingVertical: 52 * scale },
          ]}
        >
          <AppText variant="label" color={sportColors[card.sport]} {...scaleText(34, 3)}>
            {heading}
          </AppText>
          <AppText variant="display" numberOfLines={2} {...scaleText(titleFontSize)}>
            {title}
          </AppText>
          <View
            style={[styles.statistics, { columnGap: COLUMN_GAP * scale, marginBottom: 36 * scale }]}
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
