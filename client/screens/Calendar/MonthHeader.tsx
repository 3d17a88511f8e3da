import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useFormatter } from '@/features/settings/useFormatter';
import { parseDateKey } from '@core/activity/localTime';
import { spacing } from '@core/theme/metrics';

/** Keeps the title on one line, so that the grid does not move between months. */
const MAX_FONT_SCALE = 1.4;

interface MonthHeaderProps {
  monthKey: string;
  onStep: (monthCount: number) => void;
}

export function MonthHeader({ monthKey, onStep }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation('calendar');
  const formatter = useFormatter();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('previousMonth')}
        onPress={() => onStep(-1)}
      />
      <AppText
        role="heading"
        variant="heading"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {formatter.formatDate(parseDateKey(monthKey), 'monthYear')}
      </AppText>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('nextMonth')}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingBottom: 0 },
  title: { flex: 1 },
});
