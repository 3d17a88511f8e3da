import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@core/theme/colors';
import { radii, sizes, spacing } from '@core/theme/metrics';

import { AppText } from './AppText';
import { playHaptic } from './haptics';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: ReactNode;
  isSelected: boolean;
  /** The fill while unselected. */
  backgroundColor?: string;
  onSelect: () => void;
}

/** One option of a radio group. The touch target is taller than the visible pill. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  backgroundColor = colors.controlSubtle,
  onSelect,
}: ChipProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onSelect();
  }

  return (
    <PressableScale
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? colors.text : backgroundColor }]}>
        {icon}
        <AppText variant="captionStrong" color={isSelected ? colors.textInverse : colors.text}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
