import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFormatter } from '@/features/settings/useFormatter';
import { useFrameField } from '@/features/story/useFrameState';
import type { Playhead } from '@/features/story/usePlayback';
import type { LocalStoryInput } from '@/features/story/useStoryInput';
import { useWeatherQuery } from '@/features/weather/queries';
import { WeatherChip } from '@/features/weather/WeatherChip';
import { useActivityTitle } from '@/locales/useActivityTitle';
import { colors } from '@core/theme/colors';
import { sizes, spacing } from '@core/theme/metrics';

import { PlayerText } from '../PlayerText';
import type { PlayerMetrics } from '../usePlayerMetrics';

interface HeaderProps {
  playhead: Playhead;
  input: LocalStoryInput;
  metrics: PlayerMetrics;
  /** The banner below the weather chip. */
  children: ReactNode;
  onOpenWeather: () => void;
}

export function Header({
  playhead,
  input,
  metrics,
  children,
  onOpenWeather,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const getTitle = useActivityTitle();
  const { activity, route } = input;
  const { data: weather } = useWeatherQuery(activity, route);
  const { frame } = playhead;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: frame.get().overlayOpacity }));

  const phase = useFrameField(playhead, 'phase');
  const areExtrasCovered = metrics.isShort && (phase === 'media' || phase === 'outro');
  const details = [
    // Without a place name, the title already names the sport.
    ...(activity.placeName === null ? [] : [t(`sports.${activity.sport}`)]),
    formatDate(activity, 'weekdayDayMonth'),
    formatDate(activity, 'time'),
  ];

  return (
    <Animated.View
      style={[
        styles.header,
        { top: metrics.topPadding, paddingHorizontal: metrics.gutter - 4 },
        fadeStyle,
      ]}
    >
      <View style={styles.heading}>
        <PlayerText role="heading" variant="heading">
          {getTitle(activity)}
        </PlayerText>
        <PlayerText variant="caption" color={colors.textSecondary}>
          {details.join(' · ')}
        </PlayerText>
      </View>
      <View
        style={[
          styles.extras,
          phase === 'intro' && styles.inert,
          areExtrasCovered && styles.covered,
        ]}
      >
        <WeatherChip weather={weather} onOpen={onOpenWeather} />
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  heading: { marginLeft: sizes.touchTarget + spacing.md },
  extras: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  covered: { display: 'none' },
});
