import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FadeInView } from '@/components/FadeInView';
import { ListGroup } from '@/components/ListGroup';
import { HealthAccessRow, PhotoAccessRow } from '@/features/access/AccessRows';
import { useRequestAccessMutation } from '@/features/access/useRequestAccessMutation';
import { useUpdateSettingsMutation } from '@/features/settings/queries';
import { applyOpacity, colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { PrivacyHighlights } from './PrivacyHighlights';
import { WelcomeArtwork } from './WelcomeArtwork';

const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;
/** Below this, the map is too small to fill the width of the screen. */
const MIN_ARTWORK_HEIGHT = 124;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['welcome', 'common']);
  const insets = useSafeAreaInsets();
  const requestAccess = useRequestAccessMutation();
  const updateSettings = useUpdateSettingsMutation();
  const [isOutcomeShown, setIsOutcomeShown] = useState(false);

  function completeWelcome(): void {
    updateSettings.mutate({ hasCompletedWelcome: true });
  }

  function handleContinue(): void {
    requestAccess.mutate(undefined, {
      onSettled: (isFullyGranted) => (isFullyGranted ? completeWelcome() : setIsOutcomeShown(true)),
    });
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom + spacing.lg }]}>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.artwork, { minHeight: insets.top + MIN_ARTWORK_HEIGHT }]}>
          <WelcomeArtwork topInset={insets.top} />
          <LinearGradient colors={FADE_COLORS} style={styles.fade} />
          <AppText
            variant="footnote"
            color={colors.textMuted}
            maxFontSizeMultiplier={1}
            style={styles.attribution}
          >
            {t('mapAttribution')}
          </AppText>
        </View>
        <View style={styles.content}>
          <FadeInView key={String(isOutcomeShown)}>
            <AppText variant="label" color={colors.accent} style={styles.wordmark}>
              {t('common:appName')}
            </AppText>
            <AppText role="heading" variant="display">
              {isOutcomeShown ? t('outcomeHeadline') : t('headline')}
            </AppText>
            {isOutcomeShown && (
              <AppText color={colors.textSecondary}>{t('outcomeMessage')}</AppText>
            )}
          </FadeInView>
          {isOutcomeShown ? (
            <ListGroup>
              <HealthAccessRow />
              <PhotoAccessRow />
            </ListGroup>
          ) : (
            <PrivacyHighlights />
          )}
        </View>
      </ScrollView>
      <Button
        label={isOutcomeShown ? t('finish') : t('continue')}
        isLoading={requestAccess.isPending || updateSettings.isPending}
        onPress={isOutcomeShown ? completeWelcome : handleContinue}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  artwork: { flexGrow: 1, overflow: 'hidden' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '18%' },
  attribution: { position: 'absolute', right: spacing.xl, bottom: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  wordmark: { fontSize: 13, lineHeight: 18, letterSpacing: 3 },
  button: { marginHorizontal: spacing.xl, marginTop: spacing.sm },
});
