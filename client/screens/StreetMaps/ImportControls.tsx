import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toast';
import { useImportStreetMapMutation } from '@/features/maps/queries';
import { MapArchiveError } from '@core/map/errors';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

export function ImportControls(): ReactElement {
  const { t } = useTranslation('maps');
  const describeError = (error: Error): string =>
    t(`importErrors.${error instanceof MapArchiveError ? error.code : 'storage'}`);
  const { mutate, reset, error, isPending } = useImportStreetMapMutation((importError) =>
    AccessibilityInfo.announceForAccessibility(describeError(importError)),
  );

  function importMap(): void {
    mutate(undefined, { onSuccess: (map) => map && showToast(t('added', { name: map.name })) });
  }

  return (
    <View style={styles.controls}>
      <AppText color={colors.textSecondary} isCentered>
        {t('introduction')}
      </AppText>
      <Button
        icon="plus"
        label={t(isPending ? 'adding' : 'add')}
        isLoading={isPending}
        onPress={importMap}
      />
      {error && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={describeError(error)}
          onDismiss={reset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.lg } });
