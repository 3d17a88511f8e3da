import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { useFormatter } from '@/features/settings/useFormatter';
import { colors } from '@core/theme/colors';
import { radii, sizes, spacing } from '@core/theme/metrics';
import { describeWeather } from '@core/weather/describeWeather';
import type { StoryWeather } from '@core/weather/schema';

import { WeatherDialog } from './WeatherDialog';

/** The chip lies over the map; its dialog repeats the text at the full system size. */
const MAX_FONT_SCALE = 1.3;

interface WeatherChipProps {
  /** The chip is hidden while this is null or undefined. */
  weather: StoryWeather | null | undefined;
  /** Called when the attribution opens, so that the player can pause. */
  onOpen?: () => void;
}

export function WeatherChip({ weather, onOpen }: WeatherChipProps): ReactElement | null {
  const { t } = useTranslation('weather');
  const formatter = useFormatter();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  if (!weather) return null;

  const content = describeWeather(weather, formatter, (key, values) => t(key, { ...values }));

  function openDialog(): void {
    setIsDialogVisible(true);
    onOpen?.();
  }

  return (
    <>
      <PressableScale
        aria-label={t('chipLabel', { summary: content.text })}
        accessibilityHint={t('chipHint')}
        onPress={openDialog}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Icon name={content.icon} size={14} />
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
            {content.text}
          </AppText>
        </View>
      </PressableScale>
      <WeatherDialog
        isVisible={isDialogVisible}
        content={content}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.scrim,
  },
  text: { flexShrink: 1 },
});
