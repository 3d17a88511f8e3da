import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@core/theme/colors';
import { radii, sizes, spacing } from '@core/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: 'neutral' | 'danger';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.banner, style]}>
      <Icon
        name={icon}
        size={16}
        color={tone === 'danger' ? colors.danger : colors.textSecondary}
      />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressableScale aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color={colors.accent}>
            {action.label}
          </AppText>
        </PressableScale>
      )}
      {onDismiss && (
        <IconButton
          icon="x"
          label={t('actions.close')}
          variant="plain"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceTop,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  dismiss: { marginLeft: -spacing.md, marginRight: -spacing.md },
});
