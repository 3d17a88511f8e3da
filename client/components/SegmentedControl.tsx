import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';

import { Chip } from './Chip';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name. */
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          isSelected={option.value === value}
          backgroundColor="transparent"
          onSelect={() => onValueChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
