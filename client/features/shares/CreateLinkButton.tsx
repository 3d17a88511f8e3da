import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useIsOnline } from '@/features/connectivity/useIsOnline';
import { colors } from '@core/theme/colors';
import { radii, sizes, spacing } from '@core/theme/metrics';

import type { ShareRequest } from './createShare';
import type { FailedShare } from './share';
import { useCreateShareMutation } from './useCreateShareMutation';

interface CreateLinkButtonProps {
  request: ShareRequest;
  /** When set, the button retries this share with the options of `request`. */
  replacedShare?: FailedShare;
  size?: 'regular' | 'compact';
  style?: StyleProp<ViewStyle>;
}

export function CreateLinkButton({
  request,
  replacedShare,
  size = 'regular',
  style,
}: CreateLinkButtonProps): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const isOnline = useIsOnline();
  const createMutation = useCreateShareMutation();

  function handlePress(): void {
    Keyboard.dismiss();
    createMutation.mutate({ request, replacedShare });
  }

  // Not dimmed like other disabled buttons, because its reason must stay readable.
  if (!isOnline) {
    const minHeight = size === 'regular' ? sizes.button : sizes.touchTarget;
    return (
      <Pressable
        role="button"
        disabled
        aria-label={t('form.offline')}
        style={[styles.offline, { minHeight }, style]}
      >
        <Icon name="wifi-off" size={14} color={colors.textSecondary} />
        <AppText variant="captionStrong" color={colors.textSecondary} style={styles.offlineLabel}>
          {t('form.offline')}
        </AppText>
      </Pressable>
    );
  }
  return (
    <Button
      label={replacedShare ? t('common:actions.retry') : t('form.create')}
      icon={replacedShare ? 'rotate-cw' : 'link'}
      size={size}
      isLoading={createMutation.isPending}
      onPress={handlePress}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.controlSubtle,
  },
  offlineLabel: { flexShrink: 1 },
});
