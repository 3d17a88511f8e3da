import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@core/theme/colors';
import { radii } from '@core/theme/metrics';

interface ProgressBarProps {
  /** 0..1 */
  progress: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
});
