import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';

import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';
import type { WeatherContent } from '@core/weather/describeWeather';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';

interface WeatherDialogProps {
  isVisible: boolean;
  content: WeatherContent;
  onClose: () => void;
}

export function WeatherDialog({ isVisible, content, onClose }: WeatherDialogProps): ReactElement {
  const { t } = useTranslation('weather');
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('title')}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.container}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Panel style={styles.dialog}>
          <AppText role="heading" variant="heading" isCentered>
            {t('title')}
          </AppText>
          <AppText variant="bodyStrong" isCentered>
            {content.text}
          </AppText>
          {content.explanations.map((explanation) => (
            <AppText key={explanation} color={colors.textSecondary} isCentered>
              {explanation}
            </AppText>
          ))}
          {content.attribution !== null && (
            <AppText variant="footnote" color={colors.textMuted} isCentered>
              {content.attribution}
            </AppText>
          )}
          <Button label={t('close')} onPress={onClose} />
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 360, gap: spacing.lg, padding: spacing.xl },
});
