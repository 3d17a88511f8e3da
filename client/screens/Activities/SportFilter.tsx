import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { SportIcon } from '@/components/SportIcon';
import { SPORTS, type Sport } from '@core/activity/types';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

interface SportFilterProps {
  sport: Sport | null;
  onSportChange: (sport: Sport | null) => void;
}

export function SportFilter({ sport, onSportChange }: SportFilterProps): ReactElement {
  const { t } = useTranslation(['activities', 'common']);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('filter.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Chip
        label={t('filter.all')}
        isSelected={sport === null}
        onSelect={() => onSportChange(null)}
      />
      {SPORTS.map((option) => (
        <Chip
          key={option}
          label={t(`common:sports.${option}`)}
          icon={
            <SportIcon sport={option} color={option === sport ? colors.textInverse : undefined} />
          }
          isSelected={option === sport}
          onSelect={() => onSportChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
