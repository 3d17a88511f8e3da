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
const FADE_HEIGHT = 120;
/** The part of the bottom fade that lies behind the counters. */
export const BOTTOM_SCRIM_OVERLAP = 56;
/** The faint end of the top fade lies over the map's free area. */
const TOP_SCRIM_OVERHANG = 20;

interface ScrimsProps {
  headerHeight: number;
  dashboardHeight: number;
}

/** Darkens the map behind the header and the counters. */
export function Scrims({ headerHeight, dashboardHeight }: ScrimsProps): ReactElement {
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.shade,
          { height: Math.max(0, headerHeight + TOP_SCRIM_OVERHANG - FADE_HEIGHT) },
        ]}
      />
      <LinearGradient
        colors={FADE_IN}
        start={{ x: 0, y: 1 }}
        end={{ x: 0, y: 0 }}
        style={styles.fade}
      />
      <LinearGradient colors={FADE_IN} style={[styles.fade, styles.bottomFade]} />
      <View style={[styles.shade, { height: dashboardHeight - BOTTOM_SCRIM_OVERLAP }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  shade: { backgroundColor: colors.background },
  fade: { height: FADE_HEIGHT },
  bottomFade: { marginTop: 'auto' },
});
