import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { SportIcon } from '@/components/SportIcon';
import type { Sport } from '@core/activity/types';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

const DRAWING_SIZE = 132;

interface RouteArtworkProps {
  /** Null while it loads. */
  outlinePath: string | null;
  sport: Sport;
}

/** The background of a card with no cover photo: the route, or the sport, in a pool of light. */
export function RouteArtwork({ outlinePath, sport }: RouteArtworkProps): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="artwork-glow" cx="50%" cy="32%" rx="55%" ry="80%">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#artwork-glow)" />
      </Svg>
      <View style={styles.drawing}>
        {outlinePath === '' && <SportIcon sport={sport} size={72} color={colors.accent} />}
        {outlinePath !== null && outlinePath !== '' && (
          <Svg width={DRAWING_SIZE} height={DRAWING_SIZE} viewBox="-80 -80 1160 1160">
            <Path
              d={outlinePath}
              fill="none"
              stroke={colors.accent}
              strokeWidth={24}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  drawing: { height: DRAWING_SIZE, justifyContent: 'center', marginTop: spacing.sm },
});
