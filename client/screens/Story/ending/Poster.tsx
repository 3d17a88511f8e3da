import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppText, type AppTextProps } from '@/components/AppText';
import { SportIcon } from '@/components/SportIcon';
import { useFormatter } from '@/features/settings/useFormatter';
import { parseDateKey } from '@core/activity/localTime';
import { formatDuration, MISSING_VALUE } from '@core/format/formatter';
import type { PreviewCard } from '@core/share/previewCard';
import { DRAWN_STROKES } from '@core/story/routeStyle';
import { colors, sportColors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { fitTitle } from '../fitTitle';

/** 1080 x 1920 pixels at a pixel ratio of 3, whatever the size of the screen. */
export const POSTER_SIZE = { width: 360, height: 640 };
const CONTENT_WIDTH = 304;
/** The outline's 0..1000 box, with room for the glow. */
const DRAWING_VIEW_BOX = '-30 -30 1060 1060';
const DRAWING_UNITS_PER_POINT = 1060 / CONTENT_WIDTH;

/** The poster is a picture, so it ignores the system's text size. */
function PosterText(props: AppTextProps): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}

function Glow(): ReactElement {
  const { width, height } = POSTER_SIZE;
  return (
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
  );
}

function Drawing({ card }: { card: PreviewCard }): ReactElement {
  if (card.routeSvgPath === '')
    return <SportIcon sport={card.sport} size={160} color={colors.accent} />;
  return (
    <Svg width={CONTENT_WIDTH} height={CONTENT_WIDTH} viewBox={DRAWING_VIEW_BOX}>
      {DRAWN_STROKES.filter(({ edgeKind }) => edgeKind === 'moving').map(
        ({ color, width, opacity }) => (
          <Path
            key={width}
            d={card.routeSvgPath}
            fill="none"
            stroke={color}
            strokeWidth={width * DRAWING_UNITS_PER_POINT}
            strokeOpacity={opacity}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ),
      )}
    </Svg>
  );
}

interface PosterProps {
  card: PreviewCard;
  title: string;
  ref: Ref<View>;
}

/** The content of the link preview card as a 9:16 image. */
export function Poster({ card, title, ref }: PosterProps): ReactElement {
  const { t } = useTranslation(['story', 'common']);
  const formatter = useFormatter();
  const distance = formatter.formatDistance(card.distanceM);
  const ascent = formatter.formatElevation(card.ascentM);
  const date = formatter.formatDate(parseDateKey(card.date), 'dayMonthYear');
  const figures = [
    { value: distance.value, label: distance.unit },
    { value: formatDuration(card.durationS), label: t('counters.time') },
    { value: ascent.value, label: t('poster.ascent', { unit: ascent.unit }) },
  ].filter(({ value }) => value !== MISSING_VALUE);

  return (
    // Android removes a view that only lays out its children, and then there is nothing to capture.
    <View ref={ref} collapsable={false} style={styles.poster}>
      <Glow />
      <PosterText variant="label" color={sportColors[card.sport]} style={styles.caption}>
        {`${t(`common:sports.${card.sport}`)} · ${date}`}
      </PosterText>
      <PosterText variant="display" numberOfLines={3} style={fitTitle(title, CONTENT_WIDTH)}>
        {title}
      </PosterText>
      <View aria-hidden style={styles.drawing}>
        <Drawing card={card} />
      </View>
      <View style={styles.figures}>
        {figures.map(({ value, label }) => (
          <View key={label}>
            <PosterText variant="numberLarge" style={styles.value}>
              {value}
            </PosterText>
            <PosterText variant="label" color={colors.textSecondary}>
              {label}
            </PosterText>
          </View>
        ))}
      </View>
      <PosterText variant="label" color={colors.accent} style={styles.caption}>
        {t('common:appName')}
      </PosterText>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    ...POSTER_SIZE,
    paddingVertical: 44,
    paddingHorizontal: (POSTER_SIZE.width - CONTENT_WIDTH) / 2,
    backgroundColor: colors.background,
  },
  caption: { fontSize: 14, lineHeight: 19, letterSpacing: 1.8 },
  drawing: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  figures: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xl },
  value: { fontSize: 26, lineHeight: 34 },
});
