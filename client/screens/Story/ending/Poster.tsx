import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { SportIcon } from '@/components/SportIcon';
import { useFormatter } from '@/features/settings/useFormatter';
import { parseDateKey } from '@core/activity/localTime';
import { formatDuration } from '@core/format/formatter';
import type { PreviewCard } from '@core/share/previewCard';
import { DRAWN_STROKES } from '@core/story/routeStyle';
import { colors, sportColors } from '@core/theme/colors';
import { typography, type TypographyVariant } from '@core/theme/typography';


export const POSTER_ASPECT_RATIO = 9 / 16;
/** The poster's lengths are those of a poster this wide, scaled to its actual width. */
const DESIGN_WIDTH = 360;
const DRAWING_SIZE = 304;
/** The outline's 0..1000 box, with room for the glow. */
const DRAWING_VIEW_BOX = '-30 -30 1060 1060';
const DRAWING_UNITS_PER_POINT = 1060 / DRAWING_SIZE;
const MAX_LARGE_TITLE_LENGTH = 14;

interface PosterProps {
  card: PreviewCard;
  title: string;
  width: number;
  ref: Ref<View>;
}

/** The content of the link preview card as a 9:16 image. It ignores the system's text size. */
export function Poster({ card, title, width, ref }: PosterProps): ReactElement {
  const { t } = useTranslation(['story', 'common']);
  const formatter = useFormatter();
  const scale = width / DESIGN_WIDTH;
  const height = width / POSTER_ASPECT_RATIO;
  const distance = formatter.formatDistance(card.distanceM);
  const ascent = formatter.formatElevation(card.ascentM);
  const date = formatter.formatDate(parseDateKey(card.date), 'dayMonthYear');
  const figures = [
    { value: distance.value, label: distance.unit || t('counters.distance') },
    { value: formatDuration(card.durationS), label: t('counters.time') },
    { value: ascent.value, label: t('poster.ascent', { unit: ascent.unit }) },
  ];

  function renderText(
    text: string,
    variant: TypographyVariant,
    size: number,
    color: string,
  ): ReactElement {
    const fontSize = size * scale;
    const { letterSpacing = 0, fontSize: variantSize } = {
      letterSpacing: 0,
      ...typography[variant],
    };
    const style = {
      fontSize,
      lineHeight: fontSize * 1.3,
      letterSpacing: (letterSpacing * fontSize) / variantSize,
    };
    return (
      <AppText
        variant={variant}
        color={color}
        allowFontScaling={false}
        numberOfLines={3}
        style={style}
      >
        {text}
      </AppText>
    );
  }

  return (
    // Android removes a view that only lays out its children, and then there is nothing to capture.
    <View
      ref={ref}
      collapsable={false}
      style={[
        styles.poster,
        { width, height, paddingHorizontal: 28 * scale, paddingVertical: 44 * scale },
      ]}
    >
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient
            id="posterGlow"
            cx={width / 2}
            cy={height / 2}
            r={width * 0.75}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.17} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#posterGlow)" />
      </Svg>
      {renderText(
        `${t(`common:sports.${card.sport}`)} · ${date}`,
        'label',
        14,
        sportColors[card.sport],
      )}
      {renderText(title, 'display', title.length > MAX_LARGE_TITLE_LENGTH ? 30 : 44, colors.text)}
      <View aria-hidden style={styles.drawing}>
        {card.routeSvgPath === '' ? (
          <SportIcon sport={card.sport} size={160 * scale} color={colors.accent} />
        ) : (
          <Svg
            width={DRAWING_SIZE * scale}
            height={DRAWING_SIZE * scale}
            viewBox={DRAWING_VIEW_BOX}
          >
            {DRAWN_STROKES.filter(({ edgeKind }) => edgeKind === 'moving').map((stroke) => (
              <Path
                key={stroke.width}
                d={card.routeSvgPath}
                fill="none"
                stroke={stroke.color}
                strokeWidth={stroke.width * DRAWING_UNITS_PER_POINT}
                strokeOpacity={stroke.opacity}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        )}
      </View>
      <View style={[styles.figures, { marginBottom: 22 * scale }]}>
        {figures.map(({ value, label }) => (
          <View key={label}>
            {renderText(value, 'numberLarge', 28, colors.text)}
            {renderText(label, 'label', 12, colors.textSecondary)}
          </View>
        ))}
      </View>
      {renderText(t('common:appName'), 'label', 13, colors.accent)}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { backgroundColor: colors.background },
  drawing: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
