import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@core/theme/metrics';

import { AppText } from './AppText';
import { PressableScale, type PressableScaleProps } from './PressableScale';

/** The header has a fixed height, so its text cannot follow the system size all the way. */
export const HEADER_MAX_FONT_SCALE = 1.3;

interface HeaderButtonProps extends Pick<PressableScaleProps, 'onPress' | 'disabled'> {
  label: string;
  isPrimary?: boolean;
}

export function HeaderButton({
  label,
  isPrimary = false,
  ...pressableProps
}: HeaderButtonProps): ReactElement {
  return (
    <PressableScale aria-label={label} {...pressableProps} style={styles.button}>
      <AppText
        variant={isPrimary ? 'bodyStrong' : 'body'}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
