import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '@core/theme/colors';

/** The stops follow an ease curve, because a linear fade shows its edges. */
const FADE_IN = [
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.14),
  applyOpacity(colors.background, 0.5),
  applyOpacity(colors.background, 0.86),
  colors.background,
] as const;
const BOTTOM_FADE_HEIGHT = 84;
/** The part of the bottom fade that lies behind the counters. */
export const BOTTOM_SCRIM_OVERLAP = 12;
/** The top fade begins this far above the end of the heading and ends as far into the stage. */
const TOP_FADE_MARGIN = 20;

interface ScrimsProps {
  headingHeight: number;
  stageTop: number;
  dashboardHeight: number;
}

/** Darkens the map behind the header and the counters. */
export function Scrims({ headingHeight, stageTop, dashboardHeight }: ScrimsProps): ReactElement {
  const topFadeHeight = stageTop - headingHeight + 2 * TOP_FADE_MARGIN;
  return (
    <View style={styles.container}>
      <View style={[styles.shade, { height: headingHeight - TOP_FADE_MARGIN }]} />
      <LinearGradient
        colors={FADE_IN}
        start={{ x: 0, y: 1 }}
        end={{ x: 0, y: 0 }}
        style={{ height: topFadeHeight }}
      />
      <LinearGradient colors={FADE_IN} style={styles.bottomFade} />
      <View style={[styles.shade, { height: dashboardHeight - BOTTOM_SCRIM_OVERLAP }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  shade: { backgroundColor: colors.background },
  bottomFade: { height: BOTTOM_FADE_HEIGHT, marginTop: 'auto' },
});
