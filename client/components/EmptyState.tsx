import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  /** A Feather icon's name, or an element 32 points square. */
  icon: IconName | ReactElement;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  footnote?: string;
  children?: ReactNode;
}

/** Centers itself in the space that its parent leaves. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  footnote,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <FadeInView style={styles.container}>
      <View style={styles.badge}>
        {typeof icon === 'string' ? <Icon name={icon} size={32} color={colors.accent} /> : icon}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} />}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {footnote}
        </AppText>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: spacing.lg,
    padding: spacing.lg,
  },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderRadius: radii.full,
    backgroundColor: colors.accentSubtle,
  },
  text: { gap: spacing.sm, marginBottom: spacing.sm },
});
