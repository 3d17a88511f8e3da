import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

export const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
};

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** A row with `onPress` defaults to a chevron. */
  trailing?: ReactNode;
  subtitleColor?: string;
  isDestructive?: boolean;
  /** False outside a panel, where the row has no padding. */
  isInset?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  subtitleColor = colors.textSecondary,
  isDestructive = false,
  isInset = true,
  onPress,
}: ListRowProps): ReactElement {
  const titleColor = isDestructive ? colors.danger : colors.text;
  const hasChevron = onPress !== undefined && !isDestructive;
  const rowStyle = [ROW_STYLE, !isInset && styles.unpadded];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={titleColor} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (hasChevron && <Icon name="chevron-right" size={18} color={colors.textMuted} />)}
    </>
  );

  if (onPress === undefined) return <View style={rowStyle}>{content}</View>;
  return (
    <PressableScale
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  unpadded: { paddingHorizontal: 0, paddingVertical: 0 },
  text: { flex: 1 },
});
