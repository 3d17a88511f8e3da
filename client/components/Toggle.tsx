import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors } from '@core/theme/colors';
import { radii, sizes } from '@core/theme/metrics';

import { playHaptic } from './haptics';
import { PressableScale } from './PressableScale';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_DIAMETER - 2 * TRACK_PADDING;
const TRANSITION = { transitionProperty: 'all', transitionDuration: 160 } as const;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

/** React Native's Switch is below 44 points high and cannot be given the same colors everywhere. */
export function Toggle({ label, value, disabled, onValueChange }: ToggleProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={handlePress}
      style={styles.target}
    >
      <Animated.View
        style={[
          styles.track,
          TRANSITION,
          { backgroundColor: value ? colors.accent : colors.controlTrack },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            TRANSITION,
            { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] },
          ]}
        />
      </Animated.View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.full },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
